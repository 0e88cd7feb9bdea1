import { endpoints, type Translation } from '@live-chat-crm/contract';
import { act, screen, waitFor } from '@testing-library/react-native';
import { expectGone, heldBack, press, showConversation } from '../../../testing/conversationScreen';
import { refusal } from '../../../testing/fakeServer';
import { aMessage, aUser } from '../../../testing/records';
import { setAirplaneMode } from '../../../testing/signedIn';
import { toast } from '../../../ui';

const from = (sourceLang: string, text: string): Translation => ({ text, sourceLang, alreadyInLanguage: false });
const FIVE = ['Uno', 'Dos', 'Tres', 'Cuatro', 'Cinco'].map((text) => ({ text }));

// The switch outlasts its screen, so a test that turns it on turns it off again.
const flipSwitch = () => press('Translate all', 'switch');

test('a translation that came with its message shows offline, for any variant of the language', async () => {
  const server = await showConversation({
    messages: [{ sourceLang: 'es', translations: { en: 'Hello' } }],
    records: { me: aUser({ translateLang: 'en-GB' }) },
  });
  await screen.findByText('Hola');
  await setAirplaneMode(server, true);
  await press('Translate');
  expect(screen.getByText('Hello')).toBeOnTheScreen();
  await press('Show original');
  expect(screen.queryByText('Hello')).toBeNull();
});

test('a message taken for the wrong language can be translated anyway, and corrected again', async () => {
  const server = await showConversation({ messages: [{ text: 'Gift' }] });
  server.on(endpoints.translate, ({ body: { sourceLang } }) =>
    sourceLang
      ? from(sourceLang, sourceLang === 'de' ? 'Poison' : 'Married')
      : { text: 'Gift', sourceLang: 'en', alreadyInLanguage: true },
  );
  await press('Translate');
  await screen.findByText('Already in your language');
  await press('Translate anyway');
  await press('German', 'radio');
  await screen.findByText('Poison');
  await press('Translated from German, change language');
  await press('Swedish', 'radio');
  await screen.findByText('Married');
});

test("a model's download shows its progress, and the translation follows with no second tap", async () => {
  const server = await showConversation();
  server.on(endpoints.translate, () => Promise.reject(refusal(503, 'model_loading', 'Soon', { progress: 0.42 })));
  await press('Translate');
  await screen.findByText('Downloading the language… 42%');
  server.on(endpoints.translate, () => from('es', 'Hello'));
  await screen.findByText('Hello');
  expect(screen.queryByText(/Downloading/)).toBeNull();
});

test("a failure is a toast with the server's reason, and the next tap tries again", async () => {
  const server = await showConversation();
  server.on(endpoints.translate, () => Promise.reject(refusal(503, 'model_missing', 'No model for Thai to English')));
  await press('Translate');
  await screen.findByText('No model for Thai to English');
  server.on(endpoints.translate, () => from('es', 'Hello'));
  await press('Translate');
  await screen.findByText('Hello');
});

test('an edited message is translated afresh', async () => {
  const server = await showConversation();
  server.on(endpoints.translate, () => from('es', 'Hello'));
  await press('Translate');
  await screen.findByText('Hello');
  server.on(endpoints.translate, () => from('es', 'Goodbye'));
  const message = aMessage({ id: 'm0', text: 'Adiós', edited: true, revision: 2000 });
  await act(async () => server.emit({ type: 'message.updated', message }));
  await screen.findByText('Goodbye');
  expect(screen.queryByText('Hello')).toBeNull();
});

test('the switch translates two at a time, newest first, and then whatever arrives', async () => {
  const server = await showConversation({ messages: FIVE });
  const { answer, give } = heldBack<null>();
  const asked = () => server.requestsTo(endpoints.translate).map(({ body }) => body.messageId);
  server.on(endpoints.translate, ({ body }) => answer.then(() => from('es', `English ${body.messageId}`)));
  await screen.findByText('Uno');
  await flipSwitch();
  await waitFor(() => expect(asked()).toEqual(['m4', 'm3']));

  await act(async () => give(null));
  await screen.findByText('English m0');
  await act(async () => server.write({ id: 'late' }));
  await screen.findByText('English late');
  expect(asked()).toHaveLength(6);
  await flipSwitch();
  await expectGone('English late');
});

test("the switch translates the team's replies, but not notes, and passes over the reader's own language", async () => {
  const server = await showConversation({
    messages: [
      { text: 'Su pedido llega mañana', direction: 'out' },
      { text: 'Este cliente paga tarde', direction: 'system', note: { kind: 'private' } },
      { text: 'Thanks', sourceLang: 'en' },
    ],
  });
  server.on(endpoints.translate, () => from('es', 'Your order comes tomorrow'));
  await screen.findByText('Thanks');
  await flipSwitch();
  await screen.findByText('Your order comes tomorrow');
  expect(server.requestsTo(endpoints.translate)).toHaveLength(1);
  expect(screen.queryByText('Already in your language')).toBeNull();
  await flipSwitch();
});

test('when the switch fails on every message, it says so once', async () => {
  const server = await showConversation({ messages: FIVE });
  const toasts = jest.spyOn(toast, 'error');
  server.on(endpoints.translate, () => Promise.reject(refusal(503, 'model_failed')));
  await screen.findByText('Uno');
  await flipSwitch();
  await waitFor(() => expect(screen.getAllByRole('button', { name: 'Translate' })).toHaveLength(5));
  expect(server.requestsTo(endpoints.translate)).toHaveLength(5);
  expect(toasts).toHaveBeenCalledTimes(1);
  await flipSwitch();
});
