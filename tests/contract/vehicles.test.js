import { describeBackends } from './backends.js';
import { createGarageClient } from './ContractClient.js';
import { buildPartRow, createEntry, createPart, createVehicle } from './fixtures.js';

describeBackends((backend) => {
  let client;
  let vehicle;

  beforeEach(async () => {
    client = await createGarageClient(backend);
    vehicle = await createVehicle(client, { mileage: 150000 });
  });

  const getMileage = () => client.getLatest(vehicle).mileage;

  function buildReading(mileage, excludedServiceEntryIds = []) {
    return client.buildMutation('vehicle/setMileage', {
      id: vehicle.id,
      mileage,
      excludedServiceEntryIds,
    });
  }

  test('a back-dated entry does not lower the mileage', async () => {
    await createEntry(client, vehicle, { mileage: 120000 });

    expect(getMileage()).toBe(150000);
  });

  test('the mileage follows an entry that is corrected and then deleted', async () => {
    const entry = await createEntry(client, vehicle, { mileage: 510000 });
    expect(getMileage()).toBe(510000);

    await client.updateRecord('serviceEntry', entry, { mileage: 151000 });
    expect(getMileage()).toBe(151000);

    await client.deleteRecord('serviceEntry', entry);
    expect(getMileage()).toBe(150000);
  });

  test('entries from before an odometer replacement no longer count', async () => {
    const oldEntry = await createEntry(client, vehicle, { mileage: 150000 });
    await client.syncMutation(buildReading(100, [oldEntry.id]));
    const newEntry = await createEntry(client, vehicle, { mileage: 5100 });

    await client.updateRecord('serviceEntry', newEntry, { mileage: 510 });

    expect(getMileage()).toBe(510);
  });

  test('an excluded entry counts again once its mileage is edited', async () => {
    const entry = await createEntry(client, vehicle, { mileage: 150000 });
    await client.syncMutation(buildReading(100, [entry.id]));

    await client.updateRecord('serviceEntry', entry, { mileage: 150 });

    expect(getMileage()).toBe(150);
  });

  test('a reading that syncs after a later one is ignored', async () => {
    const offlineReading = buildReading(150900);

    await client.syncMutation(buildReading(150500));
    await client.syncMutation(offlineReading);

    expect(getMileage()).toBe(150500);
  });

  test('an outdated mileage does not make the rest of an edit conflict', async () => {
    const offlineEdit = client.buildUpdate('vehicle', vehicle, {
      nickname: 'Blue',
      mileage: 150100,
    });

    await client.updateRecord('vehicle', vehicle, { trim: 'LS', mileage: 150500 });
    await client.syncMutation(offlineEdit);

    expect(client.getLatest(vehicle)).toMatchObject({
      nickname: 'Blue',
      trim: 'LS',
      mileage: 150500,
    });
  });

  test('an edit that conflicts with a later one is refused whole', async () => {
    const offlineEdit = client.buildUpdate('vehicle', vehicle, { nickname: 'Blue', trim: 'LS' });

    await client.updateRecord('vehicle', vehicle, { nickname: 'Streak' });
    await client.syncMutation(offlineEdit, { expectedErrorCode: 'superseded' });

    expect(client.getLatest(vehicle)).toMatchObject({ nickname: 'Streak', trim: null });
  });

  test('specs keep their order, also with numeric names', async () => {
    const values = {
      specs: { Oil: '10W-30', 2024: 'New cage', Engine: '' },
      specOrder: ['Oil', '2024', 'Engine'],
    };

    await client.updateRecord('vehicle', vehicle, values);

    expect(client.getLatest(vehicle)).toMatchObject(values);
  });

  test('deleting a vehicle deletes its records and unlinks its parts', async () => {
    const vehicleId = vehicle.id;
    const part = await createPart(client, { vehicleId });
    const checklist = { name: 'Trailer', items: ['Straps'] };
    const template = await client.createRecord('checklistTemplate', checklist);
    await createEntry(client, vehicle, { parts: [buildPartRow(part, '1')] });
    await client.createRecord('photo', { vehicleId });
    await client.createRecord('task', { vehicleId, title: 'Bleed brakes' });
    await client.createRecord('checklistRun', { ...checklist, vehicleId, templateId: template.id });

    await client.deleteRecord('vehicle', vehicle);

    const collections = ['serviceEntries', 'serviceParts', 'photos', 'tasks', 'checklistRuns'];
    expect(collections.flatMap((collection) => client.listRecords(collection))).toEqual([]);
    expect(client.getLatest(part).vehicleId).toBeNull();
  });

  test('deleting the cover photo clears coverPhotoId', async () => {
    const photo = await client.createRecord('photo', { vehicleId: vehicle.id, caption: 'Grid' });
    await client.updateRecord('vehicle', vehicle, { coverPhotoId: photo.id });

    await client.deleteRecord('photo', photo);

    expect(client.getLatest(vehicle).coverPhotoId).toBeNull();
  });
});
