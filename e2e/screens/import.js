import { chooseCsvFile } from '../support/chooseCsvFile.js';
import { openTab, tapButtons, waitForHeading } from '../support/controls.js';
import { createBlueStreak } from '../support/records.js';
import { openVehicleTab } from '../support/vehicleScreens.js';

const SPARES_LINES = [
  'Description,Part number,On hand,Location',
  'Front rotor,120.45061,2,Shelf A',
  'Radiator cap,KH-C30,1,Trailer bin 1',
  'Wheel studs,WS-1250,a few,Trailer bin 1',
  'Throttle cable,TC-4160,1,Trailer bin 3',
  'Hood pins,HP-200,4,Trailer bin 3',
  'Tow strap,TS-10,2,Trailer door',
  'Hose clamps,HC-32,12,Trailer bin 1',
  'Fuel filter,FF-1348,tbd,Shelf B',
  'Exhaust hanger,EH-07,3,Trailer bin 4',
  'Window net,WN-18,1,Trailer door',
];

async function openStart(page) {
  await openTab(page, 'Parts');
  await tapButtons(page, 'Import parts');
  await page.getByRole('button', { name: 'Choose CSV file' }).waitFor();
}

function createFileOpener(lines, expectedText, options) {
  return async (page, { phone }) => {
    await openStart(page);
    await chooseCsvFile(phone, lines, options);
    await page.getByText(expectedText).waitFor();
  };
}

const openPreview = createFileOpener(SPARES_LINES, 'Import 8 parts');

async function openReport(page, context) {
  await openPreview(page, context);
  await context.phone.setAirplaneMode(true);
  await tapButtons(page, 'Import 8 parts');
  await page.getByRole('button', { name: 'Done' }).waitFor();
}

async function openHistoryStart(page) {
  await openVehicleTab(page, 'Service History');
  await tapButtons(page, 'Import history');
  await page.getByRole('button', { name: 'Choose CSV file' }).waitFor();
}

async function openHistoryPreview(page, { phone }) {
  await openHistoryStart(page);
  const lines = [
    'Date,Odometer,Title,Labor cost',
    '03/04/2022,"131,200",Oil change,$45.00',
    '05/06/2022,"133,050",Front brake pads,$120.00',
    'last fall,"135,400",Alignment,$90.00',
  ];
  await chooseCsvFile(phone, lines, { name: 'logbook.csv' });
  await page.getByText('logbook.csv · 3 rows').waitFor();
}

export const screens = [
  { name: 'Import parts', open: openStart },
  { name: 'Import parts', state: 'preview', open: openPreview },
  { name: 'Import parts', state: 'report', open: openReport },
  {
    name: 'Import parts',
    state: 'refused file',
    open: createFileOpener(['PK'], 'spreadsheet workbook', { name: 'spares.xlsx' }),
  },
  {
    name: 'Import parts',
    state: 'unknown columns',
    open: createFileOpener(['Teil;Menge', 'Ölfilter;2'], 'Choose the column for Name.'),
  },
  {
    name: 'Import parts',
    state: 'ambiguous number',
    open: createFileOpener(['name;qty', 'Rivets;1,500', 'Hood pins;4'], 'Import 1 part'),
  },
  { name: 'Import history', open: openHistoryStart },
  { name: 'Import history', state: 'preview', open: openHistoryPreview },
  {
    name: 'Import history',
    state: 'removed',
    garage: 'empty',
    async open(page, { garage }) {
      const { id } = await createBlueStreak(garage);
      await openHistoryStart(page);
      await garage.api.delete(`/vehicles/${id}`);
      await waitForHeading(page, 'No longer here');
    },
  },
].map((screen) => ({ ...screen, roles: ['admin'] }));
