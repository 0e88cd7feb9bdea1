import sharp from 'sharp';
import {
  bubble,
  button,
  composer,
  expect,
  expectAccessible,
  inboxRow,
  inboxTab,
  openConversation,
  sendReply,
  signIn,
  signInAndOpen,
  test,
} from './support';

test.describe('at 10:00 in Madrid', () => {
  const at = '2026-03-02T09:00:00Z';
  test.use({ serverOptions: { at }, timezoneId: 'Europe/Madrid' });

  test('Acceptance checks 3 and 4: the pause shows in the thread and on the chip', async ({
    page,
    server,
    gateway,
  }) => {
    await page.clock.install({ time: at });
    await gateway.write('José', 'Hola');
    await signInAndOpen(page, server, 'José');
    const pauseNotes = page.getByTestId('system-note').filter({ hasText: 'Automation paused' });

    await sendReply(page, 'Hi');
    await expect(pauseNotes).toHaveText(['Automation paused until 11:00']);
    server.clock.advance(30 * 60_000);
    await sendReply(page, 'Still there?');
    await expect(pauseNotes).toHaveText(['Automation paused until 11:30']);

    await button(page, 'Paused until 11:30. Resume now').click();
    await expect(page.getByText('Ada Admin resumed automation')).toBeVisible();
    await button(page, 'Automation on. Pause 60 min').click();
    await expect(button(page, 'Paused until 11:30. Resume now')).toBeVisible();
    await page.clock.fastForward('01:31:00');
    await expect(button(page, 'Automation on. Pause 60 min')).toBeVisible();
  });
});

test('a draft outlasts a restart; Enter sends it, and a rejected message can be retried', async ({
  page,
  server,
  gateway,
}) => {
  await gateway.write('José', 'Hola');
  await signInAndOpen(page, server, 'José');
  await composer(page).pressSequentially('One');
  await composer(page).press('Shift+Enter');
  await composer(page).pressSequentially('Two');
  await page.reload();
  await expect(composer(page)).toHaveValue('One\nTwo');

  gateway.answer = () => ({ status: 400, reason: 'The customer blocked this bot' });
  await composer(page).press('Enter');
  await expect(composer(page)).toHaveValue('');
  await expect(composer(page)).toBeFocused();
  await expect(bubble(page, 'Two')).toContainText('The customer blocked this bot');
  await expectAccessible(page);

  gateway.answer = () => ({ status: 200 });
  await button(page, 'Retry').click();
  await expect(bubble(page, 'Two')).toContainText('Sent');
  expect(await gateway.waitForTexts(1)).toEqual(['One\nTwo']);
});

test('an image goes out with its caption, and opens full screen', async ({ page, server, gateway }) => {
  const create = { width: 600, height: 400, channels: 3, background: 'teal' } as const;
  const buffer = await sharp({ create }).png().toBuffer();
  await gateway.write('José', 'Can I see it?');
  await signInAndOpen(page, server, 'José');

  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Attach image').click();
  await (await chooser).setFiles({ name: 'jacket.png', mimeType: 'image/png', buffer });
  await expect(button(page, 'Remove image')).toBeVisible();
  await sendReply(page, 'Here it is');
  await expect(bubble(page, 'Here it is')).toContainText('Sent');
  const received = await (await fetch(gateway.delivered[0]!.attachmentUrl!)).arrayBuffer();
  expect(await sharp(received).metadata()).toMatchObject({ width: 600, height: 400 });

  await button(page, 'Open photo').click();
  const photo = page.getByRole('dialog').getByRole('img', { name: 'Photo' });
  await expect(photo).toHaveJSProperty('naturalWidth', 600);
  await expectAccessible(page);
  await page.mouse.dblclick(195, 420);
  await expect.poll(async () => (await photo.boundingBox())!.width).toBeGreaterThan(900);
  await button(page, 'Close photo').click();
  await expect(photo).toBeHidden();
});

test('teammates see each other and their notes, until the conversation is handed over', async ({
  page,
  server,
  gateway,
  openBrowser,
}) => {
  const ben = await server.addMember('Ben Okafor');
  const { id } = await gateway.open('José', 'Hola');
  await signInAndOpen(page, server, 'José');
  const bens = await openBrowser();
  await bens.emulateMedia({ colorScheme: 'dark' });
  await signIn(bens, server, ben);
  await inboxTab(bens, 'Unassigned').click();
  await openConversation(bens, 'José');
  await expect(page.getByText('Ben is viewing')).toBeVisible();
  await expect(bens.getByText('Ada is viewing')).toBeVisible();

  await bens.getByRole('switch', { name: 'Note' }).click();
  await bens.getByRole('textbox', { name: 'Private note' }).fill('He is owed a refund');
  await button(bens, 'Add note').click();
  await expect(bubble(page, 'He is owed a refund')).toContainText('Ben Okafor');
  await expectAccessible(bens);
  expect((await ben.conversation(id)).automationPausedUntil).toBeNull();

  await button(page, 'Assign').click();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Me', exact: true }).click();
  await expect(bens.getByText("This conversation isn't available")).toBeVisible();
  await expect(bubble(bens, 'Hola')).toHaveCount(0);
  await button(bens, 'Go back').click();
  await expect(page.getByText('Ben is viewing')).toBeHidden();

  await button(page, 'Close').click();
  await expect(page.getByText('Ada Admin closed this conversation')).toBeVisible();
  await button(page, 'Back').click();
  await expect(inboxRow(page, 'José')).toHaveCount(0);
  expect(gateway.attempts).toEqual([]);
});

test('Send stays in reach of a long draft on a small phone with its keyboard open', async ({
  page,
  server,
  gateway,
}) => {
  await gateway.open('José', 'Hola');
  await signInAndOpen(page, server, 'José');
  await page.setViewportSize({ width: 320, height: 280 });
  await composer(page).fill('One line of many\n'.repeat(12));
  await expect(button(page, 'Send')).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Back')).toBeInViewport({ ratio: 1 });
});
