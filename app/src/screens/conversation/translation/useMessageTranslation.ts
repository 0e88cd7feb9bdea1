import type { Translation } from '@live-chat-crm/contract';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { ThreadMessage } from '../../../store';
import { attemptKey, type Job } from './ThreadTranslator';
import { useTranslator } from './TranslatorProvider';
import { useReadingLanguage } from './useReadingLanguage';

/** A customer's short message takes its language from their others. A reply has only itself to go by. */
const SHORTEST_REPLY = 20;

interface MessageTranslation {
  /** Set while it shows. */
  translation: Translation | undefined;
  working: boolean;
  /** From 0 to 1, while the server downloads the model. */
  download: number | undefined;
  toggle: () => void;
  translateFrom: (sourceLang: string) => void;
}

function heldTranslation({ message, targetLang }: Job): Translation | undefined {
  const sourceLang = message.sourceLang ?? '';
  const text = sourceLang === targetLang ? message.text : message.translations[targetLang];
  return text === undefined ? undefined : { text, sourceLang, alreadyInLanguage: text === message.text };
}

/** The switch covers the team's replies too, once the server has them and if they are long enough to place. */
function isTranslatable({ direction, text, queued }: ThreadMessage): boolean {
  return direction === 'in' || (direction !== 'system' && !queued && text.length >= SHORTEST_REPLY);
}

export function useMessageTranslation(message: ThreadMessage): MessageTranslation {
  const translator = useTranslator();
  const targetLang = useReadingLanguage();
  const job = { message, targetLang };
  const choice = useStore(translator.store, (state) => state.choices[message.id]);
  const wanted = useStore(translator.store, (state) => state.choices[message.id] ?? state.wholeThread);
  const attempt = useStore(translator.store, (state) => state.attempts[attemptKey(job)]);

  const known = heldTranslation(job) ?? (attempt?.status === 'done' ? attempt.translation : undefined);
  const missing = wanted && !known && !attempt && isTranslatable(message);
  const working = missing || attempt?.status === 'working';
  // Under the switch, a message in the reader's own language needs no remark.
  const shown = wanted && (choice === true || !known?.alreadyInLanguage) ? known : undefined;

  useEffect(
    () => (missing ? translator.translateSoon({ message, targetLang }) : undefined),
    [missing, translator, message, targetLang],
  );

  function toggle(): void {
    const show = !shown && !working;
    if (working) translator.cancel(job);
    if (show && !known) translator.translateNow(job);
    translator.choose(message.id, show);
  }

  function translateFrom(sourceLang: string): void {
    translator.translateNow({ ...job, sourceLang });
    translator.choose(message.id, true);
  }

  const download = attempt?.status === 'working' ? attempt.download : undefined;
  return { translation: shown, working, download, toggle, translateFrom };
}
