import type { RichBlock } from '@grammyjs/types';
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
  [{ checklist: { title: 'Order', tasks: [{ id: 1, text: 'Oak' }] } }, 'Checklist: Order\n- Oak'],
  [{ story: { id: 1 } }, ''],
])('%j is text', (content, text) => {
  expect(read(content)).toMatchObject([{ type: 'message', text, media: [] }]);
});

test('a rich message keeps its words', () => {
  const cell = (text: string) => ({ text, align: 'left', valign: 'top' }) as const;
  const blocks: RichBlock[] = [
    {
      type: 'paragraph',
      text: ['I want ', { type: 'url', text: { type: 'bold', text: 'this' }, url: 'https://a.example' }],
    },
    { type: 'divider' },
    { type: 'list', items: [{ label: '1.', blocks: [{ type: 'paragraph', text: 'Oak' }] }] },
    {
      type: 'table',
      cells: [
        [cell('Size'), cell('Count')],
        [cell('L'), cell('2')],
      ],
    },
  ];
  expect(read({ rich_message: { blocks } })).toMatchObject([
    { text: 'I want this https://a.example\n1. Oak\nSize | Count\nL | 2' },
  ]);
});

test('groups and other kinds of update add nothing', () => {
  expect(read({ text: 'Hi', chat: { id: -100, type: 'supergroup' } })).toEqual([]);
  expect(read({ pinned_message: telegramMessage(1, 'Hi') })).toEqual([]);
  expect(readUpdate({ update_id: 1, my_chat_member: {} })).toEqual([]);
});
