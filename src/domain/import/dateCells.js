import { isExists } from 'date-fns/isExists';
import { enUS } from 'date-fns/locale/en-US';
import { quoteCell } from './textCells.js';

const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? +/i;
const TIME_SUFFIX = /(T|,? +)\d{1,2}:\d{2}.*$/;
const SPREADSHEET_DAY_NUMBER = /^\d{5}$/;
const YEAR_LAST = /^(\d{1,2})[-/.] ?(\d{1,2})[-/.] ?(\d{4}|\d{2})$/;
// `groups` holds the capture group of the year, the month and the day.
const UNAMBIGUOUS_FORMATS = [
  { pattern: /^(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})$/, groups: [1, 2, 3] },
  { pattern: /^(\d{1,2})[- ]([a-z]{3,9})\.?,?[- ](\d{4}|\d{2})$/i, groups: [3, 2, 1] },
  { pattern: /^([a-z]{3,9})\.? (\d{1,2})(?:st|nd|rd|th)?,? (\d{4})$/i, groups: [3, 1, 2] },
];
const MIN_YEAR = 1900;
const MONTHS_PER_YEAR = 12;

/** History lies in the past, so a two-digit year is the latest one up to `currentYear`. */
function parseYear(text, currentYear) {
  return text.length === 4 ? Number(text) : currentYear - ((currentYear - Number(text)) % 100);
}

function parseMonth(text) {
  return Number(text) || enUS.match.month(text, { width: 'abbreviated' })?.value + 1;
}

/** The order that a date such as 31/01/2025 proves, or null when both numbers can be a month. */
function getProvenOrder(first, second) {
  if (Number(first) > MONTHS_PER_YEAR) return 'dayFirst';
  return Number(second) > MONTHS_PER_YEAR ? 'monthFirst' : null;
}

function splitDate(text, dateOrder) {
  const yearLastMatch = YEAR_LAST.exec(text);
  if (yearLastMatch) {
    const [, first, second, year] = yearLastMatch;
    const order = getProvenOrder(first, second) ?? dateOrder;
    return order === 'dayFirst' ? [year, second, first] : [year, first, second];
  }
  for (const { pattern, groups } of UNAMBIGUOUS_FORMATS) {
    const match = pattern.exec(text);
    if (match) return groups.map((group) => match[group]);
  }
  return null;
}

function stripWeekdayAndTime(text) {
  return text.replace(WEEKDAY_PREFIX, '').replace(TIME_SUFFIX, '');
}

/**
 * Finds the order of day and month that a file's dates prove. It is null when they prove neither
 * or both; `ambiguousText` is then a date that depends on it.
 */
export function inferDateOrder(texts) {
  const provenOrders = new Set();
  let ambiguousText = null;
  for (const text of texts) {
    const [, first, second] = YEAR_LAST.exec(stripWeekdayAndTime(text)) ?? [];
    if (first === undefined) continue;
    const provenOrder = getProvenOrder(first, second);
    if (provenOrder) provenOrders.add(provenOrder);
    else if (Number(first) !== Number(second)) ambiguousText ??= text;
  }
  return provenOrders.size === 1
    ? { dateOrder: [...provenOrders][0], ambiguousText: null }
    : { dateOrder: null, ambiguousText };
}

/** Reads the calendar date as written, as YYYY-MM-DD. A time of day never shifts it. */
export function readDateCell(text, { dateOrder, currentYear }) {
  if (SPREADSHEET_DAY_NUMBER.test(text)) {
    return { error: `${quoteCell(text)} is a day number. Format the column as dates` };
  }
  const parts = splitDate(stripWeekdayAndTime(text), dateOrder);
  if (parts) {
    const [year, month, day] = [parseYear(parts[0], currentYear), parseMonth(parts[1]), parts[2]];
    if (year >= MIN_YEAR && isExists(year, month - 1, Number(day))) {
      return { value: `${year}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}` };
    }
  }
  return { error: `${quoteCell(text)} is not a date` };
}
