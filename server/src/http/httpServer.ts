import { maxHeaderSize } from 'node:http';
import multipart from '@fastify/multipart';
import websocket from '@fastify/websocket';
import { LIMITS } from '@live-chat-crm/contract';
import Fastify, { type FastifyError, type FastifyInstance, type FastifyReply } from 'fastify';
import { MINUTE, SECOND } from '../clock';
import type { Config } from '../config';
import type { Log } from '../log';
import { ApiError, notFound, unforeseen } from './apiError';
import { readTlsFiles } from './listening';
import { securityHeaders } from './securityHeaders';

const BODY_BYTES = 1024 * 1024;
const FRAME_BYTES = 64 * 1024;
const SHUTDOWN_GRACE_MS = 5 * SECOND;

function toApiError(error: FastifyError, bodyLimit: number): ApiError | null {
  if (error instanceof ApiError) return error;
  const status = error.statusCode ?? 500;
  if (status === 413) return new ApiError('too_large', `This request can have at most ${bodyLimit / 1024} KB`);
  if (status === 415) return new ApiError('invalid', 'Send the body as JSON, with Content-Type: application/json');
  if (status === 429) return new ApiError('too_fast', error.message);
  if (status === 403 || status === 404) return notFound('The file');
  return status < 500 ? new ApiError('invalid', error.message) : null;
}

function sendError(reply: FastifyReply, error: ApiError): FastifyReply {
  return reply.code(error.status).headers(error.headers).type('application/json').send(error.toReply());
}

/** Many clients declare JSON on every request, with or without a body. */
function acceptEmptyJson(http: FastifyInstance): void {
  const parseJson = http.getDefaultJsonParser('error', 'error');
  http.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
}

export async function createHttpServer(config: Config, log: Log): Promise<FastifyInstance> {
  const http: FastifyInstance = Fastify({
    ...(config.tls && { https: readTlsFiles(config.tls) }),
    bodyLimit: BODY_BYTES,
    requestTimeout: 5 * MINUTE,
    // As long as any address, so that it is the contract that refuses a long id, by its limit.
    routerOptions: { maxParamLength: maxHeaderSize },
    trustProxy: config.trustProxy === true ? (_address, hop): boolean => hop === 0 : config.trustProxy,
    frameworkErrors: (error, _request, reply) => void sendError(reply, new ApiError('invalid', error.message)),
  });

  const headers = securityHeaders(config);
  http.addHook('onRequest', (_request, reply, done) => {
    reply.headers(headers);
    done();
  });
  // The route's pattern is logged, never the URL, which can hold a code or a search.
  if (log.isLevelEnabled('debug')) {
    http.addHook('onResponse', async ({ method, routeOptions }, { statusCode, elapsedTime }) => {
      log.debug({ method, route: routeOptions.url, statusCode, ms: Math.round(elapsedTime) }, 'Request');
    });
  }
  http.setErrorHandler<FastifyError>((err, { method, routeOptions }, reply) => {
    const known = toApiError(err, routeOptions.bodyLimit);
    if (!known) log.error({ err, method, route: routeOptions.url }, 'A request failed');
    return sendError(reply, known ?? unforeseen(err));
  });
  http.setNotFoundHandler((_request, reply) => sendError(reply, notFound('The address')));
  http.addHook('preClose', async () => {
    setTimeout(() => {
      http.server.closeAllConnections();
      for (const socket of http.websocketServer.clients) socket.terminate();
    }, SHUTDOWN_GRACE_MS).unref();
  });
  acceptEmptyJson(http);

  await http.register(websocket, { options: { maxPayload: FRAME_BYTES } });
  await http.register(multipart, { limits: { files: 1, parts: 10, fileSize: LIMITS.imageBytes } });
  return http;
}
