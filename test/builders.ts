import { conclude, resolve } from '@/features/domain/conclusion';
import type { RatingValue } from '@/features/domain/ratings';
import type { Board, Outcome } from '@/features/domain/schema';
import { textsOf, type BoardTexts } from '@/features/domain/search';
import { boardFromSeed, type BoardSeed } from '@/features/domain/seed';
import { summarise } from '@/features/domain/summary';
import type { Template } from '@/features/domain/template';
import { encode } from '@/features/store/repository/format';
import { encodeIndex } from '@/features/store/repository/indexFormat';
import { BOARD, INDEX_KEY, SETTINGS_KEY, TEMPLATES_KEY } from '@/features/store/repository/keys';
import type { Settings } from '@/features/store/repository/settingsSchema';
import { pageKeyOf } from '@/features/store/repository/textPages';
import { addDays, dayOf } from '@/utils/days';

export const NOW = new Date('2026-06-01T12:00:00.000Z');
export const ARGUMENT = 'I leaned on what was easiest to find out.';

/** Counts days of 24 hours, so that a fixture is the same in every time zone. */
export function daysAfter(instant: Date, days: number): Date {
  return new Date(instant.getTime() + days * 86_400_000);
}

let lastId = 0;
export function testId(): string {
  return `00000000-0000-4000-8000-${String(++lastId).padStart(12, '0')}`;
}

const SIGNS: Record<string, RatingValue | null> = {
  '--': 'strongAgainst',
  '-': 'against',
  '0': 'neutral',
  '+': 'for',
  '++': 'strongFor',
  na: 'na',
  '.': null,
};

/** `boardOf({ H1: '+ . --', H2: '0 na ++' })`: a row for each title, with evidence E1, E2, … */
export function boardOf(rows: Record<string, string>, seed: Partial<BoardSeed> = {}): Board {
  const ratings = Object.values(rows).map((row) =>
    (row.match(/\S+/g) ?? []).map((sign) => SIGNS[sign] ?? null),
  );
  const columns = Math.max(0, ...ratings.map((row) => row.length));
  return boardFromSeed(
    {
      title: 'A hard call',
      hypotheses: Object.keys(rows).map((title) => ({ title })),
      evidence: Array.from({ length: columns }, (_, column) => ({ title: `E${column + 1}` })),
      ratings,
      ...seed,
    },
    'blank',
    { now: NOW, newId: testId },
  );
}

interface Forecast {
  confidence?: number;
  /** When it was concluded. The check-in, and the outcome if given, follow 30 days later. */
  at?: Date;
  outcome?: Outcome;
}

/** Concludes on the board's first hypothesis. */
export function concluded(
  board: Board,
  { confidence = 80, at = NOW, outcome }: Forecast = {},
): Board {
  const input = {
    hypothesisId: board.hypotheses[0]?.id ?? '',
    preMortem: ARGUMENT,
    confidence,
    checkInDate: addDays(dayOf(at), 30),
    despiteFalsifier: true,
  };
  const awaiting = conclude(board, input, at);
  if (!outcome) return awaiting;
  return resolve(awaiting, { outcome }, daysAfter(at, 30));
}

export interface JournalContents {
  boards?: Board[];
  templates?: Template[];
  settings?: Partial<Settings>;
}

/** The keys and values that the app would have stored for this journal. */
export function storedRecords({
  boards = [],
  templates = [],
  settings = {},
}: JournalContents): [string, string][] {
  const pages = new Map<string, BoardTexts[]>();
  for (const board of boards) {
    const key = pageKeyOf(board.id);
    pages.set(key, [...(pages.get(key) ?? []), textsOf(board)]);
  }
  return [
    ...[...pages].map(([key, texts]): [string, string] => [key, encodeIndex(texts)]),
    ...boards.map((board): [string, string] => [BOARD + board.id, encode(board)]),
    [INDEX_KEY, encodeIndex(boards.map(summarise))],
    [TEMPLATES_KEY, encode(templates)],
    [SETTINGS_KEY, encode(settings)],
  ];
}
