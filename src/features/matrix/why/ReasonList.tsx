import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { useTextScale } from '@/components/platform/textSize';
import { ShowMore } from '@/components/ShowMore';
import { Column, Row } from '@/components/Stack';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { makeStyles, radius, size, space } from '@/components/theme';
import { RatingCell } from '@/features/ratings/RatingCell';
import { cellHeight } from '@/features/ratings/useCellDrawing';

import type { MatrixSheet } from '../sheets';
import type { Reason, ReasonGroup } from './reason';

const SHOWN_AT_FIRST = 5;
/** With less width than this at the usual text size, a statement's tiles go beneath it. */
const STATEMENT_WIDTH = 120;

interface ReasonListProps {
  group: ReasonGroup;
  onOpen: (sheet: MatrixSheet) => void;
}

export function ReasonList({ group, onOpen }: ReasonListProps): ReactNode {
  const styles = useStyles();
  const { title, reasons, whole } = group;
  const note = reasons.length > 0 ? group.note : group.whenEmpty;
  if (reasons.length === 0 && !note) return null;
  const draw = (shown: Reason[]): ReactNode =>
    shown.map((reason, index) => <ReasonRow key={index} reason={reason} onOpen={onOpen} />);
  return (
    <Column role="group" aria-label={title} gap="xs" style={styles.group}>
      <Text variant="heading" level={3}>
        {title}
      </Text>
      {note && (
        <Text variant="small" tone="muted">
          {note}
        </Text>
      )}
      {whole ? (
        draw(reasons)
      ) : (
        <ShowMore items={reasons} first={SHOWN_AT_FIRST}>
          {draw}
        </ShowMore>
      )}
    </Column>
  );
}

function ReasonRow({
  reason: { label, detail, tiles, leadsTo },
  onOpen,
}: Pick<ReasonListProps, 'onOpen'> & { reason: Reason }): ReactNode {
  const styles = useStyles();
  const scale = useTextScale();
  return (
    <Row wrap style={styles.row}>
      <Tappable
        onPress={() => onOpen(leadsTo)}
        style={[styles.statement, { flexBasis: STATEMENT_WIDTH * scale }]}
      >
        <View style={styles.words}>
          <Text>{label}</Text>
          {detail ? (
            <Text variant="small" tone="muted" numberOfLines={4}>
              {detail}
            </Text>
          ) : null}
        </View>
        {!tiles && <Icon icon={ChevronRight} tone="muted" size={18} />}
      </Tappable>
      {tiles && (
        <Row gap="xs">
          {tiles.map(({ leadsTo: cell, ...tile }, index) => (
            <RatingCell
              key={index}
              {...tile}
              onPress={() => onOpen(cell)}
              style={{ width: cellHeight(scale) }}
            />
          ))}
        </Row>
      )}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  group: { paddingTop: space.md, borderTopWidth: 1, borderColor: colors.line },
  row: { rowGap: 0 },
  statement: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.target,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
  },
  words: { flex: 1 },
}));
