import {
  dropRequest,
  dropResponse,
  interceptWhen,
  respondWithError,
  respondWithPortalPage,
} from '../../tests/support/interceptors.js';
import { advanceTime, flushTasks, setUpSyncScenarios } from '../../tests/support/syncScenario.js';
import { selectOpenGarage } from '../store/selectors.js';

const createScenario = setUpSyncScenarios();

const interceptPulls = (interceptor) =>
  interceptWhen(({ url }) => url.endsWith('/changes'), interceptor);

describe("a teammate's change", () => {
  test('arrives over the event stream without a delay', async () => {
    const { client, addTeammateTask, listVisibleTasks } = await createScenario();

    addTeammateTask('Load trailer');
    await flushTasks();

    expect(client.syncStatus.isLive).toBe(true);
    expect(listVisibleTasks()).toEqual(['Load trailer']);
  });

  test('arrives within 5 s while the stream is down', async () => {
    const { client, addTeammateTask, listVisibleTasks } = await createScenario();
    client.faults.interceptFetch = dropRequest;
    await client.launch();
    await flushTasks();

    addTeammateTask('Load trailer');
    await advanceTime(5000);

    expect(client.syncStatus.isLive).toBe(false);
    expect(listVisibleTasks()).toEqual(['Load trailer']);
  });

  test('arrives within 5 s when the pull after its event fails', async () => {
    const { client, addTeammateTask, listVisibleTasks } = await createScenario();
    client.faults.interceptRequest = interceptPulls(respondWithError(500, 'internal'));
    addTeammateTask('Load trailer');
    await flushTasks();

    client.faults.interceptRequest = null;
    await advanceTime(5000);

    expect(listVisibleTasks()).toEqual(['Load trailer']);
  });

  test('is fetched on return to the foreground, and not before', async () => {
    const { client, addTeammateTask, listVisibleTasks } = await createScenario();
    client.device.controls.setForeground(false);
    addTeammateTask('Load trailer');
    await advanceTime(60_000);
    expect(listVisibleTasks()).toEqual([]);

    client.device.controls.setForeground(true);
    await flushTasks();

    expect(listVisibleTasks()).toEqual(['Load trailer']);
  });

  test('goes underneath the pending changes', async () => {
    const scenario = await createScenario();
    const { api, marcus, garageId, partId } = scenario;
    scenario.interceptMutations(dropRequest);
    await scenario.logOilChange();

    api.submitAs(marcus.id, garageId, 'part/moveStock', { id: 'movement', partId, delta: '10' });
    await flushTasks();

    expect(scenario.getVisibleStock()).toBe('12');
  });
});

describe('an acknowledged change', () => {
  test('stays visible and uncounted until a pull succeeds, also across a restart', async () => {
    const { client, logOilChange, getVisibleStock } = await createScenario();
    client.faults.interceptRequest = interceptPulls(dropRequest);
    await logOilChange();
    await flushTasks();

    client.faults.interceptRequest = dropRequest;
    await client.launch();

    expect(getVisibleStock()).toBe('2');
    expect(client.syncStatus.pendingCount).toBe(0);
  });

  test('outlasts a pull that read the garage before the change was committed', async () => {
    const { client, logOilChange, getVisibleStock } = await createScenario();
    const heldResponses = [];
    client.faults.interceptRequest = interceptPulls(async (config, sendRequest) => {
      const response = await sendRequest();
      return new Promise((resolve) => heldResponses.push(() => resolve(response)));
    });
    client.engine.pull();
    await flushTasks();
    await logOilChange();
    await flushTasks();

    const [releaseStaleResponse] = heldResponses;
    releaseStaleResponse();
    await flushTasks();

    expect(client.garageData.entries).toMatchObject([{ status: 'acknowledged' }]);
    expect(getVisibleStock()).toBe('2');
  });
});

test('a pull settles a change whose response never arrives', async () => {
  const { client, addTask, interceptMutations, listVisibleTasks } = await createScenario();
  interceptMutations(dropResponse);

  await addTask('Bleed brakes');
  await flushTasks();

  expect(client.garageData.entries).toEqual([]);
  expect(listVisibleTasks()).toEqual(['Bleed brakes']);
});

test('a stream without keep-alives is replaced', async () => {
  const { client } = await createScenario();
  client.faults.interceptFetch = jest.fn((url, sendRequest) => sendRequest());

  await advanceTime(36_000);

  expect(client.faults.interceptFetch).toHaveBeenCalledTimes(1);
  expect(client.syncStatus.isLive).toBe(true);
});

test('a role change takes effect at once', async () => {
  const { client, setRole } = await createScenario();

  await setRole('viewer');
  await flushTasks();

  expect(selectOpenGarage(client.state)).toMatchObject({ role: 'viewer', canEdit: false });
});

test('a garage without a cache is in error until a pull succeeds', async () => {
  const { api, client, members } = await createScenario();
  const { id } = api.seedGarage({ name: 'Home', members });
  await client.account.refreshAccount();
  api.setReachable(false);

  await client.account.openGarage(id);
  await flushTasks();
  expect(selectOpenGarage(client.state)).toMatchObject({ status: 'error', role: 'editor' });

  api.setReachable(true);
  await advanceTime(5000);
  expect(selectOpenGarage(client.state).status).toBe('ready');
});

describe('removal from the garage', () => {
  test('closes the garage, deletes its cache and says so', async () => {
    const { client, garageId, removeFromGarage } = await createScenario();

    await removeFromGarage();
    await flushTasks();

    expect(client.state.account).toMatchObject({ openGarageId: null, garages: [] });
    expect([...client.disk.items].join()).not.toContain(garageId);
    expect(client.notices).toEqual(['You no longer have access to Pit Crew.']);
  });

  test('keeps unsent changes under "Not saved"', async () => {
    const { client, addTask, removeFromGarage } = await createScenario();
    client.setConnected(false);
    await addTask('Bleed brakes');
    await removeFromGarage();

    client.setConnected(true);
    await flushTasks();

    const [{ description }] = client.unsyncedEntries.rejected;
    expect(description.title).toBe('Add task: Bleed brakes');
    expect(client.notices.filter((notice) => notice.startsWith('You no longer'))).toHaveLength(1);
  });

  test("is not concluded from a captive portal's 404", async () => {
    const { client, getVisibleStock } = await createScenario();
    client.faults.interceptRequest = respondWithPortalPage(404);

    await client.engine.pull();

    expect(getVisibleStock()).toBe('3');
    expect(client.syncStatus.isOffline).toBe(true);
  });
});
