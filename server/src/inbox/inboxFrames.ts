import { answersFor, canSee, type AlertFrame, type Conversation, type ServerFrame } from '@live-chat-crm/contract';
import type { Caller } from '../auth/sessions';
import type { EventRow, MessageRow } from '../db/tables';
import { byId, type Delivery, type FrameSource } from '../realtime/frameSource';
import type { Services } from '../services';
import { toConversation, type Handover } from './conversations';
import { previewOf, toMessage, type MessageEventDetail } from './messages';

const NOTHING: Delivery = () => [];

function conversationIdOf(event: EventRow): string {
  return event.type === 'conversation.updated'
    ? event.subjectId
    : (JSON.parse(event.detail ?? '{}') as MessageEventDetail).conversationId;
}

function alertFor({ id, contactName }: Conversation, reason: AlertFrame['reason'], body: string): AlertFrame {
  return { type: 'alert', conversationId: id, reason, title: contactName, body };
}

/** The assignee; or, when there is none, whoever is online. */
function wantsMessageAlert(viewer: Caller, { assigneeId }: Conversation): boolean {
  return (
    viewer.pushEnabled && answersFor(viewer.id, assigneeId) && (assigneeId !== null || viewer.availability === 'online')
  );
}

function deliverConversation({ seq, detail }: EventRow, conversation: Conversation): Delivery {
  const handover = detail ? (JSON.parse(detail) as Handover) : null;
  const updated: ServerFrame = { type: 'conversation.updated', seq, conversation };
  return (viewer) => {
    // Sent even if sight has come back since: events in between may have been withheld, so the thread must go.
    if (handover && canSee(viewer, handover.from) && !canSee(viewer, handover.to)) {
      return [{ type: 'conversation.removed', seq, conversationId: conversation.id }];
    }
    if (!canSee(viewer, conversation.assigneeId)) return [];
    const wasHandedOver =
      handover?.to === viewer.id && handover.by !== viewer.id && conversation.assigneeId === viewer.id;
    return wasHandedOver && viewer.pushEnabled
      ? [updated, alertFor(conversation, 'assigned', 'A teammate assigned this conversation to you')]
      : [updated];
  };
}

function deliverMessage(frame: ServerFrame, conversation: Conversation, alert?: AlertFrame): Delivery {
  return (viewer) => {
    if (!canSee(viewer, conversation.assigneeId)) return [];
    return alert && wantsMessageAlert(viewer, conversation) ? [frame, alert] : [frame];
  };
}

/** Conversation and message events, filtered by today's visibility, and the alerts that go with them. */
export function inboxFrames({ database: { read }, media }: Services): FrameSource {
  return {
    types: ['conversation.updated', 'message.created', 'message.updated', 'message.removed'],
    async load(events) {
      const messageIds = events
        .filter((event) => event.type !== 'conversation.updated')
        .map((event) => event.subjectId);
      const messages = byId<MessageRow>(
        messageIds.length ? await read.selectFrom('messages').selectAll().where('id', 'in', messageIds).execute() : [],
      );
      // Read after the messages, so that who may see them is never older than they are.
      const rows = await read
        .selectFrom('conversations')
        .selectAll()
        .where('id', 'in', events.map(conversationIdOf))
        .execute();
      const conversations = byId(rows.map(toConversation));
      // A burst or a replay alerts once for each conversation, with its latest message.
      const latestInbound = new Map<string, number>();
      for (const event of events) {
        if (event.type === 'message.created' && messages.get(event.subjectId)?.direction === 'in')
          latestInbound.set(conversationIdOf(event), event.seq);
      }

      return (event) => {
        const { type, seq, subjectId } = event;
        const conversation = conversations.get(conversationIdOf(event));
        if (!conversation) return NOTHING;
        if (type === 'conversation.updated') return deliverConversation(event, conversation);
        if (type === 'message.removed')
          return deliverMessage({ type, seq, messageId: subjectId, conversationId: conversation.id }, conversation);

        const row = messages.get(subjectId);
        // A message that was withdrawn since still moved its conversation.
        if (!row) return deliverMessage({ type: 'conversation.updated', seq, conversation }, conversation);
        const message = toMessage(media, row);
        if (type !== 'message.created') return deliverMessage({ type: 'message.updated', seq, message }, conversation);
        const alerts = latestInbound.get(conversation.id) === seq && conversation.unreadCount > 0;
        return deliverMessage(
          { type, seq, message, conversation },
          conversation,
          alerts ? alertFor(conversation, 'message', previewOf(row)) : undefined,
        );
      };
    },
  };
}
