import type { EventFrame } from '@live-chat-crm/contract';
import { idFrames, recordFrames, type FrameSource } from '../realtime/frameSource';
import type { Services } from '../services';
import { toOwnUser } from './members';
import { readWorkspace, toWorkspace } from './workspaces';

export function teamFrames({ database: { read }, media }: Services): FrameSource[] {
  return [
    recordFrames(
      'user.updated',
      async (ids) => {
        const rows = await read
          .selectFrom('users')
          .selectAll()
          .where('id', 'in', ids)
          .where('removedAt', 'is', null)
          .execute();
        return Promise.all(rows.map((row) => toOwnUser(read, media, row)));
      },
      (user, seq, viewer) => ({
        type: 'user.updated',
        seq,
        user: viewer.id === user.id ? user : { ...user, pushTokens: [] },
      }),
    ),
    idFrames('user.removed', (userId, seq) => ({ type: 'user.removed', seq, userId })),
    recordFrames(
      'workspace.updated',
      (ids) => Promise.all(ids.map(async (id) => toWorkspace(await readWorkspace(read, id)))),
      (workspace, seq) => ({ type: 'workspace.updated', seq, workspace }),
    ),
    // Its subject is one user, or the whole workspace.
    idFrames('reset', (subjectId, seq, viewer): EventFrame | null =>
      subjectId === viewer.id || subjectId === viewer.workspaceId ? { type: 'reset', seq } : null,
    ),
  ];
}
