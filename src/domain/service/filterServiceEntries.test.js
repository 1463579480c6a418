import { buildServiceEntry, buildServicePart } from '../../../tests/support/builders.js';
import {
  EMPTY_SERVICE_FILTER,
  filterServiceEntries,
  isServiceFilterActive,
} from './filterServiceEntries.js';

const entries = [
  { id: 'german', date: '2026-01-31', type: 'oil', title: 'Ölwechsel', notes: null },
  { id: 'russian', date: '2026-02-01', type: 'oil', title: 'Spring job', notes: 'Замена масла' },
  { id: 'pads', date: '2026-02-28', type: 'other', title: 'Track prep', notes: 'New brake pads' },
  { id: 'fluid', date: '2026-03-01', type: 'brakes', title: 'Flush', notes: null },
].map((values) => buildServiceEntry(values));
const serviceParts = [buildServicePart({ serviceEntryId: 'fluid', name: 'Motul RBF600' })];

const findIds = (filter) =>
  filterServiceEntries(entries, serviceParts, filter).map((entry) => entry.id);

test('without a filter, every entry is returned, newest first', () => {
  expect(findIds(undefined)).toEqual(['fluid', 'pads', 'russian', 'german']);
});

test.each([
  ['notes', 'brake', ['pads']],
  ['part names', 'rbf600', ['fluid']],
  ['Cyrillic text in any case', 'замена', ['russian']],
  ['titles without their accents', 'olwechsel', ['german']],
  ['words in any order across fields', 'motul flush', ['fluid']],
  ['nothing when one word is missing', 'motul pads', []],
  ['nothing for the word "null" when notes are empty', 'null', []],
])('the query matches %s', (_, query, expectedIds) => {
  expect(findIds({ query })).toEqual(expectedIds);
});

test('the date range includes both ends', () => {
  expect(findIds({ fromDate: '2026-02-01', toDate: '2026-02-28' })).toEqual(['pads', 'russian']);
});

test('query, type and date must all match', () => {
  expect(findIds({ query: 's', type: 'oil', fromDate: '2026-02-01' })).toEqual(['russian']);
});

test('a blank query is not an active filter', () => {
  expect(isServiceFilterActive({ ...EMPTY_SERVICE_FILTER, query: '  ' })).toBe(false);
  expect(isServiceFilterActive({ ...EMPTY_SERVICE_FILTER, toDate: '2026-01-01' })).toBe(true);
});
