import { endpoints, type Translation } from '@live-chat-crm/contract';
import { act, screen, waitFor } from '@testing-library/react-native';
import { expectDraft, heldBack, press, showConversation, type } from '../../../testing/conversationScreen';
import { refusal, type FakeServer } from '../../../testing/fakeServer';

const translated = (text: string): Translation => ({ text, sourceLang: 'en', alreadyInLanguage: false });
const speaksSpanish = (server: FakeServer) => server.on(endpoints.getContactLanguage, () => ({ lang: 'es' }));

test('AI reply reads the last 20 messages, no notes, and what it replaces can be undone', async () => {
  const lines = Array.from({ length: 22 }, (_, n) => ({ text: `Line ${n}` }));
  const server = await showConversation({
    messages: [...lines, { text: 'Secret', direction: 'system', note: { kind: 'private' } }],
  });
  server.on(endpoints.draftReply, () => ({ text: 'Happy to help' }));
  await screen.findByText('Secret');
  type('My own words');
  await press('AI reply');
  await expectDraft('Happy to help');
  expect(server.requestsTo(endpoints.draftReply)[0]).toMatchObject({
    body: { contactName: 'José García', messages: lines.slice(2) },
    timeoutMs: 15_000,
  });

  await press('Undo');
  await expectDraft('My own words');
  expect(server.requestsTo(endpoints.sendMessage)).toEqual([]);
});

test('a refused AI reply leaves the composer as it was', async () => {
  const server = await showConversation();
  server.on(endpoints.draftReply, () => Promise.reject(refusal(503, 'model_missing', 'No model is installed')));
  await screen.findByText('Hola');
  type('My own words');
  await press('AI reply');
  await screen.findByText("Couldn't draft a reply");
  expect(screen.getByText('No model is installed')).toBeOnTheScreen();
  await expectDraft('My own words');
});

test('a draft that comes after the agent has sent their own reply is dropped', async () => {
  const server = await showConversation();
  const { answer, give } = heldBack<{ text: string }>();
  server.on(endpoints.draftReply, () => answer);
  await screen.findByText('Hola');
  await press('AI reply');
  type('Never mind');
  await press('Send');
  await act(async () => give({ text: 'Too late' }));
  await screen.findByText('Sent');
  await expectDraft('');
});

test("an AI draft can be read in the agent's language and translated back, with undo at each step", async () => {
  const server = await showConversation({ prepare: speaksSpanish });
  server.on(endpoints.draftReply, () => ({ text: 'Con gusto' }));
  server.on(endpoints.translateDraft, ({ body }) => translated(body.targetLang === 'en' ? 'Gladly' : 'Con placer'));
  await screen.findByText('Hola');
  await press('AI reply');
  await press('Translate to English');
  await expectDraft('Gladly');
  await press('Translate to Spanish');
  await expectDraft('Con placer');
  for (const earlier of ['Gladly', 'Con gusto', '']) {
    await press('Undo');
    await expectDraft(earlier);
  }
});

test('a translation does not replace words typed while it was on its way', async () => {
  const server = await showConversation({ prepare: speaksSpanish });
  const { answer, give } = heldBack<Translation>();
  server.on(endpoints.translateDraft, () => answer);
  type('Hello');
  await press('Translate to Spanish');
  await waitFor(() => expect(server.requestsTo(endpoints.translateDraft)).toHaveLength(1));
  type('Hello, and one more thing');
  await act(async () => give(translated('Hola')));
  await screen.findByText('Your draft changed, so it was not replaced');
  await expectDraft('Hello, and one more thing');
});
