import { z } from 'zod';

const errorCodeSchema = z.enum([
  'invalid',
  'unauthorized',
  'forbidden',
  'no_membership',
  'not_found',
  'conflict',
  'contact_changed',
  'window_closed',
  'opted_out',
  'too_large',
  'too_fast',
  'model_loading',
  'model_missing',
  'model_failed',
  'unavailable',
  'internal',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const errorReplySchema = z.object({
  error: z.object({
    code: errorCodeSchema,
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;
