import { CONTACT_CHANGED_NOTICE, endpoints, type Contact } from '@live-chat-crm/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RequestError } from '../../api';
import { press, type } from '../../testing/byLabel';
import { FakeContact } from '../../testing/fakeContact';
import { refusal } from '../../testing/fakeServer';
import { aTag } from '../../testing/records';
import { renderScreens } from '../../testing/render';
import { signInToFake } from '../../testing/signedIn';
import { ContactScreen } from './ContactScreen';

const valueOf = (label: string) => screen.getByLabelText(label).props.value;
const saveBarGoes = () => waitFor(() => expect(screen.queryAllByText('Save').length).toBe(0));

async function showContact(fields: Partial<Contact> = {}) {
  const server = await signInToFake();
  const stored = new FakeContact(server, fields);
  renderScreens({ Contact: ContactScreen }, { contactId: 'contact' });
  await screen.findByText(/^Not in any flow/);
  const saves = () => server.requestsTo(endpoints.updateContact).map(({ body }) => body);
  return { server, stored, saves };
}

test('faults show beside their fields and block the save; Cancel restores the contact', async () => {
  const { saves } = await showContact({ customFields: { Plan: 'Pro' } });
  await type('Name', ' ');
  await type('Email', 'abc@');
  await type('Phone', '020 7946 0958');
  await press('Add field');
  await type('Name of field 2', ' plan');
  await press('Save');
  await screen.findByText('Name is required');
  expect(screen.getByText('Enter a valid email address')).toBeOnTheScreen();
  expect(screen.getByText(/^Add the country code/)).toBeOnTheScreen();
  expect(screen.getByText('Another field has this name')).toBeOnTheScreen();
  expect(saves()).toEqual([]);

  await press('Cancel');
  await saveBarGoes();
  expect(valueOf('Name')).toBe('José García');
  expect(screen.queryByLabelText('Name of field 2')).toBeNull();
});

test('custom fields are renamed, removed and added from a suggestion, and nothing else is sent', async () => {
  const { stored, saves } = await showContact({ company: 'Acme', customFields: { Plan: 'Pro', Seats: '2' } });
  const { updatedAt } = stored.contact;
  await type('Name of field 2', 'Licences');
  await press('Remove Plan');
  await press('Add field Budget');
  await type('Value of Budget', ' 900 ');
  await press('Add field');
  await press('Save');
  await saveBarGoes();
  expect(saves()).toEqual([{ updatedAt, customFields: { Licences: '2', Budget: '900' } }]);
  expect(screen.queryByText(CONTACT_CHANGED_NOTICE)).toBeNull();
});

test('a save that meets a 409 shows the fresh values, and the next keeps the work of both', async () => {
  const { server, stored } = await showContact({ customFields: { Plan: 'Free', Seats: '2' } });
  server.frozen = true;
  stored.save({ company: 'Theirs', notes: 'Call Monday', customFields: { Plan: 'Pro', Seats: '2' } });
  await type('Company', 'Mine');
  await type('Value of Seats', '5');
  await press('Save');
  await screen.findByText('Company: Theirs');
  expect(screen.getByText(CONTACT_CHANGED_NOTICE)).toBeOnTheScreen();
  expect([valueOf('Company'), valueOf('Notes')]).toEqual(['Mine', 'Call Monday']);

  await press('Save');
  await saveBarGoes();
  expect(stored.contact).toMatchObject({
    company: 'Mine',
    notes: 'Call Monday',
    customFields: { Plan: 'Pro', Seats: '5' },
  });
});

test('a live change to a field being edited holds back the save, unless their value is taken', async () => {
  const { stored, saves } = await showContact();
  await type('Company', 'Mine');
  await type('Notes', 'My note');
  await act(async () => void stored.save({ company: 'Theirs' }));
  await press('Save');
  await screen.findByText(/^Not saved yet/);

  await act(async () => void stored.save({ notes: 'Their note' }));
  await press('Save');
  await screen.findByText(/^Not saved yet/);
  expect(saves()).toEqual([]);

  await press('Use their Company');
  await press('Save');
  await saveBarGoes();
  expect(stored.contact).toMatchObject({ company: 'Theirs', notes: 'My note' });
});

test('an untouched form follows a teammate without a notice', async () => {
  const { stored } = await showContact({ customFields: { Plan: 'Free' } });
  await act(async () => void stored.save({ name: 'José G.', customFields: { Seats: '3' } }));
  await screen.findByLabelText('Value of Seats');
  expect(valueOf('Name')).toBe('José G.');
  expect(screen.queryByLabelText('Value of Plan')).toBeNull();
  expect(screen.queryByText(CONTACT_CHANGED_NOTICE)).toBeNull();
  expect(screen.queryByText('Save')).toBeNull();
});

test('typing survives a failed save, a server reset and a slow save', async () => {
  const { server, stored } = await showContact();
  const save = server.on(endpoints.updateContact, () => Promise.reject(new RequestError(0)));
  await type('Company', 'Acme');
  await press('Save');
  await screen.findByText('No connection, try again');
  await act(async () => server.emit({ type: 'reset' }));
  await waitFor(() => expect(server.requestsTo(endpoints.getContact)).toHaveLength(2));

  let answer = () => {};
  server.on(endpoints.updateContact, (request) => {
    const saved = save(request);
    return new Promise((resolve) => (answer = () => resolve(saved)));
  });
  await press('Save');
  await waitFor(() => expect(stored.contact.company).toBe('Acme'));
  await type('Company', 'Acme Ltd');
  await act(async () => answer());
  await screen.findByText('Contact saved');
  expect(valueOf('Company')).toBe('Acme Ltd');
  expect(screen.queryByText(CONTACT_CHANGED_NOTICE)).toBeNull();
});

test('a tag that a teammate has just created is used, and is never added twice', async () => {
  const { server } = await showContact();
  server.tags = [aTag()];
  server.on(endpoints.createTag, () => Promise.reject(refusal(409, 'conflict')));
  await type('Add a tag', 'Hot-Lead');
  await press('Create “Hot-Lead”');
  await screen.findByLabelText('Remove tag hot-lead');
  await waitFor(() => expect(valueOf('Add a tag')).toBe(''));

  await type('Add a tag', ' HOT-LEAD');
  fireEvent(screen.getByLabelText('Add a tag'), 'submitEditing');
  await screen.findByText('This contact already has this tag');
  expect(server.requestsTo(endpoints.tagContact)).toHaveLength(1);

  await press('Remove tag hot-lead');
  await screen.findByLabelText('Add tag hot-lead');
});
