import { create as createAxios } from 'axios';

import { buildUser, buildVehicle } from '../../tests/support/builders.js';
import { createMemoryApi } from './index.js';

let api;
let client;
let user;
let garage;
let headers;
const vehicle = buildVehicle();

beforeEach(() => {
  api = createMemoryApi();
  const session = api.seedUser(buildUser());
  user = session.user;
  garage = api.seedGarage({
    members: [{ userId: user.id, role: 'admin' }],
    records: { vehicles: [vehicle] },
  });
  headers = { Authorization: `Bearer ${session.accessToken}` };
  client = createAxios({ adapter: api.httpAdapter, headers });
});

afterEach(() => api.close());

async function openStreamReader() {
  const response = await api.fetchStream(`/garages/${garage.id}/events`, { headers });
  return response.body.getReader();
}

async function readText(reader) {
  return new TextDecoder().decode((await reader.read()).value);
}

test('serves seeded records', async () => {
  const { data } = await client.get(`/garages/${garage.id}/changes`);

  expect(data.records.vehicles).toMatchObject([{ model: 'Miata', garageId: garage.id }]);
});

test('streams the revision on connect and after each write', async () => {
  const reader = await openStreamReader();

  api.submitAs(user.id, garage.id, 'vehicle/delete', { id: vehicle.id });

  expect(await readText(reader)).toBe('data: {"revision":3}\n\n');
  expect(await readText(reader)).toBe('data: {"revision":4}\n\n');
});

test('ends streams and fails requests while unreachable', async () => {
  const reader = await openStreamReader();
  await reader.read();

  api.setReachable(false);

  expect((await reader.read()).done).toBe(true);
  await expect(client.get('/me')).rejects.toMatchObject({ code: 'ERR_NETWORK' });
});

test('responds with 401 after sessions are revoked', async () => {
  api.revokeSessions();

  await expect(client.get('/me')).rejects.toMatchObject({
    response: { status: 401, data: { error: { code: 'unauthorized' } } },
  });
});

test('serves the bytes of an uploaded photo', async () => {
  const form = new FormData();
  form.append('file', new File([Uint8Array.of(1, 2, 3)], 'photo.jpg'));
  const { data: photo } = await client.post(`/vehicles/${vehicle.id}/photos`, form);

  const blob = await (await api.fetchStream(photo.url, { headers })).blob();

  expect([...new Uint8Array(await blob.arrayBuffer())]).toEqual([1, 2, 3]);
});
