import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../../dev/database.js';
import { getServerBinaryPath } from '../../dev/settings.js';
import { createServerProcess } from './createServerProcess.js';
import { listenOnLoopback } from './listenOnLoopback.js';
import { startSmtpCatcher } from './startSmtpCatcher.js';

async function findFreePort() {
  const probe = createServer();
  const port = await listenOnLoopback(probe);
  await new Promise((resolve) => probe.close(resolve));
  return port;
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

  const serverProcess = createServerProcess(binaryPath, {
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

  try {
    await serverProcess.start();
  } catch (error) {
    await stop();
    throw error;
  }

  const { getPid, getLog, kill, restart } = serverProcess;
  const { readMail } = smtpCatcher;
  return { apiUrl, databaseUrl, mediaDirectory, getPid, getLog, readMail, kill, restart, stop };
}
