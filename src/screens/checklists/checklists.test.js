import { screen, waitFor } from '@testing-library/react-native';

import {
  buildChecklistRun,
  buildChecklistTemplate,
  buildVehicle,
} from '../../../tests/support/builders.js';
import { renderApp } from '../../../tests/support/renderApp.js';
import { openTab, pressButtons, pressControl } from '../../../tests/support/screenControls.js';

const vehicle = buildVehicle();
const template = buildChecklistTemplate({ name: 'Grid', items: ['Belts', 'Radio'] });
const openRun = buildChecklistRun({
  name: 'Grid',
  templateId: template.id,
  vehicleId: vehicle.id,
  items: ['Window net'],
});

async function openChecklists({ role, ...records } = {}) {
  const app = await renderApp({
    role,
    records: { vehicles: [vehicle], checklistTemplates: [template], ...records },
  });
  await openTab('Tasks');
  await pressControl('radio', 'Checklists');
  return app;
}

function listTemplateNames(app) {
  return app
    .listServerRecords('checklistTemplates')
    .map(({ name }) => name)
    .sort();
}

test('the empty state adds a starter', async () => {
  const app = await openChecklists({ checklistTemplates: [] });

  await pressButtons('Add Trailer loading');

  await waitFor(() => expect(listTemplateNames(app)).toEqual(['Trailer loading']));
});

test('a template without steps is refused', async () => {
  await openChecklists();

  await pressButtons('New checklist', 'Save');

  expect(await screen.findByText('Add at least one step.')).toBeOnTheScreen();
});

test('a template is duplicated', async () => {
  const app = await openChecklists();

  await pressButtons(/2 steps/, 'More', 'Duplicate', 'Save');

  await waitFor(() => expect(listTemplateNames(app)).toEqual(['Grid', 'Grid copy']));
});

test('steps are reordered', async () => {
  const app = await openChecklists();

  await pressButtons(/2 steps/, 'Edit checklist', 'Reorder', 'Move Belts down', 'Save');

  await app.expectServerRecords('checklistTemplates', [{ items: ['Radio', 'Belts'] }]);
});

test('deleting a template keeps its runs', async () => {
  const app = await openChecklists({ checklistRuns: [openRun] });

  await pressButtons(/2 steps/, 'More', 'Delete checklist', 'Delete');

  await app.expectServerRecords('checklistRuns', [{ name: 'Grid', templateId: null }]);
});

test('an Editor can start a template but not change it', async () => {
  await openChecklists({ role: 'editor' });

  await pressButtons(/2 steps/);

  expect(await screen.findByRole('button', { name: 'Start run' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Edit|More/ })).toBeNull();
});

test('starting a checklist that has an open run offers to continue it', async () => {
  await openChecklists({ checklistRuns: [openRun] });

  await pressButtons('Start run: Grid', 'Continue');

  expect(await screen.findByRole('checkbox')).toHaveAccessibleName('Window net');
});

test('a run completes with its last tick', async () => {
  await openChecklists();
  await pressButtons('Start run: Grid');

  await pressControl('checkbox', 'Belts');
  await pressControl('checkbox', 'Radio');

  expect(await screen.findByText(/Every step is done/)).toBeOnTheScreen();
});

test("a finished run is listed on the vehicle's Checklists tab", async () => {
  const run = { ...openRun, completedAt: '2025-02-01T10:00:00.000Z' };
  await renderApp({ records: { vehicles: [vehicle], checklistRuns: [run] } });

  await pressButtons(/Mazda Miata/);
  await openTab('Checklists');

  expect(await screen.findByText('Finished Feb 1, 2025 · 1 step')).toBeOnTheScreen();
});

test('a Viewer sees a run and cannot tick it', async () => {
  await openChecklists({ role: 'viewer', checklistRuns: [openRun] });

  await pressButtons(/0 of 1 done/);

  expect(await screen.findByText('Window net')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox')).toBeNull();
});
