import type { HoldReason } from '@live-chat-crm/contract';
import type { ConversationRow } from '../db/tables';
import { isPausedAt } from '../inbox/automationPause';
import { findSendBar } from '../inbox/sending';
import type { Flow, Step } from './flows';

const BAR_REASONS = { opted_out: 'optedOut', window_closed: 'windowClosed' } as const;

/** Why a step cannot run at a time, if there is a reason. A pause holds any step; only a send needs a way out. */
export function findHold(
  flow: Flow,
  step: Step,
  conversation: ConversationRow | undefined,
  time: number,
): HoldReason | null {
  if (!flow.active) return 'flowOff';
  if (flow.suspended) return 'suspended';
  if (step.type === 'wait') return null;
  if (conversation && isPausedAt(conversation, time)) return 'paused';
  if (step.type === 'tag') return null;
  if (!conversation) return 'noChannel';
  const bar = findSendBar(conversation, 'bot', time);
  return bar && BAR_REASONS[bar];
}
