interface TextRun {
  text: string;
  href?: string;
}

/** Stops at punctuation of other scripts too, and at the marks that could make a link read as another. */
const ADDRESS = /\b((?:https?:\/\/|www\.)[^\s<>"“”«»，。、！？（）،؟\p{Cf}]+)/iu;

/** The full stop or bracket after a link belongs to the sentence. */
function withoutTrailingPunctuation(candidate: string): string {
  let end = candidate.length;
  let unopened = candidate.split(')').length - candidate.split('(').length;
  for (; end > 0; end -= 1) {
    const last = candidate.charAt(end - 1);
    if (last === ')' ? unopened-- <= 0 : !".,;:!?'’…]".includes(last)) break;
  }
  return candidate.slice(0, end);
}

/** Cuts a text into plain runs and web links, which join to the whole of it. */
export function findLinks(text: string): TextRun[] {
  const runs = text.split(ADDRESS).flatMap((piece, index): TextRun[] => {
    const address = index % 2 === 1 ? withoutTrailingPunctuation(piece) : '';
    if (!/^(https?:\/\/|www\.)./i.test(address)) return [{ text: piece }];
    const href = /^www/i.test(address) ? `https://${address}` : address;
    return [{ text: address, href }, { text: piece.slice(address.length) }];
  });
  return runs.filter((run) => run.text);
}
