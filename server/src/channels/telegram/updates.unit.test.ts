import { expect, test } from 'vitest';
import { telegramMessage } from './testing/startTelegram';
import { readUpdate } from './updates';

const read = (content: object) => readUpdate({ message: telegramMessage(1, content) });
const file = { file_id: 'f' };

test.each([
  [{ voice: file }, { kind: 'audio', mime: 'audio/ogg' }],
  [{ video_note: file }, { kind: 'video', mime: 'video/mp4' }],
  [{ animation: file, document: file }, { kind: 'video' }],
  [{ document: { ...file, mime_type: 'image/png' } }, { kind: 'image' }],
  [{ document: { ...file, file_name: 'a.pdf' } }, { kind: 'file', name: 'a.pdf' }],
  [{ sticker: file }, { kind: 'image' }],
])('%j is one file', (content, media) => {
  expect(read(content)).toMatchObject([{ media: [{ ref: 'f', ...media }] }]);
});

test.each([
  [{ sticker: { ...file, emoji: '😀', is_animated: true } }, 'Sticker 😀'],
  [
    { venue: { location: { latitude: 1.5, longitude: 2 }, title: 'Depot', address: 'Rua 1' } },
    'Location: 1.5, 2\nDepot\nRua 1',
  ],
  [{ poll: { question: 'Which?', options: [{ text: 'Oak' }, { text: 'Pine' }] } }, 'Poll: Which?\n- Oak\n- Pine'],
  [{ dice: { emoji: '🎲', value: 4 } }, '🎲 4'],
  [
    { text: 'This', entities: [{ type: 'bold' }, { type: 'text_link', url: 'https://shop.example' }] },
    'This\nhttps://shop.example',
  ],
  [{ story: { id: 1 } }, ''],
])('%j is text', (content, text) => {
  expect(read(content)).toMatchObject([{ type: 'message', text, media: [] }]);
});

test('groups and other kinds of update add nothing', () => {
  expect(read({ text: 'Hi', chat: { id: -100, type: 'supergroup' } })).toEqual([]);
  expect(readUpdate({ update_id: 1, my_chat_member: {} })).toEqual([]);
});
