import { endpoints, type FlowSubscription, type SmartFlow } from '@live-chat-crm/contract';
import { screen } from '@testing-library/react-native';
import { navigationRef } from '../../navigation/navigationRef';
import { press, type } from '../../testing/byLabel';
import { FakeContact } from '../../testing/fakeContact';
import { renderScreens } from '../../testing/render';
import { signInToFake } from '../../testing/signedIn';
import { FlowPickerScreen } from '../flows/FlowPickerScreen';
import { ContactScreen } from './ContactScreen';
import { holdText, progressText } from './subscriptionWording';

const flow = (name: string, active = true): SmartFlow => ({
  id: name,
  workspaceId: 'workspace',
  name,
  description: `About ${name}`,
  active,
  trigger: { type: 'manual' },
  stopOnReply: false,
  steps: [{ id: '1', type: 'send', text: `${name} says hi` }],
});

const subscription = (flowId: string, fields: Partial<FlowSubscription> = {}): FlowSubscription => ({
  id: flowId,
  contactId: 'contact',
  flowId,
  flowName: flowId,
  subscribedAt: '2026-03-02T10:00:00.000Z',
  state: 'running',
  channelType: 'sms',
  stepNumber: 2,
  stepCount: 4,
  nextStepAt: null,
  holdReason: null,
  finishReason: null,
  ...fields,
});

test.each([
  [new Date(2026, 2, 2, 8, 59), 'due now'],
  [new Date(2026, 2, 2, 14, 32), 'today 14:32'],
  [new Date(2026, 2, 3, 10), 'tomorrow 10:00'],
  [new Date(2026, 2, 6, 10), 'Friday 10:00'],
  [new Date(2027, 0, 9, 10), '9 Jan 2027 10:00'],
])('a step at %s reads "%s"', (at, words) => {
  const now = new Date(2026, 2, 2, 9).getTime();
  expect(progressText(subscription('a', { nextStepAt: at.toISOString() }), now)).toBe(`Step 2 of 4, ${words}`);
});

test('a held step says why, also when the cause is out of sight', () => {
  expect(holdText(subscription('a', { state: 'held', holdReason: 'windowClosed' }))).toMatch(/^Reply window shut/);
  expect(holdText(subscription('a', { state: 'held' }))).toMatch(/teammate/);
  expect(holdText(subscription('a'))).toBeNull();
});

test('the picker lists active flows, ticks the subscribed one, and returns after subscribing', async () => {
  const server = await signInToFake({ flows: [flow('Onboarding'), flow('Renewal'), flow('Retired', false)] });
  new FakeContact(server).subscriptions = [subscription('Renewal')];
  server.on(endpoints.subscribe, ({ body }) => subscription(body.flowId, { stepNumber: 1, stepCount: 1 }));
  renderScreens({ Contact: ContactScreen, FlowPicker: FlowPickerScreen }, { contactId: 'contact' });
  await press('Subscribe');
  await press('Renewal, subscribed');
  expect(screen.getByText('About Onboarding')).toBeOnTheScreen();
  expect(screen.queryByText('Retired')).toBeNull();

  await press('Subscribe to Onboarding');
  await screen.findByText('Step 1 of 1, due now');
  expect(screen.getByText('“Onboarding says hi”')).toBeOnTheScreen();
  expect(navigationRef.getCurrentRoute()?.name).toBe('Contact');
  expect(server.requestsTo(endpoints.subscribe).map(({ body }) => body)).toEqual([{ flowId: 'Onboarding' }]);
});

test('a long picker can be searched, and shows which flow is starting while the server is slow', async () => {
  const server = await signInToFake({ flows: [...'ABCDEFG', 'Résumé'].map((name) => flow(name)) });
  new FakeContact(server);
  server.on(endpoints.subscribe, () => new Promise(() => {}));
  renderScreens({ FlowPicker: FlowPickerScreen }, { contactId: 'contact' });
  await type('Search flows', ' resume');
  expect(screen.getAllByLabelText(/^Subscribe to/)).toHaveLength(1);
  await press('Subscribe to Résumé');
  expect(screen.getByText('Starting…')).toBeOnTheScreen();
});
