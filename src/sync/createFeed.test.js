import { flushTasks, setUpSyncScenarios } from '../../tests/support/syncScenario.js';
import { selectFeed } from '../store/selectors.js';

const createScenario = setUpSyncScenarios();

async function createFeedScenario(initialCount) {
  const { api, client, marcus, garageId } = await createScenario();
  let eventCount = 0;

  async function addEvents(count) {
    for (let index = 0; index < count; index += 1) {
      eventCount += 1;
      api.seedEvent(garageId, { actorId: marcus.id, summary: `event ${eventCount}` });
    }
    await flushTasks();
  }

  function summarizeFeed() {
    const { events, hasMore } = selectFeed(client.state);
    return { newest: events[0].summary, count: events.length, hasMore };
  }

  await addEvents(initialCount);
  return { api, client, addEvents, summarizeFeed };
}

test('the feed loads page by page to its end', async () => {
  const { client, summarizeFeed } = await createFeedScenario(70);
  expect(summarizeFeed()).toEqual({ newest: 'event 70', count: 50, hasMore: true });

  await Promise.all([client.engine.loadFeedPage(), client.engine.loadFeedPage()]);

  expect(summarizeFeed()).toEqual({ newest: 'event 70', count: 70, hasMore: false });
});

test('a new event goes on top of the pages that are loaded', async () => {
  const { client, addEvents, summarizeFeed } = await createFeedScenario(70);
  await client.engine.loadFeedPage();

  await addEvents(1);

  expect(summarizeFeed()).toEqual({ newest: 'event 71', count: 71, hasMore: false });
});

test('more than a page of new events replaces the list, leaving no gap', async () => {
  const { addEvents, summarizeFeed } = await createFeedScenario(10);

  await addEvents(60);

  expect(summarizeFeed()).toEqual({ newest: 'event 70', count: 50, hasMore: true });
});

test('the feed is readable after a restart with no signal', async () => {
  const { api, client, summarizeFeed } = await createFeedScenario(3);
  api.setReachable(false);

  await client.launch();
  await flushTasks();

  expect(summarizeFeed()).toEqual({ newest: 'event 3', count: 3, hasMore: false });
});
