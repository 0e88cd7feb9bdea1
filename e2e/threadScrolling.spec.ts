import type { Page } from '@playwright/test';
import { endpoints } from '@live-chat-crm/contract';
import type { GatewayStandIn } from '../server/src/testing/gatewayStandIn';
import { button, expect, inboxRow, openConversation, sendReply, signInAndOpen, test } from './support';

const line = (page: Page, text: string) => page.getByTestId('thread').getByText(text, { exact: true });
const topOf = async (page: Page, text: string) => (await line(page, text).boundingBox())?.y;

async function writeLines(gateway: GatewayStandIn, from: number, to: number) {
  for (let n = from; n <= to; n++) await gateway.write('José', `Line ${n}`);
}

async function scrollUpTo(page: Page, text: string) {
  await page.getByTestId('thread').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(line(page, text)).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
}

test('older pages and new messages leave the reader where they are', async ({ page, server, gateway }) => {
  const { id } = await gateway.open('José', 'Line 1');
  await writeLines(gateway, 2, 70);
  await server.admin.call(endpoints.markRead, { params: { id } });
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(/messages\?.*cursor=/, (route) => released.then(() => route.continue()));

  await signInAndOpen(page, server, 'José');
  await expect(line(page, 'Line 70')).toBeInViewport();
  await gateway.write('José', 'A tall one\n'.repeat(15));
  await gateway.write('José', 'Followed');
  await expect(line(page, 'Followed')).toBeInViewport();
  await expect(button(page, 'Jump to newest')).toBeHidden();

  await scrollUpTo(page, 'Line 21');
  await expect(page.getByLabel('Loading older messages')).toBeInViewport({ ratio: 1 });
  const top = await topOf(page, 'Line 21');
  release();
  await expect(line(page, 'Line 20')).toBeAttached();
  await gateway.write('José', 'Missed');
  await expect(button(page, 'Jump to newest, 1 new')).toBeVisible();
  await expect.poll(() => topOf(page, 'Line 21')).toBeCloseTo(top!, 0);

  await scrollUpTo(page, 'Line 1');
  await button(page, 'Jump to newest, 1 new').click();
  await expect(line(page, 'Missed')).toBeInViewport();

  await scrollUpTo(page, 'Line 1');
  await sendReply(page, 'My answer');
  await expect(line(page, 'My answer')).toBeInViewport();
});

test('a thread with more unread than a page opens at the "New messages" line', async ({ page, server, gateway }) => {
  const { id } = await gateway.open('José', 'Line 1');
  await writeLines(gateway, 2, 15);
  await server.admin.call(endpoints.markRead, { params: { id } });
  await writeLines(gateway, 16, 70);

  await signInAndOpen(page, server, 'José');
  await expect(line(page, 'New messages')).toBeInViewport();
  await expect(line(page, 'Line 16')).toBeInViewport();
  await button(page, 'Jump to newest').click();
  await expect(line(page, 'Line 70')).toBeInViewport();

  await button(page, 'Back').click();
  await writeLines(gateway, 71, 72);
  await expect(inboxRow(page, 'José')).toHaveAccessibleName(/2 unread/);
  await openConversation(page, 'José');
  await expect(line(page, 'New messages')).toBeInViewport();
  await writeLines(gateway, 73, 75);
  await expect(line(page, 'Line 75')).toBeInViewport();
});
