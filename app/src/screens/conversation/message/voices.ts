import type { Message } from '@live-chat-crm/contract';
import type { ColorRole } from '../../../theme';

/** The colours of a bubble, by who speaks in it. */
export interface Voice {
  fill: ColorRole;
  border: ColorRole;
  ink: ColorRole;
  faint: ColorRole;
  link: ColorRole;
}

const CUSTOMER: Voice = { fill: 'card', border: 'cardBorder', ink: 'text', faint: 'faintText', link: 'accentText' };
const VOICES: Record<Message['direction'], Voice> = {
  in: CUSTOMER,
  out: { fill: 'bubble', border: 'bubble', ink: 'onFill', faint: 'onBubbleFaint', link: 'onFill' },
  bot: { ...CUSTOMER, fill: 'inset', border: 'fieldBorder' },
  system: { fill: 'warningSoft', border: 'warningSoft', ink: 'text', faint: 'warningText', link: 'warningText' },
};
const UNDELIVERED: Voice = { fill: 'dangerSoft', border: 'dangerText', ink: 'text', faint: 'dangerText', link: 'text' };

export function voiceOf({ direction, status }: Message): Voice {
  return status === 'failed' ? UNDELIVERED : VOICES[direction];
}
