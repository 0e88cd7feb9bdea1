import { isPaused, type Conversation } from '@live-chat-crm/contract';
import Pause from 'lucide-react-native/icons/pause';
import Workflow from 'lucide-react-native/icons/workflow';
import type { ReactElement } from 'react';
import { useAttempt } from '../../../hooks/useAttempt';
import { useNow } from '../../../hooks/useNow';
import { clockTime } from '../../../lib/time';
import { setAutomation, useMe } from '../../../store';
import { Pill, PillFace } from '../Pill';

/** Says whether Smart Flows may write here. An admin's tap pauses or resumes them. */
export function AutomationChip({ conversation }: { conversation: Conversation }): ReactElement {
  const { id, automationPausedUntil: until } = conversation;
  const paused = isPaused(conversation, useNow(until));
  const { role } = useMe();
  const { attempt, busy } = useAttempt();
  const look =
    paused && until
      ? ({ icon: Pause, tone: 'warning', status: `Paused until ${clockTime(until)}` } as const)
      : { icon: Workflow, status: 'Automation on' };
  if (role !== 'admin') return <PillFace {...look} />;

  const title = paused ? 'Resume now' : 'Pause 60 min';
  const toggle = (): void => attempt(() => setAutomation(id, paused ? 'resume' : 'pause'));
  return <Pill {...look} title={title} label={`${look.status}. ${title}`} busy={busy} onPress={toggle} />;
}
