import Star from 'lucide-react-native/icons/star';
import Telescope from 'lucide-react-native/icons/telescope';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { space } from '@/components/theme';
import type { Board } from '@/features/domain/schema';
import { useWords } from '@/features/vocabulary/useWords';

export type NextStep = 'addHypotheses' | 'addEvidence';

/** What a board still needs before it can be ranked. */
export function nextStepOf({ hypotheses, evidence }: Board): NextStep | undefined {
  if (hypotheses.length < 2) return 'addHypotheses';
  return evidence.length === 0 ? 'addEvidence' : undefined;
}

interface GuidanceProps {
  step: NextStep;
  begun: boolean;
  choice: boolean;
}

/** Leads a newcomer to the footer's emphasised button. */
export function Guidance({ step, begun, choice }: GuidanceProps): ReactNode {
  const words = useWords();
  return (
    <View style={styles.frame}>
      {step === 'addEvidence' ? (
        <EmptyState
          icon={Telescope}
          title="Now, what do you know?"
          message={`Add each fact as ${words.aPiece}, then rate how well it fits every ${words.hypothesis}. The least refuted one leads.`}
        />
      ) : (
        <EmptyState
          icon={Star}
          title={begun ? 'Give it a rival' : choice ? 'What could you do?' : 'What could be true?'}
          message={`Add each ${choice ? 'option' : 'possible answer'} as a ${words.hypothesis}: at least two, including one that you doubt.${begun ? '' : ' Or paste a whole table from a spreadsheet.'}`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flexGrow: 1, paddingHorizontal: space.lg } });
