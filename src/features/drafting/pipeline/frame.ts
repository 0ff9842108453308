import { TEXT_RULES } from '@/features/journal/limits';
import { textLength } from '@/utils/text';

import { wordCount, type Clause } from './clauses';
import type { Conversation } from './conversation';
import { asData, ASK, KINDS, LEADS, type Kind } from './prompts';
import { afterLead, tidy } from './wording';

const MAX_LENGTH = TEXT_RULES.boardTitle.max;
/** A shorter question, such as "What is driving it?", leans on the rest of the description. */
const STANDALONE_WORDS = 7;

export interface Frame {
  title: string;
  kind: Kind;
}

function ownQuestion(clauses: Clause[]): string | undefined {
  return clauses.find(
    ({ text }) =>
      /[?？]$/.test(text) && wordCount(text) >= STANDALONE_WORDS && textLength(text) <= MAX_LENGTH,
  )?.text;
}

async function modelQuestion(talk: Conversation, prompt: string): Promise<string> {
  const lead = LEADS.title;
  // Room to overrun, so that a long question is cut at a word.
  const lines = await talk.ask(prompt, {
    kind: 'lines',
    count: 1,
    lead,
    maxLength: MAX_LENGTH * 1.5,
  });
  const [question] = afterLead(lines, lead);
  if (!question) throw new Error('The model gave no question');
  // Only the first question, where the model asks two.
  return question.replace(/, and (?:what|how|why)\b.*/, '?').replace(/(?<=[?？]).*/, '');
}

async function kindOf(talk: Conversation, title: string): Promise<Kind> {
  // The plain English cases need no question, which a small model often gets wrong.
  if (/\b(?:should|shall|best|better|worth|whether to)\b|^(?:do|can) (?:I|we)\b/i.test(title))
    return 'options';
  if (/^(?:why|what|who|where|how|is|are|am|did|does)\b/i.test(title)) return 'causes';
  const [word] = await talk.ask(ASK.kind, { kind: 'words', count: 1, options: KINDS });
  return word === 'options' ? 'options' : 'causes';
}

/** Settles what is being asked, and leaves the description in the model's view. */
export async function frameQuestion(talk: Conversation, clauses: Clause[]): Promise<Frame> {
  const prompt = ASK.title(clauses.map(({ text }) => text));
  const title = tidy(ownQuestion(clauses) ?? (await modelQuestion(talk, prompt)), MAX_LENGTH);
  talk.remember(prompt, LEADS.title + asData(title));
  const kind = await kindOf(talk, title);
  talk.remember(ASK.kind, kind);
  return { title, kind };
}
