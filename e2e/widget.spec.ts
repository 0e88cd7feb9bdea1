import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { gzipSync } from 'node:zlib';
import { endpoints } from '@live-chat-crm/contract';
import { plainPng } from '../server/src/channels/testing/pictures';
import { allTexts, waitForMessage } from '../server/src/channels/testing/threads';
import { findWebchat } from '../server/src/channels/webchat/testing/testVisitor';
import { expect, expectAccessible, test as base } from './support';
import { openWidget, widgetOn } from './support/widget';

const HOSTILE_STYLE = `
  html { font-size: 4px; direction: rtl }
  body { transform: scale(.5); height: 20px; overflow: hidden }
  * { color: lime !important; letter-spacing: 9px !important; text-transform: uppercase !important }
  body > *, button, dialog { display: none !important; visibility: hidden !important; opacity: 0 !important }`;

/** A website on another origin, with the snippet in it. */
const test = base.extend<{ hostileSite: string }>({
  hostileSite: async ({ server }, provide) => {
    const snippet = (await findWebchat(server.admin)).links.find(({ kind }) => kind === 'snippet')!.value;
    const shortcuts =
      "<script>addEventListener('keydown', (event) => event.key === '/' && event.preventDefault())</script>";
    const page = `<!doctype html><style>${HOSTILE_STYLE}</style>${shortcuts}${snippet}${snippet}`;
    const site = createServer((_request, response) => response.setHeader('content-type', 'text/html').end(page));
    await once(site.listen(0, '127.0.0.1'), 'listening');
    await provide(`http://127.0.0.1:${(site.address() as AddressInfo).port}`);
    site.close();
  },
});

test('the script is under 15 KB gzipped', async ({ request, server }) => {
  const response = await request.get(`${server.url}/widget.js`);
  expect(response.status()).toBe(200);
  expect(gzipSync(await response.body()).length).toBeLessThan(15_000);
});

test('it works by keyboard alone, on a website with hostile styles and shortcuts', async ({
  page,
  server,
  hostileSite,
}) => {
  await page.setViewportSize({ width: 1200, height: 800 });
  await page.goto(hostileSite);
  const widget = widgetOn(page);
  await expect(widget.launcher).toBeVisible();
  expect(await widget.launcher.boundingBox()).toEqual({ x: 1122, y: 722, width: 58, height: 58 });

  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await page.keyboard.type('Open 24/7?\n');
  await server.admin.send((await waitForMessage(server.admin, 'Open 24/7?')).conversationId, 'Yes');
  await expect(widget.bubbles).toHaveText(['Open 24/7?', 'Yes']);
  await expect(widget.bubbles.last()).toHaveCSS('color', 'rgb(15, 23, 42)');
  await expect(widget.bubbles.last()).toHaveCSS('text-transform', 'none');
  await expect(widget.panel.locator('[aria-live=polite]')).toHaveText('Ada: Yes');
  await page.keyboard.press('Escape');
  await expect(widget.launcher).toBeFocused();
});

test('a reply is delivered once the widget has it, and is unread in every tab until one shows it', async ({
  page,
  server,
}) => {
  const widget = await openWidget(page, server);
  await widget.write('Hello');
  await widget.close();
  const reply = await server.admin.send((await waitForMessage(server.admin, 'Hello')).conversationId, 'Hi');
  await server.admin.waitForStatus(reply, 'delivered');
  await page.reload();
  await expect(widget.launcher).toHaveAccessibleName('Chat with us, 1 unread');

  const otherTab = await openWidget(await page.context().newPage(), server);
  await expect(otherTab.bubbles).toHaveText(['Hello', 'Hi']);
  await expect(widget.launcher).toHaveAccessibleName('Chat with us');
  await widget.open();
  await otherTab.write('From the other tab');
  await expect(widget.bubbles).toHaveText(['Hello', 'Hi', 'From the other tab']);
});

test('messages whose answers were lost go again after a reload, once each and in order', async ({ page, server }) => {
  const widget = await openWidget(page, server);
  await page.route('**/messages', async (route) => {
    await route.fetch();
    await route.abort();
  });
  await widget.write('One');
  await widget.write('Two');
  await expect(widget.panel.getByRole('status')).toHaveText('No connection. Trying again…');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await openWidget(page, server);

  const { conversationId } = await waitForMessage(server.admin, 'Two');
  await server.restart();
  await server.admin.send(conversationId, 'Back');
  await expect(widget.bubbles).toHaveText(['One', 'Two', 'Back']);
  expect(await allTexts(server.admin)).toEqual(['One', 'Two', 'Back']);
});

test('behind a proxy that swallows sockets and uploads, replies come and an image holds up no text', async ({
  page,
  server,
}) => {
  await page.routeWebSocket(/socket$/, () => {});
  await page.route('**/images/*', (route) => route.fulfill({ status: 413, body: '<h1>Too large</h1>' }));
  const widget = await openWidget(page, server);
  const image = { name: 'a.png', mimeType: 'image/png', buffer: await plainPng() };
  await widget.panel.locator('[type=file]').setInputFiles(image);
  await widget.write('Hello');
  const { conversationId } = await waitForMessage(server.admin, 'Hello');
  await expect(widget.log.getByText('Not sent. The image could not be uploaded')).toBeVisible();
  await expect(widget.log.getByRole('form')).toBeVisible();

  await server.admin.waitForStatus(await server.admin.send(conversationId, 'Hi'), 'delivered');
  await expect(widget.bubbles).toHaveText(['Hello', 'Hi']);
});

test('a long history comes a page at a time', async ({ page, server }) => {
  const widget = await openWidget(page, server);
  await widget.write('Hello');
  const { conversationId } = await waitForMessage(server.admin, 'Hello');
  const replies = Array.from({ length: 35 }, (_, index) => `Reply ${index}`);
  for (const text of replies) await server.admin.send(conversationId, text);
  await expect(widget.bubbles.last()).toHaveText('Reply 34');

  await openWidget(page, server);
  await expect(widget.bubbles).toHaveCount(30);
  await expect(widget.bubbles.last()).toBeInViewport();
  await widget.log.getByRole('button', { name: 'Show earlier messages' }).click();
  await expect(widget.bubbles).toHaveText(['Hello', ...replies]);
  await expect(widget.bubbles.nth(6)).toBeInViewport();
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`images, links, right-to-left text and the details form work and pass axe, ${colorScheme}`, async ({
    page,
    server,
  }) => {
    const { admin } = server;
    const buffer = await plainPng();
    await page.emulateMedia({ colorScheme });
    const widget = await openWidget(page, server);
    await widget.panel.locator('[type=file]').setInputFiles({ name: 'a.png', mimeType: 'image/png', buffer });
    const { conversationId } = await waitForMessage(admin, ({ attachmentUrl }) => attachmentUrl);
    await admin.send(conversationId, 'مرحبا <b>https://shop.example/a</b>', {
      attachmentId: await admin.upload(buffer),
    });

    for (const name of ['Image from you', 'Image from Ada'])
      await expect(widget.log.getByRole('link', { name }).getByRole('img')).toHaveJSProperty('naturalWidth', 40);
    await expect(widget.bubbles).toHaveText('مرحبا <b>https://shop.example/a</b>');
    await expect(widget.bubbles).toHaveCSS('direction', 'rtl');
    await expect(widget.bubbles.getByRole('link')).toHaveAttribute('href', 'https://shop.example/a');

    await widget.log.getByLabel('Name').fill('José');
    await widget.log.getByLabel('Email').fill('abc@');
    await page.keyboard.press('Enter');
    await expect(widget.log.getByRole('alert')).toHaveText('Enter a valid email address');
    await expectAccessible(page);
    await widget.log.getByLabel('Email').fill('jose@example.com');
    await widget.log.getByRole('button', { name: 'Save' }).click();
    await expect(widget.log.getByRole('form')).toBeHidden();
    expect((await admin.call(endpoints.listContacts)).items).toMatchObject([
      { name: 'José', email: 'jose@example.com' },
    ]);
  });
}
