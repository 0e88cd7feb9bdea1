import type { WebSocket } from '@fastify/websocket';
import { clientFrameSchema, HEARTBEAT_MS, type ClientFrame } from '@live-chat-crm/contract';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { authenticate, type Caller } from '../auth/sessions';
import { parseInput } from '../http/apiError';
import { socketToken } from '../http/router';
import { findVisibleConversation } from '../inbox/conversations';
import type { Feature, Services } from '../services';
import { readLogBounds, type LogBounds } from './eventLog';
import type { FrameSource } from './frameSource';
import { Hub } from './hub';
import { Presence } from './presence';
import { createSocketQuota } from './socketQuota';
import { Subscriber } from './subscriber';

const socketQuery = z.object({ after: z.coerce.number().int().min(0).optional() });

interface Handshake {
  caller: Caller;
  bounds: LogBounds;
  after: number;
}

function readFrame(text: string): ClientFrame | null {
  try {
    return clientFrameSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

export function realtimeFeature(services: Services, sources: FrameSource[]): Feature {
  const { database, log } = services;
  const hub = new Hub(services, sources);
  const presence = new Presence(database);
  const handshakes = new WeakMap<FastifyRequest, Handshake>();
  const admit = createSocketQuota();
  let pulse: NodeJS.Timeout | undefined;

  async function view(subscriber: Subscriber, conversationId: string | null): Promise<void> {
    const conversation = conversationId
      ? await findVisibleConversation(database.read, subscriber.viewer, conversationId)
      : undefined;
    if (subscriber.isOpen) presence.view(subscriber, conversation?.id ?? null);
  }

  async function answer(subscriber: Subscriber, frame: ClientFrame | null): Promise<void> {
    if (frame?.type === 'ping') subscriber.sendHeartbeat();
    if (frame?.type === 'viewing') await view(subscriber, frame.conversationId);
  }

  function serve(socket: WebSocket, request: FastifyRequest): void {
    const handshake = handshakes.get(request);
    if (!handshake) return socket.terminate();
    const subscriber: Subscriber = new Subscriber(socket, request.raw.socket, handshake.caller, handshake.after, () => {
      turn = turn.then(() => view(subscriber, subscriber.viewing)).catch(drop);
    });
    const drop = (err: unknown): void => {
      log.warn({ err }, 'A socket was dropped');
      socket.terminate();
    };
    // Frames are answered in order and after the replay, so the first heartbeat marks its end.
    let turn = hub.join(subscriber, handshake.bounds).catch(drop);
    socket.on('message', (data) => {
      if (!subscriber.admitFrame()) return;
      const frame = readFrame(String(data));
      turn = turn.then(() => answer(subscriber, frame)).catch(drop);
    });
    socket.on('close', () => {
      presence.view(subscriber, null);
      hub.leave(subscriber);
    });
  }

  async function preValidation(request: FastifyRequest): Promise<void> {
    const caller = await authenticate(database, socketToken(request));
    const { after } = parseInput(socketQuery, request.query);
    admit(caller.workspaceId, request.raw.socket);
    const bounds = await readLogBounds(database.read, caller.workspaceId);
    handshakes.set(request, { caller, bounds, after: after ?? bounds.lastSeq });
  }

  return {
    routes: ({ http }) => void http.get('/realtime', { websocket: true, preValidation }, serve),
    start() {
      pulse = setInterval(() => {
        presence.renew();
        for (const subscriber of hub.subscribers) {
          subscriber.checkPulse();
          subscriber.sendHeartbeat();
        }
      }, HEARTBEAT_MS);
    },
    stop() {
      clearInterval(pulse);
      return hub.stop();
    },
  };
}
