import { existsSync } from 'node:fs';
import path from 'node:path';

import { settings } from '../../dev/settings.js';

// The headless shell has no browser interface to start, so a test takes half the CPU time.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

function findChromiumPath() {
  const directories = process.env.PATH.split(path.delimiter);
  const candidates = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = settings.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

export function getLaunchOptions() {
  // Without hinting, text has the same widths as on a phone.
  return {
    executablePath: findChromiumPath(),
    args: ['--disable-gpu', '--font-render-hinting=none'],
  };
}
