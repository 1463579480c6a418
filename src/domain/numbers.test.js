import * as fc from 'fast-check';

import { parseDecimalText, parseIntegerText } from './numbers.js';

const PROPERTY_OPTIONS = { seed: 20250908, numRuns: 2000 };

function groupDigits(integer, separator) {
  return integer.toLocaleString('en-US').replaceAll(',', separator);
}

describe('parseDecimalText', () => {
  test.each([
    ['15.65', '15.65'],
    ['15,65', '15.65'],
    [' 12,50 ', '12.5'],
    [',5', '0.5'],
    ['5.', '5'],
    ['007', '7'],
    ['0,125', '0.125'],
    ['1.125', '1.125'],
    ['1,1250', '1.125'],
    ['1234,567', '1234.567'],
    ['1,234.5', '1234.5'],
    ['1.234,5', '1234.5'],
    ['1.234.567', '1234567'],
    ['1 234', '1234'],
    ['-2', '-2'],
    ['−2,5', '-2.5'],
    ['+2', '2'],
    ['-0', '0'],
  ])('reads %p as %p', (text, value) => {
    expect(parseDecimalText(text)).toEqual({ value });
  });

  test.each([
    'two',
    '12E3',
    '0x10',
    '1/2',
    '2 qt',
    '.',
    '-',
    '--1',
    '1..2',
    '1,2,3',
    '1 2',
    '1,234,5',
    '12,34.5',
    'Infinity',
  ])('refuses %p', (text) => {
    expect(parseDecimalText(text)).toEqual({ error: 'invalid' });
  });

  test('reports blank text as empty, not as zero', () => {
    expect(parseDecimalText('  ')).toEqual({ error: 'empty' });
  });

  test('refuses a comma that could mark thousands or decimals', () => {
    expect(parseDecimalText('1,250')).toEqual({ error: 'ambiguous' });
  });

  test.each([
    ['1,250', '.', '1250'],
    ['1,250', ',', '1.25'],
    ['1.250', '.', '1.25'],
    ['1.250', ',', '1250'],
  ])('reads %p with the decimal separator %p as %p', (text, decimalSeparator, value) => {
    expect(parseDecimalText(text, { decimalSeparator })).toEqual({ value });
  });

  test('reads every stored value back unchanged', () => {
    const property = fc.property(
      fc.integer({ min: -1e9, max: 1e9 }),
      fc.nat(4),
      (digits, scale) => {
        const value = String(digits / 10 ** scale);
        expect(parseDecimalText(value)).toEqual({ value });
      },
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('reads a price as the same value in every notation', () => {
    const notation = fc.constantFrom(
      ['', '.'],
      ['', ','],
      [',', '.'],
      ['.', ','],
      ['\u00a0', ','],
      ["'", '.'],
    );
    const property = fc.property(
      fc.nat(999_999_999),
      notation,
      (cents, [groupSeparator, decimalSeparator]) => {
        const fraction = String(cents % 100).padStart(2, '0');
        const text =
          groupDigits(Math.floor(cents / 100), groupSeparator) + decimalSeparator + fraction;
        expect(parseDecimalText(text)).toEqual({ value: String(cents / 100) });
      },
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('never drops or adds a significant digit', () => {
    const getSignificantDigits = (text) => text.replace(/\D/g, '').replace(/^0+|0+$/g, '');
    const property = fc.property(
      fc.string({ unit: fc.constantFrom(...'0123456789.,- e') }),
      (text) => {
        const { value } = parseDecimalText(text);
        fc.pre(value !== undefined);
        expect(getSignificantDigits(value)).toBe(getSignificantDigits(text));
      },
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('parseIntegerText', () => {
  test.each(['150000', '150,000', '150.000', '150 000', '150000.0'])(
    'reads %p as 150000',
    (text) => {
      expect(parseIntegerText(text)).toEqual({ value: 150000 });
    },
  );

  test.each([
    ['150000.4', 'fractional'],
    ['150,00.4', 'invalid'],
    ['150k', 'invalid'],
    ['9007199254740993', 'invalid'],
    ['', 'empty'],
  ])('refuses %p as %s', (text, error) => {
    expect(parseIntegerText(text)).toEqual({ error });
  });

  test('reads any mileage with any thousands separator', () => {
    const property = fc.property(
      fc.nat(2_000_000),
      fc.constantFrom('', ',', '.', ' ', '’'),
      (value, separator) => {
        expect(parseIntegerText(groupDigits(value, separator))).toEqual({ value });
      },
    );

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
