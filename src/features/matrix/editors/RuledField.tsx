import type { ComponentProps, ReactNode } from 'react';

import { TextField } from '@/components/TextField';
import { textProblem, type TextRule } from '@/features/domain/limits';

interface RuledFieldProps extends ComponentProps<typeof TextField> {
  rule: TextRule;
  /** Whether to show the text's problem yet. */
  tried: boolean;
}

/** A growing text field that is held to one of the journal's length rules. */
export function RuledField({ rule, tried, ...field }: RuledFieldProps): ReactNode {
  const error = tried ? textProblem(rule, field.value) : undefined;
  return <TextField multiline maxLength={rule.max} error={error} {...field} />;
}
