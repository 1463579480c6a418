import { randomUUID } from 'node:crypto';

import { buildAddNeededPayload } from '../../src/domain/mutations/index.js';
import { describeBackends } from './backends.js';
import { createGarageClient } from './ContractClient.js';
import { buildPartRow, createEntry, createPart, createVehicle } from './fixtures.js';

describeBackends((backend) => {
  let client;

  beforeEach(async () => {
    client = await createGarageClient(backend);
  });

  test('a deleted part keeps its name in history and shopping, and leaves tasks', async () => {
    const part = await createPart(client, { name: 'Oil filter' });
    await createEntry(client, await createVehicle(client), { parts: [buildPartRow(part, '1')] });
    await client.createRecord('shoppingItem', { name: part.name, qty: '1', partId: part.id });
    await client.createRecord('task', {
      title: 'Change oil',
      parts: [{ partId: part.id, quantity: '1' }],
    });

    await client.deleteRecord('part', part);

    expect(client.listRecords('serviceParts')).toMatchObject([
      { name: 'Oil filter', partId: null },
    ]);
    expect(client.listRecords('shoppingItems')).toMatchObject([
      { name: 'Oil filter', partId: null },
    ]);
    expect(client.listRecords('tasks')).toMatchObject([{ parts: [] }]);
  });

  describe('import', () => {
    function importParts(onDuplicate, cellsByRow) {
      const rows = cellsByRow.map((cells, index) => ({
        id: randomUUID(),
        rowNumber: index + 2,
        ...cells,
      }));
      return client.submitMutation('part/import', { onDuplicate, rows });
    }

    test('updates only the cells that are filled in', async () => {
      const part = await createPart(client, {
        partNumber: 'WIX-51356',
        brand: 'Wix',
        qtyOnHand: '3',
      });

      const report = await importParts('update', [
        { name: 'Filter', partNumber: 'wix-51356', brand: null, unitCost: '8.95' },
      ]);

      expect(report).toEqual({ createdCount: 0, updatedCount: 1, skipped: [] });
      expect(client.getLatest(part)).toMatchObject({
        name: 'Filter',
        brand: 'Wix',
        unitCost: '8.95',
        qtyOnHand: '3',
      });
    });

    test('takes a quantity as a count, not as a delta', async () => {
      const part = await createPart(client, { partNumber: '0603', qtyOnHand: '3' });

      await importParts('update', [{ name: part.name, partNumber: '0603', qtyOnHand: '5' }]);

      expect(client.getLatest(part).qtyOnHand).toBe('5');
    });

    test('updates the lowest id among parts that share a number', async () => {
      const [lowerId, higherId] = [randomUUID(), randomUUID()].sort();
      await createPart(client, { id: higherId, partNumber: '0603' });
      await createPart(client, { id: lowerId, partNumber: '0603' });

      await importParts('update', [{ name: 'Resistor', partNumber: '0603' }]);

      expect(client.getLatest({ id: lowerId }).name).toBe('Resistor');
    });

    test('skips existing and repeated numbers, but no row without a number', async () => {
      await createPart(client, { partNumber: 'A1' });
      const rows = ['A1', 'B2', 'b2', null, null].map((partNumber) => ({
        name: 'Bolt',
        partNumber,
      }));

      const report = await importParts('skip', rows);

      expect(report).toMatchObject({
        createdCount: 3,
        updatedCount: 0,
        skipped: [
          { rowNumber: 2, code: 'exists' },
          { rowNumber: 4, code: 'repeated' },
        ],
      });
    });
  });

  describe('shopping', () => {
    function buildAddNeededMutation() {
      const payload = buildAddNeededPayload(
        client.listRecords('parts'),
        client.listRecords('shoppingItems'),
      );
      return client.buildMutation('shoppingItem/addNeeded', payload);
    }

    test('a needed part is added with its exact shortage', async () => {
      const part = await createPart(client, { qtyOnHand: '3.7', minQty: '5' });

      const items = await client.syncMutation(buildAddNeededMutation());

      expect(items).toMatchObject([{ partId: part.id, qty: '1.3', status: 'needed' }]);
    });

    test('adding needed parts offline does not repeat an item that was added and bought meanwhile', async () => {
      await createPart(client, { qtyOnHand: '1', minQty: '4' });
      const offlineMutation = buildAddNeededMutation();
      const [item] = await client.syncMutation(buildAddNeededMutation());
      await client.updateRecord('shoppingItem', item, { status: 'bought' });

      expect(await client.syncMutation(offlineMutation)).toEqual([]);
    });

    test('adding needed parts offline skips parts that were listed or restocked meanwhile', async () => {
      const listedPart = await createPart(client, { qtyOnHand: '1', minQty: '4' });
      const restockedPart = await createPart(client, { qtyOnHand: '1', minQty: '4' });
      const offlineMutation = buildAddNeededMutation();
      await client.createRecord('shoppingItem', {
        name: 'Filter',
        qty: '1',
        partId: listedPart.id,
      });
      await client.submitMutation('part/moveStock', {
        id: randomUUID(),
        partId: restockedPart.id,
        delta: '3',
      });

      expect(await client.syncMutation(offlineMutation)).toEqual([]);
    });

    test('an item adds its quantity to stock at most once', async () => {
      const part = await createPart(client, { qtyOnHand: '1' });
      const { id } = await client.createRecord('shoppingItem', {
        name: part.name,
        qty: '3',
        partId: part.id,
        status: 'bought',
      });

      await client.submitMutation('shoppingItem/restock', { id });
      await client.submitMutation('shoppingItem/restock', { id });

      expect(client.getLatest(part).qtyOnHand).toBe('4');
    });

    test('an unlinked item is not marked as restocked', async () => {
      const item = await client.createRecord('shoppingItem', { name: 'Zip ties', qty: '1' });

      await client.submitMutation('shoppingItem/restock', { id: item.id });

      expect(client.getLatest(item).restockedAt).toBeNull();
    });
  });
});
