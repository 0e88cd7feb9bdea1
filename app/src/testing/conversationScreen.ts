import type { Conversation, Message } from '@live-chat-crm/contract';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ConversationScreen } from '../screens/conversation/ConversationScreen';
import type { FakeServer } from './fakeServer';
import { aConversation, aMessage } from './records';
import { renderScreens } from './render';
import { signInToFake } from './signedIn';

interface Scene {
  conversation?: Partial<Conversation>;
  /** Oldest first. */
  messages?: Partial<Message>[];
  records?: Partial<FakeServer>;
  prepare?: (server: FakeServer) => unknown;
}

export function renderConversation() {
  return renderScreens({ Conversation: ConversationScreen, Contact: () => null }, { conversationId: 'chat' });
}

/** Signs in to a fake server that holds one conversation, and opens it. */
export async function showConversation({ conversation, messages = [{}], records, prepare }: Scene = {}) {
  const server = await signInToFake({
    conversations: [aConversation(conversation)],
    messages: messages.map((fields, index) => aMessage({ id: `m${index}`, position: index + 1, ...fields })),
    ...records,
  });
  prepare?.(server);
  renderConversation();
  await screen.findByLabelText('Message');
  return server;
}

export const composer = () => screen.getByLabelText('Message');
export const type = (text: string) => fireEvent.changeText(composer(), text);
export const expectDraft = (text: string) => waitFor(() => expect(composer()).toHaveDisplayValue(text));
export const expectGone = (text: string | RegExp) => waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

export async function press(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

/** An answer that the test gives when it chooses. */
export function heldBack<Value>() {
  let give: (value: Value) => void = () => {};
  const answer = new Promise<Value>((resolve) => (give = resolve));
  return { answer, give };
}
