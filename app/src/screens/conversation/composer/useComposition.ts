import { LIMITS, textLimitFor, type Conversation } from '@live-chat-crm/contract';
import { useState } from 'react';
import { tapHaptic } from '../../../native/haptics';
import { queueMessage, setDraft, setDraftImage, syncedState, useDraft, useSynced } from '../../../store';
import type { LocalImage } from '../../../sync';
import { toast } from '../../../ui';

export interface Composition {
  isNote: boolean;
  setIsNote: (isNote: boolean) => void;
  text: string;
  setText: (text: string) => void;
  image: LocalImage | undefined;
  setImage: (image: LocalImage | undefined) => void;
  limit: number;
  /** There is something to send, and it fits. */
  isReady: boolean;
  send: () => Promise<void>;
}

/** A note has a draft of its own, so that no switch of mode or restart can turn it into a reply. */
function noteDraftKey(conversationId: string): string {
  return `note|${conversationId}`;
}

export function currentDraft(key: string): string {
  return syncedState().drafts[key] ?? '';
}

/** The reply or private note that is being written. */
export function useComposition({ id, channelType }: Conversation): Composition {
  const [isNote, setIsNote] = useState(() => currentDraft(id) === '' && currentDraft(noteDraftKey(id)) !== '');
  const key = isNote ? noteDraftKey(id) : id;
  const text = useDraft(key);
  const image = useSynced((state) => state.draftImages[key]);
  const limit = isNote ? LIMITS.messageText : textLimitFor(channelType);
  const canGo = ({ length }: string, attached?: LocalImage): boolean =>
    (length > 0 || attached !== undefined) && length <= limit;

  async function send(): Promise<void> {
    // Read afresh and cleared at once, so that a second tap finds nothing to send.
    const written = currentDraft(key).trim();
    if (!canGo(written, syncedState().draftImages[key])) return;
    setDraft(key, '');
    tapHaptic();
    try {
      await queueMessage(id, { kind: isNote ? 'note' : 'message', text: written });
    } catch {
      setDraft(key, [written, currentDraft(key)].filter(Boolean).join('\n'));
      toast.error("Couldn't save the message", { detail: 'Free some space on this device, then send it again.' });
    }
  }

  const setText = (typed: string): void => setDraft(key, typed);
  const setImage = (picked: LocalImage | undefined): void => setDraftImage(id, picked);
  return { isNote, setIsNote, text, setText, image, setImage, limit, isReady: canGo(text.trim(), image), send };
}
