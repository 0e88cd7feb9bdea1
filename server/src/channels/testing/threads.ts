import { endpoints, type Message } from '@live-chat-crm/contract';
import type { ApiClient } from '../../testing/apiClient';
import { eventually } from '../../testing/eventually';

/** Every message to or from a customer, thread by thread, without the system's notes. */
export async function allMessages(admin: ApiClient) {
  const threads = await Promise.all((await admin.inbox()).toReversed().map(({ id }) => admin.thread(id)));
  return threads.flat().filter(({ direction }) => direction !== 'system');
}

export async function allTexts(admin: ApiClient) {
  return (await allMessages(admin)).map(({ text }) => text);
}

export function waitForMessage(admin: ApiClient, matches: string | ((message: Message) => unknown)) {
  return eventually(async () =>
    (await allMessages(admin)).find(typeof matches === 'string' ? ({ text }) => text === matches : matches),
  );
}

/** A channel as it is now. */
export async function readChannel(reader: ApiClient, { id }: { id: string }) {
  return (await reader.call(endpoints.listChannels)).items.find((channel) => channel.id === id);
}
