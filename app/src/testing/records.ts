import type { Channel, Contact, Conversation, Message, Tag, User, Workspace } from '@live-chat-crm/contract';

const workspaceId = 'workspace';
const AT = '2026-03-02T10:00:00.000Z';

function builder<Item>(defaults: Item) {
  return (overrides: Partial<Item> = {}): Item => ({ ...defaults, ...overrides });
}

export const aWorkspace = builder<Workspace>({
  id: workspaceId,
  name: 'Acme',
  createdAt: AT,
  agentsSeeAll: false,
  businessDescription: '',
  flowsSuspended: false,
});

export const aUser = builder<User>({
  id: 'ana',
  email: 'ana@example.com',
  displayName: 'Ana Silva',
  avatarUrl: null,
  role: 'agent',
  workspaceId,
  translateLang: 'en',
  pushEnabled: true,
  availability: 'online',
  pushTokens: [],
});

export const aChannel = builder<Channel>({
  id: 'channel',
  workspaceId,
  type: 'telegram',
  label: 'Telegram',
  status: 'connected',
  transport: 'gateway',
  disconnected: false,
  lastError: null,
  settings: {},
  links: [],
});

export const aTag = builder<Tag>({ id: 'tag', workspaceId, name: 'hot-lead', color: '#ef4444' });

export const aContact = builder<Contact>({
  id: 'contact',
  workspaceId,
  name: 'José García',
  email: null,
  phone: null,
  company: null,
  notes: null,
  customFields: {},
  tagIds: [],
  createdAt: AT,
  updatedAt: AT,
  mergedIntoId: null,
  revision: 1,
});

export const aConversation = builder<Conversation>({
  id: 'chat',
  workspaceId,
  contactId: 'contact',
  channelId: 'channel',
  status: 'open',
  assigneeId: null,
  lastMessageAt: AT,
  lastPreview: 'Hola',
  unreadCount: 0,
  automationPausedUntil: null,
  lastInboundAt: AT,
  contactName: 'José García',
  contactPhone: null,
  tagIds: [],
  channelType: 'telegram',
  replyWindowEndsAt: null,
  optedOut: false,
  activitySeq: 1,
  revision: 1,
});

export const aMessage = builder<Message>({
  id: 'message',
  conversationId: 'chat',
  direction: 'in',
  senderUserId: null,
  senderName: null,
  text: 'Hola',
  attachmentUrl: null,
  attachment: null,
  status: 'delivered',
  failureReason: null,
  createdAt: AT,
  translations: {},
  sourceLang: null,
  note: null,
  reaction: null,
  edited: false,
  unsent: false,
  position: 1,
  revision: 1,
});
