/** A browser has no light haptic, only a buzz. */
export function tapFeedback(): void {}
