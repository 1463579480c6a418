import { randomUUID } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';

import { buildMember, buildVehicle, GARAGE_ID, USER_ID } from '../../../tests/support/builders.js';
import { stallRequest } from '../../../tests/support/interceptors.js';
import { renderApp } from '../../../tests/support/renderApp.js';
import { pressButtons } from '../../../tests/support/screenControls.js';
import { createRuntime } from '../../sync/createRuntime.js';

const vehicle = buildVehicle();
const admin = buildMember({ role: 'admin' });

const addTask = ({ engine }) =>
  engine.submit('task/create', {
    id: randomUUID(),
    title: 'Bleed brakes',
    notes: 'Rear left first',
  });

const addPhoto = ({ engine }, { controls }) =>
  engine.addPhoto({
    id: randomUUID(),
    vehicleId: vehicle.id,
    uri: controls.addFile('grid.jpg', 'bytes'),
  });

function setRole({ memoryApi }, role) {
  const path = `/garages/${GARAGE_ID}/members/${USER_ID}`;
  return act(() => memoryApi.requestAs(admin.userId, 'PATCH', path, { role }));
}

/** Opens the screen offline, with a change that an earlier launch has queued. */
async function openWithPendingChange(saveChange) {
  const app = await renderApp({
    role: 'editor',
    members: [admin],
    records: { vehicles: [vehicle] },
  });
  await app.setAirplaneMode(true);
  const runtime = createRuntime({ device: app.device, apiUrl: 'https://api.example.com' });
  await runtime.start();
  await saveChange(runtime, app.device);
  await runtime.stop();
  const httpAdapter = jest.spyOn(app.device.network, 'httpAdapter');
  await app.restartApp();
  await pressButtons('Offline · 1 change pending');
  await screen.findByText('Waiting to send · 1');
  return { ...app, httpAdapter };
}

async function openWithRejectedChange(saveChange) {
  const app = await openWithPendingChange(saveChange);
  await setRole(app, 'viewer');
  await app.setAirplaneMode(false);
  await screen.findByText('Not saved · 1');
  return app;
}

describe('a pending change', () => {
  test('is listed with the time of the last sync', async () => {
    await openWithPendingChange(addTask);

    expect(screen.getByText('Add task: Bleed brakes')).toBeOnTheScreen();
    expect(screen.getByText('Last synced just now')).toBeOnTheScreen();
  });

  test('leaves the list once the phone is back online', async () => {
    const app = await openWithPendingChange(addTask);

    await app.setAirplaneMode(false);

    expect(await screen.findByText('Nothing to send')).toBeOnTheScreen();
    expect(app.listServerRecords('tasks')).toMatchObject([{ title: 'Bleed brakes' }]);
  });

  test('is said to be safe when "Sync now" fails', async () => {
    await openWithPendingChange(addTask);

    await pressButtons('Sync now');

    expect(await screen.findByText(/Your changes are safe/)).toBeOnTheScreen();
  });

  test('is never sent after it is discarded', async () => {
    const app = await openWithPendingChange(addTask);

    await pressButtons('Discard Add task: Bleed brakes', 'Discard change');
    await screen.findByText('Nothing to send');
    await app.setAirplaneMode(false);

    await screen.findByText('Connected');
    expect(app.listServerRecords('tasks')).toEqual([]);
  });

  test('stays when the question to discard it is cancelled', async () => {
    await openWithPendingChange(addTask);

    await pressButtons('Discard Add task: Bleed brakes', 'Cancel');

    expect(screen.getByText('Waiting to send · 1')).toBeOnTheScreen();
  });

  test('shows its progress while it uploads', async () => {
    const app = await openWithPendingChange(addPhoto);
    app.httpAdapter.mockImplementation((config) => {
      config.onUploadProgress({ progress: 0.4 });
      return config.url.endsWith('/photos')
        ? stallRequest(config)
        : app.memoryApi.httpAdapter(config);
    });

    await app.setAirplaneMode(false);

    const progressBar = await screen.findByRole('progressbar', { name: 'Upload progress' });
    expect(progressBar).toHaveAccessibilityValue({ now: 40 });
  });
});

describe('a rejected change', () => {
  test('shows the reason and what was typed', async () => {
    await openWithRejectedChange(addTask);

    expect(screen.getByText("Your role in this garage doesn't allow that.")).toBeOnTheScreen();
    expect(screen.getByText('Rear left first')).toBeOnTheScreen();
  });

  test('is saved by Retry once the cause is gone', async () => {
    const app = await openWithRejectedChange(addTask);
    await setRole(app, 'editor');

    await pressButtons('Retry');

    expect(await screen.findByText('Nothing to send')).toBeOnTheScreen();
    expect(app.listServerRecords('tasks')).toMatchObject([{ notes: 'Rear left first' }]);
  });

  test('is removed after Dismiss is confirmed', async () => {
    await openWithRejectedChange(addTask);

    await pressButtons('Dismiss', 'Dismiss change');

    expect(await screen.findByText('Nothing to send')).toBeOnTheScreen();
  });

  test('stays listed, with a message, when Retry cannot be stored', async () => {
    const app = await openWithRejectedChange(addTask);
    app.failStorageWrites();

    await pressButtons('Retry');

    expect(await screen.findByText(/Couldn't save on this phone/)).toBeOnTheScreen();
    expect(screen.getByText('Not saved · 1')).toBeOnTheScreen();
  });

  test('keeps its photo, which can go to the share sheet', async () => {
    const app = await openWithRejectedChange(addPhoto);

    await pressButtons('Save a copy');

    const { sharedFiles } = app.device.controls;
    await waitFor(() => expect(sharedFiles).toMatchObject([{ mimeType: 'image/jpeg' }]));
    expect(screen.getByLabelText('Unsaved photo')).toBeOnTheScreen();
  });

  test('can still be read, but not retried, after removal from the garage', async () => {
    const app = await openWithPendingChange(addTask);
    await app.memoryApi.requestAs(
      admin.userId,
      'DELETE',
      `/garages/${GARAGE_ID}/members/${USER_ID}`,
    );
    await app.setAirplaneMode(false);

    await pressButtons('1 change not saved');

    expect(await screen.findByText('Rear left first')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });
});
