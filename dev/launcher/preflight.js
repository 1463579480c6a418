import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { createDatabaseIfMissing, getDatabaseUrl } from '../database.js';
import { settings } from '../settings.js';

const PORT_SETTINGS = ['API_PORT', 'METRO_PORT', 'PREVIEW_PORT', 'SMTP_PORT', 'INBOX_PORT'];

export async function assertPortsAreFree() {
  for (const name of PORT_SETTINGS) {
    const probe = createServer();
    try {
      await once(probe.listen(Number(settings[name]), '0.0.0.0'), 'listening');
    } catch (error) {
      const reason = error.code === 'EADDRINUSE' ? 'is in use' : `is unavailable (${error.code})`;
      throw new Error(`Port ${settings[name]} ${reason}. Free it, or set ${name} in .env.`);
    }
    await once(probe.close(), 'close');
  }
}

/** Creates the development database if it is missing, and resolves to its name. */
export async function prepareDatabase() {
  const { username, host, pathname } = new URL(getDatabaseUrl());
  const databaseName = decodeURIComponent(pathname.slice(1));
  try {
    await createDatabaseIfMissing(databaseName);
  } catch (error) {
    const reason = error.message || error.code;
    throw new Error(
      `Cannot use PostgreSQL at ${host} as ${username} (${reason}). Start it, or set DATABASE_URL in .env.`,
    );
  }
  return databaseName;
}

export function buildServer() {
  const { status, error } = spawnSync('cargo', ['build', '--locked'], {
    cwd: 'server',
    stdio: 'inherit',
  });
  if (error) throw new Error(`Cannot run cargo (${error.code}). Install Rust 1.94 or later.`);
  if (status !== 0) throw new Error('The server build failed.');
}
