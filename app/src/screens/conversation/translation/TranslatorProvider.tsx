import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { reportAs } from '../../../components/feedback';
import { ThreadTranslator } from './ThreadTranslator';

const TranslatorContext = createContext<ThreadTranslator | null>(null);

/** Where the switch was left on, so that it still is when the agent comes back. */
const translatedThreads = new Set<string>();

export function TranslatorProvider(props: { conversationId: string; children: ReactNode }): ReactElement {
  const { conversationId, children } = props;
  const [translator] = useState(
    () => new ThreadTranslator(translatedThreads.has(conversationId), reportAs("Couldn't translate")),
  );

  useEffect(
    () => () => {
      translator.stop();
      if (translator.store.getState().wholeThread) translatedThreads.add(conversationId);
      else translatedThreads.delete(conversationId);
    },
    [translator, conversationId],
  );

  return <TranslatorContext value={translator}>{children}</TranslatorContext>;
}

export function useTranslator(): ThreadTranslator {
  const translator = use(TranslatorContext);
  if (!translator) throw new Error('No conversation is open');
  return translator;
}
