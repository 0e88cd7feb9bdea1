import type { SmartFlow } from '@live-chat-crm/contract';
import { blankStep, flowFormSchema, flowValues } from './flowForm';

const fields = {
  name: 'Price list',
  description: '',
  active: true,
  stopOnReply: true,
  trigger: { type: 'keyword', keywords: ['price', 'how much'] },
  steps: [
    { id: '3', type: 'wait', seconds: 5400 },
    { id: '1', type: 'send', text: 'Hi {{name|there}}' },
    { id: '2', type: 'tag', tagId: 'tag' },
  ],
} satisfies Partial<SmartFlow>;
const values = flowValues({ ...fields, id: 'flow', workspaceId: 'workspace' });

test('a flow passes through the form unchanged, step ids and all', () => {
  expect(flowFormSchema.parse(values)).toEqual(fields);
});

test('each fault lands on the input that it was typed in', () => {
  const steps = [blankStep('send'), { ...blankStep('wait'), amount: 'soon' }, blankStep('tag')];
  const issues = flowFormSchema.safeParse({ ...values, keywords: ' , ', steps }).error?.issues ?? [];
  expect(issues.map(({ path, message }) => `${path.join('.')}: ${message}`)).toEqual([
    'keywords: Add a keyword',
    'steps.0.text: Message is required',
    'steps.1.amount: Enter how long to wait',
    'steps.2.tagId: Choose a tag',
  ]);
});
