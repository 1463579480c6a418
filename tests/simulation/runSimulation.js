import { randomBytes } from 'node:crypto';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { getAdapter } from 'axios';

import { runQuery } from '../../dev/database.js';
import { waitUntil } from '../../dev/waitUntil.js';
import { ApiError } from '../../src/api/ApiError.js';
import { StorageError } from '../../src/sync/storage/StorageError.js';
import { addMember, createGarage } from '../support/accounts.js';
import { buildMutationSequence } from '../support/buildMutationSequence.js';
import { startServer } from '../support/startServer.js';
import { ACTION_WEIGHTS, ACTIONS, saveDrafts } from './actions.js';
import { createLedger } from './createLedger.js';
import { createNetwork, FAULT_WEIGHTS } from './createNetwork.js';
import { createRandom } from './createRandom.js';
import {
  checkMileage,
  checkOutcomes,
  checkReplica,
  checkStock,
  checkWrites,
} from './invariants.js';
import { installPhoneClocks, SimulatedPhone } from './SimulatedPhone.js';

const STEP_COUNT = 60;

export async function startSimulationServer() {
  const jwtSecret = randomBytes(32).toString('hex');
  return { ...(await startServer({ environment: { JWT_SECRET: jwtSecret } })), jwtSecret };
}

async function createWorld(
  server,
  { seed, faultWeights = FAULT_WEIGHTS, shouldDropIdempotencyKey },
) {
  const garage = await createGarage(server);
  const teammates = await Promise.all(
    ['admin', 'editor'].map((role) => addMember(server, garage, { role })),
  );
  const ledger = createLedger();
  const network = createNetwork({
    server,
    ledger,
    faultWeights,
    shouldDropIdempotencyKey,
    random: createRandom(`network ${seed}`),
  });
  const httpAdapter = network.wrapAdapter(getAdapter('http'));
  const options = { apiUrl: server.apiUrl, garageId: garage.id, httpAdapter, fetchStream: fetch };
  const phones = [garage.admin, ...teammates].map(
    (member) => new SimulatedPhone({ ...options, member }),
  );
  return { server, garage, ledger, network, phones, random: createRandom(`actions ${seed}`) };
}

const runOnEachPhone = ({ phones }, action) =>
  Promise.all(phones.map((phone) => phone.runOnClock(() => action(phone))));

/** Resolves when every queue has drained and every phone has pulled after that. */
async function syncAllPhones(world) {
  async function syncPhone(phone) {
    await phone.returnToGarage().catch(ignoreReportedError);
    const wasDrained = phone.syncStatus.totalPendingCount === 0;
    return (await phone.engine.pull().catch(ignoreReportedError)) && wasDrained;
  }
  const syncOnce = async () => (await runOnEachPhone(world, syncPhone)).every(Boolean);

  await waitUntil(syncOnce, { description: 'all queues to drain' });
  await waitUntil(syncOnce, { description: 'the final pulls' });
}

/** The app shows these errors to its user, who then knows that the action did not happen. */
function ignoreReportedError(error) {
  if (!(error instanceof ApiError || error instanceof StorageError)) throw error;
}

/** Gives the garage one record of each kind, so that every mutation type has a target. */
async function populateGarage(world) {
  await runOnEachPhone(world, (phone) => phone.returnToGarage());
  const drafts = buildMutationSequence()
    .filter(([type]) => /\/(create|upload)$/.test(type))
    .map(([type, payload]) => ({ type, payload }));
  await saveDrafts({ ...world, phone: world.phones[0] }, drafts);
  await syncAllPhones(world);
}

async function runRandomStep(world) {
  const { random, network, ledger } = world;
  const phone = random.pickItem(world.phones);
  const actionName = random.pickWeighted(ACTION_WEIGHTS);
  await phone
    .runOnClock(async () => {
      await phone.returnToGarage();
      ledger.countEvent(actionName);
      await ACTIONS[actionName]({ ...world, phone });
    })
    .catch(ignoreReportedError);
  await yieldToEventLoop();
  if (random.drawBoolean(0.4)) await network.waitForRequests();
}

async function removeFaults(world) {
  world.network.setReliable(true);
  await world.network.waitForRequests();
  await runOnEachPhone(world, (phone) => {
    Object.assign(phone.faults, { storageQuota: Infinity, writesUntilKill: Infinity });
    phone.setConnected(true);
  });
}

/** Leaves each phone showing only what it has on disk. */
async function restartPhonesOffline(world) {
  await runOnEachPhone(world, async (phone) => {
    phone.device.controls.setForeground(false);
    await yieldToEventLoop();
    phone.setConnected(false);
    await phone.launch();
  });
}

async function readWriteHistory({ server, garage }) {
  const databaseName = new URL(server.databaseUrl).pathname.slice(1);
  const queryRows = async (sql) => (await runQuery(databaseName, sql, [garage.id])).rows;
  const [logRows, eventRows] = await Promise.all([
    queryRows('SELECT mutation_id AS id, revision, status FROM mutation_log WHERE garage_id = $1'),
    queryRows(
      `SELECT revision, summary FROM activity_events
       WHERE garage_id = $1 AND entity::text NOT IN ('garage', 'member', 'invite')`,
    ),
  ]);
  return { logRows, eventRows };
}

async function findViolations(world) {
  const { records } = await world.garage.api.get(`/garages/${world.garage.id}/changes`);
  const history = { ...world, ...(await readWriteHistory(world)) };
  const checkReplicas = () => world.phones.flatMap((phone) => checkReplica(phone, records));
  const violations = [
    ...checkOutcomes(history),
    ...checkWrites(history),
    ...checkStock(records),
    ...checkMileage(records),
    ...checkReplicas(),
  ];
  await restartPhonesOffline(world);
  return [...violations, ...checkReplicas().map((message) => `After a restart: ${message}`)];
}

/**
 * Runs three phones in a new garage on `server`. `options.seed` fixes the random choices, but not
 * the order in which concurrent requests finish. Resolves to `{ violations, ledger }`.
 */
export async function runSimulation(server, options) {
  const world = await createWorld(server, options);
  const uninstallPhoneClocks = installPhoneClocks();
  try {
    await populateGarage(world);
    world.network.setReliable(false);
    for (let step = 0; step < STEP_COUNT; step += 1) await runRandomStep(world);
    await removeFaults(world);
    await syncAllPhones(world);
    return { violations: await findViolations(world), ledger: world.ledger };
  } finally {
    await runOnEachPhone(world, (phone) => phone.kill());
    await world.network.waitForRequests();
    uninstallPhoneClocks();
  }
}
