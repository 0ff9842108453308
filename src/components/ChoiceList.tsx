import type { LucideIcon } from 'lucide-react-native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import type { ChoiceProps, Option } from './choice';
import { Icon } from './Icon';
import { Labelled } from './Labelled';
import { rowStyle } from './ListRow';
import { Column } from './Stack';
import { Tappable } from './Tappable';
import { makeStyles, radius } from './theme';

export interface Choice<Value extends string> extends Option<Value> {
  detail?: string;
  /** Takes the place of the radio mark. */
  icon?: LucideIcon;
  disabled?: boolean;
}

/** Radio buttons as cards. `label` names the group to screen readers only. */
export function ChoiceList<Value extends string>({
  label,
  options,
  value,
  onChange,
  testID,
}: ChoiceProps<Value, Choice<Value>>): ReactNode {
  const styles = useStyles();
  return (
    <Column role="radiogroup" aria-label={label} gap="sm" testID={testID}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            testID={option.testID}
            style={[rowStyle, styles.choice, chosen && styles.chosen]}
          >
            <Icon
              icon={option.icon ?? (chosen ? CircleCheck : Circle)}
              tone={chosen ? 'accent' : 'muted'}
            />
            <Labelled
              label={option.label}
              detail={option.detail}
              tone={option.disabled ? 'muted' : 'text'}
            />
          </Tappable>
        );
      })}
    </Column>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  choice: {
    paddingHorizontal: 14,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  // A thicker edge too, so that colour is not the only sign.
  chosen: {
    borderColor: colors.accent,
    backgroundColor: colors.accentSoft,
    boxShadow: `inset 0 0 0 1px ${colors.accent}`,
  },
}));
