import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { lookForModel } from './modelFile';

/** On each visit, since a browser can evict the file and another tab can change it. */
export function useLookForModel(): void {
  useFocusEffect(useCallback(() => void lookForModel(), []));
}
