import { randomUUID } from 'node:crypto';

import { listEntriesAboveMileage } from '../../src/domain/mileage.js';
import { buildAddNeededPayload, buildUpdatePayload } from '../../src/domain/mutations/index.js';
import { SERVICE_TYPES, SHOPPING_STATUSES } from '../../src/domain/validation/index.js';

/** Random field values, with links to the records that `client` currently shows. */
function createValues(random, client) {
  const drawText = () => `Text ${random.drawInteger(1, 9999)} Ölwechsel 🏁`;
  const drawQuantity = () => String(random.drawInteger(1, 60) / 10);
  const drawMileage = () => random.drawInteger(140_000, 160_000);
  const drawDate = () => `2025-0${random.drawInteger(1, 9)}-${random.drawInteger(10, 28)}`;
  const drawList = (drawItem) => Array.from({ length: random.drawInteger(1, 3) }, drawItem);
  const drawLink = (collection) =>
    (random.drawBoolean(0.8) && random.pickItem(client.listRecords(collection))?.id) || null;

  return {
    ...random,
    drawText,
    drawQuantity,
    drawMileage,
    drawDate,
    drawList,
    drawLink,
    listRecords: (collection) => client.listRecords(collection),
    drawPart: () => ({
      id: randomUUID(),
      name: drawText(),
      partNumber: `PN-${random.drawInteger(1, 6)}`,
      qtyOnHand: drawQuantity(),
      minQty: drawQuantity(),
    }),
    drawEntry: () => ({
      id: randomUUID(),
      date: drawDate(),
      mileage: drawMileage(),
      type: random.pickItem(SERVICE_TYPES),
      title: drawText(),
    }),
    drawServicePart: () => ({
      id: randomUUID(),
      partId: drawLink('parts'),
      name: drawText(),
      quantity: drawQuantity(),
      isFromStock: random.drawBoolean(0.9),
    }),
    /** An update of a random subset of `fields`. */
    drawUpdate: (record, fields) =>
      buildUpdatePayload(
        record,
        Object.fromEntries(Object.entries(fields).filter(() => random.drawBoolean(0.7))),
      ),
  };
}

/** A generator that needs an existing record, and yields no payload when there is none. */
const withRecord = (collection, generatePayload) => (values) => {
  const record = values.pickItem(values.listRecords(collection));
  return record && generatePayload(record, values);
};

const defineUpdate = (collection, drawFields) =>
  withRecord(collection, (record, values) => values.drawUpdate(record, drawFields(values, record)));

const defineIdOnly = (collection) => withRecord(collection, ({ id }) => ({ id }));

const listForVehicle = (values, collection, id) =>
  values.listRecords(collection).filter(({ vehicleId }) => vehicleId === id);

export const PAYLOAD_GENERATORS = {
  'vehicle/create': ({ drawText, drawMileage }) => ({
    id: randomUUID(),
    year: 1999,
    make: 'Mazda',
    model: drawText(),
    mileage: drawMileage(),
  }),
  'vehicle/update': defineUpdate('vehicles', (values, { id }) => ({
    nickname: values.drawText(),
    coverPhotoId: values.pickItem(listForVehicle(values, 'photos', id))?.id,
  })),
  'vehicle/setMileage': withRecord('vehicles', ({ id }, values) => {
    const mileage = values.drawMileage();
    const entries = listEntriesAboveMileage(listForVehicle(values, 'serviceEntries', id), mileage);
    return { id, mileage, excludedServiceEntryIds: entries.map((entry) => entry.id) };
  }),
  'vehicle/delete': defineIdOnly('vehicles'),

  'part/create': ({ drawPart, drawLink }) => ({ ...drawPart(), vehicleId: drawLink('vehicles') }),
  'part/update': defineUpdate('parts', ({ drawText, drawQuantity }) => ({
    name: drawText(),
    minQty: drawQuantity(),
  })),
  'part/moveStock': withRecord('parts', ({ id }, { drawQuantity, pickItem }) => ({
    id: randomUUID(),
    partId: id,
    ...pickItem([{ count: drawQuantity() }, { delta: drawQuantity() }, { delta: '-1' }]),
  })),
  'part/import': ({ drawList, drawPart, pickItem }) => ({
    onDuplicate: pickItem(['update', 'skip']),
    rows: drawList(drawPart),
  }),
  'part/delete': defineIdOnly('parts'),

  'serviceEntry/create': withRecord('vehicles', ({ id }, values) => ({
    ...values.drawEntry(),
    vehicleId: id,
    parts: values.drawList(values.drawServicePart),
  })),
  'serviceEntry/update': defineUpdate('serviceEntries', ({ drawText, drawMileage }) => ({
    notes: drawText(),
    mileage: drawMileage(),
  })),
  'serviceEntry/import': withRecord('vehicles', ({ id }, { drawList, drawEntry }) => ({
    vehicleId: id,
    rows: drawList(drawEntry),
  })),
  'serviceEntry/delete': defineIdOnly('serviceEntries'),

  'servicePart/create': withRecord('serviceEntries', ({ id }, { drawServicePart }) => ({
    ...drawServicePart(),
    serviceEntryId: id,
  })),
  'servicePart/update': defineUpdate('serviceParts', ({ drawQuantity, drawLink }) => ({
    quantity: drawQuantity(),
    partId: drawLink('parts'),
  })),
  'servicePart/delete': defineIdOnly('serviceParts'),

  'photo/upload': withRecord('vehicles', ({ id }, values) => ({
    id: randomUUID(),
    vehicleId: id,
    serviceEntryId: values.pickItem([null, ...listForVehicle(values, 'serviceEntries', id)])?.id,
  })),
  'photo/update': defineUpdate('photos', ({ drawText }) => ({ caption: drawText() })),
  'photo/delete': defineIdOnly('photos'),

  'shoppingItem/create': ({ drawText, drawQuantity, drawLink }) => ({
    id: randomUUID(),
    name: drawText(),
    qty: drawQuantity(),
    partId: drawLink('parts'),
    assigneeId: drawLink('members'),
  }),
  'shoppingItem/update': defineUpdate('shoppingItems', ({ pickItem }) => ({
    status: pickItem(SHOPPING_STATUSES),
  })),
  'shoppingItem/addNeeded': ({ listRecords }) =>
    buildAddNeededPayload(listRecords('parts'), listRecords('shoppingItems')),
  'shoppingItem/restock': defineIdOnly('shoppingItems'),
  'shoppingItem/delete': defineIdOnly('shoppingItems'),

  'task/create': ({ drawText, drawLink, pickItem }) => ({
    id: randomUUID(),
    title: drawText(),
    vehicleId: drawLink('vehicles'),
    assigneeId: drawLink('members'),
    repeatMonths: pickItem([null, 6]),
    parts: [drawLink('parts')].filter(Boolean).map((partId) => ({ partId, quantity: '1' })),
  }),
  'task/update': defineUpdate('tasks', ({ drawText, drawDate }) => ({
    title: drawText(),
    dueDate: drawDate(),
  })),
  'task/complete': withRecord('tasks', ({ id }, { drawDate }) => ({ id, date: drawDate() })),
  'task/reopen': defineIdOnly('tasks'),
  'task/delete': defineIdOnly('tasks'),

  'checklistTemplate/create': ({ drawText, drawList }) => ({
    id: randomUUID(),
    name: drawText(),
    items: drawList(drawText),
  }),
  'checklistTemplate/update': defineUpdate('checklistTemplates', ({ drawText, drawList }) => ({
    items: drawList(drawText),
  })),
  'checklistTemplate/delete': defineIdOnly('checklistTemplates'),

  'checklistRun/create': withRecord('checklistTemplates', ({ id, name, items }, { drawLink }) => {
    const vehicleId = drawLink('vehicles');
    return vehicleId && { id: randomUUID(), vehicleId, templateId: id, name, items };
  }),
  'checklistRun/setStep': withRecord('checklistRuns', ({ id, items }, values) => ({
    id,
    index: values.drawInteger(0, items.length - 1),
    done: values.drawBoolean(0.8),
  })),
  'checklistRun/delete': defineIdOnly('checklistRuns'),
};

// Deletes are rarer than other types, so that records last long enough to be contended.
const TYPE_WEIGHTS = Object.fromEntries(
  Object.keys(PAYLOAD_GENERATORS).map((type) => [type, type.endsWith('/delete') ? 1 : 3]),
);

/** Returns a `{ type, payload }` that the user of `client` could submit now. */
export function generateMutation(random, client) {
  const type = random.pickWeighted(TYPE_WEIGHTS);
  const payload = PAYLOAD_GENERATORS[type](createValues(random, client));
  return payload ? { type, payload } : generateMutation(random, client);
}
