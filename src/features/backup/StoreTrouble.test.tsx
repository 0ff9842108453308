import { act, fireEvent, render, renderHook, screen, within } from '@testing-library/react-native';

import { deleteBoard, putBoards, readBoards } from '@/features/store/boards';
import { checkpoint } from '@/features/store/journal';
import { dismissNotice } from '@/features/store/settings';
import { useBoard } from '@/features/store/useBoard';
import { boardOf, NOW } from '@test/builders';
import { PhoneDisk } from '@test/phoneDisk';

import { StoreTrouble } from './StoreTrouble';

const [first, second] = [boardOf({}), boardOf({})];

let disk: PhoneDisk;
async function damage({ id }: { id: string }) {
  jest.advanceTimersByTime(1);
  disk.main.set(`hypotheses:${id}`, 'garbled');
  await readBoards([id]);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  disk = new PhoneDisk({ boards: [first, second] });
  await disk.launch();
  await damage(first);
  await putBoards([first]);
});
afterEach(() => jest.useRealTimers());

test('a dismissed notice returns for a further record, though the count is as it was', async () => {
  await dismissNotice('troubles:1');
  render(<StoreTrouble />);
  expect(screen.queryByTestId('store-trouble')).toBeNull();
  await act(() => deleteBoard(first.id));
  await act(() => damage(second));
  expect(screen.getByText("Some data can't be read")).toBeOnTheScreen();
});

test('a dismissed notice stays away when one of its records is deleted', async () => {
  await damage(second);
  await dismissNotice('troubles:2');
  await deleteBoard(first.id);
  render(<StoreTrouble />);
  expect(screen.queryByTestId('store-trouble')).toBeNull();
});

test('a dismissed restore notice stays away when home draws it anew', async () => {
  await checkpoint();
  disk.main.clear();
  await disk.launch();
  render(<StoreTrouble />);
  fireEvent.press(within(screen.getByTestId('store-restored')).getByRole('button'));
  render(<StoreTrouble />);
  expect(screen.queryByTestId('store-restored')).toBeNull();
});

test('a restored board is not called unreadable while it loads', async () => {
  const { result } = renderHook(() => useBoard(first.id));
  expect(result.current).toBe('loading');
  await act(async () => {});
  expect(result.current).toBe('present');
});
