import Papa from 'papaparse';

import {
  buildChecklistRun,
  buildGarage,
  buildPart,
  buildShoppingItem,
  buildTask,
} from '../../../tests/support/builders.js';
import { listSheetNames, listSheetRows, readWorkbook } from '../../../tests/support/readReports.js';
import { buildHistory, exportRecords, LONG_NOTE } from '../../../tests/support/reports.js';
import { proposeMapping } from '../../domain/import/mapping.js';
import { PART_FIELDS } from '../../domain/import/partFields.js';
import { buildPartPreview } from '../../domain/import/partPreview.js';
import { readTable } from '../../domain/import/readTable.js';

async function exportWorkbook(collections, options) {
  return readWorkbook((await exportRecords(collections, { format: 'xlsx', ...options })).bytes);
}

function importAsCsv(worksheet) {
  const rows = worksheet.getSheetValues().filter(Boolean);
  const bytes = new TextEncoder().encode(Papa.unparse(rows.map((values) => values.slice(1))));
  const table = readTable({ name: 'inventory.csv', bytes }, PART_FIELDS);
  return buildPartPreview(table, { mapping: proposeMapping(table.header.cells, PART_FIELDS) });
}

const history = buildHistory({
  entry: { laborCost: '60', notes: 'New crush washer' },
  parts: [{ name: '5W-30', quantity: '4.5', cost: '11.25', date: '2025-09-09', mileage: 150010 }],
});

test('has the Vehicle, Service and Parts sheets, then those of the other chosen sections', async () => {
  const workbook = await exportWorkbook(history, { sections: ['tasks', 'service'] });

  expect(listSheetNames(workbook)).toEqual(['Vehicle', 'Service', 'Parts', 'Tasks']);
});

test('writes dates and numbers as typed cells', async () => {
  const workbook = await exportWorkbook(history);

  expect(listSheetRows(workbook, 'Vehicle')).toMatchObject([
    { Year: 1999, Model: 'Miata', Mileage: 150000 },
  ]);
  expect(listSheetRows(workbook, 'Service')).toEqual([
    {
      Vehicle: 'Blue Streak',
      Date: new Date('2025-09-08T00:00:00Z'),
      Mileage: 150000,
      Unit: 'mi',
      Type: 'Oil',
      Title: 'Oil change',
      'Labor cost': 60,
      'Parts cost': 50.625,
      Total: 110.625,
      Notes: 'New crush washer',
    },
  ]);
  expect(listSheetRows(workbook, 'Parts')).toMatchObject([
    {
      Date: new Date('2025-09-09T00:00:00Z'),
      Mileage: 150010,
      Part: '5W-30',
      Quantity: 4.5,
      'Cost each': 11.25,
    },
  ]);
});

test('freezes the header row, and sets filters and column widths', async () => {
  const worksheet = (await exportWorkbook(history)).getWorksheet('Service');

  expect(worksheet.views).toMatchObject([{ state: 'frozen', ySplit: 1 }]);
  expect(worksheet.autoFilter).toBe('A1:J2');
  expect(worksheet.getColumn('F').width).toBe(38);
});

test("formats money in the garage's currency", async () => {
  const workbook = await exportWorkbook(history, { garage: buildGarage({ currency: 'EUR' }) });

  expect(workbook.getWorksheet('Service').getCell('I2').numFmt).toBe('"€"#,##0.00##');
});

test('has no cost or notes column when they are switched off', async () => {
  const workbook = await exportWorkbook(history, { hasCosts: false, hasNotes: false });

  const headers = workbook.worksheets.flatMap((worksheet) => worksheet.getRow(1).values);
  expect(headers.join()).not.toMatch(/cost|total|notes/i);
});

test('writes a part named =1+1 as text, and its stock of -2 as a number', async () => {
  const workbook = await exportWorkbook({ parts: [buildPart({ name: '=1+1', qtyOnHand: '-2' })] });

  expect(listSheetRows(workbook, 'Inventory')).toMatchObject([{ name: '=1+1', qty: -2 }]);
});

test.each(['0603', '12E3', '#N/A', '@SUM(A1)', '<b>&"', 'M8_x0125_B'])(
  'keeps the part number %s as it was typed',
  async (partNumber) => {
    const workbook = await exportWorkbook({ parts: [buildPart({ partNumber })] });

    expect(listSheetRows(workbook, 'Inventory')[0].part_number).toBe(partNumber);
  },
);

test('drops characters that XML cannot hold', async () => {
  const workbook = await exportWorkbook({ parts: [buildPart({ name: 'Oil\u0007 filter\uFFFF' })] });

  expect(listSheetRows(workbook, 'Inventory')[0].name).toBe('Oil filter');
});

test('keeps a three-line note of 2,000 characters in one cell', async () => {
  const workbook = await exportWorkbook(buildHistory({ entry: { notes: LONG_NOTE } }));

  expect(listSheetRows(workbook, 'Service')[0].Notes).toBe(LONG_NOTE);
});

test("words the team's lists as the app does", async () => {
  const workbook = await exportWorkbook({
    ...history,
    tasks: [buildTask({ priority: 'high' })],
    shoppingItems: [buildShoppingItem({ status: 'picked_up' })],
    checklistRuns: [
      buildChecklistRun({ vehicleId: history.vehicles[0].id, items: ['Torque lug nuts'] }),
    ],
  });

  expect(listSheetRows(workbook, 'Tasks')).toEqual([
    { Task: 'Bleed brakes', Status: 'Open', Priority: 'High' },
  ]);
  expect(listSheetRows(workbook, 'Shopping')).toEqual([
    { Item: 'Front pads', Quantity: 1, Status: 'Picked up' },
  ]);
  expect(listSheetRows(workbook, 'Checklists')).toMatchObject([
    { Step: 'Torque lug nuts', Done: 'No' },
  ]);
});

test('marks each sheet of an empty garage "No records"', async () => {
  const { worksheets } = await exportWorkbook({});

  expect(worksheets.map((worksheet) => worksheet.getCell('A2').value)).toEqual(
    Array(9).fill('No records'),
  );
});

test('the Inventory sheet imports again as CSV, with no question', async () => {
  const parts = [
    {
      name: '=1+1',
      partNumber: '0603',
      brand: null,
      category: null,
      qtyOnHand: '0',
      minQty: '1250',
      unitCost: null,
      location: null,
    },
    {
      name: 'Ölfilter, "long"',
      partNumber: '12E3',
      brand: 'Mann',
      category: 'Engine',
      qtyOnHand: '1.125',
      minQty: '4',
      unitCost: '0.0351',
      location: 'Shelf B',
    },
  ];
  const workbook = await exportWorkbook({ parts: parts.map(buildPart) });

  const { rows, questions } = importAsCsv(workbook.getWorksheet('Inventory'));

  expect(questions).toEqual([]);
  expect(rows).toMatchObject(parts.map((values) => ({ status: 'new', values })));
});
