import type { EventFrame } from '@live-chat-crm/contract';
import {
  changeThread,
  dropTag,
  dropUser,
  loseSight,
  mergeContact,
  mergeConversations,
  mergeMessage,
  mergeUser,
} from './merge';
import { upsert } from './records';
import type { SyncState } from './state';

/** The directory stays until its refetch replaces it, so that names do not blink away. */
function startOver(state: SyncState): SyncState {
  return {
    ...state,
    resets: state.resets + 1,
    counts: null,
    conversations: {},
    threads: {},
    contacts: {},
    subscriptions: {},
    extents: {},
    outOfSight: {},
    pendingReads: {},
  };
}

export function applyEvent(state: SyncState, event: EventFrame): SyncState {
  switch (event.type) {
    case 'message.created':
      return mergeMessage(mergeConversations(state, [event.conversation]), event.message);
    case 'message.updated':
      return mergeMessage(state, event.message);
    case 'message.removed':
      return changeThread(state, event.conversationId, (thread) => ({
        ...thread,
        messages: thread.messages.filter(({ id }) => id !== event.messageId),
      }));
    case 'conversation.updated':
      return mergeConversations(state, [event.conversation]);
    case 'conversation.removed':
      return loseSight(state, event.conversationId, event.seq);
    case 'contact.updated':
      return state.contacts[event.contact.id] ? mergeContact(state, event.contact) : state;
    case 'subscriptions.changed':
      return state;
    case 'tag.updated':
      return { ...state, tags: upsert(state.tags, event.tag) };
    case 'tag.removed':
      return dropTag(state, event.tagId);
    case 'flow.updated':
      return { ...state, flows: upsert(state.flows, event.flow) };
    case 'channel.updated':
      return { ...state, channels: upsert(state.channels, event.channel) };
    case 'user.updated':
      return mergeUser(state, event.user);
    case 'user.removed':
      return dropUser(state, event.userId);
    case 'workspace.updated':
      return { ...state, workspace: event.workspace };
    case 'reset':
      return startOver(state);
  }
}
