import { endpoints, type AlertFrame } from '@live-chat-crm/contract';
import { device } from '../native/device';
import { notifier } from '../native/notifier';
import { call, onAlert } from '../store';
import type { Cancel } from '../sync';

const TOKEN_KEY = 'device:push-token';

export interface PushService {
  /** Stores this device's token in the user's `pushTokens`. */
  register(): Promise<void>;
  onReceive(handler: (alert: AlertFrame) => void): Cancel;
  onOpen(handler: (conversationId: string) => void): Cancel;
}

/** Push with no vendor: alerts come over the socket, and the token only names this device. */
export const localPush: PushService = {
  async register() {
    const token = (await device.storage.getItem(TOKEN_KEY)) ?? `local-${device.newId()}`;
    await device.storage.setItem(TOKEN_KEY, token);
    await call(endpoints.registerPushToken, { body: { token } });
  },
  onReceive: onAlert,
  onOpen: notifier.onTap,
};
