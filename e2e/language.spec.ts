import { randomUUID } from 'node:crypto';
import { endpoints } from '@live-chat-crm/contract';
import { bubble, button, composer, expect, expectAccessible, signInAndOpen } from './support';
import { test } from './support/withModel';

const SPANISH = 'Hola, ¿dónde está mi pedido? Lo necesito antes del viernes.';
const ENGLISH = 'Hello, where is my order? I need it before Friday.';

test('Acceptance check 6: AI draft is not sent', async ({ page, server, gateway, model }) => {
  const { id } = await gateway.open('Mei', 'Hello, do you have the blue jacket?');
  await server.admin.send(id, 'We do. Which size?');
  await gateway.write('Mei', 'Medium, please');
  await server.admin.call(endpoints.addNote, { params: { id }, body: { id: randomUUID(), text: 'Slow to pay' } });
  await signInAndOpen(page, server, 'Mei');

  model.answerWith('I have put a medium aside for you.');
  await button(page, 'AI reply').click();
  await expect(composer(page)).toHaveValue('I have put a medium aside for you.');
  expect(model.requests.at(-1)!.prompt).toMatch(/Mei[^]*blue jacket[^]*Which size[^]*Medium, please/);
  expect(model.requests.at(-1)!.prompt).not.toMatch(/Slow to pay|Automation paused/);
  await composer(page).fill('A medium is yours, Mei.');

  model.answerWith({ stall: true });
  await button(page, 'AI reply').click();
  await expect(page.getByText("Couldn't draft a reply")).toBeVisible();
  await expect(composer(page)).toHaveValue('A medium is yours, Mei.');
  expect(await gateway.waitForTexts(1)).toEqual(['We do. Which size?']);
  expect((await server.admin.thread(id)).filter(({ direction }) => direction === 'out')).toHaveLength(1);
});

test('Acceptance check 7: translate', async ({ page, server, gateway, model }) => {
  model.answerWith(ENGLISH);
  const { id } = await gateway.open('José', SPANISH);
  await signInAndOpen(page, server, 'José');
  const message = bubble(page, SPANISH);

  await button(page, 'Translate').click();
  await expect(message).toContainText(ENGLISH);
  await expect(message).toContainText('Translated from Spanish');
  await expectAccessible(page);

  await button(page, 'Show original').click();
  await expect(message).not.toContainText(ENGLISH);
  expect((await server.admin.thread(id))[0]!.translations).toEqual({ en: ENGLISH });

  await page.context().setOffline(true);
  await button(page, 'Translate').click();
  await expect(message).toContainText(ENGLISH);
});

test("a reply is translated into the customer's language, and goes only on Send", async ({
  page,
  server,
  gateway,
  model,
}) => {
  model.answerWith(({ text }) => (text === SPANISH ? ENGLISH : 'Su pedido llega mañana.'));
  await gateway.write('José', SPANISH);
  await signInAndOpen(page, server, 'José');
  await page.getByRole('switch', { name: 'Translate all' }).click();
  await expect(bubble(page, SPANISH)).toContainText(ENGLISH);

  await composer(page).fill('Your order arrives tomorrow.');
  await button(page, 'Translate to Spanish').click();
  await expect(composer(page)).toHaveValue('Su pedido llega mañana.');
  await button(page, 'Undo').click();
  await expect(composer(page)).toHaveValue('Your order arrives tomorrow.');
  await button(page, 'Translate to Spanish').click();
  await expect(composer(page)).toHaveValue('Su pedido llega mañana.');
  expect(gateway.attempts).toEqual([]);

  await button(page, 'Send').click();
  expect(await gateway.waitForTexts(1)).toEqual(['Su pedido llega mañana.']);
});

test('Acceptance check 11: WhatsApp window', async ({ page, server, model }) => {
  const whatsapp = await server.addGateway('whatsapp');
  await whatsapp.write('Mei', 'Is the shop open today?', {
    sentAt: new Date(Date.now() - 25 * 3_600_000).toISOString(),
  });
  await signInAndOpen(page, server, 'Mei');
  const notice = page.getByText('Customer must message first on this channel');
  await expect(notice).toBeVisible();
  await expect(composer(page)).not.toBeEditable();
  await expect(button(page, 'Attach image')).toBeDisabled();

  model.answerWith('We are open until six.');
  await button(page, 'AI reply').click();
  await expect(composer(page)).toHaveValue('We are open until six.');
  await expect(button(page, 'Send')).toBeDisabled();
  await composer(page).press('Enter');
  await expectAccessible(page);
  expect(whatsapp.attempts).toEqual([]);

  await whatsapp.write('Mei', 'Hello again');
  await expect(notice).toBeHidden();
  await button(page, 'Send').click();
  expect(await whatsapp.waitForTexts(1)).toEqual(['We are open until six.']);
});
