import type { Contact, Conversation, FlowSubscription } from '@live-chat-crm/contract';
import { useCallback } from 'react';
import { byActivity, mergeContact, openContact } from '../sync';
import { currentClient } from './session';
import { useLoad, type Load } from './useLoad';
import { useSynced } from './useSynced';

export interface OpenContact extends Load {
  contact: Contact | undefined;
  subscriptions: FlowSubscription[] | undefined;
  conversations: Conversation[];
}

/** Opens a contact: from the cache at once, then from the server, and live from then on. */
export function useContact(id: string): OpenContact {
  const load = useLoad(useCallback(() => openContact(currentClient().replica, id), [id]));
  const contact = useSynced((state) => state.contacts[id]);
  const subscriptions = useSynced((state) => state.subscriptions[id]);
  const conversations = useSynced((state) =>
    Object.values(state.conversations)
      .filter(({ contactId }) => contactId === id)
      .sort(byActivity),
  );
  return { ...load, contact, subscriptions, conversations };
}

/** The contacts opened on this device, which are the ones that it has offline. */
export function useCachedContacts(): Contact[] {
  return useSynced((state) => Object.values(state.contacts));
}

/** Caches a copy that came some other way than as a reply, such as inside a conflict. The newer copy wins. */
export function keepContact(contact: Contact): void {
  currentClient().replica.update((state) => mergeContact(state, contact));
}
