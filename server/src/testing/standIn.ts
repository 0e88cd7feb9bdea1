import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

export interface StandIn {
  url: string;
  close(): Promise<void>;
}

export type StandInHandler = (request: IncomingMessage, body: Buffer, response: ServerResponse) => unknown;

/** An HTTP server on loopback. A handler that never answers leaves its caller waiting. */
export async function startStandIn(handle: StandInHandler): Promise<StandIn> {
  const server = createServer((request, response) => {
    buffer(request).then(
      (body) => handle(request, body, response),
      () => {},
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.closeAllConnections();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}

export function replyJson(response: ServerResponse, status: number, body: unknown) {
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}
