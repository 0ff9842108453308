import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { makeStyles, readableColumn, space } from './theme';

/** Three labels no longer fit across a small phone past this text size. */
const LARGEST_LABEL_SCALE = 1.4;

export interface Tab {
  /** The route's file name. */
  name: string;
  label: string;
  icon: LucideIcon;
}

export function TabBar({
  tabs,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { tabs: readonly Tab[] }): ReactNode {
  const styles = useStyles();
  const current = state.routes[state.index]?.name;
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.map(({ name, label, icon }) => {
          const selected = name === current;
          const tone = selected ? 'accent' : 'muted';
          return (
            <Tappable
              key={name}
              role="tab"
              aria-selected={selected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon icon={icon} tone={tone} size={22} />
              <Text
                variant="caption"
                tone={tone}
                strong={selected}
                maxFontSizeMultiplier={LARGEST_LABEL_SCALE}
              >
                {label}
              </Text>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.surface },
  tabs: { flexDirection: 'row', ...readableColumn },
  tab: { flex: 1, alignItems: 'center', gap: space.xxs, paddingVertical: 10 },
}));
