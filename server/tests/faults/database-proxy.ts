import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';
import { onTestFinished } from 'vitest';

/** Forwards a loopback port to PostgreSQL, so that a test can cut one client off from it. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port, noDelay: true };
  const sockets = new Set();
  let isAvailable = true;

  const proxy = createServer({ noDelay: true }, socket => {
    if (isAvailable) {
      sockets.add(socket);
      pipeline(socket, connect(target), socket, () => sockets.delete(socket));
    } else {
      socket.resetAndDestroy();
    }
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  function startOutage() {
    isAvailable = false;
    sockets.forEach(socket => socket.destroy());
  }

  function endOutage() {
    isAvailable = true;
  }

  onTestFinished(() => {
    startOutage();
    proxy.close();
  });

  // These parameters override the host and port in either form of the URL.
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.searchParams.set('host', '127.0.0.1');
  proxyUrl.searchParams.set('port', proxy.address().port);
  return { databaseUrl: proxyUrl.href, startOutage, endOutage };
}
