const SOFT_HYPHEN = '\u00ad';
/** Before a consonant that starts a syllable, with three letters or more on either side. */
const BREAKS =
  /(?<=.{3})(?=(?:[cpst]h|[bcdfgp][lr]|tr|[bcdfgjkmnpqstvwz]|(?<![bcdfgpt])[lr])[aeiouy])(?=.{3})/g;

/**
 * Lets a word that is wider than a column break at a syllable, with a hyphen. iOS does not
 * hyphenate, and Chrome skips capitalised words: both would cut it at the last letter that fits.
 */
export function hyphenate(text: string, lettersPerLine: number): string {
  return text.replace(/[a-zà-ÿ]+/gi, (word) =>
    word.length > lettersPerLine ? word.replace(BREAKS, SOFT_HYPHEN) : word,
  );
}
