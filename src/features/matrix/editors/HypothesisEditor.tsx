import type { ReactNode } from 'react';
import { z } from 'zod';

import { TextField } from '@/components/TextField';
import { editHypothesis } from '@/features/domain/hypotheses';
import { TEXT_RULES } from '@/features/domain/limits';
import { setPriors } from '@/features/domain/priors';
import { FormSheet } from '@/features/forms/FormSheet';
import { useForm } from '@/features/forms/useForm';
import { editAtOnce } from '@/features/store/edits';
import { kindWords } from '@/features/vocabulary/kindWords';
import { useWords } from '@/features/vocabulary/useWords';

import type { HypothesisSheetProps } from '../sheets';
import { useShowsBayes } from '../useShowsBayes';
import { PriorFields, priorRows, savedPriors, type PriorRow } from './PriorFields';

const schema = z.object({
  title: z.string(),
  notes: z.string(),
  falsifier: z.string(),
  /** By hypothesis id. */
  priors: z.record(z.string(), z.string()),
});

export function HypothesisEditor({ board, hypothesis, onClose }: HypothesisSheetProps): ReactNode {
  const words = useWords();
  const showsBayes = useShowsBayes(board);
  const { id, title, notes = '', falsifier = '' } = hypothesis;
  const rowsOf = (typed: Record<string, string>): PriorRow[] =>
    showsBayes ? priorRows(board, typed) : [];
  const form = useForm({
    name: 'hypothesis',
    owner: { board: board.id, parts: [id] },
    schema,
    saved: { title, notes, falsifier, priors: savedPriors(board) },
    rules: {
      title: TEXT_RULES.hypothesisTitle,
      notes: TEXT_RULES.note,
      falsifier: TEXT_RULES.note,
    },
    hasProblem: ({ priors }) => rowsOf(priors).some(({ problem }) => problem),
    save: (values) =>
      editAtOnce(board.id, (latest) => {
        const edited = editHypothesis(latest, id, values);
        const rows = rowsOf(values.priors);
        const priors = rows.map(({ prior }) => prior);
        return rows.some(({ changed }) => changed) ? setPriors(edited, priors) : edited;
      }),
    onSaved: onClose,
  });

  return (
    <FormSheet title={`Edit ${words.hypothesis}`} form={form} onClose={onClose}>
      <TextField label="Title" multiline {...form.field('title')} onSubmitEditing={form.submit} />
      <TextField label="Notes" multiline {...form.field('notes')} />
      <TextField
        label="Falsifier"
        placeholder={kindWords(board.kind).falsifierPrompt}
        hint="Decide before you look. You'll be reminded of it when you conclude."
        multiline
        {...form.field('falsifier')}
      />
      {showsBayes && (
        <PriorFields
          rows={rowsOf(form.values.priors)}
          tried={form.tried}
          onChange={(each, text) =>
            form.change(({ priors }) => ({ priors: { ...priors, [each]: text } }))
          }
        />
      )}
    </FormSheet>
  );
}
