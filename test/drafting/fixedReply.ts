export const SITUATION =
  'My sourdough has stopped rising. The starter smells of vinegar. The kitchen is cold at night. I changed to a new flour. The oven is new. What is going on?';

/** A well-behaved model's reply to a grammar. Self-contained, since browser tests send its source. */
export function fixedReply(grammar: string): string {
  const lines = (lead: string, items: string[]) => items.map((item) => lead + item).join('\n');
  if (grammar.includes('"Question: "')) return 'Question: Why is the sourdough flat?';
  if (grammar.includes('"Maybe "')) {
    return lines('Maybe ', [
      'the yeast has died',
      'it proves too briefly',
      'rye absorbs more water',
      'chlorine is to blame',
    ]);
  }
  if (grammar.includes('"It is best to "'))
    return lines('It is best to ', ['go', 'stay put', 'ask around']);
  if (grammar.includes('"Check whether "')) {
    return lines('Check whether ', [
      'the pay is higher',
      'the team is growing',
      'the commute is short',
    ]);
  }
  if (grammar.includes('from-0')) return '2 3 4 5';
  return grammar.includes('"causes"') ? 'causes' : 'supports';
}

// Both of these are self-contained, since browser tests send their source.

/** The line with which a well-behaved model continues a prompt. */
export function fixedText(prompt: string): string {
  const draft = prompt.slice(prompt.lastIndexOf('Note:'));
  const label = draft.slice(draft.lastIndexOf('\n') + 1);
  if (label === 'Question:') return ' Why is the sourdough flat?';
  if (label === 'To check:') {
    const checks = [' Is the pay higher?', ' Is the team growing?', ' How long is the commute?'];
    return checks[draft.split('To check:').length - 2] ?? '';
  }
  const lines = draft.includes('\nOptions:')
    ? [' Go', ' Stay put', ' Ask around', ' Wait a year']
    : [
        ' The starter has died',
        ' The kitchen slows it',
        ' Rye flour drinks more',
        ' The oven leaks',
      ];
  return lines[parseInt(label) - 1] ?? ' one, two, three, four';
}

/** Its odds. A fact counts for a hypothesis that shares a word with it, or against if a denial. */
export function fixedOdds(prompt: string): { token: string; probability: number }[] {
  const sure = (token: string) => [{ token, probability: 0.9 }];
  if (prompt.endsWith('" is')) return sure(/decide[^"]*" is$/.test(prompt) ? ' the' : ' a');
  const [, hypothesis = '', fact = ''] = /Could it be that (.*)\nA: (.*), so$/.exec(prompt) ?? [];
  const words = hypothesis.toLowerCase().match(/\w{4,}/g) ?? [];
  if (!words.some((word) => fact.toLowerCase().includes(word))) return sure(' who');
  return sure(/\b(?:no|not|is new)\b/.test(fact) ? ' no' : ' yes');
}
