import { execFile } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { createApiClient } from '../../dev/apiClient.js';
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../../dev/database.js';
import { getServerBinaryPath } from '../../dev/settings.js';
import { waitUntil } from '../../dev/waitUntil.js';
import { createGarage } from '../support/accounts.js';
import { buildPng } from './support/buildPng.js';
import { Deployment } from './support/Deployment.js';

const runCommand = promisify(execFile);

let deployment;
let server;
let garage;
let tasksPath;
/** The one address that phones know, before and after the restore. */
let loadBalancer;

beforeEach(async () => {
  deployment = new Deployment();
  server = await deployment.startServer();
  loadBalancer = await deployment.startProxy(server.apiUrl);
  garage = await createGarage(server);
  tasksPath = `/garages/${garage.id}/tasks`;
});

afterEach(() => deployment.stop());

// createBackup and restoreBackup are the procedures in docs/deployment.md.
async function createBackup() {
  const directory = await mkdtemp(path.join(tmpdir(), 'pitcart-backup-'));
  deployment.addCleanup(() => rm(directory, { recursive: true }));
  const dumpPath = path.join(directory, 'pitcart.dump');
  const mediaDirectory = path.join(directory, 'media');
  await runCommand('pg_dump', ['--format=custom', '--file', dumpPath, server.databaseUrl]);
  await cp(server.mediaDirectory, mediaDirectory, { recursive: true });
  return { dumpPath, mediaDirectory };
}

async function restoreBackup({ dumpPath, mediaDirectory }) {
  const databaseName = `pitcart_test_${randomBytes(8).toString('hex')}`;
  const databaseUrl = getDatabaseUrl(databaseName);
  await createDatabaseIfMissing(databaseName);
  deployment.addCleanup(() => dropDatabase(databaseName));
  await runCommand('pg_restore', ['--single-transaction', '--dbname', databaseUrl, dumpPath]);

  const environment = { DATABASE_URL: databaseUrl, MEDIA_DIRECTORY: mediaDirectory };
  await runCommand(getServerBinaryPath(), ['reset-epochs'], {
    env: { ...process.env, ...environment },
  });
  const { apiUrl } = await deployment.startServer(environment);
  return { apiUrl, api: createApiClient(apiUrl, garage.admin.accessToken) };
}

const addTask = (phone, title) => phone.engine.submit('task/create', { id: randomUUID(), title });

const listTitles = (tasks) => tasks.map(({ title }) => title).sort();

const waitForSync = (phone) =>
  waitUntil(async () => phone.syncStatus.pendingCount === 0 && (await phone.engine.pull()), {
    description: 'an empty queue and a successful pull',
  });

test.each([
  ['still behind the phone', []],
  ["already past the phone's revision", ['Later 1', 'Later 2', 'Later 3']],
])('a phone that was ahead converges with a restored server that is %s', async (_, laterTitles) => {
  const phone = await deployment.startPhone(loadBalancer.url, garage);
  const backedUpTask = await garage.api.post(tasksPath, { title: 'Backed up' });
  const backup = await createBackup();
  await addTask(phone, 'Synced after the backup');
  await phone.engine.submit('task/delete', { id: backedUpTask.id });
  await waitForSync(phone);
  loadBalancer.setTarget(null);
  await addTask(phone, 'Queued during the outage');

  const restored = await restoreBackup(backup);
  for (const title of laterTitles) await restored.api.post(tasksPath, { title });
  loadBalancer.setTarget(restored.apiUrl);
  await waitForSync(phone);

  const expectedTitles = ['Backed up', ...laterTitles, 'Queued during the outage'];
  expect(listTitles(await restored.api.get(tasksPath))).toEqual(expectedTitles);
  expect(listTitles(phone.listRecords('tasks'))).toEqual(expectedTitles);
});

test('a phone whose session is newer than the backup keeps its queue across a sign-in', async () => {
  const backup = await createBackup();
  const phone = await deployment.startPhone(loadBalancer.url, garage);
  loadBalancer.setTarget(null);
  await addTask(phone, 'Queued during the outage');

  const restored = await restoreBackup(backup);
  loadBalancer.setTarget(restored.apiUrl);
  await waitUntil(() => phone.state.session.status === 'signedOut');
  await phone.enterGarage(garage.admin, garage.id);
  await waitForSync(phone);

  expect(listTitles(await restored.api.get(tasksPath))).toEqual(['Queued during the outage']);
});

test('a photo that was deleted after the backup is restored with its file', async () => {
  const miata = { year: 1999, make: 'Mazda', model: 'Miata', mileage: 150000 };
  const vehicle = await garage.api.post(`/garages/${garage.id}/vehicles`, miata);
  const photo = await garage.api.uploadPhoto(vehicle.id, buildPng());
  const originalBytes = await garage.api.get(photo.url);
  const backup = await createBackup();
  await garage.api.delete(`/photos/${photo.id}`);

  const restored = await restoreBackup(backup);

  expect(await restored.api.get(photo.url)).toEqual(originalBytes);
});
