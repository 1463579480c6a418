import { buildServiceEntry, buildServicePart } from '../../../tests/support/builders.js';
import {
  findLastEntry,
  groupEntriesByMonth,
  groupPartsByEntry,
  sortNewestFirst,
  sortServiceParts,
} from './history.js';

const getIds = (records) => records.map((record) => record.id);

test('sortNewestFirst orders by date, then mileage, then creation time', () => {
  const sameDay = { date: '2026-03-01', mileage: 100, createdAt: '2026-03-01T10:00:00.000Z' };
  const entries = [
    buildServiceEntry({ ...sameDay, id: 'earlier-date', date: '2026-02-28', mileage: 900 }),
    buildServiceEntry({ ...sameDay, id: 'created-first' }),
    buildServiceEntry({ ...sameDay, id: 'created-last', createdAt: '2026-03-01T11:00:00.000Z' }),
    buildServiceEntry({ ...sameDay, id: 'higher-mileage', mileage: 200 }),
  ];

  expect(getIds(sortNewestFirst(entries))).toEqual([
    'higher-mileage',
    'created-last',
    'created-first',
    'earlier-date',
  ]);
});

test('sortServiceParts orders parts that were logged together by name, before later additions', () => {
  const createdAt = '2026-03-01T10:00:00.000Z';
  const parts = [
    buildServicePart({ id: 'added', name: 'Air filter', createdAt: '2026-03-02T10:00:00.000Z' }),
    buildServicePart({ id: 'filter', name: 'Oil filter', createdAt }),
    buildServicePart({ id: 'washer', name: 'crush washer', createdAt }),
  ];

  expect(getIds(sortServiceParts(parts))).toEqual(['washer', 'filter', 'added']);
});

test('groupPartsByEntry gives every entry a list and ignores the parts of other entries', () => {
  const entries = [buildServiceEntry({ id: 'oil' }), buildServiceEntry({ id: 'tech' })];
  const filter = buildServicePart({ serviceEntryId: 'oil' });

  const groups = groupPartsByEntry(entries, [
    filter,
    buildServicePart({ serviceEntryId: 'other' }),
  ]);

  expect(Object.fromEntries(groups)).toEqual({ oil: [filter], tech: [] });
});

test('groupEntriesByMonth keeps the same month of different years apart', () => {
  const entries = ['2026-03-31', '2026-03-01', '2025-03-15'].map((date) =>
    buildServiceEntry({ id: date, date }),
  );

  const groups = groupEntriesByMonth(entries);

  expect(groups.map((group) => [group.month, getIds(group.entries)])).toEqual([
    ['2026-03', ['2026-03-31', '2026-03-01']],
    ['2025-03', ['2025-03-15']],
  ]);
});

describe('findLastEntry', () => {
  const entries = [
    buildServiceEntry({ id: 'old-oil', type: 'oil', date: '2026-01-01' }),
    buildServiceEntry({ id: 'new-oil', type: 'oil', date: '2026-02-01' }),
    buildServiceEntry({ id: 'brakes', type: 'brakes', date: '2026-03-01' }),
  ];

  test('returns the newest entry of the type', () => {
    expect(findLastEntry(entries, 'oil').id).toBe('new-oil');
  });

  test('returns null for a type that was never logged', () => {
    expect(findLastEntry(entries, 'engine')).toBeNull();
  });
});
