export type AlertPermission = 'granted' | 'undecided' | 'denied' | 'unsupported';

interface LocalNotification {
  /** A later notification for the same conversation replaces the earlier. The test alert has none. */
  conversationId?: string;
  title: string;
  body: string;
}

/** The system's notifications: Notifee on a phone, the Notification API in a browser. */
export interface Notifier {
  permission(): Promise<AlertPermission>;
  requestPermission(): Promise<AlertPermission>;
  show(notification: LocalNotification): Promise<void>;
  /** The conversations that have a notification showing, those of an earlier run included. */
  showing(): Promise<string[]>;
  dismiss(conversationId: string): Promise<void>;
  /** Also reports a tap that came before the handler did, such as the one that started the app. */
  onTap(handler: (conversationId: string) => void): () => void;
  /** Keeps the app running in the background, where the system has a way to. */
  stayConnected(wanted: boolean): Promise<void>;
}
