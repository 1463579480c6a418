import { describeBackends, signUp } from './backends.js';
import { createGarageClient } from './ContractClient.js';

describeBackends((backend) => {
  let admin;
  let garagePath;

  beforeEach(async () => {
    admin = await createGarageClient(backend);
    garagePath = `/garages/${admin.garageId}`;
  });

  const getStatusAndCode = ({ status, data }) => [status, data.error?.code];

  function changeRole({ user }, role) {
    return admin.http.patch(`${garagePath}/members/${user.id}`, { role });
  }

  test('the creator of a garage is its Admin', async () => {
    const { data } = await admin.http.get(garagePath);

    expect(data).toMatchObject({
      name: 'Pit Crew',
      currency: 'USD',
      role: 'admin',
      memberCount: 1,
      vehicleCount: 0,
    });
  });

  test('the last Admin of a team cannot be demoted, leave or delete the account', async () => {
    await admin.addMember('editor');

    const responses = [
      await changeRole(admin, 'editor'),
      await admin.http.delete(`${garagePath}/members/${admin.user.id}`),
      await admin.http.delete('/me'),
    ];

    expect(responses.map(getStatusAndCode)).toEqual(Array(3).fill([409, 'last_admin']));
  });

  test('an Admin can be demoted once there is another', async () => {
    await admin.addMember('admin');

    const { data } = await changeRole(admin, 'viewer');

    expect(data.role).toBe('viewer');
  });

  test('a member who becomes a Viewer is unassigned', async () => {
    const editor = await admin.addMember('editor');
    const assigneeId = editor.user.id;
    const task = await admin.createRecord('task', { title: 'Bleed brakes', assigneeId });
    const item = await admin.createRecord('shoppingItem', { name: 'Fluid', qty: '1', assigneeId });

    await changeRole(editor, 'viewer');
    await admin.pullChanges();

    expect([admin.getLatest(task).assigneeId, admin.getLatest(item).assigneeId]).toEqual([
      null,
      null,
    ]);
  });

  test('a removed member can no longer pull', async () => {
    const editor = await admin.addMember('editor');

    await admin.http.delete(`${garagePath}/members/${editor.user.id}`);

    expect(getStatusAndCode(await editor.http.get(`${garagePath}/changes`))).toEqual([
      404,
      'not_found',
    ]);
  });

  test('a deleted garage can no longer be pulled', async () => {
    await admin.http.delete(garagePath);

    expect(getStatusAndCode(await admin.http.get(`${garagePath}/changes`))).toEqual([
      404,
      'not_found',
    ]);
  });

  test('an invitation stays closed until its address is confirmed', async () => {
    await admin.http.post(`${garagePath}/invites`, { email: 'Crew@Example.com', role: 'viewer' });
    const { http } = await signUp(backend, 'crew@example.com');

    const { data: invites } = await http.get('/me/invites');
    const response = await http.post(`/invites/${invites[0].id}/accept`);

    expect(invites).toMatchObject([{ role: 'viewer', garageName: null }]);
    expect(getStatusAndCode(response)).toEqual([403, 'email_not_verified']);
  });

  test('sending or revoking an invitation advances the revision', async () => {
    const pullRevision = async () => (await admin.pullChanges()).records.garages[0].revision;
    const initialRevision = await pullRevision();

    const { data: invite } = await admin.http.post(`${garagePath}/invites`, {
      email: 'grid@example.com',
      role: 'viewer',
    });
    expect(await pullRevision()).toBe(initialRevision + 1);

    await admin.http.delete(`/invites/${invite.id}`);
    expect(await pullRevision()).toBe(initialRevision + 2);
  });

  test('a second invitation to an address replaces the first', async () => {
    await admin.http.post(`${garagePath}/invites`, { email: 'pit@example.com', role: 'viewer' });
    await admin.http.post(`${garagePath}/invites`, { email: 'pit@example.com', role: 'editor' });

    const { data: invites } = await admin.http.get(`${garagePath}/invites`);

    expect(invites).toMatchObject([
      { email: 'pit@example.com', role: 'editor', status: 'pending' },
    ]);
  });
});
