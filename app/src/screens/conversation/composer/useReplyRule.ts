import { isWindowClosed, OPTED_OUT_NOTICE, WINDOW_CLOSED_NOTICE, type Conversation } from '@live-chat-crm/contract';
import { useNow } from '../../../hooks/useNow';

const MINUTE_MS = 60_000;
const WARN_AT_MINUTES = 4 * 60;

interface ReplyRule {
  blocked: boolean;
  notice?: string;
}

function spell(minutes: number): string {
  const parts = [minutes >= 60 && `${Math.floor(minutes / 60)} h`, minutes % 60 > 0 && `${minutes % 60} min`];
  return parts.filter(Boolean).join(' ');
}

/** Whether the customer may be written to, and for how much longer. It counts down, and shuts by itself. */
export function useReplyRule(conversation: Conversation): ReplyRule {
  const now = useNow(null);
  const endsAt = conversation.replyWindowEndsAt ? Date.parse(conversation.replyWindowEndsAt) : Infinity;
  const minutesLeft = Math.max(1, Math.ceil((endsAt - now) / MINUTE_MS));
  useNow(Number.isFinite(endsAt) ? endsAt - Math.min(minutesLeft - 1, WARN_AT_MINUTES) * MINUTE_MS : null);

  if (conversation.optedOut) return { blocked: true, notice: OPTED_OUT_NOTICE };
  if (isWindowClosed(conversation, now)) return { blocked: true, notice: WINDOW_CLOSED_NOTICE };
  if (minutesLeft > WARN_AT_MINUTES) return { blocked: false };
  return { blocked: false, notice: `Reply window closes in ${spell(minutesLeft)}` };
}
