import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import { getAffectedIds } from '../domain/mutations/index.js';
import { getRecord, listRecordsBy } from '../domain/replica/index.js';
import { canEdit, isAdmin } from '../domain/roles.js';
import { EMPTY_FEED } from './feedsSlice.js';
import { EMPTY_GARAGE_DATA } from './garageData.js';

export const selectOpenGarageId = (state) => state.account.openGarageId;

export const selectGarageData = (state, garageId = selectOpenGarageId(state)) =>
  state.garageData[garageId] ?? EMPTY_GARAGE_DATA;

/** The open garage as screens show it: the replica with the queue applied. */
export const selectView = (state) => selectGarageData(state).view;

export const selectFeed = (state, garageId = selectOpenGarageId(state)) =>
  state.feeds[garageId] ?? EMPTY_FEED;

/** The garage's row in the user's list, which is known before its replica is. */
export const selectGarageSummary = (state, garageId = selectOpenGarageId(state)) =>
  state.account.garages.find(({ id }) => id === garageId);

export const selectIsOffline = ({ connection }) =>
  !connection.isConnected || !connection.isReachable;

export const selectOpenGarage = createSelector(
  [
    (state) => selectGarageSummary(state),
    (state) => getRecord(selectView(state), 'garages', selectOpenGarageId(state)),
    (state) => getRecord(selectView(state), 'members', state.session.user?.id)?.role,
    (state) => selectGarageData(state).status,
  ],
  (summary, record, memberRole, status) => {
    const role = memberRole ?? summary?.role ?? null;
    // The summary is preferred because the record's revision changes with every write.
    const garage = summary ?? record ?? null;
    return { garage, role, canEdit: canEdit(role), isAdmin: isAdmin(role), status };
  },
);

/** The pending and rejected entries of all the user's garages, each list in queue order. */
export const selectUnsyncedEntries = createSelector([(state) => state.garageData], (garageData) => {
  const entries = Object.values(garageData)
    .flatMap((data) => data.entries)
    .sort((first, second) => first.sequence - second.sequence);
  return {
    pending: entries.filter(({ status }) => status === 'pending'),
    rejected: entries.filter(({ status }) => status === 'rejected'),
  };
});

const selectPendingEntries = createSelector(
  [(state) => selectGarageData(state).entries],
  (entries) => entries.filter(({ status }) => status === 'pending'),
);

const getMemoizedAffectedIds = weakMapMemoize(getAffectedIds);

export const selectPendingRecordIds = createSelector(
  [selectPendingEntries],
  (entries) => new Set(entries.flatMap(({ mutation }) => getMemoizedAffectedIds(mutation))),
);

/** Collections whose records a mutation of another record can change, as a service changes stock. */
const SIDE_EFFECT_COLLECTIONS = ['vehicles', 'parts', 'stockMovements', 'serviceParts', 'tasks'];

function hasPredictedSideEffect({ view, replica }, recordId) {
  const listEntryParts = (source) =>
    listRecordsBy(source, 'serviceParts', 'serviceEntryId', recordId);
  const differsIn = (collection) =>
    getRecord(view, collection, recordId) !== getRecord(replica, collection, recordId);
  return (
    SIDE_EFFECT_COLLECTIONS.some(differsIn) || listEntryParts(view) !== listEntryParts(replica)
  );
}

/** Whether a pending mutation changes the record, as its target or as a side effect. */
export function selectIsRecordPending(state, recordId) {
  const targetIds = selectPendingRecordIds(state);
  if (targetIds.size === 0) return false;
  return targetIds.has(recordId) || hasPredictedSideEffect(selectGarageData(state), recordId);
}

export const selectLastSyncedAt = (state) =>
  state.account.lastSyncedAt[selectOpenGarageId(state)] ?? null;

export function selectSyncStatus(state) {
  const { pending, rejected } = selectUnsyncedEntries(state);
  return {
    isOffline: selectIsOffline(state),
    isLive: state.connection.isLive,
    pendingCount: selectPendingEntries(state).length,
    totalPendingCount: pending.length,
    rejectedCount: rejected.length,
    lastSyncedAt: selectLastSyncedAt(state),
  };
}
