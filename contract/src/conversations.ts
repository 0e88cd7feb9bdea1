import { z } from 'zod';
import { channelTypeSchema } from './channels';
import { defineEndpoints } from './endpoint';
import { idField, pageOf, pageQuery, searchField, syncedPageOf, timeField } from './fields';

const conversationStatusSchema = z.enum(['open', 'closed']);
export type ConversationStatus = z.infer<typeof conversationStatusSchema>;

export const conversationSchema = z.object({
  id: z.string(),
  workspaceId: z.string(),
  contactId: z.string(),
  channelId: z.string(),
  status: conversationStatusSchema,
  assigneeId: z.string().nullable(),
  lastMessageAt: timeField,
  lastPreview: z.string(),
  unreadCount: z.number(),
  automationPausedUntil: timeField.nullable(),
  lastInboundAt: timeField.nullable(),
  contactName: z.string(),
  contactPhone: z.string().nullable(),
  tagIds: z.array(z.string()),
  channelType: channelTypeSchema,
  replyWindowEndsAt: timeField.nullable().describe('Null on a channel that has no reply window'),
  optedOut: z.boolean(),
  activitySeq: z.number().describe('Sorts the inbox: the highest is first'),
  revision: z.number().describe('The event that last changed it: of two copies, the higher is newer'),
});
export type Conversation = z.infer<typeof conversationSchema>;

const inboxTabSchema = z.enum(['mine', 'unassigned', 'all']);
export type InboxTab = z.infer<typeof inboxTabSchema>;

const inboxQuery = pageQuery.extend({
  tab: inboxTabSchema.default('all'),
  status: conversationStatusSchema.optional().describe('Open by default, or both with `q`'),
  channels: z
    .string()
    .transform((list) =>
      list
        .toLowerCase()
        .split(/[\s,]+/)
        .filter(Boolean),
    )
    .pipe(z.array(channelTypeSchema))
    .optional(),
  unread: z.stringbool().optional(),
  q: searchField.optional(),
});
export type InboxQuery = z.output<typeof inboxQuery>;

export const tabCountsSchema = z.object({ mine: z.number(), unassigned: z.number(), all: z.number() });
export type TabCounts = z.infer<typeof tabCountsSchema>;

const conversationChangesBody = z
  .object({ assigneeId: idField.nullable(), status: conversationStatusSchema })
  .partial();
export type ConversationChanges = z.infer<typeof conversationChangesBody>;

export const conversationEndpoints = defineEndpoints({
  listConversations: {
    method: 'GET',
    path: '/conversations',
    access: 'member',
    summary: 'List conversations, latest activity first',
    query: inboxQuery,
    reply: syncedPageOf(conversationSchema),
  },
  countConversations: {
    method: 'GET',
    path: '/conversations/counts',
    access: 'member',
    summary: 'Count the open conversations of each tab',
    reply: tabCountsSchema,
  },
  getConversation: {
    method: 'GET',
    path: '/conversations/:id',
    access: 'member',
    summary: 'Read a conversation',
    reply: conversationSchema,
  },
  updateConversation: {
    method: 'PATCH',
    path: '/conversations/:id',
    access: 'member',
    summary: 'Assign, close or reopen',
    body: conversationChangesBody,
    reply: conversationSchema,
  },
  markRead: {
    method: 'POST',
    path: '/conversations/:id/read',
    access: 'member',
    summary: 'Clear the unread count of your own or an unassigned conversation',
    reply: conversationSchema,
  },
  setAutomation: {
    method: 'POST',
    path: '/conversations/:id/automation',
    access: 'admin',
    summary: 'Pause automation for 60 minutes, or resume it',
    body: z.object({ action: z.enum(['pause', 'resume']) }),
    reply: conversationSchema,
  },
  listContactConversations: {
    method: 'GET',
    path: '/contacts/:id/conversations',
    access: 'member',
    summary: "List a contact's conversations that you may see",
    reply: pageOf(conversationSchema),
  },
  listReachableChannels: {
    method: 'GET',
    path: '/contacts/:id/channels',
    access: 'member',
    summary: 'List the channels on which a first message can reach a contact',
    reply: pageOf(z.object({ channelId: z.string() })),
  },
  startConversation: {
    method: 'POST',
    path: '/contacts/:id/conversations',
    access: 'member',
    summary: 'Open a conversation with a contact, assigned to you if it is new',
    body: z.object({ channelId: idField }),
    reply: conversationSchema,
  },
});
