import type { ChannelType } from './channels';
import type { Conversation } from './conversations';
import { LIMITS } from './limits';
import type { Role } from './team';

export const PAUSE_MS = 60 * 60 * 1000;
export const WINDOW_CLOSED_NOTICE = 'Customer must message first on this channel';
export const OPTED_OUT_NOTICE = 'This customer replied STOP, and gets no messages until they reply START';

export interface Viewer {
  id: string;
  role: Role;
  agentsSeeAll: boolean;
}

export function seesEverything(viewer: Viewer): boolean {
  return viewer.role === 'admin' || viewer.agentsSeeAll;
}

/** True for the viewer's own conversations and the unassigned ones: those whose unread count a look clears. */
export function answersFor(userId: string, assigneeId: string | null): boolean {
  return assigneeId === null || assigneeId === userId;
}

/** The visibility rule. */
export function canSee(viewer: Viewer, assigneeId: string | null): boolean {
  return seesEverything(viewer) || answersFor(viewer.id, assigneeId);
}

export function isPaused({ automationPausedUntil }: Pick<Conversation, 'automationPausedUntil'>, now: number): boolean {
  return automationPausedUntil !== null && now < Date.parse(automationPausedUntil);
}

export function isWindowClosed({ replyWindowEndsAt }: Pick<Conversation, 'replyWindowEndsAt'>, now: number): boolean {
  return replyWindowEndsAt !== null && now > Date.parse(replyWindowEndsAt);
}

export function textLimitFor(type: ChannelType): number {
  return type === 'sms' ? LIMITS.smsText : LIMITS.messageText;
}
