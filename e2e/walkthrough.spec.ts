import { endpoints } from '@live-chat-crm/contract';
import type { Page } from '@playwright/test';
import { ApiClient } from '../server/src/testing/apiClient';
import { PASSWORD } from '../server/src/testing/testServer';
import { bubble, button, expect, inboxTab, openConversation, sendReply, signIn } from './support';
import { field } from './support/contacts';
import { openWidget } from './support/widget';
import { test as withModel } from './support/withModel';

const EMAIL = 'ada@example.com';
const SPANISH = 'Hola, ¿tienen la chaqueta azul en talla mediana?';
const ENGLISH = 'Hello, do you have the blue jacket in medium?';
const REPLY = 'Sí, la tenemos. ¿Se la reservo?';

const test = withModel.extend({
  serverOptions: ({ serverOptions }, provide) => provide({ ...serverOptions, skipSetup: true }),
});

async function expectLead(page: Page) {
  await expect(field(page, 'Name')).toHaveValue('Lucía Vega');
  await expect(field(page, 'Email')).toHaveValue('lucia@example.com');
  await expect(button(page, 'Remove tag hot-lead')).toBeVisible();
  await expect(button(page, 'Unsubscribe from Onboarding')).toBeVisible();
}

test('from first run to a tagged, subscribed lead that survives a restart (on the translation stand-in)', async ({
  page,
  server,
  model,
  openBrowser,
}) => {
  model.answerWith(ENGLISH);
  const row = page.getByTestId('inbox-row');

  await test.step('create the workspace', async () => {
    await page.goto(`${server.url}/app/setup?code=${server.running.setupCode}`);
    await field(page, 'Workspace name').fill('Acme');
    await field(page, 'Your name').fill('Ada');
    await field(page, 'Email').fill(EMAIL);
    await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
    await button(page, 'Create workspace').click();
    await inboxTab(page, 'All').click();
    const { token, user } = await server.nobody.call(endpoints.login, { body: { email: EMAIL, password: PASSWORD } });
    server.admin = new ApiClient(server, token, user);
  });

  const widget = await openWidget(await openBrowser(), server);

  await test.step("a visitor's question appears live, and one tap shows it in English", async () => {
    await widget.write(SPANISH);
    await expect(row).toContainText(SPANISH);
    await row.click();
    await button(page, 'Translate').click();
    await expect(bubble(page, SPANISH)).toContainText(ENGLISH);
    await expect(bubble(page, SPANISH)).toContainText('Translated from Spanish');
  });

  await test.step('the reply reaches the widget', async () => {
    await sendReply(page, REPLY);
    await expect(widget.log).toContainText(REPLY);
  });

  await test.step('edit, tag and subscribe the contact', async () => {
    await button(page, /, open contact$/).click();
    await field(page, 'Name').fill('Lucía Vega');
    await field(page, 'Email').fill('lucia@example.com');
    await button(page, 'Save').click();
    await expect(button(page, 'Save')).toBeHidden();
    await field(page, 'Add a tag').fill('hot-lead');
    await button(page, 'Create “hot-lead”').click();
    await expect(button(page, 'Remove tag hot-lead')).toBeVisible();
    await button(page, 'Subscribe').click();
    await button(page, 'Subscribe to Onboarding').click();
    await expect(button(page, 'Unsubscribe from Onboarding')).toBeVisible();
  });

  await test.step('it is all still there after a restart', async () => {
    await server.restart();
    await page.reload();
    await expectLead(page);

    // A browser with no stored copy can show only what the server kept.
    const fresh = await openBrowser();
    await signIn(fresh, server);
    await inboxTab(fresh, 'All').click();
    await openConversation(fresh, 'Lucía Vega');
    await expect(bubble(fresh, SPANISH)).toBeVisible();
    await expect(bubble(fresh, REPLY)).toBeVisible();
    await button(fresh, 'Lucía Vega, open contact').click();
    await expectLead(fresh);

    await widget.page.reload();
    await widget.open();
    await expect(widget.bubbles).toContainText([SPANISH, REPLY]);
  });
});
