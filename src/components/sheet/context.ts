import { createContext, type ReactNode } from 'react';

interface SheetState {
  content: ReactNode;
  requestClose: () => void;
}

/** Set only inside a sheet. */
export const SheetContext = createContext<SheetState | null>(null);
