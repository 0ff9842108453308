import { z } from 'zod';

import { compareDays, type Day } from '@/utils/days';
import { foldText } from '@/utils/text';

import { BOARD_STATUSES, hypothesisOf, statusOf } from './board';
import { isDue } from './checkInDates';
import { firstCallOf, followsMatrix, whereTruthLay } from './hindsight';
import { outcomeSchema, type Board } from './schema';
import { standingOf } from './standing';

// Summaries come from checked boards and thousands are read at launch, so only types are checked.
export const boardSummarySchema = z.object({
  id: z.string(),
  title: z.string(),
  status: z.enum(BOARD_STATUSES),
  createdAt: z.string(),
  updatedAt: z.string(),
  kind: z.literal('choice').optional(),
  /** A call was withdrawn by Reopen, whether or not another has replaced it. */
  reopened: z.literal(true).optional(),
  /** The title of the concluded hypothesis, or of an open board's sole leader. */
  leader: z.string().optional(),
  tied: z.boolean(),
  /** The suggestions to review, where they keep a leader from being named. */
  toReview: z.number().optional(),
  /** The title, question and hypotheses, folded for search. */
  searchText: z.string(),
  forecast: z
    .object({
      confidence: z.number(),
      checkInDate: z.string(),
      postponed: z.boolean(),
      concludedAt: z.string(),
      outcome: outcomeSchema.optional(),
      resolvedAt: z.string().optional(),
      /** Whether it names the leader. Absent where the matrix had none. */
      followed: z.boolean().optional(),
      /** Where the truth lay after a miss, if the person said. */
      truth: z.enum(['offBoard', 'ruledOut', 'rival']).optional(),
      /** Where there are earlier calls. It has no `hit` until the outcome settles it. */
      firstCall: z.object({ confidence: z.number(), hit: z.boolean().optional() }).optional(),
    })
    .optional(),
});

/** All that home, search, reminders and calibration need, so that none of them reads a matrix. */
export type BoardSummary = z.infer<typeof boardSummarySchema>;
export type ForecastSummary = BoardSummary & Required<Pick<BoardSummary, 'forecast'>>;

export function summarise(board: Board): BoardSummary {
  const { id, title, question, createdAt, updatedAt, hypotheses, conclusion } = board;
  const standing = conclusion
    ? ({ state: 'leader', leader: hypothesisOf(board, conclusion.hypothesisId) } as const)
    : standingOf(board);
  return {
    id,
    title,
    status: statusOf(board),
    createdAt,
    updatedAt,
    kind: board.kind,
    reopened: board.earlierCalls?.length || board.lastPreMortem ? true : undefined,
    leader: standing.state === 'leader' ? standing.leader.title : undefined,
    tied: standing.state === 'tied',
    toReview: standing.state === 'toReview' ? standing.suggestions : undefined,
    searchText: foldText([title, question, ...hypotheses.map((each) => each.title)].join('\n')),
    forecast: conclusion && {
      confidence: conclusion.confidence,
      checkInDate: conclusion.checkInDate,
      postponed: conclusion.firstCheckInDate !== undefined,
      concludedAt: conclusion.concludedAt,
      outcome: conclusion.outcome,
      resolvedAt: conclusion.resolvedAt,
      followed: followsMatrix(board),
      truth: whereTruthLay(board),
      firstCall: firstCallOf(board),
    },
  };
}

/** Concluded boards with no outcome yet, the soonest check-in first. */
export function awaitingCheckIn(summaries: BoardSummary[]): ForecastSummary[] {
  return summaries
    .filter((summary): summary is ForecastSummary => summary.status === 'concluded')
    .sort((a, b) => compareDays(a.forecast.checkInDate, b.forecast.checkInDate));
}

export function dueBoards(summaries: BoardSummary[], today: Day): ForecastSummary[] {
  return awaitingCheckIn(summaries).filter(({ forecast }) => isDue(forecast, today));
}
