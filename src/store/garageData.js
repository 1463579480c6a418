import { createAction, prepareAutoBatched } from '@reduxjs/toolkit';

import { applyMutation } from '../domain/mutations/index.js';
import { applyChanges, createReplica } from '../domain/replica/index.js';
import { garageRemoved } from './accountSlice.js';

/**
 * @typedef {object} QueueEntry
 * @property {{ id: string, type: string, payload: object, editedAt: string }} mutation
 * @property {string} userId
 * @property {string} garageId
 * @property {number} sequence Position in the user's queue.
 * @property {'pending' | 'acknowledged' | 'rejected'} status
 * @property {{ title: string, fields: { label: string, value: string }[] }} description
 * @property {{ code: string }} [error] Why the entry was rejected.
 */

export const cacheLoaded = createAction('garageData/cacheLoaded');
export const changesPulled = createAction('garageData/changesPulled');
export const pullFailed = createAction('garageData/pullFailed');
// Subscribers are notified at the next frame, so a form that closes on save does not render first.
export const entriesQueued = createAction('garageData/entriesQueued', prepareAutoBatched());
export const entryResolved = createAction('garageData/entryResolved');
export const entriesRemoved = createAction('garageData/entriesRemoved');

const EMPTY_REPLICA = createReplica();

/** Invariant: `view` is `replica` with every entry that is not rejected applied in order. */
export const EMPTY_GARAGE_DATA = {
  status: 'loading',
  cursor: null,
  replica: EMPTY_REPLICA,
  entries: [],
  view: EMPTY_REPLICA,
};

function applyEntry(view, { mutation, userId, garageId, status }) {
  if (status === 'rejected') return view;
  try {
    return applyMutation(view, mutation, { userId, garageId });
  } catch (error) {
    // The entry is on disk, so rethrowing would crash every launch. The server still decides on it.
    console.warn(`Applying mutation ${mutation.id} of type ${mutation.type} failed`, error);
    return view;
  }
}

const rebaseView = (data) => ({ ...data, view: data.entries.reduce(applyEntry, data.replica) });

function omitEntries(entries, mutationIds) {
  const omittedIds = new Set(mutationIds);
  return omittedIds.size ? entries.filter(({ mutation }) => !omittedIds.has(mutation.id)) : entries;
}

const CASE_REDUCERS = {
  [cacheLoaded.type](data, { replica, cursor, settledIds }) {
    const entries = omitEntries(data.entries, settledIds);
    return rebaseView({ status: 'ready', cursor, replica, entries });
  },

  [changesPulled.type](data, { changes, settledIds }) {
    const replica = applyChanges(data.replica, changes);
    const entries = omitEntries(data.entries, settledIds);
    return rebaseView({ status: 'ready', cursor: changes.cursor, replica, entries });
  },

  [pullFailed.type]: (data) => (data.status === 'loading' ? { ...data, status: 'error' } : data),

  [entriesQueued.type]: (data, { entries }) => ({
    ...data,
    entries: [...data.entries, ...entries],
    view: entries.reduce(applyEntry, data.view),
  }),

  [entryResolved.type](data, { entry }) {
    const entries = data.entries.map((other) =>
      other.mutation.id === entry.mutation.id ? entry : other,
    );
    return entry.status === 'rejected' ? rebaseView({ ...data, entries }) : { ...data, entries };
  },

  [entriesRemoved.type]: (data, { mutationIds }) =>
    rebaseView({ ...data, entries: omitEntries(data.entries, mutationIds) }),

  [garageRemoved.type]: ({ entries }) => rebaseView({ ...EMPTY_GARAGE_DATA, entries }),
};

/**
 * Replica, queue and view by garage id. A plain reducer, because createSlice would have Immer
 * traverse and freeze tens of thousands of records.
 */
export function reduceGarageData(state = {}, { type, payload }) {
  const reduceCase = CASE_REDUCERS[type];
  if (!reduceCase) return state;
  const data = state[payload.garageId] ?? EMPTY_GARAGE_DATA;
  const nextData = reduceCase(data, payload);
  return nextData === data ? state : { ...state, [payload.garageId]: nextData };
}
