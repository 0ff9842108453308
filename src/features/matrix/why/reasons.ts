import { falsifierState, isActive } from '@/features/domain/board';
import { firstPlaced, rankRows } from '@/features/domain/rank';
import { ratingAt, type Rating } from '@/features/domain/ratings';
import type { Board, Hypothesis } from '@/features/domain/schema';
import { FALSIFIER_LABELS } from '@/features/vocabulary/labels';
import type { Words } from '@/features/vocabulary/words';
import { quoted } from '@/utils/text';

import type { MatrixSheet } from '../sheets';
import { isNonDiagnostic, leadDependencies, separators, unratedColumns } from './lead';
import { listOf } from './leadLine';

interface Reason {
  label: string;
  detail?: string;
  /** The leader's rating and the runner-up's. */
  pair?: (Rating | undefined)[];
  leadsTo: MatrixSheet;
}

export interface ReasonGroup {
  title: string;
  /** What the group means, or that it is empty. */
  note?: string;
  reasons: Reason[];
}

/** Everything that "Why?" shows, each with the cell or editor that it leads to. */
export function reasonsFor(board: Board, words: Words): ReasonGroup[] {
  const active = rankRows(board)
    .map(({ hypothesis }) => hypothesis)
    .filter(isActive);
  const [leader, rival] = active;
  const leaders = firstPlaced(board);

  const about = (column: number, detail?: string, row?: Hypothesis): Reason => {
    const { id = '', title } = board.evidence[column] ?? {};
    return {
      label: `${column + 1}. ${title}`,
      detail,
      leadsTo: row
        ? { on: 'cell', cell: { hypothesisId: row.id, evidenceId: id } }
        : { on: 'evidence', id, kind: board.conclusion ? 'details' : 'edit' },
    };
  };

  const groups: ReasonGroup[] = [];
  if (leaders.length > 0 && leader && rival) {
    const [first, second] = leaders.length > 1 ? ['first', 'second'] : ['leader', 'runner-up'];
    const apart = separators(leader, rival).map(({ column, favoured }) => {
      const [side, other] = favoured === leader ? [first, rival] : [second, leader];
      const pair = [leader, rival].map(({ ratings }) => ratingAt(ratings, column));
      return { ...about(column, `Favours the ${side}`, other), pair };
    });
    const depends = leadDependencies(board).map(({ column, leaders: then }) => {
      const outcome = `${listOf(then.map(({ title }) => quoted(title)))} would ${then.length > 1 ? 'tie' : 'lead'}`;
      return about(column, `Without it, ${outcome}.`, leader);
    });
    groups.push(
      {
        title: 'What separates the top two',
        note:
          `${quoted(leader.title)} ${leaders.length > 1 ? 'is level with' : 'is ahead of'} ${quoted(rival.title)}.` +
          (apart.length > 0
            ? ' Their ratings are shown in that order.'
            : ' Nothing tells them apart yet.'),
        reasons: apart,
      },
      {
        title: 'What the lead depends on',
        note:
          depends.length > 0
            ? 'Check these first: if one is mistaken, first place changes.'
            : `Leave out any one ${words.piece} and first place stays the same.`,
        reasons: depends,
      },
    );
  }

  const optional: ReasonGroup[] = [
    {
      title: `Non-diagnostic ${words.allEvidence}`,
      note: `Worth the same to every ${words.hypothesis}, so no help in choosing.`,
      reasons: board.evidence.flatMap((_, column) =>
        isNonDiagnostic(board, column) ? about(column) : [],
      ),
    },
    {
      title: 'Unrated for the leader',
      note: 'An unrated cell refutes nothing, so gaps can flatter a lead.',
      reasons: leaders.flatMap((each) =>
        unratedColumns(each).map((column) =>
          about(column, leaders.length > 1 ? each.title : undefined, each),
        ),
      ),
    },
    { title: 'Falsifiers', reasons: active.map((each) => aboutFalsifier(board, each)) },
  ];
  return [...groups, ...optional.filter(({ reasons }) => reasons.length > 0)];
}

function aboutFalsifier(board: Board, hypothesis: Hypothesis): Reason {
  const { id, title, falsifier } = hypothesis;
  const state = falsifierState(board, hypothesis);
  const editable = state !== 'observed' && !board.conclusion;
  return {
    label: title,
    detail: FALSIFIER_LABELS[state] + (falsifier ? `: ${falsifier}` : ''),
    leadsTo: { on: 'hypothesis', id, kind: editable ? 'setFalsifier' : 'falsifier' },
  };
}
