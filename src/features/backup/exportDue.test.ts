import { summarise } from '@/features/domain/summary';
import { dateOf } from '@/utils/days';
import { boardOf, concluded } from '@test/builders';

import { isExportDue } from './exportDue';

const at = (day: string) => dateOf(day).toISOString();
const board = boardOf({ H1: '+', H2: '-' });
const changedOn = (day: string) => summarise({ ...board, updatedAt: at(day) });
const concludedOn = (day: string) =>
  summarise({ ...concluded(board, { at: dateOf(day) }), updatedAt: at(day) });

test.each([
  ['an empty journal', [], {}, false],
  ['a change 29 days old', [changedOn('2026-06-02')], {}, false],
  ['a change 30 days old', [changedOn('2026-06-01'), changedOn('2026-07-01')], {}, true],
  ['the first conclusion', [concludedOn('2026-07-01')], {}, true],
  [
    'the first conclusion, after an export',
    [concludedOn('2026-07-01')],
    { exportedAt: at('2026-06-30') },
    true,
  ],
  [
    'the first conclusion, dismissed',
    [concludedOn('2026-06-29')],
    { dismissedAt: at('2026-06-30') },
    false,
  ],
  [
    'a second conclusion',
    [concludedOn('2026-06-20'), concludedOn('2026-07-01')],
    { exportedAt: at('2026-06-21') },
    false,
  ],
  [
    'no change since an old export',
    [concludedOn('2026-01-01')],
    { exportedAt: at('2026-01-02') },
    false,
  ],
  [
    'a board edited daily since an old export',
    [changedOn('2026-07-01')],
    { exportedAt: at('2026-06-01') },
    true,
  ],
  [
    'an old change, dismissed 29 days ago',
    [changedOn('2026-01-01')],
    { dismissedAt: at('2026-06-02') },
    false,
  ],
  [
    'an old change, dismissed 30 days ago',
    [changedOn('2026-01-01')],
    { dismissedAt: at('2026-06-01') },
    true,
  ],
])('on 1 July, with %s', (_name, summaries, history, due) => {
  expect(isExportDue(summaries, history, '2026-07-01')).toBe(due);
});
