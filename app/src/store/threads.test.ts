import { act, renderHook, waitFor } from '@testing-library/react-native';
import { aConversation, aMessage } from '../testing/records';
import { signInToFake } from '../testing/signedIn';
import { useThread } from '.';

async function openChat() {
  const server = await signInToFake({ conversations: [aConversation()], messages: [aMessage()] });
  const { result } = renderHook(() => useThread('chat'));
  const expectTexts = (...texts: string[]) =>
    waitFor(() => expect(result.current.messages.map(({ text }) => text)).toEqual(texts));
  await expectTexts('Hola');
  server.messages.push(aMessage({ id: 'missed', text: 'Missed', position: 2 }));
  return { server, result, expectTexts };
}

test('an open conversation that leaves sight and returns is read again', async () => {
  const { server, result, expectTexts } = await openChat();
  act(() => server.emit({ type: 'conversation.removed', conversationId: 'chat' }));
  expect(result.current).toMatchObject({ isOutOfSight: true, messages: [] });

  act(() => void server.change('chat', {}));
  await expectTexts('Hola', 'Missed');
  expect(result.current.isOutOfSight).toBe(false);
});

test('an open conversation is read again after a reset', async () => {
  const { server, expectTexts } = await openChat();
  act(() => server.emit({ type: 'reset' }));
  await expectTexts('Hola', 'Missed');
});
