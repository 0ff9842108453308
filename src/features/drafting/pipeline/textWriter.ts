import type { TextModel } from '../engines/model';
import { askAbout, LABELS, listOf, numbered, OPENING } from './examples';
import { HYPOTHESES } from './limits';
import { logChance } from './odds';
import { isMentioned } from './rivalry';
import { replyTo } from './turns';
import { asData, DILEMMA } from './wording';
import type { Attempt, Rivals, Writer } from './writer';

const LINE_TOKENS = 40;
const LIKELY_ENOUGH = 0.1;
/** In log odds. A fact that is lost costs more than a sentence that has to be tapped away. */
const SURELY_NO_FACT = 0.5;

/** Has llama.cpp write the next worked example, a line at a time. */
export function textWriter(model: TextModel, note: string, seed: number): Writer {
  let calls = 0;
  const afterNote = (rest: string): string => OPENING + replyTo(askAbout(note)) + asData(rest);

  async function write(prompt: string, attempt: Attempt, lead = ''): Promise<string[]> {
    const { signal, temperature } = attempt;
    const writing = { prompt: prompt + lead, maxTokens: LINE_TOKENS, temperature };
    return [lead + (await model.write({ ...writing, seed: seed + calls++ }, signal))];
  }

  /** Left alone, a model rewords its last line. Made to open with another word, it has another idea. */
  async function nextRival(page: string, rivals: Rivals, attempt: Attempt): Promise<string[]> {
    const prompt = `${page}${rivals.hypotheses.length + 1}.`;
    // Options may well open alike.
    const used = [...(rivals.kind === 'choice' ? [] : rivals.hypotheses), ...attempt.refused];
    if (used.length === 0) return write(prompt, attempt);
    const lead = (await model.odds(prompt, attempt.signal)).find(
      ({ token }) => /^ \p{L}/u.test(token) && !used.some((line) => line.startsWith(token.trim())),
    );
    return write(prompt, attempt, lead?.token);
  }

  return {
    async question(attempt) {
      const prompt = afterNote(LABELS.title);
      // "Why am I tired?" has rival answers, where "What should I tell my doctor?" has none.
      const odds = DILEMMA.test(note) ? [] : await model.odds(prompt, attempt.signal);
      return write(prompt, attempt, logChance(odds, 'Why') > Math.log(LIKELY_ENOUGH) ? ' Why' : '');
    },
    async kind(title, signal) {
      const odds = await model.odds(afterNote(`${LABELS.title} ${title}\n`), signal);
      return logChance(odds, 'Actions') > logChance(odds, 'Three') ? 'choice' : 'question';
    },
    async named(frame, attempt) {
      const { kept, signal } = attempt;
      const rivals = { ...frame, hypotheses: kept };
      const page = afterNote(listOf(rivals));
      if (frame.kind === 'question' || kept.length < HYPOTHESES.min)
        return nextRival(page, rivals, attempt);
      const odds = await model.odds(page, signal);
      if (logChance(odds, `${kept.length + 1}`) <= logChance(odds, 'A')) return [];
      const lines = await nextRival(page, rivals, attempt);
      return lines.filter((line) => isMentioned(note, kept, line));
    },
    missed(rivals, attempt) {
      const { title, kind, hypotheses } = rivals;
      // With the note in view, a model that has run out of causes lists its symptoms.
      const page =
        kind === 'choice'
          ? afterNote(`${listOf(rivals)}${LABELS.otherCourse}\n`)
          : `${OPENING}${replyTo(title)}${LABELS.otherCauses}\n${asData(numbered(hypotheses))}`;
      return nextRival(page, rivals, attempt);
    },
    checks(rivals, attempt) {
      const lines = attempt.kept.map((line) => `${LABELS.check} ${line}\n`);
      return write(afterNote(listOf(rivals) + lines.join('') + LABELS.check), attempt);
    },
    async isFact(rivals, sentence, signal) {
      const odds = await model.odds(afterNote(listOf(rivals) + LABELS.sorted(sentence)), signal);
      return logChance(odds, 'the', 'only') - logChance(odds, 'a') < SURELY_NO_FACT;
    },
  };
}
