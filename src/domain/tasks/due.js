import { formatCount, formatDay, formatMileage } from '../format.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const DAYS_PER_MONTH = 30;
const DUE_SOON_DAYS = 14;
const DUE_SOON_MILEAGE = { mi: 500, km: 800, h: 10 };

const DUE_STATUSES = ['overdue', 'soon', 'later'];

const NO_DUE = { status: 'later', basis: null, remaining: null, windowCount: Number.MAX_VALUE };

// windowCount is `remaining` in due-soon windows, which makes days and mileage comparable.
function buildDue({ basis, remaining, window, repeatInterval }) {
  const soonLimit = repeatInterval ? Math.min(window, repeatInterval / 4) : window;
  const upcomingStatus = remaining <= soonLimit ? 'soon' : 'later';
  const status = remaining < 0 ? 'overdue' : upcomingStatus;
  return { status, basis, remaining, windowCount: remaining / window };
}

function calculateDateDue({ dueDate, repeatMonths }, today) {
  if (!dueDate) return NO_DUE;
  return buildDue({
    basis: 'date',
    // Both calendar dates parse as UTC midnight, so the difference is whole days.
    remaining: (Date.parse(dueDate) - Date.parse(today)) / DAY_MS,
    window: DUE_SOON_DAYS,
    repeatInterval: repeatMonths && repeatMonths * DAYS_PER_MONTH,
  });
}

function calculateMileageDue({ dueMileage, repeatMileage }, vehicle) {
  if (dueMileage === null || !vehicle) return NO_DUE;
  return buildDue({
    basis: 'mileage',
    remaining: dueMileage - vehicle.mileage,
    window: DUE_SOON_MILEAGE[vehicle.mileageUnit],
    repeatInterval: repeatMileage,
  });
}

export function compareDue(left, right) {
  const statusOrder = DUE_STATUSES.indexOf(left.status) - DUE_STATUSES.indexOf(right.status);
  return statusOrder || left.windowCount - right.windowCount;
}

/**
 * Returns the `status`, its `basis` (the task's date or mileage, whichever comes first) and the
 * days or mileage `remaining`, which is negative when overdue.
 */
export function calculateDue(task, vehicle, today) {
  const dateDue = calculateDateDue(task, today);
  const mileageDue = calculateMileageDue(task, vehicle);
  return compareDue(dateDue, mileageDue) <= 0 ? dateDue : mileageDue;
}

/** "212 mi overdue", "3 days overdue", "Due in 300 mi" or "Due Fri, Mar 12"; null without a limit. */
export function describeDue({ task, vehicle, due: { basis, remaining } }) {
  if (basis === 'mileage') {
    const distance = formatMileage(Math.abs(remaining), vehicle.mileageUnit);
    if (remaining === 0) return 'Due now';
    return remaining < 0 ? `${distance} overdue` : `Due in ${distance}`;
  }
  if (basis === 'date') {
    if (remaining === 0) return 'Due today';
    return remaining < 0
      ? `${formatCount(-remaining, 'day')} overdue`
      : `Due ${formatDay(task.dueDate)}`;
  }
  return null;
}

/** "Every 6 months or 1,000 mi"; null for a task that does not repeat. */
export function describeRepeat({ repeatMonths, repeatMileage }, vehicle) {
  const intervals = [
    repeatMonths && (repeatMonths === 1 ? 'month' : `${repeatMonths} months`),
    repeatMileage && vehicle && formatMileage(repeatMileage, vehicle.mileageUnit),
  ].filter(Boolean);
  return intervals.length > 0 ? `Every ${intervals.join(' or ')}` : null;
}
