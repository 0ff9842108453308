import { router, type Href } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import type { Board } from '@/features/domain/schema';
import { putBoards } from '@/features/store/boards';
import { deleteEverything } from '@/features/store/journal';

/** Starts the app on a phone that holds just these boards, and goes from home to `href`. */
export async function openWith(boards: Board[], href: Href) {
  // The presets start at double text size, where the matrix folds its buttons into a menu.
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  const app = renderRouter('./src/app');
  await screen.findByRole('button', { name: 'New board' });
  await act(deleteEverything);
  await act(() => putBoards(boards));
  await act(async () => router.navigate(href));
  return app;
}
