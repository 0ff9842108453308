import { anyBoard, anyRandom, randomEdit } from '@test/arbitraries';
import { boardOf, concluded } from '@test/builders';
import { generateJournal, seededRandom } from '@test/generate';
import { PhoneDisk } from '@test/phoneDisk';
import fc from 'fast-check';

import { renameBoard } from '@/features/domain/board';
import { rateCell } from '@/features/domain/cells';
import { reopen } from '@/features/domain/conclusion';
import { deleteHypothesis } from '@/features/domain/hypotheses';

import { createBoard, deleteBoard, putBoards, readBoards } from './boards';
import { editOnceSaved, editAtOnce, redo, undo } from './edits';
import { onFailure } from './failures';
import { checkpoint, deleteEverything, journal, setAiAvailable } from './journal';
import { holdBoard, loadBoard } from './loadedBoards';
import { updateSettings } from './settings';
import { useJournalState } from './state';
import { deleteTemplate, saveAsTemplate } from './templates';

const state = useJournalState.getState;
const board = boardOf({ Secret: '. .', Rival: '+ .' }, { title: 'Secret plan' });
const { id } = board;
const shown = (boardId = id) => state().loaded[boardId].board;
const stored = async () => (await readBoards([id]))[0];
const rating = (column) => (each) =>
  rateCell(
    each,
    { hypothesisId: board.hypotheses[0].id, evidenceId: board.evidence[column].id },
    'for',
  );

const failures = jest.fn();
onFailure(failures);

let disk;
async function start(boards = [board]) {
  failures.mockClear();
  disk = new PhoneDisk({ boards });
  await disk.launch();
  await loadBoard(boards[0].id);
}
beforeEach(() => start());

describe('an edit', () => {
  test('shows before its write, and is there after a kill', async () => {
    const saved = editAtOnce(id, rating(0));
    const atOnce = shown();
    expect(atOnce.hypotheses[0].ratings).toBe('d.');
    expect(await saved).toBe(true);
    await disk.launch();
    expect(await stored()).toEqual(atOnce);
    expect(state().summaries).toMatchObject([{ tied: true, updatedAt: atOnce.updatedAt }]);
  });

  test('on a full disk is reported once and leaves the previous state', async () => {
    disk.fill();
    expect(await Promise.all([editAtOnce(id, rating(0)), editAtOnce(id, rating(1))])).toEqual([
      false,
      false,
    ]);
    expect(failures.mock.calls).toEqual([[expect.stringMatching("Couldn't save")]]);
    expect(state().loaded[id]).toEqual({ board, past: [], future: [] });
    disk.free();
    expect(await editAtOnce(id, rating(1))).toBe(true);
    expect((await stored()).hypotheses[0].ratings).toBe('.d');
  });

  test('that fails takes back no edit that was saved before it', async () => {
    await editAtOnce(id, rating(0));
    disk.fill();
    await editAtOnce(id, rating(1));
    expect(shown().hypotheses[0].ratings).toBe('d.');
  });

  test('whose write fails is saved by the next, which carries it', async () => {
    disk.beforeChange = jest.fn().mockImplementationOnce(() => {
      throw new Error('Busy');
    });
    expect(await Promise.all([editAtOnce(id, rating(0)), editAtOnce(id, rating(1))])).toEqual([
      true,
      true,
    ]);
    expect((await stored()).hypotheses[0].ratings).toBe('dd');
    expect(failures).not.toHaveBeenCalled();
  });

  test('writes no more in a large journal than in a small one', async () => {
    const written = [];
    for (const others of [20, 500]) {
      await start([board, ...generateJournal(seededRandom(1), others)]);
      let size = 0;
      disk.beforeChange = (key, value) => (size += key.length + (value?.length ?? 0));
      await editAtOnce(id, rating(0));
      written.push(size);
    }
    expect(written[0]).toBeGreaterThan(0);
    expect(written[1]).toBe(written[0]);
  });
});

test('a conclusion shows only once saved, and a second tap adds nothing', async () => {
  const taps = [
    editOnceSaved(id, (each) => concluded(each)),
    editOnceSaved(id, (each) => concluded(each)),
  ];
  expect(shown().conclusion).toBeUndefined();
  expect(await Promise.all(taps)).toEqual([true, false]);
  expect(state().summaries[0].status).toBe('concluded');
});

test('the latest updated board is listed first', async () => {
  const [older, newer] = ['2020', '2021'].map((year) => ({
    ...boardOf({}),
    updatedAt: `${year}-01-01T00:00:00.000Z`,
  }));
  await putBoards([newer, older]);
  await editOnceSaved(older.id, (each) => renameBoard(each, 'Touched'));
  expect(state().summaries.map((each) => each.id)).toEqual([older.id, id, newer.id]);
});

test('a board makes way for the next one loaded, unless a screen holds it', async () => {
  const [second, third] = [boardOf({}), boardOf({})];
  await putBoards([second, third]);
  const release = holdBoard(id);
  await loadBoard(second.id);
  await loadBoard(third.id);
  expect(Object.keys(state().loaded)).toEqual([id, third.id]);
  release();
});

test('an index that could not be saved is saved at the next checkpoint', async () => {
  await editOnceSaved(id, (each) => renameBoard(each, 'Renamed'));
  disk.fill();
  await checkpoint();
  disk.free();
  await checkpoint();
  expect(disk.main.get('boards')).toMatch('Renamed');
});

describe('undo', () => {
  const restamped = (each) => {
    const { revision, branches, updatedAt } = shown(each.id);
    return { ...each, revision, branches, updatedAt };
  };

  test('gives back the first board after any run of edits, and redo the last', async () => {
    const run = fc.asyncProperty(anyBoard, anyRandom, fc.nat(60), async (first, random, edits) => {
      await start([first]);
      for (let step = 0; step < edits; step++)
        await editAtOnce(first.id, randomEdit(random, shown(first.id)));
      const last = shown(first.id);
      for (let step = 0; step < edits; step++) await undo(first.id);
      expect(await readBoards([first.id])).toEqual([restamped(first)]);
      for (let step = 0; step < edits; step++) await redo(first.id);
      expect(await readBoards([first.id])).toEqual([restamped(last)]);
    });
    await fc.assert(run, { numRuns: 40 });
  });

  test('keeps a bounded number of steps, and a new edit ends redo', async () => {
    for (let step = 0; step < 120; step++)
      await editAtOnce(id, (each) => renameBoard(each, `Name ${step}`));
    await undo(id);
    await editAtOnce(id, rating(0));
    expect(state().loaded[id].past).toHaveLength(100);
    expect(state().loaded[id].future).toEqual([]);
  });

  test('still works after looking at any number of other boards', async () => {
    const others = Array.from({ length: 30 }, () => boardOf({}));
    await putBoards(others);
    await editAtOnce(id, (each) => deleteHypothesis(each, board.hypotheses[0].id));
    for (const other of others) await loadBoard(other.id);
    await undo(id);
    expect((await stored()).hypotheses).toEqual(board.hypotheses);
  });

  test('is kept for the ten boards last used, beside the one in use', async () => {
    const others = Array.from({ length: 15 }, () => boardOf({}));
    await putBoards(others);
    await editAtOnce(id, rating(0));
    for (const other of others) {
      await loadBoard(id);
      await editAtOnce(other.id, (each) => renameBoard(each, 'Touched'));
    }
    expect(Object.keys(state().loaded)).toEqual([id, ...others.slice(5).map((each) => each.id)]);
  });

  test('crosses neither Conclude nor Reopen', async () => {
    await editAtOnce(id, rating(0));
    await editOnceSaved(id, (each) => concluded(each));
    await undo(id);
    expect(shown().conclusion).toBeDefined();
    await editOnceSaved(id, reopen);
    await undo(id);
    expect(shown().conclusion).toBeUndefined();
  });
});

test('the Strict Bayes switch writes no board', async () => {
  const written = [];
  disk.beforeChange = (key, value) => value?.startsWith('{') && written.push(key);
  expect(await updateSettings({ strictBayes: true })).toBe(true);
  expect(new Set(written)).toEqual(new Set(['settings']));
});

describe('the revision and the date', () => {
  afterEach(() => jest.useRealTimers());

  test('follow every change, Undo and Redo included', async () => {
    const steps = [() => editAtOnce(id, rating(0)), () => undo(id), () => redo(id)];
    for (const [index, step] of steps.entries()) {
      const now = new Date(2030, 0, index + 1);
      jest.useFakeTimers({ now });
      await step();
      expect(await stored()).toMatchObject({ revision: index + 1, updatedAt: now.toISOString() });
    }
  });

  test('are left alone by an edit that changes nothing', async () => {
    await editOnceSaved(id, (each) => renameBoard(each, ` ${board.title} `));
    await editAtOnce(id, (each) => JSON.parse(JSON.stringify(each)));
    await editAtOnce(id, (each) => ({ ...each, lastPreMortem: undefined }));
    await undo(id);
    expect(state().loaded[id]).toEqual({ board, past: [], future: [] });
    expect(await stored()).toEqual(board);
  });
});

test('an import on a full disk is reported once', async () => {
  disk.fill();
  expect(await putBoards([board, boardOf({})])).toBe(false);
  expect(failures).toHaveBeenCalledTimes(1);
});

test('the 10,001st board is refused', async () => {
  jest.spyOn(journal().boards, 'count', 'get').mockReturnValue(10_000);
  expect(
    await createBoard({ title: 'New', hypotheses: [], evidence: [] }, 'blank'),
  ).toBeUndefined();
  expect(failures).toHaveBeenCalledWith('A journal holds at most 10,000 boards.');
});

describe('deleting', () => {
  const everything = () => JSON.stringify([[...disk.main], [...disk.copy], state()]);

  beforeEach(async () => {
    journal().unsaved.keep(
      { name: 'conclude', owner: { board: id } },
      { text: { typed: 'Secret fear' } },
    );
    await editAtOnce(id, rating(0));
    await checkpoint();
    expect(JSON.stringify([...disk.copy])).toMatch('Secret');
  });

  test('a board takes its unsaved text, its summary and its safety copy', async () => {
    expect(await deleteBoard(id)).toBe(true);
    expect(everything()).not.toMatch(/secret/i);
  });

  test('a template takes its unsaved text', async () => {
    await saveAsTemplate(boardOf({ A: '' }), 'Hidden');
    const [template] = state().templates;
    journal().unsaved.keep(
      { name: 'name', owner: { template: template.id } },
      { text: { typed: 'Hidden too' } },
    );
    await deleteTemplate(template.id);
    expect(everything()).not.toMatch(/hidden/i);
  });

  test('everything leaves only what describes the device', async () => {
    await saveAsTemplate(board, 'Secret template');
    setAiAvailable(true);
    await updateSettings({ plainEnglish: true });
    disk.main.set('setAside:1:templates', 'Secret');
    expect(await deleteEverything()).toBe(true);
    await disk.launch();
    expect(everything()).not.toMatch(/secret/i);
    expect(state().settings).toMatchObject({ plainEnglish: false, aiAvailable: true });
  });
});
