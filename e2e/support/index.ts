import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import type { GatewayStandIn } from '../../server/src/testing/gatewayStandIn';
import type { TestServer, TestServerOptions } from '../../server/src/testing/testServer';
import { withWebServer } from './webServer';

export * from './app';
export * from './conversation';
export { expect };

interface Fixtures {
  /** Set with `test.use({ serverOptions })`, or by overriding it with a fixture. */
  serverOptions: TestServerOptions;
  server: TestServer;
  /** A Telegram channel whose customers the test plays. `server.addGateway` makes others. */
  gateway: GatewayStandIn;
  /** Opens another person's browser, with storage of its own. */
  openBrowser: () => Promise<Page>;
  /** Uncaught errors and breaches of the content policy, in any browser of the test. Any of them fails it. */
  pageErrors: string[];
}

function collectErrors(context: BrowserContext, errors: string[]) {
  context.on('weberror', (failure) => errors.push(failure.error().stack ?? String(failure.error())));
  context.on('console', (line) => /Content Security Policy|'script-src'/.test(line.text()) && errors.push(line.text()));
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],
  server: ({ serverOptions }, provide) => withWebServer(serverOptions, provide),
  gateway: async ({ server }, provide) => provide(await server.addGateway()),

  pageErrors: [
    async ({ context }, provide) => {
      const errors: string[] = [];
      collectErrors(context, errors);
      await provide(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],

  openBrowser: async ({ browser, pageErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      collectErrors(context, pageErrors);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
