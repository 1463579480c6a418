// Shared steps of the apply functions. `context` is { userId, garageId, mutationId, editedAt }.

import { getRecord, listRecordsBy, putRecords, removeRecords } from '../replica/index.js';
import { canEdit } from '../roles.js';
import { areValuesEqual } from './updatePayload.js';

/** Returns the keys of `defaults`, each with its value in `values` unless that is null or absent. */
export function fillDefaults(values, defaults) {
  const fields = {};
  for (const field in defaults) fields[field] = values[field] ?? defaults[field];
  return fields;
}

/** A predicted record has a null `revision` until the server's copy replaces it. */
export function createRecord(id, fields, { garageId, userId, editedAt }) {
  return {
    ...fields,
    id,
    garageId,
    revision: null,
    createdAt: editedAt,
    updatedAt: editedAt,
    editedAt,
    editedBy: userId,
  };
}

/** `editedAt` and `editedBy` keep the later of this edit and the record's last one. */
export function editRecord(record, changes, { userId, editedAt }) {
  if (editedAt < record.editedAt) return { ...record, ...changes };
  return { ...record, ...changes, updatedAt: editedAt, editedAt, editedBy: userId };
}

/** True when an update conflicts with a later edit of its record, so the server refuses it whole. */
export function isSuperseded(
  replica,
  collection,
  { id, changes, previousValues = {} },
  { editedAt },
) {
  const record = getRecord(replica, collection, id);
  // A vehicle's mileage is derived, and derived values never conflict.
  const canConflict = (field) => collection !== 'vehicles' || field !== 'mileage';
  const hasConflict = (field) =>
    field in previousValues &&
    !areValuesEqual(record[field], previousValues[field]) &&
    !areValuesEqual(record[field], changes[field]);
  return editedAt < record.editedAt && Object.keys(changes).filter(canConflict).some(hasConflict);
}

/** Returns the record that an update changes, or undefined when it is missing or superseded. */
export function findUpdateTarget(replica, collection, payload, context) {
  const record = getRecord(replica, collection, payload.id);
  return record && !isSuperseded(replica, collection, payload, context) ? record : undefined;
}

const LINK_CHECKS = Object.entries({
  vehicleId: (replica, id) => getRecord(replica, 'vehicles', id),
  partId: (replica, id) => getRecord(replica, 'parts', id),
  serviceEntryId: (replica, id) => getRecord(replica, 'serviceEntries', id),
  coverPhotoId: (replica, id) => getRecord(replica, 'photos', id),
  templateId: (replica, id) => getRecord(replica, 'checklistTemplates', id),
  assigneeId: (replica, id) => canEdit(getRecord(replica, 'members', id)?.role),
});

/** Sets to null each link in `fields` to a deleted record, or to an assignee who cannot edit. */
export function resolveLinks(replica, fields) {
  const resolvedFields = { ...fields };
  for (const [field, isLinkValid] of LINK_CHECKS) {
    if (fields[field] && !isLinkValid(replica, fields[field])) resolvedFields[field] = null;
  }
  return resolvedFields;
}

/** Inserts a record with no side effects. An `id` that exists changes nothing. */
export function insertRecord(replica, collection, { id, ...fields }, context) {
  if (getRecord(replica, collection, id)) return replica;
  return putRecords(replica, collection, [
    createRecord(id, resolveLinks(replica, fields), context),
  ]);
}

/** Applies an update that has no side effects. */
export function updateRecord(replica, collection, payload, context) {
  const record = findUpdateTarget(replica, collection, payload, context);
  if (!record) return replica;
  const changes = resolveLinks(replica, payload.changes);
  return putRecords(replica, collection, [editRecord(record, changes, context)]);
}

export function deleteRecord(replica, collection, id) {
  const record = getRecord(replica, collection, id);
  return record ? removeRecords(replica, collection, [record]) : replica;
}

/** Mirrors ON DELETE CASCADE for the foreign key `field`. */
export function deleteRecordsBy(replica, collection, field, id) {
  return removeRecords(replica, collection, listRecordsBy(replica, collection, field, id));
}

/** Mirrors ON DELETE SET NULL for the foreign key `field`. */
export function unlinkRecordsBy(replica, collection, field, id) {
  const records = listRecordsBy(replica, collection, field, id);
  return putRecords(
    replica,
    collection,
    records.map((record) => ({ ...record, [field]: null })),
  );
}
