import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import brand from '../theme/brand.json';
import type { AlertPermission, Notifier } from './notifierTypes';

const ANDROID_LOOK = { smallIcon: 'ic_notification', color: brand.blue, pressAction: { id: 'default' } };

let tapHandler: ((conversationId: string) => void) | undefined;
let waitingTap: string | undefined;

function conversationOf(notification?: Notification): string | undefined {
  const conversationId = notification?.data?.conversationId;
  return typeof conversationId === 'string' ? conversationId : undefined;
}

function reportTap(conversationId?: string): void {
  if (!conversationId) return;
  waitingTap = tapHandler ? undefined : conversationId;
  tapHandler?.(conversationId);
}

async function handleEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) reportTap(conversationOf(detail.notification));
}

function permissionOf({ authorizationStatus }: NotificationSettings): AlertPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undecided';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

// Notifee wants these as the bundle loads. The service does no work of its own: it lasts until it is stopped.
notifee.onForegroundEvent(handleEvent);
notifee.onBackgroundEvent(handleEvent);
notifee.registerForegroundService(() => new Promise(() => undefined));

export const notifier: Notifier = {
  permission: async () => permissionOf(await notifee.getNotificationSettings()),

  requestPermission: async () => permissionOf(await notifee.requestPermission()),

  async show({ conversationId, title, body }) {
    const channel = { id: 'messages', name: 'Messages', importance: AndroidImportance.HIGH, sound: 'default' };
    await notifee.displayNotification({
      id: conversationId ?? 'test',
      title: asPlainText(title),
      body: asPlainText(body),
      data: conversationId ? { conversationId } : {},
      android: { ...ANDROID_LOOK, channelId: await notifee.createChannel(channel), showTimestamp: true },
      ios: { sound: 'default' },
    });
  },

  async showing() {
    const displayed = await notifee.getDisplayedNotifications();
    return displayed.flatMap(({ notification }) => conversationOf(notification) ?? []);
  },

  dismiss: (conversationId) => notifee.cancelNotification(conversationId),

  onTap(handler) {
    tapHandler = handler;
    reportTap(waitingTap);
    // iOS reports the tap that started the app as an ordinary event.
    if (Platform.OS === 'android') {
      void notifee.getInitialNotification().then((initial) => reportTap(conversationOf(initial?.notification)));
    }
    return () => {
      tapHandler = undefined;
    };
  },

  async stayConnected(wanted) {
    if (Platform.OS !== 'android') return;
    if (!wanted) return notifee.stopForegroundService();
    const channel = {
      id: 'connection',
      name: 'Background connection',
      importance: AndroidImportance.MIN,
      badge: false,
    };
    await notifee.displayNotification({
      id: 'connection',
      title: 'Listening for new messages',
      android: {
        ...ANDROID_LOOK,
        channelId: await notifee.createChannel(channel),
        asForegroundService: true,
        foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE],
        ongoing: true,
      },
    });
  },
};

/** On Android, Notifee reads a title or body as HTML. */
function asPlainText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}
