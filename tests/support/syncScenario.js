import { randomUUID } from 'node:crypto';

import { createMemoryApi } from '../../dev/memory-api/index.js';
import { getRecord, listRecords } from '../../src/domain/replica/index.js';
import { buildPart, buildStockMovement, buildVehicle } from './builders.js';
import { interceptWhen, isMutationRequest } from './interceptors.js';
import { SyncClient } from './SyncClient.js';

const PASSWORD = 'correct horse battery';
// Each turn of the event loop completes at least one Blob or stream read.
const FLUSH_TURN_COUNT = 20;

export const DANA = { email: 'dana@example.com', password: PASSWORD };
export const MARCUS = { email: 'marcus@example.com', password: PASSWORD };
export const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0x01, 0xff, 0xd9);

/** Advances the fake clock, then lets all work that needs no timer finish. */
export async function advanceTime(durationMs) {
  await jest.advanceTimersByTimeAsync(durationMs);
  for (let turn = 0; turn < FLUSH_TURN_COUNT; turn += 1) await jest.advanceTimersByTimeAsync(0);
}

export const flushTasks = () => advanceTime(0);

function seedTeam(api, records) {
  const [dana, marcus] = [DANA, MARCUS].map((fields) => api.seedUser(fields).user);
  const vehicle = buildVehicle();
  const part = buildPart();
  const members = [
    { userId: marcus.id, role: 'admin' },
    { userId: dana.id, role: 'editor' },
  ];
  const garage = api.seedGarage({
    members,
    records: {
      vehicles: [vehicle],
      parts: [part],
      stockMovements: [buildStockMovement({ partId: part.id, count: '3' })],
    },
  });
  if (records) api.seedRecords(garage.id, records);
  return { dana, marcus, members, garageId: garage.id, vehicleId: vehicle.id, partId: part.id };
}

function createActions({ api, client, dana, marcus, garageId, vehicleId, partId }) {
  const memberPath = `/garages/${garageId}/members/${dana.id}`;
  const listServerRecords = (collection) => listRecords(api.getReplica(garageId), collection);
  const sortTitles = (tasks) => tasks.map(({ title }) => title).sort();

  return {
    listServerRecords,
    listServerTasks: () => sortTitles(listServerRecords('tasks')),
    listVisibleTasks: () => sortTitles(client.listRecords('tasks')),
    getServerStock: () => getRecord(api.getReplica(garageId), 'parts', partId).qtyOnHand,
    getVisibleStock: () => client.getRecord('parts', partId)?.qtyOnHand,

    addTask: (title, fields) =>
      client.engine.submit('task/create', { id: randomUUID(), title, ...fields }),
    addTeammateTask: (title) =>
      api.submitAs(marcus.id, garageId, 'task/create', { id: randomUUID(), title }),
    /** Takes one oil filter from stock. */
    logOilChange: () =>
      client.engine.submit('serviceEntry/create', {
        id: randomUUID(),
        vehicleId,
        date: '2025-09-08',
        mileage: 150000,
        type: 'oil',
        title: 'Oil change',
        parts: [{ id: randomUUID(), partId, name: 'Oil filter', quantity: '1' }],
      }),

    setRole: (role) => api.requestAs(marcus.id, 'PATCH', memberPath, { role }),
    removeFromGarage: () => api.requestAs(marcus.id, 'DELETE', memberPath),
    interceptMutations(interceptor) {
      client.faults.interceptRequest = interceptor && interceptWhen(isMutationRequest, interceptor);
    },
  };
}

/**
 * Installs fake timers and clean-up in a test file. Returns `createScenario(records?)`: Dana, an
 * Editor, has Marcus's garage open, which holds a Miata and 3 oil filters.
 */
export function setUpSyncScenarios() {
  const scenarios = [];

  beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));

  afterEach(async () => {
    for (const { api, client } of scenarios.splice(0)) {
      await client.kill();
      api.close();
    }
    jest.useRealTimers();
  });

  return async function createScenario(records) {
    const api = createMemoryApi();
    const client = new SyncClient({ ...api, apiUrl: 'https://api.pitcart.test' });
    const scenario = { api, client, ...seedTeam(api, records) };
    scenarios.push(scenario);
    await client.launch();
    await client.enterGarage(DANA, scenario.garageId);
    await flushTasks();
    return { ...scenario, ...createActions(scenario) };
  };
}
