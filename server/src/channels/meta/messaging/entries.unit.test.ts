import { expect, test } from 'vitest';
import { ACCOUNT_IDS } from '../testing/graphStandIn';
import { messagingBody, SCOPED_ID } from '../testing/webhooks';
import { readMessagingEntry } from './entries';

const URL = 'https://cdn.example/a/price.pdf?x=1';
const read = (event: object, list?: string) =>
  readMessagingEntry(messagingBody('instagram', [event], list).entry[0])[0]!.updates;
const readAttachments = (...attachments: object[]) => read({ message: { mid: 'm1', attachments } });

test.each([
  [{ type: 'fallback', title: 'Our shop', url: URL, payload: null }, `Our shop ${URL}`],
  [{ type: 'share', payload: { url: URL } }, URL],
  [{ type: 'story_mention', payload: { url: URL } }, `[Mentioned you in a story] ${URL}`],
  [{ type: 'ig_reel', payload: { title: 'Oak', url: URL } }, `[Shared a reel] Oak ${URL}`],
  [{ type: 'ig_story', payload: { story_media_url: URL } }, `[Shared a story] ${URL}`],
  [{ type: 'location', payload: { coordinates: { lat: 48.21, long: 16.37 } } }, 'Location: 48.21, 16.37'],
  [{ type: 'template', payload: { text: 'Pick one' } }, 'Pick one'],
  [{ type: 'unsupported_type' }, ''],
])('%j is text, and is never downloaded', (attachment, text) => {
  expect(readAttachments(attachment)).toMatchObject([{ type: 'message', text, media: [] }]);
});

test('each file is kept once', () => {
  const sticker = { url: 'https://cdn.example/like.png', sticker_id: 1 };
  expect(
    readAttachments(
      { type: 'image', payload: sticker },
      { type: 'sticker', payload: sticker },
      { type: 'file', payload: { url: URL } },
    ),
  ).toMatchObject([{ media: [{ kind: 'image' }, { kind: 'file', ref: URL, name: 'price.pdf' }] }]);
});

test('a tapped button is a message, with an id that a redelivery repeats', () => {
  const tap = (timestamp: number) => read({ timestamp, postback: { title: 'Get started', payload: 'START' } });
  expect(tap(1)).toMatchObject([{ type: 'message', text: 'Get started' }]);
  expect(tap(1)).toEqual(tap(1));
  expect(tap(2)).not.toMatchObject([{ providerId: (tap(1)[0] as { providerId: string }).providerId }]);
});

test('messages on standby are kept', () => {
  expect(read({ message: { mid: 'm1', text: 'Hi' } }, 'standby')).toMatchObject([{ text: 'Hi' }]);
});

test('the account is never its own customer', () => {
  const fromAccount = { sender: { id: ACCOUNT_IDS.instagram }, recipient: { id: SCOPED_ID } };
  expect(read({ ...fromAccount, message: { mid: 'm1', text: 'Hi' } })).toMatchObject([
    { echo: {}, customer: { address: SCOPED_ID } },
  ]);
  expect(read({ ...fromAccount, reaction: { mid: 'm1', action: 'react', emoji: '❤' } })).toEqual([]);
  expect(read({ referral: { ref: 'spring' } })).toEqual([]);
});
