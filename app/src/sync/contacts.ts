import { endpoints } from '@live-chat-crm/contract';
import { readAllPages } from '../api';
import { CACHE_LIMITS } from './cache';
import { only } from './records';
import type { Replica } from './replica';

export async function loadSubscriptions(replica: Replica, id: string): Promise<void> {
  await replica.pull(
    (request) => readAllPages((query) => request(endpoints.listSubscriptions, { params: { id }, query })),
    (state, items) => ({ ...state, subscriptions: { ...state.subscriptions, [id]: items } }),
  );
}

/** Fetches a contact with its subscriptions and conversations, and makes room for them. */
export async function openContact(replica: Replica, id: string): Promise<void> {
  replica.update((state) => {
    const openedContacts = [...new Set([id, ...state.openedContacts])].slice(0, CACHE_LIMITS.contacts);
    return {
      openedContacts,
      contacts: only(state.contacts, openedContacts),
      subscriptions: only(state.subscriptions, openedContacts),
    };
  });
  await Promise.all([
    replica.call(endpoints.getContact, { params: { id } }),
    replica.call(endpoints.listContactConversations, { params: { id } }),
    loadSubscriptions(replica, id),
  ]);
}
