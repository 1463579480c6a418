import { buildPart, buildShoppingItem } from '../../../tests/support/builders.js';
import { estimateItemCost, groupShoppingItems } from './shoppingList.js';

const now = new Date('2027-03-10T12:00:00.000Z');
const items = [
  ['Fuel jug', 'bought', '2027-02-01'],
  ['Tape', 'bought', '2027-03-09'],
  ['Hub', 'ordered', '2027-01-01'],
  ['Pads', 'needed', '2027-01-01'],
  ['Rotor', 'needed', '2027-03-01'],
].map(([name, status, date]) => {
  const timestamp = `${date}T00:00:00.000Z`;
  return buildShoppingItem({ name, status, createdAt: timestamp, editedAt: timestamp });
});

function listGroupNames({ groups }) {
  return groups.map((group) => [group.status, group.items.map((item) => item.name)]);
}

test('groups by status, newest first, without items bought over a week ago', () => {
  const list = groupShoppingItems(items, { now, shouldIncludeOlder: false });

  expect(list.olderCount).toBe(1);
  expect(listGroupNames(list)).toEqual([
    ['needed', ['Rotor', 'Pads']],
    ['ordered', ['Hub']],
    ['bought', ['Tape']],
  ]);
});

test('includes older bought items on request', () => {
  const list = groupShoppingItems(items, { now, shouldIncludeOlder: true });

  expect(listGroupNames(list).at(-1)).toEqual(['bought', ['Tape', 'Fuel jug']]);
});

test('estimates a cost only from a linked part’s unit cost', () => {
  const item = buildShoppingItem({ qty: '3' });

  expect(estimateItemCost(item, buildPart({ unitCost: '32.1' }))).toBe('96.3');
  expect(estimateItemCost(item, undefined)).toBeNull();
});
