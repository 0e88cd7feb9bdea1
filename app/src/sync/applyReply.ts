import {
  canSee,
  endpoints,
  type Channel,
  type Conversation,
  type Endpoint,
  type FlowSubscription,
  type ParamsOf,
  type ReplyOf,
  type SmartFlow,
  type Tag,
  type Workspace,
} from '@live-chat-crm/contract';
import { dropTag, dropUser, loseSight, mergeContact, mergeConversations, mergeMessage, mergeUser } from './merge';
import { upsert } from './records';
import { viewerOf } from './selectors';
import type { SyncState } from './state';

type Endpoints = typeof endpoints;
type Merger<E extends Endpoint> = (state: SyncState, reply: ReplyOf<E>, params: ParamsOf<E>) => SyncState;
type AnyMerger = (state: SyncState, reply: unknown, params: unknown) => SyncState;

const conversation = (state: SyncState, copy: Conversation): SyncState => mergeConversations(state, [copy]);
const workspace = (state: SyncState, copy: Workspace): SyncState => ({ ...state, workspace: copy });
const tag = (state: SyncState, copy: Tag): SyncState => ({ ...state, tags: upsert(state.tags, copy) });
const flow = (state: SyncState, copy: SmartFlow): SyncState => ({ ...state, flows: upsert(state.flows, copy) });
const channel = (state: SyncState, copy: Channel): SyncState => ({ ...state, channels: upsert(state.channels, copy) });

function changeSubscriptions(
  state: SyncState,
  contactId: string,
  change: (held: FlowSubscription[]) => FlowSubscription[],
): SyncState {
  const changed = change(state.subscriptions[contactId] ?? []);
  return { ...state, subscriptions: { ...state.subscriptions, [contactId]: changed } };
}

const subscription = (state: SyncState, copy: FlowSubscription): SyncState =>
  changeSubscriptions(state, copy.contactId, (held) => upsert(held, copy));

/** What each route's reply teaches the cache, so that a change shows before its event arrives. */
const MERGERS: { [Name in keyof Endpoints]?: Merger<Endpoints[Name]> } = {
  getMe: mergeUser,
  updateMe: mergeUser,
  registerPushToken: mergeUser,
  changeRole: mergeUser,
  removeUser: (state, _reply, { id }) => dropUser(state, id),
  getWorkspace: workspace,
  updateWorkspace: workspace,

  createChannel: channel,
  updateChannel: channel,
  testChannel: channel,
  disconnectChannel: channel,

  countConversations: (state, counts) => ({ ...state, counts }),
  getConversation: conversation,
  markRead: conversation,
  setAutomation: conversation,
  startConversation: conversation,
  updateConversation: (state, copy) =>
    canSee(viewerOf(state), copy.assigneeId) ? conversation(state, copy) : loseSight(state, copy.id, copy.revision),
  listContactConversations: (state, { items }) => mergeConversations(state, items),

  sendMessage: mergeMessage,
  retryMessage: mergeMessage,
  addNote: mergeMessage,

  getContact: mergeContact,
  createContact: mergeContact,
  updateContact: mergeContact,
  tagContact: mergeContact,
  untagContact: mergeContact,
  mergeContacts: mergeContact,

  createTag: tag,
  updateTag: tag,
  deleteTag: (state, _reply, { id }) => dropTag(state, id),

  createFlow: flow,
  updateFlow: flow,
  subscribe: subscription,
  restartSubscription: subscription,
  unsubscribe: (state, _reply, { id, flowId }) =>
    changeSubscriptions(state, id, (held) => held.filter((one) => one.flowId !== flowId)),
};

const BY_ENDPOINT = new Map<Endpoint, AnyMerger>(
  Object.entries(MERGERS).map(([name, merger]) => [endpoints[name as keyof Endpoints], merger as AnyMerger]),
);

export function mergerFor(endpoint: Endpoint): AnyMerger | undefined {
  return BY_ENDPOINT.get(endpoint);
}
