import { getEntryCost } from './costs.js';

test('an entry costs its labor plus quantity × cost of each part', () => {
  const parts = [
    { quantity: '1', cost: '8.95' },
    { quantity: '4.5', cost: '11' },
  ];

  expect(getEntryCost({ laborCost: '20' }, parts)).toBe('78.45');
});

test('missing labor and part costs count as zero', () => {
  expect(getEntryCost({ laborCost: null }, [{ quantity: '2', cost: null }])).toBe('0');
});

test('costs add up without binary rounding errors', () => {
  expect(getEntryCost({ laborCost: '0.1' }, [{ quantity: '2', cost: '0.1' }])).toBe('0.3');
});
