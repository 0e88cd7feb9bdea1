import { device } from '../native/device';
import { notifier } from '../native/notifier';
import { ignoreFailure, type Cancel, type SyncClient, type SyncState } from '../sync';
import { askPermission, rereadPermission, useAlertPermission } from './permission';
import type { PushService } from './pushService';
import { Tray } from './tray';

/** Turns one signed-in user's alerts into notifications. Who is alerted is for the server to decide. */
export class SessionAlerts {
  private readonly tray = new Tray();
  private readonly client: SyncClient;
  private readonly push: PushService;
  private readonly subscriptions: Cancel[];
  private inForeground = false;
  private registered = false;
  private stayingConnected = false;

  constructor(client: SyncClient, push: PushService, open: (conversationId: string) => void) {
    this.client = client;
    this.push = push;
    this.subscriptions = [
      push.onOpen(open),
      push.onReceive((alert) => this.isInView(alert.conversationId) || this.tray.show(alert)),
      client.replica.store.subscribe((state, before) => this.changed(state, before)),
      useAlertPermission.subscribe(() => this.holdConnection()),
      device.watchForeground((inForeground) => this.setForeground(inForeground)),
    ];
    if (client.replica.state.me.pushEnabled) askPermission().catch(ignoreFailure);
    this.register();
  }

  stop(): void {
    for (const cancel of this.subscriptions) cancel();
    this.tray.clear();
    notifier.stayConnected(false).catch(ignoreFailure);
  }

  private isInView(conversationId: string): boolean {
    return this.inForeground && this.client.replica.state.onScreenId === conversationId;
  }

  private changed(state: SyncState, before: SyncState): void {
    const wasRead = (id: string): boolean =>
      Boolean(before.conversations[id]?.unreadCount) && state.conversations[id]?.unreadCount === 0;
    this.tray.clear((id) => !state.me.pushEnabled || this.isInView(id) || wasRead(id) || id in state.outOfSight);

    if (state.connection === 'live' && before.connection !== 'live') this.register();
    if (state.me.pushEnabled === before.me.pushEnabled) return;
    if (state.me.pushEnabled) askPermission().catch(ignoreFailure);
    this.holdConnection();
  }

  private setForeground(inForeground: boolean): void {
    this.inForeground = inForeground;
    if (!inForeground) return;
    this.tray.clear((id) => this.isInView(id));
    rereadPermission().catch(ignoreFailure);
  }

  /** A failure is tried again when the socket next connects. */
  private register(): void {
    if (this.registered) return;
    this.registered = true;
    this.push.register().catch(() => (this.registered = false));
  }

  private holdConnection(): void {
    const wanted = this.client.replica.state.me.pushEnabled && useAlertPermission.getState().permission === 'granted';
    // Android lets an app start a foreground service only while the app is in view.
    if (wanted === this.stayingConnected || (wanted && !this.inForeground)) return;
    this.stayingConnected = wanted;
    notifier.stayConnected(wanted).catch(() => (this.stayingConnected = false));
  }
}
