import { CONTACT_CHANGED_NOTICE } from '@live-chat-crm/contract';
import { button, expect, expectAccessible, restartOffline, signIn, test } from './support';
import { addContact, addTag, field, openContact, readContact, shownText } from './support/contacts';

test('Acceptance check 8: tag and flow management', async ({ page, server, gateway }) => {
  await gateway.write('Lucía', 'Hola');
  await openContact(page, server, 'Lucía', await server.addMember('Ben'));
  await field(page, 'Add a tag').fill('hot-lead');
  await button(page, 'Create “hot-lead”').click();
  await expect(button(page, 'Remove tag hot-lead')).toBeVisible();

  await button(page, 'Subscribe').click();
  await expect(button(page, 'Subscribe to Onboarding')).toContainText('Wait 20 hours');
  await expectAccessible(page);
  await button(page, 'Subscribe to Onboarding').click();
  await expect(shownText(page, /^Step 3 of 3, (today|tomorrow) \d\d:\d\d$/)).toBeVisible();
  await gateway.waitForTexts(1);

  await page.reload();
  await expect(button(page, 'Remove tag hot-lead')).toBeVisible();
  await expect(button(page, 'Unsubscribe from Onboarding')).toBeVisible();
  await field(page, 'Add a tag').fill(' Hot-Lead ');
  await field(page, 'Add a tag').press('Enter');
  await expect(shownText(page, 'This contact already has this tag')).toBeVisible();
  await expect(button(page, /^Remove tag/)).toHaveCount(1);
  await expectAccessible(page);
});

test('Acceptance check 9: invalid email', async ({ page, server }) => {
  const contact = await addContact(server, { name: 'Lucía' });
  await openContact(page, server, 'Lucía');
  await field(page, 'Email').fill('abc@');
  await button(page, 'Save').click();
  await expect(shownText(page, 'Enter a valid email address')).toBeVisible();
  await expect(field(page, 'Email')).toBeFocused();
  expect(await readContact(server, contact)).toEqual(contact);

  await field(page, 'Email').fill(' Lucia@Example.com ');
  await field(page, 'Phone').fill('+44 (0)20 7946-0958');
  await field(page, 'Notes').fill('Every line shows\n'.repeat(8));
  expect(await field(page, 'Notes').evaluate((box) => box.scrollHeight - box.clientHeight)).toBe(0);
  await button(page, 'Save').click();
  await expect(field(page, 'Phone')).toHaveValue('+442079460958');
  await expect(button(page, 'Call +44 20 7946 0958')).toBeVisible();
  await expect(button(page, 'Save')).toBeHidden();
  expect(await readContact(server, contact)).toMatchObject({ email: 'lucia@example.com', phone: '+442079460958' });
});

test('two agents edit one contact at once, and neither loses what they typed', async ({
  page,
  server,
  openBrowser,
}) => {
  const contact = await addContact(server, { name: 'Lucía', customFields: { Plan: 'Free', Seats: '2' } });
  const ben = await openBrowser();
  await Promise.all([
    openContact(page, server, 'Lucía'),
    openContact(ben, server, 'Lucía', await server.addMember('Ben')),
  ]);

  await field(ben, 'Company').fill('Ben’s guess');
  await field(ben, 'Value of Seats').fill('1');
  await field(page, 'Company').fill('Acme');
  await field(page, 'Value of Plan').fill('Pro');
  await field(page, 'Notes').fill('Call on Monday');
  await button(page, 'Save').click();

  await expect(shownText(ben, CONTACT_CHANGED_NOTICE)).toBeVisible();
  await expect(shownText(ben, 'Company: Acme')).toBeVisible();
  await expect(field(ben, 'Value of Plan')).toHaveValue('Pro');
  await expect(field(ben, 'Company')).toHaveValue('Ben’s guess');
  await ben.keyboard.type('0');
  await expect(field(ben, 'Value of Seats')).toHaveValue('10');

  await button(ben, 'Save').click();
  await expect(shownText(ben, 'Not saved yet')).toBeVisible();
  expect((await readContact(server, contact)).company).toBe('Acme');
  await expectAccessible(ben);

  await button(ben, 'Save').click();
  await expect(field(page, 'Company')).toHaveValue('Ben’s guess');
  await expect(shownText(ben, CONTACT_CHANGED_NOTICE)).toBeHidden();
  await expect(shownText(page, CONTACT_CHANGED_NOTICE)).toBeHidden();
  expect(await readContact(server, contact)).toMatchObject({
    notes: 'Call on Monday',
    customFields: { Plan: 'Pro', Seats: '10' },
  });
});

test('a contact opens offline, and a save tried there keeps the form', async ({ page, server }) => {
  const contact = await addContact(server, { name: 'Lucía' });
  await openContact(page, server, 'Lucía');
  await page.waitForFunction((id) => JSON.stringify({ ...localStorage }).includes(id), contact.id);
  await restartOffline(page, server);
  await page.getByRole('tab', { name: 'Contacts' }).click();
  await button(page, 'Lucía').click();
  await field(page, 'Company').fill('Acme');
  await button(page, 'Save').click();
  await expect(shownText(page, 'No connection, try again')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  const asked = page.waitForEvent('dialog');
  await page.evaluate('setTimeout(() => location.reload())');
  await (await asked).dismiss();
  await page.context().setOffline(false);
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();
  await button(page, 'Back').click();
  await expect(button(page, 'Lucía, Acme')).toBeVisible();
});

test('the Contacts tab scrolls on, searches, filters and creates, and a new contact can be texted', async ({
  page,
  server,
}) => {
  const sms = await server.addGateway('sms');
  await Promise.all(Array.from({ length: 70 }, (_, n) => addContact(server, { name: `Lead ${100 + n}` })));
  await addTag(server, 'vip', await addContact(server, { name: 'Zoë', company: 'Añil' }));
  await signIn(page, server);
  await page.getByRole('tab', { name: 'Contacts' }).click();
  await button(page, 'Lead 100').hover();
  await expectAccessible(page);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(button(page, /^Zoë/)).toBeInViewport({ timeout: 500 });
  }).toPass();

  const rows = page.getByTestId('contact-row');
  await page.getByRole('searchbox', { name: 'Search contacts' }).fill(' anil');
  await expect(rows).toHaveText([/Zoë/]);
  await button(page, 'Clear search').click();
  await expect(button(page, 'Lead 100')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Tagged vip' }).click();
  await expect(rows).toHaveText([/Zoë/]);

  await button(page, 'New contact').click();
  await field(page, 'Name').fill('Amir');
  await field(page, 'Phone').fill('0044 7400 123456');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await button(page, 'Message').click();
  await button(page, 'Test sms').click();
  await page.getByRole('textbox', { name: /message|reply/i }).fill('Hello Amir');
  await button(page, 'Send').click();
  await sms.waitForTexts(1);
  expect(sms.delivered).toMatchObject([{ to: '+447400123456', text: 'Hello Amir' }]);
});

test("an admin merges a duplicate after a preview, and an agent's edit of it carries over", async ({
  page,
  server,
  gateway,
  openBrowser,
}) => {
  const { contactId } = await gateway.open('lucia_m', 'Hola');
  await addTag(server, 'vip', { id: contactId });
  const kept = await addContact(server, { name: 'Lucía Martín', email: 'lucia@example.com' });
  const ben = await openBrowser();
  await Promise.all([
    openContact(page, server, 'Lucía Martín'),
    openContact(ben, server, 'lucia_m', await server.addMember('Ben')),
  ]);
  await field(ben, 'Company').fill('Acme');
  await button(page, 'Merge a duplicate').click();
  await button(page, /^lucia_m/).click();
  await expect(shownText(page, '1 conversation and 0 Smart Flows')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Merge').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Merge' }).click();

  await expect(button(page, 'Remove tag vip')).toBeVisible();
  await expect(button(page, /^Telegram.*Hola$/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByTestId('contact-row')).toHaveText([/Lucía Martín/]);

  await expect(field(ben, 'Name')).toHaveValue('Lucía Martín');
  await button(ben, 'Save').click();
  await expect(button(ben, 'Save')).toBeHidden();
  expect(await readContact(server, kept)).toMatchObject({ company: 'Acme', email: 'lucia@example.com' });
  await ben.reload();
  await expect(field(ben, 'Name')).toHaveValue('Lucía Martín');
});
