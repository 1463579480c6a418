import { buildTask, buildVehicle } from '../../../tests/support/builders.js';
import { calculateDue, describeDue, describeRepeat } from './due.js';

const TODAY = '2025-03-01';

function planTask(taskFields, mileageUnit = 'mi') {
  const task = buildTask(taskFields);
  const vehicle = buildVehicle({ mileage: 10000, mileageUnit });
  return { task, vehicle, due: calculateDue(task, vehicle, TODAY) };
}

test.each([
  [{}, 'mi', 'later'],
  [{ dueDate: '2025-02-28' }, 'mi', 'overdue'],
  [{ dueDate: '2025-03-01' }, 'mi', 'soon'],
  [{ dueDate: '2025-03-15' }, 'mi', 'soon'],
  [{ dueDate: '2025-03-16' }, 'mi', 'later'],
  [{ dueDate: '2025-03-09', repeatMonths: 1 }, 'mi', 'later'],
  [{ dueMileage: 9999 }, 'mi', 'overdue'],
  [{ dueMileage: 10500 }, 'mi', 'soon'],
  [{ dueMileage: 10501 }, 'mi', 'later'],
  [{ dueMileage: 10800 }, 'km', 'soon'],
  [{ dueMileage: 10011 }, 'h', 'later'],
  [{ dueMileage: 10250, repeatMileage: 1000 }, 'mi', 'soon'],
  [{ dueMileage: 10251, repeatMileage: 1000 }, 'mi', 'later'],
  [{ dueDate: '2026-01-01', dueMileage: 9000 }, 'mi', 'overdue'],
  [{ dueDate: '2025-01-01', dueMileage: 90000 }, 'mi', 'overdue'],
])('%j at 10,000 %s on March 1 is %s', (taskFields, mileageUnit, expected) => {
  expect(planTask(taskFields, mileageUnit).due.status).toBe(expected);
});

test.each([
  [{}, null],
  [{ dueMileage: 9788 }, '212 mi overdue'],
  [{ dueMileage: 10000 }, 'Due now'],
  [{ dueMileage: 10300, dueDate: '2025-12-01' }, 'Due in 300 mi'],
  [{ dueDate: '2025-02-28' }, '1 day overdue'],
  [{ dueDate: '2025-03-01' }, 'Due today'],
  [{ dueDate: '2025-03-12' }, 'Due Mar 12, 2025'],
])('%j is described as %p', (taskFields, expected) => {
  expect(describeDue(planTask(taskFields))).toBe(expected);
});

test.each([
  [{}, null],
  [{ repeatMonths: 1 }, 'Every month'],
  [{ repeatMonths: 6, repeatMileage: 3000 }, 'Every 6 months or 3,000 mi'],
])('the repeat of %j is described as %p', (taskFields, expected) => {
  expect(describeRepeat(buildTask(taskFields), buildVehicle())).toBe(expected);
});
