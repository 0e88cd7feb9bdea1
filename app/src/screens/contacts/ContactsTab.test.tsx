import { endpoints } from '@live-chat-crm/contract';
import { act, screen, waitFor } from '@testing-library/react-native';
import { press } from '../../testing/byLabel';
import { aContact, aTag } from '../../testing/records';
import { renderScreens } from '../../testing/render';
import { signInToFake } from '../../testing/signedIn';
import { ContactsTab } from './ContactsTab';

const names = () => screen.queryAllByTestId('contact-row').map(({ props }) => props.accessibilityLabel.split(',')[0]);
const expectRows = (...expected: string[]) => waitFor(() => expect(names().sort()).toEqual(expected));

test('a filtered list follows teammates as they tag, untag and merge contacts', async () => {
  const server = await signInToFake({ tags: [aTag()] });
  const amir = aContact({ id: 'amir', name: 'Amir', tagIds: ['tag'] });
  const bea = aContact({ id: 'bea', name: 'Bea' });
  server.on(endpoints.listContacts, ({ query }) => ({ items: query.tagId ? [amir] : [amir, bea], nextCursor: null }));
  const announce = (contact: typeof amir) => act(async () => server.emit({ type: 'contact.updated', contact }));
  renderScreens({ Contacts: ContactsTab });
  await expectRows('Amir', 'Bea');
  await press('Tagged hot-lead');
  await expectRows('Amir');

  await announce({ ...bea, tagIds: ['tag'], revision: 2 });
  await announce({ ...amir, tagIds: [], revision: 3 });
  await expectRows('Bea');
  await announce({ ...bea, tagIds: ['tag'], mergedIntoId: 'amir', revision: 4 });
  await press('Show all contacts');
  await expectRows('Amir');
});
