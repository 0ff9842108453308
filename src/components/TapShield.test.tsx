import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { shieldLastTap } from './platform/lastTap';
import { TapShield } from './TapShield';

test('the spot just tapped is covered once something arrives there, and only briefly', () => {
  jest.useFakeTimers();
  render(
    <TapShield>
      <View testID="button" />
    </TapShield>,
  );
  fireEvent(screen.getByTestId('button'), 'touchEnd', { nativeEvent: { pageX: 100, pageY: 700 } });
  expect(screen.queryByTestId('tap-shield')).toBeNull();

  act(shieldLastTap);
  expect(screen.getByTestId('tap-shield')).toHaveStyle({ left: 76, top: 676, width: 48 });

  act(() => jest.advanceTimersByTime(300));
  act(shieldLastTap);
  expect(screen.queryByTestId('tap-shield')).toBeNull();
});
