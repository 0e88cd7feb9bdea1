import type { Page } from '@playwright/test';
import { findWebchat } from '../../server/src/channels/webchat/testing/testVisitor';
import type { TestServer } from '../../server/src/testing/testServer';

/** The webchat widget, as a visitor uses it on any page. */
export function widgetOn(page: Page) {
  const launcher = page.getByRole('button', { name: 'Chat with us' });
  const panel = page.getByRole('dialog', { name: 'Chat with' });
  const field = panel.getByRole('textbox', { name: 'Message' });
  const log = panel.getByRole('log');
  return {
    page,
    launcher,
    panel,
    field,
    log,
    bubbles: log.locator('.bubble'),
    open: () => launcher.click(),
    close: () => panel.getByRole('button', { name: 'Close chat' }).click(),
    async write(text: string) {
      await field.fill(text);
      await field.press('Enter');
    },
  };
}

/** Goes to the sample page of the workspace's Webchat channel, and opens the chat. */
export async function openWidget(page: Page, server: TestServer) {
  const { links } = await findWebchat(server.admin);
  await page.goto(links.find(({ kind }) => kind === 'tryPage')!.value);
  const widget = widgetOn(page);
  await widget.open();
  return widget;
}
