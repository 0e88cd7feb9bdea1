import { requiredText } from '@live-chat-crm/contract';
import type { z } from 'zod';

/** A token or password that goes into a header or an address. Spaces pasted around it are dropped. */
export function secretSetting(label: string): z.ZodString {
  return requiredText(label, 2000).regex(
    /^[\x20-\x7e]*$/,
    `${label} can hold only plain Latin letters, digits and punctuation`,
  );
}
