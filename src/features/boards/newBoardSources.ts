import type { Example } from '@/features/domain/example';
import type { BoardSeed } from '@/features/domain/seed';
import { seedFromExample, seedFromTemplate, type Template } from '@/features/domain/template';
import type { NewBoardValues } from '@/features/forms/useNewBoardForm';

interface Source {
  id: string;
  label: string;
  seed: BoardSeed;
}

/** What each kind of start can begin from. */
export type Sources = Record<NewBoardValues['origin'], Source[]>;

export const BLANK_SEED: BoardSeed = { title: '', hypotheses: [], evidence: [] };

export function listSources(templates: Template[], examples: Example[]): Sources {
  return {
    blank: [{ id: 'blank', label: 'Blank', seed: BLANK_SEED }],
    template: templates.map((each) => ({
      id: each.id,
      label: each.name,
      seed: seedFromTemplate(each),
    })),
    library: examples.map((each) => ({
      id: each.id,
      label: each.role,
      seed: seedFromExample(each),
    })),
  };
}

/** The first stands in for one that is not chosen yet, or has since been deleted. */
export function chosenSource(
  { origin, sourceId }: NewBoardValues,
  sources: Sources,
): Source | undefined {
  return sources[origin].find(({ id }) => id === sourceId) ?? sources[origin][0];
}
