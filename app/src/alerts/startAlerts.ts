import { useSession } from '../store';
import type { Cancel } from '../sync';
import { localPush } from './pushService';
import { SessionAlerts } from './sessionAlerts';

/** Runs outside React, since Android unmounts the screens of an app that is swiped away but still running. */
export function startAlerts(open: (conversationId: string) => void): Cancel {
  let alerts: SessionAlerts | undefined;
  const unsubscribe = useSession.subscribe(({ status, client }, before) => {
    if (status === before.status && client === before.client) return;
    alerts?.stop();
    alerts = status === 'signedIn' && client ? new SessionAlerts(client, localPush, open) : undefined;
  });
  return () => {
    unsubscribe();
    alerts?.stop();
  };
}
