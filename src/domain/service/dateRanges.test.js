import * as v from 'valibot';

import { dateRangeSchema, describeDateRange } from './dateRanges.js';

test.each([
  [null, null, 'Any date'],
  ['2026-02-09', '2026-03-10', 'Last 30 days'],
  ['2025-01-01', '2025-12-31', 'Last year'],
  ['2024-05-01', null, 'Since May 1, 2024'],
  [null, '2024-06-30', 'Until Jun 30, 2024'],
  ['2024-05-01', '2024-06-30', 'May 1, 2024 – Jun 30, 2024'],
])('describeDateRange words %p to %p as %p', (fromDate, toDate, expected) => {
  expect(describeDateRange({ fromDate, toDate }, '2026-03-10')).toBe(expected);
});

test.each([
  ['2026-03-01', true],
  [null, true],
  ['2026-02-28', false],
])('a range from 2026-03-01 to %p is valid: %p', (toDate, expected) => {
  expect(v.is(dateRangeSchema, { fromDate: '2026-03-01', toDate })).toBe(expected);
});
