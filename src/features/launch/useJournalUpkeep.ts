import { useEffect } from 'react';

import { showToast } from '@/components/toast';
import { onFailure } from '@/features/store/failures';
import { checkpoint } from '@/features/store/journal';
import { useJournalState } from '@/features/store/state';
import { say, wordsFor } from '@/features/vocabulary/words';
import { onBackground } from '@/utils/lifecycle';

function toastFailure(message: string): void {
  showToast(say(wordsFor(useJournalState.getState().settings.plainEnglish), message), 'error');
}

/** What an open journal needs for as long as the app runs. */
export function useJournalUpkeep(): void {
  useEffect(() => onFailure(toastFailure), []);
  useEffect(() => onBackground(() => void checkpoint()), []);
}
