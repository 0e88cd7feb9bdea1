import {
  LIMITS,
  pageQuery,
  visitorDetailsBody,
  visitorMessageId,
  visitorReceiptsBody,
  visitorTextBody,
  type WebchatProfile,
} from '@live-chat-crm/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { ApiError, notFound, parseInput } from '../../http/apiError';
import { receiveImage } from '../../media/images';
import type { Services } from '../../services';
import { readWorkspace } from '../../team/workspaces';
import type { Link, Transport } from '../transport';
import { isAllowedOrigin } from './origins';
import { createLimits } from './rateLimits';
import { findConversationId, identifyVisitor, type Visitor } from './visitor';
import { VisitorSockets } from './visitorSockets';
import { confirmReplies, readThread, storeVisitorDetails, storeVisitorMessage } from './visitorThread';
import type { WebchatSettings } from './webchatTransport';

const BODY_BYTES = 32 * 1024;

/** No cookie is used, so any page may read any reply: that lets the widget show why it was refused. */
const REPLY_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-expose-headers': 'retry-after',
  'cache-control': 'no-store',
};
const PREFLIGHT_HEADERS = {
  'access-control-allow-headers': 'authorization, content-type',
  'access-control-max-age': '7200',
};

const imageParams = z.object({ id: visitorMessageId });

/** The widget's API, in a scope whose prefix names the channel. */
export async function serveVisitors(
  http: FastifyInstance,
  services: Services,
  transport: Transport<WebchatSettings>,
): Promise<void> {
  const { database, channels, media } = services;
  const limits = await createLimits(http);
  const sockets = new VisitorSockets();
  database.signals.on('visitors', (conversationId) => sockets.notify(conversationId));
  http.addHook('onClose', async () => sockets.stop());

  async function requireLink({ params, headers: { origin }, host }: FastifyRequest): Promise<Link> {
    const link = await channels.findLink(transport, (params as { channelId: string }).channelId);
    if (!link) throw new ApiError('not_found', 'This chat is not available');
    const isTryPage = origin === services.publicUrl() || origin?.split('://')[1] === host;
    if (origin && !isTryPage && !isAllowedOrigin(link.settings.allowedOrigins ?? [], origin))
      throw new ApiError('forbidden', "This website is not among the channel's allowed websites");
    return link;
  }

  const requireVisitor = async (request: FastifyRequest): Promise<Visitor> =>
    identifyVisitor(request, await requireLink(request));

  async function requireWriter(request: FastifyRequest, reply: FastifyReply): Promise<Visitor> {
    const visitor = await requireVisitor(request);
    await limits.messages(request, reply);
    if (!(await findConversationId(database.read, visitor))) await limits.newChats(request, reply);
    return visitor;
  }

  async function requireConversationId(visitor: Visitor): Promise<string> {
    const conversationId = await findConversationId(database.read, visitor);
    if (!conversationId) throw notFound('The conversation');
    return conversationId;
  }

  http.addHook('onRequest', async (request, reply) => {
    reply.headers(REPLY_HEADERS);
    // A browser hides the reason for a refused preflight.
    if (request.method !== 'OPTIONS') await limits.requests(request, reply);
  });
  http.options('/*', (_request, reply) => reply.headers(PREFLIGHT_HEADERS).code(204).send());

  http.get('/profile', async (request): Promise<WebchatProfile> => {
    const { name } = await readWorkspace(database.read, (await requireLink(request)).workspaceId);
    return { businessName: name, maxTextLength: LIMITS.messageText, maxImageBytes: LIMITS.imageBytes };
  });
  http.get('/messages', async (request) =>
    readThread(services, await requireVisitor(request), parseInput(pageQuery, request.query)),
  );
  http.post('/messages', { bodyLimit: BODY_BYTES }, async (request, reply) => {
    await storeVisitorMessage(services, await requireWriter(request, reply), parseInput(visitorTextBody, request.body));
    return reply.code(204).send();
  });
  http.post('/images/:id', async (request, reply) => {
    const visitor = await requireWriter(request, reply);
    const { id } = parseInput(imageParams, request.params);
    await limits.images(request, reply);
    const image = await receiveImage(media, { workspaceId: visitor.link.workspaceId, id: visitor.id }, request);
    await storeVisitorMessage(services, visitor, { id, image });
    return reply.code(204).send();
  });
  http.post('/details', { bodyLimit: BODY_BYTES }, async (request, reply) => {
    const visitor = await requireVisitor(request);
    await requireConversationId(visitor);
    await limits.messages(request, reply);
    await storeVisitorDetails(services, visitor, parseInput(visitorDetailsBody, request.body));
    return reply.code(204).send();
  });
  http.post('/receipts', { bodyLimit: BODY_BYTES }, async (request, reply) => {
    const visitor = await requireVisitor(request);
    const { ids } = parseInput(visitorReceiptsBody, request.body);
    await confirmReplies(services, visitor, await requireConversationId(visitor), ids);
    return reply.code(204).send();
  });

  const admitted = new WeakMap<FastifyRequest, string>();
  async function preValidation(request: FastifyRequest): Promise<void> {
    admitted.set(request, await requireConversationId(await requireVisitor(request)));
  }
  http.get('/socket', { websocket: true, preValidation }, (socket, request) => {
    const conversationId = admitted.get(request);
    if (conversationId) sockets.add(socket, conversationId, request.ip);
    else socket.terminate();
  });
}
