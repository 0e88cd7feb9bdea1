import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { OperatorError } from '../../config';

export interface Model {
  /** Its name on the model hub, and its folder under `MODELS_DIR`. */
  id: string;
  files: string[];
}

/** One hop of a translation. */
export interface Step {
  model: Model;
  /** Tells a model with several target languages which one to write. */
  prefix: string;
}

const ENGLISH = 'en';
const BOTH_WAYS = 'ar cs da de es fi fr hi hu id it nl ru sv uk vi zh'.split(' ');
const INTO_ENGLISH_ONLY = 'et ja ko pl th tr'.split(' ');
const SETTINGS_FILES = ['config.json', 'generation_config.json', 'tokenizer.json', 'tokenizer_config.json'];
const TRANSLATOR_FILES = [
  ...SETTINGS_FILES,
  'onnx/encoder_model_quantized.onnx',
  'onnx/decoder_model_merged_quantized.onnx',
];
const DRAFTER_FILES = [...SETTINGS_FILES, 'onnx/model_quantized.onnx'];

const modelId = z.string().regex(/^\w[\w.-]*\/\w[\w.-]*$/, 'Name a model as "owner/name"');
const choicesSchema = z.strictObject({
  pairs: z
    .record(
      z.string().regex(/^[a-z]{2,3}-[a-z]{2,3}$/),
      z.strictObject({ model: modelId, prefix: z.string().optional() }),
    )
    .default({}),
  drafts: modelId.default('onnx-community/Qwen3-0.6B-ONNX'),
});
type Choices = z.infer<typeof choicesSchema>;

const DEFAULT_PAIRS: Choices['pairs'] = {
  ...Object.fromEntries(
    [
      ...BOTH_WAYS.flatMap((lang) => [`${lang}-en`, `en-${lang}`]),
      ...INTO_ENGLISH_ONLY.map((lang) => `${lang}-en`),
    ].map((pair) => [pair, { model: `Xenova/opus-mt-${pair}` }]),
  ),
  'en-ar': { model: 'Xenova/opus-mt-en-ar', prefix: '>>ara<<' },
  'en-vi': { model: 'Xenova/opus-mt-en-vi', prefix: '>>vie<<' },
  'en-zh': { model: 'Xenova/opus-mt-en-zh', prefix: '>>cmn_Hans<<' },
  'pt-en': { model: 'Xenova/opus-mt-ROMANCE-en' },
  'en-pt': { model: 'Xenova/opus-mt-en-ROMANCE', prefix: '>>pt_br<<' },
  'en-pl': { model: 'Xenova/opus-mt-en-mul', prefix: '>>pol<<' },
  // The ONNX copy of opus-mt-tc-big-en-tr would be better, but its tokenizer.json numbers the words wrongly.
  'en-tr': { model: 'Xenova/opus-mt-en-mul', prefix: '>>tur<<' },
};

function readChoices(file: string): Choices {
  try {
    return choicesSchema.parse(existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : {});
  } catch (cause) {
    throw new OperatorError(`${file} is not valid: ${cause instanceof z.ZodError ? z.prettifyError(cause) : cause}`, {
      cause,
    });
  }
}

/** Which model does which job: the defaults, under the operator's choices in `MODELS_DIR/models.json`. */
export class Catalogue {
  /** By direction, such as "es-en". */
  readonly pairs: ReadonlyMap<string, Step>;
  readonly drafter: Model;

  constructor(modelsDir: string) {
    const choices = readChoices(join(modelsDir, 'models.json'));
    this.drafter = { id: choices.drafts, files: DRAFTER_FILES };
    this.pairs = new Map(
      Object.entries({ ...DEFAULT_PAIRS, ...choices.pairs }).map(([pair, { model, prefix = '' }]) => [
        pair,
        { model: { id: model, files: TRANSLATOR_FILES }, prefix },
      ]),
    );
  }

  /** A direct model, or two by way of English. */
  route(source: string, target: string): Step[] | null {
    const direct = this.pairs.get(`${source}-${target}`);
    if (direct) return [direct];
    const first = this.pairs.get(`${source}-${ENGLISH}`);
    const second = this.pairs.get(`${ENGLISH}-${target}`);
    return first && second ? [first, second] : null;
  }
}
