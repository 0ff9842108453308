const oneOf = (words: string, flags = 'i'): RegExp =>
  new RegExp(`^(?:${words.replaceAll(' ', '|')})$`, flags);

/** These lead on to a name or an example, so they never end a sentence. */
const LEADS_ON = oneOf(
  'dr mr mrs ms mx prof gen rev sen gov capt sgt lt st mt sr sra dra mme vs cf e\\.g i\\.e approx ca bzw ggf evtl ул',
);
/** These end one only before a capital. */
const SHORTENED = oneOf(
  'jan feb mar apr jun jul aug sept? oct nov dec mon tues? wed thu(?:rs?)? fri dept univ ave rd etc est excl incl avg min max hrs? mo yrs? ft lbs? oz fig vol usw',
);
/** A name can go on after these, as it can after an initial. */
const IN_A_NAME = oneOf('inc ltd co corp bros jr');
const NUMBER_SIGN = oneOf('no nr p pp');
const INITIALS = /^(?:\p{L}{1,2}\.)*\p{L}$/u;
/** After "Job A." or "the U.S.", these show that no name follows. */
const OPENER = oneOf(
  'I A An The It He She We They You My Our His Her Their This That There But And So If Now Then What Why Which Who How Should Is Both No Job Plan Option',
  '',
);
/** These begin a sentence even with no capital or no space before them. */
const SUBJECT = /^\s*(?:i|im|it|he|she|we|they|my|our|the|there|this|why|what|should)\b/i;
const SHORT_ANSWER = /^\s*(?:yes|no|nope)(?:[.,!]|$)/i;
const LABEL = /\b(?:job|plan|option|offer|vitamin|flat|house|team|site|type|grade) \p{L}$/iu;
const GERMAN_ORDINAL = /\b(?:ab|am|bis|dem|den|der|im|seit|vom|zum) \d{1,2}$/i;
const ADDRESS =
  /[/@\\]|^www\.|\.(?:com|org|net|edu|gov|io|ai|co|uk|de|fr|app|dev|js|ts|py|json|html?|pdf|docx?|xlsx?|csv|txt|exe|log|zip|png|jpg|env|ya?ml)\b/i;

const STOP = /[.!?…。！？؟।]+(?:["'”’)」]|\s?»)*/g;
const QUOTED =
  /(?:^|\s)"[^"]*"|(?:^|\s)['‘][^'’]*['’](?!\p{L})|“[^”]*”|«[^»]*»|\([^)]*\)|「[^」]*」/gu;

function fullStopEnds(before: string, after: string): boolean {
  const word = /[\p{L}\p{N}.]*$/u.exec(before)?.[0] ?? '';
  const next = /[\p{L}\p{N}]+/u.exec(after)?.[0] ?? '';
  if (LEADS_ON.test(word) || GERMAN_ORDINAL.test(before)) return false;
  if (SHORTENED.test(word)) return /^\p{Lu}/u.test(next);
  if (NUMBER_SIGN.test(word)) return !/^\d/.test(next);
  const isInitial = INITIALS.test(word) && !/['’]\p{L}$/u.test(before) && !LABEL.test(before);
  return !(isInitial || IN_A_NAME.test(word)) || OPENER.test(next);
}

/** "new.it clicks" is two sentences typed in haste. "3.5", "a.m" and "shop.com" are not. */
function isHasty(before: string, after: string): boolean {
  const whole = `${/\S*$/.exec(before)?.[0]}.${/^\S*/.exec(after)?.[0]}`;
  if (ADDRESS.test(whole) || /(?:^|[\s.])\p{L}$/u.test(before)) return false;
  return /[\p{L}\p{N}%)]$/u.test(before) && /^(?:\p{L}{2}|[iIaA][\s'’])/u.test(after);
}

function ends(before: string, stop: string, after: string): boolean {
  if (/[。！？؟।]/.test(stop)) return true;
  if (!/^\s/.test(after) && !isHasty(before, after)) return false;
  if (stop === '?' && SHORT_ANSWER.test(after)) return false;
  // From someone who uses capitals, "No appt. was booked" and "Vue.Router" are not two sentences.
  const runsOn = /^\s*\p{Lu}/u.test(before) && /^(?:\S|\s+\p{Ll})/u.test(after);
  if (stop === '.' && runsOn && !SUBJECT.test(after)) return false;
  if (stop === '.') return fullStopEnds(before, after);
  const trailsOff = /…|\.\.|["'”’)]/.test(stop);
  return !trailsOff || !/^\s*\p{Ll}/u.test(after);
}

/** Where each sentence of a stretch of prose ends, the last included. A quotation stays whole. */
export function sentenceEnds(prose: string): number[] {
  const quotations = [...prose.matchAll(QUOTED)];
  const isQuoted = (at: number): boolean =>
    quotations.some((each) => each.index < at - 1 && at < each.index + each[0].length);
  const inner = [...prose.matchAll(STOP)].flatMap(({ 0: stop, index }) => {
    const end = index + stop.length;
    const isEnd = end < prose.length && ends(prose.slice(0, index), stop, prose.slice(end));
    return isEnd && !isQuoted(end) ? [end] : [];
  });
  return [...inner, prose.length];
}
