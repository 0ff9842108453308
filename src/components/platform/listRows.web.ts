/**
 * A browser doesn't report a row that moves without resizing. FlatList would then lose its place,
 * and leave rows in view blank or mount them all.
 */
export const KEEPS_PASSED_ROWS: boolean = true;
