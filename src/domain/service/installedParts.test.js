import {
  buildPart,
  buildServiceEntry,
  buildServicePart,
  buildVehicle,
} from '../../../tests/support/builders.js';
import { getWear, listInstalledParts, selectInstalledView } from './installedParts.js';

const vehicle = buildVehicle({ id: 'miata', mileage: 150_000, mileageUnit: 'mi' });
const entries = [
  buildServiceEntry({ id: 'entry', vehicleId: 'miata' }),
  buildServiceEntry({ id: 'truck-entry', vehicleId: 'truck' }),
];
const pads = buildPart({ id: 'pads', lifeMileage: 2000, lifeUnit: 'mi', consumable: true });
const hub = buildPart({ id: 'hub', lifeMileage: 3000, lifeUnit: 'mi', consumable: false });

function listItems(rows) {
  const defaults = {
    serviceEntryId: 'entry',
    partId: 'pads',
    position: null,
    isRemoved: false,
    date: '2026-03-01',
    mileage: 149_900,
    createdAt: '2026-03-01T10:00:00.000Z',
  };
  const serviceParts = rows.map((row) => buildServicePart({ ...defaults, ...row }));
  return listInstalledParts({ vehicle, entries, serviceParts, parts: [pads, hub] });
}

const getIds = (items) => items.map((item) => item.servicePart.id);
const listInstalledIds = (rows) => getIds(listItems(rows).filter((item) => item.isInstalled));

describe('listInstalledParts', () => {
  test.each([
    ['date', { date: '2026-03-02', mileage: 100 }],
    ['mileage', { mileage: 149_901 }],
    ['creation time', { createdAt: '2026-03-01T11:00:00.000Z' }],
  ])('the part with the later %s is on the car', (_, laterValues) => {
    expect(listInstalledIds([{ id: 'earlier' }, { id: 'later', ...laterValues }])).toEqual([
      'later',
    ]);
  });

  test('a part replaces only the one in its position, in any letter case', () => {
    const rows = [
      { id: 'old-front', position: 'Front', date: '2026-01-01' },
      { id: 'rear', position: 'Rear', date: '2026-02-01' },
      { id: 'new-front', position: 'front' },
    ];

    expect(listInstalledIds(rows)).toEqual(['new-front', 'rear']);
  });

  test('parts without an inventory link replace each other by name', () => {
    const rows = [
      { id: 'old', partId: null, name: 'radiator', date: '2026-01-01' },
      { id: 'seat', partId: null, name: 'Seat', date: '2026-02-01' },
      { id: 'new', partId: null, name: 'Radiator' },
    ];

    expect(listInstalledIds(rows)).toEqual(['new', 'seat']);
  });

  test('two rows of one part that were logged together are both on the car', () => {
    expect(listInstalledIds([{ id: 'first' }, { id: 'second' }])).toEqual(['first', 'second']);
  });

  test('removing the latest part does not bring back the one before it', () => {
    expect(listInstalledIds([{ date: '2026-01-01' }, { isRemoved: true }])).toEqual([]);
  });

  test('a part on another vehicle replaces nothing', () => {
    const rows = [{ id: 'own' }, { serviceEntryId: 'truck-entry', date: '2026-04-01' }];

    expect(listInstalledIds(rows)).toEqual(['own']);
  });

  test('a replaced part names its direct replacement', () => {
    const items = listItems(['2026-01-01', '2026-02-01', '2026-03-01'].map((date) => ({ date })));

    expect(items.map((item) => item.replacement?.date)).toEqual([
      undefined,
      '2026-03-01',
      '2026-02-01',
    ]);
  });
});

describe('getWear', () => {
  test.each([
    [150_500, 0, 'good'],
    [148_401, 1599, 'good'],
    [148_400, 1600, 'worn'],
    [148_001, 1999, 'worn'],
    [148_000, 2000, 'expired'],
  ])('a part fitted at %i has used %i of 2,000 and is %s', (mileage, usedMileage, level) => {
    expect(getWear({ mileage }, pads, vehicle)).toMatchObject({ usedMileage, level });
  });

  test('is null on a vehicle with another unit', () => {
    expect(getWear({ mileage: 0 }, pads, { ...vehicle, mileageUnit: 'km' })).toBeNull();
  });
});

describe('selectInstalledView', () => {
  const items = listItems([
    { id: 'worn-pads', mileage: 148_300 },
    { id: 'old-pads', mileage: 140_000 },
    { id: 'expired-hub', partId: 'hub', mileage: 146_900 },
    { id: 'seat', partId: null, name: 'Seat' },
  ]);

  test.each([
    ['installed', ['expired-hub', 'worn-pads'], ['seat']],
    ['consumables', ['worn-pads'], []],
    ['replaced', [], ['old-pads']],
  ])('the %s view lists the most worn parts first', (view, expectedWornIds, expectedOtherIds) => {
    const { wornItems, otherItems } = selectInstalledView(items, view);

    expect(getIds(wornItems)).toEqual(expectedWornIds);
    expect(getIds(otherItems)).toEqual(expectedOtherIds);
  });
});
