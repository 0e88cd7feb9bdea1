import { button, expect, expectAccessible, inboxRow, inboxTab, signIn, test } from './support';
import { addContact, addTag, field, openSetting, shownText } from './support/contacts';

test('tags are created, renamed and deleted, and a teammate sees each change', async ({
  page,
  server,
  gateway,
  openBrowser,
}) => {
  const { contactId } = await gateway.open('Lucía', 'Hola');
  await addTag(server, 'lead', { id: contactId }, await addContact(server, { name: 'Amir' }));
  const ben = await openBrowser();
  await Promise.all([openSetting(page, server, 'Tags'), signIn(ben, server, await server.addMember('Ben'))]);
  await inboxTab(ben, 'Unassigned').click();
  await expect(shownText(page, '2 contacts')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'New tag').click();
  await field(page, 'Tag name').fill('LEAD ');
  await button(page, 'Create tag').click();
  await expect(shownText(page, 'There is already a tag "lead"')).toBeVisible();
  await expectAccessible(page);
  await field(page, 'Tag name').fill('vip');
  await button(page, 'Create tag').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(button(page, 'Rename vip')).toBeVisible();

  await button(page, 'Rename lead').click();
  await field(page, 'Tag name').fill('prospect');
  await button(page, 'Save').click();
  await expect(inboxRow(ben, 'Lucía')).toContainText('prospect');

  await button(page, 'Delete prospect').click();
  await expect(shownText(page, '2 contacts have this tag')).toBeVisible();
  await button(page, 'Delete').click();
  await expect(button(page, 'Rename prospect')).toBeHidden();
  await expect(inboxRow(ben, 'Lucía')).not.toContainText('prospect');
});
