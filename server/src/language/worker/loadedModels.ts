import { availableParallelism } from 'node:os';
import type { PreTrainedModel, PreTrainedTokenizer } from '@huggingface/transformers';
import { LRUCache } from 'lru-cache';
import { IDLE_MS } from './jobs';

/** Two languages, each in both directions. */
const MAX_LOADED = 4;
const MAX_THREADS = 4;

export interface Loaded {
  tokenizer: PreTrainedTokenizer;
  model: PreTrainedModel;
}

const loaded = new LRUCache<string, Loaded>({
  max: MAX_LOADED,
  ttl: IDLE_MS,
  ttlAutopurge: true,
  updateAgeOnGet: true,
  dispose: ({ model }) => void model.dispose(),
});

/** Loads from disk only: downloads are the server's job. */
export async function loadModel(
  folder: string,
  kind: 'AutoModelForSeq2SeqLM' | 'AutoModelForCausalLM',
): Promise<Loaded> {
  const cached = loaded.get(folder);
  if (cached) return cached;

  const library = await import('@huggingface/transformers');
  // The library's own error log would print the customer's words, as tokens.
  Object.assign(library.env, { allowRemoteModels: false, useFSCache: false, logLevel: library.LogLevel.NONE });
  const fresh = {
    tokenizer: await library.AutoTokenizer.from_pretrained(folder),
    model: await library[kind].from_pretrained(folder, {
      dtype: 'q8',
      session_options: {
        intraOpNumThreads: Math.min(MAX_THREADS, availableParallelism()),
        interOpNumThreads: 1,
        extra: {
          session: {
            // Threads that spin while they wait take the cores that the inbox needs.
            intra_op: { allow_spinning: '0' },
            // Unpacks the 8-bit output layer once, at load. Otherwise that is done for every token, and is most of the work.
            disable_quant_qdq: '1',
          },
        },
      },
    }),
  };
  loaded.set(folder, fresh);
  return fresh;
}
