const NO_BREAK_SPACE = '\u00a0';

/** The spaces before an auxiliary verb or the nouns 수 and 때, and inside "수 있다" and "잠시 후". */
const PHRASE_SPACES = [
  /(\S) (주세요|보세요|마세요|드려요|드릴게요|않아요)/g,
  /(\S) ([수때][도는를]?)(?=[\s,]|$)/g,
  /(\u00a0수도?) ([있없])/g,
  /(잠시) (후)/g,
];

/** Keeps a line from starting with a Korean word that has no meaning without the previous one. */
export function joinKoreanPhrases(text: string): string {
  return PHRASE_SPACES.reduce(
    (result, pattern) => result.replace(pattern, `$1${NO_BREAK_SPACE}$2`),
    text,
  );
}
