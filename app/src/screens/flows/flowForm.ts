import { flowFieldsSchema, type FlowStep, type FlowTrigger, type SmartFlow } from '@live-chat-crm/contract';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import type { SharedField } from '../../hooks/useSharedEdit';
import { readList, readNumber } from '../../lib/typedInput';
import { splitWait, WAIT_UNITS, type WaitUnit } from './waitUnits';

type FlowFields = z.output<typeof flowFieldsSchema>;

/** A step of any type, as typed. */
interface StepRow {
  /** The server's id. It goes back with each edit, so that subscribers keep their place. */
  stepId: string | undefined;
  type: FlowStep['type'];
  text: string;
  amount: string;
  unit: WaitUnit;
  tagId: string;
}

export interface FlowValues extends Omit<FlowFields, 'trigger' | 'steps'> {
  trigger: FlowTrigger['type'];
  keywords: string;
  steps: StepRow[];
}

export type FlowControl = Control<FlowValues, unknown, FlowFields>;

export function blankStep(type: FlowStep['type']): StepRow {
  return { stepId: undefined, type, text: '', amount: '1', unit: 'hour', tagId: '' };
}

function toRow(step: FlowStep): StepRow {
  const row = { ...blankStep(step.type), stepId: step.id };
  if (step.type === 'send') return { ...row, text: step.text };
  if (step.type === 'tag') return { ...row, tagId: step.tagId };
  const { amount, unit } = splitWait(step.seconds);
  return { ...row, amount: String(amount), unit };
}

function toStep({ stepId: id, type, text, amount, unit, tagId }: StepRow): FlowStep {
  if (type === 'send') return { id, type, text };
  return type === 'tag'
    ? { id, type, tagId }
    : { id, type, seconds: Math.round(readNumber(amount) * WAIT_UNITS[unit]) };
}

export function flowValues(flow?: SmartFlow): FlowValues {
  return {
    name: flow?.name ?? '',
    description: flow?.description ?? '',
    active: flow?.active ?? true,
    stopOnReply: flow?.stopOnReply ?? false,
    trigger: flow?.trigger.type ?? 'manual',
    keywords: flow?.trigger.type === 'keyword' ? flow.trigger.keywords.join(', ') : '',
    steps: flow?.steps.map(toRow) ?? [blankStep('send')],
  };
}

export const FLOW_FIELDS: SharedField<FlowValues>[] = [
  { key: 'name', label: 'Name' },
  { key: 'description', label: 'Description' },
  { key: 'active', label: 'Active' },
  { key: 'stopOnReply', label: 'Stop on reply' },
  {
    key: 'trigger',
    label: 'Starts',
    read: ({ trigger, keywords }) => (trigger === 'keyword' ? readList(keywords) : trigger),
  },
  // Without ids, or a save whose reply was lost would pass for a teammate's once its new steps had theirs.
  { key: 'steps', label: 'Steps', read: ({ steps }) => steps.map((row) => toStep({ ...row, stepId: undefined })) },
];

/** Moves a fault from the contract's field to the input that it was typed in. */
function placeFault({ path, message }: z.core.$ZodIssue): { path: PropertyKey[]; message: string } {
  if (path[0] === 'trigger') return { path: ['keywords'], message };
  if (path[2] === 'seconds') return { path: [...path.slice(0, 2), 'amount'], message };
  return { path, message: path[2] === 'tagId' ? 'Choose a tag' : message };
}

export const flowFormSchema = z.custom<FlowValues>().transform(({ trigger, keywords, steps, ...rest }, context) => {
  const fields = flowFieldsSchema.safeParse({
    ...rest,
    trigger: { type: trigger, keywords: readList(keywords) },
    steps: steps.map(toStep),
  });
  if (fields.success) return fields.data;
  for (const issue of fields.error.issues) context.addIssue({ code: 'custom', ...placeFault(issue) });
  return z.NEVER;
});
