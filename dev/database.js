import { userInfo } from 'node:os';
import pg from 'pg';

import { settings } from './settings.js';

/** Returns DATABASE_URL with an explicit user and, when given, another `databaseName`. */
export function getDatabaseUrl(databaseName) {
  const url = new URL(settings.DATABASE_URL);
  url.username ||= settings.PGUSER ?? userInfo().username;
  if (databaseName) url.pathname = databaseName;
  return url.href;
}

export async function runQuery(databaseName, sql, values) {
  const client = new pg.Client({
    connectionString: getDatabaseUrl(databaseName),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

function runMaintenanceQuery(sql, values) {
  return runQuery('postgres', sql, values);
}

export async function createDatabaseIfMissing(databaseName) {
  const { rowCount } = await runMaintenanceQuery('SELECT FROM pg_database WHERE datname = $1', [
    databaseName,
  ]);
  if (rowCount === 0)
    await runMaintenanceQuery(`CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`);
}

export async function dropDatabase(databaseName) {
  await runMaintenanceQuery(
    `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`,
  );
}
