import { boardOf } from '@test/builders';
import { pick, seededRandom } from '@test/generate';
import { PhoneDisk } from '@test/phoneDisk';

import { renameBoard } from '@/features/domain/board';

import { deleteBoard, putBoards, readBoards } from './boards';
import { editOnceSaved } from './edits';
import { checkpoint, journal } from './journal';
import { useJournalState } from './state';

const RUNS = 200;
const STEPS = 40;
const FILES = ['main', 'copy'] as const;
const samples = [1, 2].map(() => boardOf({ A: '+' }));

async function play(seed: number) {
  const random = seededRandom(seed);
  const disk = new PhoneDisk();
  const earlier = { main: [new Map()], copy: [new Map()] };
  const acknowledged = new Map<string, string>();
  const story: string[] = [];
  let fails = (_value, _file) => false;
  disk.beforeChange = (_key, value, file) => {
    if (fails(value, file)) throw new Error('Not written');
    earlier[file].push(new Map(disk[file]));
  };

  async function launch() {
    await disk.launch();
    const { summaries } = useJournalState.getState();
    const ids = summaries.map(({ id }) => id);
    const titles = (all) => new Map(all.map(({ id, title }) => [id, title]));
    const [boards, index] = [titles(await readBoards(ids)), titles(summaries)];
    expect({ seed, story, boards, index }).toEqual({
      seed,
      story,
      boards: acknowledged,
      index: acknowledged,
    });
  }

  async function change() {
    const board = pick(random, samples);
    const [{ id }, title] = [board, `Step ${story.length}`];
    const kind = journal().boards.has(id) ? pick(random, ['rename', 'delete', 'import']) : 'import';
    const saved = await {
      rename: () => editOnceSaved(id, (each) => renameBoard(each, title)),
      delete: () => deleteBoard(id),
      import: () => putBoards([{ ...board, title }]),
    }[kind]();
    story.push(`${kind} ${samples.indexOf(board)}: ${saved}`);
    if (saved && kind === 'delete') acknowledged.delete(id);
    else if (saved) acknowledged.set(id, title);
  }

  const free = () => void (fails = () => false);

  function fill() {
    // A short value may still fit where a board does not.
    const [room, spared] = [pick(random, [-1, 0, 20]), pick(random, [...FILES, 'neither'])];
    fails = (value, file) => file !== spared && (value ?? '').length > room;
  }

  async function kill() {
    let left = Math.floor(random() * 10);
    fails = () => left-- <= 0;
    await pick(random, [change, change, launch])();
    free();
    await launch();
  }

  async function rollBack() {
    // One file at a time: the other has had room to catch up.
    free();
    await pick(random, [checkpoint, launch])();
    const file = pick(random, FILES);
    const states = earlier[file];
    const lost = random() < 0.2 ? states.length : Math.ceil(random() * 40);
    disk[file] = new Map(states.splice(-lost)[0]);
    story.push(`${file} loses ${lost}`);
    if (random() < 0.3) fill();
    await pick(random, [launch, launch, cutShort])();
  }

  async function cutShort() {
    let left = Math.floor(random() * 8);
    fails = () => left-- <= 0;
    await launch();
    free();
    await launch();
  }

  await launch();
  const steps = [change, change, change, change, fill, free, kill, rollBack, launch, checkpoint];
  for (let count = 0; count < STEPS; count++) {
    const step = pick(random, steps);
    if (step !== change) story.push(step.name);
    await step();
  }
}

test('no run of full disks, kills and rollbacks loses a saved change or undoes a deletion', async () => {
  for (let seed = 1; seed <= RUNS; seed++) await play(seed);
}, 120_000);
