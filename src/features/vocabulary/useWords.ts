import { useSetting } from '@/features/store/settings';

import { wordsFor, type Words } from './words';

export function useWords(): Words {
  return wordsFor(useSetting('plainEnglish'));
}
