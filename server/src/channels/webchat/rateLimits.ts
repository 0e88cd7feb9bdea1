import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { MINUTE } from '../../clock';
import { ApiError } from '../../http/apiError';
import { socketToken } from '../../http/router';
import { sha256 } from '../../keyring';

const REMEMBERED_CALLERS = 20_000;

/** Far above what a person does. An address gets more, since an office or a mobile network shares one. */
export const ALLOWANCES = {
  requests: { windowMs: MINUTE, visitor: 600, address: 6000 },
  messages: { windowMs: MINUTE, visitor: 60, address: 600 },
  images: { windowMs: 10 * MINUTE, visitor: 30, address: 100 },
  newChats: { windowMs: 10 * MINUTE, visitor: null, address: 100 },
} as const;

type Allowance = (typeof ALLOWANCES)[keyof typeof ALLOWANCES];

/** Counts a request, and throws once there have been too many. */
type Limit = (request: FastifyRequest, reply: FastifyReply) => Promise<void>;

function createLimit(http: FastifyInstance, { windowMs, visitor, address }: Allowance): Limit {
  const shared = { timeWindow: windowMs, cache: REMEMBERED_CALLERS };
  const byAddress = http.createRateLimit({ ...shared, max: address });
  const byVisitor =
    visitor &&
    http.createRateLimit({ ...shared, max: visitor, keyGenerator: (request) => sha256(socketToken(request)) });

  return async (request, reply) => {
    // The visitor's comes first, so that one who floods does not use up what their neighbours share.
    for (const count of byVisitor && socketToken(request) ? [byVisitor, byAddress] : [byAddress]) {
      const tally = await count(request);
      if (tally.isAllowed || !tally.isExceeded) continue;
      reply.header('retry-after', tally.ttlInSeconds);
      throw new ApiError('too_fast', 'Too many messages at once. Wait a moment');
    }
  };
}

export async function createLimits(http: FastifyInstance): Promise<Record<keyof typeof ALLOWANCES, Limit>> {
  await http.register(rateLimit, { global: false });
  return {
    requests: createLimit(http, ALLOWANCES.requests),
    messages: createLimit(http, ALLOWANCES.messages),
    images: createLimit(http, ALLOWANCES.images),
    newChats: createLimit(http, ALLOWANCES.newChats),
  };
}
