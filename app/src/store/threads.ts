import { baseLanguage, endpoints, type Message, type Translation, type User } from '@live-chat-crm/contract';
import { useCallback, useEffect, useMemo } from 'react';
import {
  changeMessage,
  loadOlder,
  openThread,
  queuedMessage,
  type Cancel,
  type LocalImage,
  type Outgoing,
  type ThreadMessage,
} from '../sync';
import { useMe } from './directory';
import { call, currentClient } from './session';
import { useLoad, type Load } from './useLoad';
import { usePager, type Pager } from './usePager';
import { syncedState, useSynced } from './useSynced';

export interface OpenThread extends Load {
  /** Oldest first, ending with what is still in the outbox. An unchanged message keeps its identity. */
  messages: ThreadMessage[];
  /** Whether the history is here, from the cache or the server. */
  isHeld: boolean;
  /** It is assigned to a teammate now, or does not exist. */
  isOutOfSight: boolean;
  hasOlder: boolean;
  older: Pager;
}

/** Opens a conversation: from the cache at once, then from the server, and live from then on. */
export function useThread(id: string): OpenThread {
  const load = useLoad(useCallback(() => openThread(currentClient().replica, id), [id]));
  const older = usePager(useCallback(() => loadOlder(currentClient().replica, id), [id]));
  const me = useMe();
  const thread = useSynced((state) => state.threads[id]);
  const isOutOfSight = useSynced((state) => id in state.outOfSight);
  const entries = useSynced((state) => state.outbox.filter((entry) => entry.conversationId === id));
  // A conversation that leaves sight and comes back has lost its thread.
  const isDropped = useSynced((state) => id in state.conversations) && !thread && !load.loading && !load.error;
  const { reload } = load;
  useEffect(() => void (isDropped && reload()), [isDropped, reload]);
  const stored = thread?.messages;
  const queued = useMemo(() => entries.map((entry) => queuedMessage(entry, me)), [entries, me]);
  const messages = useMemo(() => [...(stored ?? []), ...queued], [stored, queued]);
  return { ...load, messages, older, isOutOfSight, isHeld: Boolean(thread), hasOlder: thread?.hasOlder ?? false };
}

/** For `useFocusEffect`. Until it is cancelled, the conversation is marked read and teammates see this user in it. */
export function putOnScreen(id: string): Cancel {
  const client = currentClient();
  client.setOnScreen(id);
  return () => void (client.replica.state.onScreenId === id && client.setOnScreen(null));
}

/** The teammates who have the conversation on screen open too. */
export function useViewers(): User[] {
  return useSynced(({ users, viewerIds }) => users.filter(({ id }) => viewerIds.includes(id)));
}

/** Queues a private note, or a message with the draft's image. It rejects only if the device could not store it. */
export function queueMessage(conversationId: string, outgoing: Omit<Outgoing, 'image'>): Promise<void> {
  const { outbox, draftImages } = currentClient();
  if (outgoing.kind === 'note') return outbox.add(conversationId, outgoing);
  return draftImages.handOver(conversationId, (image) => outbox.add(conversationId, { ...outgoing, image }));
}

/** Sends a failed message again, whether it failed in the outbox or at the channel. */
export async function retryMessage(message: Pick<Message, 'id' | 'conversationId'>): Promise<void> {
  if (syncedState().outbox.some(({ id }) => id === message.id)) return currentClient().outbox.retry(message.id);
  await call(endpoints.retryMessage, { params: { id: message.conversationId, messageId: message.id } });
}

/** Gives up on a message that is `queued` and has failed. */
export function discardMessage(id: string): void {
  currentClient().outbox.discard(id);
}

/** Keeps a translation with its message, so that it shows again at once, offline too. */
export function storeTranslation(message: Message, targetLang: string, { text, sourceLang }: Translation): void {
  currentClient().replica.update((state) =>
    changeMessage(state, message, (held) =>
      // The customer may have edited it, or taken it back, while it was being translated.
      held.text === message.text
        ? { ...held, sourceLang, translations: { ...held.translations, [baseLanguage(targetLang)]: text } }
        : held,
    ),
  );
}

export function useDraft(conversationId: string): string {
  return useSynced((state) => state.drafts[conversationId] ?? '');
}

/** An empty text removes the draft. */
export function setDraft(conversationId: string, text: string): void {
  currentClient().drafts.set(conversationId, text);
}

export function setDraftImage(conversationId: string, image: LocalImage | undefined): void {
  currentClient().draftImages.set(conversationId, image);
}
