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
