import { LANGUAGE_NAMES } from '@live-chat-crm/contract';
import type { Command } from 'commander';
import { OperatorError, readConfig } from '../config';
import { Catalogue, type Model } from '../language/models/catalogue';
import { ModelStore } from '../language/models/store';

interface Entry {
  /** A direction such as "es-en", or "drafts". */
  name: string;
  model: Model;
}

function openModels(): { entries: Entry[]; store: ModelStore; folder: string } {
  const config = readConfig(process.env);
  const { pairs, drafter } = new Catalogue(config.modelsDir);
  const entries = [...[...pairs].map(([name, { model }]) => ({ name, model })), { name: 'drafts', model: drafter }];
  return { entries, store: new ModelStore(config), folder: config.modelsDir };
}

/** A name from the list, or a language for both its directions. */
function entriesNamed(entries: Entry[], typed: string): Entry[] {
  const wanted = typed.trim().toLowerCase();
  const lang = Object.keys(LANGUAGE_NAMES).find((code) => LANGUAGE_NAMES[code]?.toLowerCase() === wanted) ?? wanted;
  const found = entries.filter(({ name }) => wanted === 'all' || [wanted, `${lang}-en`, `en-${lang}`].includes(name));
  if (found.length === 0) throw new OperatorError(`There is no model "${typed}". Pick from "models list"`);
  return found;
}

function list(): void {
  const { entries, store, folder } = openModels();
  console.log(`Models in ${folder}`);
  for (const { name, model } of entries) {
    const state = store.has(model) ? `${Math.ceil(store.bytesOf(model) / 1e6)} MB` : 'not downloaded';
    console.log(`${name.padEnd(8)}${model.id.padEnd(40)}${state}`);
  }
}

async function pull(names: string[]): Promise<void> {
  const { entries, store } = openModels();
  const wanted = names.flatMap((name) => name.split(',')).filter(Boolean);
  const failed: string[] = [];
  for (const { name, model } of new Set(wanted.flatMap((name) => entriesNamed(entries, name)))) {
    let shown = 0;
    try {
      await store.pull(model, (fraction) => {
        const percent = Math.floor(fraction * 10) * 10;
        if (percent > shown) console.log(`${name}: ${(shown = percent)}%`);
      });
      console.log(`${name}: ready`);
    } catch (error) {
      failed.push(`${model.id} (${error instanceof Error ? error.message : error})`);
    }
  }
  if (failed.length > 0) throw new OperatorError(`Couldn't download ${failed.join(', ')}`);
}

export function addModelsCommands(program: Command): void {
  const models = program.command('models').description('manage the translation and draft models');
  models.command('list').description('show every model, and which are downloaded').action(list);
  models
    .command('pull')
    .description('download models into MODELS_DIR')
    .argument('<names...>', 'languages (es), directions (es-en), "drafts" or "all"')
    .action(pull);
}
