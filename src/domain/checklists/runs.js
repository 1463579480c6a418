import { compareStrings } from '../compareStrings.js';

export function countDoneSteps(run) {
  return run.items.filter((step) => step.done).length;
}

/** Splits `runs` into `openRuns` and `completedRuns`, each most recently started first. */
export function groupRuns(runs) {
  const sortedRuns = [...runs].sort((left, right) =>
    compareStrings(right.startedAt, left.startedAt),
  );
  return {
    openRuns: sortedRuns.filter((run) => !run.completedAt),
    completedRuns: sortedRuns.filter((run) => run.completedAt),
  };
}

export function findOpenRun(runs, { templateId, vehicleId }) {
  return groupRuns(runs).openRuns.find(
    (run) => run.templateId === templateId && run.vehicleId === vehicleId,
  );
}
