import { router } from 'expo-router';

import type { Board } from '@/features/domain/schema';

/** Returns to the board if it is beneath this screen, or else takes this screen's place. */
export function showBoard(id: string): void {
  router.dismissTo(`/board/${id}`);
}

/** Leaves the screen. One opened from a link or a reload has no history, so it goes to its board. */
export function backOrBoard(id: string): void {
  if (router.canGoBack()) router.back();
  else showBoard(id);
}

export function showRecord(id: string): void {
  router.navigate(`/board/${id}/record`);
}

/** Opens the check-in's form, which on a resolved board edits the outcome. */
export function showCheckIn({ id, conclusion }: Board): void {
  const params = conclusion?.outcome ? { id, correct: '1' } : { id };
  router.navigate({ pathname: '/board/[id]/check-in', params });
}
