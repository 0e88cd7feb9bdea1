/** Deeper than Telegram nests, and too shallow to exhaust the stack. */
const DEEPEST = 64;
/** The fields that hold words, in reading order, each with what goes between the items of its list. */
const WORD_FIELDS = Object.entries({
  label: '',
  summary: '',
  text: '',
  alternative_text: '',
  expression: '',
  url: '',
  blocks: '\n',
  items: '\n',
  cells: '\n',
  caption: '',
  credit: '',
});

/** The words of a rich message, without its formatting and files. It goes by field, since Telegram keeps adding kinds. */
export function wordsOf(node: unknown, separator: string = '', depth: number = 0): string {
  if (typeof node === 'string') return node;
  if (typeof node !== 'object' || node === null || depth > DEEPEST) return '';
  // A list within a list of lines is a table's row.
  const pieces = Array.isArray(node)
    ? node.map((item) => wordsOf(item, separator && ' | ', depth + 1))
    : WORD_FIELDS.map(([field, between]) => wordsOf((node as Record<string, unknown>)[field], between, depth + 1));
  return pieces.filter(Boolean).join(Array.isArray(node) ? separator : ' ');
}
