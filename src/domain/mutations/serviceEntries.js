import { getRecord, listRecordsBy, putRecords } from '../replica/index.js';
import { defineCreate, defineDelete, defineUpdate } from './definitions.js';
import { formatTitle } from './descriptions.js';
import { deletePhoto } from './photos.js';
import {
  createRecord,
  deleteRecord,
  editRecord,
  fillDefaults,
  findUpdateTarget,
  unlinkRecordsBy,
} from './records.js';
import { addServiceParts, inheritEntryValues, removeServiceParts } from './serviceParts.js';
import { refreshMileage } from './vehicles.js';

const RESOURCE = {
  collection: 'serviceEntries',
  path: '/service-entries',
  noun: 'service',
  createVerb: 'Log',
};

export const SERVICE_ENTRY_DEFAULTS = {
  date: null,
  mileage: null,
  type: 'other',
  title: null,
  notes: null,
  laborCost: null,
};

function buildEntry(vehicleId, values, context) {
  const fields = {
    ...fillDefaults(values, SERVICE_ENTRY_DEFAULTS),
    vehicleId,
    isExcludedFromMileage: false,
    createdBy: context.userId,
  };
  return createRecord(values.id, fields, context);
}

function putEntries(replica, vehicleId, entries) {
  return refreshMileage(putRecords(replica, 'serviceEntries', entries), vehicleId);
}

function createEntry(replica, payload, context) {
  const { id, vehicleId, parts = [] } = payload;
  if (!getRecord(replica, 'vehicles', vehicleId) || getRecord(replica, 'serviceEntries', id)) {
    return replica;
  }
  const entry = buildEntry(vehicleId, payload, context);
  return addServiceParts(putEntries(replica, vehicleId, [entry]), entry, parts, context);
}

function importEntries(replica, { vehicleId, rows }, context) {
  if (!getRecord(replica, 'vehicles', vehicleId)) return replica;
  const entries = rows
    .filter(({ id }) => !getRecord(replica, 'serviceEntries', id))
    .map((row) => buildEntry(vehicleId, row, context));
  return putEntries(replica, vehicleId, entries);
}

function updateEntry(replica, payload, context) {
  const previousEntry = findUpdateTarget(replica, 'serviceEntries', payload, context);
  if (!previousEntry) return replica;
  const entry = editRecord(previousEntry, payload.changes, context);
  if (entry.mileage !== previousEntry.mileage) entry.isExcludedFromMileage = false;
  const serviceParts = listRecordsBy(replica, 'serviceParts', 'serviceEntryId', entry.id).map(
    (servicePart) => inheritEntryValues(servicePart, entry),
  );
  return putEntries(putRecords(replica, 'serviceParts', serviceParts), entry.vehicleId, [entry]);
}

function deleteEntry(replica, { id }, context) {
  const entry = getRecord(replica, 'serviceEntries', id);
  if (!entry) return replica;
  const serviceParts = listRecordsBy(replica, 'serviceParts', 'serviceEntryId', id);
  let next = removeServiceParts(replica, id, serviceParts, context);
  next = listRecordsBy(next, 'photos', 'serviceEntryId', id).reduce(deletePhoto, next);
  next = unlinkRecordsBy(next, 'tasks', 'serviceEntryId', id);
  return refreshMileage(deleteRecord(next, 'serviceEntries', id), entry.vehicleId);
}

export const serviceEntryMutations = {
  'serviceEntry/create': {
    ...defineCreate(RESOURCE, createEntry),
    buildRequest: ({ vehicleId, ...body }) => ({
      method: 'POST',
      path: `/vehicles/${vehicleId}/service-entries`,
      body,
    }),
    getAffectedIds: ({ id, parts = [] }) => [id, ...parts.map((part) => part.id)],
  },
  'serviceEntry/update': defineUpdate(RESOURCE, updateEntry),
  'serviceEntry/delete': defineDelete(RESOURCE, deleteEntry),
  'serviceEntry/import': {
    apply: importEntries,
    buildRequest: ({ vehicleId, ...body }) => ({
      method: 'POST',
      path: `/vehicles/${vehicleId}/service-entries/import`,
      body,
    }),
    getAffectedIds: ({ rows }) => rows.map(({ id }) => id),
    describe: ({ vehicleId, rows }, replica) => ({
      title: formatTitle('Import service history', getRecord(replica, 'vehicles', vehicleId)),
      fields: [{ label: 'Rows', value: String(rows.length) }],
    }),
  },
};
