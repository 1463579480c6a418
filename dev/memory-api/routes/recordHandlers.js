// `type` is a mutation type, and `collection` holds the record that it writes.

import { randomUUID } from 'node:crypto';

import { isSuperseded } from '../../../src/domain/mutations/records.js';
import { getRecord } from '../../../src/domain/replica/index.js';
import { HttpError } from '../HttpError.js';
import { handleMutation } from './handleMutation.js';

const PARENT_FIELDS = {
  garages: 'garageId',
  vehicles: 'vehicleId',
  parts: 'partId',
  serviceEntries: 'serviceEntryId',
};

function respondWithRecord(collection, status) {
  return ({ replica, payload }) => ({ status, body: getRecord(replica, collection, payload.id) });
}

export function handleCreate(type, collection, { scope = 'garages', role, checkMutation } = {}) {
  return handleMutation(type, {
    scope,
    role,
    buildPayload: ({ params, body }) => ({
      id: randomUUID(),
      ...body,
      [PARENT_FIELDS[scope]]: params.id,
    }),
    checkMutation(replica, mutation) {
      if (getRecord(replica, collection, mutation.payload.id))
        throw new HttpError(409, 'already_exists');
      checkMutation?.(replica, mutation);
    },
    buildResponse: respondWithRecord(collection, 201),
  });
}

/** Handles a mutation of the existing record `:id`. */
export function handleAction(type, collection, options) {
  return handleMutation(type, {
    scope: collection,
    buildPayload: ({ params, body }) => ({ ...body, ...params }),
    buildResponse: respondWithRecord(collection, 200),
    ...options,
  });
}

export function handleUpdate(type, collection, options) {
  return handleAction(type, collection, {
    buildPayload: ({ params, body: { previousValues, ...changes } }) => ({
      id: params.id,
      changes,
      previousValues,
    }),
    checkMutation(replica, { payload, editedAt }) {
      if (isSuperseded(replica, collection, payload, { editedAt }))
        throw new HttpError(409, 'superseded');
    },
    ...options,
  });
}

export function handleDelete(type, collection, options) {
  return handleAction(type, collection, { buildResponse: () => ({ status: 204 }), ...options });
}
