import { CHANNEL_NAMES, isPaused, type Conversation, type Tag, type User } from '@live-chat-crm/contract';
import { useNow } from '../../hooks/useNow';
import { nextMidnight, rowTime } from '../../lib/time';
import { useChannel, useSynced, useTagsById, useUser } from '../../store';
import type { SyncState } from '../../sync';

interface Preview {
  /** Set when the text is this user's own and has not left the device. */
  mark?: 'Not sent' | 'Sending' | 'Draft';
  text: string;
}

export interface RowFacts {
  time: string;
  preview: Preview;
  paused: boolean;
  channelFailing: boolean;
  assignee: User | undefined;
  tags: Tag[];
}

function previewOf({ outbox, drafts, draftImages, onScreenId }: SyncState, { id, lastPreview }: Conversation): Preview {
  const unsent = outbox.filter((entry) => entry.conversationId === id);
  const entry = unsent.find(({ failure }) => failure) ?? unsent.at(-1);
  // The row is covered while its conversation is on screen, and need not follow each keystroke.
  if (id === onScreenId) return { text: lastPreview };
  if (entry) return { mark: entry.failure ? 'Not sent' : 'Sending', text: entry.text || 'Photo' };
  const draft = drafts[id]?.trim() || (draftImages[id] && 'Photo');
  return draft ? { mark: 'Draft', text: draft } : { text: lastPreview };
}

export function useRowFacts(conversation: Conversation): RowFacts {
  const now = useNow(conversation.automationPausedUntil);
  // At midnight a time of day becomes "Yesterday".
  useNow(nextMidnight(now));
  return {
    time: rowTime(conversation.lastMessageAt, now),
    preview: useSynced((state) => previewOf(state, conversation)),
    paused: isPaused(conversation, now),
    channelFailing: useChannel(conversation.channelId)?.status === 'error',
    assignee: useUser(conversation.assigneeId),
    tags: useTagsById(conversation.tagIds),
  };
}

/** The whole row as a screen reader says it. */
export function describeRow(conversation: Conversation, facts: RowFacts): string {
  const { contactName, channelType, unreadCount, status } = conversation;
  const { time, preview, paused, channelFailing, assignee, tags } = facts;
  return [
    contactName,
    CHANNEL_NAMES[channelType],
    unreadCount > 0 && `${unreadCount} unread`,
    preview.mark ? `${preview.mark}: ${preview.text}` : preview.text,
    time,
    assignee && `assigned to ${assignee.displayName}`,
    status === 'closed' && 'closed',
    paused && 'automation paused',
    channelFailing && 'channel error',
    ...tags.map((tag) => `tagged ${tag.name}`),
  ]
    .filter(Boolean)
    .join(', ');
}
