import { MAX_BRANCHES, type Board } from './schema';

// A count alone can't tell a copy that is ahead from two that have both changed. So each copy that
// may go its own way starts a branch, and revisions are compared only along shared branches.
type Lineage = Pick<Board, 'revision' | 'branches'>;

/** What a change makes of them. A format 1 board may have copies elsewhere, so it branches. */
export function nextRevision({ revision, branches }: Lineage, newId: () => string): Lineage {
  if (revision === undefined) return { revision: 1, branches: [{ id: newId(), from: 0 }] };
  return { revision: revision + 1, branches };
}

/** The branches on which something was changed. */
export function usedBranches({ revision = 0, branches }: Lineage): Board['branches'] {
  const used = branches?.filter(({ from }) => from < revision);
  return used?.length ? used : undefined;
}

/** Without a revision, or with no room for another branch, a copy's past is not on record. */
function isTraceable(copy: Lineage): boolean {
  return copy.revision !== undefined && (usedBranches(copy)?.length ?? 0) < MAX_BRANCHES;
}

/** The board as an import stores it. */
export function branched(board: Board, newId: () => string): Board {
  if (!isTraceable(board)) return board;
  const branch = { id: newId(), from: board.revision ?? 0 };
  return { ...board, branches: [...(usedBranches(board) ?? []), branch] };
}

/** Whether `later` has been through every change that `earlier` has. */
function includes(later: Lineage, earlier: Lineage): boolean {
  const [path = [], start = []] = [usedBranches(later), usedBranches(earlier)];
  const lastShared = path[start.length]?.from ?? later.revision ?? 0;
  return start.every(({ id }, at) => path[at]?.id === id) && (earlier.revision ?? 0) <= lastShared;
}

export type Newer = 'first' | 'second' | 'bothChanged' | 'unknown';

/** Which of two differing copies of a board grew out of the other. No clock is asked. */
export function newerOf(first: Lineage, second: Lineage): Newer {
  if (!isTraceable(first) || !isTraceable(second)) return 'unknown';
  if (includes(first, second)) return includes(second, first) ? 'unknown' : 'first';
  return includes(second, first) ? 'second' : 'bothChanged';
}
