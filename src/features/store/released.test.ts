import version1 from '@test/fixtures/stored-journal-v1.json';
import { PhoneDisk } from '@test/phoneDisk';

import { ratingAt } from '@/features/domain/ratings';

import { readBoards } from './boards';
import { useJournalState } from './state';

// The fixture is what a released app wrote. Never edit it: migrate it.
test('a journal stored by version 1 opens whole', async () => {
  const disk = new PhoneDisk();
  for (const [key, record] of Object.entries(version1)) disk.main.set(key, JSON.stringify(record));
  await disk.launch();

  const { summaries, templates, settings } = useJournalState.getState();
  const boards = await readBoards(summaries.map(({ id }) => id));
  expect(useJournalState.getState().troubles).toEqual([]);
  expect(boards.map(({ title }) => title)).toEqual([
    'Why is the bread flat? 🍞',
    'Will the flat sell?',
    'Why won’t the car start?',
  ]);
  for (const board of boards) expect(board).toEqual(version1[`hypotheses:${board.id}`].data);
  expect([templates, settings]).toEqual([version1.templates.data, version1.settings.data]);

  const [first, second] = boards[0].hypotheses;
  expect([0, 1, 2, 3, 4, 5].map((column) => ratingAt(first.ratings, column).value)).toEqual([
    'strongAgainst',
    'against',
    'neutral',
    'for',
    'strongFor',
    'na',
  ]);
  expect([1, 2].map((column) => ratingAt(second.ratings, column))).toEqual([
    { value: 'strongFor', suggested: true },
    undefined,
  ]);
});
