import { COLLECTIONS, putRecords } from '../../src/domain/replica/index.js';
import { createUser, startSession } from './accounts.js';
import { commitMutation } from './commitMutation.js';
import { addMember, createGarage } from './garages.js';
import { createMediaStore } from './mediaStore.js';
import { handleRequest } from './router.js';
import { createFetch, createHttpAdapter } from './transports.js';

function createState() {
  return {
    isReachable: true,
    users: new Map(),
    sessions: [],
    garages: new Map(),
    invites: [],
    mutationLog: new Map(),
    sentMail: [],
    unusedMail: new Set(),
    media: createMediaStore(),
  };
}

function seedRecords(garage, recordsByCollection) {
  const replica = COLLECTIONS.reduce((next, collection) => {
    const records = recordsByCollection[collection] ?? [];
    return putRecords(
      next,
      collection,
      records.map((record) => ({ ...record, garageId: garage.id })),
    );
  }, garage.replica);
  garage.commitReplica(replica);
}

function seedGarage(state, { members, records = {}, name = 'Pit Crew', ...fields }) {
  const garage = createGarage(state, state.users.get(members[0].userId), { name, ...fields });
  for (const { userId, role } of members) addMember(garage, state.users.get(userId), role);
  seedRecords(garage, records);
  return garage.getGarageRecord();
}

/**
 * The routes that the app calls, in memory and without a socket. Writes run the app's own apply
 * functions and are not validated.
 */
export function createMemoryApi() {
  const state = createState();
  const closeStreams = () => state.garages.forEach((garage) => garage.closeStreams());

  return {
    httpAdapter: createHttpAdapter(state),
    fetchStream: createFetch(state),

    /** `{ kind, to, code, token }`, oldest first. */
    sentMail: state.sentMail,

    /** Creates a user with a confirmed address, and returns the sign-in response. */
    seedUser: (fields) =>
      startSession(state, createUser(state, { emailVerified: true, ...fields })),
    /** `members` is `[{ userId, role }]`; `records` holds complete records by collection. */
    seedGarage: (options) => seedGarage(state, options),
    seedRecords: (garageId, records) => seedRecords(state.garages.get(garageId), records),
    seedPhotoFile: state.media.writePhoto,

    /** `event` holds `actorId` and any other fields of an ActivityEvent. */
    seedEvent(garageId, event) {
      const garage = state.garages.get(garageId);
      const user = state.users.get(event.actorId) ?? { id: null, displayName: null };
      garage.commitReplica(garage.replica, { user, ...event });
    },

    getReplica: (garageId) => state.garages.get(garageId).replica,

    /** Commits a mutation as if another client of `userId` had just sent it. */
    submitAs(userId, garageId, type, payload) {
      const mutation = { type, payload, editedAt: new Date().toISOString() };
      commitMutation(state.garages.get(garageId), state.users.get(userId), mutation);
    },

    /** Sends a request from another session of `userId`. Resolves to `{ status, body }`. */
    requestAs(userId, method, url, body) {
      const { accessToken } = startSession(state, state.users.get(userId));
      return handleRequest(state, {
        method,
        url,
        body,
        headers: { authorization: `Bearer ${accessToken}` },
      });
    },

    /** While unreachable, `httpAdapter` and `fetchStream` fail as they do without a network. */
    setReachable(isReachable) {
      state.isReachable = isReachable;
      if (!isReachable) closeStreams();
    },

    revokeSessions() {
      state.sessions = [];
      closeStreams();
    },

    close() {
      closeStreams();
      state.media.deleteDirectory();
    },
  };
}
