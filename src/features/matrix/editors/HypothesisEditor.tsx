import type { ReactNode } from 'react';
import { z } from 'zod';

import { Sheet } from '@/components/Sheet';
import { useSinglePress } from '@/components/useSinglePress';
import { editHypothesis } from '@/features/domain/hypotheses';
import { TEXT_RULES, textProblem } from '@/features/domain/limits';
import { setPriors } from '@/features/domain/priors';
import { editAtOnce } from '@/features/store/edits';
import { useWords } from '@/features/vocabulary/useWords';

import type { HypothesisSheetProps } from '../sheets';
import { useShowsBayes } from '../useShowsBayes';
import { FALSIFIER_FIELD } from './FalsifierEditor';
import { PriorFields, priorRows } from './PriorFields';
import { RuledField } from './RuledField';
import { SaveButton } from './SaveButton';
import { useSheetForm } from './useSheetForm';

const formSchema = z.object({
  title: z.string(),
  notes: z.string(),
  falsifier: z.string(),
  /** Those that were typed, by hypothesis id. */
  priors: z.record(z.string(), z.string()),
});

export function HypothesisEditor({ board, hypothesis, onClose }: HypothesisSheetProps): ReactNode {
  const words = useWords();
  const { id, title, notes, falsifier } = hypothesis;
  const { values, change, tried, sheet, submit } = useSheetForm(
    `hypothesis:${board.id}:${id}`,
    formSchema,
    { title, notes: notes ?? '', falsifier: falsifier ?? '', priors: {} },
    onClose,
  );
  const showsBayes = useShowsBayes(board);
  const priors = showsBayes ? priorRows(board, values.priors) : [];
  const priorsChanged = priors.some((row) => row.changed);

  const problems = [
    textProblem(TEXT_RULES.hypothesisTitle, values.title, title),
    textProblem(TEXT_RULES.note, values.notes),
    textProblem(TEXT_RULES.note, values.falsifier),
    ...priors.map(({ problem }) => problem),
  ];
  const { press: save } = useSinglePress(() =>
    submit(problems, () =>
      editAtOnce(board.id, (latest) => {
        const edited = editHypothesis(latest, id, values);
        return priorsChanged
          ? setPriors(
              edited,
              priors.map(({ prior }) => prior),
            )
          : edited;
      }),
    ),
  );

  return (
    <Sheet
      title={`Edit ${words.hypothesis}`}
      {...sheet}
      footer={<SaveButton blocked={tried && problems.some(Boolean)} onPress={save} />}
    >
      <RuledField
        label="Title"
        rule={TEXT_RULES.hypothesisTitle}
        tried={tried}
        value={values.title}
        onChangeText={(text) => change({ title: text })}
        onSubmitEditing={save}
      />
      <RuledField
        label="Notes"
        rule={TEXT_RULES.note}
        tried={tried}
        value={values.notes}
        onChangeText={(text) => change({ notes: text })}
      />
      <RuledField
        {...FALSIFIER_FIELD}
        tried={tried}
        value={values.falsifier}
        onChangeText={(text) => change({ falsifier: text })}
      />
      {showsBayes && (
        <PriorFields
          rows={priors}
          tried={tried}
          onChange={(each, text) => change({ priors: { ...values.priors, [each]: text } })}
        />
      )}
    </Sheet>
  );
}
