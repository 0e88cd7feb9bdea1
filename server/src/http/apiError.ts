import type { ErrorCode, ErrorReply } from '@live-chat-crm/contract';
import type { z } from 'zod';
import { isOutage } from '../db/outage';

const STATUS: Record<ErrorCode, number> = {
  invalid: 400,
  unauthorized: 401,
  forbidden: 403,
  no_membership: 403,
  not_found: 404,
  conflict: 409,
  contact_changed: 409,
  window_closed: 409,
  opted_out: 409,
  too_large: 413,
  too_fast: 429,
  internal: 500,
  model_loading: 503,
  model_missing: 503,
  model_failed: 503,
  unavailable: 503,
};

const OUTAGE_HEADERS = { 'retry-after': '2' };

interface ErrorDetails {
  fields?: Record<string, string>;
  /** Goes into the reply beside `error`. */
  beside?: object;
}

/** Thrown by any handler or rule; becomes the reply. */
export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    private readonly details: ErrorDetails = {},
  ) {
    super(message);
    this.status = STATUS[code];
  }

  get headers(): Record<string, string> {
    return this.code === 'unavailable' ? OUTAGE_HEADERS : {};
  }

  toReply(): ErrorReply {
    return { ...this.details.beside, error: { code: this.code, message: this.message, fields: this.details.fields } };
  }
}

/** For an error that no rule threw. Clients wait out an outage, and give up on a fault. */
export function unforeseen(error: unknown): ApiError {
  return isOutage(error)
    ? new ApiError('unavailable', 'The server cannot use its database right now. Try again shortly')
    : new ApiError('internal', 'The server could not do this. Try again');
}

export function invalid(field: string, message: string): ApiError {
  return new ApiError('invalid', message, { fields: { [field]: message } });
}

/** Also for a record that is out of the caller's sight, so that the reply does not show that it exists. */
export function notFound(what: string): ApiError {
  return new ApiError('not_found', `${what} was not found`);
}

export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const issues = result.error.issues.slice(0, 50);
  const fields = Object.fromEntries(
    issues.toReversed().map((issue) => [issue.path.join('.') || 'body', issue.message]),
  );
  throw new ApiError('invalid', issues[0]?.message ?? 'The request is not valid', { fields });
}
