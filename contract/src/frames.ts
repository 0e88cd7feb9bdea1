import { z } from 'zod';
import { channelSchema } from './channels';
import { contactSchema } from './contacts';
import { conversationSchema } from './conversations';
import { idField } from './fields';
import { flowSchema } from './flows';
import { messageSchema } from './messages';
import { tagSchema } from './tags';
import { userSchema, workspaceSchema } from './team';

/** The server sends a `heartbeat` this often, so a longer silence means a dead socket. */
export const HEARTBEAT_MS = 20_000;
/** The close code for a token that has ended. */
export const SIGNED_OUT_CLOSE_CODE = 4401;

const seq = z.number();

/** Frames from the event log. Each is filled in when sent, so it may be newer than its `seq`, never older. */
const eventFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('message.created'), seq, message: messageSchema, conversation: conversationSchema }),
  z.object({ type: z.literal('message.updated'), seq, message: messageSchema }),
  z.object({ type: z.literal('message.removed'), seq, messageId: z.string(), conversationId: z.string() }),
  z.object({ type: z.literal('conversation.updated'), seq, conversation: conversationSchema }),
  z.object({ type: z.literal('conversation.removed'), seq, conversationId: z.string() }),
  z.object({ type: z.literal('contact.updated'), seq, contact: contactSchema }),
  z.object({ type: z.literal('subscriptions.changed'), seq, contactId: z.string() }),
  z.object({ type: z.literal('tag.updated'), seq, tag: tagSchema }),
  z.object({ type: z.literal('tag.removed'), seq, tagId: z.string() }),
  z.object({ type: z.literal('flow.updated'), seq, flow: flowSchema }),
  z.object({ type: z.literal('channel.updated'), seq, channel: channelSchema }),
  z.object({ type: z.literal('user.updated'), seq, user: userSchema }),
  z.object({ type: z.literal('user.removed'), seq, userId: z.string() }),
  z.object({ type: z.literal('workspace.updated'), seq, workspace: workspaceSchema }),
  z
    .object({ type: z.literal('reset'), seq })
    .describe('Drop the cache, refetch, and go on from this `seq`, even if it is lower'),
]);
export type EventFrame = z.infer<typeof eventFrameSchema>;

const alertFrameSchema = z.object({
  type: z.literal('alert'),
  conversationId: z.string(),
  reason: z.enum(['message', 'assigned']),
  title: z.string(),
  body: z.string(),
});
export type AlertFrame = z.infer<typeof alertFrameSchema>;

export const serverFrameSchema = z.discriminatedUnion('type', [
  ...eventFrameSchema.options,
  alertFrameSchema,
  z
    .object({ type: z.literal('heartbeat'), upTo: seq })
    .describe('Everything up to event `upTo` was sent. The first one ends the replay'),
  z
    .object({ type: z.literal('viewers'), conversationId: z.string(), userIds: z.array(z.string()) })
    .describe('Who else has the conversation open that this socket is viewing'),
]);
export type ServerFrame = z.infer<typeof serverFrameSchema>;

export const clientFrameSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('viewing'), conversationId: idField.nullable() }),
  z.object({ type: z.literal('ping') }).describe('Answered with a heartbeat'),
]);
export type ClientFrame = z.infer<typeof clientFrameSchema>;
