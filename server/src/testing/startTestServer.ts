import { onTestFinished } from 'vitest';
import { TestServer, type TestServerOptions } from './testServer';

/** A server that stops when the current Vitest test ends. */
export async function startTestServer(options?: TestServerOptions) {
  const server = await TestServer.start(options);
  onTestFinished(() => server.stop());
  return server;
}
