import fc from 'fast-check';

import { boardOf, testId } from '@test/builders';

import { branched, newerOf, nextRevision } from './revisions';
import { boardSchema, MAX_BRANCHES, type Board } from './schema';

const changed = (board: Board, times = 1): Board =>
  times ? changed({ ...board, ...nextRevision(board, testId) }, times - 1) : board;
const imported = (board: Board) => branched(board, testId);
const versionOne = { ...boardOf({}), revision: undefined };
const original = { ...versionOne, revision: 10 };

test.each([
  ['one that went on', changed(original), original, 'first'],
  ['one that went on elsewhere', original, changed(imported(original)), 'second'],
  ['two that went on', changed(original, 5), changed(imported(original), 2), 'bothChanged'],
  ['two from one format 1 board', changed(versionOne, 5), changed(versionOne, 2), 'bothChanged'],
  ['a format 1 copy', changed(versionOne), versionOne, 'unknown'],
  ['a file edited by hand', imported(original), { ...original, title: 'Other' }, 'unknown'],
])('%s', (_name, first, second, newer) => {
  expect(newerOf(first, second)).toBe(newer);
});

test('a board that is passed around without end stays valid, and is then not compared', () => {
  let board: Board = original;
  for (let trip = 0; trip < MAX_BRANCHES + 5; trip++) board = changed(imported(board));
  expect(boardSchema.parse(board).branches).toHaveLength(MAX_BRANCHES);
  expect(newerOf(changed(board, 2), changed(imported(board)))).toBe('unknown');
});

test('however three devices edit and swap copies, the newer one holds every change of the other', () => {
  const steps = fc.array(fc.tuple(fc.nat(2), fc.option(fc.nat(), { freq: 2 })), { maxLength: 25 });
  fc.assert(
    fc.property(steps, (actions) => {
      const start = { board: original as Board, changes: [] as number[] };
      const devices = [start, ...[1, 2].map(() => ({ ...start, board: imported(original) }))];
      const copies = [start];
      actions.forEach(([device, file], change) => {
        const { board, changes } = file === null ? devices[device] : copies[file % copies.length];
        devices[device] =
          file === null
            ? { board: changed(board), changes: [...changes, change] }
            : { board: imported(board), changes };
        copies.push(devices[device]);
      });
      for (const first of devices) {
        for (const second of copies) {
          const ahead = first.changes.some((change) => !second.changes.includes(change));
          const behind = second.changes.some((change) => !first.changes.includes(change));
          const truth = ahead ? (behind ? 'bothChanged' : 'first') : behind ? 'second' : 'unknown';
          expect(newerOf(first.board, second.board)).toBe(truth);
        }
      }
    }),
  );
});
