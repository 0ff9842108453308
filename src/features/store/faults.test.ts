import { randomEdit } from '@test/arbitraries';
import { concluded, testId } from '@test/builders';
import { generateBoard, pick, seededRandom } from '@test/generate';
import { PhoneDisk } from '@test/phoneDisk';

import { reopen, resolve } from '@/features/domain/conclusion';
import { textsOf } from '@/features/domain/search';
import { summarise } from '@/features/domain/summary';

import { createBoard, deleteBoard, duplicateBoard, putBoards, readBoards } from './boards';
import { editOnceSaved, editAtOnce, undo } from './edits';
import { checkpoint, deleteEverything, journal } from './journal';
import { updateSettings } from './settings';
import { useJournalState } from './state';
import { saveAsTemplate } from './templates';

const FAULTS = 10_000;
const ACTIONS_A_RUN = 10;
const state = useJournalState.getState;

const byId = (boards) => Object.fromEntries(boards.map((board) => [board.id, board]));

/** Runs one random action, and records in `told` what the user has been told is saved. */
async function act(random, told, disk, samples) {
  const board = pick(random, [...told.boards.values()]);
  const incoming = { ...pick(random, samples), id: testId() };
  const shown = async (saved, id) => {
    if (await saved) told.boards.set(id, state().loaded[id].board);
  };
  const added = async (adding) => shown(await adding, await adding);
  const commit = (edit) => shown(editOnceSaved(board.id, edit), board.id);
  const onJournal = [
    () => added(createBoard({ ...incoming, evidence: [] }, 'blank')),
    async () => (await putBoards([incoming])) && told.boards.set(incoming.id, incoming),
    async () => {
      const plainEnglish = !told.plainEnglish;
      if (await updateSettings({ plainEnglish })) told.plainEnglish = plainEnglish;
    },
    async () => (await saveAsTemplate(incoming, 'Kept')) && told.templates++,
    checkpoint,
    () => disk.launch(),
  ];
  const onBoard = [
    () => shown(editAtOnce(board.id, randomEdit(random, board)), board.id),
    () => {
      const taps = [1, 2, 3].map(() =>
        shown(editAtOnce(board.id, randomEdit(random, board)), board.id),
      );
      return Promise.all(taps).then(() => shown(state().loaded[board.id], board.id));
    },
    () => shown(undo(board.id), board.id),
    () => commit((each) => concluded(each)),
    () => commit((each, now) => resolve(each, { outcome: 'right' }, now)),
    () => commit(reopen),
    () => added(duplicateBoard(board.id)),
    async () => (await deleteBoard(board.id)) && told.boards.delete(board.id),
  ];
  if (random() < 0.02 && (await deleteEverything())) {
    Object.assign(told, { boards: new Map(), templates: 0, plainEnglish: false });
  } else await pick(random, board ? [...onJournal, ...onBoard] : onJournal)();
}

/** Plays a seed's actions with a fault at its nth write. Says whether the run got that far. */
async function play(seed, samples, faultAt, fault) {
  const random = seededRandom(seed);
  const boards = samples.slice(0, 2);
  const told = { boards: new Map(boards.map((b) => [b.id, b])), templates: 0, plainEnglish: false };
  const disk = new PhoneDisk({ boards });
  await disk.launch();

  let writes = 0;
  const dead = () => fault === 'kill' && writes > faultAt;
  disk.beforeChange = () => {
    if (writes++ === faultAt || dead()) throw new Error(fault);
  };
  for (let step = 0; step < ACTIONS_A_RUN && !dead(); step++)
    await act(random, told, disk, samples);

  disk.free();
  await disk.launch();
  const { summaries, troubles, templates, settings } = state();
  const found = await readBoards(summaries.map(({ id }) => id));
  const context = { seed, faultAt, fault };
  expect({
    ...context,
    boards: byId(found),
    index: summaries,
    texts: [...(await journal().boards.texts(summaries.map(({ id }) => id))).values()],
    troubles: [...troubles, ...state().troubles],
    templates: templates.length,
    plainEnglish: settings.plainEnglish,
    listed: journal().boards.count,
  }).toEqual({
    ...context,
    boards: Object.fromEntries(told.boards),
    index: found.map(summarise),
    texts: found.map(textsOf),
    troubles: [],
    templates: told.templates,
    plainEnglish: told.plainEnglish,
    listed: told.boards.size,
  });
  return writes > faultAt;
}

test(`after each of ${FAULTS} failed or killed writes, storage holds just what was acknowledged`, async () => {
  let faults = 0;
  for (let seed = 1; faults < FAULTS; seed++) {
    const random = seededRandom(-seed);
    const samples = [
      generateBoard(random, 2, 2),
      generateBoard(random, 3, 1),
      generateBoard(random, 2, 2),
    ];
    for (const fault of ['fail', 'kill']) {
      for (let faultAt = 0; await play(seed, samples, faultAt, fault); faultAt++) faults++;
    }
  }
}, 300_000);
