import { describeBackends } from './backends.js';
import { createGarageClient } from './ContractClient.js';
import { createVehicle } from './fixtures.js';

const CHECKLIST = { name: 'Trailer', items: ['Straps', 'Lights'] };

describeBackends((backend) => {
  let admin;
  let template;
  let run;

  beforeEach(async () => {
    admin = await createGarageClient(backend);
    template = await admin.createRecord('checklistTemplate', CHECKLIST);
    run = await startRun((await createVehicle(admin)).id);
  });

  function startRun(vehicleId) {
    return admin.createRecord('checklistRun', { ...CHECKLIST, vehicleId, templateId: template.id });
  }

  function setStep(client, index, done) {
    return client.submitMutation('checklistRun/setStep', { id: run.id, index, done });
  }

  test('a run is complete only while every step is done', async () => {
    await setStep(admin, 0, true);
    expect(admin.getLatest(run).completedAt).toBeNull();

    await setStep(admin, 1, true);
    expect(admin.getLatest(run).completedAt).toEqual(expect.any(String));

    await setStep(admin, 0, false);
    expect(admin.getLatest(run).completedAt).toBeNull();
  });

  test('each step keeps the member who ticked it first', async () => {
    const editor = await admin.addMember('editor');

    await setStep(editor, 0, true);
    await setStep(admin, 0, true);
    await setStep(admin, 1, true);

    expect(admin.getLatest(run).items).toMatchObject([
      { doneBy: editor.user.id },
      { doneBy: admin.user.id },
    ]);
  });

  test('editing a template does not change its runs', async () => {
    await admin.updateRecord('checklistTemplate', template, { name: 'Towing', items: ['Chains'] });

    expect(admin.getLatest(run)).toMatchObject({
      name: 'Trailer',
      items: [{ text: 'Straps' }, { text: 'Lights' }],
    });
  });

  test('a run can start from a template that was deleted meanwhile', async () => {
    await admin.deleteRecord('checklistTemplate', template);

    expect(await startRun(run.vehicleId)).toMatchObject({ name: 'Trailer', templateId: null });
  });
});
