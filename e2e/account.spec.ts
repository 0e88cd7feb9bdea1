import { endpoints } from '@live-chat-crm/contract';
import type { Page } from '@playwright/test';
import { PASSWORD } from '../server/src/testing/testServer';
import { button, expect, expectAccessible, signIn, test } from './support';
import { field, openSetting } from './support/contacts';

const inbox = (page: Page) => page.getByRole('heading', { name: 'Inbox' });

test('sign-in names each refusal, then opens the link that led to it', async ({ page, server, context }) => {
  const ben = await server.addMember('Ben');
  await server.admin.call(endpoints.removeUser, { params: { id: ben.user.id } });
  const attempt = async (email: string, password: string) => {
    await field(page, 'Email').fill(email);
    await page.getByLabel('Password', { exact: true }).fill(password);
    await button(page, 'Sign in').click();
  };
  await page.goto(`${server.url}/app/settings`);
  await attempt('admin@example.com', 'not the password');
  await expect(page.getByText('Wrong email or password')).toBeVisible();
  await expect(page.getByText('no workspace yet')).toBeHidden();
  await expectAccessible(page);
  await attempt('ben@example.com', PASSWORD);
  await expect(page.getByText('Ask your admin for an invite')).toBeVisible();
  await context.setOffline(true);
  await attempt('admin@example.com', PASSWORD);
  await expect(page.getByText('No connection, try again')).toBeVisible();
  await context.setOffline(false);
  await attempt(' Admin@Example.com ', PASSWORD);
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test.describe('on a first run', () => {
  test.use({ serverOptions: { skipSetup: true } });

  test('the set-up link creates the workspace, and the app then starts offline', async ({ page, server, context }) => {
    await page.goto(`${server.url}/app/`);
    await expect(page.getByText('This server has no workspace yet')).toBeVisible();
    await page.goto(`${server.url}/app/setup?code=${server.running.setupCode}`);
    await field(page, 'Workspace name').fill('Acme');
    await field(page, 'Your name').fill('Ada');
    await field(page, 'Email').fill('ada@example.com');
    await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
    await expectAccessible(page);
    await button(page, 'Create workspace').click();
    await expect(inbox(page)).toBeVisible();

    await page.evaluate('navigator.serviceWorker.ready.then(() => true)');
    await server.halt();
    await context.setOffline(true);
    await page.reload();
    await expect(inbox(page)).toBeVisible();
  });
});

test('settings and the profile are saved, and signing out returns to sign-in', async ({ page, server }) => {
  await signIn(page, server);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: 'Availability' }).click();
  await page.getByRole('switch', { name: 'Push notifications' }).click();
  await expectAccessible(page);
  await button(page, 'Translation language, English').click();
  await page.getByRole('radio', { name: 'German' }).click();
  await button(page, 'Profile, Ada Admin').click();
  await field(page, 'Your name').fill('Ada Lovelace');
  await expectAccessible(page);
  await button(page, 'Save name').click();
  await expect
    .poll(() => server.admin.call(endpoints.getMe))
    .toMatchObject({ availability: 'away', pushEnabled: false, translateLang: 'de', displayName: 'Ada Lovelace' });
  await expect(button(page, 'Save name')).toBeHidden();

  await button(page, 'Back').click();
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('an invited teammate joins, and is signed out when removed', async ({ page, server, openBrowser }) => {
  await openSetting(page, server, 'Team');
  await button(page, 'Invite a teammate').click();
  await field(page, 'Email').fill('ben@example.com');
  await button(page, 'Create invite link').click();
  const link = await page.getByText('/app/invite?code=').innerText();
  await expectAccessible(page);
  await button(page, 'Dismiss').click();

  const ben = await openBrowser();
  await ben.goto(link);
  await field(ben, 'Your name').fill('Ben');
  await ben.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await button(ben, 'Join').click();
  await expect(inbox(ben)).toBeVisible();

  await button(page, 'Ben, Agent').click();
  await page.getByRole('radio', { name: 'Admin' }).click();
  await button(page, 'Remove from team').click();
  await button(page, 'Remove').click();
  await expect(button(ben, 'Sign in')).toBeVisible();
  await expect(page.getByText('1 member')).toBeVisible();
});

test('a reset link sets a password, and the profile takes a picture and another password', async ({ page, server }) => {
  const ben = await server.addMember('Ben');
  const { url } = await server.admin.call(endpoints.createResetLink, { params: { id: ben.user.id } });
  await page.goto(url);
  await page.getByLabel('New password', { exact: true }).fill('a second password');
  await expectAccessible(page);
  await button(page, 'Save password').click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(button(page, 'Team')).toBeHidden();
  await button(page, 'Profile, Ben').click();

  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add a picture').click();
  await (await chooser).setFiles('app/public/icon-192.png');
  await expect(button(page, 'Remove picture')).toBeVisible();
  await expectAccessible(page);

  await page.getByLabel('Current password', { exact: true }).fill('a second password');
  await page.getByLabel('New password', { exact: true }).fill('a third password');
  await button(page, 'Change password').click();
  await expect(page.getByText('Password changed')).toBeVisible();
});

test('an admin changes the workspace, and is asked before losing an edit', async ({ page, server }) => {
  await openSetting(page, server, 'Workspace');
  await page.getByRole('switch', { name: 'Agents see all chats' }).click();
  await field(page, 'Workspace name').fill('Acme Bikes');
  await expectAccessible(page);
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect
    .poll(() => server.admin.call(endpoints.getWorkspace))
    .toMatchObject({ name: 'Acme Bikes', agentsSeeAll: true });
});
