import type { Socket } from 'node:net';
import { LIMITS } from '@live-chat-crm/contract';
import { ApiError } from '../http/apiError';

/** Counts a connection until it closes, or refuses it, so that one workspace cannot use up a node. */
export function createSocketQuota(): (workspaceId: string, connection: Socket) => void {
  const byWorkspace = new Map<string, Set<Socket>>();
  return (workspaceId, connection) => {
    const open = byWorkspace.get(workspaceId) ?? new Set();
    if (connection.destroyed || open.has(connection)) return;
    if (open.size >= LIMITS.socketsPerWorkspace)
      throw new ApiError('too_fast', `A workspace can have at most ${LIMITS.socketsPerWorkspace} open sockets`);
    byWorkspace.set(workspaceId, open.add(connection));
    connection.once('close', () => open.delete(connection));
  };
}
