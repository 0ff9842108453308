import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';

export function tapFeedback(): void {
  // A device with no haptic engine rejects, and the tap has still worked.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
