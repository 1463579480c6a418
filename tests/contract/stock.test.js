import { randomUUID } from 'node:crypto';

import { describeBackends } from './backends.js';
import { createGarageClient } from './ContractClient.js';
import {
  buildEntryPayload,
  buildPartRow,
  createEntry,
  createPart,
  createVehicle,
} from './fixtures.js';

describeBackends((backend) => {
  let client;
  let vehicle;

  beforeEach(async () => {
    client = await createGarageClient(backend);
    vehicle = await createVehicle(client);
  });

  const getStock = (part) => client.getLatest(part).qtyOnHand;

  function buildUseMutation(part, quantity) {
    const payload = buildEntryPayload(vehicle, { parts: [buildPartRow(part, quantity)] });
    return client.buildMutation('serviceEntry/create', payload);
  }

  /** Resolves to the service part of a new entry that uses `quantity` of `part`. */
  async function logUse(part, quantity, fields) {
    const row = buildPartRow(part, quantity, fields);
    await createEntry(client, vehicle, { parts: [row] });
    return client.getLatest(row);
  }

  test('editing a service part applies the difference in quantity', async () => {
    const part = await createPart(client, { qtyOnHand: '3' });
    const servicePart = await logUse(part, '1');
    const values = { quantity: '2', cost: '15.65', date: '2025-09-09', mileage: 150100 };

    await client.updateRecord('servicePart', servicePart, values);

    expect(client.getLatest(servicePart)).toMatchObject(values);
    expect(getStock(part)).toBe('1');
  });

  test('three uses of 0.1 leave exactly 0 of 0.3', async () => {
    const part = await createPart(client, { qtyOnHand: '0.3' });

    for (const quantity of ['0.1', '0.1', '0.1']) await logUse(part, quantity);

    expect(getStock(part)).toBe('0');
  });

  test('two rows of one entry add up, even below zero', async () => {
    const part = await createPart(client, { qtyOnHand: '3' });

    await createEntry(client, vehicle, {
      parts: [buildPartRow(part, '2'), buildPartRow(part, '3')],
    });

    expect(getStock(part)).toBe('-2');
  });

  test('deleting an entry returns its parts to stock', async () => {
    const part = await createPart(client, { qtyOnHand: '3' });
    const { serviceEntryId } = await logUse(part, '2');

    await client.deleteRecord('serviceEntry', { id: serviceEntryId });

    expect(getStock(part)).toBe('3');
  });

  test('deleting a vehicle does not return its parts to stock', async () => {
    const part = await createPart(client, { qtyOnHand: '3' });
    await logUse(part, '2');

    await client.deleteRecord('vehicle', vehicle);

    expect(getStock(part)).toBe('1');
  });

  test('relinking a service part returns stock to the old part and takes it from the new one', async () => {
    const oldPart = await createPart(client, { qtyOnHand: '3' });
    const newPart = await createPart(client, { qtyOnHand: '10' });
    const servicePart = await logUse(oldPart, '2');

    await client.updateRecord('servicePart', servicePart, { partId: newPart.id });

    expect([getStock(oldPart), getStock(newPart)]).toEqual(['3', '8']);
  });

  test('a service part takes stock only while isFromStock is set', async () => {
    const part = await createPart(client, { qtyOnHand: '3' });

    const servicePart = await logUse(part, '2', { isFromStock: false });
    expect(getStock(part)).toBe('3');

    await client.updateRecord('servicePart', servicePart, { isFromStock: true });
    expect(getStock(part)).toBe('1');
  });

  test('uses by two members add up, and an offline rename does not undo them', async () => {
    const [secondClient, offlineClient] = [
      await client.addMember('editor'),
      await client.addMember('editor'),
    ];
    const part = await createPart(client, { qtyOnHand: '10' });
    const offlineRename = offlineClient.buildUpdate('part', part, { name: 'Wix filter' });

    await client.syncMutation(buildUseMutation(part, '2'));
    await secondClient.syncMutation(buildUseMutation(part, '3'));
    await offlineClient.syncMutation(offlineRename);

    expect(offlineClient.getLatest(part)).toMatchObject({ name: 'Wix filter', qtyOnHand: '5' });
  });

  test('a use that syncs after a later recount is not taken twice', async () => {
    const offlineClient = await client.addMember('editor');
    const part = await createPart(client, { qtyOnHand: '10' });
    const offlineUse = buildUseMutation(part, '2');

    await client.submitMutation('part/moveStock', {
      id: randomUUID(),
      partId: part.id,
      count: '8',
    });
    await offlineClient.syncMutation(offlineUse);

    expect(offlineClient.getLatest(part).qtyOnHand).toBe('8');
  });

  test('a recount that syncs after a later use keeps that use', async () => {
    const part = await createPart(client, { qtyOnHand: '10' });
    const offlineRecount = client.buildMutation('part/moveStock', {
      id: randomUUID(),
      partId: part.id,
      count: '7',
    });

    await logUse(part, '2');
    await client.syncMutation(offlineRecount);

    expect(getStock(part)).toBe('5');
  });

  test('an offline entry keeps the name of a part that was deleted meanwhile', async () => {
    const part = await createPart(client, { name: 'Oil filter' });
    const offlineUse = buildUseMutation(part, '1');

    await client.deleteRecord('part', part);
    await client.syncMutation(offlineUse);

    expect(client.listRecords('serviceParts')).toMatchObject([
      { name: 'Oil filter', partId: null },
    ]);
  });

  test('a replay after a lost response gives one entry, one feed event and one use', async () => {
    const part = await createPart(client, { qtyOnHand: '3' });
    const mutation = buildUseMutation(part, '1');

    await client.sendMutation(mutation);
    await client.syncMutation(mutation);

    const { data: events } = await client.http.get(`/garages/${client.garageId}/feed`);
    expect(client.listRecords('serviceEntries')).toHaveLength(1);
    expect(events.filter(({ entity }) => entity === 'serviceEntry')).toHaveLength(1);
    expect(getStock(part)).toBe('2');
  });

  test('one form saved twice gives one entry and one use', async () => {
    const part = await createPart(client, { qtyOnHand: '3' });
    const { type, payload } = buildUseMutation(part, '1');

    await client.submitMutation(type, payload);
    await client.submitMutation(type, payload, { expectedErrorCode: 'already_exists' });

    expect(client.listRecords('serviceEntries')).toHaveLength(1);
    expect(getStock(part)).toBe('2');
  });
});
