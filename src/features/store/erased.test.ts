import { boardOf, storedRecords } from '@test/builders';
import { memoryStore } from '@test/memoryStore';

import { renameBoard } from '@/features/domain/board';

import { readBoards } from './boards';
import { editAtOnce } from './edits';
import { onFailure } from './failures';
import { deleteEverything, openJournal } from './journal';
import { useJournalState } from './state';
import { StorageErased } from './storage/keyValue';
import { publishSummaries } from './summaries';

test('once storage is erased, the boards in memory can be read, and each change says why it fails', async () => {
  const [seen, unseen] = [boardOf({ A: '+' }), boardOf({})];
  const data = new Map(storedRecords({ boards: [seen, unseen] }));
  let erase;
  const erased = new Promise<void>((resolve) => (erase = resolve));
  const store = memoryStore(data, () => {
    if (data.size === 0) throw new StorageErased();
  });
  await openJournal({ store, restored: 0, erased });
  const rename = (title) => editAtOnce(seen.id, (each) => renameBoard(each, title));
  await rename('Saved');

  data.clear();
  await erase();
  const failures = jest.fn();
  onFailure(failures);
  expect([await rename('Too late'), await deleteEverything()]).toEqual([false, false]);
  expect(failures.mock.calls.flat()).toEqual(Array(2).fill(expect.stringMatching('has erased')));
  await publishSummaries();
  expect(useJournalState.getState()).toMatchObject({ erased: true, summaries: [{ id: seen.id }] });
  expect(await readBoards([seen.id, unseen.id])).toMatchObject([{ title: 'Saved' }]);
});
