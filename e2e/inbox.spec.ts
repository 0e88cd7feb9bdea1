import type { Page } from '@playwright/test';
import { endpoints, PAUSE_MS } from '@live-chat-crm/contract';
import { expect, expectAccessible, inboxRow, inboxTab, signIn, test } from './support';

/** The list recycles its rows, so their order in the page is not their order on screen. */
async function namesFromTop(page: Page) {
  const rows = await page
    .getByTestId('inbox-row')
    .evaluateAll((all) => all.map((row) => ({ top: row.getBoundingClientRect().top, label: row.ariaLabel! })));
  return rows.sort((a, b) => a.top - b.top).map(({ label }) => label.split(',')[0]);
}

async function swipe(page: Page, contactName: string, distance: number) {
  const { y } = (await inboxRow(page, contactName).boundingBox())!;
  await page.mouse.move(195, y + 30);
  await page.mouse.down();
  await page.mouse.move(195 + distance, y + 30, { steps: 12 });
  await page.mouse.up();
}

test('Acceptance check 1: empty inbox', async ({ page, server }) => {
  await signIn(page, server);
  await expect(
    page.getByText('No conversations yet — messages from your connected channels will appear here'),
  ).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await expectAccessible(page);

  const opening = page.context().waitForEvent('page');
  await page.getByRole('button', { name: 'Try your Webchat' }).click();
  await expect(await opening).toHaveURL(/\/webchat\/.+\/try$/);
});

test('Acceptance check 5: assign to teammate', async ({ page, server, gateway, openBrowser }) => {
  const ana = await server.addMember('Ana Silva');
  const ben = await server.addMember('Ben Okafor');
  await gateway.write('José', 'Hola');
  const bensPage = await openBrowser();
  await Promise.all([signIn(page, server, ana), signIn(bensPage, server, ben)]);
  await expect(inboxTab(bensPage, 'Mine')).toHaveAttribute('aria-selected', 'true');

  await inboxTab(page, 'Unassigned').click();
  await inboxRow(page, 'José').click();
  await page.getByRole('button', { name: 'Assign', exact: true }).click();
  await page.getByRole('radio', { name: 'Ben Okafor' }).click();
  await expect(inboxTab(page, 'Unassigned')).toHaveAccessibleName('Unassigned');
  await expect(inboxRow(page, 'José')).toHaveCount(0);

  await expect(inboxTab(bensPage, 'Mine')).toHaveAccessibleName('Mine, 1');
  await inboxRow(bensPage, 'José').click();
  await expect(bensPage.getByTestId('system-note')).toContainText(/Ana Silva assigned/);
});

test('a new message lifts its conversation to the top, with its preview and unread count', async ({
  page,
  server,
  gateway,
}) => {
  await gateway.write('José', 'Hola');
  await gateway.write('Mei', 'Hello');
  await signIn(page, server);
  await expect.poll(() => namesFromTop(page)).toEqual(['Mei', 'José']);

  await gateway.write('José', '¿Sigue ahí?');
  await gateway.write('Omar', 'Salam');
  await expect.poll(() => namesFromTop(page)).toEqual(['Omar', 'José', 'Mei']);
  await expect(inboxRow(page, 'José')).toHaveAccessibleName(/2 unread, ¿Sigue ahí\?/);
  await expect(inboxTab(page, 'Unassigned')).toHaveAccessibleName('Unassigned, 3');
});

test('scrolling and search both reach past the first page', async ({ page, server, gateway }) => {
  await gateway.write('José García', 'The oldest');
  await Promise.all(Array.from({ length: 120 }, (_, n) => gateway.write(`Customer ${n}`, 'Hi')));
  await signIn(page, server);
  await page.getByRole('searchbox').fill('  JOSE ');
  await expect.poll(() => namesFromTop(page)).toEqual(['José García']);

  await page.getByRole('button', { name: 'Clear search' }).click();
  await page.mouse.move(195, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(inboxRow(page, 'José García')).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [50] });
});

test('a swipe assigns or closes without opening the row, and Undo takes it back', async ({ page, server, gateway }) => {
  const { id } = await gateway.open('José', 'Hola');
  const onServer = () => server.admin.conversation(id);
  await signIn(page, server);

  await swipe(page, 'José', 170);
  await expect.poll(onServer).toMatchObject({ assigneeId: server.admin.user.id, unreadCount: 1 });
  await swipe(page, 'José', -170);
  await expect(inboxRow(page, 'José')).toBeHidden();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(inboxRow(page, 'José')).toBeVisible();
  await expect.poll(onServer).toMatchObject({ status: 'open', unreadCount: 1 });
});

test('the paused badge clears itself when the pause ends', async ({ page, server, gateway }) => {
  const { id } = await gateway.open('José', 'Hola');
  await page.clock.install();
  await signIn(page, server);
  await server.admin.call(endpoints.setAutomation, { params: { id }, body: { action: 'pause' } });
  await expect(inboxRow(page, 'José')).toContainText('Paused');
  await page.clock.fastForward(PAUSE_MS + 60_000);
  await expect(inboxRow(page, 'José')).not.toContainText('Paused');
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the inbox and its filter have no serious axe fault, ${colorScheme}`, async ({ page, server, gateway }) => {
    const { id } = await gateway.open('José', 'Hola');
    await server.admin.assign(id, server.admin.user.id);
    await server.admin.send(id, 'Buenas');
    await (await server.addGateway('sms')).write('Mei', 'Hello');
    await page.emulateMedia({ colorScheme });
    await signIn(page, server);
    await expect(inboxRow(page, 'Mei')).toBeVisible();
    await expectAccessible(page);

    await page.getByRole('button', { name: 'Channel filter' }).click();
    await page.getByRole('checkbox', { name: 'SMS' }).click();
    await expectAccessible(page);
    await page.getByRole('button', { name: 'Done' }).click();
    await expect.poll(() => namesFromTop(page)).toEqual(['Mei']);
  });
}
