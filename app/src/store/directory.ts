import {
  seesEverything,
  type Channel,
  type SmartFlow,
  type Tag,
  type User,
  type Workspace,
} from '@live-chat-crm/contract';
import { viewerOf } from '../sync';
import { useSynced } from './useSynced';

function sortedBy<Item>(items: Item[], name: (item: Item) => string): Item[] {
  return [...items].sort((a, b) => name(a).localeCompare(name(b)));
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
