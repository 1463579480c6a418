import { randomUUID } from 'node:crypto';

import {
  createReplica,
  listRecords,
  putRecords,
  removeRecords,
} from '../../src/domain/replica/index.js';
import { canEdit, isAdmin, isLastAdmin } from '../../src/domain/roles.js';
import { HttpError, requireFound } from './HttpError.js';
import { MemoryGarage } from './MemoryGarage.js';

export function listGaragesOf(state, user) {
  return [...state.garages.values()].filter((garage) => garage.getMember(user.id));
}

/** Returns the garage `params.id`, when the caller has `minimumRole` in it. */
export function authorizeGarage({ state, user, params }, minimumRole) {
  const garage = requireFound(state.garages.get(params.id));
  garage.requireRole(user, minimumRole);
  return garage;
}

export function createGarage(state, user, { id = randomUUID(), name, currency = 'USD' }) {
  const garage = new MemoryGarage(id);
  const createdAt = new Date().toISOString();
  garage.commitReplica(
    createReplica({ garages: [{ id, name, currency, createdBy: user.id, createdAt }] }),
  );
  state.garages.set(id, garage);
  return garage;
}

export function addMember(garage, { id, displayName, email }, role, event) {
  const joinedAt = new Date().toISOString();
  const member = { id, userId: id, garageId: garage.id, role, joinedAt, displayName, email };
  garage.commitReplica(putRecords(garage.replica, 'members', [member]), event);
}

function unassignMember(replica, userId) {
  return ['tasks', 'shoppingItems'].reduce((next, collection) => {
    const records = listRecords(next, collection).filter(({ assigneeId }) => assigneeId === userId);
    return putRecords(
      next,
      collection,
      records.map((record) => ({ ...record, assigneeId: null })),
    );
  }, replica);
}

/** A null `role` removes the member. */
export function setMemberRole(garage, user, memberId, role) {
  const member = requireFound(garage.getMember(memberId));
  if (!isAdmin(role) && isLastAdmin(garage.listMembers(), memberId)) {
    throw new HttpError(409, 'last_admin');
  }
  const replica = canEdit(role) ? garage.replica : unassignMember(garage.replica, memberId);
  const writeRecords = role ? putRecords : removeRecords;
  garage.commitReplica(writeRecords(replica, 'members', [{ ...member, role }]), {
    user,
    entity: 'member',
    entityId: memberId,
    action: role ? 'updated' : 'deleted',
    summary: role ? "changed a member's role" : 'removed a member',
  });
}

export function deleteGarage(state, garage) {
  garage.closeStreams();
  state.garages.delete(garage.id);
  state.invites = state.invites.filter(({ garageId }) => garageId !== garage.id);
}
