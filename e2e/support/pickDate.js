import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { parseISO } from 'date-fns/parseISO';

async function moveCalendar(page, unit, offset) {
  const button = page.getByRole('button', { name: `${offset < 0 ? 'Previous' : 'Next'} ${unit}` });
  for (let clickCount = 0; clickCount < Math.abs(offset); clickCount += 1) await button.click();
}

/** Selects `value` (YYYY-MM-DD) in the open date picker. */
export async function pickDate(page, value) {
  const date = parseISO(value);
  const monthLabel = page.getByTestId('displayed-month');
  const displayedMonth = parse(await monthLabel.textContent(), 'MMM yyyy', date);
  const monthOffset = differenceInCalendarMonths(date, displayedMonth);

  await moveCalendar(page, 'year', Math.trunc(monthOffset / 12));
  await moveCalendar(page, 'month', monthOffset % 12);
  await page.getByRole('button', { name: format(date, 'MMMM d, yyyy'), exact: true }).click();
  await monthLabel.waitFor({ state: 'detached' });
}
