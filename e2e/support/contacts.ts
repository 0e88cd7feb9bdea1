import { endpoints, type BodyInput, type Contact } from '@live-chat-crm/contract';
import { expect, type Page } from '@playwright/test';
import type { TestServer } from '../../server/src/testing/testServer';
import { signIn } from './app';
import { button } from './conversation';

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
/** Covered screens stay in the page, so only what shows counts. */
export const shownText = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

export function addContact(server: TestServer, body: BodyInput<typeof endpoints.createContact>) {
  return server.admin.call(endpoints.createContact, { body });
}

export function readContact(server: TestServer, { id }: Pick<Contact, 'id'>) {
  return server.admin.call(endpoints.getContact, { params: { id } });
}

export async function addTag(server: TestServer, name: string, ...contacts: Pick<Contact, 'id'>[]) {
  const tag = await server.admin.call(endpoints.createTag, { body: { name } });
  for (const { id } of contacts)
    await server.admin.call(endpoints.tagContact, { params: { id }, body: { tagId: tag.id } });
  return tag;
}

/** Signs in, and opens a contact from the Contacts tab. */
export async function openContact(page: Page, server: TestServer, name: string, member = server.admin) {
  await signIn(page, server, member);
  await page.getByRole('tab', { name: 'Contacts' }).click();
  await page.getByTestId('contact-row').filter({ hasText: name }).click();
  await expect(field(page, 'Name')).toHaveValue(name);
}

/** Signs in as the admin, and opens a row of Settings. */
export async function openSetting(page: Page, server: TestServer, title: string) {
  await signIn(page, server);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await button(page, title).click();
}
