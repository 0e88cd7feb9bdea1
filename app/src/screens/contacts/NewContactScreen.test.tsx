import { endpoints } from '@live-chat-crm/contract';
import { screen } from '@testing-library/react-native';
import { RequestError } from '../../api';
import { press, type } from '../../testing/byLabel';
import { FakeContact } from '../../testing/fakeContact';
import { renderScreens } from '../../testing/render';
import { signInToFake } from '../../testing/signedIn';
import { ContactScreen } from './ContactScreen';
import { NewContactScreen } from './NewContactScreen';

test('saving again after a lost reply names the same contact, and keeps what was typed in between', async () => {
  const server = await signInToFake();
  const stored = new FakeContact(server, { name: 'Maria', company: null });
  server.on(endpoints.createContact, () => Promise.reject(new RequestError(0)));
  renderScreens({ NewContact: NewContactScreen, Contact: ContactScreen });
  await type('Name', 'Maria');
  await press('Save');
  await screen.findByRole('alert');

  server.on(endpoints.createContact, () => stored.contact);
  await type('Company', 'Acme');
  await press('Save');
  await screen.findByText(/^Not in any flow/);

  const [first, second] = server.requestsTo(endpoints.createContact).map(({ body }) => body.id);
  expect([first, second]).toEqual([expect.any(String), first]);
  expect(stored.contact).toMatchObject({ name: 'Maria', company: 'Acme' });
});
