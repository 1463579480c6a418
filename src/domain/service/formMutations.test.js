import { buildServiceEntry, buildServicePart } from '../../../tests/support/builders.js';
import { buildCreateMutations, buildEditMutations } from './formMutations.js';
import { convertToPartDraft, createPartDraft } from './partDrafts.js';

test('buildCreateMutations completes tasks after the entry that they link to', () => {
  const entry = { id: 'entry', date: '2026-03-01', mileage: 1000 };

  expect(buildCreateMutations({ entry, parts: [], taskIds: ['task'] })).toEqual([
    { type: 'serviceEntry/create', payload: { ...entry, parts: [] } },
    {
      type: 'task/complete',
      payload: { id: 'task', date: '2026-03-01', mileage: 1000, serviceEntryId: 'entry' },
    },
  ]);
});

describe('buildEditMutations', () => {
  const values = { title: 'Oil', date: '2026-03-01', mileage: 1000 };
  const entry = buildServiceEntry({ id: 'entry', ...values });
  const part = buildServicePart({
    id: 'filter',
    quantity: '1',
    date: '2026-03-01',
    mileage: 1000,
    hasOwnDate: false,
    hasOwnMileage: false,
  });
  const original = { entry, parts: [part] };
  const draft = convertToPartDraft(part);

  test('returns nothing for an unchanged form', () => {
    expect(buildEditMutations(original, { entry: values, parts: [draft] })).toEqual([]);
  });

  test('a new entry date sends no change for the parts that follow it', () => {
    const edited = { entry: { ...values, date: '2026-03-05' }, parts: [draft] };

    expect(buildEditMutations(original, edited)).toEqual([
      {
        type: 'serviceEntry/update',
        payload: {
          id: 'entry',
          changes: { date: '2026-03-05' },
          previousValues: { date: '2026-03-01' },
        },
      },
    ]);
  });

  test("a part's first own date has the stored date as its previous value", () => {
    const edited = { entry: values, parts: [{ ...draft, date: '2026-02-01' }] };

    expect(buildEditMutations(original, edited)).toEqual([
      {
        type: 'servicePart/update',
        payload: {
          id: 'filter',
          changes: { date: '2026-02-01' },
          previousValues: { date: '2026-03-01' },
        },
      },
    ]);
  });

  test('a row that was removed is deleted', () => {
    expect(buildEditMutations(original, { entry: values, parts: [] })).toEqual([
      { type: 'servicePart/delete', payload: { id: 'filter' } },
    ]);
  });

  test('stored parts change before the entry, and new parts are created after it', () => {
    const parts = [createPartDraft({ id: 'washer', name: 'Washer' }), { ...draft, mileage: 900 }];

    const mutations = buildEditMutations(original, { entry: { ...values, mileage: 1100 }, parts });

    expect(mutations.map(({ type, payload }) => [type, payload.id])).toEqual([
      ['servicePart/update', 'filter'],
      ['serviceEntry/update', 'entry'],
      ['servicePart/create', 'washer'],
    ]);
  });
});
