import { findLiterals, type Literal } from './literals';

/** Sentence models were trained on sentences, and drop the end of anything much longer. */
const MAX_SENTENCE_BYTES = 280;

const SENTENCE_END = /\s*\n\s*|(?<=[.!?…؟।]["'”»)]?)\s+|(?<=[。！？])(?![。！？」』”])|(?<=\p{L}[!?])(?=[\p{L}¿¡])/gu;
const ABBREVIATION =
  /(?:^|[\s(.])(?:\p{Script=Latin}|\p{Lu}|mrs?|ms|dra?|sra?|srta|prof|sig|mme|st|av|avda|nr|núm|tel|ref|ca|bzw|aprox|approx|vs|uds?|ул|г)\.$/iu;
const DAY_OF_MONTH = /(?:^|\s)(?:am|den|der|vom|zum|bis|ab) \d{1,2}\.$/i;
/** Where to halve a sentence, best first. */
const SOFT_BREAKS = [/(?<=[,;:،])\s+|(?<=[，、；])/gu, /\s+/gu];

interface Cut {
  start: number;
  end: number;
}

function cutsOutside(literals: Literal[], text: string, pattern: RegExp): Cut[] {
  return Array.from(text.matchAll(pattern), ({ 0: gap, index }) => ({ start: index, end: index + gap.length })).filter(
    (cut) =>
      cut.start > 0 &&
      cut.end < text.length &&
      !literals.some(({ start, end }) => start < cut.start && cut.start < end),
  );
}

function cutAt(text: string, cuts: Cut[]): string[] {
  const starts = [0, ...cuts.map(({ end }) => end)];
  return starts.map((start, index) => text.slice(start, starts[index + 1]));
}

/** Two parts that join to the text, cut at the comma or space nearest its middle. Null for a single word. */
export function halve(text: string): string[] | null {
  const literals = findLiterals(text);
  const offCentre = ({ start }: Cut): number => Math.abs(start / text.length - 0.5);
  const [commas = [], spaces = []] = SOFT_BREAKS.map((pattern) => cutsOutside(literals, text, pattern));
  const candidates = [
    commas.filter((cut) => offCentre(cut) < 0.3),
    spaces,
    // Scripts without spaces.
    cutsOutside(literals, text, /(?<=[\p{sc=Han}\p{sc=Hiragana}\p{sc=Thai}]{8})(?=\p{L})/gu),
  ];
  const best = candidates.find((cuts) => cuts.length > 0)?.toSorted((a, b) => offCentre(a) - offCentre(b))[0];
  return best ? cutAt(text, [best]) : null;
}

function shorten(sentence: string): string[] {
  const halves = Buffer.byteLength(sentence) > MAX_SENTENCE_BYTES && halve(sentence);
  return halves ? halves.flatMap(shorten) : [sentence];
}

/** Parts that join to the text exactly, each one sentence with the spaces and line breaks after it. */
export function splitSentences(text: string): string[] {
  const endsSentence = ({ start, end }: Cut): boolean => {
    const before = text.slice(Math.max(0, start - 12), start);
    return text.slice(start, end).includes('\n') || !(ABBREVIATION.test(before) || DAY_OF_MONTH.test(before));
  };
  return cutAt(text, cutsOutside(findLiterals(text), text, SENTENCE_END).filter(endsSentence));
}

/** Sentences, with the overlong ones in several parts. */
export function splitForModel(text: string): string[] {
  return splitSentences(text).flatMap(shorten);
}
