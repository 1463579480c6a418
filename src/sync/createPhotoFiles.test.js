import { randomUUID } from 'node:crypto';

import { buildPhoto } from '../../tests/support/builders.js';
import { interceptWhen, respondWithError, stallRequest } from '../../tests/support/interceptors.js';
import {
  advanceTime,
  flushTasks,
  JPEG_BYTES,
  setUpSyncScenarios,
} from '../../tests/support/syncScenario.js';

const createScenario = setUpSyncScenarios();

const interceptUploads = (interceptor) =>
  interceptWhen(({ url }) => url.endsWith('/photos'), interceptor);

const listFileNames = ({ disk }) =>
  [...disk.blobsByPath.keys()].map((path) => path.split('/').at(-1));

describe('an upload', () => {
  async function startStalledUpload() {
    const scenario = await createScenario();
    const { client, vehicleId } = scenario;
    client.faults.interceptRequest = interceptUploads((config) => {
      config.onUploadProgress({ progress: 0.4 });
      return stallRequest(config);
    });
    const photoId = await client.addPhoto(JPEG_BYTES, { vehicleId });
    await flushTasks();
    return { ...scenario, photoId };
  }

  async function recoverNetwork(client) {
    client.faults.interceptRequest = null;
    await advanceTime(15_000);
    await advanceTime(1000);
  }

  test('survives a restart, and waits for the vehicle that was created before it', async () => {
    const { client, listServerRecords } = await createScenario();
    const vehicle = { id: randomUUID(), year: 1987, make: 'BMW', model: '325is', mileage: 0 };
    client.setConnected(false);
    await client.engine.submit('vehicle/create', vehicle);
    await client.addPhoto(JPEG_BYTES, { vehicleId: vehicle.id, caption: 'As bought' });
    await client.launch();

    client.setConnected(true);
    await flushTasks();

    const expectedPhoto = { vehicleId: vehicle.id, caption: 'As bought' };
    expect(listServerRecords('photos')).toMatchObject([expectedPhoto]);
  });

  test('reports its progress', async () => {
    const { client, photoId } = await startStalledUpload();

    expect(client.state.uploads).toEqual({ [photoId]: 0.4 });
  });

  test('holds back only the changes that name its photo', async () => {
    const scenario = await startStalledUpload();
    const { client, vehicleId, photoId } = scenario;
    const update = { id: vehicleId, changes: { coverPhotoId: photoId }, previousValues: {} };

    await client.engine.submit('vehicle/update', update);
    await scenario.addTask('Bleed brakes');
    await flushTasks();
    expect(scenario.listServerTasks()).toEqual(['Bleed brakes']);
    expect(client.syncStatus.pendingCount).toBe(2);

    await recoverNetwork(client);
    expect(scenario.listServerRecords('vehicles')).toMatchObject([{ coverPhotoId: photoId }]);
  });

  test('is not overtaken by the deletion of its vehicle', async () => {
    const { client, vehicleId, listServerRecords } = await startStalledUpload();

    await client.engine.submit('vehicle/delete', { id: vehicleId });
    await recoverNetwork(client);

    expect(listServerRecords('vehicles')).toEqual([]);
    expect(client.syncStatus).toMatchObject({ pendingCount: 0, rejectedCount: 0 });
  });

  test('keeps its file after a rejection, until it is dismissed', async () => {
    const { client, vehicleId, addTeammateTask } = await createScenario();
    client.faults.interceptRequest = interceptUploads(respondWithError(422, 'photo_limit'));
    const photoId = await client.addPhoto(JPEG_BYTES, { vehicleId });
    await flushTasks();
    addTeammateTask('Load trailer');
    await flushTasks();
    expect(listFileNames(client)).toEqual([`${photoId}.file.jpg`]);

    await client.engine.dismissRejected(client.unsyncedEntries.rejected[0].mutation.id);

    expect(listFileNames(client)).toEqual([]);
  });

  test('is rejected, not retried forever, when its file is gone', async () => {
    const { client, vehicleId } = await createScenario();
    client.setConnected(false);
    await client.addPhoto(JPEG_BYTES, { vehicleId });
    client.disk.blobsByPath.clear();

    client.setConnected(true);
    await flushTasks();

    expect(client.unsyncedEntries.rejected).toMatchObject([{ error: { code: 'photo_missing' } }]);
  });

  test('leaves no file when it cannot be queued', async () => {
    const { client, vehicleId } = await createScenario();
    client.faults.storageQuota = 0;

    const upload = client.addPhoto(JPEG_BYTES, { vehicleId });

    await expect(upload).rejects.toMatchObject({ code: 'storage_failed' });
    expect(listFileNames(client)).toEqual([]);
  });
});

describe("a teammate's photo", () => {
  async function receivePhoto({ api, garageId, vehicleId }) {
    const photo = buildPhoto({ garageId, vehicleId });
    api.seedPhotoFile(photo.id, JPEG_BYTES);
    api.seedRecords(garageId, { photos: [photo] });
    await flushTasks();
    return photo;
  }

  test('is available offline through its thumbnail', async () => {
    const scenario = await createScenario();
    const photo = await receivePhoto(scenario);
    scenario.api.setReachable(false);

    const bytes = await scenario.client.engine.readPhotoBytes(photo);

    expect(bytes).toEqual(JPEG_BYTES);
    expect(listFileNames(scenario.client)).toEqual([`${photo.id}.thumbnail.jpg`]);
  });

  test('is downloaded in full when it becomes a cover', async () => {
    const scenario = await createScenario();
    const { api, client, marcus, garageId, vehicleId } = scenario;
    const photo = await receivePhoto(scenario);

    const update = { id: vehicleId, changes: { coverPhotoId: photo.id } };
    api.submitAs(marcus.id, garageId, 'vehicle/update', update);
    await flushTasks();

    expect(listFileNames(client)).toContain(`${photo.id}.file.jpg`);
  });

  test('leaves the device when it is deleted', async () => {
    const scenario = await createScenario();
    const { api, client, marcus, garageId } = scenario;
    const photo = await receivePhoto(scenario);

    api.submitAs(marcus.id, garageId, 'photo/delete', { id: photo.id });
    await flushTasks();

    expect(listFileNames(client)).toEqual([]);
  });

  test('leaves the device when access to the garage ends', async () => {
    const scenario = await createScenario();
    await receivePhoto(scenario);

    await scenario.removeFromGarage();
    await flushTasks();

    expect(listFileNames(scenario.client)).toEqual([]);
  });

  test("is not replaced by a captive portal's page", async () => {
    const scenario = await createScenario();
    scenario.client.faults.interceptFetch = async () => new Response('<html>Sign in</html>');

    const photo = await receivePhoto(scenario);

    expect(await scenario.client.engine.getPhotoUri(photo, 'thumbnail')).toBeNull();
    expect(listFileNames(scenario.client)).toEqual([]);
  });
});
