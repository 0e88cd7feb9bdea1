import { vi } from 'vitest';
import type { TestServer } from './testServer';

/** Makes something happen after the first workspace's next request has passed its checks, and before it writes. */
export function beforeNextWrite({ admin, services: { database } }: TestServer, interrupt: () => Promise<unknown>) {
  const write = database.write.bind(database);
  const spy = vi.spyOn(database, 'write').mockImplementation(async (workspaceId, work) => {
    if (workspaceId === admin.user.workspaceId) {
      spy.mockRestore();
      await interrupt();
    }
    return write(workspaceId, work);
  });
}
