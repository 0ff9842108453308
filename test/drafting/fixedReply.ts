export const SITUATION =
  'My sourdough has stopped rising. The starter smells of vinegar. The kitchen is cold at night. I changed to a new flour. The oven is new. What is going on?';

// Both of these are self-contained, since browser tests send their source.

/** The line with which a well-behaved model continues a prompt. */
export function fixedText(prompt: string): string {
  const hypothesis = /\n- (.*) \($/.exec(prompt)?.[1];
  if (hypothesis) return `${/\w{4,}/.exec(hypothesis) ?? hypothesis})`;
  const draft = prompt.slice(prompt.lastIndexOf('assistant\n'));
  const label = draft.slice(draft.lastIndexOf('\n') + 1);
  if (label === 'Question:') return ' Why is the sourdough flat?';
  if (label === 'To check:') {
    const checks = [' Is the pay higher?', ' Is the team growing?', ' How long is the commute?'];
    return checks[draft.split('To check:').length - 2] ?? '';
  }
  const lines = draft.includes('\nActions')
    ? [' Go', ' Stay put', ' Ask around', ' Wait a year']
    : [
        ' The starter has died',
        ' The kitchen slows it',
        ' Rye flour drinks more',
        ' The oven leaks',
      ];
  return lines[parseInt(label) - 1] ?? '';
}

/** Its odds. A fact counts for a hypothesis that shares a word with it, or against if a denial. */
export function fixedOdds(prompt: string): { token: string; probability: number }[] {
  const sure = (token: string) => [{ token, probability: 0.9 }];
  if (prompt.endsWith('" is')) return sure(/decide[^"]*" is$/.test(prompt) ? ' the' : ' a');
  if (!/, so we can.*$/.test(prompt)) return [];
  const lines = prompt.slice(prompt.lastIndexOf('assistant\n')).split('\n');
  const [fact = '', ending] = lines.pop()?.toLowerCase().split(', so we can') ?? [];
  const related = lines.find(
    (line) =>
      line.startsWith('- ') &&
      line
        .toLowerCase()
        .match(/\w{4,}|\w{3}(?= \()/g)
        ?.some((word) => fact.includes(word)),
  );
  if (!related) return sure(' say');
  if (ending) return sure(related.slice(related.lastIndexOf('(') + 1));
  if (/\b(?:no|not|nothing|is new|is fine)\b/.test(fact)) return sure(' rule');
  return [...sure(' suspect'), ...sure(' favor')];
}
