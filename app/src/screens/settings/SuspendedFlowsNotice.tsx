import { endpoints } from '@live-chat-crm/contract';
import Workflow from 'lucide-react-native/icons/workflow';
import type { ReactElement } from 'react';
import { explain } from '../../api';
import { call, useWorkspace } from '../../store';
import { confirm, Notice, toast } from '../../ui';

async function resumeFlows(): Promise<void> {
  const agreed = await confirm({
    title: 'Let Smart Flows run again?',
    message: 'Each goes on from where the backup left it, so a step that ran after the backup was taken is sent again.',
    confirmTitle: 'Run flows',
    icon: Workflow,
  });
  if (!agreed) return;
  await call(endpoints.updateWorkspace, { body: { flowsSuspended: false } }).then(
    () => toast.success('Smart Flows are running'),
    (error: unknown) => toast.error(explain(error)),
  );
}

export function SuspendedFlowsNotice(): ReactElement | null {
  if (!useWorkspace()?.flowsSuspended) return null;
  return (
    <Notice
      message="Smart Flows are on hold, as this server was restored from a backup."
      action={{ title: 'Resume', onPress: () => void resumeFlows() }}
    />
  );
}
