import type { endpoints } from '@live-chat-crm/contract';

/**
 * Who may call a route. Written apart from the contract's `access`, so that a change to either fails a test.
 * `own` and `admin` name no record; `record` is open to every member of the record's workspace.
 */
export type Access = 'public' | 'own' | 'admin' | 'adminRecord' | 'record' | 'conversation';

/** The ids that a walk aims at. A path's first segment picks its `:id`. */
export type Records = Record<
  'conversations' | 'contacts' | 'channels' | 'users' | 'tags' | 'flows' | 'messageId' | 'sourceId',
  string
>;

export const CONTRACT_ROUTES: Record<keyof typeof endpoints, Access> = {
  health: 'public',
  setup: 'public',
  login: 'public',
  resetPassword: 'public',
  acceptInvite: 'public',
  logout: 'own',
  getMe: 'own',
  updateMe: 'own',
  changePassword: 'own',
  registerPushToken: 'own',
  getWorkspace: 'own',
  listUsers: 'own',
  listChannels: 'own',
  listConversations: 'own',
  countConversations: 'own',
  uploadImage: 'own',
  listContacts: 'own',
  createContact: 'own',
  listFieldNames: 'own',
  listTags: 'own',
  createTag: 'own',
  listFlows: 'own',
  translateDraft: 'own',
  draftReply: 'own',
  updateWorkspace: 'admin',
  createInvite: 'admin',
  listTransports: 'admin',
  createChannel: 'admin',
  createFlow: 'admin',
  changeRole: 'adminRecord',
  removeUser: 'adminRecord',
  createResetLink: 'adminRecord',
  updateChannel: 'adminRecord',
  testChannel: 'adminRecord',
  disconnectChannel: 'adminRecord',
  setAutomation: 'adminRecord',
  previewMerge: 'adminRecord',
  mergeContacts: 'adminRecord',
  updateFlow: 'adminRecord',
  listContactConversations: 'record',
  listReachableChannels: 'record',
  startConversation: 'record',
  getContact: 'record',
  updateContact: 'record',
  tagContact: 'record',
  untagContact: 'record',
  updateTag: 'record',
  deleteTag: 'record',
  listSubscriptions: 'record',
  subscribe: 'record',
  restartSubscription: 'record',
  unsubscribe: 'record',
  getConversation: 'conversation',
  updateConversation: 'conversation',
  markRead: 'conversation',
  listMessages: 'conversation',
  sendMessage: 'conversation',
  retryMessage: 'conversation',
  addNote: 'conversation',
  translate: 'conversation',
  getContactLanguage: 'conversation',
};

/** A built file is there only after a build. */
const BUILT_FILE = [200, 404];

/** The routes outside the contract, with what they answer a caller who has no token, secret or signature. */
export const OTHER_ROUTES: Record<string, number[]> = {
  'GET /': [302],
  'GET /app': [302],
  'GET /app/*': BUILT_FILE,
  'GET /widget.js': BUILT_FILE,
  'GET /realtime': [401],
  'GET /media/:hash': [404],
  'GET /webhooks/meta': [401],
  'POST /webhooks/meta': [401],
  'POST /webhooks/telegram/:channelId': [401],
  'POST /webhooks/gateway/:channelId': [401],
  'OPTIONS /webchat/:channelId/*': [204],
  'GET /webchat/:channelId/try': [200],
  'GET /webchat/:channelId/profile': [200],
  'GET /webchat/:channelId/messages': [401],
  'POST /webchat/:channelId/messages': [401],
  'POST /webchat/:channelId/images/:id': [401],
  'POST /webchat/:channelId/details': [401],
  'POST /webchat/:channelId/receipts': [401],
  'GET /webchat/:channelId/socket': [401],
};
