import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../../dev/database.js';
import { getServerBinaryPath } from '../../dev/settings.js';
import { isUrlReady, waitUntil } from '../../dev/waitUntil.js';
import { listenOnLoopback } from './listenOnLoopback.js';
import { startSmtpCatcher } from './startSmtpCatcher.js';

async function findFreePort() {
  const probe = createServer();
  const port = await listenOnLoopback(probe);
  await new Promise((resolve) => probe.close(resolve));
  return port;
}

function spawnServerProcess(binaryPath, environment) {
  const child = spawn(binaryPath, { env: { ...process.env, RUST_LOG: 'warn', ...environment } });
  const closed = new Promise((resolve) => child.once('close', resolve));
  let log = '';
  const appendToLog = (text) => (log += text);
  child.stdout.on('data', appendToLog);
  child.stderr.on('data', appendToLog);
  child.on('error', appendToLog);

  return {
    pid: child.pid,
    getLog: () => log,
    assertRunning() {
      if (child.exitCode !== null)
        throw new Error(`${binaryPath} exited with ${child.exitCode}: ${log}`);
    },
    kill() {
      child.kill('SIGKILL');
      return closed;
    },
  };
}

/**
 * Starts the real server on a free loopback port, with its own database, media directory and SMTP
 * catcher. `stop()` removes all of them. `environment` overrides the server's settings.
 */
export async function startServer({ binaryPath = getServerBinaryPath(), environment } = {}) {
  const databaseName = `pitcart_test_${randomBytes(8).toString('hex')}`;
  const databaseUrl = getDatabaseUrl(databaseName);
  await createDatabaseIfMissing(databaseName);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'pitcart-media-'));
  const smtpCatcher = await startSmtpCatcher();
  const bindAddress = `127.0.0.1:${await findFreePort()}`;
  const apiUrl = `http://${bindAddress}`;

  const serverProcess = spawnServerProcess(binaryPath, {
    BIND_ADDRESS: bindAddress,
    DATABASE_POOL_SIZE: '5',
    DATABASE_URL: databaseUrl,
    JWT_SECRET: randomBytes(32).toString('hex'),
    MAIL_FROM: 'Pitcart <pitcart@example.com>',
    MEDIA_DIRECTORY: mediaDirectory,
    PUBLIC_URL: apiUrl,
    SMTP_URL: smtpCatcher.url,
    ...environment,
  });

  async function stop() {
    await serverProcess.kill();
    await Promise.all([
      smtpCatcher.stop(),
      dropDatabase(databaseName),
      rm(mediaDirectory, { recursive: true, force: true }),
    ]);
  }

  function isHealthy() {
    serverProcess.assertRunning();
    return isUrlReady(`${apiUrl}/health`);
  }

  try {
    await waitUntil(isHealthy, { description: `${apiUrl}/health` });
  } catch (error) {
    await stop();
    throw error;
  }

  const { pid, getLog } = serverProcess;
  return { apiUrl, databaseUrl, mediaDirectory, pid, getLog, readMail: smtpCatcher.readMail, stop };
}
