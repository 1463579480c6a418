import { buildPart } from '../../../tests/support/builders.js';
import { buildImportPlan, buildRequestRows } from './importPlan.js';
import { proposeMapping } from './mapping.js';
import { PART_FIELDS } from './partFields.js';
import { buildPartPreview } from './partPreview.js';
import { readTable } from './readTable.js';
import { buildTemplateBytes } from './template.js';

function previewFile(content, options) {
  const bytes = Uint8Array.from(Buffer.from(content));
  const table = readTable({ name: 'parts.csv', bytes }, PART_FIELDS);
  const mapping = proposeMapping(table.header.cells, PART_FIELDS);
  return buildPartPreview(table, { mapping, ...options });
}

function listStatuses({ rows }) {
  return rows.map((row) => row.status);
}

test('imports its own template with no questions', () => {
  const preview = previewFile(buildTemplateBytes(PART_FIELDS));

  expect(preview.questions).toEqual([]);
  expect(listStatuses(preview)).toEqual(['new', 'new']);
  expect(preview.rows[1].values).toEqual({
    name: 'Front pads, endurance',
    partNumber: 'GP635-R12',
    brand: 'G-Loc',
    category: 'Brakes',
    qtyOnHand: '1',
    minQty: '2',
    unitCost: '189',
    location: 'Trailer bin 2',
  });
});

test.each([
  ['Windows-1252', Buffer.from('name;qty;unit_cost\r\nÖlfilter;2;12,50', 'latin1')],
  ['UTF-8 with a byte-order mark', '\uFEFFname;qty;unit_cost\r\nÖlfilter;2;12,50'],
])('reads a decimal comma in %s', (_, content) => {
  const [row] = previewFile(content).rows;

  expect(row.values).toMatchObject({ name: 'Ölfilter', qtyOnHand: '2', unitCost: '12.5' });
});

test('79 parts numbered "na" stay 79 new parts', () => {
  const lines = Array.from({ length: 79 }, (_, index) => `Shim ${index},na,`);

  const preview = previewFile(['Part Description,Part # OEM,', ...lines].join('\r\n'));

  expect(listStatuses(preview)).toEqual(Array(79).fill('new'));
});

test('reads a workshop list with placeholders for part numbers and a trailing empty header', () => {
  const placeholders = ['na', 'NA', 'n/a', 'None', '-', '?', 'na'];
  const lines = [
    'Part Description,Supplier,Part # OEM,Location Shelf and Bin,NOTES,',
    'Damper,Acme,00017523,Shelf A-4,12" only',
    'Relay,Acme,12E3,,,',
    'Resistor,Acme,"=""0603"""',
    ...placeholders.map((placeholder) => `Shim,Acme,${placeholder},,`),
  ];

  const preview = previewFile(lines.join('\r\n'));

  expect(listStatuses(preview)).toEqual(Array(10).fill('new'));
  expect(preview.rows.map((row) => row.values.partNumber)).toEqual([
    '00017523',
    '12E3',
    '0603',
    ...Array(7).fill(null),
  ]);
});

test.each([
  ['Studs,,a few', 'Quantity “a few” is not a number'],
  [',X1,2', 'Name is missing'],
  [`${'ж'.repeat(201)},,1`, 'Name is longer than 200 characters'],
  ['Spare rotor, br-1 ,2', 'Part number “br-1” is also in row 2'],
  ['Total,,14', 'Looks like a totals row, not a part'],
  ['name,part_number,qty', 'Repeats the column names'],
])('skips row %# and says why', (line, expectedError) => {
  const { rows } = previewFile(`name,part_number,qty\nRotor,BR-1,1\n${line}`);

  expect(rows[1]).toMatchObject({ rowNumber: 3, status: 'skipped', errors: [expectedError] });
});

test('imports a repeated part number when its earlier row is invalid', () => {
  const preview = previewFile('name,part_number,qty\nRotor,BR-1,tbd\nRotor,BR-1,2');

  expect(listStatuses(preview)).toEqual(['skipped', 'new']);
});

test('imports a row with surplus cells and warns about it', () => {
  const { rows } = previewFile('name,unit_cost\nRotor,12,50\nHub,80,,');

  expect(rows.map(({ status, warning }) => [status, warning])).toEqual([
    ['new', 'Has more cells than columns. Check its values'],
    ['new', null],
  ]);
});

describe('a number that could mean two things', () => {
  const content = 'name;qty\nRivets;1.500';

  test('is a row error, with a question', () => {
    const { rows, questions } = previewFile(content);

    expect(rows[0].errors).toEqual(['Quantity “1.500” could mean 1.5 or 1500']);
    expect(questions[0].options).toEqual([
      { value: '.', label: '1.5' },
      { value: ',', label: '1500' },
    ]);
  });

  test('is read as the user answers', () => {
    const { rows } = previewFile(content, { answers: { decimalSeparator: ',' } });

    expect(rows[0].values.qtyOnHand).toBe('1500');
  });
});

describe('the request', () => {
  const parts = [buildPart({ partNumber: 'br-1' })];
  const content = 'name,part_number,qty,brand\nRotor,BR-1,,Centric\nHub,H-2,0,';

  function buildRows(onDuplicate) {
    const { importedRows } = buildImportPlan(previewFile(content, { parts }).rows, onDuplicate);
    return buildRequestRows(importedRows, () => 'id');
  }

  test('leaves out blank cells, so that an update keeps those values', () => {
    expect(buildRows('update')).toEqual([
      { id: 'id', rowNumber: 2, name: 'Rotor', partNumber: 'BR-1', brand: 'Centric' },
      { id: 'id', rowNumber: 3, name: 'Hub', partNumber: 'H-2', qtyOnHand: '0' },
    ]);
  });

  test('leaves out existing part numbers that the user skips', () => {
    expect(buildRows('skip').map((row) => row.name)).toEqual(['Hub']);
  });

  test('is refused above the API’s size limit', () => {
    const rows = Array(210).fill({ rowNumber: 2, values: { notes: 'x'.repeat(20_000) } });

    expect(() => buildRequestRows(rows, () => 'id')).toThrow('more than 4 MB');
  });
});

test('imports negative stock, as an export writes it, with a warning', () => {
  const { rows } = previewFile('name,qty\nOil filter,-2');

  expect(rows).toMatchObject([
    { status: 'new', values: { qtyOnHand: '-2' }, warning: 'Quantity is below zero' },
  ]);
});

test('skips a negative minimum or cost', () => {
  const preview = previewFile('name,min_qty,unit_cost\nOil filter,-2,9\nRotor,2,-9');

  expect(listStatuses(preview)).toEqual(['skipped', 'skipped']);
});
