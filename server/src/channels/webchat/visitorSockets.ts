import type { WebSocket } from '@fastify/websocket';
import type { WebchatSignal } from '@live-chat-crm/contract';
import { SECOND } from '../../clock';

const PULSE_MS = 25 * SECOND;
const TRY_AGAIN_LATER = 1013;

export const MOST_SOCKETS = { visitor: 10, address: 200, node: 10_000 } as const;

/** This node's open widgets, by conversation. One that is turned away still works: it polls. */
export class VisitorSockets {
  private readonly byConversation = new Map<string, Set<WebSocket>>();
  private readonly countByAddress = new Map<string, number>();
  private readonly all = new Set<WebSocket>();
  private readonly silent = new WeakSet<WebSocket>();
  private readonly pulse = setInterval(() => this.checkPulses(), PULSE_MS).unref();

  add(socket: WebSocket, conversationId: string, address: string): void {
    const tabs = this.byConversation.get(conversationId) ?? new Set();
    const isFull =
      tabs.size >= MOST_SOCKETS.visitor ||
      (this.countByAddress.get(address) ?? 0) >= MOST_SOCKETS.address ||
      this.all.size >= MOST_SOCKETS.node;
    if (isFull) return socket.close(TRY_AGAIN_LATER, 'Too many open chats');

    this.byConversation.set(conversationId, tabs.add(socket));
    this.all.add(socket);
    this.count(address, 1);
    socket.on('pong', () => this.silent.delete(socket));
    // The widget never writes to its socket.
    socket.on('message', () => socket.terminate());
    socket.on('close', () => {
      tabs.delete(socket);
      if (tabs.size === 0) this.byConversation.delete(conversationId);
      this.all.delete(socket);
      this.count(address, -1);
    });
    // A reply may have left while it was connecting.
    this.send(socket, 'changed');
  }

  /** With null, anything may have changed. */
  notify(conversationId: string | null): void {
    const sockets = conversationId === null ? this.all : this.byConversation.get(conversationId);
    for (const socket of sockets ?? []) this.send(socket, 'changed');
  }

  stop(): void {
    clearInterval(this.pulse);
  }

  private send(socket: WebSocket, signal: WebchatSignal): void {
    socket.send(signal);
  }

  private count(address: string, change: 1 | -1): void {
    const count = (this.countByAddress.get(address) ?? 0) + change;
    if (count > 0) this.countByAddress.set(address, count);
    else this.countByAddress.delete(address);
  }

  private checkPulses(): void {
    for (const socket of this.all) {
      if (this.silent.has(socket)) {
        socket.terminate();
        continue;
      }
      this.silent.add(socket);
      socket.ping();
      // A page's script cannot see a ping.
      this.send(socket, 'pulse');
    }
  }
}
