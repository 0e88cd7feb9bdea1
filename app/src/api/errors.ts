import { errorReplySchema, type ErrorCode } from '@live-chat-crm/contract';

export const NO_CONNECTION = 'No connection, try again';
const UNEXPLAINED = 'Something went wrong, try again';

/** A request that was refused, or that got no answer: then `status` is 0 and `code` is "network". */
export class RequestError extends Error {
  readonly status: number;
  readonly code: ErrorCode | 'network' | 'unknown';
  readonly fields: Record<string, string>;
  /** For the errors that carry more, such as the fresh contact of a conflict. */
  readonly body: unknown;

  constructor(status: number, body?: unknown) {
    const error = errorReplySchema.safeParse(body).data?.error;
    super(error?.message ?? (status === 0 ? NO_CONNECTION : UNEXPLAINED));
    this.name = 'RequestError';
    this.status = status;
    this.code = error?.code ?? (status === 0 ? 'network' : 'unknown');
    this.fields = error?.fields ?? {};
    this.body = body;
  }
}

export function hasStatus(error: unknown, ...statuses: number[]): error is RequestError {
  return error instanceof RequestError && statuses.includes(error.status);
}

/** A sentence for the user. */
export function explain(error: unknown): string {
  return error instanceof RequestError ? error.message : UNEXPLAINED;
}
