import { spawnSync } from 'node:child_process';

import { createDatabaseIfMissing, getDatabaseUrl } from './database.js';

// SQLx records the databases that it creates for each test in this one.
const DATABASE_NAME = 'pitcart_test';

await createDatabaseIfMissing(DATABASE_NAME);
const { status, error } = spawnSync('cargo', ['test', '--locked', ...process.argv.slice(2)], {
  cwd: 'server',
  env: { ...process.env, DATABASE_URL: getDatabaseUrl(DATABASE_NAME) },
  stdio: 'inherit',
});
if (error) throw error;
process.exitCode = status ?? 1;
