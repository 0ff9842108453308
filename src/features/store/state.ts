import { create } from 'zustand';

import type { BoardSummary } from '@/features/domain/summary';
import type { Template } from '@/features/domain/template';

import type { History } from './history';
import type { Trouble } from './repository/records';
import { DEFAULT_SETTINGS, type Settings } from './repository/settingsSchema';

export interface JournalState {
  settings: Settings;
  templates: Template[];
  /** The latest updated first. Taps on a matrix leave it alone: see `useSummaries`. */
  summaries: BoardSummary[];
  /** The boards in use, by id. */
  loaded: Record<string, History | undefined>;
  /** Records that were quarantined, or that a newer version wrote. */
  troubles: Trouble[];
  /** How many records the safety copy restored at this launch. */
  restored: number;
  /** The browser has refused to keep the journal safe from eviction. */
  evictable: boolean;
  /** The browser has cleared the journal's storage. `summaries` lists what is still in memory. */
  erased: boolean;
}

/** What the screens show. Read it anywhere; only the store's actions set it. */
export const useJournalState = create<JournalState>(() => ({
  settings: DEFAULT_SETTINGS,
  templates: [],
  summaries: [],
  loaded: {},
  troubles: [],
  restored: 0,
  evictable: false,
  erased: false,
}));
