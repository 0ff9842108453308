import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { TextField } from '@/components/TextField';
import { kindWords } from '@/features/vocabulary/kindWords';
import { quoted } from '@/utils/text';

import { earlierPreMortem, type ChosenStepProps } from './answers';
import { Question } from './Question';
import { Statement } from './Statement';

export function PreMortemStep({ board, chosen, form }: ChosenStepProps): ReactNode {
  const { imagineWrong, supposeWrong } = kindWords(board.kind);
  const blank = form.values.preMortem === '';
  const offer = blank ? earlierPreMortem(board, form.values) : undefined;
  return (
    <>
      <Question
        main
        title={imagineWrong}
        help="Tell the likeliest story of why. You will read it again when you check in."
      />
      <Card>
        <Statement label={supposeWrong} text={chosen.title} />
      </Card>
      <TextField
        label="Pre-mortem"
        placeholder="Looking back, what I missed was…"
        multiline
        // The keyboard would hide the offer.
        autoFocus={blank && !offer}
        {...form.field('preMortem')}
        style={styles.field}
      />
      {offer && (
        <Card testID="earlier-pre-mortem">
          <Statement
            label={
              offer.about ? `You wrote this about ${quoted(offer.about)}` : 'You wrote this before'
            }
            text={offer.text}
          />
          <Button
            compact
            label="Start from this"
            onPress={() => form.change({ preMortem: offer.text })}
          />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({ field: { minHeight: 140 } });
