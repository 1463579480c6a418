import { formatMoney } from '../../domain/format.js';

// Spreadsheets decode `_x0041_` in a cell as "A", unless its first underscore is escaped.
const ESCAPE_SEQUENCE_START = /_(?=x[0-9a-f]{4}_)/gi;
// XML forbids these, and exceljs removes only control characters.
const XML_NONCHARACTERS = /[\uFFFE\uFFFF]/g;

const NUMBER_ALIGNMENT = { horizontal: 'right', indent: 2 };

export function toArgb(hexColor) {
  return { argb: `FF${hexColor.slice(1)}` };
}

function escapeText(text) {
  return text.replace(XML_NONCHARACTERS, '').replace(ESCAPE_SEQUENCE_START, '_x005F_');
}

/** exceljs converts a Date to a serial number in UTC, so UTC midnight is a day with no time. */
function toUtcMidnight(date) {
  return new Date(`${date}T00:00:00Z`);
}

function defineType(convertValue, numFmt, alignment) {
  return { convertValue, style: { numFmt, alignment: { vertical: 'top', ...alignment } } };
}

/** Returns `{ convertValue, style }` for each column type. exceljs never makes a string a formula. */
export function createCellTypes(currency) {
  const currencySign = formatMoney('0', currency).replace(/[\d.]/g, '');
  return {
    text: defineType(escapeText, 'General', { wrapText: true }),
    // The text format keeps a code such as 0603 from becoming a number when its cell is edited.
    code: defineType(escapeText, '@', { wrapText: true }),
    date: defineType(toUtcMidnight, 'yyyy-mm-dd', { horizontal: 'left' }),
    number: defineType(Number, 'General', NUMBER_ALIGNMENT),
    mileage: defineType(Number, '#,##0', NUMBER_ALIGNMENT),
    money: defineType(Number, `"${currencySign}"#,##0.00##`, NUMBER_ALIGNMENT),
    // "Save as CSV" writes cells as they are displayed, so this format loses no digit and adds no sign.
    plainMoney: defineType(Number, '0.00##', NUMBER_ALIGNMENT),
  };
}
