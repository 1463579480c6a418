import { randomUUID } from 'node:crypto';

import { createApiClient } from '../../dev/apiClient.js';
import { isUrlReady, waitUntil } from '../../dev/waitUntil.js';
import { addMember, createGarage } from '../support/accounts.js';
import { buildPng } from './support/buildPng.js';
import { Deployment } from './support/Deployment.js';

const MIATA = { year: 1999, make: 'Mazda', model: 'Miata', mileage: 150000 };

let deployment;
let server;
let garage;
let tasksPath;

beforeEach(async () => {
  deployment = new Deployment();
  server = await deployment.startServer();
  garage = await createGarage(server);
  tasksPath = `/garages/${garage.id}/tasks`;
});

afterEach(() => deployment.stop());

const connectAdmin = ({ apiUrl }) => createApiClient(apiUrl, garage.admin.accessToken);

const waitForClose = (stream) =>
  waitUntil(() => stream.state !== 'open', { description: 'the stream to close' });

const waitForRevisionAfter = (stream, revision) =>
  waitUntil(() => stream.revision > revision, { description: `a revision after ${revision}` });

describe('two instances', () => {
  let peer;

  beforeEach(async () => {
    peer = await deployment.startPeer(server);
  });

  test("deliver each other's events", async () => {
    const serverStream = await deployment.openStream(server.apiUrl, garage);
    const peerStream = await deployment.openStream(peer.apiUrl, garage);

    const firstTask = await garage.api.post(tasksPath, { title: 'Bleed brakes' });
    await waitForRevisionAfter(peerStream, garage.revision);
    expect(peerStream.revision).toBe(firstTask.revision);

    const secondTask = await connectAdmin(peer).post(tasksPath, { title: 'Torque wheels' });
    await waitForRevisionAfter(serverStream, firstTask.revision);
    expect(serverStream.revision).toBe(secondTask.revision);
  });

  test('end the stream of a member who was removed through the other', async () => {
    const member = await addMember(server, garage, { role: 'editor' });
    const stream = await deployment.openStream(peer.apiUrl, garage, member);

    await garage.api.delete(`/garages/${garage.id}/members/${member.user.id}`);

    await waitForClose(stream);
    expect(stream.state).toBe('ended');
  });

  test('apply a change once when both receive it', async () => {
    const headers = { 'Idempotency-Key': randomUUID() };
    const sendTask = (instance) =>
      connectAdmin(instance).post(tasksPath, { title: 'Bleed brakes' }, headers);

    await Promise.all([server, peer, server, peer].map(sendTask));

    expect(await garage.api.get(tasksPath)).toHaveLength(1);
  });

  test("serve each other's photos", async () => {
    const vehicle = await garage.api.post(`/garages/${garage.id}/vehicles`, MIATA);
    const photo = await garage.api.uploadPhoto(vehicle.id, buildPng());

    expect(await connectAdmin(peer).get(photo.url)).toEqual(await garage.api.get(photo.url));
  });
});

describe('database restart', () => {
  let databaseProxy;
  let instance;

  beforeEach(async () => {
    databaseProxy = await deployment.startProxy(server.databaseUrl);
    instance = await deployment.startPeer(server, { DATABASE_URL: databaseProxy.url });
  });

  test('requests get a retryable 503 while the database is down, and succeed afterwards', async () => {
    const api = connectAdmin(instance);

    databaseProxy.setTarget(null);
    const refusal = await api.request('POST', tasksPath, { title: 'Bleed brakes' });
    const health = await api.request('GET', '/health');
    databaseProxy.setTarget(server.databaseUrl);
    await waitUntil(() => isUrlReady(`${instance.apiUrl}/health`));
    await api.post(tasksPath, { title: 'Torque wheels' });

    expect(refusal).toMatchObject({ status: 503, body: { error: { code: 'unavailable' } } });
    expect(health.status).toBe(503);
    expect(await api.get(tasksPath)).toMatchObject([{ title: 'Torque wheels' }]);
  });

  test('a phone stays signed in, sends what it queued and receives what it missed', async () => {
    const phone = await deployment.startPhone(instance.apiUrl, garage);

    databaseProxy.setTarget(null);
    await phone.engine.submit('task/create', { id: randomUUID(), title: 'Queued' });
    await garage.api.post(tasksPath, { title: 'Missed' });
    const hasPulledDuringOutage = await phone.engine.pull();
    databaseProxy.setTarget(server.databaseUrl);

    await waitUntil(
      () => phone.syncStatus.pendingCount === 0 && phone.listRecords('tasks').length === 2,
    );
    expect(hasPulledDuringOutage).toBe(false);
    expect(await garage.api.get(tasksPath)).toHaveLength(2);
    expect(phone.notices).toEqual([]);
  });

  test('an open stream receives the revision that was announced during the outage', async () => {
    const stream = await deployment.openStream(instance.apiUrl, garage);

    databaseProxy.setTarget(null);
    const task = await garage.api.post(tasksPath, { title: 'Missed' });
    databaseProxy.setTarget(server.databaseUrl);

    await waitForRevisionAfter(stream, garage.revision);
    expect(stream.revision).toBe(task.revision);
  });
});

describe('shutdown', () => {
  test('ends open streams cleanly and exits with 0', async () => {
    const stream = await deployment.openStream(server.apiUrl, garage);

    const exitCode = await server.kill('SIGTERM');

    await waitForClose(stream);
    expect(stream.state).toBe('ended');
    expect(exitCode).toBe(0);
  });

  test('finishes a write in flight and announces it to other instances', async () => {
    const peer = await deployment.startPeer(server);
    const peerStream = await deployment.openStream(peer.apiUrl, garage);
    const database = await deployment.connectToDatabase(server.databaseUrl);
    await database.query('BEGIN; SELECT FROM garages FOR UPDATE');
    const pendingWrite = garage.api.request('POST', tasksPath, { title: 'Bleed brakes' });
    await waitUntil(() => isBlockingAnotherSession(database));

    const exited = server.kill('SIGTERM');
    await waitUntil(async () => !(await isUrlReady(`${server.apiUrl}/health`)));
    await database.query('COMMIT');

    const { status, body: task } = await pendingWrite;
    await waitForRevisionAfter(peerStream, garage.revision);
    expect(status).toBe(201);
    expect(peerStream.revision).toBe(task.revision);
    expect(await exited).toBe(0);
  });
});

async function isBlockingAnotherSession(database) {
  const { rowCount } = await database.query(
    'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))',
  );
  return rowCount > 0;
}
