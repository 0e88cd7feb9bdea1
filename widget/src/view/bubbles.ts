import type { VisitorMessage } from '@live-chat-crm/contract';
import type { Chat } from '../chat/chat';
import type { OutboxEntry } from '../chat/outbox';
import { button, element } from './dom';
import { findLinks } from './links';

const IMAGE_BOX = { width: 240, height: 300, smallestSide: 44 };
const NEW_TAB = { target: '_blank', rel: 'noopener noreferrer' };

export function authorLabel({ author, authorName }: VisitorMessage, businessName: string): string {
  if (author === 'agent') return authorName ?? businessName;
  return author === 'bot' ? 'Automatic reply' : 'You';
}

function textBubble(text: string): HTMLElement[] {
  const runs = findLinks(text).map((run) =>
    run.href ? element('a', { href: run.href, dir: 'ltr', ...NEW_TAB }, run.text) : run.text,
  );
  return text.trim() ? [element('p', { class: 'bubble', dir: 'auto' }, ...runs)] : [];
}

/** Its size is set before it loads, so that the thread does not jump. */
function picture({ url, width = 240, height = 180 }: NonNullable<VisitorMessage['image']>, alt: string): HTMLElement {
  const scale = Math.min(1, IMAGE_BOX.width / width, IMAGE_BOX.height / height);
  const fit = (side: number): number => Math.max(Math.round(side * scale), IMAGE_BOX.smallestSide);
  const image = element('img', { src: url, alt, width: fit(width), height: fit(height), loading: 'lazy' });
  return element('a', { class: 'picture', href: url, ...NEW_TAB }, image);
}

function localPicture(file: Blob): HTMLElement {
  const image = element('img', { src: URL.createObjectURL(file), alt: 'Image from you' });
  image.onload = () => URL.revokeObjectURL(image.src);
  // The file is no image, or the page's content policy forbids a preview.
  image.onerror = () => image.parentElement?.replaceWith(...textBubble('Image'));
  return element('span', { class: 'picture preview' }, image);
}

export function messageRow(message: VisitorMessage, businessName: string): HTMLElement {
  const isMine = message.author === 'visitor';
  const author = authorLabel(message, businessName);
  const time = new Date(message.createdAt).toLocaleTimeString([], { timeStyle: 'short' });
  return element(
    'div',
    { class: isMine ? 'row mine' : `row ${message.author}` },
    element('span', { class: 'unseen' }, `${author}:`),
    ...(message.image ? [picture(message.image, `Image from ${isMine ? 'you' : author}`)] : []),
    ...textBubble(message.text),
    element(
      'p',
      { class: 'meta' },
      ...(isMine ? [] : [element('bdi', { 'aria-hidden': 'true' }, author), ' · ']),
      element('time', { datetime: message.createdAt }, time),
    ),
  );
}

export function unsentRow({ id, text, image, refusal }: OutboxEntry, chat: Chat): HTMLElement {
  const status = refusal
    ? element(
        'div',
        { class: 'refusal' },
        element('p', { role: 'alert' }, `Not sent. ${refusal}`),
        button({ class: 'link' }, () => chat.retry(id), 'Retry'),
        button({ class: 'link' }, () => chat.discard(id), 'Remove'),
      )
    : element('p', { class: 'meta' }, 'Sending…');
  return element('div', { class: 'row mine unsent' }, ...(image ? [localPicture(image)] : textBubble(text)), status);
}

export function dayLabel(time: string): string {
  const day = new Date(time);
  const today = new Date();
  const yesterday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 1);
  if (day.toDateString() === today.toDateString()) return 'Today';
  return day.toDateString() === yesterday.toDateString()
    ? 'Yesterday'
    : day.toLocaleDateString([], { dateStyle: 'medium' });
}
