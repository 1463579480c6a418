import { randomBytes } from 'node:crypto';
import path from 'node:path';
import { concurrently } from 'concurrently';

import { getDatabaseUrl } from '../database.js';
import { getServerBinaryPath, settings } from '../settings.js';
import { lanAddress, urls } from './addresses.js';

function createServerCommand() {
  return {
    name: 'server',
    command: `"${getServerBinaryPath()}"`,
    env: {
      // Sessions survive a new secret: the app replaces a rejected access token with a refresh.
      JWT_SECRET: randomBytes(32).toString('hex'),
      MAIL_FROM: 'Pitcart <pitcart@example.com>',
      MEDIA_DIRECTORY: path.resolve('.data/media'),
      PUBLIC_URL: urls.lanApi,
      RUST_LOG: 'warn',
      ...settings,
      BIND_ADDRESS: `0.0.0.0:${settings.API_PORT}`,
      DATABASE_URL: getDatabaseUrl(),
      SMTP_URL: urls.smtp,
    },
  };
}

const METRO_COMMAND = {
  name: 'metro',
  command: `expo start --port ${settings.METRO_PORT}`,
  // Expo CLI shows its QR code and takes key commands only when it has the terminal.
  raw: true,
  env: {
    EXPO_PUBLIC_API_URL: urls.lanApi,
    REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
    ...settings,
  },
};

const PREVIEW_COMMAND = {
  name: 'preview',
  command: `expo start dev --localhost --port ${settings.PREVIEW_PORT}`,
  // A lazy bundle's URL cannot name a module outside the project root, as all of src/ is.
  env: { ...settings, EXPO_PUBLIC_API_URL: urls.localApi, EXPO_NO_METRO_LAZY: '1' },
};

/**
 * Starts the server and both bundlers. When one exits, or on Ctrl-C, the others are stopped and
 * `exitCode` resolves.
 */
export function startProcesses() {
  const { commands, result } = concurrently(
    [createServerCommand(), METRO_COMMAND, PREVIEW_COMMAND],
    {
      killOthersOn: ['success', 'failure'],
      successCondition: 'first',
      prefixColors: ['auto'],
    },
  );
  return {
    exitCode: result.then(
      () => 0,
      () => 1,
    ),
    stop: () => commands.forEach((command) => command.kill()),
  };
}
