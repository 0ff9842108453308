import { echoesAnExample } from './examples';
import { saysTheSame, tidy } from './wording';
import type { Attempt } from './writer';

/** How much bolder the model gets after a try that added nothing. */
const BOLDER = 0.25;
const MAX_TEMPERATURE = 1.2;
const MAX_MISSES = 4;

/** One draft under way. */
export interface Run {
  description: string;
  temperature: number;
  /** Aborts when time is short, and whatever can be done without should be. */
  hurry: AbortSignal;
  signal: AbortSignal;
}

export interface Gathering {
  next: (attempt: Attempt) => Promise<string[]>;
  min: number;
  wanted: number;
  maxLength: number;
  /** What a line must not merely repeat. */
  known?: string[];
  /** A further reason to refuse a line, given those kept. */
  refuses?: (kept: string[], line: string) => boolean;
  onKept?: (kept: string[]) => void;
}

/** The answer, unless time runs short first. */
export async function ifTimeAllows<T>(
  { hurry, signal }: Run,
  ask: (signal: AbortSignal) => Promise<T>,
): Promise<T | undefined> {
  try {
    return await ask(hurry);
  } catch (error) {
    if (hurry.aborted && !signal.aborted) return undefined;
    throw error;
  }
}

/** Asks for lines until there are enough that are new. It may end with fewer than `min`. */
export async function gather(run: Run, gathering: Gathering): Promise<string[]> {
  const { next, min, wanted, maxLength, known = [], refuses, onKept } = gathering;
  const kept: string[] = [];
  const isNew = (line: string): boolean =>
    /^["“¿¡]?[\p{L}\p{N}]/u.test(line) &&
    /\p{L}/u.test(line) &&
    !echoesAnExample(line, run.description) &&
    !refuses?.(kept, line) &&
    ![...known, ...kept].some((other) => saysTheSame(other, line));

  let refused: string[] = [];
  let misses = 0;
  while (kept.length < wanted && misses < MAX_MISSES) {
    const temperature = Math.min(MAX_TEMPERATURE, run.temperature + BOLDER * refused.length);
    const ask = (signal: AbortSignal): Promise<string[]> =>
      next({ signal, kept: [...kept], refused, temperature });
    const answer = await (kept.length < min ? ask(run.signal) : ifTimeAllows(run, ask));
    if (!answer?.length) break;
    const lines = answer.map((each) => tidy(each, maxLength));
    const before = kept.length;
    for (const line of lines) {
      if (kept.length < wanted && isNew(line)) kept.push(line);
    }
    const missed = kept.length === before;
    misses += Number(missed);
    refused = missed ? [...refused, ...lines] : [];
    onKept?.([...kept]);
  }
  return kept;
}
