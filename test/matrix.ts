import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { router } from 'expo-router';
import { Dimensions } from 'react-native';

import type { Board } from '@/features/domain/schema';
import { putBoards } from '@/features/store/boards';
import { useJournalState } from '@/features/store/state';

/** Starts the app on a phone, stores a board and opens it. */
export async function openMatrix(board: Board) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  renderRouter('./src/app');
  await screen.findByRole('button', { name: 'New board' });
  await act(() => putBoards([board]));
  act(() => router.navigate(`/board/${board.id}`));
  await screen.findByRole('button', { name: 'Board options' });
}

/** Leaves a pause first, so that it is no second half of a double tap. */
export async function tapId(testID: string, pauseMs = 200) {
  act(() => jest.advanceTimersByTime(pauseMs));
  await act(async () => fireEvent.press(screen.getByTestId(testID)));
}

/** `row` is the place that the hypothesis was added in, not its rank. */
export function cellId({ hypotheses, evidence }: Board, row: number, column: number) {
  return `cell-${hypotheses[row]!.id}-${evidence[column]!.id}`;
}

export function latest({ id }: Board): Board {
  return useJournalState.getState().loaded[id]!.board;
}
