import { boardOf, concluded } from '@test/builders';
import { PhoneDisk } from '@test/phoneDisk';
import { act, renderHook } from '@testing-library/react-native';
import { z } from 'zod';

import { reopen } from '@/features/domain/conclusion';
import { deleteHypothesis } from '@/features/domain/hypotheses';

import { putBoards } from './boards';
import { editOnceSaved } from './edits';
import { journal } from './journal';
import { loadBoard } from './loadedBoards';
import { useDraft } from './useDraft';

const formSchema = z.object({ title: z.string(), falsifier: z.string() });

test('a draft brings back what was typed, and never the old text of another field', async () => {
  const disk = new PhoneDisk();
  await disk.launch();
  const form = (falsifier: string) =>
    renderHook(() => useDraft('form', formSchema, { title: 'Saved', falsifier })).result;

  const first = form('Old');
  act(() => first.current.set({ title: 'Typed', falsifier: 'Old' }));
  await journal().store.keys();
  await disk.launch();

  expect(form('Saved elsewhere').current.value).toEqual({
    title: 'Typed',
    falsifier: 'Saved elsewhere',
  });
});

test('a draft goes with its subject, once undo is past, and with a board that is replaced', async () => {
  const board = concluded(boardOf({ Kept: '+', Deleted: '-' }));
  const { id, hypotheses, conclusion } = board;
  const names = [
    id,
    ...hypotheses.map((each) => `${id}:${each.id}`),
    `${id}:${conclusion.concludedAt}`,
  ];
  const kept = () => names.map((name) => journal().drafts.get(`form:${name}`) !== undefined);
  const disk = new PhoneDisk({ boards: [board] });
  await disk.launch();
  for (const name of names) journal().drafts.set(`form:${name}`, 'Typed');

  await editOnceSaved(id, (each) => deleteHypothesis(reopen(each, false), hypotheses[1].id));
  expect(kept()).toEqual([true, true, true, true]);
  await disk.launch();
  await loadBoard(id);
  expect(kept()).toEqual([true, true, false, false]);
  await putBoards([board]);
  expect(kept()).toEqual([false, false, false, false]);
});
