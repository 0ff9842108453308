import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { useTextScale } from '@/components/platform/textSize';
import { Sheet } from '@/components/Sheet';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { makeStyles, space } from '@/components/theme';
import type { Rating } from '@/features/domain/ratings';
import { describeRating } from '@/features/vocabulary/describeRating';
import { useWords } from '@/features/vocabulary/useWords';

import { RatingTile } from '../rating/RatingTile';
import type { BoardSheetProps, OpenSheet } from '../sheets';
import { leadLine } from './leadLine';
import { reasonsFor, type ReasonGroup } from './reasons';

const TILE_WIDTH = 40;
const SHOWN_AT_FIRST = 5;
const SHOWN_ON_ASKING = 50;

export function WhySheet({ board, open, onClose }: BoardSheetProps): ReactNode {
  const words = useWords();
  return (
    <Sheet title="Why this ranking?" onClose={onClose}>
      <Text>{leadLine(board, words)}</Text>
      <Text variant="small" tone="muted">
        {`The ${words.hypothesis} with the fewest refutations leads, and support only breaks ties. A strong rating counts twice.`}
      </Text>
      {reasonsFor(board, words).map((group) => (
        <Group key={group.title} {...group} open={open} />
      ))}
    </Sheet>
  );
}

function Group({ title, note, reasons, open }: ReasonGroup & { open: OpenSheet }): ReactNode {
  const styles = useStyles();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const more = Math.min(SHOWN_ON_ASKING, reasons.length - shown);
  return (
    <Column role="group" aria-label={title} gap="xxs" style={styles.group}>
      <Text variant="heading" tone="accent" level={3}>
        {title}
      </Text>
      {note && (
        <Text variant="small" tone="muted">
          {note}
        </Text>
      )}
      {reasons.slice(0, shown).map(({ label, detail, pair, leadsTo }, index) => (
        <ListRow
          key={index}
          label={label}
          detail={detail}
          trailing={pair && <Pair ratings={pair} />}
          accessibilityLabel={
            pair && `${label}. ${detail}: ${pair.map(describeRating).join(' versus ')}`
          }
          onPress={() => open(leadsTo)}
        />
      ))}
      {more > 0 && (
        <Button
          label={`Show ${more} more`}
          variant="quiet"
          compact
          onPress={() => setShown(shown + more)}
        />
      )}
    </Column>
  );
}

function Pair({ ratings }: { ratings: (Rating | undefined)[] }): ReactNode {
  const styles = useStyles();
  const width = TILE_WIDTH * useTextScale();
  return (
    <Row gap="xs">
      {ratings.map((rating, index) => (
        <View key={index} style={[styles.tile, { width }]}>
          <RatingTile rating={rating} />
        </View>
      ))}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tile: { height: 36 },
  group: { paddingTop: space.md, borderTopWidth: 1, borderColor: colors.line },
}));
