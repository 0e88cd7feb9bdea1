import type { InboxTab } from '@live-chat-crm/contract';
import { useMemo, useState } from 'react';
import { useMe, useSeesEverything, type InboxView } from '../../store';

export const NO_FILTERS = { channels: [], unread: false, closed: false } satisfies Partial<InboxView>;

export interface InboxChoices {
  view: InboxView;
  tabs: InboxTab[];
  choose: (changes: Partial<InboxView>) => void;
}

export function isSearching(view: InboxView): boolean {
  return view.search.trim() !== '';
}

export function useInboxChoices(): InboxChoices {
  const seesEverything = useSeesEverything();
  const firstTab = useMe().role === 'admin' ? 'all' : 'mine';
  const [chosen, setChosen] = useState<InboxView>({ ...NO_FILTERS, tab: firstTab, search: '' });

  const view = useMemo((): InboxView => {
    // A search looks through all that the user may see: nobody knows which tab a customer is in.
    if (isSearching(chosen)) return { ...chosen, tab: 'all' };
    return chosen.tab === 'all' && !seesEverything ? { ...chosen, tab: 'mine' } : chosen;
  }, [chosen, seesEverything]);

  return {
    view,
    tabs: seesEverything ? ['mine', 'unassigned', 'all'] : ['mine', 'unassigned'],
    choose: (changes) => setChosen((held) => ({ ...held, ...changes })),
  };
}
