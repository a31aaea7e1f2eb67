import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import * as devalue from 'devalue';

import type { EngineServices } from '../../src/ports/Services';
import type { RoutedCall } from '../../test/adapters/createRemoteServices';
import { createPortRouter } from './createPortRouter';

interface ServicesServerOptions {
  readonly services: EngineServices;
  /** The only directories that calls can reach. */
  readonly volumePaths: readonly string[];
  /** The port of the local page that may call. Every other origin is refused. */
  readonly appPort: number;
}

interface ServicesServer {
  readonly port: number;
  readonly close: () => Promise<void>;
}

/** Serves the Node adapters to the browser preview, on a free loopback port. */
export async function startServicesServer({
  services,
  volumePaths,
  appPort,
}: ServicesServerOptions): Promise<ServicesServer> {
  const router = createPortRouter(services, volumePaths);
  const allowedOrigins = [`http://localhost:${appPort}`, `http://127.0.0.1:${appPort}`];

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const { origin = '' } = request.headers;
    if (!allowedOrigins.includes(origin)) {
      response.writeHead(403).end();
      return;
    }
    const outcome = await router.routeCall(devalue.parse(await text(request)) as RoutedCall);
    response.writeHead(200, { 'Access-Control-Allow-Origin': origin });
    response.end(devalue.stringify(outcome));
  }

  const server = createServer((request, response) => {
    handleRequest(request, response).catch(() => response.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      server.close().closeAllConnections();
      await router.closeConnections();
    },
  };
}
