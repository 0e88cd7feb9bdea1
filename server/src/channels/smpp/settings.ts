import { requiredText, type SettingField } from '@live-chat-crm/contract';
import { z } from 'zod';
import { secretSetting } from '../settingFields';
import { readOwnAddress } from './addresses';

export const DEFAULT_PER_SECOND = 20;
const PORT_PROBLEM = 'Enter a port from 1 to 65535, such as 2775';
const RATE_PROBLEM = 'Enter a rate from 1 to 1000';

/** SMPP 3.4 allows less, but many providers issue longer ones. */
function bindSetting(label: string): z.ZodString {
  return secretSetting(label).max(64, `${label} can have at most 64 characters`);
}

export const smppSettings = z.object({
  host: requiredText('Host', 253)
    .toLowerCase()
    .overwrite((host) => host.replace(/^\w+:\/\/|[./]+$|[[\]]/g, ''))
    .refine(
      (host) => /^[\w.-]+$/.test(host) || z.ipv6().safeParse(host).success,
      'Enter the host alone, such as smpp.example.com: the port has its own field',
    ),
  port: z.coerce.number(PORT_PROBLEM).int(PORT_PROBLEM).min(1, PORT_PROBLEM).max(65_535, PORT_PROBLEM),
  systemId: bindSetting('System ID'),
  password: bindSetting('Password'),
  sender: requiredText('Sender', 40).refine(
    readOwnAddress,
    'Enter a number with its country code, a short code, or a name of up to 11 plain letters and digits',
  ),
  tls: z.boolean().optional(),
  systemType: bindSetting('System type').optional(),
  defaultCoding: z.enum(['gsm', 'gsmPacked', 'latin1']).optional(),
  receiptIds: z.enum(['auto', 'same', 'decimal', 'hex']).optional(),
  perSecond: z.coerce.number(RATE_PROBLEM).min(1, RATE_PROBLEM).max(1000, RATE_PROBLEM).optional(),
});
export type SmppSettings = z.infer<typeof smppSettings>;

export const SMPP_FIELDS: SettingField[] = [
  { key: 'host', label: 'Host', kind: 'text', hint: 'Such as smpp.example.com' },
  { key: 'port', label: 'Port', kind: 'number', hint: 'Usually 2775, or 3550 with TLS' },
  { key: 'tls', label: 'Use TLS', kind: 'switch', optional: true, hint: 'Without it, nothing is encrypted on the way' },
  { key: 'systemId', label: 'System ID', kind: 'text' },
  { key: 'password', label: 'Password', kind: 'secret' },
  { key: 'sender', label: 'Sender', kind: 'text', hint: 'Your number with its country code, a short code or a name' },
  { key: 'systemType', label: 'System type', kind: 'text', optional: true, hint: 'Only if the provider gave you one' },
  {
    key: 'perSecond',
    label: 'Texts a second',
    kind: 'number',
    optional: true,
    hint: `The most that the provider allows. ${DEFAULT_PER_SECOND} if left empty`,
  },
  {
    key: 'defaultCoding',
    label: "Provider's alphabet",
    kind: 'choice',
    optional: true,
    hint: 'Change it if @ or accents arrive garbled',
    choices: [
      { value: 'gsm', label: 'GSM' },
      { value: 'gsmPacked', label: 'Packed GSM' },
      { value: 'latin1', label: 'Latin-1' },
    ],
  },
  {
    key: 'receiptIds',
    label: 'Ids in receipts',
    kind: 'choice',
    optional: true,
    hint: 'Change it if some texts never show as delivered',
    choices: [
      { value: 'auto', label: 'Automatic' },
      { value: 'same', label: 'As sent' },
      { value: 'decimal', label: 'Decimal' },
      { value: 'hex', label: 'Hexadecimal' },
    ],
  },
];
