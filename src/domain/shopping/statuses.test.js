import { buildShoppingItem } from '../../../tests/support/builders.js';
import { canRestock, getNextStatus, getPreviousStatus } from './statuses.js';

test.each([
  ['needed', null, 'ordered'],
  ['ordered', 'needed', 'picked_up'],
  ['picked_up', 'ordered', 'bought'],
  ['bought', 'picked_up', null],
])('%s lies between %s and %s', (status, expectedPrevious, expectedNext) => {
  expect([getPreviousStatus(status), getNextStatus(status)]).toEqual([
    expectedPrevious,
    expectedNext,
  ]);
});

test.each([
  [{}, true],
  [{ status: 'picked_up' }, false],
  [{ partId: null }, false],
  [{ restockedAt: '2027-01-01T00:00:00.000Z' }, false],
])('a bought, linked item with %j can be restocked: %s', (fields, expected) => {
  expect(canRestock(buildShoppingItem({ status: 'bought', partId: 'part', ...fields }))).toBe(
    expected,
  );
});
