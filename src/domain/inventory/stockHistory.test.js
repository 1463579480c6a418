import { buildPart } from '../../../tests/support/builders.js';
import { getDecrementDelta, sortMovementsNewestFirst } from './stockHistory.js';

test('orders movements by time, then revision, with unsynced ones newest', () => {
  const movements = [
    { id: 'first', occurredAt: '2027-01-01T10:00:00.000Z', revision: 9 },
    { id: 'fourth', occurredAt: '2027-01-01T11:00:00.000Z', revision: null },
    { id: 'second', occurredAt: '2027-01-01T11:00:00.000Z', revision: 3 },
    { id: 'third', occurredAt: '2027-01-01T11:00:00.000Z', revision: 4 },
  ];

  expect(sortMovementsNewestFirst(movements).map(({ id }) => id)).toEqual([
    'fourth',
    'third',
    'second',
    'first',
  ]);
});

test.each([
  ['3', '-1'],
  ['1', '-1'],
  ['0.3', '-0.3'],
])('decrements a stock of %s by %s', (qtyOnHand, expectedDelta) => {
  expect(getDecrementDelta(buildPart({ qtyOnHand }))).toBe(expectedDelta);
});
