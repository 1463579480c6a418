import { getRecord, putRecords, removeRecords } from '../replica/index.js';
import { defineCreate, defineDelete, defineUpdate } from './definitions.js';
import {
  createRecord,
  editRecord,
  fillDefaults,
  findUpdateTarget,
  resolveLinks,
} from './records.js';
import { recordServiceMovements } from './stockMovements.js';

const RESOURCE = { collection: 'serviceParts', path: '/service-parts', noun: 'installed part' };

export const SERVICE_PART_DEFAULTS = {
  partId: null,
  quantity: '1',
  cost: null,
  notes: null,
  position: null,
  isFromStock: true,
  isRemoved: false,
};

function buildServicePart(replica, entry, input, context) {
  const date = input.date ?? entry.date;
  const mileage = input.mileage ?? entry.mileage;
  const fields = {
    ...resolveLinks(replica, fillDefaults(input, SERVICE_PART_DEFAULTS)),
    serviceEntryId: entry.id,
    name: input.name ?? getRecord(replica, 'parts', input.partId)?.name ?? '',
    date,
    mileage,
    hasOwnDate: date !== entry.date,
    hasOwnMileage: mileage !== entry.mileage,
  };
  return createRecord(input.id, fields, context);
}

export function addServiceParts(replica, entry, inputs, context) {
  const nextParts = inputs.map((input) => buildServicePart(replica, entry, input, context));
  const next = putRecords(replica, 'serviceParts', nextParts);
  return recordServiceMovements(next, { entryId: entry.id, nextParts }, context);
}

export function removeServiceParts(replica, entryId, previousParts, context) {
  const next = removeRecords(replica, 'serviceParts', previousParts);
  return recordServiceMovements(next, { entryId, previousParts }, context);
}

/** Gives `servicePart` the date and mileage of `entry`, except where it has its own. */
export function inheritEntryValues(servicePart, entry) {
  return {
    ...servicePart,
    date: servicePart.hasOwnDate ? servicePart.date : entry.date,
    mileage: servicePart.hasOwnMileage ? servicePart.mileage : entry.mileage,
  };
}

function createServicePart(replica, payload, context) {
  const entry = getRecord(replica, 'serviceEntries', payload.serviceEntryId);
  if (!entry || getRecord(replica, 'serviceParts', payload.id)) return replica;
  return addServiceParts(replica, entry, [payload], context);
}

function updateServicePart(replica, payload, context) {
  const previousPart = findUpdateTarget(replica, 'serviceParts', payload, context);
  if (!previousPart) return replica;
  const entry = getRecord(replica, 'serviceEntries', previousPart.serviceEntryId);
  const changes = resolveLinks(replica, payload.changes);
  if (changes.date !== undefined) changes.hasOwnDate = changes.date !== null;
  if (changes.mileage !== undefined) changes.hasOwnMileage = changes.mileage !== null;
  const nextPart = inheritEntryValues(editRecord(previousPart, changes, context), entry);
  return recordServiceMovements(
    putRecords(replica, 'serviceParts', [nextPart]),
    { entryId: entry.id, previousParts: [previousPart], nextParts: [nextPart] },
    context,
  );
}

function deleteServicePart(replica, { id }, context) {
  const servicePart = getRecord(replica, 'serviceParts', id);
  if (!servicePart) return replica;
  return removeServiceParts(replica, servicePart.serviceEntryId, [servicePart], context);
}

export const servicePartMutations = {
  'servicePart/create': {
    ...defineCreate(RESOURCE, createServicePart),
    buildRequest: ({ serviceEntryId, ...body }) => ({
      method: 'POST',
      path: `/service-entries/${serviceEntryId}/parts`,
      body,
    }),
    getAffectedIds: ({ id, serviceEntryId }) => [id, serviceEntryId],
  },
  'servicePart/update': defineUpdate(RESOURCE, updateServicePart),
  'servicePart/delete': defineDelete(RESOURCE, deleteServicePart),
};
