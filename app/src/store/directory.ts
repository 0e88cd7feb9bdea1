import {
  seesEverything,
  type Channel,
  type SmartFlow,
  type Tag,
  type User,
  type Workspace,
} from '@live-chat-crm/contract';
import { loadDirectory, viewerOf, type SyncState } from '../sync';
import { currentClient } from './session';
import { useSynced } from './useSynced';

const BY_NAME = new Intl.Collator(undefined, { numeric: true });
/** Selectors run at every event, and comparing names is slow on a phone. */
const sortedCopies = new WeakMap<object, unknown>();

function sortedBy<Item>(items: Item[], name: (item: Item) => string): Item[] {
  if (!sortedCopies.has(items))
    sortedCopies.set(
      items,
      [...items].sort((a, b) => BY_NAME.compare(name(a), name(b))),
    );
  return sortedCopies.get(items) as Item[];
}

/** The state, with the directory fetched first if no live socket has been keeping it current. */
export async function currentDirectory(): Promise<SyncState> {
  const { replica } = currentClient();
  if (replica.state.connection !== 'live') await loadDirectory(replica);
  return replica.state;
}

export function useMe(): User {
  return useSynced((state) => state.me);
}

/** Null until the first sign-in on this device has read it. */
export function useWorkspace(): Workspace | null {
  return useSynced((state) => state.workspace);
}

export function useSeesEverything(): boolean {
  return useSynced((state) => seesEverything(viewerOf(state)));
}

export function useUsers(): User[] {
  return useSynced((state) => sortedBy(state.users, (user) => user.displayName));
}

export function useUser(id: string | null | undefined): User | undefined {
  return useSynced((state) => state.users.find((user) => user.id === id));
}

export function useTags(): Tag[] {
  return useSynced((state) => sortedBy(state.tags, (tag) => tag.name));
}

export function useTagsById(ids: readonly string[]): Tag[] {
  return useSynced((state) => ids.flatMap((id) => state.tags.find((tag) => tag.id === id) ?? []));
}

export function useChannels(): Channel[] {
  return useSynced((state) => state.channels);
}

export function useChannel(id: string | undefined): Channel | undefined {
  return useSynced((state) => state.channels.find((channel) => channel.id === id));
}

export function useFlows(): SmartFlow[] {
  return useSynced((state) => sortedBy(state.flows, (flow) => flow.name));
}
