import { randomUUID } from 'node:crypto';

import { buildAddNeededPayload, buildUpdatePayload } from '../../src/domain/mutations/index.js';

/**
 * Returns a payload builder for each mutation type that interacts with other records. A builder
 * returns nothing when the garage has no record for it to change.
 *
 * @param listRecords Lists a collection of the client's replica in a reproducible order.
 * @param pickValue Returns a random element of an array; undefined for an empty one.
 */
export function createPayloadBuilders(listRecords, pickValue) {
  const pickId = (collection) => pickValue([...listRecords(collection), { id: null }]).id;
  const pickQuantity = () => pickValue(['0.1', '1', '2.5']);
  const pickDate = () => pickValue(['2025-01-31', '2025-09-08']);
  const pickMileage = () => pickValue([100, 150000, 151000]);

  const buildEntryValues = () => ({ date: pickDate(), mileage: pickMileage() });
  const buildPartValues = () => ({ vehicleId: pickId('vehicles'), minQty: pickQuantity() });
  const buildItemValues = () => ({
    partId: pickId('parts'),
    qty: pickQuantity(),
    status: pickValue(['needed', 'bought']),
  });
  const buildServicePartValues = () => ({
    name: 'Oil filter',
    partId: pickId('parts'),
    quantity: pickQuantity(),
    isFromStock: pickValue([true, true, false]),
    date: pickValue([null, pickDate()]),
    mileage: pickValue([null, pickMileage()]),
  });
  const buildTaskValues = () => ({
    vehicleId: pickId('vehicles'),
    repeatMonths: pickValue([null, 1]),
    repeatMileage: pickValue([null, 3000]),
    parts: [{ partId: pickId('parts'), quantity: '1' }].filter(({ partId }) => partId),
  });

  const targetRecord =
    (collection, buildPayload = ({ id }) => ({ id })) =>
    () => {
      const record = pickValue(listRecords(collection));
      return record && buildPayload(record);
    };
  const updateRecord = (collection, buildValues) =>
    targetRecord(collection, (record) => buildUpdatePayload(record, buildValues()));
  const addId = (fields) => ({ id: randomUUID(), ...fields });

  return {
    'vehicle/create': () => addId({ year: 1999, make: 'Mazda', model: 'Miata', mileage: 0 }),
    'vehicle/update': updateRecord('vehicles', () => ({
      nickname: pickValue([null, 'Blue', 'Streak']),
      mileage: pickMileage(),
    })),
    'vehicle/setMileage': targetRecord('serviceEntries', ({ id, vehicleId }) => ({
      id: vehicleId,
      mileage: pickMileage(),
      excludedServiceEntryIds: [id],
    })),
    'vehicle/delete': targetRecord('vehicles'),
    'part/create': () => addId({ name: 'Oil filter', qtyOnHand: '1', ...buildPartValues() }),
    'part/update': updateRecord('parts', buildPartValues),
    'part/moveStock': targetRecord('parts', ({ id }) =>
      addId({ partId: id, [pickValue(['count', 'delta'])]: pickQuantity() }),
    ),
    'part/import': () => ({
      onDuplicate: pickValue(['skip', 'update']),
      rows: [
        addId({
          name: 'Bolt',
          partNumber: pickValue(['a1', 'A1']),
          qtyOnHand: pickValue([null, '4']),
        }),
      ],
    }),
    'part/delete': targetRecord('parts'),
    'serviceEntry/create': targetRecord('vehicles', ({ id }) =>
      addId({
        vehicleId: id,
        title: 'Oil change',
        parts: [addId(buildServicePartValues())],
        ...buildEntryValues(),
      }),
    ),
    'serviceEntry/update': updateRecord('serviceEntries', buildEntryValues),
    'serviceEntry/delete': targetRecord('serviceEntries'),
    'servicePart/create': targetRecord('serviceEntries', ({ id }) =>
      addId({ serviceEntryId: id, ...buildServicePartValues() }),
    ),
    'servicePart/update': updateRecord('serviceParts', buildServicePartValues),
    'servicePart/delete': targetRecord('serviceParts'),
    'shoppingItem/create': () => addId({ name: 'Oil filter', ...buildItemValues() }),
    'shoppingItem/update': updateRecord('shoppingItems', buildItemValues),
    'shoppingItem/addNeeded': targetRecord('parts', (part) =>
      buildAddNeededPayload([part], listRecords('shoppingItems')),
    ),
    'shoppingItem/restock': targetRecord('shoppingItems'),
    'task/create': () => addId({ title: 'Change oil', ...buildTaskValues() }),
    'task/update': updateRecord('tasks', buildTaskValues),
    'task/complete': targetRecord('tasks', ({ id }) => ({
      id,
      date: pickDate(),
      mileage: pickValue([undefined, pickMileage()]),
      serviceEntryId: pickId('serviceEntries'),
    })),
    'task/reopen': targetRecord('tasks'),
    'task/delete': targetRecord('tasks'),
  };
}
