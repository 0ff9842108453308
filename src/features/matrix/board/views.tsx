import List from 'lucide-react-native/icons/list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { create } from 'zustand';

import { Icon } from '@/components/Icon';
import { Segmented } from '@/components/Segmented';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { size, space } from '@/components/theme';
import { useCramped } from '@/components/useCramped';
import { useWords } from '@/features/vocabulary/useWords';

type BoardView = 'hypothesis' | 'evidence';

/** Each board reopens in the view that it was left in, until the app closes. */
const useViews = create<Record<string, BoardView>>(() => ({}));

export function useView(boardId: string): BoardView {
  return useViews((views) => views[boardId] ?? 'hypothesis');
}

export function ViewSwitch({ boardId }: { boardId: string }): ReactNode {
  const words = useWords();
  const options = (['hypothesis', 'evidence'] as const).map((value) => ({
    value,
    label: `By ${words[value]}`,
    testID: `view-by-${value}`,
  }));
  return (
    <Segmented
      label="View"
      options={options}
      value={useView(boardId)}
      onChange={(view) => useViews.setState({ [boardId]: view })}
    />
  );
}

/** The way out of the grid, which has no room to spare for the whole switch. */
export function ViewLink({ boardId }: { boardId: string }): ReactNode {
  const label = `By ${useWords().evidence}`;
  const cramped = useCramped();
  return (
    <Tappable
      testID="view-by-evidence"
      aria-label={label}
      onPress={() => useViews.setState({ [boardId]: 'evidence' })}
      style={styles.link}
    >
      {cramped ? (
        <Icon icon={List} tone="accent" />
      ) : (
        <Text variant="small" tone="accent" strong>
          {label}
        </Text>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minWidth: size.target,
    minHeight: size.target,
    paddingStart: space.md,
  },
});
