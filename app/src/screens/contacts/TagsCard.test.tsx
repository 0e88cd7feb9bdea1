import { endpoints, type Tag } from '@live-chat-crm/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { press, type } from '../../testing/byLabel';
import { FakeContact } from '../../testing/fakeContact';
import { refusal } from '../../testing/fakeServer';
import { aTag } from '../../testing/records';
import { renderScreens } from '../../testing/render';
import { signInToFake } from '../../testing/signedIn';
import { ContactScreen } from './ContactScreen';

const TAGS: Tag[] = Array.from({ length: 12 }, (_, n) => aTag({ id: `${n + 1}`, name: `week ${n + 1}` }));

async function showTags(tagIds: string[] = []) {
  const server = await signInToFake({ tags: TAGS });
  const stored = new FakeContact(server, { tagIds });
  renderScreens({ Contact: ContactScreen }, { contactId: 'contact' });
  await screen.findByText(/^Not in any flow/);
  return { server, stored };
}

test('every tag can be picked without knowing its name, and numbers sort as numbers', async () => {
  const { stored } = await showTags();
  expect(screen.getByLabelText('Add tag week 5')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Add tag week 12')).toBeNull();
  await press('7 more tags');
  await press('Add tag week 12');
  expect(stored.contact.tagIds).toEqual(['12']);
});

test('a removal shows that it is under way, is sent once, and can be undone without losing what was typed', async () => {
  const { server, stored } = await showTags(['1']);
  let answer = () => {};
  const untag = server.on(endpoints.untagContact, async (request) => {
    await new Promise<void>((resolve) => (answer = resolve));
    return untag(request);
  });
  await type('Add a tag', 'vip');
  await press('Remove tag week 1');
  expect(screen.getByLabelText('Remove tag week 1')).toBeDisabled();
  await press('Remove tag week 1');
  await act(async () => answer());
  expect(server.requestsTo(endpoints.untagContact)).toHaveLength(1);
  expect(stored.contact.tagIds).toEqual([]);

  await press('Undo');
  expect(stored.contact.tagIds).toEqual(['1']);
  expect(screen.getByLabelText('Add a tag')).toHaveDisplayValue('vip');
});

test('a double tap adds one tag, not also the one that slides into its place', async () => {
  const { stored } = await showTags();
  const now = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  const tap = (label: string, pageX: number) =>
    act(async () => fireEvent.press(screen.getByLabelText(label), { nativeEvent: { pageX, pageY: 500 } }));
  await tap('Add tag week 1', 60);
  await tap('Add tag week 2', 63);
  await tap('Add tag week 3', 180);
  now.mockRestore();
  expect(stored.contact.tagIds).toEqual(['1', '3']);
});

test("a refusal to create a tag gives the server's reason, and keeps the name", async () => {
  const { server } = await showTags();
  server.on(endpoints.createTag, () => Promise.reject(refusal(409, 'conflict', 'No room for more tags')));
  await type('Add a tag', 'vip');
  await press('Create “vip”');
  await screen.findByText('No room for more tags');
  expect(screen.getByLabelText('Add a tag').props.value).toBe('vip');
});
