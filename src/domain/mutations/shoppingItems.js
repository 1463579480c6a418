import { v5 as createUuidV5 } from 'uuid';

import { getRecord, listRecordsBy, putRecords } from '../replica/index.js';
import { getShortage, isPartNeeded, isShoppingItemOpen } from '../stock.js';
import {
  defineCreate,
  defineDelete,
  defineUpdate,
  describeAction,
  getOwnId,
} from './definitions.js';
import { createRecord, fillDefaults, insertRecord } from './records.js';
import { recordMovements } from './stockMovements.js';

const RESOURCE = { collection: 'shoppingItems', path: '/shopping-items', noun: 'shopping item' };

export const SHOPPING_ITEM_DEFAULTS = {
  name: null,
  partId: null,
  qty: '1',
  status: 'needed',
  assigneeId: null,
  notes: null,
  restockedAt: null,
};

/** Deterministic, so two clients that add the same needed part offline name the same item. */
function deriveItemId(partId, usedIds) {
  for (let sequenceNumber = 0; ; sequenceNumber += 1) {
    const id = createUuidV5(String(sequenceNumber), partId);
    if (!usedIds.has(id)) return id;
  }
}

/** The payload of `shoppingItem/addNeeded`: one item for each needed part with no open item. */
export function buildAddNeededPayload(parts, shoppingItems) {
  const usedIds = new Set(shoppingItems.map(({ id }) => id));
  const listedPartIds = new Set(
    shoppingItems.filter(isShoppingItemOpen).map(({ partId }) => partId),
  );
  return {
    items: parts
      .filter((part) => !listedPartIds.has(part.id) && isPartNeeded(part))
      .map((part) => ({ id: deriveItemId(part.id, usedIds), partId: part.id })),
  };
}

function createItem(replica, payload, context) {
  const item = { ...fillDefaults(payload, SHOPPING_ITEM_DEFAULTS), id: payload.id };
  return insertRecord(replica, 'shoppingItems', item, context);
}

function addNeededItems(replica, { items }, context) {
  const records = items.flatMap(({ id, partId }) => {
    const part = getRecord(replica, 'parts', partId);
    const isListed = listRecordsBy(replica, 'shoppingItems', 'partId', partId).some(
      isShoppingItemOpen,
    );
    if (!part || !isPartNeeded(part) || isListed || getRecord(replica, 'shoppingItems', id)) {
      return [];
    }
    const fields = { ...SHOPPING_ITEM_DEFAULTS, partId, name: part.name, qty: getShortage(part) };
    return createRecord(id, fields, context);
  });
  return putRecords(replica, 'shoppingItems', records);
}

function restockItem(replica, { id }, context) {
  const item = getRecord(replica, 'shoppingItems', id);
  if (!item?.partId || item.restockedAt) return replica;
  const next = putRecords(replica, 'shoppingItems', [{ ...item, restockedAt: context.editedAt }]);
  const purchase = { partId: item.partId, delta: item.qty, reason: 'purchase', sourceId: id };
  return recordMovements(next, [purchase], context);
}

export const shoppingItemMutations = {
  'shoppingItem/create': defineCreate(RESOURCE, createItem),
  'shoppingItem/update': defineUpdate(RESOURCE),
  'shoppingItem/delete': defineDelete(RESOURCE),
  'shoppingItem/addNeeded': {
    apply: addNeededItems,
    buildRequest: (body, garageId) => ({
      method: 'POST',
      path: `/garages/${garageId}/shopping-items/add-needed`,
      body,
    }),
    getAffectedIds: ({ items }) => items.map(({ id }) => id),
    describe: ({ items }) => ({
      title: 'Add needed parts to shopping',
      fields: [{ label: 'Parts', value: String(items.length) }],
    }),
  },
  'shoppingItem/restock': {
    apply: restockItem,
    buildRequest: ({ id }) => ({ method: 'POST', path: `/shopping-items/${id}/restock` }),
    getAffectedIds: getOwnId,
    describe: describeAction('Add to stock', RESOURCE),
  },
};
