import { boardOf, concluded } from '@test/builders';
import { generateJournal, seededRandom } from '@test/generate';
import { PhoneDisk } from '@test/phoneDisk';

import { resolve } from '@/features/domain/conclusion';
import { editEvidence } from '@/features/domain/evidence';
import { createSearch } from '@/features/domain/search';

import { deleteBoard, putBoards } from './boards';
import { editAtOnce, editOnceSaved } from './edits';
import { checkpoint, journal } from './journal';
import { INDEX_VERSION } from './repository/indexFormat';
import { pageKeyOf } from './repository/textPages';
import { useJournalState } from './state';

const open = boardOf({ A: '+' }, { title: 'Open', evidence: [{ title: 'Wet plaster' }] });
const closed = concluded(boardOf({ A: '+', B: '-' }, { title: 'Closed' }));
const reword = () =>
  editAtOnce(open.id, (each) => editEvidence(each, open.evidence[0].id, { title: 'Dry rot' }));

async function find(query) {
  const { summaries } = useJournalState.getState();
  const texts = await journal().boards.texts(summaries.map(({ id }) => id));
  return createSearch(summaries, texts)(query).map(({ title }) => title);
}

let disk;
const reads = (prefix) => disk.reads.filter((key) => key.startsWith(prefix));
beforeEach(async () => {
  disk = new PhoneDisk({ boards: [open, closed] });
  await disk.launch();
});

test('evidence, a pre-mortem and an outcome note are found, with no board read', async () => {
  const outcome = { outcome: 'right' as const, outcomeNote: 'The roofer agreed' };
  await editOnceSaved(closed.id, (each, now) => resolve(each, outcome, now));
  await checkpoint();
  await disk.launch();
  expect(reads('texts:')).toEqual([]);
  expect(disk.main.get('boards')).not.toMatch(/plaster|easiest|roofer/i);
  expect([await find('open PLASTER'), await find('easiest roofer')]).toEqual([
    ['Open'],
    ['Closed'],
  ]);
  expect(reads('hypotheses:')).toEqual([]);
});

test("one board's pre-mortem takes one small read, and a tap takes none", async () => {
  await reword();
  expect(reads('texts:')).toEqual([]);
  await checkpoint();
  await disk.launch();
  const texts = await journal().boards.texts([closed.id]);
  expect(texts.get(closed.id).preMortem).toBe(closed.conclusion.preMortem);
  expect(reads('texts:')).toHaveLength(1);
});

test.each([
  ['an edit', reword],
  ['an import', () => putBoards([{ ...open, evidence: [{ ...open.evidence[0], title: 'Rot' }] }])],
])('search follows %s, also after a kill', async (_, change) => {
  await find('plaster');
  await change();
  expect([await find('plaster'), await find('rot')]).toEqual([[], ['Open']]);
  await disk.launch();
  expect([await find('plaster'), await find('rot')]).toEqual([[], ['Open']]);
});

test('a damaged page of texts is made again from its boards', async () => {
  disk.main.set(pageKeyOf(open.id), '{"version":2,"da');
  expect(await find('plaster')).toEqual(['Open']);
  await checkpoint();
  expect(disk.main.get(pageKeyOf(open.id))).toMatch('plaster');
});

test('so is a page that storage fails to give', async () => {
  jest.spyOn(disk.main, 'get').mockImplementationOnce(() => {
    throw new Error('Not readable');
  });
  expect([await find('plaster'), await find('easiest')]).toEqual([['Open'], ['Closed']]);
});

test.each([
  ['at once', () => deleteBoard(open.id)],
  [
    'after a kill',
    async () => {
      await journal().boards.delete(open.id);
      await disk.launch();
      await checkpoint();
    },
  ],
  [
    'when the index was lost meanwhile',
    async () => {
      await journal().boards.delete(open.id);
      disk.main.delete('boards');
      await disk.launch();
    },
  ],
])("a deleted board's texts go %s", async (_, remove) => {
  await remove();
  expect(JSON.stringify([...disk.main])).not.toMatch(/plaster/i);
});

test('an index of another version is rebuilt once, with progress', async () => {
  disk = new PhoneDisk({ boards: [open, ...generateJournal(seededRandom(1), 99)] });
  const index = disk.main.get('boards').replace('"title":"Open"', '"title":"Stale"');
  disk.main.set('boards', index.replace(`"indexVersion":${INDEX_VERSION}`, '"indexVersion":1'));
  const progress = jest.fn();
  await disk.launch(progress);
  await disk.launch(progress);
  expect(progress.mock.calls).toEqual([[0.5], [1]]);
  expect([await find('wet plaster'), reads('hypotheses:')]).toEqual([['Open'], []]);
});
