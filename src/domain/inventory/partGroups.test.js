import { buildPart } from '../../../tests/support/builders.js';
import { selectPartGroups } from './partGroups.js';
import { buildPartIndex } from './partIndex.js';

const index = buildPartIndex(
  [
    {
      name: 'Ölfilter',
      partNumber: 'B6Y1-14-302A',
      brand: 'Mazda',
      category: 'Engine',
      location: 'Bin 10',
      qtyOnHand: '3',
    },
    {
      name: 'Rotor',
      category: 'brakes',
      location: 'Bin 2',
      qtyOnHand: '1',
      minQty: '4',
      vehicleId: 'miata',
    },
    {
      name: 'Pads',
      category: 'Brakes',
      location: 'Bin 2',
      qtyOnHand: '0',
      minQty: '2',
      vehicleId: 'e30',
    },
    { name: 'Zip ties', qtyOnHand: '0' },
  ].map((fields) => buildPart({ minQty: '0', ...fields })),
);

function selectGroups(filter) {
  return selectPartGroups(index, { query: '', stock: 'all', groupBy: 'category', ...filter });
}

function listNames(parts) {
  return parts.map((part) => part.name);
}

function selectNames(filter) {
  return selectGroups(filter).groups.flatMap((group) => listNames(group.parts));
}

test('groups by category without regard to case, with uncategorized parts last', () => {
  expect(selectGroups().groups.map((group) => [group.value, listNames(group.parts)])).toEqual([
    ['Brakes', ['Pads', 'Rotor']],
    ['Engine', ['Ölfilter']],
    [null, ['Zip ties']],
  ]);
});

test('orders numbered locations by their number', () => {
  const { groups } = selectGroups({ groupBy: 'location' });

  expect(groups.map((group) => group.value)).toEqual(['Bin 2', 'Bin 10', null]);
});

test.each([
  'olfilter',
  'MAZDA öl',
  'bin 10',
  'b6y114302a',
  'B6Y1 14 302',
  'b6-y114',
  'mazda - 14302',
])('finds a part by "%s"', (query) => {
  expect(selectNames({ query })).toEqual(['Ölfilter']);
});

test('requires every word of the query', () => {
  expect(selectNames({ query: 'rotor mazda' })).toEqual([]);
});

test.each([
  ['inStock', ['Rotor', 'Ölfilter']],
  ['needed', ['Pads', 'Rotor']],
])('filters by %s', (stock, expectedNames) => {
  expect(selectNames({ stock })).toEqual(expectedNames);
});

test('lists a vehicle’s parts, then the parts with no vehicle', () => {
  const { groups, sharedParts } = selectGroups({ vehicleId: 'miata' });

  expect(groups.map((group) => listNames(group.parts))).toEqual([['Rotor']]);
  expect(listNames(sharedParts)).toEqual(['Ölfilter', 'Zip ties']);
});

test('lists the needed parts of a group first', () => {
  const parts = [buildPart({ name: 'Axle', minQty: '0' }), buildPart({ name: 'Hub', minQty: '9' })];

  const { groups } = selectPartGroups(buildPartIndex(parts), {
    query: '',
    stock: 'all',
    groupBy: 'category',
  });

  expect(listNames(groups[0].parts)).toEqual(['Hub', 'Axle']);
});
