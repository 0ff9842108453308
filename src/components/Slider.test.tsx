import { fireEvent, render, screen } from '@testing-library/react-native';

import { Slider } from './Slider';

test.each([
  [undefined, 'increment', 55],
  [70, 'decrement', 65],
  [100, 'increment', 100],
  [0, 'decrement', 0],
])('a screen reader moves %s by one %s to %i', (value, actionName, expected) => {
  const onChange = jest.fn();
  render(
    <Slider
      label="Confidence"
      valueText="As spoken"
      min={0}
      max={100}
      step={5}
      {...{ value, onChange }}
    />,
  );
  const slider = screen.getByRole('adjustable', {
    name: 'Confidence',
    value: { text: 'As spoken' },
  });
  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName } });
  expect(onChange.mock.calls).toEqual([[expected]]);
});
