import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { parseISO } from 'date-fns/parseISO';

import { FORMER_MEMBER_NAME } from './labels.js';

const MIN_ROUNDED_ESTIMATE = 10;
const QUANTITY_FORMAT = new Intl.NumberFormat('en-US', { maximumFractionDigits: 4 });

// Constructing an Intl.NumberFormat costs far more than formatting with one.
function createMoneyFormatter(options) {
  const formatsByCurrency = new Map();
  return (value, currency) => {
    if (!formatsByCurrency.has(currency)) {
      const currencyOptions = { style: 'currency', currency, ...options };
      formatsByCurrency.set(currency, new Intl.NumberFormat('en-US', currencyOptions));
    }
    return formatsByCurrency.get(currency).format(Number(value));
  };
}

/** "$187.40" */
export const formatMoney = createMoneyFormatter({});

/** "$4,318", for totals and estimates. */
export const formatWholeMoney = createMoneyFormatter({
  minimumFractionDigits: 0,
  maximumFractionDigits: 0,
});

/** "$8.95" or "$0.035": a unit cost keeps every decimal place that it has. */
export const formatUnitCost = createMoneyFormatter({ maximumFractionDigits: 4 });

/** "$412", or "$0.35" for an amount that rounding would distort. */
export function formatEstimate(amount, currency) {
  return Number(amount) < MIN_ROUNDED_ESTIMATE
    ? formatMoney(amount, currency)
    : formatWholeMoney(amount, currency);
}

/** "1,250.5" or "−2" */
export function formatQuantity(value) {
  return QUANTITY_FORMAT.format(Number(value)).replace('-', '−');
}

export function formatInteger(value) {
  return formatQuantity(Math.round(value));
}

export function formatMileage(value, unit) {
  return `${formatInteger(value)} ${unit}`;
}

export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatQuantity(count)} ${Number(count) === 1 ? singular : plural}`;
}

/** Joins the non-empty details of a row with a middle dot. */
export function joinDetails(...details) {
  return details.filter(Boolean).join(' · ');
}

/** The calendar date (YYYY-MM-DD) of a Date in the phone's time zone. */
export function toCalendarDate(date) {
  return format(date, 'yyyy-MM-dd');
}

export function getToday() {
  return toCalendarDate(new Date());
}

// The functions below take a calendar date or a timestamp. parseISO reads a calendar date as
// local midnight, so it is the same day in every time zone.

/** "Sep 8, 2025" */
export function formatFullDate(isoText) {
  return format(parseISO(isoText), 'MMM d, yyyy');
}

/** "Mar 6" in the current year, otherwise the full date. */
export function formatDate(isoText) {
  const date = parseISO(isoText);
  return isThisYear(date) ? format(date, 'MMM d') : formatFullDate(isoText);
}

/** "Today", "Yesterday", "Fri, Mar 12", or the full date in another year. */
export function formatDay(isoText) {
  const date = parseISO(isoText);
  if (isToday(date)) return 'Today';
  if (isYesterday(date)) return 'Yesterday';
  return isThisYear(date) ? format(date, 'EEE, MMM d') : formatFullDate(isoText);
}

/** "March 2027" */
export function formatMonth(isoText) {
  return format(parseISO(isoText), 'MMMM yyyy');
}

/** "6:40 PM" */
export function formatTime(timestamp) {
  return format(parseISO(timestamp), 'h:mm a');
}

/** "6:40 PM" today, otherwise "Mar 6, 6:40 PM". */
export function formatMoment(timestamp) {
  const time = formatTime(timestamp);
  return isToday(parseISO(timestamp)) ? time : `${formatDate(timestamp)}, ${time}`;
}

/** "just now", "2 min ago", "3 hr ago", "yesterday", or the date. */
export function formatRelativeTime(timestamp) {
  const date = parseISO(timestamp);
  const minuteCount = differenceInMinutes(new Date(), date);
  if (minuteCount < 1) return 'just now';
  if (minuteCount < 60) return `${minuteCount} min ago`;
  if (isToday(date)) return `${Math.floor(minuteCount / 60)} hr ago`;
  return isYesterday(date) ? 'yesterday' : formatDate(timestamp);
}

/** The nickname, or "Mazda Miata" without one. */
export function getVehicleName(vehicle) {
  return vehicle.nickname ?? `${vehicle.make} ${vehicle.model}`;
}

/** "#42 Blue Streak" */
export function getNumberedVehicleName(vehicle) {
  const name = getVehicleName(vehicle);
  return vehicle.raceNumber ? `#${vehicle.raceNumber} ${name}` : name;
}

/** "1999 Mazda Miata LS" */
export function getVehicleDescription({ year, make, model, trim }) {
  return [year, make, model, trim].filter(Boolean).join(' ');
}

/** A member's first name. `member` is missing for someone who has left the garage. */
export function getMemberName(member) {
  return member ? member.displayName.split(/\s+/)[0] : FORMER_MEMBER_NAME;
}

export function getInitials(displayName) {
  const words = displayName.trim().split(/\s+/);
  const initialWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return initialWords.map(([firstCharacter = '']) => firstCharacter.toUpperCase()).join('');
}
