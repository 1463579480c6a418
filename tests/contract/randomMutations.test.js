import * as fc from 'fast-check';

import { describeBackends } from './backends.js';
import { createGarageClient } from './ContractClient.js';
import { createPayloadBuilders } from './randomPayloads.js';

const ROUND_COUNT = 12;
const MUTATIONS_PER_ROUND = 16;
const CONCURRENT_EDIT_ERRORS = ['not_found', 'superseded', 'successor_completed'];

/** Mutations that offline clients made from one replica, in a random order of arrival. */
function buildConcurrentMutations(client, generateValue) {
  const pickValue = (values) => values[generateValue(fc.nat) % values.length];
  const listRecords = (collection) =>
    [...client.listRecords(collection)].sort((left, right) =>
      left.createdAt.localeCompare(right.createdAt),
    );
  const builders = Object.entries(createPayloadBuilders(listRecords, pickValue));
  // Deletions are drawn half as often, so that the garage grows.
  const weightedBuilders = [...builders, ...builders.filter(([type]) => !type.endsWith('/delete'))];

  const mutations = Array.from({ length: MUTATIONS_PER_ROUND }).flatMap(() => {
    const [type, buildPayload] = pickValue(weightedBuilders);
    const payload = buildPayload();
    return payload ? client.buildMutation(type, payload) : [];
  });
  return generateValue(fc.shuffledSubarray, mutations, { minLength: mutations.length });
}

describeBackends((backend) => {
  test('stores what the app predicts for concurrent mutations in any order of arrival', async () => {
    const property = fc.asyncProperty(fc.gen(), async (generateValue) => {
      const client = await createGarageClient(backend);
      for (let round = 0; round < ROUND_COUNT; round += 1) {
        for (const mutation of buildConcurrentMutations(client, generateValue)) {
          const { error } = await client.verifyPrediction(mutation);

          expect([undefined, ...CONCURRENT_EDIT_ERRORS]).toContain(error?.code);
        }
      }
    });

    await fc.assert(property, { seed: 20250908, numRuns: 2, unbiased: true, endOnFailure: true });
  });
});
