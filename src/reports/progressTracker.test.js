import { createProgressTracker, ExportCancelledError } from './progressTracker.js';

function setUpTracker() {
  const controller = new AbortController();
  const fractions = [];
  const onProgress = (fraction) => fractions.push(fraction);
  return {
    controller,
    fractions,
    tracker: createProgressTracker({ signal: controller.signal, onProgress }),
  };
}

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(0));
afterEach(() => jest.restoreAllMocks());

test('reports a step only once its time slice has elapsed', async () => {
  const { tracker, fractions } = setUpTracker();
  await tracker.startStage({ endFraction: 0.5, stepCount: 4 });

  await tracker.completeStep();
  Date.now.mockReturnValue(50);
  await tracker.completeStep();

  expect(fractions).toEqual([0, 0.25]);
});

test('lets a waiting timer abort the export between two steps', async () => {
  const { tracker, controller } = setUpTracker();
  await tracker.startStage({ endFraction: 1, stepCount: 4 });

  setTimeout(() => controller.abort(), 0);
  Date.now.mockReturnValue(50);

  await expect(tracker.completeStep()).rejects.toThrow(ExportCancelledError);
});

test('reports nothing after the abort', async () => {
  const { tracker, controller, fractions } = setUpTracker();

  controller.abort();

  await expect(tracker.finish()).rejects.toThrow(ExportCancelledError);
  expect(fractions).toEqual([]);
});
