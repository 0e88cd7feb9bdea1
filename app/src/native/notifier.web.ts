import type { AlertPermission, Notifier } from './notifierTypes';

const fromPage = new Map<string, Notification>();
let tapHandler: ((conversationId: string) => void) | undefined;

async function permission(): Promise<AlertPermission> {
  if (!('Notification' in window)) return 'unsupported';
  return Notification.permission === 'default' ? 'undecided' : Notification.permission;
}

async function worker(): Promise<ServiceWorkerRegistration | undefined> {
  return navigator.serviceWorker?.getRegistration();
}

async function fromWorker(): Promise<Notification[]> {
  return (await (await worker())?.getNotifications?.()) ?? [];
}

function showFromPage(title: string, options: NotificationOptions, conversationId?: string): void {
  const notification = new Notification(title, options);
  if (conversationId) fromPage.set(conversationId, notification);
  notification.onclick = () => {
    window.focus();
    notification.close();
    if (conversationId) tapHandler?.(conversationId);
  };
}

navigator.serviceWorker?.addEventListener('message', ({ data }) => {
  if (data?.type === 'alert.opened') tapHandler?.(data.conversationId);
});

export const notifier: Notifier = {
  permission,

  async requestPermission() {
    if ((await permission()) === 'undecided') await Notification.requestPermission();
    return permission();
  },

  async show({ conversationId, title, body }) {
    const tag = conversationId ?? 'test';
    const options = { body, tag, renotify: true, icon: '/app/icon-192.png', data: { conversationId } };
    try {
      showFromPage(title, options, conversationId);
    } catch {
      // A phone's browser lets only a service worker show notifications.
      await (await worker())?.showNotification(title, options);
    }
  },

  showing: async () => [...fromPage.keys(), ...(await fromWorker()).flatMap(({ data }) => data?.conversationId ?? [])],

  async dismiss(conversationId) {
    fromPage.get(conversationId)?.close();
    fromPage.delete(conversationId);
    (await fromWorker()).find(({ tag }) => tag === conversationId)?.close();
  },

  onTap(handler) {
    tapHandler = handler;
    return () => {
      tapHandler = undefined;
    };
  },

  stayConnected: async () => undefined,
};
