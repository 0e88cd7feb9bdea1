import type { FastifyRequest } from 'fastify';
import type { Db } from '../../db/tables';
import { ApiError } from '../../http/apiError';
import { socketToken } from '../../http/router';
import { sha256 } from '../../keyring';
import type { Link } from '../transport';

/** 256 random bits, which the widget draws when its visitor first writes. */
const SECRET = /^[0-9a-f]{64}$/;

export interface Visitor {
  link: Link;
  /** The hash of their secret, which is all that the server keeps of it. */
  id: string;
}

export function identifyVisitor(request: FastifyRequest, link: Link): Visitor {
  const secret = socketToken(request);
  if (!SECRET.test(secret)) throw new ApiError('unauthorized', "Send the visitor's secret as a bearer token");
  return { link, id: sha256(`${link.id}:${secret}`) };
}

/** Undefined until the visitor has written. */
export async function findConversationId(db: Db, { link, id }: Visitor): Promise<string | undefined> {
  const identity = await db
    .selectFrom('identities')
    .select('conversationId')
    .where('channelId', '=', link.id)
    .where('externalId', '=', id)
    .executeTakeFirst();
  return identity?.conversationId;
}
