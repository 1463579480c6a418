import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { sub } from 'date-fns/sub';

/** Returns the calendar date `dayOffset` days from today. */
export function getRelativeDate(dayOffset) {
  return format(addDays(new Date(), dayOffset), 'yyyy-MM-dd');
}

/** Returns the headers of a write that was made `duration` ago, such as `{ days: 3 }`. */
export function buildBackdatedHeaders(duration) {
  return { 'X-Edited-At': sub(new Date(), duration).toISOString() };
}
