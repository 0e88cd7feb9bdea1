import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints, workspaceBody, type Workspace } from '@live-chat-crm/contract';
import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';
import { OfflineBanner } from '../../components/OfflineBanner';
import { SaveBar } from '../../components/SaveBar';
import { useInstantSetting } from '../../hooks/useInstantSetting';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSharedEdit } from '../../hooks/useSharedEdit';
import { useSubmit } from '../../hooks/useSubmit';
import { pick } from '../../lib/changes';
import { call, useWorkspace } from '../../store';
import { Card, FormField, FormScroll, Header, RowGroup, Screen, SkeletonRows, SwitchRow, toast } from '../../ui';
import { SuspendedFlowsNotice } from './SuspendedFlowsNotice';

const schema = workspaceBody.pick({ name: true, businessDescription: true });
const FIELDS = [
  { key: 'name', label: 'Workspace name' },
  { key: 'businessDescription', label: 'About your business' },
];

function valuesOf({ name, businessDescription }: Workspace): z.input<typeof schema> {
  return { name, businessDescription };
}

function WorkspaceForm({ workspace }: { workspace: Workspace }): ReactElement {
  const form = useForm({ resolver: zodResolver(schema), defaultValues: valuesOf(workspace) });
  const { isDirty } = form.formState;
  const changesToSave = useSharedEdit(form, { find: (state) => state.workspace, valuesOf, fields: FIELDS });
  const submission = useSubmit(form, async (body) => {
    const changed = await changesToSave();
    if (!changed) return;
    form.reset(valuesOf(await call(endpoints.updateWorkspace, { body: pick(body, changed) })));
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
