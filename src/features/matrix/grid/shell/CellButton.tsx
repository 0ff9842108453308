import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MarkGlyph, useMarkBox } from '@/components/ScaleMark';
import { Tappable } from '@/components/Tappable';
import { makeStyles, radius, size } from '@/components/theme';

import type { CellButtonProps } from './types';

export function CellButton(props: CellButtonProps): ReactNode {
  const { mark, ringed, label, onPress, testID, children } = props;
  const styles = useStyles();
  const box = useMarkBox(mark);
  return (
    <Tappable testID={testID} aria-label={label} onPress={onPress} style={[box, styles.cell]}>
      {mark && <MarkGlyph mark={mark} />}
      {children}
      {ringed && <View style={[styles.ring, !mark && styles.overBorder]} />}
    </Tappable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // From a basis of nothing, an unrated cell's border would make it wider than a rated one.
  cell: { flexGrow: 1, flexBasis: size.target },
  ring: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderRadius: radius.sm,
    borderColor: colors.accent,
  },
  overBorder: { inset: -1 },
}));
