import { expect, type Page } from '@playwright/test';
import type { TestServer } from '../../server/src/testing/testServer';
import { inboxRow, signIn } from './app';

export function button(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function composer(page: Page) {
  return page.getByRole('textbox', { name: 'Message', exact: true });
}

export function bubble(page: Page, text: string | RegExp) {
  return page.getByTestId('message').filter({ hasText: text });
}

export async function openConversation(page: Page, contactName: string) {
  await inboxRow(page, contactName).click();
  await expect(page.getByTestId('thread')).toBeVisible();
}

/** Signs in and opens a conversation that is on the member's first tab. */
export async function signInAndOpen(page: Page, server: TestServer, contactName: string, member = server.admin) {
  await signIn(page, server, member);
  await openConversation(page, contactName);
}

export async function sendReply(page: Page, text: string) {
  await composer(page).fill(text);
  await button(page, 'Send').click();
}
