import type { ReactNode } from 'react';
import { z } from 'zod';

import { DateField } from '@/components/DateField';
import { TextField } from '@/components/TextField';
import { dateObservedProblem, editEvidence, setDateObserved } from '@/features/domain/evidence';
import { TEXT_RULES } from '@/features/domain/limits';
import type { Board } from '@/features/domain/schema';
import { FormSheet } from '@/features/forms/FormSheet';
import { useForm } from '@/features/forms/useForm';
import { refute } from '@/features/ratings/refuteOffer';
import { editAtOnce } from '@/features/store/edits';
import { useWords } from '@/features/vocabulary/useWords';
import { useToday } from '@/utils/useToday';

import type { EvidenceSheetProps } from '../sheets';
import { FalsifierLinks } from './FalsifierLinks';

const schema = z.object({
  title: z.string(),
  source: z.string(),
  observedAt: z.string(),
  linked: z.array(z.string()),
  /** Of the linked hypotheses, those to rate Strongly against too. */
  refuted: z.array(z.string()),
});

function withForm(board: Board, id: string, form: z.infer<typeof schema>, now: Date): Board {
  const { title, source, observedAt, refuted } = form;
  // Unsaved ticks may name a hypothesis that has since been deleted.
  const linked = form.linked.filter((each) => board.hypotheses.some((row) => row.id === each));
  const edited = editEvidence(board, id, { title, source, falsifiesHypothesisIds: linked });
  return linked
    .filter((each) => refuted.includes(each))
    .reduce(
      (next, hypothesisId) => refute(next, { hypothesisId, evidenceId: id }),
      setDateObserved(edited, id, observedAt, now),
    );
}

export function EvidenceEditor({ board, evidence, onClose }: EvidenceSheetProps): ReactNode {
  const words = useWords();
  const today = useToday();
  const { id, title, source = '', observedAt = '' } = evidence;
  const form = useForm({
    name: 'evidence',
    owner: { board: board.id, parts: [id] },
    schema,
    saved: { title, source, observedAt, linked: evidence.falsifiesHypothesisIds, refuted: [] },
    rules: { title: TEXT_RULES.evidenceTitle, source: TEXT_RULES.note },
    hasProblem: (values) => dateObservedProblem(values.observedAt, today, observedAt),
    // The rating that it would replace may be another by the next visit.
    notKept: ['refuted'],
    save: (values) => editAtOnce(board.id, (latest, now) => withForm(latest, id, values, now)),
    onSaved: onClose,
  });
  const { values } = form;

  return (
    <FormSheet title={`Edit ${words.evidence}`} form={form} onClose={onClose}>
      <TextField label="Title" multiline {...form.field('title')} onSubmitEditing={form.submit} />
      <TextField
        label="Source"
        placeholder="Where is it from, and how far do you trust it?"
        multiline
        {...form.field('source')}
      />
      <DateField
        label="Date observed"
        clearable
        max={today}
        value={values.observedAt || undefined}
        error={dateObservedProblem(values.observedAt, today, observedAt)}
        onChange={(day) => form.change({ observedAt: day ?? '' })}
      />
      <FalsifierLinks
        board={board}
        evidence={evidence}
        linked={values.linked}
        refuted={values.refuted}
        onChange={form.change}
      />
    </FormSheet>
  );
}
