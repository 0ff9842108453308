import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TextField } from '@/components/TextField';
import { TEXT_RULES } from '@/features/domain/limits';
import type { Hypothesis } from '@/features/domain/schema';

import type { StepProps } from './answers';
import { Question } from './Question';
import { Quote } from './Quote';

export function PreMortemStep({
  chosen,
  answers,
  onChange,
}: StepProps & { chosen: Hypothesis }): ReactNode {
  return (
    <>
      <Question
        main
        title="Imagine that in a year you turn out to be wrong"
        help="Tell the likeliest story of why. You will read it again when you check in."
      />
      <Quote label="Suppose this proved false" text={chosen.title} />
      <TextField
        label="Pre-mortem"
        placeholder="Looking back, what I missed was…"
        multiline
        autoFocus={answers.preMortem === ''}
        minLength={TEXT_RULES.argument.min}
        maxLength={TEXT_RULES.argument.max}
        value={answers.preMortem}
        onChangeText={(preMortem) => onChange({ preMortem })}
        style={styles.field}
      />
    </>
  );
}

const styles = StyleSheet.create({ field: { minHeight: 140 } });
