import { getVehicleName } from '../../domain/format.js';
import { listRecords } from '../../domain/replica/index.js';
import { filterServiceEntries } from '../../domain/service/filterServiceEntries.js';
import { groupPartsByEntry } from '../../domain/service/history.js';
import { listInstalledParts } from '../../domain/service/installedParts.js';

const REPORT_COLLECTIONS = [
  'members',
  'vehicles',
  'photos',
  'parts',
  'serviceEntries',
  'serviceParts',
  'tasks',
  'shoppingItems',
  'checklistRuns',
];

function selectPhotos(vehicle, photos, entries) {
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  return photos
    .filter((photo) => photo.vehicleId === vehicle.id)
    .filter((photo) => photo.serviceEntryId === null || entriesById.has(photo.serviceEntryId))
    .map((photo) => ({ photo, entry: entriesById.get(photo.serviceEntryId) ?? null }));
}

function selectVehicleScope(vehicle, records, serviceFilter) {
  const allEntries = records.serviceEntries.filter((entry) => entry.vehicleId === vehicle.id);
  const partsByEntryId = groupPartsByEntry(allEntries, records.serviceParts);
  const serviceParts = [...partsByEntryId.values()].flat();
  const entries = filterServiceEntries(allEntries, serviceParts, serviceFilter);
  return {
    vehicle,
    partsByEntryId,
    specs: vehicle.specOrder.map((name) => ({ name, value: vehicle.specs[name] })),
    service: entries,
    // What is on the car depends on the whole history, so the filter does not apply.
    installed: listInstalledParts({
      vehicle,
      entries: allEntries,
      serviceParts,
      parts: records.parts,
    }).filter((item) => item.isInstalled),
    photos: selectPhotos(vehicle, records.photos, entries),
  };
}

function selectGarageSections(records, vehicleId) {
  if (vehicleId === null) {
    return {
      inventory: records.parts,
      tasks: records.tasks,
      shopping: records.shoppingItems,
      checklists: records.checklistRuns,
    };
  }
  const isOfVehicle = (record) => record.vehicleId === vehicleId;
  const inventory = records.parts.filter(isOfVehicle);
  const partIds = new Set(inventory.map((part) => part.id));
  return {
    inventory,
    tasks: records.tasks.filter(isOfVehicle),
    shopping: records.shoppingItems.filter((item) => partIds.has(item.partId)),
    checklists: records.checklistRuns.filter(isOfVehicle),
  };
}

function compareVehicles(left, right) {
  return (
    Number(left.archived) - Number(right.archived) ||
    getVehicleName(left).localeCompare(getVehicleName(right))
  );
}

/**
 * Selects the records of each section, for one vehicle or, with a null `vehicleId`, for the whole
 * garage, archived vehicles included.
 */
export function selectScope(replica, { garage, vehicleId, serviceFilter }) {
  const records = Object.fromEntries(
    REPORT_COLLECTIONS.map((collection) => [collection, listRecords(replica, collection)]),
  );
  return {
    garage,
    records,
    serviceFilter,
    isWholeGarage: vehicleId === null,
    vehicles: records.vehicles
      .filter((vehicle) => vehicleId === null || vehicle.id === vehicleId)
      .sort(compareVehicles)
      .map((vehicle) => selectVehicleScope(vehicle, records, serviceFilter)),
    ...selectGarageSections(records, vehicleId),
  };
}
