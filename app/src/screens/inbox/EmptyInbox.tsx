import CheckCheck from 'lucide-react-native/icons/check-check';
import Inbox from 'lucide-react-native/icons/inbox';
import ListFilter from 'lucide-react-native/icons/list-filter';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { openLink } from '../../components/feedback';
import { mediaUrl, useChannels, useIsOffline, useSynced, useTabCounts } from '../../store';
import { EmptyView } from '../../ui';
import { isSearching, NO_FILTERS, type InboxChoices } from './useInboxChoices';

const NOTHING_YET = 'No conversations yet — messages from your connected channels will appear here';
const CAUGHT_UP = {
  mine: 'No open conversation is assigned to you.',
  unassigned: 'No conversation is waiting for someone to take it.',
  all: 'Every conversation is closed.',
};

function FirstRun(): ReactElement {
  const tryPage = useChannels()
    .flatMap((channel) => (channel.disconnected ? [] : channel.links))
    .find((link) => link.kind === 'tryPage');
  const action = tryPage && { title: 'Try your Webchat', onPress: () => openLink(mediaUrl(tryPage.value)) };
  return <EmptyView icon={Inbox} message={NOTHING_YET} action={action} />;
}

/** Says why the list is empty, and offers the next step. */
export function EmptyInbox({ view, choose }: InboxChoices): ReactElement {
  const offline = useIsOffline();
  const counts = useTabCounts();
  const holdsAny = useSynced((state) => Object.keys(state.conversations).length > 0);
  const filtered = view.channels.length > 0 || view.unread || view.closed;
  const clearFilters = filtered ? { title: 'Clear filters', onPress: () => choose(NO_FILTERS) } : undefined;

  if (isSearching(view)) {
    const where = offline ? 'No conversation saved on this device' : 'No name, tag or phone number';
    const message = `${where} matches “${view.search.trim()}”.`;
    return <EmptyView icon={SearchX} title="Nothing found" message={message} action={clearFilters} />;
  }
  if (filtered) {
    return <EmptyView icon={ListFilter} message="No conversations match these filters." action={clearFilters} />;
  }
  if (offline && counts?.[view.tab] !== 0) {
    return (
      <EmptyView icon={WifiOff} tone="neutral" message="These conversations will load when you are back online." />
    );
  }
  if (!holdsAny && !counts?.all) return <FirstRun />;

  const waiting = view.tab === 'mine' && counts?.unassigned;
  const action = waiting
    ? { title: `See ${waiting} unassigned`, onPress: () => choose({ tab: 'unassigned' }) }
    : undefined;
  return (
    <EmptyView icon={CheckCheck} tone="success" title="All caught up" message={CAUGHT_UP[view.tab]} action={action} />
  );
}
