// Properties of every mutation type. tests/contract checks what each one stores.

import { buildMutationSequence } from '../../../tests/support/buildMutationSequence.js';
import { buildMutation, buildPart, GARAGE_ID, USER_ID } from '../../../tests/support/builders.js';
import { createReplica, serializeReplica } from '../replica/index.js';
import { applyMutation, describeMutation, getAffectedIds, MUTATION_TYPES } from './index.js';

const CONTEXT = { userId: USER_ID, garageId: GARAGE_ID };
const TYPES_WITHOUT_TARGET = [
  'vehicle/create',
  'part/create',
  'part/import',
  'shoppingItem/create',
  'task/create',
  'checklistTemplate/create',
];

const mutations = buildMutationSequence().map(([type, payload]) => buildMutation(type, payload));

/** Returns the mutation of `type`, and the replica after the mutations before it. */
function prepareMutation(type) {
  const index = mutations.findIndex((mutation) => mutation.type === type);
  const replica = mutations
    .slice(0, index)
    .reduce((next, mutation) => applyMutation(next, mutation, CONTEXT), createReplica());
  return { mutation: mutations[index], replica };
}

test('the shared mutation sequence has every type once', () => {
  expect(mutations.map(({ type }) => type).sort()).toEqual([...MUTATION_TYPES].sort());
});

describe('applyMutation', () => {
  test.each(MUTATION_TYPES)('%s returns a changed replica and leaves its input alone', (type) => {
    const { mutation, replica } = prepareMutation(type);
    const stringifyInputs = () => JSON.stringify([mutation, serializeReplica(replica)]);
    const inputsJson = stringifyInputs();

    const next = applyMutation(replica, mutation, CONTEXT);

    expect(serializeReplica(next)).not.toEqual(serializeReplica(replica));
    expect(stringifyInputs()).toBe(inputsJson);
  });

  test.each(MUTATION_TYPES)('%s has no further effect when applied twice', (type) => {
    const { mutation, replica } = prepareMutation(type);
    const appliedOnce = applyMutation(replica, mutation, CONTEXT);

    const appliedTwice = applyMutation(appliedOnce, mutation, CONTEXT);

    expect(serializeReplica(appliedTwice)).toEqual(serializeReplica(appliedOnce));
  });

  test.each(MUTATION_TYPES.filter((type) => !TYPES_WITHOUT_TARGET.includes(type)))(
    '%s changes nothing when its target is missing',
    (type) => {
      const emptyReplica = createReplica();

      expect(applyMutation(emptyReplica, prepareMutation(type).mutation, CONTEXT)).toBe(
        emptyReplica,
      );
    },
  );

  test('throws for an unknown type', () => {
    const mutation = buildMutation('part/paint', {});

    expect(() => applyMutation(createReplica(), mutation, CONTEXT)).toThrow(
      'Unknown mutation type "part/paint"',
    );
  });
});

describe('getAffectedIds', () => {
  test.each([
    ['part/update', { id: 'part' }, ['part']],
    ['part/moveStock', { id: 'movement', partId: 'part' }, ['movement', 'part']],
    ['part/import', { rows: [{ id: 'first' }, { id: 'second' }] }, ['first', 'second']],
    ['serviceEntry/create', { id: 'entry', parts: [{ id: 'row' }] }, ['entry', 'row']],
    ['serviceEntry/import', { rows: [{ id: 'entry' }] }, ['entry']],
    ['servicePart/create', { id: 'row', serviceEntryId: 'entry' }, ['row', 'entry']],
    ['shoppingItem/addNeeded', { items: [{ id: 'item', partId: 'part' }] }, ['item']],
  ])('%s', (type, payload, expected) => {
    expect(getAffectedIds({ type, payload })).toEqual(expected);
  });
});

describe('describeMutation', () => {
  test('lists everything typed into a new entry', () => {
    const mutation = buildMutation('serviceEntry/create', {
      id: 'entry',
      title: 'Tech day',
      date: '2025-09-08',
      mileage: 150000,
      type: 'tech_prep',
      laborCost: null,
      notes: 'Belts expire in May',
      parts: [{ name: 'Oil filter', quantity: '2' }],
    });

    expect(describeMutation(mutation, createReplica())).toEqual({
      title: 'Log service: Tech day',
      fields: [
        { label: 'Title', value: 'Tech day' },
        { label: 'Date', value: 'Sep 8, 2025' },
        { label: 'Mileage', value: '150,000' },
        { label: 'Type', value: 'Tech prep' },
        { label: 'Parts', value: '2 × Oil filter' },
        { label: 'Notes', value: 'Belts expire in May' },
      ],
    });
  });

  test('names the edited record and the fields that the edit clears', () => {
    const part = buildPart({ name: 'Oil filter', brand: 'Wix' });
    const mutation = buildMutation('part/update', {
      id: part.id,
      changes: { brand: null, consumable: true },
    });

    expect(describeMutation(mutation, createReplica({ parts: [part] }))).toEqual({
      title: 'Edit part: Oil filter',
      fields: [
        { label: 'Brand', value: 'Cleared' },
        { label: 'Consumable', value: 'Yes' },
      ],
    });
  });

  test.each(MUTATION_TYPES)('%s is readable with and without its target', (type) => {
    const { mutation, replica } = prepareMutation(type);

    const descriptions = [replica, createReplica()].map((state) =>
      describeMutation(mutation, state),
    );

    expect(JSON.stringify(descriptions)).not.toMatch(/undefined|null|\[object|""|[0-9a-f]{8}-/);
  });
});
