import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '../IconButton';
import { menuLabel } from '../menuItem';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { makeStyles, space } from '../theme';
import type { ResultRowProps } from './types';

/** One match of a search. It is shorter than a card, so that more fit above a keyboard. */
export function ResultRow(props: ResultRowProps): ReactNode {
  const { title, detail, onPress, onMenu, testID } = props;
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Tappable testID={testID} onPress={onPress} style={styles.open}>
        <Text strong>{title}</Text>
        <Text variant="small" tone="muted">
          {detail}
        </Text>
      </Tappable>
      <IconButton icon={Ellipsis} tone="muted" label={menuLabel(title)} onPress={onMenu} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', borderTopWidth: 1, borderColor: colors.line },
  open: { flex: 1, gap: space.xxs, paddingVertical: space.md },
}));
