import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useTextScale } from '@/components/platform/textSize';
import { ShowMore } from '@/components/ShowMore';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { space } from '@/components/theme';
import { MAX_HYPOTHESES } from '@/features/domain/limits';
import type { Board } from '@/features/domain/schema';
import { RatingCell } from '@/features/ratings/RatingCell';
import { cellHeight } from '@/features/ratings/useCellDrawing';
import { describeRating } from '@/features/vocabulary/describeRating';
import { useWords } from '@/features/vocabulary/useWords';
import { plural } from '@/utils/text';

import { idsOnBoard } from './addTable';
import type { Table } from './readTable';

const NAMED_AT_FIRST = 9;
const CELLS_AT_FIRST = 150;
const MOST_ROWS_AT_FIRST = 20;

interface TablePreviewProps {
  board: Board;
  pasted: Table;
  isSwapped: boolean;
  onSwap: () => void;
}

/** A pasted table in its own order, so that it can be checked against the original. */
export function TablePreview({ board, pasted, isSwapped, onSwap }: TablePreviewProps): ReactNode {
  const words = useWords();
  const { across, down, ratings, leftOut } = pasted;
  const [hypotheses, evidence] = isSwapped ? [down, across] : [across, down];
  const counts = [
    plural(hypotheses.length, words.hypothesis, words.hypotheses),
    plural(evidence.length, words.piece, words.pieces),
  ];
  const [top, side] = isSwapped ? [counts[1], counts[0]] : counts;
  const known = idsOnBoard(hypotheses, board.hypotheses).filter(Boolean).length;
  const repeated = idsOnBoard(evidence, board.evidence).filter(Boolean).length;
  const isTurned = idsOnBoard(evidence, board.hypotheses).filter(Boolean).length > known;
  return (
    <Column testID="table-preview">
      <Row wrap style={styles.summary}>
        <Text style={styles.counts}>
          {`${top} across the top, ${side} down the side, ${plural(ratings.flat().filter(Boolean).length, 'rating')}.`}
          {known > 0 &&
            ` On the board already: ${plural(known, words.hypothesis, words.hypotheses)}.`}
        </Text>
        <Button label="Swap" icon={ArrowLeftRight} compact onPress={onSwap} />
      </Row>
      {isTurned && (
        <Notice
          tone="warning"
          message={`This board's ${words.hypotheses} would be added as ${words.allEvidence}. You may want to swap.`}
        />
      )}
      {repeated > 0 && (
        <Notice
          tone="warning"
          message={`${plural(repeated, words.piece, words.pieces)} would be on the board twice, and count twice.`}
        />
      )}
      {leftOut.length > 0 && (
        <Notice testID="table-left-out" title="Left out" message={leftOut[0] ?? ''}>
          <ShowMore items={leftOut.slice(1)} first={NAMED_AT_FIRST}>
            {(shown) => shown.length > 0 && <Text variant="small">{shown.join('\n')}</Text>}
          </ShowMore>
        </Notice>
      )}
      <Cells {...pasted} />
    </Column>
  );
}

/** The columns are numbered, and wrap alike in every row. */
function Cells({ across, down, ratings }: Table): ReactNode {
  const place = { width: cellHeight(useTextScale()) };
  const columns = across.slice(0, MAX_HYPOTHESES);
  const rowsAtFirst = Math.min(MOST_ROWS_AT_FIRST, Math.ceil(CELLS_AT_FIRST / columns.length));
  return (
    <>
      <View>
        {columns.map((title, at) => (
          <Text key={at} variant="small" strong numberOfLines={3}>
            {`${at + 1}. ${title}`}
          </Text>
        ))}
        {across.length > columns.length && (
          <Text variant="small" tone="muted">
            {`and ${plural(across.length - columns.length, 'more column')}, not shown here`}
          </Text>
        )}
      </View>
      <Row wrap gap="xs" aria-hidden style={styles.numbers}>
        {columns.map((_, at) => (
          <Text key={at} variant="small" strong centered style={place}>
            {at + 1}
          </Text>
        ))}
      </Row>
      <ShowMore items={down} first={rowsAtFirst}>
        {(shown) =>
          shown.map((title, row) => (
            <Column key={row} gap="xs">
              <Text variant="small" numberOfLines={6}>
                {title}
              </Text>
              <Row wrap gap="xs">
                {columns.map((column, at) => {
                  const value = ratings[row]?.[at];
                  const rating = value && { value, suggested: false };
                  const label = `${column}: ${describeRating(rating)}`;
                  return <RatingCell key={at} rating={rating} label={label} style={place} />;
                })}
              </Row>
            </Column>
          ))
        }
      </ShowMore>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { justifyContent: 'space-between' },
  counts: { flexGrow: 1, flexBasis: 180 },
  numbers: { marginBottom: -space.sm },
});
