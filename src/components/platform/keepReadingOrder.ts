/** A phone's screen reader follows the layout, whatever order a list's reused rows are in. */
export function keepReadingOrder(_list: unknown): void {}
