import { execSync } from 'node:child_process';
import { createServer } from 'node:http';
import sirv from 'sirv';

import { settings } from '../../dev/settings.js';
import { listenOnLoopback } from '../../tests/support/listenOnLoopback.js';

/**
 * Makes PREVIEW_URL name a running preview: unless it is already set, exports the preview and serves
 * it. Resolves to the function that stops serving. This is also Playwright's global setup.
 */
export default async function startPreview() {
  if (process.env.PREVIEW_URL) return () => {};

  // The export logs to stderr, which leaves stdout to the caller's own output.
  const stdio = ['ignore', process.stderr, process.stderr];
  execSync('npx expo export --platform web dev', { env: settings, stdio });
  const server = createServer(sirv('dev/dist', { single: true, etag: true }));
  process.env.PREVIEW_URL = `http://127.0.0.1:${await listenOnLoopback(server)}`;
  return () => void server.close();
}
