import type { ReactNode } from 'react';

import { Checkbox } from '@/components/Checkbox';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Section } from '@/components/Section';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { rankRows } from '@/features/domain/rank';
import { kindWords } from '@/features/vocabulary/kindWords';
import { useWords } from '@/features/vocabulary/useWords';

import { warningKey, type ChosenStepProps } from './answers';
import { cautionsAbout } from './cautions';
import { FalsifierCard } from './FalsifierCard';
import { Question } from './Question';

export function ReviewStep({ board, chosen, form }: ChosenStepProps): ReactNode {
  const words = useWords();
  const { anyFalsified, falsified } = kindWords(board.kind);
  const warning = warningKey(board, chosen);
  const cautions = cautionsAbout(board, chosen, words);
  const rivals = rankRows(board).filter(({ hypothesis }) => hypothesis !== chosen);
  return (
    <>
      <Question
        main
        title={anyFalsified}
        help={`A falsifier is what you said would sink a ${words.hypothesis}.`}
      />
      <FalsifierCard board={board} hypothesis={chosen} chosen />
      {warning && (
        <Notice
          tone="warning"
          title={falsified}
          message="Go back and choose another, or confirm that you stand by it."
          testID="falsifier-warning"
        >
          <Checkbox
            label="Conclude on it anyway"
            value={form.values.confirmed === warning}
            onChange={(ticked) => form.change({ confirmed: ticked ? warning : undefined })}
          />
        </Notice>
      )}
      {cautions.length > 0 && (
        <Section title="Worth a second look">
          {cautions.map((caution) => (
            <ListRow key={caution.label} {...caution} />
          ))}
        </Section>
      )}
      <Column gap="sm">
        <Text variant="small" tone="muted" strong level={2}>
          {`The other ${rivals.length === 1 ? words.hypothesis : words.hypotheses}`}
        </Text>
        {rivals.map(({ hypothesis }) => (
          <FalsifierCard key={hypothesis.id} board={board} hypothesis={hypothesis} />
        ))}
      </Column>
    </>
  );
}
