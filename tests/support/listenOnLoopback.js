import { once } from 'node:events';

/** Starts a `net.Server` on a free loopback port and resolves to that port. */
export async function listenOnLoopback(server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return server.address().port;
}
