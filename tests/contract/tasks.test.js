import { getSuccessorId } from '../../src/domain/recurrence.js';
import { describeBackends } from './backends.js';
import { createGarageClient } from './ContractClient.js';
import { createEntry, createPart, createVehicle } from './fixtures.js';

describeBackends((backend) => {
  let client;
  let vehicle;

  beforeEach(async () => {
    client = await createGarageClient(backend);
    vehicle = await createVehicle(client, { mileage: 150000 });
  });

  const listOpenTasks = () => client.listRecords('tasks').filter((task) => !task.completedAt);

  function createTask(fields) {
    return client.createRecord('task', { title: 'Change oil', vehicleId: vehicle.id, ...fields });
  }

  function completeTask({ id }, fields) {
    return client.submitMutation('task/complete', { id, date: '2025-01-31', ...fields });
  }

  test('a task that does not repeat has no successor', async () => {
    await completeTask(await createTask());

    expect(listOpenTasks()).toEqual([]);
  });

  test('the successor copies the task and is counted from its completion', async () => {
    const part = await createPart(client);
    const fields = {
      notes: '10W-30',
      priority: 'high',
      assigneeId: client.user.id,
      repeatMonths: 1,
      repeatMileage: 3000,
      parts: [{ partId: part.id, quantity: '1.5' }],
    };

    await completeTask(await createTask(fields), { date: '2025-01-31' });

    expect(listOpenTasks()).toMatchObject([
      { ...fields, dueDate: '2025-02-28', dueMileage: 153000 },
    ]);
  });

  test('two members who complete one task create one successor', async () => {
    const editor = await client.addMember('editor');
    const task = await createTask({ repeatMonths: 1 });

    await editor.submitMutation('task/complete', { id: task.id, date: '2025-01-15' });
    await completeTask(task, { date: '2025-01-31' });

    expect(listOpenTasks()).toMatchObject([{ dueDate: '2025-02-15' }]);
    expect(client.getLatest(task).completedBy).toBe(editor.user.id);
  });

  test('logging a completed task as service counts its successor from the entry', async () => {
    const task = await createTask({ repeatMonths: 1, repeatMileage: 3000 });
    await completeTask(task);
    const { id, date, mileage } = await createEntry(client, vehicle, {
      date: '2025-02-02',
      mileage: 151000,
    });

    await completeTask(task, { date, mileage, serviceEntryId: id });

    expect(client.getLatest(task).serviceEntryId).toBe(id);
    expect(listOpenTasks()).toMatchObject([{ dueDate: '2025-03-02', dueMileage: 154000 }]);
  });

  test('reopening deletes the successor, and completing creates it again', async () => {
    const task = await createTask({ repeatMonths: 1 });
    await completeTask(task);

    await client.submitMutation('task/reopen', { id: task.id });
    expect(listOpenTasks()).toMatchObject([{ id: task.id }]);

    await completeTask(task);
    expect(listOpenTasks()).toMatchObject([{ id: getSuccessorId(task.id) }]);
  });

  test('a task with a completed successor cannot be reopened', async () => {
    const task = await createTask({ repeatMonths: 1 });
    await completeTask(task);
    await completeTask({ id: getSuccessorId(task.id) });

    await client.submitMutation(
      'task/reopen',
      { id: task.id },
      { expectedErrorCode: 'successor_completed' },
    );

    expect(listOpenTasks()).toHaveLength(1);
  });

  test('a task loses its mileage values with its vehicle', async () => {
    const task = await createTask({ dueMileage: 153000, repeatMileage: 3000 });

    await client.updateRecord('task', task, { vehicleId: null });

    expect(client.getLatest(task)).toMatchObject({ dueMileage: null, repeatMileage: null });
  });

  test('a task that was moved off a vehicle loses its entry when that vehicle is deleted', async () => {
    const task = await createTask();
    await completeTask(task, { serviceEntryId: (await createEntry(client, vehicle)).id });
    await client.updateRecord('task', task, { vehicleId: null });

    await client.deleteRecord('vehicle', vehicle);

    expect(client.getLatest(task).serviceEntryId).toBeNull();
  });

  test('a new task drops its links to deleted records', async () => {
    const part = await createPart(client);
    await client.deleteRecord('part', part);
    await client.deleteRecord('vehicle', vehicle);

    const task = await createTask({
      dueMileage: 153000,
      parts: [{ partId: part.id, quantity: '1' }],
    });

    expect(task).toMatchObject({ vehicleId: null, dueMileage: null, parts: [] });
  });

  test('a Viewer cannot be assigned', async () => {
    const viewer = await client.addMember('viewer');

    const task = await createTask({ assigneeId: viewer.user.id });

    expect(task.assigneeId).toBeNull();
  });
});
