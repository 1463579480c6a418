import { createNextState } from '@reduxjs/toolkit';
import * as fc from 'fast-check';

import { buildPart, buildServiceEntry } from '../../../tests/support/builders.js';
import {
  applyChanges,
  createReplica,
  getRecord,
  listRecords,
  listRecordsBy,
  putRecords,
  removeRecords,
  serializeReplica,
} from './index.js';

const part = buildPart();
const miataEntry = buildServiceEntry({ vehicleId: 'miata' });
const civicEntry = buildServiceEntry({ vehicleId: 'civic' });
const replica = createReplica({ parts: [part], serviceEntries: [miataEntry, civicEntry] });

describe('applyChanges', () => {
  const deletions = [{ entity: 'parts', id: part.id }];

  test('removes deleted records', () => {
    expect(listRecords(applyChanges(replica, { records: {}, deletions }), 'parts')).toEqual([]);
  });

  test('keeps a record that was deleted and created again', () => {
    const next = applyChanges(replica, { records: { parts: [part] }, deletions });

    expect(getRecord(next, 'parts', part.id)).toBe(part);
  });

  test('drops every other record on a reset', () => {
    const next = applyChanges(replica, {
      isReset: true,
      records: { parts: [part] },
      deletions: [],
    });

    expect(serializeReplica(next)).toMatchObject({ parts: [part], serviceEntries: [] });
  });

  test('returns the same replica when there are no changes', () => {
    expect(applyChanges(replica, { records: { parts: [] }, deletions: [] })).toBe(replica);
  });
});

test('a write leaves the previous replica unchanged', () => {
  removeRecords(replica, 'serviceEntries', [miataEntry]);

  expect(getRecord(replica, 'serviceEntries', miataEntry.id)).toBe(miataEntry);
  expect(listRecordsBy(replica, 'serviceEntries', 'vehicleId', 'miata')).toEqual([miataEntry]);
});

test('a write keeps the identity of the lists that it does not affect', () => {
  const next = putRecords(replica, 'serviceEntries', [{ ...civicEntry, title: 'Brakes' }]);

  expect(listRecords(next, 'parts')).toBe(listRecords(replica, 'parts'));
  expect(listRecordsBy(next, 'serviceEntries', 'vehicleId', 'miata')).toBe(
    listRecordsBy(replica, 'serviceEntries', 'vehicleId', 'miata'),
  );
});

test('a null id finds no record, not the unlinked ones', () => {
  expect(getRecord(replica, 'parts', null)).toBeUndefined();
  expect(listRecordsBy(replica, 'parts', 'vehicleId', null)).toEqual([]);
});

test('a lookup by a field without an index throws', () => {
  expect(() => listRecordsBy(replica, 'parts', 'brand', 'Wix')).toThrow(
    'INDEXED_FIELDS.parts does not include "brand"',
  );
});

test('a replica can be listed inside frozen Redux state', () => {
  const state = createNextState({}, (draft) => {
    draft.replica = createReplica({ parts: [part] });
  });

  expect(listRecords(state.replica, 'parts')).toEqual([part]);
});

test('lists and indexes agree with a plain Map after any writes', () => {
  const record = fc.record({
    id: fc.nat(20).map(String),
    vehicleId: fc.constantFrom('miata', 'civic', null),
  });
  const write = fc.record({ isRemoval: fc.boolean(), records: fc.array(record) });
  const sortById = (records) => [...records].sort((left, right) => left.id - right.id);
  const property = fc.property(fc.array(write), (writes) => {
    const model = new Map();
    let next = createReplica();
    for (const { isRemoval, records } of writes) {
      next = (isRemoval ? removeRecords : putRecords)(next, 'parts', records);
      records.forEach((item) => (isRemoval ? model.delete(item.id) : model.set(item.id, item)));
    }
    const expected = sortById(model.values());
    expect(sortById(listRecords(next, 'parts'))).toEqual(expected);
    expect(sortById(listRecordsBy(next, 'parts', 'vehicleId', 'miata'))).toEqual(
      expected.filter(({ vehicleId }) => vehicleId === 'miata'),
    );
  });

  fc.assert(property, { seed: 20250908, numRuns: 300 });
});
