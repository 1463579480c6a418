import { buildPart, buildShoppingItem } from '../../../tests/support/builders.js';
import { buildAddNeededPayload } from './shoppingItems.js';

describe('buildAddNeededPayload', () => {
  const neededPart = buildPart({ qtyOnHand: '1', minQty: '4' });

  test('lists only needed parts', () => {
    const { items } = buildAddNeededPayload([buildPart(), neededPart], []);

    expect(items).toMatchObject([{ partId: neededPart.id }]);
  });

  test('skips a part with an open item', () => {
    const openItem = buildShoppingItem({ partId: neededPart.id, status: 'picked_up' });

    expect(buildAddNeededPayload([neededPart], [openItem])).toEqual({ items: [] });
  });

  test('derives a new id once the previous item is bought', () => {
    const [firstItem] = buildAddNeededPayload([neededPart], []).items;
    const boughtItem = buildShoppingItem({ ...firstItem, status: 'bought' });

    const [secondItem] = buildAddNeededPayload([neededPart], [boughtItem]).items;

    expect(secondItem.id).not.toBe(firstItem.id);
  });
});
