export const INDEX_KEY = 'boards';
export const TEMPLATES_KEY = 'templates';
export const SETTINGS_KEY = 'settings';

/** Followed by a board's id: the whole board. */
export const BOARD = 'hypotheses:';
/** Followed by a number: one page of the index's long texts. */
export const TEXTS = 'texts:';
/** Followed by a board's id: the index may be behind that board. */
export const DIRTY = 'dirty:';
/** Followed by a form's name and owner: text typed but not saved. */
export const UNSAVED = 'draft:';
/** Followed by a time and the original key: a record that could not be read. */
export const QUARANTINE = 'setAside:';

/** What follows `prefix` in each key that has it. */
export function namesUnder(prefix: string, keys: string[]): string[] {
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}
