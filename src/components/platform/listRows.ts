/** A phone's list unmounts the rows that are far from view. */
export const KEEPS_PASSED_ROWS: boolean = false;
