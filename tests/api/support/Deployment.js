import { randomBytes } from 'node:crypto';

import { getAdapter } from 'axios';
import pg from 'pg';

import { waitUntil } from '../../../dev/waitUntil.js';
import { readEventStream } from '../../../src/sync/readEventStream.js';
import { startServer } from '../../support/startServer.js';
import { SyncClient } from '../../support/SyncClient.js';
import { startTcpProxy } from './startTcpProxy.js';

/** The servers, proxies and clients of one operations test. `stop` ends them in reverse order. */
export class Deployment {
  #cleanups = [];
  #jwtSecret = randomBytes(32).toString('hex');

  addCleanup(cleanup) {
    this.#cleanups.unshift(cleanup);
  }

  async stop() {
    for (const cleanup of this.#cleanups) await cleanup();
  }

  async startServer(environment) {
    const server = await startServer({
      environment: { JWT_SECRET: this.#jwtSecret, ...environment },
    });
    this.addCleanup(server.stop);
    return server;
  }

  /** Starts another instance on the database and the media directory of `server`. */
  startPeer(server, environment) {
    return this.startServer({
      DATABASE_URL: server.databaseUrl,
      MEDIA_DIRECTORY: server.mediaDirectory,
      ...environment,
    });
  }

  async startProxy(targetUrl) {
    const proxy = await startTcpProxy(targetUrl);
    this.addCleanup(proxy.stop);
    return proxy;
  }

  async connectToDatabase(connectionString) {
    const client = new pg.Client({ connectionString });
    await client.connect();
    this.addCleanup(() => client.end());
    return client;
  }

  /** Starts the app's sync runtime, signed in as the Admin of `garage`. */
  async startPhone(apiUrl, garage) {
    const phone = new SyncClient({ apiUrl, httpAdapter: getAdapter('http'), fetchStream: fetch });
    await phone.launch();
    this.addCleanup(() => phone.kill());
    await phone.enterGarage(garage.admin, garage.id);
    return phone;
  }

  /** Resolves, after the first event, to `{ revision, state }`, which follow the stream. */
  async openStream(apiUrl, garage, account = garage.admin) {
    const stream = { revision: null, state: 'open' };
    const controller = new AbortController();
    const settled = readEventStream({
      fetchStream: fetch,
      url: `${apiUrl}/garages/${garage.id}/events`,
      headers: { Authorization: `Bearer ${account.accessToken}` },
      signal: controller.signal,
      onEvent: ({ data }) => (stream.revision = JSON.parse(data).revision),
    }).then(
      () => (stream.state = 'ended'),
      () => (stream.state = 'failed'),
    );
    this.addCleanup(() => {
      controller.abort();
      return settled;
    });
    await waitUntil(() => stream.revision !== null, { description: 'the first event' });
    return stream;
  }
}
