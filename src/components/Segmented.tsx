import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ChoiceProps } from './choice';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { makeStyles, radius, size, space } from './theme';

/** A few short choices in one bar. `label` names the group to screen readers only. */
export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
  testID,
}: ChoiceProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} testID={testID} style={styles.bar}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            testID={option.testID}
            style={[styles.segment, chosen && styles.chosen]}
          >
            <Text variant="small" strong centered tone={chosen ? 'text' : 'muted'}>
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: space.xxs,
    borderRadius: radius.md,
    backgroundColor: colors.sunken,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: size.target,
    paddingHorizontal: 6,
    borderRadius: radius.md - space.xxs,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chosen: { backgroundColor: colors.surface, borderColor: colors.outline },
}));
