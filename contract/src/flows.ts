import { z } from 'zod';
import { channelTypeSchema } from './channels';
import { defineEndpoints } from './endpoint';
import { boundedText, idField, newRecordId, pageOf, pageQuery, requiredText, timeField } from './fields';
import { LIMITS } from './limits';

export const FLOW_LIMITS = {
  steps: 100,
  description: 500,
  keywords: 50,
  keyword: 100,
  waitSeconds: 365 * 86_400,
} as const;

const stepId = idField
  .optional()
  .describe('Given by the server. Send it back in an edit, so that subscribers keep their place');

const flowStepSchema = z.discriminatedUnion('type', [
  z.object({
    id: stepId,
    type: z.literal('send'),
    text: requiredText('Message', LIMITS.messageText).describe(
      'May hold {{name}}, {{company}} or a custom field, with a fallback: {{name|there}}',
    ),
  }),
  z.object({
    id: stepId,
    type: z.literal('wait'),
    seconds: z.number('Enter how long to wait').min(0).max(FLOW_LIMITS.waitSeconds, 'Wait at most a year'),
  }),
  z.object({ id: stepId, type: z.literal('tag'), tagId: idField }),
]);
export type FlowStep = z.infer<typeof flowStepSchema>;

const flowTriggerSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['manual', 'newContact']) }),
  z.object({
    type: z.literal('keyword'),
    keywords: z
      .array(requiredText('Keyword', FLOW_LIMITS.keyword))
      .min(1, 'Add a keyword')
      .max(FLOW_LIMITS.keywords, `A flow can have at most ${FLOW_LIMITS.keywords} keywords`),
  }),
]);
export type FlowTrigger = z.infer<typeof flowTriggerSchema>;

export const flowFieldsSchema = z.object({
  name: requiredText('Name', LIMITS.name),
  description: boundedText('The description', FLOW_LIMITS.description),
  active: z.boolean(),
  trigger: flowTriggerSchema,
  stopOnReply: z.boolean(),
  steps: z.array(flowStepSchema).max(FLOW_LIMITS.steps, `A flow can have at most ${FLOW_LIMITS.steps} steps`),
});

export const flowSchema = flowFieldsSchema.extend({ id: z.string(), workspaceId: z.string() });
export type SmartFlow = z.infer<typeof flowSchema>;

const holdReasonSchema = z.enum(['paused', 'windowClosed', 'noChannel', 'optedOut', 'flowOff', 'suspended']);
export type HoldReason = z.infer<typeof holdReasonSchema>;

export const subscriptionSchema = z.object({
  id: z.string(),
  contactId: z.string(),
  flowId: z.string(),
  flowName: z.string(),
  subscribedAt: timeField,
  state: z.enum(['running', 'held', 'finished']),
  channelType: channelTypeSchema.nullable().describe('Null until its first send pins it to a conversation'),
  stepNumber: z.number().describe('The next step, counting from 1'),
  stepCount: z.number(),
  nextStepAt: timeField.nullable(),
  holdReason: holdReasonSchema.nullable(),
  finishReason: z.enum(['completed', 'replied', 'stopped']).nullable(),
});
export type FlowSubscription = z.infer<typeof subscriptionSchema>;

export const flowEndpoints = defineEndpoints({
  listFlows: {
    method: 'GET',
    path: '/flows',
    access: 'member',
    summary: 'List Smart Flows',
    query: pageQuery,
    reply: pageOf(flowSchema),
  },
  createFlow: {
    method: 'POST',
    path: '/flows',
    access: 'admin',
    summary: 'Create a Smart Flow',
    body: flowFieldsSchema.partial().extend({ name: flowFieldsSchema.shape.name, id: newRecordId }),
    reply: flowSchema,
  },
  updateFlow: {
    method: 'PATCH',
    path: '/flows/:id',
    access: 'admin',
    summary: 'Change a Smart Flow',
    body: flowFieldsSchema.partial(),
    reply: flowSchema,
  },
  listSubscriptions: {
    method: 'GET',
    path: '/contacts/:id/subscriptions',
    access: 'member',
    summary: "List a contact's subscriptions",
    query: pageQuery,
    reply: pageOf(subscriptionSchema),
  },
  subscribe: {
    method: 'POST',
    path: '/contacts/:id/subscriptions',
    access: 'member',
    summary: 'Subscribe a contact to a flow',
    body: z.object({ flowId: idField }),
    reply: subscriptionSchema,
  },
  restartSubscription: {
    method: 'POST',
    path: '/contacts/:id/subscriptions/:flowId/restart',
    access: 'member',
    summary: 'Run a finished subscription again',
    reply: subscriptionSchema,
  },
  unsubscribe: {
    method: 'DELETE',
    path: '/contacts/:id/subscriptions/:flowId',
    access: 'member',
    summary: 'Stop a flow for a contact',
  },
});
