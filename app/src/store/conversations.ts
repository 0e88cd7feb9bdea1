import { endpoints, type Conversation, type ConversationChanges, type TabCounts } from '@live-chat-crm/contract';
import { useCallback, useMemo } from 'react';
import { useDebounced } from '../hooks/useDebounced';
import { asShown, inboxRows, isOffline, viewKey, type InboxView } from '../sync';
import { call, currentClient } from './session';
import { useLoad, type Load } from './useLoad';
import { usePager, type Pager } from './usePager';
import { syncedState, useSynced } from './useSynced';

const SEARCH_DELAY_MS = 100;

export interface InboxList extends Load {
  rows: Conversation[];
  hasMore: boolean;
  more: Pager;
}

/** The rows of one view, from the cache at once and then from the server. Memoise `view`. */
export function useInbox(view: InboxView): InboxList {
  const key = viewKey(view);
  const asked = useDebounced(view, view.search === '' ? 0 : SEARCH_DELAY_MS);
  const load = useLoad(
    useCallback(async () => {
      if (!syncedState().extents[viewKey(asked)]) await currentClient().inbox.load(asked);
    }, [asked]),
  );
  const more = usePager(useCallback(() => currentClient().inbox.loadMore(view), [view]));
  const [extent, offline] = useSynced((state) => [state.extents[key], isOffline(state)] as const);
  const source = useSynced(({ conversations, tags, me, pendingChanges, pendingReads }) => {
    return { conversations, tags, me, pendingChanges, pendingReads };
  });
  const floor = offline ? 0 : (extent?.floor ?? 0);
  const rows = useMemo(() => inboxRows(source, view, floor), [source, view, floor]);
  const loading = !extent && !offline && (load.loading || asked !== view);
  return { ...load, loading, rows, more, hasMore: !offline && Boolean(extent?.nextCursor) };
}

export async function refreshInbox(view: InboxView): Promise<void> {
  currentClient().refresh();
  await currentClient().inbox.load(view);
}

export function useTabCounts(): TabCounts | null {
  return useSynced((state) => state.counts);
}

export function useConversation(id: string): Conversation | undefined {
  return useSynced((state) => state.conversations[id] && asShown(state.conversations[id], state));
}

/** Assigns, closes or reopens. It shows at once, and is taken back if this rejects. */
export function changeConversation(id: string, changes: ConversationChanges): Promise<void> {
  return currentClient().inbox.change(id, changes);
}

export async function setAutomation(id: string, action: 'pause' | 'resume'): Promise<void> {
  await call(endpoints.setAutomation, { params: { id }, body: { action } });
}
