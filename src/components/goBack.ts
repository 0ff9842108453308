import { router } from 'expo-router';

/** Leaves the screen. One opened from a link or a reload has no history, so it goes home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
