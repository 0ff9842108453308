import type { ReactNode } from 'react';

import { Labelled } from './Labelled';
import { rowStyle } from './ListRow';
import { SwitchMark } from './platform/SwitchMark';
import { Tappable } from './Tappable';

interface ToggleProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
  /** Disables the switch and shows why in place of `detail`. */
  disabledReason?: string;
  testID?: string;
}

export function Toggle({
  label,
  detail,
  value,
  onChange,
  disabledReason,
  testID,
}: ToggleProps): ReactNode {
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      disabled={Boolean(disabledReason)}
      onPress={() => onChange(!value)}
      testID={testID}
      style={rowStyle}
    >
      <Labelled
        label={label}
        detail={disabledReason ?? detail}
        tone={disabledReason ? 'muted' : 'text'}
      />
      <SwitchMark on={value} />
    </Tappable>
  );
}
