import { TEXT_RULES } from '@/features/domain/limits';
import { textLength } from '@/utils/text';

import { wordCount, type Clause } from './clauses';
import type { Conversation } from './conversation';
import { OVERRUN } from './limits';
import { echoesAnExample } from './preamble';
import { asData, ASK, KINDS, LEADS, type Kind } from './prompts';
import { afterLead, tidy } from './wording';

const MAX_LENGTH = TEXT_RULES.boardTitle.max;
/** A shorter question, such as "What is driving it?", leans on the rest of the description. */
const STANDALONE_WORDS = 7;
const DILEMMA = /\b(?:whether (?:to|I should|we should)|should (?:I|we))\b.*/i;

export interface Frame {
  title: string;
  kind: Kind;
}

/** The user's own words make the best title, and cost no tokens. */
function ownQuestion(clauses: Clause[]): string | undefined {
  return clauses
    .map(({ text }) => (/[?？]$/.test(text) ? text : (DILEMMA.exec(text)?.[0] ?? '')))
    .find((text) => wordCount(text) >= STANDALONE_WORDS && textLength(text) <= MAX_LENGTH);
}

async function modelQuestion(
  talk: Conversation,
  prompt: string,
  clauses: Clause[],
): Promise<string> {
  const lead = LEADS.title;
  const lines = await talk.ask(prompt, {
    kind: 'lines',
    count: 1,
    lead,
    maxLength: MAX_LENGTH + OVERRUN,
  });
  const [question] = afterLead(lines, lead);
  if (!question) throw new Error('The model gave no question');
  if (clauses[0] && echoesAnExample(question, clauses)) return clauses[0].text;
  // Only the first question, where the model asks two.
  return question.replace(/, and (?:what|how|why)\b.*/, '?').replace(/(?<=[?？]).*/, '');
}

async function kindOf(talk: Conversation, title: string, clauses: Clause[]): Promise<Kind> {
  // The plain English cases need no question, which a small model often gets wrong.
  if (/^why\b/i.test(title)) return 'causes';
  if ([title, ...clauses.map(({ text }) => text)].some((text) => DILEMMA.test(text)))
    return 'options';
  if (/^(?:what|who|where|how|is|are|am|did|does)\b/i.test(title)) return 'causes';
  const [word] = await talk.ask(ASK.kind, { kind: 'words', count: 1, options: KINDS });
  return word === 'options' ? 'options' : 'causes';
}

/** Settles what is being asked, and leaves the description in the model's view. */
export async function frameQuestion(talk: Conversation, clauses: Clause[]): Promise<Frame> {
  if (clauses.length === 0) throw new Error('The description has no words');
  const prompt = ASK.title(clauses.map(({ text }) => text));
  const title = tidy(
    ownQuestion(clauses) ?? (await modelQuestion(talk, prompt, clauses)),
    MAX_LENGTH,
  );
  talk.remember(prompt, LEADS.title + asData(title));
  return { title, kind: await kindOf(talk, title, clauses) };
}
