import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import { listenOnLoopback } from '../../tests/support/listenOnLoopback.js';

/**
 * Starts a TCP proxy between one phone and `apiUrl`. Unlike Playwright's offline mode, disconnecting
 * it ends open event streams and leaves the preview's own files reachable, as an app's bundle is.
 */
export async function startNetworkProxy(apiUrl) {
  const { hostname, port } = new URL(apiUrl);
  const sockets = new Set();
  let isConnected = true;

  const proxy = createServer({ noDelay: true }, (socket) => {
    if (!isConnected) {
      socket.destroy();
      return;
    }
    const upstream = connect({ host: hostname, port, noDelay: true });
    sockets.add(socket);
    pipeline(socket, upstream, socket, () => {
      sockets.delete(socket);
      upstream.destroy();
    });
  });

  function setConnected(value) {
    isConnected = value;
    if (!isConnected) sockets.forEach((socket) => socket.destroy());
  }

  return {
    url: `http://127.0.0.1:${await listenOnLoopback(proxy)}`,
    setConnected,
    stop() {
      setConnected(false);
      proxy.close();
    },
  };
}
