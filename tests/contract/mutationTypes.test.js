import { buildMutationSequence } from '../support/buildMutationSequence.js';
import { describeBackends } from './backends.js';
import { createGarageClient } from './ContractClient.js';

describeBackends((backend) => {
  let admin;

  beforeEach(async () => {
    admin = await createGarageClient(backend);
  });

  async function countFeedEvents() {
    const { data } = await admin.http.get(`/garages/${admin.garageId}/feed?limit=200`);
    return data.length;
  }

  test('stores what the app predicts for every mutation type, with one feed event each', async () => {
    const sequence = buildMutationSequence();
    const initialEventCount = await countFeedEvents();

    for (const [type, payload] of sequence) await admin.submitMutation(type, payload);

    expect(await countFeedEvents()).toBe(initialEventCount + sequence.length);
  });

  test('acknowledges a replay of every mutation type without writing again', async () => {
    for (const [type, payload] of buildMutationSequence()) {
      const mutation = admin.buildMutation(type, payload);
      const { status } = await admin.sendMutation(mutation);
      const { cursor, appliedMutationIds } = await admin.pullChanges();

      const replay = await admin.sendMutation(mutation);

      expect([type, appliedMutationIds]).toEqual([type, [mutation.id]]);
      expect([type, replay.status, (await admin.pullChanges()).cursor]).toEqual([
        type,
        status,
        cursor,
      ]);
    }
  });

  test('refuses every mutation type from a Viewer', async () => {
    const viewer = await admin.addMember('viewer');

    for (const [type, payload] of buildMutationSequence()) {
      const { status, data } = await viewer.sendMutation(viewer.buildMutation(type, payload));

      expect([type, status, data.error?.code]).toEqual([type, 403, 'forbidden']);
      await admin.submitMutation(type, payload);
    }
  });

  test('refuses only checklist template mutations from an Editor', async () => {
    const editor = await admin.addMember('editor');
    const refusals = [];

    for (const [type, payload] of buildMutationSequence()) {
      const { status } = await editor.sendMutation(editor.buildMutation(type, payload));
      if (status < 300) continue;
      refusals.push([type, status]);
      await admin.submitMutation(type, payload);
    }

    expect(refusals).toEqual([
      ['checklistTemplate/create', 403],
      ['checklistTemplate/update', 403],
      ['checklistTemplate/delete', 403],
    ]);
  });
});
