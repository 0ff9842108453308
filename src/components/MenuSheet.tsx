import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Action } from './Button';
import { ListRow, type ListRowProps } from './ListRow';
import { BaseSheet } from './sheet/BaseSheet';

export type MenuAction = Action & Pick<ListRowProps, 'detail' | 'danger' | 'disabledReason'>;

interface MenuSheetProps {
  title: string;
  actions: readonly MenuAction[];
  /** Also called just before the chosen action, which may then open another sheet. */
  onClose: () => void;
  /** Leaves closing to the actions. */
  staysOpen?: boolean;
  testID?: string;
}

export function MenuSheet({ actions, staysOpen, ...sheet }: MenuSheetProps): ReactNode {
  return (
    <BaseSheet {...sheet}>
      <View>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            {...action}
            trailing={null}
            onPress={() => {
              if (!staysOpen) sheet.onClose();
              return action.onPress();
            }}
          />
        ))}
      </View>
    </BaseSheet>
  );
}
