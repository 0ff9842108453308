const CELESTIAL = {
  hypothesis: 'star',
  Hypothesis: 'Star',
  hypotheses: 'stars',
  Hypotheses: 'Stars',
  /** One column, where no article is needed: "Add evidence", "evidence 2". */
  evidence: 'observation',
  Evidence: 'Observation',
  /** All of the columns. */
  allEvidence: 'observations',
  AllEvidence: 'Observations',
  /** One column, where it is counted: "one piece of evidence". */
  piece: 'observation',
  aPiece: 'an observation',
  pieces: 'observations',
  matrix: 'star chart',
  Matrix: 'Star chart',
};

export type Words = typeof CELESTIAL;

const PLAIN: Words = {
  hypothesis: 'hypothesis',
  Hypothesis: 'Hypothesis',
  hypotheses: 'hypotheses',
  Hypotheses: 'Hypotheses',
  evidence: 'evidence',
  Evidence: 'Evidence',
  allEvidence: 'evidence',
  AllEvidence: 'Evidence',
  piece: 'piece of evidence',
  aPiece: 'a piece of evidence',
  pieces: 'pieces of evidence',
  matrix: 'matrix',
  Matrix: 'Matrix',
};

export function wordsFor(plainEnglish: boolean): Words {
  return plainEnglish ? PLAIN : CELESTIAL;
}

/** Fills in the words in braces of one of the domain's messages. Not for the user's own text. */
export function say(words: Words, message: string): string {
  return message.replace(/\{(\w+)\}/g, (braced, word: keyof Words) => words[word] ?? braced);
}
