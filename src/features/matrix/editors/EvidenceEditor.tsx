import type { ReactNode } from 'react';
import { z } from 'zod';

import { DateField } from '@/components/DateField';
import { Sheet } from '@/components/Sheet';
import { useSinglePress } from '@/components/useSinglePress';
import { rateCell } from '@/features/domain/cells';
import { editEvidence, setDateObserved } from '@/features/domain/evidence';
import { TEXT_RULES, textProblem } from '@/features/domain/limits';
import type { Board } from '@/features/domain/schema';
import { editAtOnce } from '@/features/store/edits';
import { useWords } from '@/features/vocabulary/useWords';

import type { EvidenceSheetProps } from '../sheets';
import { FalsifierLinks } from './FalsifierLinks';
import { RuledField } from './RuledField';
import { SaveButton } from './SaveButton';
import { useSheetForm } from './useSheetForm';

const formSchema = z.object({
  title: z.string(),
  source: z.string(),
  observedAt: z.string(),
  linked: z.array(z.string()),
  /** Of the linked hypotheses, those to rate Strongly against too. */
  refuted: z.array(z.string()),
});

function withForm(board: Board, evidenceId: string, form: z.infer<typeof formSchema>): Board {
  // A kept draft may name a hypothesis that has since been deleted.
  const linked = board.hypotheses.map(({ id }) => id).filter((id) => form.linked.includes(id));
  return linked
    .filter((id) => form.refuted.includes(id))
    .reduce(
      (edited, hypothesisId) => rateCell(edited, { hypothesisId, evidenceId }, 'strongAgainst'),
      setDateObserved(
        editEvidence(board, evidenceId, {
          title: form.title,
          source: form.source,
          falsifiesHypothesisIds: linked,
        }),
        evidenceId,
        form.observedAt,
        new Date(),
      ),
    );
}

export function EvidenceEditor({ board, evidence, onClose }: EvidenceSheetProps): ReactNode {
  const words = useWords();
  const { values, change, tried, sheet, submit } = useSheetForm(
    `evidence:${board.id}:${evidence.id}`,
    formSchema,
    {
      title: evidence.title,
      source: evidence.source ?? '',
      observedAt: evidence.observedAt ?? '',
      linked: evidence.falsifiesHypothesisIds,
      refuted: [],
    },
    onClose,
  );
  const problems = [
    textProblem(TEXT_RULES.evidenceTitle, values.title),
    textProblem(TEXT_RULES.note, values.source),
  ];
  const { press: save } = useSinglePress(() =>
    submit(problems, () => editAtOnce(board.id, (latest) => withForm(latest, evidence.id, values))),
  );

  return (
    <Sheet
      title={`Edit ${words.evidence}`}
      {...sheet}
      footer={<SaveButton blocked={tried && problems.some(Boolean)} onPress={save} />}
    >
      <RuledField
        label="Title"
        rule={TEXT_RULES.evidenceTitle}
        tried={tried}
        value={values.title}
        onChangeText={(title) => change({ title })}
        onSubmitEditing={save}
      />
      <RuledField
        label="Source"
        placeholder="Where is it from, and how far do you trust it?"
        rule={TEXT_RULES.note}
        tried={tried}
        value={values.source}
        onChangeText={(source) => change({ source })}
      />
      <DateField
        label="Date observed"
        clearable
        value={values.observedAt || undefined}
        onChange={(day) => change({ observedAt: day ?? '' })}
      />
      <FalsifierLinks
        board={board}
        evidence={evidence}
        linked={values.linked}
        refuted={values.refuted}
        onChange={change}
      />
    </Sheet>
  );
}
