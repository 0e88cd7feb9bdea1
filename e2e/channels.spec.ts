import { ApiClient } from '../server/src/testing/apiClient';
import { button, expect, expectAccessible, test } from './support';
import { field, openSetting, shownText } from './support/contacts';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('an admin connects, edits, disconnects and reconnects a channel', async ({ page, server, gateway }) => {
  const deliverUrl = String(gateway.channel.settings.deliverUrl);
  const secret = page.getByLabel('Secret', { exact: true });
  const post = async (path: string, token: string) =>
    (await new ApiClient(server, token).request('POST', path, { id: token, from: { id: '1' }, text: 'Hi' })).status;

  await openSetting(page, server, 'Channels');
  await expect(button(page, 'Webchat, Connected')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Connect SMS').click();
  await page.getByRole('radio', { name: /gateway/i }).click();
  await field(page, 'Name').fill('Shop line');
  await field(page, 'Delivery address').fill('not an address');
  await secret.fill('the first long secret');
  await button(page, 'Connect').click();
  await expect(field(page, 'Delivery address')).toHaveAttribute('aria-invalid', 'true');
  await expectAccessible(page);
  await field(page, 'Delivery address').fill(deliverUrl);
  await button(page, 'Connect').click();

  await button(page, 'Copy: Webhook address').click();
  await expect(shownText(page, 'Copied')).toBeVisible();
  const webhook = new URL(await page.evaluate(() => navigator.clipboard.readText())).pathname;
  await button(page, 'Test connection').click();
  await expect(shownText(page, 'The check passed')).toBeVisible();
  await expectAccessible(page);

  await field(page, 'Delivery address').fill(`${deliverUrl}/sms`);
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();
  expect(await post(webhook, 'the first long secret')).toBe(200);

  await button(page, 'Disconnect channel').click();
  await button(page, 'Disconnect').click();
  await button(page, 'Reconnect').click();
  await expect(shownText(page, 'Secret is required')).toBeVisible();
  await secret.fill('the second long secret');
  await button(page, 'Reconnect').click();
  await expect(button(page, 'Reconnect')).toBeHidden();
  expect(await post(webhook, 'the second long secret')).toBe(200);
  await button(page, 'Back').click();
  await expect(button(page, 'Shop line, Connected')).toBeVisible();
});
