import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import { Image } from 'expo-image';
import { AppState, Platform } from 'react-native';
import { createCall } from '../api';
import { ignoreFailure, systemClock, type Device, type Dial, type Watch } from '../sync';
import { imageShelf } from './imageShelf';
import { watchOtherTabs } from './otherTabs';

// Left on, netinfo would probe Google. Whether our own server answers is for the socket to tell.
NetInfo.configure({ reachabilityShouldRun: () => false });

type SocketWithHeaders = new (url: string, protocols: null, options: { headers: Record<string, string> }) => WebSocket;

const dial: Dial = (url, token, { onText, onClose }) => {
  // A browser cannot set a header on the handshake, so it offers the token as a subprotocol.
  const socket =
    Platform.OS === 'web'
      ? new WebSocket(url, ['bearer', token])
      : new (WebSocket as unknown as SocketWithHeaders)(url, null, { headers: { Authorization: `Bearer ${token}` } });
  socket.onmessage = ({ data }) => onText(String(data));
  socket.onclose = ({ code }) => onClose(code);
  return socket;
};

const watchNetwork: Watch = (listener) => {
  const unsubscribe = NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
  // iOS tells an app in the background of no change, so "offline" would outlast the network's return.
  const returns = AppState.addEventListener('change', (state) => {
    if (state === 'active') NetInfo.refresh().catch(ignoreFailure);
  });
  return () => {
    unsubscribe();
    returns.remove();
  };
};

const watchForeground: Watch = (listener) => {
  listener(AppState.currentState !== 'background');
  const subscription = AppState.addEventListener('change', (state) => listener(state !== 'background'));
  return () => subscription.remove();
};

/** Empties the system's cache of the pictures that were shown, customers' photos among them. */
export async function forgetPictures(): Promise<void> {
  await Image.clearDiskCache();
}

export const device: Device = {
  storage: AsyncStorage,
  images: imageShelf,
  clock: systemClock,
  newId: randomUUID,
  createCall,
  dial,
  watchNetwork,
  watchForeground,
  watchOtherTabs,
};
