import {
  buildChecklistRun,
  buildMember,
  buildPart,
  buildPhoto,
  buildServiceEntry,
  buildServicePart,
  buildShoppingItem,
  buildTask,
  buildVehicle,
  EDITED_AT,
  USER_ID,
} from '../../../tests/support/builders.js';
import { buildHistory, buildScope } from '../../../tests/support/reports.js';
import { ALL_SECTIONS } from '../sections.js';
import { buildReport } from './buildReport.js';
import { countRecords } from './countRecords.js';

function buildModel(collections, options) {
  const defaults = { sections: ALL_SECTIONS, hasCosts: true, hasNotes: true, date: '2026-03-06' };
  return buildReport(buildScope(collections, options), { ...defaults, ...options });
}

/** Every cost in it is 77.77 and every note is "Private". */
function buildFullGarage() {
  const notes = 'Private';
  const history = buildHistory({
    vehicle: { notes, specs: { Engine: '1.8 L' } },
    entry: { notes, laborCost: '77.77' },
    parts: [{ notes, cost: '77.77' }],
  });
  const vehicleId = history.vehicles[0].id;
  const part = buildPart({ vehicleId, unitCost: '77.77' });
  return {
    ...history,
    vehicles: [...history.vehicles, buildVehicle({ nickname: 'Tow rig' })],
    photos: [
      buildPhoto({ vehicleId }),
      buildPhoto({ vehicleId, serviceEntryId: history.serviceEntries[0].id }),
    ],
    parts: [part, buildPart({ name: 'Zip ties' })],
    tasks: [buildTask({ vehicleId, notes }), buildTask()],
    shoppingItems: [buildShoppingItem({ partId: part.id, notes }), buildShoppingItem()],
    checklistRuns: [buildChecklistRun({ vehicleId })],
  };
}

describe('scope', () => {
  test('the whole garage has every record', () => {
    expect(countRecords(buildScope(buildFullGarage()), { hasCosts: true })).toEqual({
      specs: 1,
      service: 1,
      installed: 1,
      photos: 2,
      inventory: 2,
      tasks: 2,
      shopping: 2,
      checklists: 1,
    });
  });

  test('a vehicle has only the parts, tasks and shopping items that are linked to it', () => {
    const garage = buildFullGarage();

    const scope = buildScope(garage, { vehicleId: garage.vehicles[0].id });

    expect(countRecords(scope, { hasCosts: true })).toMatchObject({
      inventory: 1,
      tasks: 1,
      shopping: 1,
    });
  });

  test("a vehicle has none of another vehicle's records", () => {
    const garage = buildFullGarage();

    const scope = buildScope(garage, { vehicleId: garage.vehicles[1].id });

    expect(Object.values(countRecords(scope, { hasCosts: true }))).toEqual([
      0, 0, 0, 0, 0, 0, 0, 0,
    ]);
  });

  test('archived vehicles come last', () => {
    const vehicles = [
      buildVehicle({ nickname: 'Alfa', archived: true }),
      buildVehicle({ nickname: 'Zed' }),
    ];

    expect(buildModel({ vehicles }).vehicles).toMatchObject([{ name: 'Zed' }, { name: 'Alfa' }]);
  });

  test('a filter narrows the history and its total, but not what is on the car', () => {
    const history = buildHistory({ entry: { laborCost: '40' }, parts: [{ name: 'Oil filter' }] });
    history.serviceEntries.push(
      buildServiceEntry({
        vehicleId: history.vehicles[0].id,
        type: 'brakes',
        title: 'Pads',
        laborCost: '90',
      }),
    );

    const report = buildModel(history, {
      serviceFilter: { query: 'pads', type: 'brakes', toDate: '2025-12-31' },
    });

    expect(report.filterDescription).toBe('“pads” · Brakes · through Dec 31, 2025');
    expect(report.vehicles[0]).toMatchObject({
      service: [{ title: 'Pads' }],
      spending: { total: '90' },
      installed: [{ name: 'Oil filter' }],
    });
  });
});

describe('switches', () => {
  test('without costs the model holds no cost', () => {
    expect(JSON.stringify(buildModel(buildFullGarage(), { hasCosts: false }))).not.toMatch(
      /77\.77|155\.54/,
    );
  });

  test("without costs a service entry's photos are left out, as they may be receipts", () => {
    const report = buildModel(buildFullGarage(), { hasCosts: false });

    expect(report.vehicles[0].photos).toMatchObject([{ photo: { serviceEntryId: null } }]);
  });

  test('without notes the model holds no note', () => {
    expect(JSON.stringify(buildModel(buildFullGarage(), { hasNotes: false }))).not.toContain(
      'Private',
    );
  });

  test('a section that is not chosen is null', () => {
    const report = buildModel(buildFullGarage(), { sections: ['specs'] });

    expect(report).toMatchObject({
      inventory: null,
      tasks: null,
      shopping: null,
      checklists: null,
    });
    expect(report.vehicles[0]).toMatchObject({
      service: null,
      spending: null,
      installed: null,
      photos: null,
    });
  });
});

test("an entry's total is labor plus quantity times cost, exactly", () => {
  const history = buildHistory({
    entry: { laborCost: '0.2' },
    parts: [{ quantity: '3', cost: '0.1' }, { cost: null }],
  });

  expect(buildModel(history).vehicles[0].service).toMatchObject([
    { partsCost: '0.3', totalCost: '0.5' },
  ]);
});

test('an entry with no recorded cost has no total', () => {
  expect(buildModel(buildHistory()).vehicles[0]).toMatchObject({
    service: [{ totalCost: null }],
    spending: null,
  });
});

test('installed parts leave out a part that was replaced', () => {
  const history = buildHistory({ parts: [{ date: '2025-09-08' }] });
  const entry = buildServiceEntry({ vehicleId: history.vehicles[0].id, date: '2026-01-05' });
  history.serviceEntries.push(entry);
  history.serviceParts.push(buildServicePart({ serviceEntryId: entry.id, date: '2026-01-05' }));

  expect(buildModel(history).vehicles[0].installed).toMatchObject([{ date: '2026-01-05' }]);
});

test("specs keep the user's order", () => {
  const vehicle = buildVehicle({ specs: { Gears: '5', 1: '3.14' }, specOrder: ['Gears', '1'] });

  expect(buildModel({ vehicles: [vehicle] }).vehicles[0].specs).toMatchObject([
    { name: 'Gears' },
    { name: '1' },
  ]);
});

test('open tasks come first, by due date', () => {
  const tasks = [
    buildTask({ title: 'Done', dueDate: '2025-01-01', completedAt: EDITED_AT }),
    buildTask({ title: 'Any time' }),
    buildTask({ title: 'Soon', dueDate: '2026-03-12' }),
  ];

  expect(buildModel({ tasks }).tasks.map((task) => task.title)).toEqual([
    'Soon',
    'Any time',
    'Done',
  ]);
});

test('a checklist step names who ticked it, or a former member', () => {
  const [vehicle, member] = [buildVehicle(), buildMember({ displayName: 'Sam Okafor' })];
  const items = [member.id, USER_ID].map((doneBy) => ({
    text: 'Torque lug nuts',
    done: true,
    doneBy,
    doneAt: EDITED_AT,
  }));
  const run = buildChecklistRun({ vehicleId: vehicle.id, items });

  const report = buildModel({ vehicles: [vehicle], members: [member], checklistRuns: [run] });

  expect(report.checklists[0].steps).toMatchObject([
    { doneByName: 'Sam Okafor' },
    { doneByName: 'Former member' },
  ]);
});
