// The fixture is what a phone with format version 1 holds. Never regenerate it: when the format
// changes, migrate the old data so that these tests still pass, and add a fixture for the new one.

import { createMemoryApi } from '../../../dev/memory-api/index.js';
import { waitUntil } from '../../../dev/waitUntil.js';
import { buildPart, buildVehicle, GARAGE_ID, USER_ID } from '../../../tests/support/builders.js';
import { SyncClient } from '../../../tests/support/SyncClient.js';
import { listRecords } from '../../domain/replica/index.js';
import fixture from './fixtures/formatVersion1.json';

const ACCOUNT = { id: USER_ID, email: 'dana@example.com', password: 'correct horse battery' };
const VEHICLE_ID = '00000000-0000-4000-8000-000000000001';
const PART_ID = '00000000-0000-4000-8000-000000000002';

let api;
let client;

beforeEach(async () => {
  api = createMemoryApi();
  api.setReachable(false);
  client = new SyncClient({ ...api, apiUrl: 'https://api.pitcart.test' });
  client.disk.items = new Map(Object.entries(fixture.items));
  client.disk.secrets = new Map(Object.entries(fixture.secrets));
  for (const [path, base64] of Object.entries(fixture.files)) {
    client.disk.blobsByPath.set(path, new Blob([Buffer.from(base64, 'base64')]));
  }
  await client.launch();
  await client.engine.pull();
});

afterEach(async () => {
  await client.kill();
  api.close();
});

test('format version 1 opens offline with its session, cache and queue', () => {
  expect(client.state.session.user.email).toBe('dana@example.com');
  expect(client.listRecords('vehicles')).toMatchObject([
    { nickname: 'Blue Streak', mileage: 150200 },
  ]);
  expect(client.listRecords('parts')).toMatchObject([{ name: 'Oil filter', qtyOnHand: '2' }]);
  expect(client.state.feeds[GARAGE_ID].events).toMatchObject([{ entity: 'part' }]);
  expect(client.syncStatus).toMatchObject({ pendingCount: 3, rejectedCount: 1 });
  expect(client.notices).toEqual([]);
});

test('the queue of format version 1 reaches the server', async () => {
  api.seedUser(ACCOUNT);
  api.seedGarage({
    id: GARAGE_ID,
    members: [{ userId: USER_ID, role: 'admin' }],
    records: { vehicles: [buildVehicle({ id: VEHICLE_ID })], parts: [buildPart({ id: PART_ID })] },
  });
  api.setReachable(true);

  await client.account.signIn(ACCOUNT);
  await waitUntil(() => client.syncStatus.totalPendingCount === 0);

  const replica = api.getReplica(GARAGE_ID);
  expect(listRecords(replica, 'parts')).toMatchObject([{ qtyOnHand: '2' }]);
  expect(listRecords(replica, 'shoppingItems')).toMatchObject([{ name: 'Oil filter', qty: '2' }]);
  expect(listRecords(replica, 'photos')).toMatchObject([{ caption: 'On the grid' }]);
});
