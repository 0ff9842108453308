import { z } from 'zod';

import { TEXT_RULES, textProblem } from '@/features/domain/limits';
import { newId } from '@/utils/ids';
import { foldText } from '@/utils/text';

import { splitSentences } from '../pipeline/sentences';
import {
  evidenceOf,
  proposalSchema,
  ratingSchema,
  type Proposal,
  type ProposedEvidence,
} from './proposal';

const format1Schema = z.object({
  title: z.string(),
  hypotheses: z.array(z.object({ title: z.string(), cells: z.array(ratingSchema.nullable()) })),
  evidence: z.array(
    z.object({ title: z.string(), author: z.enum(['description', 'model', 'user']) }),
  ),
  edited: z.boolean(),
});

type Format1 = z.infer<typeof format1Schema>;

/** Format 1 quoted clauses as well as sentences, and stated the model's own items as facts. */
function upgradeEvidence(items: Format1['evidence'], description: string): ProposedEvidence[] {
  const unused = splitSentences(description);
  return items.map(({ title, author }) => {
    if (author === 'user') return { id: newId(), title, origin: 'person' };
    if (author === 'model') {
      const asked = `To check: ${title}`;
      const fits = !textProblem(TEXT_RULES.evidenceTitle, asked);
      return { id: newId(), title: fits ? asked : title, origin: 'check' };
    }
    const at = unused.findIndex((each) => foldText(each.title) === foldText(title));
    const [whole] = at < 0 ? [] : unused.splice(at, 1);
    return whole ? evidenceOf(whole) : { id: newId(), title, origin: 'fragment' };
  });
}

function withPlaces<Item>(items: Item[]): (Item & { format1Place: number })[] {
  return items.map((item, format1Place) => ({ ...item, format1Place }));
}

/** Only the person's own ratings are kept: no trial stood behind format 1's suggestions. */
function upgrade(old: Format1, description: string): Proposal {
  const evidence = upgradeEvidence(old.evidence, description);
  const hypotheses = old.hypotheses.map(({ title, cells }) => {
    const own = evidence.flatMap(({ id }, column) => {
      const cell = cells[column];
      return cell && !cell.suggested ? [[id, cell] as const] : [];
    });
    return { id: newId(), title, takesSuggestions: true, cells: Object.fromEntries(own) };
  });
  const lostSuggestions = old.hypotheses.some(({ cells }) => cells.some((cell) => cell?.suggested));
  return {
    ...old,
    kind: 'question',
    description,
    hypotheses: withPlaces(hypotheses),
    evidence: withPlaces(evidence),
    lostSuggestions,
  };
}

/** Reads a review that was left unsaved. Format 1 kept its description apart from it. */
export function readProposal(kept: unknown, description: string): Proposal | undefined {
  const old = format1Schema.safeParse(kept).data;
  return proposalSchema.safeParse(kept).data ?? (old && upgrade(old, description));
}
