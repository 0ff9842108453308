import { say, wordsFor } from './words';

test("the journal's messages follow the setting", () => {
  const message = 'Rate one {piece} against two {hypotheses} in the {matrix}.';
  expect(say(wordsFor(false), message)).toBe(
    'Rate one observation against two stars in the star chart.',
  );
  expect(say(wordsFor(true), message)).toBe(
    'Rate one piece of evidence against two hypotheses in the matrix.',
  );
});
