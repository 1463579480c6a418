import { listColumns, proposeMapping } from './mapping.js';
import { PART_FIELDS } from './partFields.js';
import { SERVICE_FIELDS } from './serviceFields.js';

test.each([
  ['name,part_number,brand,category,qty,min_qty,unit_cost,location'],
  ['NAME,Part Number,Brand:,Category,Qty.,Min. Qty,Unit-Cost ($),Location'],
  ['Description,Part #,Manufacturer,Type,Quantity,Min,Price,Bin'],
  ['Part Description,Part # OEM,Mfr,Part category,PartQuantity,Minimum stock,Cost,Shelf location'],
])('maps all eight part fields from %s', (headerLine) => {
  expect(proposeMapping(headerLine.split(','), PART_FIELDS)).toEqual({
    name: 0,
    partNumber: 1,
    brand: 2,
    category: 3,
    qtyOnHand: 4,
    minQty: 5,
    unitCost: 6,
    location: 7,
  });
});

test('prefers a field’s own header to an earlier alias', () => {
  expect(proposeMapping(['Description', 'Name'], PART_FIELDS).name).toBe(1);
});

test('leaves alternates and totals unmapped', () => {
  const headers = ['Alternate part Number', 'Alternate Manufacturer', 'Total cost', 'Qty ordered'];

  expect(new Set(Object.values(proposeMapping(headers, PART_FIELDS)))).toEqual(new Set([null]));
});

test('maps a description to the title, or to the notes when there is a title', () => {
  expect(proposeMapping(['Description'], SERVICE_FIELDS)).toMatchObject({ title: 0, notes: null });
  expect(proposeMapping(['Description', 'Title'], SERVICE_FIELDS)).toMatchObject({
    title: 1,
    notes: 0,
  });
});

test('lists unnamed columns by letter and leaves out blank ones', () => {
  const table = {
    header: { cells: ['Teil', '', ''] },
    rows: [{ cells: ['Rotor'] }, { cells: ['Hub', '2', ''] }],
  };

  expect(listColumns(table)).toEqual([
    { index: 0, name: 'Teil', sample: 'Rotor' },
    { index: 1, name: 'Column B', sample: '2' },
  ]);
});
