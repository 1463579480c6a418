import { streamChanged } from '../store/connectionSlice.js';
import { getBackoffDelayMs } from './backoff.js';
import { suppressError } from './concurrency.js';
import { readEventStream } from './readEventStream.js';

const POLL_INTERVAL_MS = 5000;

/**
 * Calls `onChange` when the garage may have changed, and `onPoll` every 5 s while the event stream
 * is down or `isBehind()` holds. Returns the function that stops both.
 */
export function startLiveUpdates(
  { store, api, network },
  { garageId, onChange, onPoll, isBehind },
) {
  const controller = new AbortController();
  const { signal } = controller;
  let failureCount = 0;
  let reconnectTimer = null;

  const isLive = () => store.getState().connection.isLive;

  function handleEvent() {
    if (signal.aborted) return;
    failureCount = 0;
    store.dispatch(streamChanged(true));
    onChange();
  }

  async function connectStream() {
    const target = api.getRequestTarget(`/garages/${garageId}/events`);
    const { fetchStream } = network;
    await suppressError(readEventStream({ ...target, fetchStream, signal, onEvent: handleEvent }));
    if (signal.aborted) return;

    failureCount += 1;
    reconnectTimer = setTimeout(connectStream, getBackoffDelayMs(failureCount));
    if (isLive()) {
      store.dispatch(streamChanged(false));
      // This pull also refreshes an expired token, or finds that access is gone.
      onChange();
    }
  }

  const pollTimer = setInterval(() => {
    if (!isLive() || isBehind()) onPoll();
  }, POLL_INTERVAL_MS);
  connectStream();

  return function stopLiveUpdates() {
    controller.abort();
    clearInterval(pollTimer);
    clearTimeout(reconnectTimer);
    store.dispatch(streamChanged(false));
  };
}
