import { setHours } from 'date-fns/setHours';

import { reminderIdOf } from '@/features/domain/conclusion';
import { awaitingCheckIn, type BoardSummary } from '@/features/domain/summary';
import { dateOf } from '@/utils/days';

const FIRING_HOUR = 9;
/** iOS drops pending notifications beyond this many. */
const MOST_PENDING = 64;

export interface Reminder {
  id: string;
  boardId: string;
  /** Milliseconds since the epoch. */
  firesAt: number;
}

export interface Plan {
  /** What should be scheduled, the soonest first. */
  upcoming: Reminder[];
  /** Those whose time has come and whose check-in is still to do. */
  fired: Reminder[];
}

export function planReminders(summaries: BoardSummary[], now: number): Plan {
  const all = awaitingCheckIn(summaries).map(({ id, forecast }) => ({
    id: reminderIdOf(id),
    boardId: id,
    firesAt: setHours(dateOf(forecast.checkInDate), FIRING_HOUR).getTime(),
  }));
  return {
    upcoming: all.filter(({ firesAt }) => firesAt > now).slice(0, MOST_PENDING),
    fired: all.filter(({ firesAt }) => firesAt <= now),
  };
}
