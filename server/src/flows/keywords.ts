import { foldForSearch } from '@live-chat-crm/contract';

/** A letter or digit of a script that puts spaces between its words. */
const WORD_CHARACTER =
  /(?![\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}])[\p{L}\p{M}\p{N}]/u;

function splitsWord(text: string, index: number): boolean {
  return WORD_CHARACTER.test(text.charAt(index - 1)) && WORD_CHARACTER.test(text.charAt(index));
}

function hasPhrase(text: string, phrase: string): boolean {
  for (let start = text.indexOf(phrase); start >= 0; start = text.indexOf(phrase, start + 1))
    if (!splitsWord(text, start) && !splitsWord(text, start + phrase.length)) return true;
  return false;
}

/** A test for folded text: whether it has one of the keywords as whole words, so "price" is not in "priceless". */
export function keywordTest(keywords: string[]): (foldedText: string) => boolean {
  const phrases = keywords.map(foldForSearch).filter((phrase) => phrase !== '');
  return (foldedText) => phrases.some((phrase) => hasPhrase(foldedText, phrase));
}
