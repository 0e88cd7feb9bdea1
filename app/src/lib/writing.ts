import type { TextStyle } from 'react-native';

const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const RIGHT_TO_LEFT: TextStyle = { writingDirection: 'rtl', textAlign: 'right' };

/** A text runs the way of its first letter. Left alone, iOS would align it by the phone's language. */
export function writingStyleOf(text: string): TextStyle | undefined {
  return RIGHT_TO_LEFT_LETTER.test(/\p{L}/u.exec(text)?.[0] ?? '') ? RIGHT_TO_LEFT : undefined;
}
