import type { WebchatProfile } from '@live-chat-crm/contract';
import { Api, isRefusal } from './chat/api';
import { backoffMs, sleep } from './chat/backoff';
import { Chat } from './chat/chat';
import { Memory } from './chat/memory';
import { HOST_TAG, mountWidget } from './view/mount';

async function fetchProfile(api: Api): Promise<WebchatProfile> {
  for (let failures = 0; ; failures += 1) {
    try {
      return await api.profile();
    } catch (error) {
      if (isRefusal(error)) throw error;
      await sleep(backoffMs(failures));
    }
  }
}

function pageIsParsed(): Promise<unknown> {
  return new Promise((resolve) =>
    document.readyState === 'loading' ? addEventListener('DOMContentLoaded', resolve) : resolve(null),
  );
}

async function start(script: HTMLScriptElement | null): Promise<void> {
  const channelId = script?.dataset.channel;
  if (!script || !channelId) throw new Error('The script tag needs its data-channel attribute');
  const memory = new Memory(channelId);
  const api = new Api(new URL(`webchat/${encodeURIComponent(channelId)}/`, script.src).href, memory);
  const [profile] = await Promise.all([fetchProfile(api), pageIsParsed()]);
  // A page may include the snippet twice.
  if (!document.querySelector(HOST_TAG)) mountWidget(new Chat(api, memory), profile);
}

// A chat that cannot work shows no button. The reason is for the site's owner.
start(document.currentScript as HTMLScriptElement | null).catch((error: Error) =>
  console.warn(`Live chat: ${error.message}`),
);
