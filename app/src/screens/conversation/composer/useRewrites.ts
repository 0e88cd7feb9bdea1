import { LANGUAGE_NAMES, type Conversation } from '@live-chat-crm/contract';
import { useEffect, useRef, useState } from 'react';
import { explain, hasStatus } from '../../../api';
import { reportAs } from '../../../components/feedback';
import { draftReply, recentDialogue, setDraft, syncedState, translateDraft, useDraft } from '../../../store';
import { isOffline } from '../../../sync';
import { toast } from '../../../ui';
import { currentDraft } from './useComposition';

const NO_DRAFT = "Couldn't draft a reply";

interface Rewrite {
  before: string;
  after: string;
  /** Absent for an AI draft. */
  translatedTo?: string;
}

type Task = 'drafting' | 'translating';

export interface Rewrites {
  task: Task | undefined;
  /** From 0 to 1, while the server downloads a translation model. */
  download: number | undefined;
  /** The one that gave the draft its present text, and can be undone. */
  latest: Rewrite | undefined;
  draftWithAi: () => void;
  translateTo: (language: string) => void;
  cancel: () => void;
  undo: () => void;
}

function reportNoDraft(error: unknown): void {
  // No answer on a live connection is a time-out, which "No connection" would misname.
  const timedOut = hasStatus(error, 0) && !isOffline(syncedState());
  const reason = timedOut ? 'It took too long. Try again.' : explain(error);
  toast.error(NO_DRAFT, { detail: reason === NO_DRAFT ? undefined : reason });
}

/** The AI reply and the translation of a draft. Both replace the composer's text, with undo, and neither sends. */
export function useRewrites(conversation: Conversation): Rewrites {
  const { id } = conversation;
  const text = useDraft(id);
  const [history, setHistory] = useState<Rewrite[]>([]);
  const [work, setWork] = useState<{ task: Task; download?: number }>();
  const request = useRef<AbortController>(null);
  const latest = history.at(-1)?.after === text ? history.at(-1) : undefined;
  useEffect(() => () => request.current?.abort(), []);

  function cancel(): void {
    request.current?.abort();
    setWork(undefined);
  }

  function replace(after: string, translatedTo?: string): void {
    const before = currentDraft(id);
    setHistory((earlier) => [...(earlier.at(-1)?.after === before ? earlier : []), { before, after, translatedTo }]);
    setDraft(id, after);
  }

  function start<Result>(
    task: Task,
    ask: (signal: AbortSignal) => Promise<Result>,
    onResult: (result: Result) => void,
    onFailure: (error: unknown) => void,
  ): void {
    cancel();
    request.current = new AbortController();
    const { signal } = request.current;
    setWork({ task });
    void ask(signal)
      .then((result) => signal.aborted || onResult(result))
      .catch((error: unknown) => signal.aborted || onFailure(error))
      .finally(() => signal.aborted || setWork(undefined));
  }

  function draftWithAi(): void {
    if (recentDialogue(id).length === 0) return toast.error(NO_DRAFT, { detail: 'There is no message to answer yet.' });
    start('drafting', (signal) => draftReply(conversation, signal), replace, reportNoDraft);
  }

  function translateTo(language: string): void {
    const onProgress = (download: number): void => setWork({ task: 'translating', download });
    start(
      'translating',
      (signal) => translateDraft(text, language, { signal, onProgress }),
      (translation) => {
        if (currentDraft(id) !== text) toast.info('Your draft changed, so it was not replaced');
        else if (translation.alreadyInLanguage) toast.info(`Already in ${LANGUAGE_NAMES[language] ?? language}`);
        else replace(translation.text, language);
      },
      reportAs("Couldn't translate"),
    );
  }

  function undo(): void {
    if (!latest) return;
    cancel();
    setHistory(history.slice(0, -1));
    setDraft(id, latest.before);
  }

  return { task: work?.task, download: work?.download, latest, draftWithAi, translateTo, cancel, undo };
}
