import * as fc from 'fast-check';
import { buildPart, buildShoppingItem } from '../../../tests/support/builders.js';
import { estimateRestockCost, getPartSupply, getStockLevel, getStockRatio } from './supply.js';

test.each([
  ['-2', '0', 'out', 0],
  ['0', '2', 'out', 0],
  ['1', '4', 'low', 0.25],
  ['4', '4', 'sufficient', 1],
  ['3', '0', 'sufficient', 1],
  ['0', '0', 'none', 0],
])('rates stock %s against a minimum of %s', (qtyOnHand, minQty, expectedLevel, expectedRatio) => {
  const part = buildPart({ qtyOnHand, minQty });

  expect([getStockLevel(part), getStockRatio(part)]).toEqual([expectedLevel, expectedRatio]);
});

test('counts open shopping items against the shortage', () => {
  const items = [
    buildShoppingItem({ status: 'needed', qty: '0.1' }),
    buildShoppingItem({ status: 'ordered', qty: '1' }),
    buildShoppingItem({ status: 'bought', qty: '9' }),
  ];

  expect(getPartSupply(buildPart({ qtyOnHand: '3.7', minQty: '5' }), items)).toEqual({
    shortage: '1.3',
    listedQty: '0.1',
    orderedQty: '1',
    pickedUpQty: '0',
    uncoveredQty: '0.2',
  });
});

test('computes the uncovered quantity exactly, as integer arithmetic does', () => {
  const toDecimal = (hundredths) => String(hundredths / 100);
  const property = fc.property(
    fc.integer({ min: -1000, max: 10_000 }),
    fc.nat(10_000),
    fc.array(fc.integer({ min: 1, max: 1000 }), { maxLength: 5 }),
    (onHand, minimum, quantities) => {
      const part = buildPart({ qtyOnHand: toDecimal(onHand), minQty: toDecimal(minimum) });
      const items = quantities.map((qty) => buildShoppingItem({ qty: toDecimal(qty) }));
      const remainder = quantities.reduce((rest, qty) => rest - qty, minimum - onHand);

      expect(getPartSupply(part, items).uncoveredQty).toBe(toDecimal(Math.max(remainder, 0)));
    },
  );

  fc.assert(property, { seed: 42, numRuns: 500 });
});

test('estimates the restock cost from the parts that have a unit cost', () => {
  const parts = [
    buildPart({ qtyOnHand: '1', minQty: '4', unitCost: '32.1' }),
    buildPart({ qtyOnHand: '-1', minQty: '1', unitCost: '0.1' }),
    buildPart({ qtyOnHand: '0', minQty: '2', unitCost: null }),
  ];

  expect(estimateRestockCost(parts)).toEqual({ cost: '96.5', unpricedCount: 1 });
});
