import { PREAMBLE } from './preamble';

// llama.rn logs each prompt as token numbers and has no switch for it. Android cuts the line here.
const LOG_LINE_BYTES = 1024;
/** A word is at least one token, and nearly every token three digits or more and a space. */
const BYTES_PER_WORD = 4;

test("the worked examples fill Android's log line before the user's text is reached", () => {
  const words = PREAMBLE.flatMap(({ content }) => content.split(/\s+/));
  expect(words.length * BYTES_PER_WORD).toBeGreaterThan(LOG_LINE_BYTES);
});
