import { z } from 'zod';

const MOST_ORIGINS = 100;
const ANY_ORIGIN = '*';

/** Takes a website as people paste it: in any case, with or without `https://` or a path. */
function toOrigin(typed: string): string | null {
  if (typed === ANY_ORIGIN) return typed;
  const address = typed.includes('://') ? typed : `https://${typed}`;
  const origin = URL.canParse(address) ? new URL(address).origin : '';
  return /^https?:\/\/(\*\.)?[\w.:[\]-]+$/.test(origin) ? origin : null;
}

export const allowedOriginsSetting = z
  .array(z.string().max(2000), 'Give a list of websites')
  .transform((lines, context) => {
    const entries = lines.flatMap((line) => line.split(/[\s,;]+/)).filter(Boolean);
    const wrong = entries.find((entry) => toOrigin(entry) === null);
    if (wrong) context.addIssue(`"${wrong.slice(0, 100)}" is not a website. Write it as https://shop.example.com`);
    return [...new Set(entries.flatMap((entry) => toOrigin(entry) ?? []))];
  })
  .refine((origins) => origins.length <= MOST_ORIGINS, `List at most ${MOST_ORIGINS} websites`);

function matches(allowed: string, origin: string): boolean {
  const [scheme = '', domain] = allowed.split('*');
  return domain === undefined ? allowed === origin : origin.startsWith(scheme) && origin.endsWith(domain);
}

/** An empty list allows every website. `https://*.example.com` allows its subdomains. */
export function isAllowedOrigin(allowedOrigins: string[], origin: string): boolean {
  return allowedOrigins.length === 0 || allowedOrigins.some((allowed) => matches(allowed, origin));
}
