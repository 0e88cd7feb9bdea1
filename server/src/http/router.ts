import {
  idField,
  type BodyOf,
  type Endpoint,
  type ParamsOf,
  type QueryOf,
  type ReplyOf,
} from '@live-chat-crm/contract';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { authenticate, type Caller } from '../auth/sessions';
import type { Database } from '../db/database';
import { ApiError, parseInput } from './apiError';

export interface Call<E extends Endpoint> {
  caller: E['access'] extends 'public' ? null : Caller;
  params: ParamsOf<E>;
  query: QueryOf<E>;
  body: BodyOf<E>;
  request: FastifyRequest;
}

const paramsSchema = z.record(z.string(), idField);

export function bearerToken(request: FastifyRequest): string {
  return /^Bearer +(.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

/** A browser cannot set a socket's header, so it offers the subprotocols `bearer` and the token. */
export function socketToken(request: FastifyRequest): string {
  return /^bearer,\s*(\S+)$/.exec(request.headers['sec-websocket-protocol'] ?? '')?.[1] ?? bearerToken(request);
}

/** Serves the contract's endpoints: a handler runs only for a caller with access, and only on parsed input. */
export class Router {
  constructor(
    /** For what the contract does not describe: webhooks, sockets and files. */
    readonly http: FastifyInstance,
    private readonly database: Database,
  ) {}

  handle<E extends Endpoint>(endpoint: E, handler: (call: Call<E>) => Promise<ReplyOf<E>> | ReplyOf<E>): void {
    const callers = new WeakMap<FastifyRequest, Caller>();
    this.http.route({
      method: endpoint.method,
      url: endpoint.path,
      // Before the body is read, so that a stranger cannot make the server parse one.
      onRequest: async (request) => {
        if (endpoint.access === 'public') return;
        const caller = await authenticate(this.database, bearerToken(request));
        if (endpoint.access === 'admin' && caller.role !== 'admin')
          throw new ApiError('forbidden', 'Only an admin can do this');
        callers.set(request, caller);
      },
      handler: async (request, reply) => {
        const result = await handler({
          caller: callers.get(request) ?? null,
          params: parseInput(paramsSchema, { ...(request.params as object) }),
          query: endpoint.query && parseInput(endpoint.query, request.query),
          body: endpoint.body && parseInput(endpoint.body, request.body ?? {}),
          request,
        } as Call<E>);
        return reply
          .code(endpoint.reply ? 200 : 204)
          .header('cache-control', 'no-store')
          .send(result);
      },
    });
  }
}
