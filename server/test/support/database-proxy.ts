import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';

/** A loopback TCP proxy in front of a test database, which simulates a PostgreSQL outage. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port, user, password, database } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const clientSockets: Socket[] = [];

  const server = createServer((clientSocket) => {
    clientSockets.push(clientSocket);
    clientSocket.on('data', () => {
      if (proxy.isDown) clientSocket.destroy();
    });
    pipeline(clientSocket, connect(target), clientSocket, () => clientSocket.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const credentials = new URLSearchParams({ user, password: password ?? '' });
  const proxyPort = (server.address() as AddressInfo).port;
  const proxy = {
    url: `postgresql://127.0.0.1:${proxyPort}/${database}?${credentials}`,
    /** While true, each connection is closed as soon as its client sends data. */
    isDown: false,
    closeConnections: () => clientSockets.forEach((socket) => socket.destroy()),
    close() {
      proxy.closeConnections();
      server.close();
    },
  };
  return proxy;
}
