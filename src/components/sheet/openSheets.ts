import { create } from 'zustand';

/** For each open sheet, lowest first, the function that asks it to close. */
export const useOpenSheets = create<readonly (() => void)[]>(() => []);

/** Returns the function that takes it off the list. */
export function addOpenSheet(requestClose: () => void): () => void {
  useOpenSheets.setState((open) => [...open, requestClose], true);
  return () => useOpenSheets.setState((open) => open.filter((each) => each !== requestClose), true);
}
