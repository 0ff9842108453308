import { shallow } from 'zustand/shallow';

import { isActive } from '@/features/domain/board';
import { falsifierState, type FalsifierState } from '@/features/domain/falsifiers';
import { rankRows } from '@/features/domain/rank';
import type { Board, Hypothesis } from '@/features/domain/schema';
import { leaderOf } from '@/features/domain/standing';

/** Where a row stands and the room that it takes: all that holds still while cells are rated. */
export interface Place {
  /** A ruled-out row has none. */
  rank: number | undefined;
  tied: boolean;
  leading: boolean;
  /** Whether it has room to say how many cells are rated, how many suggested, and "One-sided". */
  roomForGaps: boolean;
  roomForSuggestions: boolean;
  roomForBias: boolean;
}

/** A hypothesis without its ratings, which each cell and figure reads for itself. */
export interface Row extends Pick<Hypothesis, 'id' | 'title' | 'steelMan'> {
  active: boolean;
  falsifier: FalsifierState;
  place: Place;
}

/** All that a `Row` takes from its hypothesis. */
const HEADING_FIELDS = ['id', 'title', 'steelMan', 'status', 'falsifier'] as const;

function placesOf(board: Board): { id: string; place: Place }[] {
  const leader = leaderOf(board);
  return rankRows(board).map(({ hypothesis, tally, rank, tied }) => ({
    id: hypothesis.id,
    place: {
      rank,
      tied,
      leading: hypothesis === leader,
      roomForGaps: tally.unrated > 0,
      roomForSuggestions: tally.suggested > 0,
      roomForBias:
        tally.oneSided || (tally.own.refutation === 0 && tally.unrated + tally.suggested > 0),
    },
  }));
}

/**
 * The rows in rank order, sharing with `before` whatever has not changed. With `holdStill` they
 * keep their places, unless Undo or a failed write has added, removed or ruled out one.
 */
export function rowsOf(board: Board, before: Row[] = [], holdStill = false): Row[] {
  const hypotheses = new Map(board.hypotheses.map((each) => [each.id, each]));
  const sameRows =
    before.length === hypotheses.size &&
    before.every(
      ({ id, active }) => hypotheses.get(id)?.status === (active ? 'active' : 'ruledOut'),
    );

  const rows = (holdStill && sameRows ? before : placesOf(board)).flatMap(({ id, place }) => {
    const hypothesis = hypotheses.get(id);
    if (!hypothesis) return [];
    const earlier = before.find((each) => each.id === id);
    const row: Row = {
      id,
      title: hypothesis.title,
      steelMan: hypothesis.steelMan,
      active: isActive(hypothesis),
      falsifier: falsifierState(board, hypothesis),
      place: earlier && shallow(earlier.place, place) ? earlier.place : place,
    };
    return earlier && shallow(earlier, row) ? earlier : row;
  });
  return shallow(rows, before) ? before : rows;
}

/** Whether two boards give the same rows but for their places, so that a tap need not remake them. */
export function sameHeadings(a: Board, b: Board): boolean {
  const same = (row: Hypothesis, other: Hypothesis | undefined): boolean =>
    row === other ||
    (other !== undefined && HEADING_FIELDS.every((field) => row[field] === other[field]));
  return (
    a.evidence === b.evidence &&
    a.hypotheses.length === b.hypotheses.length &&
    a.hypotheses.every((row, index) => same(row, b.hypotheses[index]))
  );
}
