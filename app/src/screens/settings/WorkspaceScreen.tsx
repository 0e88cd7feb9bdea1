import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints, workspaceBody, type Workspace } from '@live-chat-crm/contract';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { OfflineBanner } from '../../components/OfflineBanner';
import { SaveBar } from '../../components/SaveBar';
import { useInstantSetting } from '../../hooks/useInstantSetting';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSubmit } from '../../hooks/useSubmit';
import { call, useWorkspace } from '../../store';
import { Card, FormField, FormScroll, Header, RowGroup, Screen, SkeletonRows, SwitchRow, toast } from '../../ui';
import { SuspendedFlowsNotice } from './SuspendedFlowsNotice';

const schema = workspaceBody.pick({ name: true, businessDescription: true });

function WorkspaceForm({ workspace }: { workspace: Workspace }): ReactElement {
  const { name, businessDescription } = workspace;
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { name, businessDescription } });
  const { isDirty } = form.formState;
  const submission = useSubmit(form, async (body) => {
    await call(endpoints.updateWorkspace, { body });
    form.reset(body);
    toast.success('Workspace saved');
  });
  const [seeAll, setSeeAll] = useInstantSetting(workspace.agentsSeeAll, (agentsSeeAll) =>
    call(endpoints.updateWorkspace, { body: { agentsSeeAll } }),
  );
  useLeaveGuard(isDirty);

  return (
    <>
      <FormScroll>
        <SuspendedFlowsNotice />
        <Card>
          <FormField control={form.control} name="name" label="Workspace name" autoCapitalize="words" />
          <FormField
            control={form.control}
            name="businessDescription"
            label="About your business"
            placeholder="What you sell, opening hours, delivery and returns"
            hint="AI drafts may tell customers what you write here."
            multiline
          />
        </Card>
        <RowGroup title="Visibility">
          <SwitchRow
            icon={Eye}
            title="Agents see all chats"
            hint={seeAll ? "Their teammates' chats too" : 'Only their own and unassigned ones'}
            value={seeAll}
            onChange={setSeeAll}
          />
        </RowGroup>
      </FormScroll>
      {isDirty && <SaveBar {...submission} onCancel={() => form.reset()} />}
    </>
  );
}

export function WorkspaceScreen(): ReactElement {
  const workspace = useWorkspace();
  return (
    <Screen>
      <Header title="Workspace" />
      <OfflineBanner />
      {workspace ? <WorkspaceForm workspace={workspace} /> : <SkeletonRows count={2} />}
    </Screen>
  );
}
