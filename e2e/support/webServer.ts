import { existsSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { TestServer, type TestServerOptions } from '../../server/src/testing/testServer';

const DIST = path.resolve(import.meta.dirname, '../../dist');
const WEB_DIR = path.resolve(process.env.WEB_DIR ?? path.join(DIST, 'web'));

/** Runs `work` against the real server, with a fresh workspace, serving the web build. */
export async function withWebServer(options: TestServerOptions, work: (server: TestServer) => Promise<void>) {
  if (!existsSync(path.join(WEB_DIR, 'index.html'))) throw new Error(`No web build in ${WEB_DIR}: run npm run build`);
  const assetsDir = mkdtempSync(path.join(tmpdir(), 'crm-assets-'));
  symlinkSync(WEB_DIR, path.join(assetsDir, 'web'));
  symlinkSync(path.join(DIST, 'widget.js'), path.join(assetsDir, 'widget.js'));
  const server = await TestServer.start({ assetsDir, ...options });
  try {
    await work(server);
  } finally {
    await server.stop();
    rmSync(assetsDir, { recursive: true });
  }
}
