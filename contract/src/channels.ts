import { z } from 'zod';
import { defineEndpoints } from './endpoint';
import { pageOf, pageQuery, requiredText } from './fields';
import { LIMITS } from './limits';

export const CHANNEL_TYPES = ['whatsapp', 'instagram', 'messenger', 'telegram', 'webchat', 'sms'] as const;
export const channelTypeSchema = z.enum(CHANNEL_TYPES);
export type ChannelType = z.infer<typeof channelTypeSchema>;

export const CHANNEL_NAMES: Record<ChannelType, string> = {
  whatsapp: 'WhatsApp',
  instagram: 'Instagram',
  messenger: 'Messenger',
  telegram: 'Telegram',
  webchat: 'Webchat',
  sms: 'SMS',
};

const settingsSchema = z.record(z.string(), z.unknown());

/** Something that an admin copies elsewhere: a webhook address, a snippet, a page to open. */
const channelLinkSchema = z.object({
  kind: z.enum(['webhook', 'snippet', 'tryPage']),
  label: z.string(),
  value: z.string(),
});
export type ChannelLink = z.infer<typeof channelLinkSchema>;

export const channelSchema = z.object({
  id: z.string(),
  workspaceId: z.string(),
  type: channelTypeSchema,
  label: z.string(),
  status: z.enum(['connected', 'error']),
  transport: z.string(),
  disconnected: z.boolean().describe('Its credentials are erased and its status is "error"; its history stays'),
  lastError: z.string().nullable(),
  settings: settingsSchema.describe('Never the secret ones, and empty for agents'),
  links: z.array(channelLinkSchema),
});
export type Channel = z.infer<typeof channelSchema>;

/** One input of a transport's settings form. The value of a `list` is an array of strings. */
const settingFieldSchema = z.object({
  key: z.string(),
  label: z.string(),
  kind: z.enum(['text', 'secret', 'url', 'number', 'switch', 'choice', 'list']),
  hint: z.string().optional(),
  optional: z.boolean().optional(),
  choices: z.array(z.object({ value: z.string(), label: z.string() })).optional(),
  onlyFor: z.array(channelTypeSchema).optional(),
});
export type SettingField = z.infer<typeof settingFieldSchema>;

const transportInfoSchema = z.object({
  name: z.string(),
  label: z.string(),
  description: z.string(),
  types: z.array(channelTypeSchema),
  fields: z.array(settingFieldSchema),
});
export type TransportInfo = z.infer<typeof transportInfoSchema>;

export const newChannelBody = z.object({
  type: channelTypeSchema,
  label: requiredText('Name', LIMITS.name),
  transport: requiredText('Transport', 40),
  settings: settingsSchema.default({}),
});

const channelChangesBody = z.object({
  label: newChannelBody.shape.label.optional(),
  settings: settingsSchema.optional().describe('Merged into the stored ones; null clears one. Reconnects the channel'),
});

export const channelEndpoints = defineEndpoints({
  listTransports: {
    method: 'GET',
    path: '/transports',
    access: 'admin',
    summary: 'List the ways to connect a channel, with their forms',
    reply: pageOf(transportInfoSchema),
  },
  listChannels: {
    method: 'GET',
    path: '/channels',
    access: 'member',
    summary: 'List channels',
    query: pageQuery,
    reply: pageOf(channelSchema),
  },
  createChannel: {
    method: 'POST',
    path: '/channels',
    access: 'admin',
    summary: 'Connect a channel',
    body: newChannelBody,
    reply: channelSchema,
  },
  updateChannel: {
    method: 'PATCH',
    path: '/channels/:id',
    access: 'admin',
    summary: 'Edit or reconnect a channel',
    body: channelChangesBody,
    reply: channelSchema,
  },
  testChannel: {
    method: 'POST',
    path: '/channels/:id/test',
    access: 'admin',
    summary: "Check a channel's credentials",
    reply: channelSchema,
  },
  disconnectChannel: {
    method: 'DELETE',
    path: '/channels/:id',
    access: 'admin',
    summary: 'Disconnect a channel and keep its history',
    reply: channelSchema,
  },
});
