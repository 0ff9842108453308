import type { Board, Evidence, Hypothesis } from '@/features/domain/schema';
import { firstIfToggled } from '@/features/domain/whatIf';
import { listOf, quoted } from '@/utils/text';

const MOST_NAMED = 3;

/** "“A” would lead", "“A” and “B” would tie", "there would be no leader". */
export function describeFirst(first: Hypothesis[], would: string = 'would'): string {
  if (first.length === 0) return `there ${would} be no leader`;
  if (first.length > MOST_NAMED) return `${first.length} ${would} tie`;
  const names = listOf(first.map(({ title }) => quoted(title)));
  return `${names} ${would} ${first.length > 1 ? 'tie' : 'lead'}`;
}

/** "With it, “A” would lead" of evidence that is set aside, or "Without it, …", where that differs. */
export function describeWhatIf(board: Board, { id, setAside }: Evidence): string | undefined {
  const first = firstIfToggled(board, id);
  return first && `${setAside ? 'With' : 'Without'} it, ${describeFirst(first)}`;
}
