import { randomUUID } from 'node:crypto';

import { stallRequest } from '../../tests/support/interceptors.js';
import { flushTasks, setUpSyncScenarios } from '../../tests/support/syncScenario.js';
import { applyMutation } from '../domain/mutations/index.js';
import { listRecords } from '../domain/replica/index.js';
import { selectPendingRecordIds } from '../store/selectors.js';

jest.mock('../domain/mutations/index.js', () => {
  const mutations = jest.requireActual('../domain/mutations/index.js');
  return { ...mutations, applyMutation: jest.fn(mutations.applyMutation) };
});

const createScenario = setUpSyncScenarios();

async function createRejectedTask() {
  const scenario = await createScenario();
  await scenario.setRole('viewer');
  await scenario.addTask('Bleed brakes');
  await flushTasks();
  return { ...scenario, mutationId: scenario.client.unsyncedEntries.rejected[0].mutation.id };
}

describe('offline', () => {
  test('a change shows at once and marks its record as pending', async () => {
    const { client, addTask } = await createScenario();
    client.setConnected(false);

    await addTask('Bleed brakes');

    const [task] = client.listRecords('tasks');
    expect([...selectPendingRecordIds(client.state)]).toEqual([task.id]);
    expect(client.syncStatus).toMatchObject({ isOffline: true, pendingCount: 1 });
  });

  test('changes survive a restart and replay in order', async () => {
    const { client, addTask, interceptMutations } = await createScenario();
    const sentTitles = [];
    interceptMutations((config, sendRequest) => {
      sentTitles.push(JSON.parse(config.data).title);
      return sendRequest();
    });
    client.setConnected(false);
    await Promise.all([addTask('C'), addTask('A')]);
    await client.launch();
    await addTask('B');
    await client.launch();

    client.setConnected(true);
    await flushTasks();

    expect(sentTitles).toEqual(['C', 'A', 'B']);
  });

  test('the queue of a garage that is not open drains too, also after a restart', async () => {
    const { api, client, members, addTask, listServerTasks } = await createScenario();
    const otherGarage = api.seedGarage({ name: 'Home', members });
    client.setConnected(false);
    await addTask('Team task');
    await client.account.openGarage(otherGarage.id);
    await addTask('Home task');
    await client.launch();
    expect(client.syncStatus).toMatchObject({ pendingCount: 1, totalPendingCount: 2 });

    client.setConnected(true);
    await flushTasks();

    expect(listServerTasks()).toEqual(['Team task']);
    const otherTasks = listRecords(api.getReplica(otherGarage.id), 'tasks');
    expect(otherTasks).toMatchObject([{ title: 'Home task' }]);
  });
});

describe('cost', () => {
  async function queueTasks(taskCount) {
    const scenario = await createScenario();
    scenario.client.setConnected(false);
    for (let index = 0; index < taskCount; index += 1) await scenario.addTask(`Task ${index}`);
    applyMutation.mockClear();
    return scenario;
  }

  test('saving applies only the new mutation', async () => {
    const { addTask } = await queueTasks(20);

    await addTask('Bleed brakes');

    expect(applyMutation).toHaveBeenCalledTimes(1);
  });

  test('draining 500 changes does not rebase the queue for each acknowledgement', async () => {
    const { client, listServerTasks } = await queueTasks(500);
    const queuedIds = new Set(client.garageData.entries.map(({ mutation }) => mutation.id));

    client.setConnected(true);
    await flushTasks();

    const calls = applyMutation.mock.calls.filter(([, mutation]) => queuedIds.has(mutation.id));
    // The pull on reconnect may rebase the queue once.
    expect(calls.length).toBeLessThanOrEqual(500);
    expect(listServerTasks()).toHaveLength(500);
    expect(client.garageData.entries).toEqual([]);
  });
});

describe('edit times', () => {
  const listEditTimes = (client) =>
    client.garageData.entries.map(({ mutation }) => mutation.editedAt);

  async function syncAt(serverTime) {
    const scenario = await createScenario();
    scenario.client.faults.interceptRequest = async (config, sendRequest) => {
      const response = await sendRequest();
      return { ...response, data: JSON.stringify({ ...JSON.parse(response.data), serverTime }) };
    };
    await scenario.client.engine.pull();
    scenario.client.setConnected(false);
    return scenario;
  }

  test("they follow the server's clock, not the device's", async () => {
    const { client, addTask } = await syncAt('2020-01-01T10:00:00.000Z');
    jest.setSystemTime(Date.now() + 60_000);

    await addTask('Bleed brakes');

    expect(listEditTimes(client)).toEqual(['2020-01-01T10:01:00.000Z']);
  });

  test('they still increase after the clock is set back', async () => {
    const { client, addTask } = await syncAt('2020-01-01T10:00:00.000Z');
    jest.setSystemTime(Date.now() - 3_600_000);

    await addTask('First');
    await addTask('Second');

    expect(listEditTimes(client)).toEqual(['2020-01-01T10:00:00.001Z', '2020-01-01T10:00:00.002Z']);
  });
});

describe('a rejected change', () => {
  test('is still listed after a restart', async () => {
    const { client } = await createRejectedTask();
    client.setConnected(false);

    await client.launch();

    expect(client.unsyncedEntries.rejected).toMatchObject([{ error: { code: 'forbidden' } }]);
  });

  test('is applied once, however often Retry is tapped', async () => {
    const { client, mutationId, setRole, listServerTasks } = await createRejectedTask();
    await setRole('editor');

    await Promise.all([mutationId, mutationId].map((id) => client.engine.retryRejected(id)));
    await flushTasks();

    expect(listServerTasks()).toEqual(['Bleed brakes']);
    expect(client.garageData.entries).toEqual([]);
  });

  test('is gone for good once dismissed', async () => {
    const { client, mutationId } = await createRejectedTask();

    await client.engine.dismissRejected(mutationId);
    await client.launch();

    expect(client.garageData.entries).toEqual([]);
  });
});

test('discarding a change that stalls undoes it and lets the next one through', async () => {
  const { client, addTask, interceptMutations, listServerTasks, listVisibleTasks } =
    await createScenario();
  interceptMutations((config, sendRequest) =>
    config.data.includes('First') ? stallRequest(config) : sendRequest(),
  );
  await addTask('First');
  await addTask('Second');
  await flushTasks();

  await client.engine.discardPending(client.unsyncedEntries.pending[0].mutation.id);
  await flushTasks();

  expect(listVisibleTasks()).toEqual(['Second']);
  expect(listServerTasks()).toEqual(['Second']);
});

test('a batch with an unknown mutation type saves nothing', async () => {
  const { client } = await createScenario();

  const submission = client.engine.submit([
    { type: 'task/create', payload: { id: randomUUID(), title: 'Bleed brakes' } },
    { type: 'task/explode', payload: {} },
  ]);

  await expect(submission).rejects.toThrow('Unknown mutation type "task/explode"');
  expect(client.garageData.entries).toEqual([]);
});
