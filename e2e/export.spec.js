import {
  listSheetNames,
  listSheetRows,
  readPdf,
  readWorkbook,
} from '../tests/support/readReports.js';
import { JPEG_BYTES } from '../tests/support/reports.js';
import { getControl } from './support/controls.js';
import {
  exportFile,
  openExportFromAccount,
  openExportFromHistory,
} from './support/exportScreen.js';
import { expect, test } from './support/fixtures.js';
import { createBlueStreak } from './support/records.js';

async function seedVehicle(garage) {
  const vehicle = await createBlueStreak(garage);
  await garage.api.post(`/vehicles/${vehicle.id}/service-entries`, {
    date: '2025-09-08',
    mileage: 149000,
    type: 'oil',
    title: 'Oil change',
    parts: [{ name: 'Oil filter', quantity: 1, cost: '8.95' }],
  });
  await garage.api.post(`/vehicles/${vehicle.id}/service-entries`, {
    date: '2025-11-02',
    mileage: 149800,
    type: 'brakes',
    title: 'Front pads',
    laborCost: 60,
  });
  return vehicle;
}

test('Acceptance check 11: an XLSX export has Vehicle, Service and Parts sheets, and is shared', async ({
  page,
  phone,
  garage,
}) => {
  await seedVehicle(garage);
  await openExportFromAccount(page);
  await expect(page.getByRole('checkbox', { name: 'Service history, 2 entries' })).toBeChecked();
  await page.getByRole('button', { name: 'What to export' }).click();
  await page.getByRole('button', { name: 'Blue Streak' }).click();

  const { name, bytes } = await exportFile(phone, 'XLSX');

  const workbook = await readWorkbook(bytes);
  expect(name).toMatch(/^Blue-Streak-report-[\d-]+\.xlsx$/);
  expect(listSheetNames(workbook)).toEqual(['Vehicle', 'Service', 'Parts', 'Specs', 'Installed']);
  expect(listSheetRows(workbook, 'Vehicle')).toMatchObject([{ Model: 'Miata', Mileage: 150000 }]);
  expect(listSheetRows(workbook, 'Service')).toMatchObject([
    { Title: 'Front pads', Total: 60 },
    { Title: 'Oil change', Total: 8.95 },
  ]);
  expect(listSheetRows(workbook, 'Parts')).toMatchObject([{ Part: 'Oil filter', Quantity: 1 }]);
  await expect(page.getByRole('heading', { name: 'Report ready' })).toBeVisible();
});

test("a Viewer exports a PDF with a teammate's photo", async ({ garage, openMemberPhone }) => {
  const vehicle = await seedVehicle(garage);
  await garage.api.uploadPhoto(vehicle.id, JPEG_BYTES, { caption: 'On the grid' });
  const viewer = await openMemberPhone({ role: 'viewer' });
  await openExportFromHistory(viewer.page, 'Blue Streak');

  const { bytes } = await exportFile(viewer, 'PDF');

  const { text } = await readPdf(bytes);
  expect(text).toContain('Total\n$68.95');
  expect(text).toContain('On the grid');
  expect(text).not.toContain('Photo not available');
});

test('both formats export offline, after a restart', async ({ garage, openPhone }) => {
  await seedVehicle(garage);
  const phone = await openPhone({ account: garage.admin, garageId: garage.id });
  await openExportFromAccount(phone.page);
  await expect(getControl(phone.page, 'checkbox', 'Service history, 2 entries')).toBeVisible();
  await phone.setAirplaneMode(true);
  await phone.restartApp();
  await openExportFromAccount(phone.page);

  const pdfFile = await exportFile(phone, 'PDF');
  await phone.page.getByRole('button', { name: 'New export' }).click();
  const xlsxFile = await exportFile(phone, 'XLSX');

  await expect(phone.page.getByRole('button', { name: 'Offline' })).toBeVisible();
  expect((await readPdf(pdfFile.bytes)).text).toContain('Front pads');
  expect(listSheetRows(await readWorkbook(xlsxFile.bytes), 'Service')).toHaveLength(2);
});

test('an export from Service History has only the matching entries', async ({
  garage,
  openPhone,
}) => {
  await seedVehicle(garage);
  const phone = await openPhone({
    account: garage.admin,
    garageId: garage.id,
    timezoneId: 'America/New_York',
  });
  await openExportFromHistory(phone.page, 'Blue Streak', 'oil filter');

  const { bytes } = await exportFile(phone, 'XLSX');

  expect(listSheetRows(await readWorkbook(bytes), 'Service')).toMatchObject([
    { Title: 'Oil change', Date: new Date('2025-09-08T00:00:00Z') },
  ]);
});

test('switching off "Only matching entries" includes every entry', async ({ page, garage }) => {
  await seedVehicle(garage);
  await openExportFromHistory(page, 'Blue Streak', 'oil filter');

  await page.getByRole('switch', { name: 'Only matching entries' }).click();

  await expect(page.getByRole('checkbox', { name: 'Service history, 2 entries' })).toBeChecked();
});

test('an empty garage gives files marked "No records"', async ({ page, phone }) => {
  await openExportFromAccount(page);
  await expect(page.getByText('The file will be marked “No records”.')).toBeVisible();

  const pdfFile = await exportFile(phone, 'PDF');
  await page.getByRole('button', { name: 'New export' }).click();
  const xlsxFile = await exportFile(phone, 'XLSX');

  expect((await readPdf(pdfFile.bytes)).text).toContain('No records');
  expect(listSheetRows(await readWorkbook(xlsxFile.bytes), 'Vehicle')).toEqual([
    { Vehicle: 'No records' },
  ]);
});
