import { DENIAL, keyWords } from './wording';
import type { Frame } from './writer';

/** Two causes can share these and have nothing else in common. */
const FILLER =
  /^(?:faulty|broken|damaged|failure|malfunction\w*|issues?|problems?|errors?|lack|poor|high|much|many|insufficient|inadequate|increased?|changes?|disease|with|from|that|this|does)$/;
/** What a model writes when it has run out of causes. */
const NO_CAUSE =
  /\b(?:unchanged|no (?:\w+ )?changes?|the same$|unknown|unspecified|unidentified|unrelated|normal$|fine$)\b/i;
/** These say nothing that evidence could count against. */
const NO_ANSWER =
  /^(?:yes|no|maybe|both|neither|other|someone else)$|^(?:none\b|something else|other (?:reason|cause|factor|condition)|I do(?:n['’]t| not) know)|\bof the above\b/i;
const STEM_LENGTH = 5;

const stemOf = (word: string): string => word.replace(/s$/, '').slice(0, STEM_LENGTH);
const stemsIn = (text: string): string[] => [...keyWords(text)].map(stemOf);
const subjectsIn = (text: string): string[] =>
  [...keyWords(text)].filter((word) => word.length > 3 && !FILLER.test(word)).map(stemOf);

/** Whether a line is an earlier one with something added. */
function extendsOne(earlier: string[], line: string): boolean {
  const stems = stemsIn(line);
  return earlier
    .filter((other) => DENIAL.test(other) === DENIAL.test(line))
    .some((other) => stemsIn(other).every((stem) => stems.includes(stem)));
}

/** Whether what a line adds to the earlier ones is mostly in the person's own words. */
export function isMentioned(description: string, earlier: string[], line: string): boolean {
  const [theirs, taken] = [stemsIn(description), earlier.flatMap(stemsIn)];
  const added = stemsIn(line).filter((stem) => !taken.includes(stem));
  const own = added.filter((stem) => theirs.includes(stem));
  return own.length > 0 && own.length >= added.length / 2;
}

/** Judged by its words, since a small model can't tell a rival from a rewording. */
export function isRival(
  { title, kind }: Frame,
  description: string,
  earlier: string[],
  line: string,
): boolean {
  if (NO_ANSWER.test(line)) return false;
  // Options often share words: "Move to Leeds", "Move to York".
  if (kind === 'choice')
    return !extendsOne(earlier, line) || isMentioned(description, earlier, line);
  if (NO_CAUSE.test(line) || extendsOne(earlier, line)) return false;
  const [asked, taken] = [subjectsIn(title), earlier.flatMap(subjectsIn)];
  const sharesSubject = subjectsIn(line).some(
    (stem) => taken.includes(stem) && !asked.includes(stem),
  );
  return !sharesSubject || isMentioned(description, [title, ...earlier], line);
}
