import { TEXT_RULES } from '@/features/journal/limits';

import type { Clause } from './clauses';
import type { Conversation } from './conversation';
import { ASK, KINDS, LEADS, type Kind } from './prompts';
import { afterLead, tidy } from './wording';

export interface Frame {
  title: string;
  kind: Kind;
}

/** Has the model read the description and say what is being asked. */
export async function frameQuestion(talk: Conversation, clauses: Clause[]): Promise<Frame> {
  const prompt = ASK.title(clauses.map(({ text }) => text));
  const { max } = TEXT_RULES.boardTitle;
  const lead = LEADS.title;
  // Room to overrun, so that a long question is cut at a word.
  const lines = await talk.ask(prompt, { kind: 'lines', count: 1, lead, maxLength: max * 1.5 });
  const [question] = afterLead(lines, lead);
  if (!question) throw new Error('The model gave no question');
  const title = tidy(question.replace(/(?<=[?？]).*/, ''), max);
  talk.remember(prompt, lead + title);

  const [word] = await talk.ask(ASK.kind, { kind: 'words', count: 1, options: KINDS });
  const kind = KINDS.find((each) => each === word) ?? 'puzzle';
  talk.remember(ASK.kind, kind);
  return { title, kind };
}
