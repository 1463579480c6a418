import { getBackoffDelayMs } from './backoff.js';

/**
 * Sends one entry at a time, and backs off while attempts fail.
 *
 * `sendEntry(entry, signal)` resolves to whether the server decided on the entry.
 * `onAttemptEnd` runs after each attempt and is expected to call `advance`.
 */
export function createLane({ findNextEntry, sendEntry, onAttemptEnd }) {
  let attempt = null;
  let retryTimer = null;
  let failureCount = 0;

  function clearRetryTimer() {
    clearTimeout(retryTimer);
    retryTimer = null;
  }

  async function advance() {
    if (attempt || retryTimer) return;
    const entry = findNextEntry();
    if (!entry) return;

    const controller = new AbortController();
    attempt = { mutationId: entry.mutation.id, controller };
    const isDecided = await sendEntry(entry, controller.signal);
    attempt = null;

    failureCount = isDecided || controller.signal.aborted ? 0 : failureCount + 1;
    if (failureCount > 0) {
      retryTimer = setTimeout(() => {
        clearRetryTimer();
        advance();
      }, getBackoffDelayMs(failureCount));
    }
    onAttemptEnd();
  }

  return {
    advance,

    /** Whether a request is in flight and the one before it, if any, got through. */
    isDraining: () => attempt !== null && failureCount === 0,

    resetBackoff() {
      clearRetryTimer();
      failureCount = 0;
    },

    cancelMutation(mutationId) {
      if (attempt?.mutationId === mutationId) attempt.controller.abort();
    },

    stop() {
      clearRetryTimer();
      attempt?.controller.abort();
    },
  };
}
