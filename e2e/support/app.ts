import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { PASSWORD, type TestServer } from '../../server/src/testing/testServer';

/** Signs in through the form, and waits for the Inbox. */
export async function submitSignIn(page: Page, url: string, { email, password }: { email: string; password: string }) {
  await page.goto(`${url}/app/`);
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
}

export function signIn(page: Page, server: TestServer, member = server.admin) {
  return submitSignIn(page, server.url, { email: member.user.email, password: PASSWORD });
}

export function inboxRow(page: Page, contactName: string) {
  return page.getByTestId('inbox-row').and(page.getByRole('button', { name: `${contactName},` }));
}

export function inboxTab(page: Page, title: 'Mine' | 'Unassigned' | 'All') {
  return page.getByRole('tab', { name: new RegExp(`^${title}(,|$)`) });
}

/** Starts the app again with no network, from what its service worker has stored. */
export async function restartOffline(page: Page, server: TestServer) {
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
  await page.goto(`${server.url}/app/`);
}

export async function expectAccessible(page: Page) {
  // Polled, since colours are not final while a sheet or a toast is still fading in.
  await expect
    .poll(async () => {
      const { violations } = await new AxeBuilder({ page }).analyze();
      return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })));
    })
    .toEqual([]);
}
