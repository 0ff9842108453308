import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { rowStyle } from '@/components/ListRow';
import { ProgressBar } from '@/components/ProgressBar';
import { Column, Row } from '@/components/Stack';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import type { Decision } from '@/features/domain/calibration';

import { DecisionsSheet } from './DecisionsSheet';

const CHEVRON = 18;

interface LessonRowProps {
  label: string;
  figure: string;
  /** Draws the figure as a bar too, from 0 to 1. */
  share?: number;
  /** Says what the decisions have in common, above their list. */
  meaning: string;
  decisions: Decision[];
  onOpen: (boardId: string) => void;
  testID: string;
}

export function LessonRow({
  label,
  figure,
  share,
  meaning,
  decisions,
  onOpen,
  testID,
}: LessonRowProps): ReactNode {
  const [open, setOpen] = useState(false);
  const any = decisions.length > 0;
  return (
    <>
      <Tappable
        disabled={!any}
        accessibilityHint={any ? 'Lists these decisions' : undefined}
        onPress={() => setOpen(true)}
        testID={testID}
        style={[rowStyle, styles.row]}
      >
        <Column gap="sm" fill>
          <Row wrap style={styles.words}>
            <Text style={styles.label}>{`${label} `}</Text>
            <Text variant="small" tone="muted">
              {figure}
            </Text>
          </Row>
          {share !== undefined && (
            <View aria-hidden>
              <ProgressBar value={share} label={figure} />
            </View>
          )}
        </Column>
        <View style={styles.chevron}>
          {any && <Icon icon={ChevronRight} tone="muted" size={CHEVRON} />}
        </View>
      </Tappable>
      {open && (
        <DecisionsSheet
          title={label}
          summary={meaning}
          decisions={decisions}
          onOpen={onOpen}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6 },
  words: { rowGap: 0 },
  label: { flexGrow: 1, flexBasis: 150 },
  chevron: { width: CHEVRON },
});
