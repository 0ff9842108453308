import type { Board } from '@/features/domain/schema';

const FINDING = {
  purpose: 'Find out what is true',
  suppose: 'Suppose this is true',
  howLikely: 'How likely is it that this turns out true?',
  didIt: 'Did it turn out true?',
};

export type KindWords = typeof FINDING;

const CHOICE: KindWords = {
  purpose: 'Choose what to do',
  suppose: 'Suppose you choose this',
  howLikely: 'How likely is it to work out?',
  didIt: 'Did it work out?',
};

/** The words that differ between finding out what is true and choosing what to do. */
export function kindWords(kind: Board['kind']): KindWords {
  return kind === 'choice' ? CHOICE : FINDING;
}
