import {
  addDecimals,
  compareDecimals,
  multiplyDecimals,
  normalizeDecimal,
  subtractDecimals,
  sumDecimals,
} from './decimal.js';

test('adds and subtracts without binary rounding', () => {
  expect(addDecimals('0.1', '0.2')).toBe('0.3');
  expect(subtractDecimals('5', '3.7')).toBe('1.3');
});

test('writes a tiny product without an exponent', () => {
  expect(multiplyDecimals('0.0001', '0.0001')).toBe('0.00000001');
});

test('sums no values to zero', () => {
  expect(sumDecimals([])).toBe('0');
});

test.each([
  ['9.5000', '9.5'],
  ['3.0', '3'],
  ['-0', '0'],
  [12, '12'],
])('normalizes %p to %p', (value, expected) => {
  expect(normalizeDecimal(value)).toBe(expected);
});

test('compares by value, not as text', () => {
  expect(compareDecimals('9', '10')).toBe(-1);
  expect(compareDecimals('9.5', '9.50')).toBe(0);
});
