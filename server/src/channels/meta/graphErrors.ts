import { WINDOW_CLOSED_NOTICE } from '@live-chat-crm/contract';
import { z } from 'zod';
import { SECOND } from '../../clock';
import { maybe, maybeNumber, maybeText } from '../payloads';
import { faultOfStatus } from '../providerHttp';
import { ProviderError, type FaultKind } from '../transport';

export const graphErrorSchema = z.object({
  code: maybeNumber,
  error_subcode: maybeNumber,
  message: maybeText,
  title: maybeText,
  is_transient: maybe(z.boolean()),
  error_data: maybe(z.object({ details: maybeText })),
});
type GraphError = z.infer<typeof graphErrorSchema>;

interface Rule {
  kind: FaultKind;
  codes?: number[];
  subcodes?: number[];
  /** For a fault that has no code of its own. */
  wording?: RegExp;
  /** Without one, Meta's own words are shown. */
  reason?: string;
  waitMs?: number;
}

export const TOKEN_REFUSED_NOTICE = 'Meta refused the access token. An admin must enter a new one';
export const WRONG_SECRET_NOTICE = 'The app secret is wrong, or is for another app than the access token';
const PERMISSION_CODES = Array.from({ length: 100 }, (_, index) => 200 + index);

const RULES: Rule[] = [
  { kind: 'permanent', codes: [131047], subcodes: [2018278, 2534022, 2018065], reason: WINDOW_CLOSED_NOTICE },
  {
    kind: 'permanent',
    codes: [131026, 551],
    subcodes: [1545041, 2018001, 2018108, 2534014],
    reason: 'The customer cannot be reached. They may have blocked you or left the service',
  },
  { kind: 'permanent', subcodes: [2534037, 2018300], reason: 'Another app controls this conversation' },
  { kind: 'permanent', codes: [131030], reason: 'A test number can write only to its listed recipients' },
  { kind: 'permanent', codes: [131048], reason: 'WhatsApp has limited this number, after reports of spam' },
  { kind: 'permanent', codes: [131049, 131050, 130472], reason: 'WhatsApp chose not to deliver this message' },
  { kind: 'permanent', codes: [131052, 131053], reason: 'WhatsApp could not use the image' },
  { kind: 'permanent', codes: [131008, 131009, 131021, 131051, 131062] },
  { kind: 'credentials', codes: [0, 102, 190], reason: TOKEN_REFUSED_NOTICE },
  { kind: 'credentials', wording: /Invalid appsecret_proof/, reason: WRONG_SECRET_NOTICE },
  {
    kind: 'credentials',
    wording: /nonexisting field \(display_phone_number\)/,
    reason: 'The account ID is not a phone number ID, or the token lacks whatsapp_business_management',
  },
  { kind: 'credentials', subcodes: [33], reason: 'The account ID is wrong, or the access token is not for it' },
  { kind: 'credentials', codes: [131042], reason: "The WhatsApp account's payment method has a problem" },
  { kind: 'credentials', codes: [3, 10, 368, 131005, 131031, 131037, 131045, 133010, ...PERMISSION_CODES] },
  { kind: 'temporary', codes: [131056], reason: 'Too many messages to this customer', waitMs: 6 * SECOND },
  {
    kind: 'temporary',
    codes: [4, 17, 32, 613, 80001, 80002, 80006, 80007, 130429],
    reason: 'Meta is limiting this account',
  },
  { kind: 'temporary', codes: [2, 1200, 131000, 131016, 131057], reason: 'Meta is unavailable' },
  // Meta documents this one for messages that were sent all the same.
  { kind: 'unknown', subcodes: [1357046] },
];

/** The subcode is read first: code 10 is a closed window with one, and a missing permission without. */
export function toGraphFault(error: GraphError, status: number = 400): ProviderError {
  const { code = NaN, error_subcode: subcode = NaN } = error;
  const rule =
    RULES.find((one) => one.subcodes?.includes(subcode) || one.wording?.test(error.message ?? '')) ??
    RULES.find((one) => one.codes?.includes(code));
  const words = error.error_data?.details ?? error.message ?? error.title;
  return new ProviderError(
    rule?.kind ?? (error.is_transient ? 'temporary' : faultOfStatus(status)),
    rule?.reason ?? (words ? `Meta says: ${words}` : `Meta answered with error ${error.code ?? status}`),
    rule?.waitMs,
  );
}
