import type { Board } from '@/features/domain/schema';

const FINDING = {
  purpose: 'Find out what is true',
  purposeDetail: 'Weigh rival explanations, then see which one held.',
  /** Above a hypothesis while one of its cells is rated. */
  suppose: 'Suppose this is true',
  /** Above the evidence while one of its cells is rated. */
  howWell: 'How well does this fit?',

  aHypothesis: 'One thing that could be true',
  lookFor: 'Something that you would expect to see if it were false',
  falsifierPrompt: 'What would prove it wrong?',
  wrongIf: 'Wrong if',
  saidWrongIf: 'You said that this would prove it wrong',
  anyFalsified: 'Has anything proved it wrong?',
  falsified: 'You have seen what would prove this wrong',

  /** Follows "Which hypothesis". */
  doYouConclude: 'do you conclude?',
  supposeWrong: 'Suppose this proved false',
  imagineWrong: 'Imagine that in a year you turn out to be wrong',
  howLikely: 'How likely is it that this turns out true?',
  surelyNot: 'Surely false',
  surely: 'Surely true',
  /** Leads a frequency: "True 7 times in 10". */
  holds: 'True',
  likelierNot: 'more likely false',
  /** Follows a confidence: "70% sure". */
  sure: 'sure',
  concluded: 'Concluded',
  youConcluded: 'You concluded',

  didIt: 'Did it turn out true?',
  itDid: 'It turned out true',
  itDidNot: 'It turned out false',
  /** Follows a count: "3 of 5 came true". */
  cameTrue: 'came true',
  /** Follows "Which hypothesis". */
  wasTrue: 'was true?',
  /** The answer that puts the truth off the board. */
  offBoard: 'None of these',
  noAnswer: 'Not sure',
  truth: 'What was true',
  /** Marks one hypothesis. */
  theTruth: 'Turned out true',
  againstTruth: 'What counted against the truth',
};

export type KindWords = typeof FINDING;

const CHOICE: KindWords = {
  purpose: 'Choose what to do',
  purposeDetail: 'Weigh your options, then see whether yours worked out.',
  suppose: 'Suppose you choose this',
  howWell: 'Does this count for it or against it?',

  aHypothesis: 'One thing that you could do',
  lookFor: 'Something that would make you regret choosing it',
  falsifierPrompt: 'What would make it the wrong choice?',
  wrongIf: 'The wrong choice if',
  saidWrongIf: 'You said that this would make it the wrong choice',
  anyFalsified: 'Has anything made it the wrong choice?',
  falsified: 'You have seen what would make this the wrong choice',

  doYouConclude: 'do you choose?',
  supposeWrong: 'Suppose this did not work out',
  imagineWrong: 'Imagine that in a year it has gone wrong',
  howLikely: 'How likely is it to work out?',
  surelyNot: 'Surely not',
  surely: 'Surely will',
  holds: 'Works out',
  likelierNot: 'more likely not',
  sure: 'that it works out',
  concluded: 'Chosen',
  youConcluded: 'You chose',

  didIt: 'Did it work out?',
  itDid: 'It worked out',
  itDidNot: 'It did not work out',
  cameTrue: 'worked out',
  wasTrue: 'would have been better?',
  // Here "None of these" could as well mean that no option was better.
  offBoard: 'Something not on the board',
  noAnswer: 'None, or not sure',
  truth: 'What would have been better',
  theTruth: 'Better in hindsight',
  againstTruth: 'What counted against the better choice',
};

/** The words that differ between finding out what is true and choosing what to do. */
export function kindWords(kind: Board['kind']): KindWords {
  return kind === 'choice' ? CHOICE : FINDING;
}
