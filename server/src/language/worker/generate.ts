import type { Tensor } from '@huggingface/transformers';
import type { Generated, Jobs } from './jobs';
import { type Loaded, loadModel } from './loadedModels';

const TARGET_TOKEN = /^>>\w+<<$/;
/** OPUS-MT has 512 positions, and fails outright past them. */
const MAX_TRANSLATION_TOKENS = 500;

interface Limits {
  maxTokens: number;
  stopAt?: number;
  repetitionPenalty?: number;
}

async function generate({ tokenizer, model }: Loaded, ids: number[], limits: Limits): Promise<Generated> {
  const { Tensor, StoppingCriteria, ones_like } = await import('@huggingface/transformers');
  const { maxTokens, stopAt = Infinity, repetitionPenalty = 1 } = limits;
  const late = (): boolean => Date.now() >= stopAt;
  const input = new Tensor('int64', BigInt64Array.from(ids, BigInt), [1, ids.length]);
  const output = (await model.generate({
    input_ids: input,
    attention_mask: ones_like(input),
    max_new_tokens: maxTokens,
    do_sample: false,
    num_beams: 1,
    repetition_penalty: repetitionPenalty,
    stopping_criteria: Object.assign(new StoppingCriteria(), { _call: () => [late()] }),
  })) as Tensor;
  // The output opens with the decoder's start token, or with the whole prompt.
  const written = Array.from(output.data as BigInt64Array, Number).slice(
    model.config.is_encoder_decoder ? 1 : ids.length,
  );
  return {
    text: tokenizer.decode(written, { skip_special_tokens: true, clean_up_tokenization_spaces: false }).trim(),
    finished: written.length < maxTokens && !late(),
  };
}

function encode({ tokenizer }: Loaded, prefix: string, text: string): number[] {
  // The tokenizer mishandles ">>pt<<": ours goes in by id, and a customer's is broken up.
  const plain = text.replaceAll('>>', '> >');
  if (!TARGET_TOKEN.test(prefix)) return tokenizer.encode(prefix + plain);
  const id = tokenizer.convert_tokens_to_ids(prefix);
  if (id === undefined || id === tokenizer.unk_token_id) throw new Error(`The model has no target ${prefix}`);
  return [id, ...tokenizer.encode(plain)];
}

export const translate: Jobs['translate'] = async ({ folder, prefix, text }) => {
  const loaded = await loadModel(folder, 'AutoModelForSeq2SeqLM');
  const ids = encode(loaded, prefix, text);
  return generate(loaded, ids, { maxTokens: Math.min(3 * ids.length + 10, MAX_TRANSLATION_TOKENS) });
};

export const chat: Jobs['chat'] = async ({ folder, turns, maxTokens, stopAt }) => {
  const loaded = await loadModel(folder, 'AutoModelForCausalLM');
  const options = { tokenize: false, add_generation_prompt: true, enable_thinking: false } as const;
  const prompt = loaded.tokenizer.apply_chat_template(turns, options);
  const ids = loaded.tokenizer.encode(prompt, { add_special_tokens: false });
  return generate(loaded, ids, { maxTokens, stopAt, repetitionPenalty: 1.1 });
};
