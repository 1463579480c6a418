import { selectGarageData, selectIsOffline, selectOpenGarageId } from '../store/selectors.js';
import { createGarageSync } from './createGarageSync.js';
import { createSender } from './createSender.js';
import { startLiveUpdates } from './startLiveUpdates.js';

/** Decides when to send and when to pull. All garages send; only the open one pulls. */
export function createScheduler(context, { onAccessLost }) {
  const { store, signal } = context;
  const senders = new Map();
  const garageSyncs = new Map();
  let stopLiveUpdates = null;
  let hasLastPullFailed = false;

  const getOpenGarageId = () => (signal.aborted ? null : selectOpenGarageId(store.getState()));

  function getSender(garageId) {
    if (!senders.has(garageId)) {
      const onAttemptEnd = () => pullUnlessDraining(garageId);
      senders.set(garageId, createSender(context, { garageId, onAttemptEnd }));
    }
    return senders.get(garageId);
  }

  function getGarageSync(garageId) {
    if (!garageSyncs.has(garageId)) {
      const options = { garageId, onAccessLost: () => onAccessLost(garageId) };
      garageSyncs.set(garageId, createGarageSync(context, options));
    }
    return garageSyncs.get(garageId);
  }

  /** Resolves to whether a pull succeeded. */
  async function pullOpenGarage() {
    const garageId = getOpenGarageId();
    if (!garageId) return false;
    const isSuccess = await getGarageSync(garageId).pull();
    hasLastPullFailed = !isSuccess;
    return isSuccess;
  }

  /**
   * Each pull re-applies the queue, so one per acknowledgement would make a drain quadratic. No
   * change is missed, because the drain's last attempt ends with a pull.
   */
  async function pullUnlessDraining(garageId) {
    return garageId === getOpenGarageId() && !getSender(garageId).isDraining() && pullOpenGarage();
  }

  function retryAllQueues() {
    const state = store.getState();
    for (const garageId of Object.keys(state.garageData)) {
      if (selectGarageData(state, garageId).entries.length > 0) getSender(garageId).retryNow();
    }
  }

  async function pollGarage(garageId) {
    const wasOffline = selectIsOffline(store.getState());
    if ((await pullUnlessDraining(garageId)) && wasOffline) retryAllQueues();
  }

  function restartLiveUpdates() {
    stopLiveUpdates?.();
    stopLiveUpdates = null;
    const garageId = getOpenGarageId();
    const { isConnected, isForeground } = store.getState().connection;
    if (!garageId || !isConnected || !isForeground) return;
    stopLiveUpdates = startLiveUpdates(context, {
      garageId,
      onChange: () => pullUnlessDraining(garageId),
      onPoll: () => pollGarage(garageId),
      isBehind: () => hasLastPullFailed || selectIsOffline(store.getState()),
    });
  }

  return {
    getSender,
    getGarageSync,
    restartLiveUpdates,
    retryAllQueues,

    /** Resolves to whether the pull succeeded. */
    syncNow() {
      retryAllQueues();
      return pullOpenGarage();
    },

    compactCaches: () => Promise.all([...garageSyncs.values()].map((sync) => sync.compactCache())),

    stopGarageSync(garageId) {
      garageSyncs.get(garageId)?.stop();
      garageSyncs.delete(garageId);
    },

    stop() {
      stopLiveUpdates?.();
      for (const worker of [...senders.values(), ...garageSyncs.values()]) worker.stop();
    },
  };
}
