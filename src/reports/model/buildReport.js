import { FORMER_MEMBER_NAME } from '../../domain/labels.js';
import { getRecord } from '../../domain/replica/index.js';
import { describeServiceFilter } from './describeServiceFilter.js';
import { buildChecklists, buildInventory, buildShopping, buildTasks } from './garageSections.js';
import { buildVehicleChapter } from './vehicleChapter.js';

function createContext(replica, { sections, hasCosts, hasNotes }) {
  return {
    hasCosts,
    hasNotes,
    getPart: (partId) => getRecord(replica, 'parts', partId),
    getVehicle: (vehicleId) => getRecord(replica, 'vehicles', vehicleId),
    getMemberName: (userId) =>
      userId && (getRecord(replica, 'members', userId)?.displayName ?? FORMER_MEMBER_NAME),
    buildSection: (section, buildRows) => (sections.includes(section) ? buildRows() : null),
  };
}

/**
 * Builds the model that both writers read. A section that was not chosen is null. Costs and notes
 * that were switched off are null too, so no writer can reveal them. Dates are `YYYY-MM-DD` and
 * decimals are strings.
 */
export function buildReport(scope, options) {
  const { garage } = scope;
  const context = createContext(scope.replica, options);
  const vehicles = scope.vehicles.map((vehicleScope) => buildVehicleChapter(vehicleScope, context));
  const buildSection = (section, buildRows) =>
    context.buildSection(section, () => buildRows(scope[section], context));

  return {
    title: scope.isWholeGarage ? garage.name : vehicles[0].name,
    isWholeGarage: scope.isWholeGarage,
    garageName: garage.name,
    currency: garage.currency,
    date: options.date,
    sections: options.sections,
    hasCosts: options.hasCosts,
    hasNotes: options.hasNotes,
    filterDescription: describeServiceFilter(scope.serviceFilter),
    vehicles,
    inventory: buildSection('inventory', buildInventory),
    tasks: buildSection('tasks', buildTasks),
    shopping: buildSection('shopping', buildShopping),
    checklists: buildSection('checklists', buildChecklists),
  };
}
