import { formatEstimate } from './formatEstimate.js';

test.each([
  ['411.6', '$412'],
  ['0.35', '$0.35'],
])('formats %s as %s', (amount, expectedText) => {
  expect(formatEstimate(amount, 'USD')).toBe(expectedText);
});
