import * as fc from 'fast-check';

import cases from '../../tests/cases/stock.json';
import { sumDecimals } from './decimal.js';
import { applyStockMovement, calculateStockDeltas, getShortage, isPartNeeded } from './stock.js';

const PROPERTY_OPTIONS = { seed: 20250908, numRuns: 1000 };

// The properties compute their expected values in integer ten-thousandths.
function formatUnits(units) {
  return String(units / 10_000);
}

function replayMovements(inputs) {
  const movements = inputs.map((input) => ({ count: null, delta: null, ...input }));
  return movements.reduce(
    (stock, movement, index) => applyStockMovement(stock, movement, movements.slice(0, index)),
    { qtyOnHand: '0', countedAt: null },
  );
}

describe('applyStockMovement', () => {
  test.each(cases.movements)('$name', ({ movements, expected }) => {
    expect(replayMovements(movements)).toEqual(expected);
  });

  test('gives the latest count plus the deltas after it, in any order of arrival', () => {
    const movement = fc.record({
      field: fc.constantFrom('count', 'delta', 'delta'),
      units: fc.integer({ min: -1e9, max: 1e9 }),
      hour: fc.nat(9),
    });
    const property = fc.property(fc.array(movement, { maxLength: 30 }), (arrivals) => {
      const expectedUnits = [...arrivals]
        .sort((left, right) => left.hour - right.hour)
        .reduce((total, { field, units }) => (field === 'count' ? units : total + units), 0);
      const movements = arrivals.map(({ field, units, hour }) => ({
        [field]: formatUnits(units),
        occurredAt: `2025-09-08T0${hour}:00:00.000Z`,
      }));
      expect(replayMovements(movements).qtyOnHand).toBe(formatUnits(expectedUnits));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('needed parts', () => {
  test.each(cases.shortages)('$name', ({ expected, ...part }) => {
    expect({ isNeeded: isPartNeeded(part), shortage: getShortage(part) }).toEqual(expected);
  });
});

describe('calculateStockDeltas', () => {
  const filter = { partId: 'filter', isFromStock: true, quantity: '1' };

  test('applies only the difference of an edited quantity', () => {
    expect(calculateStockDeltas([filter], [{ ...filter, quantity: '2.5' }])).toEqual([
      { partId: 'filter', delta: '-1.5' },
    ]);
  });

  test('moves a relinked quantity from the new part to the old one', () => {
    expect(calculateStockDeltas([filter], [{ ...filter, partId: 'pads' }])).toEqual([
      { partId: 'filter', delta: '1' },
      { partId: 'pads', delta: '-1' },
    ]);
  });

  test('ignores unchanged, unlinked and not-from-stock parts', () => {
    const nextParts = [filter, { ...filter, partId: null }, { ...filter, isFromStock: false }];

    expect(calculateStockDeltas([filter], nextParts)).toEqual([]);
  });

  test('returns all stock when an entry is deleted after any edits', () => {
    const servicePart = fc.record({
      partId: fc.constantFrom('filter', 'pads', null),
      isFromStock: fc.boolean(),
      quantity: fc.integer({ min: 1, max: 1e9 }).map(formatUnits),
    });
    const property = fc.property(fc.array(fc.array(servicePart)), (versions) => {
      const filterDeltas = [...versions, []]
        .flatMap((nextParts, index) => calculateStockDeltas(versions[index - 1] ?? [], nextParts))
        .filter(({ partId }) => partId === 'filter');
      expect(sumDecimals(filterDeltas.map(({ delta }) => delta))).toBe('0');
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
