import { router } from 'expo-router';

/** Returns to the board if it is beneath this screen, or else takes this screen's place. */
export function showBoard(id: string): void {
  router.dismissTo(`/board/${id}`);
}
