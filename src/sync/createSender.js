import { getErrorMessage } from '../domain/errorMessages.js';
import { selectGarageData, selectGarageSummary } from '../store/selectors.js';
import { createLane } from './createLane.js';
import { findNextUpload, findNextWrite } from './lanes.js';
import { sendMutation } from './sendMutation.js';

/** Drains one garage's queue through a write lane and an upload lane. */
export function createSender(context, { garageId, onAttemptEnd }) {
  const { store, queue, events, signal } = context;

  function notifyRejection({ description }, error) {
    // The loss of a whole garage has one notice of its own.
    if (!selectGarageSummary(store.getState(), garageId)) return;
    const message = `Not saved: ${description.title}. ${getErrorMessage(error)}`;
    events.emit('notice', { message, tone: 'danger' });
  }

  async function sendEntry(entry, attemptSignal) {
    const outcome = await sendMutation(context, entry, attemptSignal);
    if (!outcome || attemptSignal.aborted) return false;
    await queue.resolveEntry(entry, outcome);
    if (outcome.error) notifyRejection(entry, outcome.error);
    return true;
  }

  function listSendableEntries() {
    const state = store.getState();
    const canSend = state.connection.isConnected && !signal.aborted;
    return canSend ? selectGarageData(state, garageId).entries : [];
  }

  const lanes = [findNextWrite, findNextUpload].map((findNext) =>
    createLane({
      findNextEntry: () => findNext(listSendableEntries()),
      sendEntry,
      onAttemptEnd() {
        advance();
        onAttemptEnd();
      },
    }),
  );
  const [writeLane] = lanes;

  function advance() {
    for (const lane of lanes) lane.advance();
  }

  return {
    advance,
    isDraining: writeLane.isDraining,
    retryNow() {
      for (const lane of lanes) lane.resetBackoff();
      advance();
    },
    cancelMutation: (mutationId) => lanes.forEach((lane) => lane.cancelMutation(mutationId)),
    stop: () => lanes.forEach((lane) => lane.stop()),
  };
}
