import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say something that is not on screen. */
export function announce(text: string): void {
  AccessibilityInfo.announceForAccessibility(text);
}

/** For text that is on screen in a live region, which only a browser speaks by itself. */
export function announceOnPhone(text: string): void {
  announce(text);
}
