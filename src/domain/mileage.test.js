import cases from '../../tests/cases/mileage.json';
import { buildServiceEntry } from '../../tests/support/builders.js';
import { calculateMileage, listEntriesAboveMileage } from './mileage.js';

test.each(cases)('calculateMileage: $name', ({ manualMileage, entries, expected }) => {
  expect(calculateMileage(manualMileage, entries)).toBe(expected);
});

test('listEntriesAboveMileage omits equal and excluded entries', () => {
  const higherEntry = buildServiceEntry({ mileage: 101 });
  const entries = [
    higherEntry,
    buildServiceEntry({ mileage: 100 }),
    buildServiceEntry({ mileage: 900, isExcludedFromMileage: true }),
  ];

  expect(listEntriesAboveMileage(entries, 100)).toEqual([higherEntry]);
});
