import { runQuery } from '../database.js';
import { DEMO_PASSWORD, DEMO_USERS } from '../seed/logins.js';
import { seedDemoGarage } from '../seed/seedDemoGarage.js';
import { isUrlReady, waitUntil } from '../waitUntil.js';
import { urls } from './addresses.js';
import { assertPortsAreFree, buildServer, prepareDatabase } from './preflight.js';
import { startInbox } from './startInbox.js';
import { startProcesses } from './startProcesses.js';

function waitForUrl(url) {
  return waitUntil(() => isUrlReady(url), {
    description: url,
    timeoutMs: 300_000,
    intervalMs: 250,
  });
}

async function seedEmptyDatabase(databaseName, { readMail }) {
  const { rowCount } = await runQuery(databaseName, 'SELECT FROM users LIMIT 1');
  if (rowCount > 0) return;
  console.log('Creating the demo team...');
  await seedDemoGarage({ apiUrl: urls.localApi, readMail });
}

function printSummary() {
  const logins = Object.values(DEMO_USERS).map(({ role, email }) => `  ${role.padEnd(17)}${email}`);
  console.log(`
Pitcart is running. Press Ctrl-C to stop it.

  Browser preview  ${urls.preview} (the first load builds it, which takes a minute or two)
  Phone (Metro)    ${urls.metro}
  API              ${urls.lanApi}
  Mail inbox       ${urls.inbox}

Demo logins, with the password ${DEMO_PASSWORD}:

${logins.join('\n')}
`);
}

async function runDevelopmentStack() {
  await assertPortsAreFree();
  const databaseName = await prepareDatabase();
  buildServer();
  const mailbox = await startInbox();
  const processes = startProcesses();

  async function completeStartup() {
    await waitForUrl(`${urls.localApi}/health`);
    await seedEmptyDatabase(databaseName, mailbox);
    await waitForUrl(urls.preview);
    printSummary();
  }

  try {
    await Promise.race([completeStartup(), processes.exitCode]);
  } catch (error) {
    processes.stop();
    await processes.exitCode;
    throw error;
  }
  return processes.exitCode;
}

try {
  process.exit(await runDevelopmentStack());
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
