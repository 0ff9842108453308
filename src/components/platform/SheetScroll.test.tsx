import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView, TextInput, View } from 'react-native';

import { SheetScroll } from './SheetScroll';

jest.mock('@gorhom/bottom-sheet', () => ({
  BottomSheetScrollView: jest.requireActual('react-native').ScrollView,
  useBottomSheetInternal: () => ({ animatedLayoutState: { get: () => ({ footerHeight: 80 }) } }),
}));

const placed = (top: number, bottom: number) => ({
  getBoundingClientRect: () => ({ top, bottom }),
});

// The keyboard has left 100 to 500 of the screen to a sheet that is scrolled down by 50.
test.each([
  ['under the keyboard', 700, true, [[{ y: 362 }]]],
  ['under the buttons', 450, true, [[{ y: 112 }]]],
  ['in view', 300, true, []],
  ['in another sheet', 700, false, []],
])('a focused field that is %s', (_, bottom, inside, scrolls) => {
  jest.useFakeTimers();
  const field = placed(bottom - 48, bottom);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field as never);
  Object.assign(View.prototype, placed(50, 2000), { contains: () => inside });
  const { getNativeScrollRef, scrollTo } = jest.mocked(ScrollView.prototype);
  getNativeScrollRef.mockReturnValue(placed(100, 500) as never);
  scrollTo.mockClear();

  render(<SheetScroll>{null}</SheetScroll>);
  fireEvent(screen.root, 'layout');
  fireEvent(screen.root, 'layout');
  jest.runAllTimers();
  expect(scrollTo.mock.calls).toEqual(scrolls);
});
