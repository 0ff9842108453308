import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Screen } from '@/components/Screen';
import { size, space } from '@/components/theme';
import { useWords } from '@/features/vocabulary/useWords';

import { FooterActions } from './board/FooterActions';
import { Guidance, nextStepOf } from './board/Guidance';
import { HeaderActions } from './board/HeaderActions';
import { LeadLine } from './board/LeadLine';
import { TitleBlock, type TitleBlockProps } from './board/TitleBlock';
import { useView, ViewLink } from './board/views';
import { ByEvidence } from './byEvidence/ByEvidence';
import { Grid } from './grid/Grid';

/** All that lies under the sheets: the header, one of the two views and the footer. */
export function MatrixPage({ matrix, record, lesson }: TitleBlockProps): ReactNode {
  const words = useWords();
  const view = useView(matrix.boardId);
  const readOnly = useStore(matrix, ({ board }) => board.conclusion !== undefined);
  const nextStep = useStore(matrix, ({ board }) => nextStepOf(board));
  const hasRows = useStore(matrix, ({ rows }) => rows.length > 0);
  const hasColumns = useStore(matrix, ({ board }) => board.evidence.length > 0);
  const choice = useStore(matrix, ({ board }) => board.kind === 'choice');
  const title = <TitleBlock matrix={matrix} record={record} lesson={lesson} />;
  const guidance = nextStep && <Guidance step={nextStep} begun={hasRows} choice={choice} />;
  const hasCells = hasRows && hasColumns;

  return (
    <Screen
      title={words.Matrix}
      scroll={false}
      wide
      actions={<HeaderActions matrix={matrix} readOnly={readOnly} />}
      footer={!readOnly && <FooterActions matrix={matrix} nextStep={nextStep} />}
    >
      {hasCells && view === 'evidence' ? (
        <ByEvidence matrix={matrix} title={title} readOnly={readOnly} />
      ) : hasRows || hasColumns ? (
        <Grid
          matrix={matrix}
          readOnly={readOnly}
          above={
            <View style={[styles.above, !hasCells && styles.spaced]}>
              {title}
              {hasCells && (
                <LeadLine matrix={matrix} beside={<ViewLink boardId={matrix.boardId} />} />
              )}
            </View>
          }
          below={guidance}
        />
      ) : (
        <ScrollView tabIndex={0} contentContainerStyle={styles.empty}>
          <View style={[styles.above, styles.spaced]}>{title}</View>
          {guidance}
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
  above: { paddingHorizontal: space.lg, maxWidth: size.column },
  spaced: { marginBottom: space.md },
});
