import { createNavigationContainerRef } from '@react-navigation/native';
import type { Routes } from './routes';

export const navigationRef = createNavigationContainerRef<Routes>();

let waitingId: string | undefined;

/** For a tap on a notification, which on a cold start comes before there is a screen to open it over. */
export function showConversation(conversationId: string): void {
  waitingId = conversationId;
  showWaitingConversation();
}

export function showWaitingConversation(): void {
  if (!waitingId || !navigationRef.isReady() || !navigationRef.getRootState()?.routeNames.includes('Conversation'))
    return;
  const conversationId = waitingId;
  waitingId = undefined;
  navigationRef.navigate('Conversation', { conversationId }, { pop: true });
}
