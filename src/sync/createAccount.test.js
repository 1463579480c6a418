import { dropResponse, interceptWhen } from '../../tests/support/interceptors.js';
import {
  advanceTime,
  DANA,
  flushTasks,
  JPEG_BYTES,
  MARCUS,
  setUpSyncScenarios,
} from '../../tests/support/syncScenario.js';

const createScenario = setUpSyncScenarios();

const listGarageNames = (client) => client.state.account.garages.map(({ name }) => name).sort();

test('a launch with no signal restores the session and the last garage', async () => {
  const { api, client, garageId, getVisibleStock } = await createScenario();
  api.setReachable(false);

  await client.launch();

  expect(client.state.session).toMatchObject({ status: 'signedIn', user: { email: DANA.email } });
  expect(client.state.account).toMatchObject({ status: 'ready', openGarageId: garageId });
  expect(getVisibleStock()).toBe('3');
});

test('signing out offline leaves no token, record, change or photo on the device', async () => {
  const { api, client, vehicleId, addTask } = await createScenario();
  api.setReachable(false);
  await addTask('Bleed brakes');
  await client.addPhoto(JPEG_BYTES, { vehicleId });

  await client.account.signOut();
  await advanceTime(60_000);

  const { items, secrets, blobsByPath } = client.disk;
  expect([...items, ...secrets, ...blobsByPath]).toEqual([]);
  expect(client.state.session.status).toBe('signedOut');
  expect(client.state.garageData).toEqual({});
});

test('stopping the runtime leaves no timer', async () => {
  const { api, client, addTask } = await createScenario();
  api.setReachable(false);
  await addTask('Bleed brakes');
  // Longer than the store's batched notification, and shorter than the first retry.
  await advanceTime(100);

  await client.runtime.stop();
  await flushTasks();

  expect(jest.getTimerCount()).toBe(0);
});

describe('an expired session', () => {
  async function expireWithPendingChanges() {
    const scenario = await createScenario();
    const { api, client, vehicleId } = scenario;
    client.setConnected(false);
    await scenario.addTask('Bleed brakes');
    await client.addPhoto(JPEG_BYTES, { vehicleId });
    api.revokeSessions();
    client.setConnected(true);
    await flushTasks();
    return scenario;
  }

  test('returns to sign-in and says that changes are waiting', async () => {
    const { client } = await expireWithPendingChanges();

    expect(client.state.session.status).toBe('signedOut');
    expect(client.notices).toEqual([
      'Your session ended. Sign in again to send your pending changes.',
    ]);
  });

  test("deletes the garage's records from the device", async () => {
    const { client } = await expireWithPendingChanges();

    expect([...client.disk.items.keys()].filter((key) => !key.includes('/queue/'))).toEqual([]);
  });

  test("sends the queue after the same user's next sign-in", async () => {
    const { client, listServerTasks, listServerRecords } = await expireWithPendingChanges();

    await client.account.signIn(DANA);
    await flushTasks();

    expect(listServerTasks()).toEqual(['Bleed brakes']);
    expect(listServerRecords('photos')).toHaveLength(1);
  });

  test('neither shows nor sends the queue for another user', async () => {
    const { client, garageId, listServerTasks } = await expireWithPendingChanges();

    await client.enterGarage(MARCUS, garageId);
    await advanceTime(60_000);

    expect(listServerTasks()).toEqual([]);
    expect(client.syncStatus.totalPendingCount).toBe(0);
  });
});

describe('the garage list', () => {
  test('keeps a garage that is created while an older list is on its way', async () => {
    const { client } = await createScenario();
    const isListRequest = ({ method, url }) => method === 'get' && url === '/garages';
    client.faults.interceptRequest = interceptWhen(isListRequest, async (config, sendRequest) => {
      client.faults.interceptRequest = null;
      const staleResponse = await sendRequest();
      await client.account.createGarage({ name: 'Home' });
      return staleResponse;
    });

    await client.account.refreshAccount();

    expect(listGarageNames(client)).toEqual(['Home', 'Pit Crew']);
    expect(client.notices).toEqual([]);
  });

  test('loses a garage that the user leaves, with no notice', async () => {
    const { client, garageId } = await createScenario();

    await client.account.leaveGarage(garageId);
    await flushTasks();

    expect(client.state.account).toMatchObject({ openGarageId: null, garages: [] });
    expect(client.notices).toEqual([]);
  });

  test('lets the user leave on a second try after a lost response', async () => {
    const { client, garageId } = await createScenario();
    client.faults.interceptRequest = dropResponse;
    await expect(client.account.leaveGarage(garageId)).rejects.toMatchObject({ code: 'network' });
    client.faults.interceptRequest = null;

    await client.account.leaveGarage(garageId);

    expect(listGarageNames(client)).toEqual([]);
  });

  test('loses a garage that is not open, with its cache, when access ends', async () => {
    const { client, garageId, removeFromGarage } = await createScenario();
    const home = await client.account.createGarage({ name: 'Home' });
    await client.account.openGarage(home.id);
    await removeFromGarage();

    await client.account.refreshAccount();

    expect(listGarageNames(client)).toEqual(['Home']);
    expect([...client.disk.items.keys()].join()).not.toContain(garageId);
  });
});
