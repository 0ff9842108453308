import { PREAMBLE } from './preamble';

// Before Android 11, llama.rn's log of each prompt can't be silenced. The line is cut here.
const LOG_LINE_BYTES = 1024;
/** A word is at least one token, and nearly every token three digits or more and a space. */
const BYTES_PER_WORD = 4;

test("the worked examples fill Android's log line before the user's text is reached", () => {
  const words = PREAMBLE.flatMap(({ content }) => content.split(/\s+/));
  expect(words.length * BYTES_PER_WORD).toBeGreaterThan(LOG_LINE_BYTES);
});
