import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPhoto, buildVehicle } from '../../../tests/support/builders.js';
import { listSheetNames, listSheetRows, readWorkbook } from '../../../tests/support/readReports.js';
import { renderApp } from '../../../tests/support/renderApp.js';
import { buildHistory, JPEG_BYTES } from '../../../tests/support/reports.js';
import { pressButtons, pressControl } from '../../../tests/support/screenControls.js';

const history = buildHistory({
  entry: { laborCost: '60', notes: 'New crush washer' },
  parts: [{}],
});
const photo = buildPhoto({ vehicleId: history.vehicles[0].id });

async function openExport(options) {
  const app = await renderApp({ records: history, ...options });
  await pressButtons('Account', /^Export/);
  await screen.findByRole('button', { name: 'Export PDF' });

  async function exportFile(formatLabel) {
    await pressControl('radio', new RegExp(formatLabel));
    await pressButtons(`Export ${formatLabel}`);
    await screen.findByRole('heading', { name: 'Report ready' });
    return app.device.controls.sharedFiles.at(-1);
  }
  return { ...app, exportFile, sharedFiles: app.device.controls.sharedFiles };
}

/** Starts an export and resolves, while its file is being saved, to a function that resumes it. */
async function startPausedExport(app) {
  let finishSave;
  jest
    .spyOn(app.device.files, 'writeCacheFile')
    .mockReturnValueOnce(new Promise((resolve) => (finishSave = resolve)));
  await pressControl('radio', /XLSX/);
  await pressButtons('Export XLSX');
  await screen.findByRole('progressbar', { name: 'Export progress', value: { now: 100 } });
  return () => act(async () => finishSave(app.device.controls.addFile('report.xlsx', '')));
}

test('counts the records of each section and of those chosen', async () => {
  await openExport();
  expect(screen.getByText('2')).toBeOnTheScreen();

  await pressControl('checkbox', 'Service history, 1 entry');

  expect(screen.getByRole('checkbox', { name: 'Service history, 1 entry' })).not.toBeChecked();
  expect(screen.getByText('1')).toBeOnTheScreen();
});

test("shares one vehicle as XLSX, without the team's lists", async () => {
  const app = await openExport();
  await pressButtons('What to export: Whole garage', /^Blue Streak/);

  const file = await app.exportFile('XLSX');

  expect(file.name).toMatch(/^Blue-Streak-report-\d{4}-\d\d-\d\d\.xlsx$/);
  expect(listSheetNames(await readWorkbook(file.bytes))).toEqual([
    'Vehicle',
    'Service',
    'Parts',
    'Specs',
    'Installed',
  ]);
});

test('offers archived vehicles', async () => {
  await openExport({
    records: { vehicles: [buildVehicle({ nickname: 'Old Red', archived: true })] },
  });

  await pressButtons('What to export: Whole garage', /^Old Red/);

  expect(await screen.findByRole('button', { name: 'What to export: Old Red' })).toBeOnTheScreen();
});

test('offers photos only for a PDF', async () => {
  await openExport();
  expect(screen.getByRole('checkbox', { name: /^Photos/ })).toBeChecked();

  await pressControl('radio', /XLSX/);

  expect(screen.queryByRole('checkbox', { name: /^Photos/ })).toBeNull();
});

test('the switches leave out costs and notes', async () => {
  const app = await openExport();
  await pressControl('switch', 'Costs');
  await pressControl('switch', 'Notes');

  const { bytes } = await app.exportFile('XLSX');

  const [row] = listSheetRows(await readWorkbook(bytes), 'Service');
  expect(Object.keys(row)).toEqual(['Vehicle', 'Date', 'Mileage', 'Unit', 'Type', 'Title']);
});

test('needs at least one section', async () => {
  const app = await openExport();

  for (const checkbox of screen.getAllByRole('checkbox')) await app.user.press(checkbox);

  expect(screen.getByRole('button', { name: 'Export PDF' })).toBeDisabled();
  expect(screen.getByText('Choose at least one section.')).toBeOnTheScreen();
});

test('a Viewer exports offline, and is told about a photo that is missing', async () => {
  const app = await openExport({ role: 'viewer', records: { ...history, photos: [photo] } });
  await app.setAirplaneMode(true);

  const { bytes } = await app.exportFile('PDF');

  expect(Buffer.from(bytes).toString('latin1', 0, 5)).toBe('%PDF-');
  expect(screen.getByText(/^1 photo is not on this phone/)).toBeOnTheScreen();
});

test('downloads a photo that is not on the phone yet', async () => {
  const app = await openExport({ records: { ...history, photos: [photo] } });
  app.memoryApi.seedPhotoFile(photo.id, JPEG_BYTES);

  const { bytes } = await app.exportFile('PDF');

  expect(Buffer.from(bytes).includes(JPEG_BYTES)).toBe(true);
});

test('a double tap shares one file', async () => {
  const app = await openExport();
  await pressControl('radio', /XLSX/);
  const button = screen.getByRole('button', { name: 'Export XLSX' });

  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  await screen.findByRole('heading', { name: 'Report ready' });
  await pressButtons('New export');
  expect(app.sharedFiles).toHaveLength(1);
});

test('Cancel returns to the same options and shares nothing', async () => {
  const app = await openExport();
  const resumeExport = await startPausedExport(app);

  await pressButtons('Cancel');
  await resumeExport();

  expect(screen.getByText('Export canceled. Nothing was shared.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Export XLSX' })).toBeEnabled();
  expect(app.sharedFiles).toEqual([]);
});

test('leaving the screen during an export shares nothing', async () => {
  const app = await openExport();
  const resumeExport = await startPausedExport(app);

  await pressButtons('Back');
  await resumeExport();

  expect(app.sharedFiles).toEqual([]);
});

test('a full disk is explained, and "Try again" exports', async () => {
  const app = await openExport();
  jest.spyOn(app.device.files, 'writeCacheFile').mockRejectedValueOnce(new Error('ENOSPC'));
  await pressControl('radio', /XLSX/);

  await pressButtons('Export XLSX');
  expect(await screen.findByRole('alert')).toHaveTextContent(/Free up some storage/);
  await pressButtons('Try again');

  await screen.findByRole('heading', { name: 'Report ready' });
  expect(app.sharedFiles).toHaveLength(1);
});

test('a failure while writing says that the records are safe', async () => {
  const app = await openExport();
  app.device.files.readAssetBytes.mockRejectedValue(new Error('The asset is unreadable'));

  await pressButtons('Export PDF');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    "Couldn't make the report. Your records are safe.",
  );
});

test('the report can be shared again after the share sheet fails', async () => {
  const app = await openExport();
  jest.spyOn(app.device.sharing, 'shareFile').mockRejectedValueOnce(new Error('No activity'));
  await app.exportFile('XLSX');
  expect(await screen.findByRole('alert')).toHaveTextContent(/Couldn't open the share sheet/);

  await pressButtons('Share');

  await waitFor(() => expect(app.sharedFiles).toHaveLength(1));
  expect(screen.queryByRole('alert')).toBeNull();
});

test('says so when a teammate deletes the chosen vehicle', async () => {
  const app = await openExport();
  await pressButtons('What to export: Whole garage', /^Blue Streak/);

  await app.submitRemotely('vehicle/delete', { id: history.vehicles[0].id });

  expect(await screen.findByRole('heading', { name: 'No longer here' })).toBeOnTheScreen();
});
