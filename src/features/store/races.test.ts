import { boardOf, concluded } from '@test/builders';
import { PhoneDisk } from '@test/phoneDisk';

import { renameBoard } from '@/features/domain/board';
import { setPriors } from '@/features/domain/priors';

import { deleteBoard, duplicateBoard, putBoards, readBoards } from './boards';
import { editOnceSaved, editAtOnce } from './edits';
import { checkpoint, deleteEverything, journal } from './journal';
import { loadBoard } from './loadedBoards';
import { updateSettings } from './settings';
import { useJournalState } from './state';
import { saveAsTemplate } from './templates';

const state = useJournalState.getState;
const board = boardOf({ A: '+', B: '-' }, { title: 'Secret plan' });
const closed = concluded(boardOf({ A: '+', B: '-' }));
const { id } = board;
const edit = () => editAtOnce(id, (each) => setPriors(each, [0.75, 0.25]));

type Action = () => unknown;

/**
 * Starts `second` at every moment of `first` in turn, with the board in memory and without. Each
 * time it gives `check` what the running app held, then what the next launch finds.
 */
async function interleave(first: Action, second: Action, check: (disk: PhoneDisk) => unknown) {
  for (const loaded of [true, false]) {
    for (let delay = 0, overlapped = true; overlapped; delay++) {
      const disk = new PhoneDisk({ boards: [board, closed] });
      await disk.launch();
      await editOnceSaved(id, (each) => renameBoard(each, 'Secret plans'));
      if (!loaded) await loadBoard(closed.id);

      const running = Promise.resolve(first()).then(() => (overlapped = false));
      for (let tick = 0; tick < delay; tick++) await Promise.resolve();
      const overlaps = overlapped;
      await Promise.all([running, second()]);
      overlapped = overlaps;

      for (const [each, history] of Object.entries(state().loaded)) {
        expect([history.board]).toEqual(await readBoards([each]));
      }
      await check(disk);
      await disk.launch();
      await check(disk);
    }
  }
}

async function inEitherOrder(a: Action, b: Action, check: (disk: PhoneDisk) => unknown) {
  await interleave(a, b, check);
  await interleave(b, a, check);
}

function expectNoTrace(disk: PhoneDisk) {
  expect(JSON.stringify([[...disk.main], [...disk.copy], state()])).not.toMatch(/secret/i);
}

const WRITERS: [string, Action][] = [
  ['an edit', edit],
  ['a checkpoint', checkpoint],
];

test.each(WRITERS)('%s never brings back a board that is being deleted', (_, writer) =>
  inEitherOrder(() => deleteBoard(id), writer, expectNoTrace),
);

test.each([...WRITERS, ['a duplicate', () => duplicateBoard(id)]])(
  '%s leaves nothing behind Delete all',
  (_, writer) => inEitherOrder(deleteEverything, writer, expectNoTrace),
);

test.each<[string, Action]>([
  ['an import', () => putBoards([board])],
  ['a template', () => saveAsTemplate(board, 'Secret')],
  [
    'unsaved text',
    () =>
      journal().unsaved.keep({ name: 'description', owner: 'none' }, { text: { typed: 'Secret' } }),
  ],
])('%s under way leaves nothing behind Delete all', (_, writer) =>
  interleave(writer, deleteEverything, expectNoTrace),
);

test('a setting changed during Delete all brings no other back', async () => {
  await new PhoneDisk({ settings: { plainEnglish: true } }).launch();
  await Promise.all([deleteEverything(), updateSettings({ strictBayes: true })]);
  expect(state().settings.plainEnglish).toBe(false);
});

test('a board that is opened while an import replaces it shows the imported one', () =>
  inEitherOrder(
    () => loadBoard(id),
    () => putBoards([{ ...board, title: 'Imported' }]),
    async () => expect((await loadBoard(id)).latest.board.title).toBe('Imported'),
  ));
