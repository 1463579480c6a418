// The server can answer these requests before it has read their bodies. If it then closed the
// connection, the phone would see a network failure and send the change again forever.

import { randomUUID } from 'node:crypto';
import { getAdapter } from 'axios';

import { waitUntil } from '../../dev/waitUntil.js';
import { addMember, createGarage } from '../support/accounts.js';
import { startServer } from '../support/startServer.js';
import { SyncClient } from '../support/SyncClient.js';

let server;
let client;

beforeAll(async () => {
  server = await startServer();
});
afterEach(() => client.kill());
afterAll(() => server.stop());

function queueImport() {
  const text = '贴'.repeat(150);
  const rows = Array.from({ length: 2000 }, () => ({
    id: randomUUID(),
    name: text,
    brand: text,
    category: text,
    location: text,
  }));
  return client.engine.submit('part/import', { onDuplicate: 'skip', rows });
}

const queuePhoto = (byteCount) => (vehicleId) =>
  client.addPhoto(Buffer.alloc(byteCount), { vehicleId });

/** Queues a change offline as a member with `role`, restarts the app, and drains the queue. */
async function sendAfterRestart(role, queueChange) {
  const garage = await createGarage(server);
  const miata = { year: 1999, make: 'Mazda', model: 'Miata', mileage: 150000 };
  const vehicle = await garage.api.post(`/garages/${garage.id}/vehicles`, miata);
  client = new SyncClient({
    apiUrl: server.apiUrl,
    httpAdapter: getAdapter('http'),
    fetchStream: fetch,
  });
  await client.launch();
  await client.enterGarage(await addMember(server, garage, { role }), garage.id);
  client.setConnected(false);
  await queueChange(vehicle.id);
  await client.launch();

  client.setConnected(true);
  await waitUntil(() => client.syncStatus.pendingCount === 0, {
    description: 'the queue to drain',
  });
  await client.engine.pull();
}

test('an import of nearly 4 MB survives a restart and is applied', async () => {
  await sendAfterRestart('editor', queueImport);

  expect(client.listRecords('parts')).toHaveLength(2000);
  expect(client.garageData.entries).toHaveLength(0);
});

test.each([
  ["a Viewer's import", 'forbidden', 'viewer', queueImport],
  ["a Viewer's 10 MB photo", 'forbidden', 'viewer', queuePhoto(10_000_000)],
  ['a 13 MB photo', 'payload_too_large', 'editor', queuePhoto(13_000_000)],
])('%s ends under "Not saved" as %s', async (name, code, role, queueChange) => {
  await sendAfterRestart(role, queueChange);

  expect(client.unsyncedEntries.rejected.map(({ error }) => error.code)).toEqual([code]);
});
