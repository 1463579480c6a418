import { lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { buildTaskPlan } from '../domain/tasks/plan.js';
import { useRecords } from './useRecords.js';
import { useToday } from './useToday.js';

// Every vehicle card reads the plan, so the components share one result.
const getTaskPlan = lruMemoize(buildTaskPlan, shallowEqual);

/** The garage's open tasks in due order. See buildTaskPlan. */
export function useTaskPlan() {
  return getTaskPlan({
    tasks: useRecords('tasks'),
    vehicles: useRecords('vehicles'),
    parts: useRecords('parts'),
    shoppingItems: useRecords('shoppingItems'),
    today: useToday(),
  });
}
