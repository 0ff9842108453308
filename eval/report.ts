import { RATING_MARKS } from '@/features/vocabulary/ratingMarks';

import { isValid, summarise, type Result } from './measures';

export function printJson(result: Result): void {
  const { board, seconds, tokens } = result;
  console.log(
    JSON.stringify({
      ok: isValid(result),
      seconds: Number(seconds.toFixed(2)),
      tokens,
      hypotheses: board?.hypotheses ?? [],
      evidence: board?.evidence ?? [],
      ratings: board?.ratings ?? [],
    }),
  );
}

/** Whether hypotheses are rivals, and evidence makes sense, can only be judged by reading. */
export function printBoard(method: string, { case: { id }, board, seconds, tokens }: Result): void {
  console.log(`\n${id ?? 'Case'} · ${method} · ${tokens} tokens · ${seconds.toFixed(1)} s`);
  if (!board) return;
  console.log(`  ${board.title}`);
  board.hypotheses.forEach((title, row) => {
    const cells = board.ratings[row]?.map((value) => (value ? RATING_MARKS[value].glyph : '·'));
    console.log(`  H ${title}  [${cells?.join(' ')}]`);
  });
  for (const title of board.evidence) console.log(`  E ${title}`);
}

export function printTables(byMethod: Map<string, Result[]>): void {
  const halves = new Set([...byMethod.values()].flat().map((result) => result.case.half));
  for (const half of halves) {
    const table: Record<string, Record<string, string>> = {};
    for (const [method, results] of byMethod) {
      const figures = summarise(results.filter((result) => result.case.half === half));
      for (const [measure, value] of Object.entries(figures)) {
        if (value) (table[measure] ??= {})[method] = value;
      }
    }
    console.log(`\n${half ? `The ${half} half` : 'All cases'}`);
    console.table(table);
  }
}
