import { TEXT_RULES } from '@/features/domain/limits';

import type { Clause } from './clauses';
import type { Conversation } from './conversation';
import type { Frame } from './frame';
import { EVIDENCE, SETTLE_AT } from './limits';
import { echoesAnExample } from './preamble';
import { ASK, LEADS } from './prompts';
import type { DraftEvidence } from './types';
import { afterLead, saysTheSame, tidy, withoutRepeats } from './wording';

const CHECK_LENGTH = 100;
const CHECK_TEMPERATURES = [0.3, 0.9, 1.1];

/** English ways of asking without a question mark. In other languages the model alone judges. */
const WONDERING =
  /^(?:(?:so |and |but )?(?:i |we )?(?:really |just )?(?:idk|no idea|not sure|wtf|help|(?:can['’]?t|don['’]?t|need to|want to|have to) (?:know|decide|tell|work out|figure))|who|why|what)\b|\b(?:decide|deciding|know) whether\b/i;

const quote = ({ text }: Clause): DraftEvidence => ({ title: text, quoted: true });

/** The model answers with clause numbers, so it has no way to invent or reword a fact. */
async function pickClauses(talk: Conversation, statements: Clause[]): Promise<DraftEvidence[]> {
  const options = statements.map(({ number }) => number);
  const reply = { kind: 'numbers', options, max: EVIDENCE.max } as const;
  const numbers = await talk.askUntil(SETTLE_AT.evidence, ASK.facts, reply);
  const picked = statements.filter(({ number }) => numbers.includes(String(number)));
  if (picked.length === 0 && !talk.isPast(SETTLE_AT.evidence)) {
    throw new Error('The model picked no evidence');
  }
  // Descriptions tend to open with the problem and close with the ask, so fill from the middle.
  const spare = [...statements.slice(1), ...statements.slice(0, 1)]
    .filter((clause) => !picked.includes(clause))
    .slice(0, Math.max(0, EVIDENCE.min - picked.length));
  return statements
    .filter((clause) => picked.includes(clause) || spare.includes(clause))
    .slice(0, EVIDENCE.max)
    .map(quote);
}

/** With too little to quote, the model adds facts for the user to check. */
async function addChecks(
  talk: Conversation,
  { title }: Frame,
  clauses: Clause[],
): Promise<DraftEvidence[]> {
  const statements = clauses.filter(({ isStatement }) => isStatement);
  const lead = LEADS.check;
  const quotes = statements.map(({ text }) => text);
  const missing = EVIDENCE.min - quotes.length;
  let checks: string[] = [];
  for (const temperature of CHECK_TEMPERATURES) {
    const withNew = (lines: string[]): string[] => {
      const fresh = afterLead(lines, lead)
        .filter(
          (line) =>
            !echoesAnExample(line, clauses) && !quotes.some((text) => saysTheSame(text, line)),
        )
        .map((line) => tidy(line, TEXT_RULES.evidenceTitle.max));
      return withoutRepeats([...checks, ...fresh]).slice(0, missing);
    };
    const reply = { kind: 'lines', count: EVIDENCE.min, lead, maxLength: CHECK_LENGTH } as const;
    const enough = (lines: string[]): boolean => withNew(lines).length === missing;
    checks = withNew(await talk.ask(ASK.checks(title), reply, { temperature, enough }));
    if (checks.length === missing) {
      return [
        ...statements.map(quote),
        ...checks.map((check) => ({ title: check, quoted: false })),
      ];
    }
  }
  throw new Error('The model gave too little evidence');
}

export function gatherEvidence(
  talk: Conversation,
  frame: Frame,
  clauses: Clause[],
): Promise<DraftEvidence[]> {
  const statements = clauses.filter(({ isStatement }) => isStatement);
  if (statements.length < EVIDENCE.min) return addChecks(talk, frame, clauses);
  const observations = statements.filter(({ text }) => !WONDERING.test(text));
  return pickClauses(talk, observations.length >= EVIDENCE.min ? observations : statements);
}
