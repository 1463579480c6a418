import { buildPart, buildServicePart } from '../../../tests/support/builders.js';
import {
  appendMissingDrafts,
  copyPartDrafts,
  createPartDraft,
  mergePartValues,
} from './partDrafts.js';

describe('copyPartDrafts', () => {
  const filter = buildPart({ id: 'filter', name: 'Oil filter', unitCost: '9.5' });
  const copyPart = (values) =>
    copyPartDrafts([buildServicePart(values)], [filter], () => 'new-id')[0];

  test('copies quantity and position, at the current price, without the earlier details', () => {
    const draft = copyPart({
      partId: 'filter',
      name: 'Filter',
      quantity: '2',
      cost: '8',
      position: 'Front',
      notes: 'Dented',
      isFromStock: false,
      isRemoved: true,
      hasOwnDate: true,
    });

    expect(draft).toEqual({
      id: 'new-id',
      partId: 'filter',
      name: 'Oil filter',
      quantity: '2',
      cost: '9.5',
      position: 'Front',
      notes: null,
      isFromStock: true,
      isRemoved: false,
      date: null,
      mileage: null,
    });
  });

  test('keeps the name and cost of a part that is not in the inventory', () => {
    const values = { partId: null, name: 'Crush washer', cost: '0.4' };

    expect(copyPart(values)).toMatchObject(values);
  });
});

describe('mergePartValues', () => {
  const entry = { date: '2026-03-01', mileage: 1000 };

  test('only a changed value stops following the entry', () => {
    const draft = createPartDraft({ id: 'part' });

    const merged = mergePartValues(draft, { date: '2026-03-01', mileage: 0 }, entry);

    expect(merged).toMatchObject({ date: null, mileage: 0 });
  });

  test("a value that is changed back to the entry's follows it again", () => {
    const draft = createPartDraft({ id: 'part', date: '2026-02-01', mileage: 900 });

    const merged = mergePartValues(draft, { date: '2026-03-01', mileage: 900 }, entry);

    expect(merged).toMatchObject({ date: null, mileage: 900 });
  });
});

test('appendMissingDrafts keeps the rows in the form and adds no second copy of them', () => {
  const typedRow = createPartDraft({ id: 'typed', name: 'Oil', quantity: '5' });
  const washer = createPartDraft({ id: 'washer', name: 'Crush washer' });
  const copies = [createPartDraft({ id: 'copy', name: 'Oil', quantity: '4' }), washer];

  expect(appendMissingDrafts([typedRow], copies)).toEqual([typedRow, washer]);
});
