import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { putBoards } from '@/features/store/boards';
import { boardOf } from '@test/builders';

test('on a phone, a search result has its menu and opens its board', async () => {
  const [damp, move] = ['Damp patch', 'Move to Lisbon?'].map((title) =>
    boardOf({ A: '+' }, { title }),
  );
  const router = renderRouter('./src/app');
  await screen.findByRole('button', { name: 'New board' });
  await act(() => putBoards([damp, move]));

  fireEvent.changeText(screen.getByLabelText('Search boards'), 'lis');
  expect(screen.getByTestId('search-result')).toHaveTextContent('1 board found');
  expect(screen.queryByTestId(`board-${damp.id}`)).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'Options for Move to Lisbon?' }));
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Duplicate' })));
  expect(screen.getByTestId('search-result')).toHaveTextContent('2 boards found');

  await act(async () => fireEvent.press(screen.getByTestId(`board-${move.id}`)));
  expect(router.getPathname()).toBe(`/board/${move.id}`);
});
