import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import { listenOnLoopback } from '../../support/listenOnLoopback.js';

const DEFAULT_POSTGRES_PORT = 5432;

/** Forwards a loopback port to the host of `targetUrl`. `url` is `targetUrl` through the proxy. */
export async function startTcpProxy(targetUrl) {
  const sockets = new Set();
  let target = new URL(targetUrl);

  const proxy = createServer({ noDelay: true }, (socket) => {
    if (!target) {
      socket.destroy();
      return;
    }
    const port = target.port || DEFAULT_POSTGRES_PORT;
    const upstream = connect({ host: target.hostname, port, noDelay: true });
    sockets.add(socket);
    pipeline(socket, upstream, socket, () => sockets.delete(socket));
  });
  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${await listenOnLoopback(proxy)}`;

  /** Drops every open connection. With `null`, new connections are dropped too. */
  function setTarget(nextTargetUrl) {
    target = nextTargetUrl && new URL(nextTargetUrl);
    sockets.forEach((socket) => socket.destroy());
  }

  function stop() {
    setTarget(null);
    return new Promise((resolve) => proxy.close(resolve));
  }

  return { url: url.href.replace(/\/$/, ''), setTarget, stop };
}
