import * as fc from 'fast-check';
import { inferDecimalSeparator, readDecimalCell, readMileageCell } from './numberCells.js';

test.each([
  ['12.50', '12.5'],
  ['12,50', '12.5'],
  ['$95.14', '95.14'],
  ['US$ 1,234.50', '1234.5'],
  ['1.234,50 €', '1234.5'],
  ['1 234,5 zł', '1234.5'],
  ['0,125', '0.125'],
  ['4 pcs', '4'],
  ['1.500E+03', '1500'],
])('reads %s as %s', (text, expected) => {
  expect(readDecimalCell(text, {})).toEqual({ value: expected });
});

test.each([
  ['a few', '“a few” is not a number'],
  ['2-3', '“2-3” is not a number'],
  ['50¢', '“50¢” is not a number'],
  ['12E3', '“12E3” is not a number'],
  ['#REF!', '“#REF!” is not a number'],
  ['1,500', '“1,500” could mean 1500 or 1.5'],
  ['$1.250', '“$1.250” could mean 1.25 or 1250'],
  ['-$2', "“-$2” can't be used. Enter 0 or more."],
  ['10000000', "“10000000” can't be used. Enter less than 10,000,000."],
  ['0.00001', "“0.00001” can't be used. Use at most 4 decimal places."],
])('refuses %s', (text, expectedError) => {
  expect(readDecimalCell(text, {})).toEqual({ error: expectedError });
});

test.each([
  [['1,500', '$8.95'], { decimalSeparator: '.', ambiguousText: null }],
  [['1.500', '1.234,5'], { decimalSeparator: ',', ambiguousText: null }],
  [['1,500', '3', 'approx. 2'], { decimalSeparator: null, ambiguousText: '1,500' }],
  [['1,500', '8.95', '8,95'], { decimalSeparator: null, ambiguousText: '1,500' }],
])('infers the decimal separator of %j', (texts, expected) => {
  expect(inferDecimalSeparator(texts)).toEqual(expected);
});

test('reads a price in any locale as its value or reports two meanings', () => {
  const formats = [
    ['en-US', 'USD'],
    ['de-DE', 'EUR'],
    ['de-CH', 'CHF'],
    ['fr-FR', 'EUR'],
    ['pt-BR', 'BRL'],
  ].map(
    ([locale, currency]) =>
      new Intl.NumberFormat(locale, {
        style: 'currency',
        currency,
        minimumFractionDigits: 0,
        maximumFractionDigits: 4,
      }),
  );
  const property = fc.property(
    fc.nat(9_999_999),
    fc.nat(4),
    fc.constantFrom(...formats),
    (digits, scale, format) => {
      const price = digits / 10 ** scale;
      const { value, error } = readDecimalCell(format.format(price).replace(/\s/g, ' '), {});
      return error ? error.includes('could mean') : value === String(price);
    },
  );

  fc.assert(property, { seed: 42, numRuns: 2000 });
});

test.each([
  ['150,000', { value: 150000 }],
  ['150.000', { value: 150000 }],
  ['150000.0 miles', { value: 150000 }],
  ['150000.4', { error: '“150000.4” is not a whole number of miles' }],
  ['90,000 km', { error: '“90,000 km” is not a whole number of miles' }],
  ['2000001', { error: '“2000001” is not between 0 and 2,000,000' }],
])('reads the mileage %s of a vehicle in miles', (text, expected) => {
  expect(readMileageCell(text, { mileageUnit: 'mi' })).toEqual(expected);
});
