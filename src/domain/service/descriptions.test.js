import { describeDeletion, describeRemoval, describeStockWarning } from './descriptions.js';

test.each([
  [{ available: '3', isShort: true }, 'Only 3 in stock. You can still save.'],
  [{ available: '-2', isShort: true }, 'None in stock. You can still save.'],
  [{ available: '3', isShort: false }, null],
])('describeStockWarning words %j', (projection, expected) => {
  expect(describeStockWarning(projection)).toBe(expected);
});

describe('describeDeletion', () => {
  const stockPart = { partId: 'filter', isFromStock: true };

  test('counts returned parts and deleted photos', () => {
    expect(describeDeletion([stockPart, stockPart], 1)).toBe(
      '2 parts return to stock. 1 photo is deleted too.',
    );
  });

  test('does not count parts that never came from stock', () => {
    const parts = [
      { ...stockPart, partId: null },
      { ...stockPart, isFromStock: false },
    ];

    expect(describeDeletion(parts)).toBe('Stock does not change.');
  });
});

test.each([
  [151_800, 'Replaced Sep 8, 2025 after 1,800 mi'],
  [100, 'Replaced Sep 8, 2025'],
])(
  'describeRemoval gives a distance only when it is positive (replaced at %i)',
  (mileage, expected) => {
    const item = {
      servicePart: { mileage: 150_000 },
      replacement: { date: '2025-09-08', mileage },
    };

    expect(describeRemoval(item, 'mi')).toBe(expected);
  },
);
