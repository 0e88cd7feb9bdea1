import type { Config } from '../config';
import { Detector } from './detector';
import { BuiltinChat, BuiltinTranslator } from './engines/builtin';
import type { ChatModel, Translator } from './engines/engine';
import { LlmServer } from './engines/llm';
import { Catalogue } from './models/catalogue';
import { ModelStore } from './models/store';
import { ModelProcess } from './worker/modelProcess';

export interface LanguageTools {
  detector: Detector;
  translator: Translator;
  writer: ChatModel;
  close(): void;
}

/** Starts and loads nothing until it is used. */
export function createLanguageTools(config: Config): LanguageTools {
  const catalogue = new Catalogue(config.modelsDir);
  const store = new ModelStore(config);
  // A process for each job, so that none waits for another. The inbox gets the cores first, and drafts last.
  const detecting = new ModelProcess({ niceness: 0 });
  const translating = new ModelProcess({ niceness: 10 });
  const drafting = new ModelProcess({ niceness: 15 });
  const llm = config.llm && new LlmServer(config.llm);
  return {
    detector: new Detector(detecting),
    translator: llm && config.translator === 'llm' ? llm : new BuiltinTranslator(catalogue, store, translating),
    writer: llm ?? new BuiltinChat(catalogue, store, drafting),
    close() {
      for (const part of [store, detecting, translating, drafting, llm]) part?.close();
    },
  };
}
