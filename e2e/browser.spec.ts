import { cpSync, readFileSync, realpathSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { TestServer } from '../server/src/testing/testServer';
import { bubble, button, composer, expect, inboxRow, sendReply, signIn, signInAndOpen, test } from './support';

/** Replaces the server's web build with a copy whose script has another name, and sets `window.isNewBuild`. */
function deployNewBuild({ config }: TestServer) {
  const web = path.join(config.assetsDir, 'web');
  const built = realpathSync(web);
  rmSync(web);
  cpSync(built, web, { recursive: true, filter: (file) => !/\.(br|gz)$/.test(file) });
  const html = readFileSync(path.join(web, 'index.html'), 'utf8');
  const script = /_expo\/[^"]+\.js/.exec(html)![0];
  writeFileSync(path.join(web, 'next.js'), `window.isNewBuild = true;${readFileSync(path.join(web, script), 'utf8')}`);
  writeFileSync(path.join(web, 'index.html'), html.replace(script, 'next.js'));
}

test('a new build replaces the stored one, and then starts with the server down', async ({ page, server }) => {
  const reloadsAsNewBuild = () => page.reload().then(() => page.evaluate('window.isNewBuild'));
  await signIn(page, server);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  deployNewBuild(server);
  // A start waits only briefly for a download, and otherwise leaves it to the next one.
  await expect.poll(reloadsAsNewBuild).toBe(true);

  await server.halt();
  expect(await reloadsAsNewBuild()).toBe(true);
  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
});

test('tabs share drafts, the outbox and a sign-out', async ({ page, server, gateway, context }) => {
  await gateway.open('José', 'Hola');
  await signInAndOpen(page, server, 'José');
  const other = await context.newPage();
  await other.goto(page.url());
  await expect(bubble(other, 'Hola')).toBeVisible();
  await context.setOffline(true);
  await composer(other).fill('Thanks');
  await expect(composer(page)).toHaveValue('Thanks');
  await sendReply(other, 'Thanks');
  await expect(bubble(page, 'Thanks')).toContainText('Sending');
  await expect(composer(page)).toHaveValue('');
  await other.close();
  await context.setOffline(false);
  await expect(bubble(page, 'Thanks')).toContainText('Sent');
  expect(gateway.attempts).toMatchObject([{ text: 'Thanks' }]);

  const third = await context.newPage();
  await third.goto(`${server.url}/app/`);
  await expect(inboxRow(third, 'José')).toBeVisible();
  await context.setOffline(true);
  await button(page, 'Back').click();
  for (const tab of [page, third]) {
    await tab.getByRole('tab', { name: 'Settings' }).click();
    await button(tab, 'Sign out').click();
  }
  await third.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(button(page, 'Sign in')).toBeVisible();
  expect(await page.evaluate(() => Object.values(localStorage).join())).not.toContain('José');
});
