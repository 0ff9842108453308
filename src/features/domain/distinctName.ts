import { textProblem, type TextRule } from './limits';

/** `name` with the first ending that makes it unlike all those taken. "…" makes room for it. */
export function distinctName(
  rule: TextRule,
  name: string,
  taken: string[],
  ending: (count: number) => string,
): string {
  const used = new Set(taken);
  const letters = Array.from(name);
  let stem = name;
  for (let count = 1; ; count++) {
    while (textProblem(rule, stem + ending(count)) && letters.pop() !== undefined) {
      stem = `${letters.join('').trimEnd()}…`;
    }
    if (!used.has(stem + ending(count))) return stem + ending(count);
  }
}
