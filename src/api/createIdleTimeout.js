/**
 * Returns a signal that aborts with `parentSignal`, or when `restart` has not been called for
 * `timeoutMs`. The caller must call `clear` when the operation ends.
 */
export function createIdleTimeout(timeoutMs, parentSignal) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  let timer = setTimeout(abort, timeoutMs);

  if (parentSignal?.aborted) abort();
  parentSignal?.addEventListener('abort', abort);

  return {
    signal: controller.signal,
    restart() {
      // axios throttles progress events, so one can arrive after `clear`.
      if (timer === null) return;
      clearTimeout(timer);
      timer = setTimeout(abort, timeoutMs);
    },
    clear() {
      clearTimeout(timer);
      timer = null;
      parentSignal?.removeEventListener('abort', abort);
    },
  };
}
