/** A browser's Back leaves the page, as people expect it to. */
export function useAndroidBack(_handler: (() => void) | undefined): void {}
