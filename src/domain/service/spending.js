import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { subMonths } from 'date-fns/subMonths';
import { compareDecimals, subtractDecimals, sumDecimals } from '../decimal.js';
import { getEntryCost } from './costs.js';
import { getMonth } from './history.js';

const MONTHS_PER_YEAR = 12;

/** Returns the 12 months that end with the month of `date`, oldest first, as `YYYY-MM`. */
export function listTwelveMonths(date) {
  const lastMonth = parseISO(date);
  return Array.from({ length: MONTHS_PER_YEAR }, (_, index) =>
    format(subMonths(lastMonth, MONTHS_PER_YEAR - 1 - index), 'yyyy-MM'),
  );
}

function getYear(date) {
  return date.slice(0, 4);
}

/**
 * Returns `{ label, periodUnit, periods }` for the last 12 months, for all time (by year), and for
 * each year that has an entry, newest first.
 */
export function listSpendingRanges(entries, today) {
  const years = [...new Set(entries.map((entry) => getYear(entry.date)))].sort();
  const buildMonthRange = (label, date) => ({
    label,
    periodUnit: 'month',
    periods: listTwelveMonths(date),
  });
  return [
    buildMonthRange('Last 12 months', today),
    { label: 'All time', periodUnit: 'year', periods: years },
    ...years.map((year) => buildMonthRange(year, `${year}-12-01`)).reverse(),
  ];
}

function sumCosts(costs) {
  return { total: sumDecimals(costs.map((cost) => cost.total)), entryCount: costs.length };
}

function sumByType(costs) {
  return [...new Set(costs.map((cost) => cost.type))]
    .map((type) => ({ type, ...sumCosts(costs.filter((cost) => cost.type === type)) }))
    .sort((left, right) => compareDecimals(right.total, left.total));
}

/**
 * Sums labor and parts over `periods`, which are months (`YYYY-MM`) or years (`YYYY`). A part
 * counts in its entry's period, also when it has its own date. `byPeriod` follows the order of
 * `periods`; `byType` has the highest total first.
 */
export function summarizeSpending(entries, partsByEntryId, periods) {
  const costsByPeriod = new Map(periods.map((period) => [period, []]));
  entries.forEach((entry) => {
    const periodCosts =
      costsByPeriod.get(getMonth(entry.date)) ?? costsByPeriod.get(getYear(entry.date));
    periodCosts?.push({
      type: entry.type,
      labor: entry.laborCost ?? '0',
      total: getEntryCost(entry, partsByEntryId.get(entry.id)),
    });
  });

  const costs = [...costsByPeriod.values()].flat();
  const byPeriod = periods.map((period) => ({ period, ...sumCosts(costsByPeriod.get(period)) }));
  const total = sumDecimals(byPeriod.map((row) => row.total));
  const laborTotal = sumDecimals(costs.map((cost) => cost.labor));
  return {
    total,
    laborTotal,
    partsTotal: subtractDecimals(total, laborTotal),
    entryCount: costs.length,
    byPeriod,
    byType: sumByType(costs),
  };
}
