import {
  formatEstimate,
  formatFullDate,
  formatMoney,
  formatQuantity,
  formatRelativeTime,
  formatUnitCost,
  getInitials,
} from './format.js';

afterEach(() => jest.useRealTimers());

test.each([
  ['187.4', 'USD', '$187.40'],
  ['1200', 'JPY', '¥1,200'],
  ['9999999.99', 'EUR', '€9,999,999.99'],
])('%s %s is shown as %s', (value, currency, expected) => {
  expect(formatMoney(value, currency)).toBe(expected);
});

test('a unit cost keeps a fraction of a cent', () => {
  expect(formatUnitCost('0.035', 'USD')).toBe('$0.035');
});

test('a negative quantity has a minus sign and all four places', () => {
  expect(formatQuantity('-1250.0625')).toBe('−1,250.0625');
});

test('a calendar date is shown as that day', () => {
  expect(formatFullDate('2025-09-08')).toBe('Sep 8, 2025');
});

test.each([
  ['2025-09-08T11:59:30', 'just now'],
  ['2025-09-08T11:58:00', '2 min ago'],
  ['2025-09-08T08:30:00', '3 hr ago'],
  ['2025-09-07T23:00:00', 'yesterday'],
  ['2025-03-04T10:00:00', 'Mar 4'],
  ['2024-03-04T10:00:00', 'Mar 4, 2024'],
])('at noon on September 8, 2025, %s was %p', (timestamp, expected) => {
  jest.useFakeTimers({ now: new Date('2025-09-08T12:00:00') });

  expect(formatRelativeTime(timestamp)).toBe(expected);
});

test.each([
  ['Dana van Whitfield', 'DW'],
  ['łukasz', 'Ł'],
  ['🏁 Crew', '🏁C'],
])('the initials of %p are %p', (displayName, expected) => {
  expect(getInitials(displayName)).toBe(expected);
});

test.each([
  ['411.6', '$412'],
  ['0.35', '$0.35'],
])('formats the estimate %s as %s', (amount, expectedText) => {
  expect(formatEstimate(amount, 'USD')).toBe(expectedText);
});
