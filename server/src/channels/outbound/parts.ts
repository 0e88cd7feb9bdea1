import { DAY } from '../../clock';
import type { MessageRow } from '../../db/tables';
import { storedFileOf } from '../../inbox/messages';
import type { MediaStore } from '../../media/mediaStore';
import type { SendLimits } from '../transport';

const IMAGE_LINK_MS = 30 * DAY;
const graphemes = new Intl.Segmenter();

interface PlannedPart {
  text: string;
  hasImage: boolean;
}

export function partRef(messageId: string, index: number): string {
  return `${messageId}:${index}`;
}

export function readPartRef(ref: string): { messageId: string; index: number } | null {
  const [, messageId, index] = /^(.+):(\d{1,4})$/s.exec(ref) ?? [];
  return messageId ? { messageId, index: Number(index) } : null;
}

/** Cuts after a space where one is near, and otherwise between graphemes. The pieces join to the whole text. */
export function splitText(text: string, { max, unit }: { max: number; unit: 'utf16' | 'utf8' }): string[] {
  const size = (piece: string): number => (unit === 'utf8' ? Buffer.byteLength(piece) : piece.length);
  if (size(text) <= max) return [text];

  const pieces: string[] = [];
  let current = '';
  for (const { segment } of graphemes.segment(text)) {
    for (const atom of size(segment) > max / 2 ? segment : [segment]) {
      if (size(current) + size(atom) > max) {
        const afterSpace = Math.max(current.lastIndexOf(' '), current.lastIndexOf('\n')) + 1;
        const cut = size(current.slice(0, afterSpace)) > max / 2 ? afterSpace : current.length;
        pieces.push(current.slice(0, cut));
        current = current.slice(cut);
      }
      current += atom;
    }
  }
  return [...pieces, current];
}

/** The same message always gives the same parts, so a retry can send only those that are missing. */
export function planParts(media: MediaStore, message: MessageRow, limits: SendLimits): PlannedPart[] {
  const textParts = (text: string): PlannedPart[] => {
    // Providers refuse a message of spaces alone.
    const pieces =
      typeof limits.text === 'function'
        ? limits.text(text)
        : splitText(text, limits.text).filter((piece) => piece.trim());
    return pieces.map((piece) => ({ text: piece, hasImage: false }));
  };
  const image = storedFileOf(message);
  if (!image) return textParts(message.text);
  if (limits.image === 'link')
    return textParts(`${message.text}\n${media.url(image, message.createdAt + IMAGE_LINK_MS)}`.trim());
  if (message.text.length <= limits.image.caption) return [{ text: message.text, hasImage: true }];
  return [{ text: '', hasImage: true }, ...textParts(message.text)];
}
