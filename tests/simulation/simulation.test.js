import { MUTATION_TYPES } from '../../src/domain/mutations/index.js';
import { PAYLOAD_GENERATORS } from './generateMutation.js';
import { runSimulation, startSimulationServer } from './runSimulation.js';

// With this many lost responses, some create is certain to be sent twice.
const LOSSY_NETWORK = { seed: 1, faultWeights: { none: 1, lostResponse: 1 } };

let server;

beforeAll(async () => {
  server = await startSimulationServer();
});

afterAll(() => server.stop());

test('every mutation type has a generator', () => {
  expect(Object.keys(PAYLOAD_GENERATORS).sort()).toEqual([...MUTATION_TYPES].sort());
});

test.each([1, 2, 3, 4, 5])('seed %i loses nothing and repeats nothing', async (seed) => {
  const { violations } = await runSimulation(server, { seed });

  expect(violations).toEqual([]);
});

test('losing every second response violates no invariant', async () => {
  const { violations } = await runSimulation(server, LOSSY_NETWORK);

  expect(violations).toEqual([]);
});

test('the same run fails when the transport drops the Idempotency-Key header', async () => {
  const options = { ...LOSSY_NETWORK, shouldDropIdempotencyKey: true };

  const { violations } = await runSimulation(server, options);

  expect(violations).toContainEqual(
    expect.stringContaining('applied and also listed as not saved'),
  );
});
