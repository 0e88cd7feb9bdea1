import { endpoints, type SmartFlow } from '@live-chat-crm/contract';
import { act, screen, waitFor } from '@testing-library/react-native';
import { navigationRef } from '../navigation/navigationRef';
import { FlowEditorScreen } from '../screens/flows/FlowEditorScreen';
import { WorkspaceScreen } from '../screens/settings/WorkspaceScreen';
import { TagForm } from '../screens/tags/TagForm';
import { press, type } from '../testing/byLabel';
import { aTag, aWorkspace } from '../testing/records';
import { renderScreens, renderUi } from '../testing/render';
import { signInToFake } from '../testing/signedIn';

const FLOW: SmartFlow = {
  id: 'flow',
  workspaceId: 'workspace',
  name: 'Nudge',
  description: '',
  active: true,
  stopOnReply: false,
  trigger: { type: 'keyword', keywords: ['1,000'] },
  steps: [{ id: '1', type: 'send', text: 'Stil there?' }],
};

async function showFlow() {
  const server = await signInToFake({ flows: [FLOW] });
  server.on(endpoints.updateFlow, ({ body }) => ({ ...FLOW, ...body }));
  renderScreens({ Flows: () => null, FlowEditor: FlowEditorScreen });
  await act(async () => navigationRef.navigate('FlowEditor', { flowId: FLOW.id }));
  return {
    server,
    teammateSaves: (changes: Partial<SmartFlow>) =>
      act(async () => server.emit({ type: 'flow.updated', flow: { ...FLOW, ...changes } })),
    sent: () => server.requestsTo(endpoints.updateFlow).map(({ body }) => body),
  };
}

test('fixing a typo leaves a flow off that a teammate has just switched off', async () => {
  const { teammateSaves, sent } = await showFlow();
  await type('Message of step 1', 'Still there?');
  await teammateSaves({ active: false });
  expect(screen.getByLabelText('Active')).not.toBeChecked();
  await press('Save');
  await screen.findByText('Flow saved');
  expect(sent()).toEqual([{ steps: [{ id: '1', type: 'send', text: 'Still there?' }] }]);
});

test('a field that both changed is replaced only once the user agrees, also to what came meanwhile', async () => {
  const { teammateSaves, sent } = await showFlow();
  await type('Name', 'Mine');
  await type('Message of step 1', 'Still there?');
  await teammateSaves({ name: 'Theirs' });
  await press('Save');
  await screen.findByText('They changed “Name” to “Theirs”.');
  await press('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mine');

  await press('Save');
  await teammateSaves({ name: 'Theirs', steps: [] });
  await press('Save mine');
  await screen.findByText('They changed “Steps”.');
  expect(sent()).toEqual([]);
  await press('Save mine');
  await screen.findByText('Flow saved');
  expect(sent()).toMatchObject([{ name: 'Mine', steps: [{ text: 'Still there?' }] }]);
});

test('a save whose reply was lost does not pass for a teammate’s', async () => {
  const { teammateSaves } = await showFlow();
  await press('Add a wait step');
  await teammateSaves({ steps: [...FLOW.steps, { id: '2', type: 'wait', seconds: 3600 }] });
  await press('Save');
  await screen.findByText('Flow saved');
});

test('the workspace form follows a teammate, and checks with the server when its socket is down', async () => {
  const server = await signInToFake();
  server.on(endpoints.updateWorkspace, ({ body }) => ({ ...server.workspace, ...body }));
  renderScreens({ Workspace: WorkspaceScreen });
  await act(async () => server.emit({ type: 'workspace.updated', workspace: aWorkspace({ name: 'Olivar' }) }));
  expect(screen.getByLabelText('Workspace name')).toHaveDisplayValue('Olivar');

  await type('About your business', 'Olives');
  server.frozen = true;
  await act(async () => server.dropSockets());
  server.workspace = aWorkspace({ name: 'Olivar SL', businessDescription: 'Oil' });
  await press('Save');
  await screen.findByText('They changed “About your business” to “Oil”.');
  await press('Save mine');
  await waitFor(() => expect(screen.getByLabelText('Workspace name')).toHaveDisplayValue('Olivar SL'));
  expect(server.requestsTo(endpoints.updateWorkspace)).toEqual([{ body: { businessDescription: 'Olives' } }]);
});

test('a new colour leaves a tag its new name', async () => {
  const tag = aTag();
  const server = await signInToFake({ tags: [tag] });
  server.on(endpoints.updateTag, () => tag);
  renderUi(<TagForm tag={tag} onSaved={() => {}} />);
  await press('Blue');
  await act(async () => server.emit({ type: 'tag.updated', tag: { ...tag, name: 'vip' } }));
  await press('Save');
  await screen.findByText('Tag saved');
  expect(server.requestsTo(endpoints.updateTag).map(({ body }) => Object.keys(body))).toEqual([['color']]);
});
