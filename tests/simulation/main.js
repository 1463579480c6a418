import { parseArgs } from 'node:util';

import { MUTATION_TYPES } from '../../src/domain/mutations/index.js';
import { runSimulation, startSimulationServer } from './runSimulation.js';

const USAGE = 'Usage: npm run test:simulation -- [--seeds <count>] [--first-seed <number>]';
const MAX_PRINTED_VIOLATIONS = 5;

function parsePositiveInteger(name, text) {
  if (/^[1-9]\d{0,8}$/.test(text)) return Number(text);
  throw new Error(`--${name} must be a positive integer, got "${text}"`);
}

function parseOptions() {
  const options = {
    seeds: { type: 'string', default: '20' },
    'first-seed': { type: 'string', default: '1' },
  };
  try {
    const { values } = parseArgs({ options });
    return Object.keys(options).map((name) => parsePositiveInteger(name, values[name]));
  } catch (error) {
    console.error(`${error.message}\n${USAGE}`);
    return process.exit(2);
  }
}

function printFailure(seed, messages) {
  console.error(`\nSeed ${seed} failed:\n${messages.slice(0, MAX_PRINTED_VIOLATIONS).join('\n')}`);
  console.error(`Rerun: npm run test:simulation -- --first-seed ${seed} --seeds 1`);
  process.exitCode = 1;
}

function printTotals(ledgers, seedCount) {
  const savedTypes = ledgers.flatMap((ledger) => [...ledger.savedTypes.values()]);
  const totals = {};
  for (const [name, count] of ledgers.flatMap((ledger) => Object.entries(ledger.eventCounts))) {
    totals[name] = (totals[name] ?? 0) + count;
  }
  console.log('\nActions and faults:', Object.fromEntries(Object.entries(totals).sort()));
  console.log(
    `${ledgers.length} of ${seedCount} seeds passed, with ${savedTypes.length} saved changes ` +
      `of ${new Set(savedTypes).size} out of ${MUTATION_TYPES.length} types.`,
  );
}

const [seedCount, firstSeed] = parseOptions();
const server = await startSimulationServer();
const passedLedgers = [];
try {
  for (let seed = firstSeed; seed < firstSeed + seedCount; seed += 1) {
    const { violations, ledger } = await runSimulation(server, { seed }).catch((error) => ({
      violations: [error.stack],
    }));
    if (violations.length > 0) printFailure(seed, violations);
    else passedLedgers.push(ledger);
    process.stdout.write('.');
  }
  printTotals(passedLedgers, seedCount);
} finally {
  await server.stop();
}
