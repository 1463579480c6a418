import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

function readEnvFile(filePath) {
  return existsSync(filePath) ? parseEnv(readFileSync(filePath, 'utf8')) : {};
}

/**
 * Development settings: the environment, then .env, then the defaults in .env.example.
 * Paths are relative to the repository root, which is the working directory of every npm script.
 */
export const settings = { ...readEnvFile('.env.example'), ...readEnvFile('.env'), ...process.env };

/** Returns the path of the server binary that Cargo builds for `profile` (debug or release). */
export function getServerBinaryPath(profile = 'debug') {
  return path.resolve('server', settings.CARGO_TARGET_DIR ?? 'target', profile, 'pitcart-server');
}
