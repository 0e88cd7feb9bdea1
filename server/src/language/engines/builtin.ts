import { once } from 'node:events';
import { ApiError, invalid } from '../../http/apiError';
import type { Catalogue, Step } from '../models/catalogue';
import type { ModelStore } from '../models/store';
import { languageName } from '../text/languageName';
import { isLooping } from '../text/loops';
import { translateText } from '../text/translateText';
import type { ChatTurn, Generated } from '../worker/jobs';
import type { ModelProcess, Ticket } from '../worker/modelProcess';
import type { ChatLimits, ChatModel, Pair, Translator } from './engine';

/** A slow machine stops writing this early, so that the sentences it has finished still arrive in time. */
const WRAP_UP_MS = 1500;

/** Translates with the catalogue's sentence models. */
export class BuiltinTranslator implements Translator {
  constructor(
    private readonly catalogue: Catalogue,
    private readonly store: ModelStore,
    private readonly worker: ModelProcess,
  ) {}

  isReady(pair?: Pair): boolean {
    const onDisk = ({ model }: Step): boolean => this.store.has(model);
    if (!pair) return [...this.catalogue.pairs.values()].some(onDisk);
    return Boolean(pair.source && this.catalogue.route(pair.source, pair.target)?.every(onDisk));
  }

  async translate(text: string, { source, target }: Pair, ticket: Ticket): Promise<string> {
    if (!source) throw invalid('sourceLang', "Couldn't tell which language this is");
    const direction = `${languageName(source)} to ${languageName(target)}`;
    const steps = this.catalogue.route(source, target);
    if (!steps) throw new ApiError('model_missing', `There is no model for ${direction}`);
    await this.store.require(
      steps.map(({ model }) => model),
      direction,
    );

    let result = text;
    for (const { model, prefix } of steps) {
      const folder = this.store.folderOf(model);
      result = await translateText(result, (sentence) =>
        this.worker.run('translate', { folder, prefix, text: sentence }, ticket),
      );
    }
    return result;
  }
}

/** Writes with the catalogue's small instruction model. */
export class BuiltinChat implements ChatModel {
  readonly promptBytes = 2000;

  constructor(
    private readonly catalogue: Catalogue,
    private readonly store: ModelStore,
    private readonly worker: ModelProcess,
  ) {}

  async chat(turns: ChatTurn[], { maxTokens, timeoutMs }: ChatLimits): Promise<Generated> {
    const { drafter } = this.catalogue;
    await this.store.require([drafter], 'AI replies');
    const job = { folder: this.store.folderOf(drafter), turns, maxTokens, stopAt: Date.now() + timeoutMs - WRAP_UP_MS };
    const signal = AbortSignal.timeout(timeoutMs);
    const output = await Promise.race([
      this.worker.run('chat', job, { urgent: true, signal }),
      once(signal, 'abort').then(() => Promise.reject(signal.reason)),
    ]);
    if (isLooping(output.text)) throw new Error('The model repeated itself');
    return output;
  }
}
