import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import * as v from 'valibot';

import { formatDate, toCalendarDate } from '../format.js';
import { optionalDateField } from '../validation/index.js';

/** Both ends are inclusive, and null leaves that end open. */
export const dateRangeSchema = v.pipe(
  v.object({ fromDate: optionalDateField, toDate: optionalDateField }),
  v.forward(
    v.check(
      ({ fromDate, toDate }) => !fromDate || !toDate || fromDate <= toDate,
      'Choose a date on or after the From date.',
    ),
    ['toDate'],
  ),
);

/** Returns the one-tap ranges as `{ label, fromDate, toDate }`. */
export function listDateRangePresets(today) {
  const date = parseISO(today);
  const buildYearRange = (year) => ({ fromDate: `${year}-01-01`, toDate: `${year}-12-31` });
  return [
    { label: 'Any date', fromDate: null, toDate: null },
    { label: 'Last 30 days', fromDate: toCalendarDate(subDays(date, 29)), toDate: today },
    { label: 'Last 90 days', fromDate: toCalendarDate(subDays(date, 89)), toDate: today },
    { label: 'This year', ...buildYearRange(date.getFullYear()) },
    { label: 'Last year', ...buildYearRange(date.getFullYear() - 1) },
  ];
}

/** Returns the label of the matching preset, or the range's dates. */
export function describeDateRange({ fromDate, toDate }, today) {
  const preset = listDateRangePresets(today).find(
    (range) => range.fromDate === fromDate && range.toDate === toDate,
  );
  if (preset) return preset.label;
  if (!toDate) return `Since ${formatDate(fromDate)}`;
  return fromDate
    ? `${formatDate(fromDate)} – ${formatDate(toDate)}`
    : `Until ${formatDate(toDate)}`;
}
