import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { explain } from '../../api';
import { OfflineBanner } from '../../components/OfflineBanner';
import { refreshInbox } from '../../store';
import { Header, IconButton, Screen, toast } from '../../ui';
import { InboxControls } from './InboxControls';
import { InboxRows } from './InboxRows';
import { UnsentNotice } from './UnsentNotice';
import { useInboxChoices } from './useInboxChoices';

export function InboxTab(): ReactElement {
  const choices = useInboxChoices();
  const [refreshing, setRefreshing] = useState(false);

  const refresh = (): void => {
    setRefreshing(true);
    refreshInbox(choices.view)
      .catch((error: unknown) => toast.error(explain(error)))
      .finally(() => setRefreshing(false));
  };

  // A browser has no pull to refresh.
  const refreshButton = Platform.OS === 'web' && (
    <IconButton icon={RefreshCw} label="Refresh" disabled={refreshing} onPress={refresh} />
  );

  return (
    <Screen>
      <Header large title="Inbox" actions={refreshButton} />
      <InboxControls {...choices} />
      <OfflineBanner />
      <UnsentNotice />
      <InboxRows {...choices} refreshing={refreshing} onRefresh={refresh} />
    </Screen>
  );
}
