import { endpoints } from '@live-chat-crm/contract';
import { button, expect, expectAccessible, test } from './support';
import { signIn } from './support/app';
import { addTag, field, openContact, openSetting, shownText } from './support/contacts';

test('an admin builds a flow, and its keyword starts it', async ({ page, server, gateway }) => {
  const tag = await addTag(server, 'pricing');
  await openSetting(page, server, 'Smart Flows');
  await expect(button(page, 'Onboarding, active')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'New flow').click();
  await field(page, 'Name').fill('Price list');
  await page.getByRole('radio', { name: 'On a keyword' }).click();
  await field(page, 'Keywords').fill('price, how much');
  await field(page, 'Message of step 1').fill('Hi {{name|there}}, it is 9 a month');
  await button(page, 'Add a wait step').click();
  await field(page, 'Length of step 2').fill('1,5');
  await button(page, 'Add a tag step').click();
  await button(page, 'Move step 3 up').click();
  await button(page, 'Remove step 1').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel' }).click();
  await button(page, 'Save').click();
  await expect(shownText(page, 'Choose a tag')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'pricing' }).click();
  await button(page, 'Save').click();
  await expect(button(page, 'Price list, active')).toContainText('Wait 90 minutes');

  const { contactId } = await gateway.open('Lucía', 'How much is it?');
  await gateway.waitForTexts(1);
  expect(gateway.delivered[0]!.text).toBe('Hi Lucía, it is 9 a month');
  await expect
    .poll(async () => (await server.admin.call(endpoints.getContact, { params: { id: contactId } })).tagIds)
    .toEqual([tag.id]);
});

test('a subscription shows why it is held, finishes, restarts and is stopped', async ({ page, server, gateway }) => {
  const { id } = await gateway.open('Lucía', 'Hola');
  await server.admin.call(endpoints.createFlow, {
    body: { name: 'Nudge', steps: [{ type: 'send', text: 'Still there?' }] },
  });
  const automate = (action: 'pause' | 'resume') =>
    server.admin.call(endpoints.setAutomation, { params: { id }, body: { action } });
  await automate('pause');
  await openContact(page, server, 'Lucía');
  await button(page, 'Subscribe').click();
  await button(page, 'Subscribe to Nudge').click();
  await expect(shownText(page, 'Paused by an agent')).toBeVisible();

  await automate('resume');
  await expect(shownText(page, 'Every step has run')).toBeVisible();
  await gateway.waitForTexts(1);

  await automate('pause');
  await button(page, 'Restart Nudge').click();
  await button(page, 'Unsubscribe from Nudge').click();
  await button(page, 'Unsubscribe').click();
  await expect(shownText(page, 'Not in any flow')).toBeVisible();
});

test("an open contact shows a hold as soon as an agent's reply or an admin's switch causes it", async ({
  page,
  server,
  gateway,
}) => {
  const { id, contactId } = await gateway.open('Lucía', 'Hola');
  const flow = await server.admin.call(endpoints.createFlow, {
    body: {
      name: 'Nudge',
      steps: [
        { type: 'wait', seconds: 1800 },
        { type: 'send', text: 'Still there?' },
      ],
    },
  });
  await server.admin.call(endpoints.subscribe, { params: { id: contactId }, body: { flowId: flow.id } });
  await openContact(page, server, 'Lucía');
  await expect(shownText(page, 'Running')).toBeVisible();
  await server.admin.send(id, 'Hi');
  await expect(shownText(page, 'Paused by an agent')).toBeVisible();
  await server.admin.call(endpoints.updateFlow, { params: { id: flow.id }, body: { active: false } });
  await expect(shownText(page, 'This flow is switched off')).toBeVisible();
});

test('a link to a flow or a channel that the workspace lacks says so', async ({ page, server }) => {
  await signIn(page, server);
  for (const kind of ['flow', 'channel']) {
    await page.goto(`${server.url}/app/${kind}s/edit?${kind}Id=gone`);
    await expect(page.getByText(`This workspace has no such ${kind}`)).toBeVisible();
  }
});
