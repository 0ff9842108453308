import type { Call } from '@/features/domain/calibration';
import { conclude, reopen, resolve, type OutcomeInput } from '@/features/domain/conclusion';
import { ruleOut } from '@/features/domain/hypotheses';
import type { Board } from '@/features/domain/schema';
import { addDays, dayOf } from '@/utils/days';

import { ARGUMENT, boardOf, concluded, daysAfter, NOW } from './builders';

/** `count` calls at one confidence, of which the first `hits` came true. */
export function callsAt(confidence: number, count: number, hits: number): Call[] {
  return Array.from({ length: count }, (_, index) => ({ confidence, hit: index < hits }));
}

/** `recordOf('40: 0 of 6; 60: 2 of 9')`: at each confidence, how many of how many came true. */
export function recordOf(text: string): Call[] {
  return [...text.matchAll(/(\d+): (\d+) of (\d+)/g)].flatMap(([, confidence, hits, count]) =>
    callsAt(Number(confidence), Number(count), Number(hits)),
  );
}

/**
 * FiveThirtyEight's forecasts of 450 WNBA games, from its checking-our-work-data repository
 * (https://github.com/fivethirtyeight/checking-our-work-data), licensed CC BY 4.0. Changed here by
 * rounding each forecast to a step of 5 and counting them.
 */
export const WNBA_FORECASTS: Call[] = [
  callsAt(15, 4, 0),
  callsAt(20, 6, 2),
  callsAt(25, 8, 2),
  callsAt(30, 14, 1),
  callsAt(35, 20, 3),
  callsAt(40, 20, 6),
  callsAt(45, 33, 15),
  callsAt(50, 30, 14),
  callsAt(55, 40, 21),
  callsAt(60, 48, 26),
  callsAt(65, 50, 34),
  callsAt(70, 61, 30),
  callsAt(75, 30, 20),
  callsAt(80, 40, 30),
  callsAt(85, 31, 25),
  callsAt(90, 13, 13),
  callsAt(95, 2, 2),
].flat();

/** A resolved board for each call, "Call 1" onward, a day apart and the last resolved at `NOW`. */
export function resolvedBoards(calls: Call[]): Board[] {
  return calls.map(({ confidence, hit }, index) =>
    concluded(boardOf({ Yes: '+', No: '-' }, { title: `Call ${index + 1}` }), {
      confidence,
      outcome: hit ? 'right' : 'wrong',
      at: daysAfter(NOW, index - calls.length - 29),
    }),
  );
}

function idOf(board: Board, title: string): string {
  return board.hypotheses.find((each) => each.title === title)?.id ?? title;
}

/** Makes each call in turn, as `[title, confidence]`, reopening between them. */
export function called(board: Board, calls: [string, number][], at = NOW): Board {
  return calls.reduce((before, [title, confidence]) => {
    const input = {
      hypothesisId: idOf(board, title),
      preMortem: ARGUMENT,
      confidence,
      checkInDate: addDays(dayOf(at), 30),
      despiteFalsifier: true,
    };
    return conclude(before.conclusion ? reopen(before, at) : before, input, at);
  }, board);
}

/** `truth` is a hypothesis's title, or `none`. */
export function checkedIn(board: Board, outcome: OutcomeInput['outcome'], truth?: string): Board {
  const trueHypothesis = truth && idOf(board, truth);
  const at = daysAfter(new Date(board.conclusion?.concludedAt ?? NOW), 30);
  return resolve(board, { outcome, trueHypothesis }, at);
}

const YEAR = recordOf('55: 1 of 2; 65: 3 of 5; 70: 7 of 8; 80: 5 of 8; 90: 1 of 5');
const RIVALS = { 'Demand fell': '+ ++ 0', 'The price put them off': '- + 0', 'A fault': '-- - +' };

/** The nth miss of the year: six override the leader, four miss the board and two were ruled out. */
function plantedMiss(board: Board, confidence: number, n: number, at: Date): Board {
  const doubted = ruleOut(board, idOf(board, 'A fault'), ARGUMENT, at);
  const call = called(
    doubted,
    [[n < 6 ? 'The price put them off' : 'Demand fell', confidence]],
    at,
  );
  const truth = n < 3 ? 'Demand fell' : n < 7 ? 'none' : n < 9 ? 'A fault' : undefined;
  const missed = checkedIn(call, 'wrong', truth);
  const outcomeNote = `What happened in miss ${n + 1}.`;
  return resolve(missed, { ...missed.conclusion, outcome: 'wrong', outcomeNote }, at);
}

/**
 * 30 decisions, "Decision 1" onward, with habits planted: sure calls that miss, overrides that
 * always do, truths left off the board or ruled out, and two first calls that were wrong.
 */
export function plantedYear(): Board[] {
  const start = (index: number): [Board, Date] => [
    boardOf(RIVALS, { title: `Decision ${index + 1}` }),
    daysAfter(NOW, 11 * index - 360),
  ];
  let misses = 0;
  const scored = YEAR.map(({ confidence, hit }, index) => {
    const [board, at] = start(index);
    if (!hit) return plantedMiss(board, confidence, misses++, at);
    const first: [string, number][] = index < 3 ? [['The price put them off', 85]] : [];
    return checkedIn(called(board, [...first, ['Demand fell', confidence]], at), 'right');
  });
  const unscored = (index: number): Board => {
    const [board, at] = start(index);
    return called(board, [['Demand fell', 70]], at);
  };
  return [...scored, checkedIn(unscored(28), 'unclear'), reopen(unscored(29), NOW)];
}
