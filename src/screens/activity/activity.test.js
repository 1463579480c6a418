import { screen } from '@testing-library/react-native';

import { buildMember, buildTask, GARAGE_ID } from '../../../tests/support/builders.js';
import { renderApp } from '../../../tests/support/renderApp.js';
import { pressButtons } from '../../../tests/support/screenControls.js';

const member = buildMember({ displayName: 'Sam Okafor' });
const task = buildTask({ title: 'Bleed brakes' });

async function openFeed(summaries = ['added Bleed brakes']) {
  const app = await renderApp({ members: [member], records: { tasks: [task] } });
  for (const summary of summaries) {
    app.memoryApi.seedEvent(GARAGE_ID, {
      actorId: member.userId,
      entity: 'task',
      entityId: task.id,
      action: 'created',
      summary,
    });
  }
  await app.restartApp();
  await pressButtons('Activity, new events');
  return app;
}

test('a row opens its record', async () => {
  await openFeed();

  await pressButtons(/Sam added Bleed brakes/);

  expect(await screen.findByRole('heading', { name: 'Bleed brakes' })).toBeOnTheScreen();
});

test('opening the feed clears the mark for new events', async () => {
  await openFeed();

  await pressButtons('Back');

  expect(await screen.findByRole('button', { name: 'Activity' })).toBeOnTheScreen();
});

test('the feed is readable after a restart without a connection', async () => {
  const app = await openFeed();
  await screen.findByText('Sam added Bleed brakes');
  await app.setAirplaneMode(true);
  await app.restartApp();

  await pressButtons('Activity');

  expect(await screen.findByText('Sam added Bleed brakes')).toBeOnTheScreen();
});

test('the end of the list loads older events', async () => {
  await openFeed(Array.from({ length: 51 }, (_, index) => `ticked step ${index + 1}`));

  expect(await screen.findByText('Sam ticked step 1')).toBeOnTheScreen();
});
