// Each function returns a message for every violation that it finds.

import { Big } from 'big.js';

import { areValuesEqual } from '../../src/domain/mutations/updatePayload.js';
import { COLLECTIONS } from '../../src/domain/replica/index.js';

export function checkReplica(phone, serverRecords) {
  return COLLECTIONS.flatMap((collection) => {
    const expectedById = new Map(serverRecords[collection].map((record) => [record.id, record]));
    const ids = new Set([
      ...expectedById.keys(),
      ...phone.listRecords(collection).map(({ id }) => id),
    ]);
    return [...ids].flatMap((id) => {
      const [actual, expected] = [phone.getRecord(collection, id), expectedById.get(id)];
      if (areValuesEqual(actual, expected)) return [];
      return `A replica differs from the server in ${collection}: ${JSON.stringify({ actual, expected })}`;
    });
  });
}

/** Every saved change is either applied or listed under "Not saved". */
export function checkOutcomes({ ledger, phones, logRows }) {
  const rejectedEntries = phones.flatMap((phone) => phone.unsyncedEntries.rejected);
  const listedIds = new Set([
    ...ledger.retriedIds,
    ...rejectedEntries.map(({ mutation }) => mutation.id),
  ]);
  // The log knows the writes whose response a kill cut off.
  const loggedIds = logRows.filter(({ status }) => status < 300).map(({ id }) => id);
  const appliedIds = new Set([...ledger.acceptedIds, ...loggedIds]);

  return [...ledger.savedTypes].flatMap(([id, type]) => {
    if (appliedIds.has(id) && listedIds.has(id)) {
      return `Mutation ${id} (${type}) is applied and also listed as not saved`;
    }
    if (!appliedIds.has(id) && !listedIds.has(id) && !ledger.redundantIds.has(id)) {
      return `Mutation ${id} (${type}) is neither applied nor listed as not saved`;
    }
    return [];
  });
}

/** Each write has its own revision and event. A repeated or unsaved one is an event too many. */
export function checkWrites({ ledger, logRows, eventRows }) {
  const savedRows = logRows.filter(({ id }) => ledger.savedTypes.has(id));
  const savedRevisions = new Set(savedRows.map(({ revision }) => revision));
  return eventRows
    .filter(({ revision }) => !savedRevisions.has(revision))
    .map(({ revision, summary }) => `Revision ${revision} (${summary}) matches no saved mutation`);
}

const compareMovements = (first, second) =>
  Date.parse(first.occurredAt) - Date.parse(second.occurredAt) || first.revision - second.revision;

export function checkStock({ parts, stockMovements }) {
  return parts.flatMap(({ id, qtyOnHand }) => {
    const expected = stockMovements
      .filter(({ partId }) => partId === id)
      .sort(compareMovements)
      .reduce(
        (stock, { count, delta }) => (count === null ? stock.plus(delta) : Big(count)),
        Big(0),
      );
    if (expected.eq(qtyOnHand)) return [];
    return `Part ${id} has qtyOnHand ${qtyOnHand}, but its movements give ${expected}`;
  });
}

export function checkMileage({ vehicles, serviceEntries }) {
  return vehicles.flatMap(({ id, mileage, manualMileage }) => {
    const entries = serviceEntries.filter(
      (entry) => entry.vehicleId === id && !entry.isExcludedFromMileage,
    );
    const expected = Math.max(manualMileage, ...entries.map((entry) => entry.mileage));
    if (mileage === expected) return [];
    return `Vehicle ${id} has mileage ${mileage}, but its readings give ${expected}`;
  });
}
