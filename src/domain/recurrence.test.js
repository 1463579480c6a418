import cases from '../../tests/cases/recurrence.json';
import { calculateNextDue, getSuccessorId } from './recurrence.js';

test.each(cases.nextDue)('calculateNextDue: $name', ({ date, mileage, expected, ...task }) => {
  expect(calculateNextDue(task, { date, mileage })).toEqual(expected);
});

test.each(cases.successorIds)('getSuccessorId: $taskId', ({ taskId, expected }) => {
  expect(getSuccessorId(taskId)).toBe(expected);
});
