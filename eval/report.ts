import { RATING_MARKS } from '@/features/vocabulary/ratingMarks';

import { isValid, summarise, type Result } from './measures';

export function printJson({ draft, seconds, tokens }: Result): void {
  console.log(
    JSON.stringify({
      ok: isValid(draft),
      seconds: Number(seconds.toFixed(2)),
      tokens,
      hypotheses: draft?.hypotheses ?? [],
      evidence: draft?.evidence.map(({ title }) => title) ?? [],
      ratings: draft?.ratings ?? [],
    }),
  );
}

/** Whether hypotheses are rivals, and evidence makes sense, can only be judged by reading. */
export function printDraft(method: string, { case: { id }, draft, seconds, tokens }: Result): void {
  console.log(`\n${id ?? 'Case'} · ${method} · ${tokens} tokens · ${seconds.toFixed(1)} s`);
  if (!draft) return;
  console.log(`  ${draft.title}`);
  draft.hypotheses.forEach((title, row) => {
    const cells = draft.ratings[row]?.map((value) => (value ? RATING_MARKS[value].glyph : '·'));
    console.log(`  H ${title}  [${cells?.join(' ')}]`);
  });
  for (const { title } of draft.evidence) console.log(`  E ${title}`);
}

export function printTables(byMethod: Map<string, Result[]>): void {
  const halves = new Set([...byMethod.values()].flat().map((result) => result.case.half));
  for (const half of halves) {
    const table: Record<string, Record<string, string>> = {};
    for (const [method, results] of byMethod) {
      const figures = summarise(results.filter((result) => result.case.half === half));
      for (const [measure, value] of Object.entries(figures))
        (table[measure] ??= {})[method] = value;
    }
    console.log(`\n${half ? `The ${half} half` : 'All cases'}`);
    console.table(table);
  }
}
