import { TEXT_RULES } from '@/features/domain/limits';

import type { Clause } from './clauses';
import type { Conversation } from './conversation';
import type { Frame } from './frame';
import { HYPOTHESES, OVERRUN, SETTLE_AT } from './limits';
import { echoesAnExample } from './preamble';
import { ASK, LEADS } from './prompts';
import { afterLead, saysTheSame, tidy, withoutRepeats } from './wording';

/** A round that leaves too few, once repeats are dropped, is followed by a bolder one. */
const TEMPERATURES = { first: [0.3, 0.9, 1.1], again: [0.8, 1, 1.1] };

interface Request {
  frame: Frame;
  clauses: Clause[];
  /** The user has asked again about the same text, and wants something different. */
  again: boolean;
  onFound: (hypotheses: string[]) => void;
}

export async function proposeHypotheses(
  talk: Conversation,
  { frame: { title, kind }, clauses, again, onFound }: Request,
): Promise<string[]> {
  const lead = LEADS[kind];
  const maxLength = TEXT_RULES.hypothesisTitle.max;
  const facts = clauses.filter(({ isStatement }) => isStatement).map(({ text }) => text);
  // The question is no answer to a puzzle, but is one of a decision's options.
  const known = kind === 'causes' ? [title, ...facts] : facts;
  const isNew = (line: string): boolean =>
    !echoesAnExample(line, clauses) && !known.some((text) => saysTheSame(text, line));
  // An option keeps its lead, which makes it a claim that can turn out right or wrong.
  const toTitle = (line: string): string =>
    tidy(kind === 'options' ? lead + line : line, maxLength);
  const reply = {
    kind: 'lines',
    count: HYPOTHESES.wanted,
    lead,
    maxLength: maxLength + OVERRUN,
  } as const;
  let kept: string[] = [];

  for (const [round, temperature] of TEMPERATURES[again ? 'again' : 'first'].entries()) {
    const earlier = kept;
    const take = (lines: string[]): void => {
      kept = withoutRepeats([...earlier, ...afterLead(lines, lead).filter(isNew)]).slice(
        0,
        HYPOTHESES.max,
      );
      onFound(kept.map(toTitle));
    };
    // Three will do rather than pay for another round.
    const wanted = round === 0 ? HYPOTHESES.wanted : HYPOTHESES.wanted - 1;
    const isEnough = (): boolean =>
      kept.length >= (talk.isPast(SETTLE_AT.hypotheses) ? HYPOTHESES.min : wanted);
    if (isEnough()) break;
    const enough = (lines: string[]): boolean => {
      take(lines);
      return isEnough();
    };
    take(
      await talk.ask(ASK.rivals(title, kind), reply, {
        temperature,
        enough,
        recheckAt: SETTLE_AT.hypotheses,
      }),
    );
  }
  if (kept.length < HYPOTHESES.min) throw new Error('The model gave too few hypotheses');
  return kept.map(toTitle);
}
