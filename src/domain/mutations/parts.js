import { getRecord, listRecords, putRecords } from '../replica/index.js';
import { defineCreate, defineDelete, defineUpdate } from './definitions.js';
import { describeValues, formatTitle } from './descriptions.js';
import {
  deleteRecord,
  deleteRecordsBy,
  fillDefaults,
  insertRecord,
  unlinkRecordsBy,
} from './records.js';
import { recordMovements } from './stockMovements.js';

const RESOURCE = { collection: 'parts', path: '/parts', noun: 'part' };

export const PART_DEFAULTS = {
  name: null,
  vehicleId: null,
  partNumber: null,
  brand: null,
  category: null,
  minQty: '0',
  unitCost: null,
  location: null,
  consumable: false,
  lifeMileage: null,
  lifeUnit: null,
};

/** A new part has no stock until its first count is recorded. */
export function buildPartFields(values) {
  return { ...fillDefaults(values, PART_DEFAULTS), qtyOnHand: '0', countedAt: null };
}

function createPart(replica, payload, context) {
  const { id, qtyOnHand } = payload;
  if (getRecord(replica, 'parts', id)) return replica;
  const next = insertRecord(replica, 'parts', { ...buildPartFields(payload), id }, context);
  return recordMovements(
    next,
    [{ partId: id, count: qtyOnHand ?? '0', reason: 'recount' }],
    context,
  );
}

function deletePart(replica, { id }) {
  const tasks = listRecords(replica, 'tasks')
    .filter((task) => task.parts.some(({ partId }) => partId === id))
    .map((task) => ({ ...task, parts: task.parts.filter(({ partId }) => partId !== id) }));
  let next = putRecords(replica, 'tasks', tasks);
  next = unlinkRecordsBy(next, 'serviceParts', 'partId', id);
  next = unlinkRecordsBy(next, 'shoppingItems', 'partId', id);
  next = deleteRecordsBy(next, 'stockMovements', 'partId', id);
  return deleteRecord(next, 'parts', id);
}

function isRecount(payload) {
  return payload.count !== undefined;
}

function moveStock(replica, payload, context) {
  if (getRecord(replica, 'stockMovements', payload.id)) return replica;
  const reason = isRecount(payload) ? 'recount' : 'adjustment';
  return recordMovements(replica, [{ ...payload, reason }], context);
}

export const partMutations = {
  'part/create': defineCreate(RESOURCE, createPart),
  'part/update': defineUpdate(RESOURCE),
  'part/delete': defineDelete(RESOURCE, deletePart),
  'part/moveStock': {
    apply: moveStock,
    buildRequest: ({ partId, ...body }) => ({
      method: 'POST',
      path: `/parts/${partId}/stock-movements`,
      body,
    }),
    getAffectedIds: ({ id, partId }) => [id, partId],
    describe: (payload, replica) => ({
      title: formatTitle(
        isRecount(payload) ? 'Recount' : 'Adjust stock',
        getRecord(replica, 'parts', payload.partId),
      ),
      fields: describeValues(payload, replica),
    }),
  },
};
