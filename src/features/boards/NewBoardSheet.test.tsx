import { boardOf } from '@test/builders';
import { press, select, type } from '@test/drive';
import { router } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';

import { starterExamples } from '@/features/library/examples';
import { readBoards } from '@/features/store/boards';
import { saveAsTemplate } from '@/features/store/templates';

let app: ReturnType<typeof renderRouter>;
beforeEach(async () => {
  app = renderRouter('./src/app');
  await screen.findByRole('button', { name: 'New board' });
});

async function created() {
  const id = app.getPathname().replace('/board/', '');
  return (await act(() => readBoards([id])))[0];
}

const saveTemplate = (name: string) => act(() => saveAsTemplate(boardOf({ Rain: '' }), name));

test.each([
  [undefined, undefined],
  ['Choose what to do', 'choice'],
])('after choosing %s, a blank board is of the kind %s', async (purpose, kind) => {
  await press('New board');
  expect(screen.getByRole('radio', { name: 'Find out what is true' })).toBeChecked();
  await press('Create board');
  expect(screen.getByText("This can't be empty.")).toBeOnTheScreen();
  await type('Title', 'Mine');
  if (purpose) await press(purpose, 'radio');
  await press('Create board');
  const board = await created();
  expect([board.title, board.kind, board.origin]).toEqual(['Mine', kind, 'blank']);
});

test('an example shows the question that the board gets, and keeps its id and kind', async () => {
  const { id, seed } = starterExamples().find((each) => each.seed.kind === 'choice')!;
  await press('New board');
  await select('Start from', 'library');
  await select('Example', id);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue(seed.title);
  expect(screen.getByLabelText('Question (optional)')).toHaveDisplayValue(seed.question!);
  await type('Question (optional)', '');
  await press('Create board');
  const board = await created();
  expect([board.exampleId, board.kind, board.question]).toEqual([id, 'choice', undefined]);
});

test('what was typed reaches Use in the library, and is then forgotten', async () => {
  const [example] = starterExamples();
  await press('New board');
  await type('Title', 'Mine');
  await type('Question (optional)', 'Why?');
  await select('Start from', 'library');
  await press('Preview the examples');
  await press(new RegExp(example.role));
  expect(screen.getByText(/your title “Mine” and your question/)).toBeOnTheScreen();
  await press(/^Use/);
  expect(await created()).toMatchObject({ title: 'Mine', question: 'Why?', exampleId: example.id });

  await act(async () => router.back());
  await press('New board');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
});

test('the title follows a template that is renamed or deleted', async () => {
  await saveTemplate('Outage');
  await press('New board');
  await select('Start from', 'template');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Outage');

  const changeTemplate = async (name: string, change: () => Promise<void>) => {
    await press('See your templates');
    await press(`Options for ${name}`);
    await change();
    await act(async () => router.back());
    await press('New board');
  };
  await changeTemplate('Outage', async () => {
    await press('Rename');
    await type('Name', 'Incident');
    await press('Save');
  });
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Incident');
  await changeTemplate('Incident', async () => {
    await press('Delete');
    await press('Delete template');
    expect(screen.getByText('No templates yet')).toBeOnTheScreen();
  });
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
  expect(screen.getByRole('button', { name: 'Create board' })).toBeDisabled();
});

test('two templates of one name are told apart, and either finishes what was typed', async () => {
  await saveTemplate('Outage');
  await saveTemplate('Outage');
  await press('New board');
  await type('Title', 'Mine');
  await press('Choose what to do', 'radio');
  await select('Start from', 'template');
  await press('See your templates');
  await press(/^Outage \(2\)/);
  await press('Create board');
  expect(await created()).toMatchObject({
    title: 'Mine',
    kind: 'choice',
    origin: 'template',
    hypotheses: [{ title: 'Rain' }],
  });
});
