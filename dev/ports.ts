import { once } from 'node:events';
import { createServer as createHttpServer, type RequestListener } from 'node:http';
import { createServer, type Server } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

/** Resolves with the bound port. With `port` 0, the operating system chooses a free one. */
export async function listenOnPort(
  server: Server,
  port = 0,
  host = LOOPBACK_HOST,
): Promise<number> {
  await once(server.listen(port, host), 'listening');
  const address = server.address();
  if (address === null || typeof address === 'string') {
    throw new Error(`Expected a TCP address, received ${String(address)}`);
  }
  return address.port;
}

/** Binds and releases a port, for a child process to use. Rejects if `port` is in use. */
export async function findFreePort(port?: number, host?: string): Promise<number> {
  const server = createServer();
  const freePort = await listenOnPort(server, port, host);
  await once(server.close(), 'close');
  return freePort;
}

export function getLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}

/** Listens on a free loopback port. */
export async function startHttpServer(listener: RequestListener) {
  const server = createHttpServer(listener);
  return {
    url: getLoopbackUrl(await listenOnPort(server)),
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
