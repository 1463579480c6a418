import { buildServiceEntry, buildServicePart } from '../../../tests/support/builders.js';
import { groupPartsByEntry } from './history.js';
import { listSpendingRanges, listTwelveMonths, summarizeSpending } from './spending.js';

const entries = [
  { id: 'engine', date: '2025-12-31', type: 'engine', laborCost: '500' },
  { id: 'oil', date: '2026-01-01', type: 'oil', laborCost: null },
  { id: 'pads', date: '2026-03-06', type: 'brakes', laborCost: '40' },
  { id: 'bleed', date: '2026-03-20', type: 'brakes', laborCost: '25.5' },
].map((values) => buildServiceEntry(values));
const partsByEntryId = groupPartsByEntry(entries, [
  buildServicePart({ serviceEntryId: 'oil', quantity: '4', cost: '11', date: '2026-02-15' }),
  buildServicePart({ serviceEntryId: 'pads', quantity: '1', cost: '120' }),
]);
const FIRST_QUARTER = ['2026-01', '2026-02', '2026-03'];

test('listTwelveMonths lists each month once when the date is the 31st', () => {
  expect(listTwelveMonths('2026-03-31').join(' ')).toBe(
    '2025-04 2025-05 2025-06 2025-07 2025-08 2025-09 2025-10 2025-11 2025-12 2026-01 2026-02 2026-03',
  );
});

test('listSpendingRanges offers the last 12 months, all time, and each year with an entry', () => {
  const ranges = listSpendingRanges(entries, '2026-03-31');

  expect(ranges.map(({ label, periods }) => [label, periods[0], periods.at(-1)])).toEqual([
    ['Last 12 months', '2025-04', '2026-03'],
    ['All time', '2025', '2026'],
    ['2026', '2026-01', '2026-12'],
    ['2025', '2025-01', '2025-12'],
  ]);
});

describe('summarizeSpending', () => {
  test("counts a part in its entry's month, and keeps months without entries", () => {
    expect(summarizeSpending(entries, partsByEntryId, FIRST_QUARTER).byPeriod).toEqual([
      { period: '2026-01', total: '44', entryCount: 1 },
      { period: '2026-02', total: '0', entryCount: 0 },
      { period: '2026-03', total: '185.5', entryCount: 2 },
    ]);
  });

  test('orders types by their total and ignores entries outside the periods', () => {
    expect(summarizeSpending(entries, partsByEntryId, FIRST_QUARTER).byType).toEqual([
      { type: 'brakes', total: '185.5', entryCount: 2 },
      { type: 'oil', total: '44', entryCount: 1 },
    ]);
  });

  test('splits the total of whole years into labor and parts', () => {
    expect(summarizeSpending(entries, partsByEntryId, ['2025', '2026'])).toMatchObject({
      total: '729.5',
      laborTotal: '565.5',
      partsTotal: '164',
      entryCount: 4,
    });
  });
});
