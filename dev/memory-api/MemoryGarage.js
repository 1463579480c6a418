import { randomUUID } from 'node:crypto';

import {
  COLLECTIONS,
  createReplica,
  getRecord,
  listRecords,
  putRecords,
} from '../../src/domain/replica/index.js';
import { hasRole } from '../../src/domain/roles.js';
import { HttpError, requireFound } from './HttpError.js';

/** One garage's records, with the revisions and tombstones that `changes` needs. */
export class MemoryGarage {
  revision = 0;
  replica = createReplica();
  tombstones = [];
  appliedMutations = [];
  /** Newest first. */
  events = [];
  streams = new Set();

  constructor(id) {
    this.id = id;
  }

  getGarageRecord() {
    return getRecord(this.replica, 'garages', this.id);
  }

  getMember(userId) {
    return getRecord(this.replica, 'members', userId);
  }

  listMembers() {
    return listRecords(this.replica, 'members');
  }

  requireRole(user, minimumRole) {
    const { role } = requireFound(this.getMember(user.id));
    if (!hasRole(role, minimumRole)) throw new HttpError(403, 'forbidden');
  }

  serializeFor(user) {
    return {
      ...this.getGarageRecord(),
      role: this.getMember(user.id).role,
      memberCount: this.listMembers().length,
      vehicleCount: listRecords(this.replica, 'vehicles').filter(({ archived }) => !archived)
        .length,
    };
  }

  /** Stores `nextReplica` as the next revision, with `event` in the feed when there is one. */
  commitReplica(nextReplica, event) {
    this.revision += 1;
    // The copy counts as changed, so the garage record always carries the latest revision.
    const garageRecord = { ...getRecord(nextReplica, 'garages', this.id) };
    this.replica = COLLECTIONS.reduce(
      (replica, collection) => this.stampChanges(replica, collection),
      putRecords(nextReplica, 'garages', [garageRecord]),
    );
    if (event) this.recordEvent(event);
    for (const stream of this.streams) {
      if (this.getMember(stream.userId)) stream.sendRevision();
      else stream.close();
    }
  }

  stampChanges(nextReplica, collection) {
    const { revision, replica } = this;
    for (const { id } of listRecords(replica, collection)) {
      if (!getRecord(nextReplica, collection, id))
        this.tombstones.push({ entity: collection, id, revision });
    }
    const changedRecords = listRecords(nextReplica, collection)
      .filter((record) => record !== getRecord(replica, collection, record.id))
      .map((record) => ({ ...record, revision }));
    return putRecords(nextReplica, collection, changedRecords);
  }

  recordEvent({ user, ...event }) {
    this.events.unshift({
      id: randomUUID(),
      garageId: this.id,
      revision: this.revision,
      actorId: user.id,
      actorName: user.displayName,
      subject: null,
      vehicleId: null,
      changes: [],
      isOverwrite: false,
      isSuperseded: false,
      otherEditorId: null,
      at: new Date().toISOString(),
      ...event,
    });
  }

  listChanges(user, cursor) {
    const isNew = ({ revision }) => revision > Number(cursor ?? 0);
    return {
      cursor: String(this.revision),
      isReset: !cursor,
      serverTime: new Date().toISOString(),
      records: Object.fromEntries(
        COLLECTIONS.map((collection) => [
          collection,
          listRecords(this.replica, collection).filter(isNew),
        ]),
      ),
      deletions: cursor
        ? this.tombstones.filter(isNew).map(({ entity, id }) => ({ entity, id }))
        : [],
      appliedMutationIds: this.appliedMutations
        .filter((mutation) => mutation.userId === user.id && isNew(mutation))
        .map(({ id }) => id),
    };
  }

  closeStreams() {
    this.streams.forEach((stream) => stream.close());
  }
}
