import type { Generated } from '../worker/jobs';
import { findLiterals, hasWords, keepsLiterals, type Literal, proseOf } from './literals';
import { isLooping } from './loops';
import { halve, splitForModel } from './sentences';

export type SentenceModel = (sentence: string) => Promise<Generated>;

/** An output this much shorter than a long input has lost part of it. Measured in bytes, which scripts differ less in. */
const DROPPED_RATIO = 0.2;
const LONG_INPUT_BYTES = 60;
/** No model can read a longer "word": it is a key or a hash. */
const MAX_INPUT_CHARS = 400;
const PLACEHOLDER = /X\d+/gi;
const SHOUTED_RUN = /\p{Lu}{2,}(?:[ ,]+\p{Lu}+(?!\p{L}))+|\p{Lu}{6,}/gu;

/** Capitals, "!!!" and "holaaaa" are what send these models into loops. A lone "DHL" is left alone. */
function calm(prose: string, allShouted: boolean): string {
  return (allShouted ? prose.toLowerCase() : prose.replace(SHOUTED_RUN, (run) => run.toLowerCase()))
    .replace(/([!?])\1+/g, '$1')
    .replace(/(\p{L})\1{3,}/gu, '$1');
}

function capitalised(sentence: string): string {
  return sentence.replace(/(?<=^[¿¡"]*)\p{Ll}/u, (letter) => letter.toUpperCase());
}

/** The text cut at its literals: one more part than there are literals. */
function around(text: string, literals: Literal[]): string[] {
  return [0, ...literals.map(({ end }) => end)].map((start, index) => text.slice(start, literals[index]?.start));
}

function isSound({ text, finished }: Generated, input: string): boolean {
  const inputBytes = Buffer.byteLength(input);
  const dropped = inputBytes > LONG_INPUT_BYTES && Buffer.byteLength(text) < inputBytes * DROPPED_RATIO;
  return finished && /\p{L}/u.test(text) && !dropped && !isLooping(text, input);
}

/** One try, with the `hidden` literals behind placeholders. Null unless the output is sound and has every literal. */
async function attempt(
  sentence: string,
  hidden: (literal: Literal) => boolean,
  model: SentenceModel,
): Promise<string | null> {
  const literals = findLiterals(sentence);
  const held = new Map<string, string>();
  const shown = literals.map((literal) => {
    // A customer's own "X1" is hidden too, so that it is never taken for a placeholder.
    if (!hidden(literal) && !literal.text.match(PLACEHOLDER)) return literal.text;
    const placeholder = `X${held.size + 1}`;
    held.set(placeholder, literal.text);
    return placeholder;
  });
  const allShouted = !/\p{Ll}/u.test(proseOf(sentence));
  const input = around(sentence, literals)
    .map(
      (prose, index) =>
        (index === 0 ? capitalised(calm(prose, allShouted)) : calm(prose, allShouted)) + (shown[index] ?? ''),
    )
    .join('');

  const output = await model(input);
  const placeholders = output.text.match(PLACEHOLDER)?.map((found) => found.toUpperCase()) ?? [];
  if (!isSound(output, input) || placeholders.toSorted().join() !== [...held.keys()].toSorted().join()) return null;
  const restored = output.text.replace(PLACEHOLDER, (found) => held.get(found.toUpperCase()) ?? found);
  return keepsLiterals(sentence, restored) ? restored : null;
}

async function translateEach(parts: string[], model: SentenceModel, between: Literal[] = []): Promise<string> {
  let result = '';
  for (const [index, part] of parts.entries()) {
    const translated = await translatePart(part, model);
    // Chinese and Japanese have no space between sentences, but their translations need one.
    const needsSpace = between.length === 0 && /[!-~]$/.test(result) && /^[\p{L}¿¡]/u.test(translated);
    result += (needsSpace ? ' ' : '') + translated + (between[index]?.text ?? '');
  }
  return result;
}

/** Tries the whole sentence first, as context makes the best translation, then ever smaller parts. */
async function translateSentence(sentence: string, model: SentenceModel): Promise<string> {
  const literals = findLiterals(sentence);
  const hasFigures = literals.some(({ kind }) => kind === 'figure');
  const whole =
    (await attempt(sentence, ({ kind }) => kind !== 'figure', model)) ??
    (hasFigures ? await attempt(sentence, () => true, model) : null);
  if (whole !== null) return whole;
  if (literals.length > 0) return translateEach(around(sentence, literals), model, literals);
  const halves = halve(sentence);
  // A lone word that defeats the model is a name or a laugh, and stays as written.
  return halves ? translateEach(halves, model) : sentence;
}

/** Keeps the spaces, bullets and emoji around a sentence away from the model. */
async function translatePart(part: string, model: SentenceModel): Promise<string> {
  if (!hasWords(part) || proseOf(part).length > MAX_INPUT_CHARS) return part;
  const blanked = findLiterals(part)
    .filter(({ kind }) => kind === 'emoji')
    .reduce((text, { start, end }) => text.slice(0, start) + ' '.repeat(end - start) + text.slice(end), part);
  const start = /^(?:[\s,.;:•]|[*-]\s)*/.exec(blanked)?.[0].length ?? 0;
  const end = blanked.trimEnd().length;
  return part.slice(0, start) + (await translateSentence(part.slice(start, end), model)) + part.slice(end);
}

/** Translates chat as people type it with a model that knows only single, tidy sentences. */
export function translateText(text: string, model: SentenceModel): Promise<string> {
  return translateEach(splitForModel(text), model);
}
