import { chooseCsvFile } from './support/chooseCsvFile.js';
import { openTab, tapButtons } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { createVehicle, listRecords } from './support/records.js';

async function openPartsImport(page) {
  await openTab(page, 'Parts');
  await tapButtons(page, 'Import parts');
}

test('Acceptance check 6: the report counts 8 imported rows and names the 2 skipped', async ({
  page,
  phone,
  garage,
}) => {
  await openPartsImport(page);
  await chooseCsvFile(phone, [
    'name,part_number,brand,category,qty,min_qty,unit_cost,location',
    'Oil filter,B6Y1-14-302A,Mazda,Engine,3,2,8.95,Shelf B',
    'Front rotor,120.45061,Centric,Brakes,1,4,32.00,Shelf A',
    'Wheel studs,100-7719,ARP,Wheels,a few,5,4.10,Bin 1',
    'Spark plug,BKR6E,NGK,Engine,8,4,3.25,Bin 2',
    'Fan belt,K040345,Gates,Engine,2,1,14.00,Bin 3',
    'Brake fluid,RBF600,Motul,Fluids,6,3,21.50,Cabinet',
    'Gear oil,50304,Red Line,Fluids,2.5,2,19.99,Cabinet',
    'Fuel filter,BP4W-13-480,Mazda,Engine,tbd,1,22.00,Shelf B',
    'Fuse,0603,Bussmann,Electrical,20,10,0.35,Bin 4',
    'Zip ties,,,,100,50,0.05,Bin 5',
  ]);

  await tapButtons(page, 'Import 8 parts');

  await expect(page.getByRole('heading', { name: '8 imported, 2 skipped' })).toBeVisible();
  await expect(page.getByText('Row 4 · Wheel studs')).toBeVisible();
  await expect(page.getByText('Row 9 · Fuel filter')).toBeVisible();
  await expect.poll(() => listRecords(garage, 'parts')).toHaveLength(8);
});

test('an offline import survives a restart and syncs as one feed event', async ({
  page,
  phone,
  garage,
}) => {
  await openPartsImport(page);
  await phone.setAirplaneMode(true);
  await chooseCsvFile(phone, ['name;qty;unit_cost', 'Ölfilter;2;12,50 \x80', 'Zündkerze;4;3,25'], {
    encoding: 'latin1',
  });
  await tapButtons(page, 'Import 2 parts');
  await expect(page.getByText('Saved on this phone')).toBeVisible();

  await phone.restartApp();
  await openTab(page, 'Parts');
  await expect(page.getByRole('button', { name: /Ölfilter.*Pending/ })).toBeVisible();
  await phone.setAirplaneMode(false);

  await expect
    .poll(() => listRecords(garage, 'parts'))
    .toContainEqual(
      expect.objectContaining({ name: 'Ölfilter', qtyOnHand: '2', unitCost: '12.5' }),
    );
  const events = await listRecords(garage, 'feed');
  expect(events.filter((event) => event.entity === 'part')).toHaveLength(1);
});

test('a file of 2,000 rows is imported once, even after a double tap', async ({
  page,
  phone,
  garage,
}) => {
  await openPartsImport(page);
  await phone.setAirplaneMode(true);
  await chooseCsvFile(phone, [
    'name,qty',
    ...Array.from({ length: 2000 }, (_, index) => `Bolt ${index},1`),
  ]);

  await page.getByRole('button', { name: 'Import 2,000 parts' }).dblclick();

  await expect(page.getByRole('button', { name: 'Offline · 1 change pending' })).toBeVisible();
  await phone.setAirplaneMode(false);
  await expect.poll(async () => (await listRecords(garage, 'parts')).length).toBe(2000);
});

test('the shared template imports as it is', async ({ page, phone }) => {
  await openPartsImport(page);
  const { bytes } = await phone.receiveSharedFile(
    page.getByRole('button', { name: 'Share a template' }),
  );

  await chooseCsvFile(phone, [Buffer.from(bytes).toString()]);

  await expect(page.getByText('8 columns matched')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Import 2 parts' })).toBeEnabled();
});

test('service history is imported after one question about its dates', async ({
  page,
  phone,
  garage,
}) => {
  const vehicle = await createVehicle(garage);
  await tapButtons(page, /1999 Mazda Miata/);
  await openTab(page, 'Service History');
  await tapButtons(page, 'Import history');
  await chooseCsvFile(phone, [
    'Date,Odometer,Description,Cost',
    '03/04/2025,"148,200",Oil change,$45.00',
    '05/06/2025,"149,050",Front brake pads,',
  ]);
  await expect(page.getByRole('button', { name: 'Import', exact: true })).toBeDisabled();

  await page.getByRole('radio', { name: 'Apr 3, 2025' }).click();
  await tapButtons(page, 'Import 2 entries', 'Done');

  await expect(page.getByRole('button', { name: /Front brake pads/ })).toBeVisible();
  await expect
    .poll(() => garage.api.get(`/vehicles/${vehicle.id}/service-entries`))
    .toMatchObject([
      { date: '2025-06-05', mileage: 149050, type: 'brakes', laborCost: null },
      { date: '2025-04-03', mileage: 148200, type: 'oil', laborCost: '45' },
    ]);
});
