import { endpoints } from '@live-chat-crm/contract';
import { readAllPages } from '../api';
import type { Replica } from './replica';

/** Fetches what screens look names up in: the user, the workspace, the team, channels, tags and flows. */
export async function loadDirectory(replica: Replica): Promise<void> {
  await Promise.all([
    replica.call(endpoints.getMe),
    replica.call(endpoints.getWorkspace),
    replica.pull(
      (request) => readAllPages((query) => request(endpoints.listUsers, { query })),
      (state, users) => ({ ...state, users }),
    ),
    replica.pull(
      (request) => readAllPages((query) => request(endpoints.listChannels, { query })),
      (state, channels) => ({ ...state, channels }),
    ),
    replica.pull(
      (request) => readAllPages((query) => request(endpoints.listTags, { query })),
      (state, tags) => ({ ...state, tags }),
    ),
    replica.pull(
      (request) => readAllPages((query) => request(endpoints.listFlows, { query })),
      (state, flows) => ({ ...state, flows }),
    ),
  ]);
}
