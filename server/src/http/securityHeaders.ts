import type { Config } from '../config';

/** For every reply. A page sets a content security policy of its own. */
export function securityHeaders({ tls, publicUrl }: Config): Record<string, string> {
  const encrypted = Boolean(tls) || publicUrl?.startsWith('https:');
  return {
    'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
    'x-content-type-options': 'nosniff',
    'x-frame-options': 'DENY',
    'referrer-policy': 'no-referrer',
    ...(encrypted && { 'strict-transport-security': 'max-age=31536000' }),
  };
}

/** The web build keeps its token in localStorage, so no script but its own may run. */
export const WEB_APP_POLICY = [
  "default-src 'self'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' blob: data:",
  "connect-src 'self' blob: data:",
  "object-src 'none'",
  "base-uri 'none'",
  "form-action 'self'",
  "frame-ancestors 'none'",
].join('; ');
