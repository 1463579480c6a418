import { buildChecklistRun } from '../../tests/support/builders.js';
import {
  dropRequest,
  dropResponse,
  respondWithError,
  respondWithPortalPage,
  respondWithText,
  stallRequest,
} from '../../tests/support/interceptors.js';
import { advanceTime, flushTasks, setUpSyncScenarios } from '../../tests/support/syncScenario.js';

const createScenario = setUpSyncScenarios();

describe('a response that acknowledges', () => {
  test('a 2xx stops the change counting as pending', async () => {
    const { client, addTask, listServerTasks } = await createScenario();

    await addTask('Bleed brakes');
    await flushTasks();

    expect(listServerTasks()).toEqual(['Bleed brakes']);
    expect(client.syncStatus).toMatchObject({ pendingCount: 0, rejectedCount: 0 });
  });

  test('a 404 on a delete counts as success', async () => {
    const { client, partId, interceptMutations } = await createScenario();
    interceptMutations(respondWithError(404, 'not_found'));

    await client.engine.submit('part/delete', { id: partId });
    await flushTasks();

    expect(client.syncStatus).toMatchObject({ pendingCount: 0, rejectedCount: 0 });
    expect(client.notices).toEqual([]);
  });
});

describe('a response that keeps the change queued', () => {
  test.each([
    ['no response', dropRequest],
    ['408', respondWithError(408, 'timeout')],
    ['429', respondWithError(429, 'rate_limited')],
    ['500', respondWithError(500, 'internal')],
    ['503', respondWithError(503, 'unavailable')],
    ['a portal page with 200', respondWithPortalPage(200)],
    ['a portal page with 401', respondWithPortalPage(401)],
    ['a portal page with 403', respondWithPortalPage(403)],
    ['a portal page with 404', respondWithPortalPage(404)],
    ['an empty 200', respondWithText(200, '')],
    ["a gateway's JSON with 403", respondWithText(403, '{"error":"Forbidden"}')],
  ])('after %s the change is sent again', async (name, interceptor) => {
    const { client, addTask, interceptMutations, listServerTasks } = await createScenario();
    interceptMutations(interceptor);

    await addTask('Bleed brakes');
    await flushTasks();
    expect(client.syncStatus).toMatchObject({ pendingCount: 1, rejectedCount: 0 });

    interceptMutations(null);
    await advanceTime(1000);
    expect(listServerTasks()).toEqual(['Bleed brakes']);
  });

  test('retries slow down to one in 15 to 30 s, and never stop', async () => {
    const { client, addTask, interceptMutations } = await createScenario();
    const failRequest = jest.fn(respondWithError(500, 'internal'));
    interceptMutations(failRequest);
    await addTask('Bleed brakes');
    await advanceTime(600_000);
    failRequest.mockClear();

    await advanceTime(600_000);

    expect(failRequest.mock.calls.length).toBeGreaterThanOrEqual(20);
    expect(failRequest.mock.calls.length).toBeLessThanOrEqual(40);
    expect(client.syncStatus.pendingCount).toBe(1);
  });

  test('later changes wait behind it', async () => {
    const { addTask, interceptMutations, listServerTasks } = await createScenario();
    interceptMutations((config, sendRequest) =>
      config.data.includes('First') ? dropRequest() : sendRequest(),
    );

    await addTask('First');
    await addTask('Second');
    await advanceTime(60_000);

    expect(listServerTasks()).toEqual([]);
  });
});

describe('a response that rejects', () => {
  test.each([
    [400, 'bad_request'],
    [403, 'forbidden'],
    [404, 'not_found'],
    [409, 'superseded'],
    [413, 'payload_too_large'],
    [422, 'validation_failed'],
  ])('%i %s takes the change off the screen and keeps what was typed', async (status, code) => {
    const { client, addTask, interceptMutations, listVisibleTasks } = await createScenario();
    interceptMutations(respondWithError(status, code));

    await addTask('Bleed brakes', { notes: 'Rear left first' });
    await flushTasks();

    expect(listVisibleTasks()).toEqual([]);
    const [{ error, description }] = client.unsyncedEntries.rejected;
    expect(error.code).toBe(code);
    expect(description.fields).toContainEqual({ label: 'Notes', value: 'Rear left first' });
  });

  test('the user is told which change failed and why', async () => {
    const { client, addTask, setRole } = await createScenario();
    await setRole('viewer');

    await addTask('Bleed brakes');
    await flushTasks();

    expect(client.notices).toEqual([
      "Not saved: Add task: Bleed brakes. Your role in this garage doesn't allow that.",
    ]);
  });

  test('the next change is still sent', async () => {
    const { addTask, interceptMutations, listServerTasks } = await createScenario();
    const rejectRequest = respondWithError(422, 'validation_failed');
    interceptMutations((config, sendRequest) =>
      config.data.includes('First') ? rejectRequest(config) : sendRequest(),
    );

    await addTask('First');
    await addTask('Second');
    await flushTasks();

    expect(listServerTasks()).toEqual(['Second']);
  });
});

test('a lost response gives one entry, one event and stock 2, and never shows stock 1', async () => {
  const scenario = await createScenario();
  const { client } = scenario;
  const shownStocks = new Set();
  client.runtime.store.subscribe(() => shownStocks.add(scenario.getVisibleStock()));
  client.faults.interceptRequest = dropResponse;
  await scenario.logOilChange();
  await advanceTime(3000);

  client.faults.interceptRequest = null;
  await advanceTime(30_000);

  expect(scenario.listServerRecords('serviceEntries')).toHaveLength(1);
  expect(client.state.feeds[scenario.garageId].events).toMatchObject([{ entity: 'serviceEntry' }]);
  expect(scenario.getServerStock()).toBe('2');
  expect([...shownStocks]).toEqual(['2']);
  expect(client.garageData.entries).toEqual([]);
});

test('3 offline ticks stay visible and pending while the server stalls, then sync', async () => {
  const steps = ['Belts', 'Lugs', 'Fuel'];
  const items = steps.map((text) => ({ text, done: false, doneBy: null, doneAt: null }));
  const run = buildChecklistRun({ items });
  const { client, listServerRecords } = await createScenario({ checklistRuns: [run] });
  const listTicks = ([checklistRun]) => checklistRun.items.map(({ done }) => done);
  client.setConnected(false);
  for (const index of [0, 1, 2]) {
    await client.engine.submit('checklistRun/setStep', { id: run.id, index, done: true });
  }

  client.faults.interceptRequest = stallRequest;
  client.setConnected(true);
  await advanceTime(60_000);
  expect(client.syncStatus).toMatchObject({ isOffline: true, pendingCount: 3 });
  expect(listTicks(client.listRecords('checklistRuns'))).toEqual([true, true, true]);

  client.faults.interceptRequest = null;
  await advanceTime(45_000);
  expect(client.syncStatus).toMatchObject({ isOffline: false, pendingCount: 0 });
  expect(listTicks(listServerRecords('checklistRuns'))).toEqual([true, true, true]);
});
