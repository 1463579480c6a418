import { randomUUID } from 'node:crypto';

import { buildPart } from '../../../tests/support/builders.js';
import { measureStorage } from '../../../tests/support/createFaultyDevice.js';
import { dropRequest, interceptWhen } from '../../../tests/support/interceptors.js';
import { flushTasks, setUpSyncScenarios } from '../../../tests/support/syncScenario.js';

const createScenario = setUpSyncScenarios();

const buildParts = (length) => Array.from({ length }, () => buildPart());
const listKeys = ({ disk }, pattern) => [...disk.items.keys()].filter((key) => pattern.test(key));

async function restartOffline({ api, client }) {
  api.setReachable(false);
  await client.launch();
  await flushTasks();
}

async function reconnectClient({ api, client }) {
  api.setReachable(true);
  await client.engine.pull();
  await flushTasks();
}

describe('a kill between any two storage writes', () => {
  /** Runs `act` in a new scenario for each of its writes, killing the process at that write. */
  async function* killAtEachWrite({ arrange, act }) {
    for (let writeCount = 0; ; writeCount += 1) {
      const scenario = await createScenario();
      await arrange?.(scenario);
      scenario.client.faults.writesUntilKill = writeCount;
      const [{ status }] = await Promise.allSettled([act(scenario)]);
      await flushTasks();
      if (!scenario.client.device.controls.isKilled()) return;
      await restartOffline(scenario);
      yield { ...scenario, isSaved: status === 'fulfilled' };
    }
  }

  test('neither loses a saved change nor counts it twice', async () => {
    const outcomes = new Set();

    for await (const scenario of killAtEachWrite({ act: ({ logOilChange }) => logOilChange() })) {
      const offlineStock = scenario.getVisibleStock();
      await reconnectClient(scenario);
      const stocks = [offlineStock, scenario.getVisibleStock(), scenario.getServerStock()];
      outcomes.add(`${scenario.isSaved ? 'saved' : 'refused'}: ${stocks.join(' ')}`);
    }

    expect([...outcomes]).toEqual(['refused: 3 3 3', 'saved: 2 2 2']);
  });

  test('never applies a change again on top of the pull that settled it', async () => {
    const taskLists = new Set();

    const kills = killAtEachWrite({
      async arrange({ api, client, marcus, garageId, addTask, addTeammateTask }) {
        client.faults.interceptRequest = interceptWhen(
          ({ method }) => method === 'get',
          dropRequest,
        );
        await addTask('Mine');
        await flushTasks();
        api.submitAs(marcus.id, garageId, 'task/delete', client.listRecords('tasks')[0]);
        addTeammateTask('Replacement');
        await flushTasks();
        client.faults.interceptRequest = null;
      },
      act: ({ client }) => client.engine.pull(),
    });
    for await (const scenario of kills) taskLists.add(scenario.listVisibleTasks().join());

    expect([...taskLists]).toEqual(['Mine', 'Replacement']);
  });

  test('keeps all of a batch or none of it', async () => {
    const submitBatch = ({ client, partId }) =>
      client.engine.submit(
        ['10', '100'].map((delta) => ({
          type: 'part/moveStock',
          payload: { id: randomUUID(), partId, delta },
        })),
      );
    const stocks = new Set();

    for await (const scenario of killAtEachWrite({ act: submitBatch })) {
      stocks.add(scenario.getVisibleStock());
    }

    expect([...stocks]).toEqual(['3', '113']);
  });

  test('keeps the cache whole during compaction', async () => {
    const taskCounts = new Set();

    const kills = killAtEachWrite({
      arrange: (scenario) => growJournal(scenario, 51),
      act: ({ client }) => client.device.controls.setForeground(false),
    });
    for await (const scenario of kills) taskCounts.add(scenario.listVisibleTasks().length);

    expect([...taskCounts]).toEqual([51]);
  });
});

async function growJournal({ client, addTeammateTask }, pullCount) {
  for (let index = 0; index < pullCount; index += 1) {
    addTeammateTask(`Task ${index}`);
    await client.engine.pull();
  }
  await flushTasks();
}

test('a long journal is folded into the snapshot when the app goes to the background', async () => {
  const scenario = await createScenario();
  await growJournal(scenario, 51);

  scenario.client.device.controls.setForeground(false);
  await flushTasks();

  expect(listKeys(scenario.client, /journal/)).toEqual([]);
  await restartOffline(scenario);
  expect(scenario.listVisibleTasks()).toHaveLength(51);
});

test('stopping the runtime before a pull is stored keeps the earlier cache', async () => {
  const scenario = await createScenario();
  const { runtime } = scenario.client;
  const unsubscribe = runtime.store.subscribe(() => {
    if (scenario.listVisibleTasks().length === 0) return;
    unsubscribe();
    runtime.stop();
  });

  await growJournal(scenario, 1);

  await restartOffline(scenario);
  expect(scenario.getVisibleStock()).toBe('3');
});

test('one edit writes the same few kilobytes with 10 parts as with 5,000', async () => {
  async function measureEdit(partCount) {
    const { client, logOilChange } = await createScenario({ parts: buildParts(partCount) });
    const setItem = jest.spyOn(client.device.storage, 'setItem');
    await logOilChange();
    await flushTasks();
    return setItem.mock.calls.reduce((total, [, value]) => total + value.length, 0);
  }

  const [smallLength, largeLength] = [await measureEdit(10), await measureEdit(5000)];

  expect(largeLength).toBe(smallLength);
  expect(largeLength).toBeLessThan(10_000);
});

describe('full storage', () => {
  test('gives up the cache to store a change', async () => {
    const scenario = await createScenario({ parts: buildParts(50) });
    const { api, client, addTask } = scenario;
    api.setReachable(false);
    await addTask('First');
    client.faults.storageQuota = measureStorage(client.disk);

    await addTask('Second');

    expect(listKeys(client, /cache/)).toEqual([]);
    expect(scenario.getVisibleStock()).toBe('3');
    await restartOffline(scenario);
    await reconnectClient(scenario);
    expect(scenario.listServerTasks()).toEqual(['First', 'Second']);
  });

  test('refuses a change that cannot be stored, and keeps the earlier ones', async () => {
    const scenario = await createScenario();
    const { api, client, addTask } = scenario;
    api.setReachable(false);
    await addTask('First');
    client.faults.storageQuota = 0;

    await expect(addTask('Second')).rejects.toMatchObject({ code: 'storage_failed' });

    expect(scenario.listVisibleTasks()).toEqual(['First']);
    await restartOffline(scenario);
    expect(client.syncStatus.pendingCount).toBe(1);
  });

  test('stores a rejection once there is room again, so the change is not sent anew', async () => {
    const scenario = await createScenario();
    const { api, client, addTask, setRole } = scenario;
    api.setReachable(false);
    await addTask('Bleed brakes');
    await setRole('viewer');
    client.faults.storageQuota = 0;
    await flushTasks();
    await reconnectClient(scenario);

    client.faults.storageQuota = Infinity;
    client.device.controls.setForeground(false);
    await flushTasks();

    await restartOffline(scenario);
    expect(client.syncStatus).toMatchObject({ pendingCount: 0, rejectedCount: 1 });
  });

  test('rebuilds the cache once there is room again', async () => {
    const scenario = await createScenario();
    const { client } = scenario;
    client.faults.storageQuota = 0;
    await growJournal(scenario, 1);

    client.faults.storageQuota = Infinity;
    client.device.controls.setForeground(false);
    await flushTasks();

    await restartOffline(scenario);
    expect(scenario.listVisibleTasks()).toEqual(['Task 0']);
  });
});

describe('corrupt storage', () => {
  test.each([
    ['a truncated snapshot', /snapshot$/, (text) => text.slice(0, 100)],
    ['a snapshot of another shape', /snapshot$/, () => '{"changes":[]}'],
    ['a null record', /snapshot$/, (text) => text.replace('"parts":[', '"parts":[null,')],
    ['a truncated journal entry', /journal/, (text) => text.slice(0, 100)],
    ['a truncated feed', /feed$/, (text) => text.slice(0, 10)],
    ['a truncated garage list', /account$/, (text) => text.slice(0, 10)],
  ])(
    'with %s, the garage is fetched again and the queue is kept',
    async (name, pattern, corruptText) => {
      const scenario = await createScenario();
      const { api, client } = scenario;
      await growJournal(scenario, 2);
      api.setReachable(false);
      await scenario.addTask('Mine');
      await client.kill();
      const [key] = listKeys(client, pattern);
      client.disk.items.set(key, corruptText(client.disk.items.get(key)));

      await restartOffline(scenario);
      await client.account.openGarage(scenario.garageId);
      await flushTasks();
      await reconnectClient(scenario);

      expect(scenario.listVisibleTasks()).toEqual(['Mine', 'Task 0', 'Task 1']);
      expect(scenario.listServerTasks()).toEqual(['Mine', 'Task 0', 'Task 1']);
      expect(scenario.getVisibleStock()).toBe('3');
    },
  );

  test('a journal with a gap is not used', async () => {
    const scenario = await createScenario();
    await growJournal(scenario, 2);
    scenario.client.disk.items.delete(listKeys(scenario.client, /journal/)[0]);

    await restartOffline(scenario);
    await reconnectClient(scenario);

    expect(scenario.listVisibleTasks()).toEqual(['Task 0', 'Task 1']);
  });

  test('a damaged queue entry is reported, and the others are kept', async () => {
    const scenario = await createScenario();
    const { api, client, addTask } = scenario;
    api.setReachable(false);
    await addTask('First');
    await addTask('Second');
    client.disk.items.set(listKeys(client, /queue/)[0], '[{"mutation":');

    await restartOffline(scenario);

    expect(scenario.listVisibleTasks()).toEqual(['Second']);
    expect(client.notices).toEqual([
      "An unsent change on this phone was damaged and couldn't be recovered.",
    ]);
  });
});
