import type { ReactNode } from 'react';

import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { MIN_PRIOR } from '@/features/domain/limits';
import { parsePrior, priorProblem, priorsOf, renormalise } from '@/features/domain/priors';
import type { Board } from '@/features/domain/schema';

export interface PriorRow {
  id: string;
  title: string;
  text: string;
  changed: boolean;
  prior: number;
  /** What it will be once the priors add up to 1. NaN while any can't be read. */
  scaled: number;
  problem: string | undefined;
}

function formatPrior(prior: number): string {
  return String(Number(prior.toFixed(4)));
}

/** The text that each field starts with, by hypothesis id. */
export function savedPriors(board: Board): Record<string, string> {
  return Object.fromEntries(priorRows(board, {}).map(({ id, text }) => [id, text]));
}

/** Every hypothesis's prior, with `typed` laid over the saved ones. */
export function priorRows({ hypotheses }: Board, typed: Record<string, string>): PriorRow[] {
  const saved = priorsOf(hypotheses);
  const rows = hypotheses.map(({ id, title }, index) => {
    const exact = saved[index] ?? NaN;
    const text = typed[id] ?? formatPrior(exact);
    const changed = text !== formatPrior(exact);
    return { id, title, text, changed, prior: changed ? parsePrior(text) : exact };
  });
  const priors = rows.map(({ prior }) => prior);
  const scaled = renormalise(priors);
  return rows.map((row, index) => ({
    ...row,
    scaled: scaled[index] ?? NaN,
    problem: priorProblem(priors, index),
  }));
}

interface PriorFieldsProps {
  rows: PriorRow[];
  tried: boolean;
  onChange: (id: string, text: string) => void;
}

export function PriorFields({ rows, tried, onChange }: PriorFieldsProps): ReactNode {
  return (
    <>
      <Column gap="xxs">
        <Text variant="heading" level={3}>
          Priors
        </Text>
        <Text variant="small" tone="muted">
          {`How likely each was before you weighed anything, from ${MIN_PRIOR} to 1. Saving scales them to add up to 1.`}
        </Text>
      </Column>
      {rows.map(({ id, title, text, scaled, problem }) => (
        <TextField
          key={id}
          testID={`prior-${id}`}
          label={`Prior for ${title}`}
          inputMode="decimal"
          value={text}
          onChangeText={(next) => onChange(id, next)}
          hint={Number.isNaN(scaled) ? 'Will be scaled' : `Will be ${formatPrior(scaled)}`}
          error={tried ? problem : undefined}
        />
      ))}
    </>
  );
}
