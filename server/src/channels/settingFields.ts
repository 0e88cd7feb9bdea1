import { requiredText } from '@live-chat-crm/contract';
import { z } from 'zod';

/** A token or password that goes into a header or an address. Spaces pasted around it are dropped. */
export function secretSetting(label: string): z.ZodString {
  return requiredText(label, 2000).regex(
    /^[\x20-\x7e]*$/,
    `${label} can hold only plain Latin letters, digits and punctuation`,
  );
}

/** An id from a provider. Longer ones than any provider gives would not fit an index. */
export const providerIdField = z.union([z.string(), z.int().transform(String)]).pipe(requiredText('The id', 512));
