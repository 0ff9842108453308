import { summarise, type BoardSummary } from '@/features/domain/summary';
import { dateOf } from '@/utils/days';
import { boardOf, concluded, testId } from '@test/builders';

import { exportRecordOf, isExportDue, OFFERS } from './exportDue';

const at = (day: string) => dateOf(day).toISOString();
const board = boardOf({ H1: '+', H2: '-' });
const changed = (day: string, made = day) =>
  summarise({ ...board, createdAt: at(made), updatedAt: at(day) });
const decided = (day: string) =>
  summarise({ ...concluded(board, { at: dateOf(day) }), createdAt: at(day), updatedAt: at(day) });
const kept = (day: string, ...summaries: BoardSummary[]) => ({
  keptExport: exportRecordOf({ summaries, templates: [] }, at(day)),
});
const dismissed = (day: string, offer = OFFERS.regular) => ({ dismissed: { [offer]: at(day) } });
const [january, july, nextYear] = ['2026-01-01', '2026-07-01', '2027-06-01'];

test.each([
  ['an empty journal', [], kept(january, changed(january)), false],
  ['a change 29 days old', [changed('2026-06-02')], {}, false],
  ['a change 30 days old', [changed('2026-06-01'), changed(july)], {}, true],
  ['a board 29 days old, changed today', [changed(july, '2026-06-02')], {}, false],
  ['a board 30 days old, changed today', [changed(july, '2026-06-01')], {}, true],
  ['the first conclusion', [decided(july)], {}, true],
  ['the first conclusion, after an export', [decided(july)], kept(july, changed(july)), true],
  [
    'the first conclusion, dismissed',
    [decided(july)],
    dismissed(july, OFFERS.firstConclusion),
    false,
  ],
  ['a second conclusion', [decided(january), decided(july)], kept(july, decided(january)), false],
  ['no change since an old export', [decided(january)], kept(january, decided(january)), false],
  [
    'a change since an export 29 days ago',
    [changed(july)],
    kept('2026-06-02', changed(january)),
    false,
  ],
  [
    'a change since an export 30 days ago',
    [changed(july)],
    kept('2026-06-01', changed(january)),
    true,
  ],
  [
    'a new change, and an old export that was not kept',
    [changed(july)],
    { lastExportAt: at(january) },
    true,
  ],
  ['an old change, dismissed 29 days ago', [changed(january)], dismissed('2026-06-02'), false],
  ['an old change, dismissed 30 days ago', [changed(january)], dismissed('2026-06-01'), true],
  [
    'a change since an export by a fast clock',
    [changed(july)],
    kept(nextYear, changed(nextYear)),
    true,
  ],
  [
    'no change since an export by a fast clock',
    [decided(nextYear)],
    kept(nextYear, decided(nextYear)),
    false,
  ],
  [
    'a change by a slow clock since an export',
    [changed('2020-01-01')],
    kept(january, changed(january)),
    true,
  ],
  ['an old change, dismissed by a fast clock', [changed(january)], dismissed(nextYear), true],
  [
    'a conclusion by a fast clock, exported since',
    [decided(nextYear)],
    kept(july, decided(nextYear)),
    false,
  ],
])('on 1 July, with %s', (_name, summaries, settings, due) => {
  expect(isExportDue({ summaries, templates: [] }, { dismissed: {}, ...settings }, july)).toBe(due);
});

const template = {
  id: testId(),
  name: 'Outage',
  hypotheses: [{ title: 'A' }],
  createdAt: at(january),
};

test.each([
  ['never exported', undefined, true],
  ['added since an old export', [], true],
  ['renamed since', [{ ...template, name: 'Incident' }], true],
  ['as it was exported', [template], false],
])('a template alone, %s', (_name, templates, due) => {
  const keptExport = templates && exportRecordOf({ summaries: [], templates }, at(january));
  const contents = { summaries: [], templates: [template] };
  expect(isExportDue(contents, { dismissed: {}, keptExport }, july)).toBe(due);
});
