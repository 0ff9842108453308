import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { List } from '@/components/list/List';
import { SearchField } from '@/components/SearchField';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { size, space } from '@/components/theme';
import { useWords } from '@/features/vocabulary/useWords';
import { formatCount, plural } from '@/utils/text';

import { LeadLine } from '../board/LeadLine';
import { ViewSwitch } from '../board/views';
import { inRun, type Matrix } from '../matrixStore';
import { EvidenceCard } from './EvidenceCard';
import { Legend } from './Legend';
import { listEvidence, tellingOrder } from './listEvidence';

/** A board with this much evidence gets a search field. */
const SEARCH_FROM = 10;

interface ByEvidenceProps {
  matrix: Matrix;
  title: ReactNode;
  readOnly: boolean;
}

/** The board read the other way: each piece of evidence in full, with its ratings beneath. */
export function ByEvidence({ matrix, title, readOnly }: ByEvidenceProps): ReactNode {
  const words = useWords();
  const evidence = useStore(matrix, ({ board }) => board.evidence);
  const width = Math.min(useWindowDimensions().width, size.column) - 2 * space.lg;
  const [typed, setTyped] = useState('');
  // Sorted when asked for, so that a card stays under the thumb while it is rated or set aside.
  const [order, setOrder] = useState<string[]>();
  const sort = (): void => setOrder(tellingOrder(matrix.getState().board));
  const searchable = evidence.length >= SEARCH_FROM || typed !== '';
  const items = listEvidence(evidence, order, typed);
  const all = plural(evidence.length, words.piece, words.pieces);

  return (
    <List
      items={items}
      renderItem={({ item, column }) => (
        <EvidenceCard {...{ matrix, column, width, readOnly }} evidence={item} />
      )}
      header={
        <View style={styles.header}>
          {title}
          <ViewSwitch boardId={matrix.boardId} />
          <View>
            <LeadLine matrix={matrix} />
            <Legend matrix={matrix} />
          </View>
          {searchable && (
            <SearchField label={`Search ${words.allEvidence}`} onChangeText={setTyped} />
          )}
          <Row wrap style={styles.order}>
            <Text variant="small" tone="muted" strong level={3} style={styles.count}>
              {typed.trim() ? `${formatCount(items.length)} of ${all}` : all}
            </Text>
            {order && <SortAgain matrix={matrix} order={order} onPress={sort} />}
            <Button
              testID="evidence-order"
              label={order ? 'Most telling first' : 'In the order added'}
              icon={ArrowDownUp}
              variant="quiet"
              compact
              onPress={order ? () => setOrder(undefined) : sort}
            />
          </Row>
        </View>
      }
      empty={<Text tone="muted">Nothing here has all of those words. Try fewer.</Text>}
    />
  );
}

interface SortAgainProps {
  matrix: Matrix;
  order: string[];
  onPress: () => void;
}

/** Shown once ratings have changed what is most telling. */
function SortAgain({ matrix, order, onPress }: SortAgainProps): ReactNode {
  const board = useStore(matrix, (state) => (inRun(state) ? undefined : state.board));
  const outdated = board && tellingOrder(board).join() !== order.join();
  return outdated && <Button label="Sort again" variant="quiet" compact onPress={onPress} />;
}

const styles = StyleSheet.create({
  header: { gap: space.sm },
  order: { columnGap: 0, rowGap: 0, marginVertical: -space.sm, marginEnd: -9 },
  count: { flexGrow: 1 },
});
