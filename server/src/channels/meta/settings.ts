import { requiredText, type SettingField } from '@live-chat-crm/contract';
import { z } from 'zod';
import { secretSetting } from '../settingFields';
import type { Link } from '../transport';

export const settingsSchema = z.object({
  accountId: z.preprocess(
    (id) => (Number.isSafeInteger(id) ? String(id) : id),
    requiredText('Account ID', 64).regex(
      /^\w[\w-]*$/,
      "Enter the ID from Meta's dashboard, not a phone number or a link",
    ),
  ),
  accessToken: secretSetting('Access token').overwrite((token) => token.replace(/^bearer +/i, '')),
  // Meta's are in lower case, and the letters' case is part of the key.
  appSecret: secretSetting('App secret').overwrite((secret) =>
    secret.replace(/^[0-9a-f]{32}$/i, (hex) => hex.toLowerCase()),
  ),
  verifyToken: secretSetting('Verify token'),
  humanAgent: z.boolean('Human Agent must be on or off').default(false),
});

/** `renewedAt` is ours. An edit drops it, so a token that an admin enters is renewed as soon as it can be. */
export type MetaSettings = z.infer<typeof settingsSchema> & { renewedAt?: number };
export type MetaLink = Link<MetaSettings>;

export const SETTING_FIELDS: SettingField[] = [
  {
    key: 'accountId',
    label: 'Account ID',
    kind: 'text',
    hint: "The phone number ID, Page ID or Instagram account ID, from Meta's dashboard",
  },
  { key: 'accessToken', label: 'Access token', kind: 'secret', hint: 'A permanent or long-lived one' },
  { key: 'appSecret', label: 'App secret', kind: 'secret', hint: 'Proves that a webhook comes from Meta' },
  { key: 'verifyToken', label: 'Verify token', kind: 'secret', hint: 'Make one up, and enter the same at Meta' },
  {
    key: 'humanAgent',
    label: 'Human Agent',
    kind: 'switch',
    hint: "People may reply for 7 days instead of 24 hours. Needs Meta's approval",
    optional: true,
    onlyFor: ['messenger', 'instagram'],
  },
];
