import type { Page } from '@playwright/test';
import { endpoints, WINDOW_CLOSED_NOTICE } from '@live-chat-crm/contract';
import sharp from 'sharp';
import { DAY } from '../server/src/clock';
import { bubble, button, expect, expectAccessible, inboxRow, restartOffline, sendReply, signIn, test } from './support';

const banner = (page: Page) => page.getByRole('alert').filter({ hasText: "You're offline" });
const back = (page: Page) => button(page, 'Back').click();

async function send(page: Page, text: string) {
  await sendReply(page, text);
  await expect(bubble(page, text)).toContainText(/sending/i);
}

async function openAndGoOffline(page: Page) {
  await inboxRow(page, 'José').click();
  await expect(bubble(page, 'Hola')).toBeVisible();
  await page.context().setOffline(true);
  await expect(banner(page)).toBeVisible();
}

function waitUntilCached(page: Page, text: string) {
  return expect.poll(() => page.evaluate(() => Object.values(localStorage).join())).toContain(text);
}

test('Acceptance check 10: offline send', async ({ page, server, gateway }) => {
  const { id } = await gateway.open('José', 'Hola');
  await signIn(page, server);
  await openAndGoOffline(page);
  await send(page, 'Thanks');
  expect(gateway.attempts).toEqual([]);

  await page.context().setOffline(false);
  await expect(bubble(page, 'Thanks')).toContainText(/sent/i);
  await expect(bubble(page, 'Thanks')).toHaveCount(1);
  await expect(banner(page)).toBeHidden();
  expect((await server.admin.thread(id)).filter(({ direction }) => direction === 'out')).toHaveLength(1);
  expect(gateway.attempts).toMatchObject([{ text: 'Thanks' }]);
});

test('a cold start with no network shows the banner, the inbox, and the thread and contact opened before', async ({
  page,
  server,
  gateway,
}) => {
  const { contactId } = await gateway.open('José', 'Hola');
  await gateway.write('Mei', 'Hello');
  const { updatedAt } = await server.admin.call(endpoints.getContact, { params: { id: contactId } });
  await server.admin.call(endpoints.updateContact, {
    params: { id: contactId },
    body: { updatedAt, company: 'Olivar' },
  });
  const visit = async () => {
    await inboxRow(page, 'José').click();
    await expect(bubble(page, 'Hola')).toBeVisible();
    await page.getByRole('button', { name: 'José, open contact' }).click();
    await expect(page.getByRole('textbox', { name: 'Company' })).toHaveValue('Olivar');
  };
  await signIn(page, server);
  await visit();
  await waitUntilCached(page, 'Olivar');

  await restartOffline(page, server);
  await expect(banner(page)).toBeVisible();
  await expect(inboxRow(page, 'Mei')).toBeVisible();
  await expectAccessible(page);
  await visit();

  await gateway.write('José', 'Written meanwhile');
  await page.context().setOffline(false);
  await back(page);
  await expect(bubble(page, 'Written meanwhile')).toBeVisible();
});

test('an image outlasts a restart as a draft and in the queue, and goes out in order', async ({
  page,
  server,
  gateway,
}) => {
  await gateway.write('José', 'Hola');
  await signIn(page, server);
  await openAndGoOffline(page);
  const buffer = await sharp({ create: { width: 80, height: 60, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  const choosing = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Attach image' }).click();
  await (await choosing).setFiles({ name: 'shirt.png', mimeType: 'image/png', buffer });
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage).join())).toContain('draftImage');
  await waitUntilCached(page, 'Hola');

  await restartOffline(page, server);
  await expect(inboxRow(page, 'José')).toContainText('Draft:Photo');
  await inboxRow(page, 'José').click();
  await expect(button(page, 'Remove image')).toBeVisible();
  await send(page, 'This one?');
  await send(page, 'It is in stock');

  await restartOffline(page, server);
  await expect(inboxRow(page, 'José')).toContainText('Sending:It is in stock');
  await page.context().setOffline(false);
  expect(await gateway.waitForTexts(2)).toEqual(['This one?', 'It is in stock']);
  expect(gateway.attempts.map(({ attachmentUrl }) => Boolean(attachmentUrl))).toEqual([true, false]);
});

test('a send whose window shut while it waited keeps its text, and Retry sends it later', async ({ page, server }) => {
  const whatsApp = await server.addGateway('whatsapp');
  await whatsApp.write('José', 'Hola');
  await signIn(page, server);
  await openAndGoOffline(page);
  await send(page, 'Sorry for the wait');
  server.clock.advance(DAY + 1);
  await page.context().setOffline(false);
  await expect(bubble(page, 'Sorry for the wait')).toContainText(WINDOW_CLOSED_NOTICE);

  await back(page);
  await page.getByRole('button', { name: 'Review' }).click();
  await expectAccessible(page);
  await whatsApp.write('José', '¿Hola?');
  await page.getByRole('button', { name: 'Retry' }).click();
  expect(await whatsApp.waitForTexts(1)).toEqual(['Sorry for the wait']);
});
