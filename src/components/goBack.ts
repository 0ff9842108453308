import { router, type Href } from 'expo-router';

/** Leaves the screen. One opened from a link or a reload has no history, so it goes home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function goHome(): void {
  router.dismissTo('/');
}

/** Opens a screen so that Back from it goes home, not through the steps that led to it. */
export function startFromHome(href: Href): void {
  goHome();
  router.push(href);
}
