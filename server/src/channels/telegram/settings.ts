import type { SettingField } from '@live-chat-crm/contract';
import { z } from 'zod';
import { secretSetting } from '../settingFields';
import type { Link } from '../transport';

export const settingsSchema = z.object({
  // It goes into the path of every call, so it may hold nothing that would change the address.
  botToken: secretSetting('Bot token')
    .overwrite((token) => token.replace(/^(https:\/\/api\.telegram\.org)?\/?bot ?(?=\d+:)|\/+$/gi, ''))
    .regex(/^[\w:-]+$/, 'Enter the token alone, as BotFather gave it: 123456789:AAF…'),
  mode: z
    .string('Mode must be polling or webhook')
    .trim()
    .toLowerCase()
    .pipe(z.enum(['polling', 'webhook'], 'Mode must be polling or webhook'))
    .default('polling'),
  webhookSecret: secretSetting('Webhook secret')
    .regex(/^[\w-]{1,256}$/, 'Telegram allows up to 256 Latin letters, digits, _ and - in a secret')
    .optional(),
});
export type TelegramSettings = z.infer<typeof settingsSchema>;
export type TelegramLink = Link<TelegramSettings>;

export const SETTING_FIELDS: SettingField[] = [
  { key: 'botToken', label: 'Bot token', kind: 'secret', hint: 'From @BotFather, in Telegram' },
  {
    key: 'mode',
    label: 'Mode',
    kind: 'choice',
    hint: 'Polling works anywhere. A webhook needs a public https address',
    optional: true,
    choices: [
      { value: 'polling', label: 'Polling' },
      { value: 'webhook', label: 'Webhook' },
    ],
  },
  {
    key: 'webhookSecret',
    label: 'Webhook secret',
    kind: 'secret',
    hint: 'Leave it empty, and the server makes one',
    optional: true,
  },
];
