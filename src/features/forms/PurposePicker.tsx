import type { ReactNode } from 'react';

import { Field } from '@/components/Field';
import { Segmented } from '@/components/Segmented';
import { kindWords } from '@/features/vocabulary/kindWords';

import type { NewBoardValues } from './useNewBoardForm';

type Purpose = NewBoardValues['purpose'];

const LABEL = 'This board is to';
const WORDS = { finding: kindWords(undefined), choice: kindWords('choice') };
const OPTIONS = [
  { value: 'finding', label: WORDS.finding.purpose },
  { value: 'choice', label: WORDS.choice.purpose },
] as const;

interface PurposePickerProps {
  value: Purpose;
  onChange: (purpose: Purpose) => void;
}

export function PurposePicker({ value, onChange }: PurposePickerProps): ReactNode {
  return (
    <Field label={LABEL} hint={WORDS[value].purposeDetail}>
      <Segmented label={LABEL} options={OPTIONS} value={value} onChange={onChange} />
    </Field>
  );
}
