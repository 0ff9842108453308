import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Animated, Dimensions } from 'react-native';

import { putBoards } from '@/features/store/boards';
import { generateBoard, seededRandom } from '@test/generate';

const SCREEN = { width: 390, height: 844 };
const ROW_HEIGHT = 100;
const COLUMN_PITCH = 70;

const layout = (y: number, height: number) => ({
  nativeEvent: { layout: { x: 0, y, width: SCREEN.width, height } },
});
const offset = (x: number, y: number) => ({ nativeEvent: { contentOffset: { x, y } } });

test('on a phone, headings follow one native-driven scroll and only nearby cells are mounted', async () => {
  Dimensions.set({ window: { ...SCREEN, scale: 3, fontScale: 1 } });
  const driveByEvent = jest.spyOn(Animated, 'event');
  const board = generateBoard(seededRandom(1), 30, 300, 0);
  renderRouter('./src/app');
  await screen.findByRole('button', { name: 'New board' });
  await act(() => putBoards([board]));
  fireEvent.press(await screen.findByTestId(`board-${board.id}`));

  const across = await screen.findByTestId('matrix-rows');
  const down = screen.getByTestId('matrix');
  const rowIds = () =>
    screen
      .getAllByTestId(/^hypothesis-/)
      .map(({ props }) => props.testID.replace('hypothesis-', ''));
  const rows = rowIds();
  const cell = (row: number, column: number) =>
    screen.queryByTestId(`cell-${rows[row]}-${board.evidence[column]!.id}`);
  expect(rows).toHaveLength(30);
  expect(cell(0, 0)).toBeOnTheScreen();

  act(() => {
    fireEvent(down, 'layout', layout(0, 700));
    fireEvent(across, 'layout', layout(200, 30 * ROW_HEIGHT));
    rows.forEach((id, row) =>
      fireEvent(screen.getByTestId(`row-${id}`), 'layout', layout(row * ROW_HEIGHT, ROW_HEIGHT)),
    );
  });
  fireEvent.scroll(down, offset(0, 200 + 20 * ROW_HEIGHT));
  fireEvent.scroll(across, offset(100 * COLUMN_PITCH, 0));
  expect([cell(20, 100), cell(26, 105)]).not.toContain(null);
  expect([cell(0, 100), cell(20, 0)]).toEqual([null, null]);
  expect(screen.getAllByTestId(/^cell-/).length).toBeLessThan(120);

  // Jest has no native side, so the test moves the value that the native driver was given.
  const [mapping, config] = driveByEvent.mock.lastCall!;
  expect(config?.useNativeDriver).toBe(true);
  const [{ nativeEvent }] = mapping as unknown as [
    { nativeEvent: { contentOffset: { x: Animated.Value } } },
  ];
  act(() => nativeEvent.contentOffset.x.setValue(500));
  await act(async () => fireEvent.press(cell(20, 100)!));
  await act(async () => fireEvent.press(screen.getByTestId('rate-strongFor')));
  expect(screen.getByTestId('column-headings')).toHaveStyle({ transform: [{ translateX: -500 }] });
  expect(screen.getByTestId(`pinned-${rows[20]}`)).toHaveStyle({
    transform: [{ translateX: 500 }],
  });
  expect(rowIds()[0]).toBe(rows[20]);
});
