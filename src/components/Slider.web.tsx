import type { CSSProperties, ReactNode, SyntheticEvent } from 'react';

import type { RangeInputProps } from './platform/types';

export function Slider({
  label,
  value,
  onChange,
  min,
  max,
  step,
  valueText,
  testID,
}: RangeInputProps): ReactNode {
  const choose = (event: SyntheticEvent<HTMLInputElement>): void =>
    onChange(event.currentTarget.valueAsNumber);
  const filled = (100 * ((value ?? min) - min)) / (max - min);
  return (
    <input
      type="range"
      className="range"
      aria-label={label}
      aria-valuetext={valueText}
      data-testid={testID}
      data-unset={value === undefined}
      min={min}
      max={max}
      step={step}
      value={value ?? (min + max) / 2}
      // Not `onChange`, which React skips when the value equals the resting one.
      onInput={choose}
      onChange={choose}
      // Pressing the resting thumb changes nothing, yet chooses the middle. A touch sends no click.
      onPointerUp={choose}
      onClick={choose}
      onKeyDown={(event) => {
        if (event.key === 'Enter' || event.key === ' ') choose(event);
      }}
      style={{ '--filled': `${filled}%` } as CSSProperties}
    />
  );
}
