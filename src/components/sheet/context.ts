import { createContext, type ReactNode } from 'react';

/** Asks the sheet to close. Set only inside one. */
export const SheetContext = createContext<(() => void) | null>(null);

// These two are apart from `SheetContext`, so that new content re-renders nothing else.
export const SheetContentContext = createContext<ReactNode>(null);
export const PinnedFooterContext = createContext<ReactNode>(null);
