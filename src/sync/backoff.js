const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Capped exponential backoff. The jitter keeps a team's phones from retrying in step. */
export function getBackoffDelayMs(failureCount) {
  const ceilingMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return ceilingMs * (0.5 + Math.random() / 2);
}
