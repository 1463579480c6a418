import { randomUUID } from 'node:crypto';

import { describeBackends } from './backends.js';
import { createGarageClient } from './ContractClient.js';
import { createEntry, createVehicle } from './fixtures.js';

describeBackends((backend) => {
  let client;
  let vehicle;
  let entry;

  beforeEach(async () => {
    client = await createGarageClient(backend);
    vehicle = await createVehicle(client);
    entry = await createEntry(client, vehicle, { date: '2025-09-08', mileage: 150000 });
  });

  function createServicePart(fields) {
    return client.createRecord('servicePart', {
      serviceEntryId: entry.id,
      name: 'Crush washer',
      quantity: '1',
      ...fields,
    });
  }

  /** Resolves to the status of each upload. */
  async function uploadPhotos(photoCount, fields) {
    const statuses = [];
    while (statuses.length < photoCount) {
      const payload = { id: randomUUID(), vehicleId: vehicle.id, ...fields };
      const { status } = await client.sendMutation(client.buildMutation('photo/upload', payload));
      statuses.push(status);
    }
    return statuses;
  }

  test('a service part follows its entry, except for a value of its own', async () => {
    const servicePart = await createServicePart({ date: '2025-09-01', mileage: 150000 });

    await client.updateRecord('serviceEntry', entry, { date: '2025-09-10', mileage: 150200 });

    expect(client.getLatest(servicePart)).toMatchObject({ date: '2025-09-01', mileage: 150200 });
  });

  test('a service part follows its entry again when its own value is cleared', async () => {
    const servicePart = await createServicePart({ date: '2025-09-01' });

    await client.updateRecord('servicePart', servicePart, { date: null });

    expect(client.getLatest(servicePart)).toMatchObject({ date: '2025-09-08', hasOwnDate: false });
  });

  test('the mileage of a service part does not raise that of the vehicle', async () => {
    await createServicePart({ mileage: 160000 });

    expect(client.getLatest(vehicle).mileage).toBe(150000);
  });

  test('deleting an entry deletes its photos and unlinks the tasks that it completed', async () => {
    const task = await client.createRecord('task', { vehicleId: vehicle.id, title: 'Change oil' });
    await client.submitMutation('task/complete', {
      id: task.id,
      date: entry.date,
      serviceEntryId: entry.id,
    });
    await client.createRecord('photo', { vehicleId: vehicle.id, serviceEntryId: entry.id });

    await client.deleteRecord('serviceEntry', entry);

    expect(client.listRecords('photos')).toEqual([]);
    expect(client.getLatest(task).serviceEntryId).toBeNull();
  });

  test('a photo of an entry that was deleted meanwhile goes to the gallery', async () => {
    await client.deleteRecord('serviceEntry', entry);

    const photo = await client.createRecord('photo', {
      vehicleId: vehicle.id,
      serviceEntryId: entry.id,
    });

    expect(photo.serviceEntryId).toBeNull();
  });

  test('imported history raises the mileage to its highest row', async () => {
    const rows = [152000, 90000].map((mileage) => ({
      id: randomUUID(),
      date: '2025-01-15',
      mileage,
      type: 'brakes',
      title: 'Pads',
      laborCost: '80.5',
    }));

    const report = await client.submitMutation('serviceEntry/import', {
      vehicleId: vehicle.id,
      rows,
    });

    expect(report).toEqual({ createdCount: 2, updatedCount: 0, skipped: [] });
    expect(client.getLatest(vehicle).mileage).toBe(152000);
  });

  test('an entry takes 10 photos, apart from the 50 of the gallery', async () => {
    const entryStatuses = await uploadPhotos(11, { serviceEntryId: entry.id });
    const galleryStatuses = await uploadPhotos(51);

    expect(entryStatuses).toEqual([...Array(10).fill(201), 422]);
    expect(galleryStatuses).toEqual([...Array(50).fill(201), 422]);
  });
});
