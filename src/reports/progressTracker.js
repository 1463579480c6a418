const TIME_SLICE_MS = 50;

export class ExportCancelledError extends Error {
  constructor() {
    super('The export was aborted by its signal');
    this.name = 'ExportCancelledError';
  }
}

/**
 * Divides a writer's work into stages and steps. Between steps it reports a fraction from 0 to 1,
 * yields to the event loop and throws ExportCancelledError once `signal` is aborted.
 */
export function createProgressTracker({ signal, onProgress }) {
  let fraction = 0;
  let stageEnd = 0;
  let stepSize = 0;
  let sliceStartTime = Date.now();

  async function yieldToEventLoop() {
    if (!signal.aborted) onProgress(fraction);
    // React Native runs setImmediate as a microtask; only a timer lets touches and frames through.
    await new Promise((resolve) => setTimeout(resolve, 0));
    if (signal.aborted) throw new ExportCancelledError();
    sliceStartTime = Date.now();
  }

  return {
    async startStage({ endFraction, stepCount = 1 }) {
      fraction = stageEnd;
      stageEnd = endFraction;
      stepSize = (endFraction - fraction) / Math.max(stepCount, 1);
      await yieldToEventLoop();
    },

    async completeStep() {
      fraction = Math.min(fraction + stepSize, stageEnd);
      if (Date.now() - sliceStartTime >= TIME_SLICE_MS) await yieldToEventLoop();
    },

    async finish() {
      fraction = 1;
      await yieldToEventLoop();
    },
  };
}
