import { endpoints } from '@live-chat-crm/contract';
import { bubble, button, expect, inboxRow, sendReply, signInAndOpen, test } from './support';
import { field, openSetting } from './support/contacts';
import { recordNotifications } from './support/notifications';

test('a test alert shows, and so does what arrived while offline', async ({ page, server, gateway, context }) => {
  await gateway.open('Lucía', 'Hola');
  const { shown } = await recordNotifications(page);
  await openSetting(page, server, 'Send a test alert');
  await expect(page.getByText('Test alert sent')).toBeVisible();
  expect(await shown()).toContainEqual(['Test alert', 'New messages will reach you like this.']);

  await page.getByRole('tab', { name: /^Inbox/ }).click();
  await expect(inboxRow(page, 'Lucía')).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByRole('alert').filter({ hasText: "You're offline" })).toBeVisible();
  await gateway.write('Lucía', 'Is it in stock?');
  expect(await shown()).not.toContainEqual(['Lucía', 'Is it in stock?']);
  await context.setOffline(false);
  await expect.poll(shown).toContainEqual(['Lucía', 'Is it in stock?']);
});

test('the appearance follows the system until one is chosen, which outlasts a restart', async ({ page, server }) => {
  const root = page.locator('html');
  await page.emulateMedia({ colorScheme: 'dark' });
  await openSetting(page, server, 'Appearance, System');
  await expect(root).toHaveCSS('color-scheme', 'dark');
  await page.getByRole('radio', { name: 'Light' }).click();
  await expect(root).toHaveCSS('color-scheme', 'light');

  await page.reload();
  await expect(button(page, 'Appearance, Light')).toBeVisible();
  await expect(root).toHaveCSS('color-scheme', 'light');
});

test('an admin lets suspended flows run again, and copies an invite link', async ({ page, server, context }) => {
  const workspace = () => server.admin.call(endpoints.getWorkspace);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await server.admin.call(endpoints.updateWorkspace, { body: { flowsSuspended: true } });
  await openSetting(page, server, 'Resume');
  await expect(page.getByText('Let Smart Flows run again?')).toBeVisible();
  expect(await workspace()).toMatchObject({ flowsSuspended: true });
  await button(page, 'Run flows').click();
  await expect.poll(workspace).toMatchObject({ flowsSuspended: false });
  await expect(page.getByText('Smart Flows are on hold')).toBeHidden();

  await button(page, 'Team').click();
  await button(page, 'Invite a teammate').click();
  await field(page, 'Email').fill('ben@example.com');
  await button(page, 'Create invite link').click();
  const link = await page.getByText('/app/invite?code=').innerText();
  await button(page, 'Copy link').click();
  await expect.poll(() => page.evaluate('navigator.clipboard.readText()')).toBe(link);
});

test('signing out warns of an unsent message, and cancelling keeps it', async ({ page, server, gateway, context }) => {
  await gateway.open('José', 'Hola');
  await signInAndOpen(page, server, 'José');
  await expect(bubble(page, 'Hola')).toBeVisible();
  await context.setOffline(true);
  await sendReply(page, 'Thanks');
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText("1 message hasn't been sent. Signing out deletes it.");

  await button(page, 'Cancel').click();
  await context.setOffline(false);
  await expect.poll(() => gateway.attempts).toMatchObject([{ text: 'Thanks' }]);
});
