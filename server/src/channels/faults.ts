import { storableText } from '@live-chat-crm/contract';
import { MINUTE, SECOND } from '../clock';
import { BodyTooLargeError, PrivateAddressError, UnreachableError } from '../http/network';
import { ProviderError } from './transport';

export const PROVIDER_TIMEOUT_MS = 20 * SECOND;
const REASON_CHARACTERS = 300;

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

/** Runs a call to a provider, which is aborted when it takes too long or when `stopping` is. */
export async function withDeadline<Result>(
  call: (signal: AbortSignal) => Promise<Result>,
  timeoutMs: number,
  stopping?: AbortSignal,
): Promise<Result> {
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
