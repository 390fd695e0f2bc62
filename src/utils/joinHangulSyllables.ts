const WORD_JOINER = '\u2060';

/** Two adjacent characters of one word, of which at least one is a Hangul syllable. */
const BREAK_OPPORTUNITY_PATTERN = /[가-힣](?=[가-힣A-Za-z0-9])|[A-Za-z0-9%)](?=[가-힣])/g;

/** Inserts an invisible WORD JOINER wherever a line could break inside a Korean word. */
export function joinHangulSyllables(text: string): string {
  return text.replace(BREAK_OPPORTUNITY_PATTERN, `$&${WORD_JOINER}`);
}
