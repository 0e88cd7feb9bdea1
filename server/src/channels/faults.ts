import { storableText } from '@live-chat-crm/contract';
import { MINUTE, SECOND } from '../clock';
import { BodyTooLargeError, PrivateAddressError, UnreachableError } from '../http/network';
import { ProviderError, type Link } from './transport';

export const PROVIDER_TIMEOUT_MS = 20 * SECOND;
const REASON_CHARACTERS = 300;
/** A shorter one could be part of any word. */
const SHORTEST_HIDDEN_SECRET = 6;

export function toProviderError(error: unknown): ProviderError {
  if (error instanceof ProviderError) return error;
  if (error instanceof PrivateAddressError) return new ProviderError('credentials', error.message);
  if (error instanceof UnreachableError) return new ProviderError('temporary', error.message);
  if (error instanceof BodyTooLargeError) return new ProviderError('permanent', error.message);
  // Its own message is dropped: it may quote an address that holds a token.
  return new ProviderError('unknown', 'The provider did not answer');
}

/** A provider's words, fit to store and show. */
export function asReason(text: string): string {
  return storableText(text.slice(0, REASON_CHARACTERS));
}

/** From one second to a minute. */
export function backoffMs(failedAttempts: number): number {
  return Math.min(SECOND * 2 ** failedAttempts, MINUTE);
}

/** A provider may quote the credentials that it refuses. */
function withoutSecrets({ transport, settings }: Link, fault: ProviderError): ProviderError {
  let { message } = fault;
  for (const { key, kind } of transport.fields) {
    const value = (settings as Record<string, unknown>)[key];
    if (kind === 'secret' && typeof value === 'string' && value.length >= SHORTEST_HIDDEN_SECRET)
      message = message.replaceAll(value, '[hidden]');
  }
  return new ProviderError(fault.kind, message, fault.retryAfterMs);
}

/** Runs a call, which is aborted when it takes too long or when `stopping` is. */
export async function withDeadline<Result>(
  call: (signal: AbortSignal) => Promise<Result>,
  timeoutMs: number,
  stopping?: AbortSignal,
): Promise<Result> {
  if (stopping?.aborted) throw new ProviderError('temporary', 'The channel is stopping');
  const deadline = new AbortController();
  const abort = (): void => deadline.abort();
  const timer = setTimeout(abort, timeoutMs);
  stopping?.addEventListener('abort', abort);
  try {
    return await call(deadline.signal);
  } finally {
    clearTimeout(timer);
    stopping?.removeEventListener('abort', abort);
  }
}

/** Calls a provider within a deadline. A failure is returned, not thrown, in words that are safe to show. */
export function askProvider<Result>(
  link: Link,
  call: (signal: AbortSignal) => Promise<Result>,
  timeoutMs: number,
  stopping?: AbortSignal,
): Promise<Result | ProviderError> {
  return withDeadline(call, timeoutMs, stopping).catch((error: unknown) =>
    withoutSecrets(link, toProviderError(error)),
  );
}
