import {
  draft,
  engine,
  gate,
  keepModel,
  loads,
  moveTo,
  open,
  press,
  type,
  wait,
} from '@test/drafting/phone';

import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { journal } from '@/features/store/journal';
import { upgradeUnsaved } from '@/features/store/repository/upgradeUnsaved';
import { fixedOdds, fixedText, SITUATION } from '@test/drafting/fixedReply';
import { standInModel } from '@test/drafting/standIns';

const FAILED = "Couldn't draft a board — try again or start blank";
const DIED = 'The starter has died';
const VINEGAR = 'The starter smells of vinegar';

const suggested = () => screen.queryAllByRole('button', { name: /suggested$/ });
const cell = (hypothesis: string, evidence: string) =>
  screen.getByRole('button', { name: new RegExp(`^${hypothesis}\\. ${evidence}\\.`) });
const boardCount = () => journal().boards.count;
const keptReview = () => journal().unsaved.read({ name: 'proposal', owner: 'none' });

async function start(model = standInModel()) {
  keepModel();
  engine.next = () => model;
  await open('/describe');
}

/** A model that passes its trial, and then waits before it rates. */
function slowToRate() {
  const rating = gate();
  const odds = async (prompt: string) => {
    if (prompt.endsWith(', so we can') && prompt.includes('sourdough')) await rating.passed;
    return fixedOdds(prompt);
  };
  return { model: standInModel({ odds }), letGo: rating.open };
}

async function edit(item: string, title: string) {
  await press(`Options for ${item}`);
  await press('Edit');
  await type('Title', title);
  await press('Save');
}

async function createBoard() {
  const ids = () =>
    journal()
      .boards.summaries()
      .map(({ id }) => id);
  const before = ids();
  await press('Create board');
  await wait(100);
  const id = ids().find((each) => !before.includes(each));
  expect(screen.queryByRole('button', { name: 'Create board' })).toBeNull();
  return (await journal().boards.read(id!))!;
}

test('a paragraph becomes a board through every part of the review', async () => {
  await start();
  const before = boardCount();
  await draft();
  expect(screen.getByTestId('suggestion-summary')).toHaveTextContent(/^4 ratings suggested/);

  await press('Observation 1: My sourdough has stopped rising', 'checkbox');
  expect(screen.getByRole('checkbox', { name: `Observation 1: ${VINEGAR}` })).toBeChecked();
  await press('Edit title');
  await type('Title', 'Flat bread');
  await press('Save');
  await press('Add star');
  await type('Title', 'The water\nis too hard');
  await press('Add');
  await edit('The oven leaks', 'The oven runs cool');
  await press('Edit observations');
  await edit('I changed to a new flour', 'I changed to rye');
  expect(suggested()).toHaveLength(2);
  await press(new RegExp(`^${DIED}\\. ${VINEGAR}\\.`));
  fireEvent.press(screen.getByTestId('rate-strongFor'));
  await press('Options for Rye flour drinks more');
  await press('Delete');
  expect(boardCount()).toBe(before);

  expect(await createBoard()).toMatchObject({
    title: 'Flat bread',
    origin: 'ai',
    description: SITUATION,
    hypotheses: [
      { title: DIED, ratings: 'e...' },
      { title: 'The kitchen slows it', ratings: '.D..' },
      { title: 'The oven runs cool', ratings: '....' },
      { title: 'The water is too hard', ratings: '....' },
    ],
    evidence: [
      { title: VINEGAR, source: 'From your description' },
      { title: 'The kitchen is cold at night' },
      { title: 'I changed to rye' },
      { title: 'The oven is new' },
    ],
  });
  expect(keptReview()).toEqual({});
  expect(engine.inMemory).toBe(0);
});

test('the review opens before the suggestions, which spare what the person did meanwhile', async () => {
  const { model, letGo } = slowToRate();
  await start(model);
  await draft();
  expect(screen.getByRole('progressbar', { name: 'Suggesting ratings' })).toBeOnTheScreen();
  await press(new RegExp(`^${DIED}\\. ${VINEGAR}\\.`));
  fireEvent.press(screen.getByTestId('rate-against'));
  await press('Options for The kitchen slows it');
  await press('Delete');
  await edit('Rye flour drinks more', 'Any flour would do');
  await press(/^Observation 1:/, 'checkbox');

  await letGo();
  expect(suggested()).toEqual([cell('The oven leaks', 'The oven is new')]);
  expect(cell(DIED, VINEGAR)).toHaveAccessibleName(/Against$/);
  // Undo takes back the person's steps, and not what arrived during them.
  for (let step = 0; step < 4; step += 1) await press('Undo');
  expect(suggested()).toHaveLength(4);
});

test('a board can be created before the suggestions, and none then follows it', async () => {
  const { model, letGo } = slowToRate();
  await start(model);
  await draft();
  const board = await createBoard();
  await letGo();
  expect(board.hypotheses.map(({ ratings }) => ratings)).toEqual(Array(4).fill('.....'));
  expect(keptReview()).toEqual({});
});

test('a tap meant for Cancel as the draft ends does nothing', async () => {
  const writing = gate();
  const write = async ({ prompt }: { prompt: string }) => (await writing.passed, fixedText(prompt));
  await start(standInModel({ write }));
  const before = boardCount();
  await draft();
  expect(screen.getByRole('button', { name: 'Cancel' })).toBeOnTheScreen();
  await writing.open();
  await wait(400);
  await press('Create board');
  await press('Draft again');
  expect(boardCount()).toBe(before);
  expect(screen.getByText(DIED)).toBeOnTheScreen();

  await wait(400);
  const create = screen.getByRole('button', { name: 'Create board' });
  fireEvent.press(create);
  fireEvent.press(create);
  await wait(100);
  expect(boardCount()).toBe(before + 1);
});

test('a double tap on Delete deletes one item', async () => {
  await start();
  await draft();
  await press(`Options for ${DIED}`);
  const remove = screen.getByRole('button', { name: 'Delete' });
  act(() => [1, 2].forEach(() => fireEvent.press(remove)));
  expect(screen.getAllByTestId('proposed-hypothesis')).toHaveLength(3);
  await press('Undo');
  expect(screen.getAllByTestId('proposed-hypothesis')).toHaveLength(4);
});

test('Draft again asks before losing edits, and keeps them unless it succeeds', async () => {
  let reply = fixedText;
  await start(standInModel({ write: async ({ prompt }) => reply(prompt) }));
  await draft();
  await edit(DIED, 'Mine');

  reply = () => '}{ 404';
  await press('Draft again');
  await press('Replace this draft');
  await wait(1000);
  expect(screen.getByText(FAILED)).toBeOnTheScreen();
  expect(screen.getByText('Mine')).toBeOnTheScreen();

  reply = (prompt) => fixedText(prompt).replace('The oven leaks', 'The salt is too much');
  await press('Draft again');
  await press('Replace this draft');
  await wait(1000);
  expect(screen.getByText('The salt is too much')).toBeOnTheScreen();
  expect(screen.queryByText('Mine')).toBeNull();
  expect(screen.queryByText(FAILED)).toBeNull();

  await press('Draft options');
  await press('Clear suggested ratings');
  expect(suggested()).toEqual([]);
  await press('Draft options');
  await press(/Change my words/);
  await press('Discard');
  expect(screen.getByLabelText('Your situation')).toHaveDisplayValue(SITUATION);
});

test('things to check are never rated by the model, and can be edited and deleted', async () => {
  await start();
  await draft('Should I stay in my job or go back to university next autumn?');
  expect(screen.getByRole('radio', { name: 'Choose what to do' })).toBeChecked();
  await edit('To check: Is the pay higher?', 'The pay is higher if I stay put');
  await press('Options for To check: Is the team growing?');
  await press('Delete');
  const { kind, evidence, hypotheses } = await createBoard();
  expect(kind).toBe('choice');
  expect(evidence.map(({ title }) => title)).toEqual([
    'The pay is higher if I stay put',
    'To check: How long is the commute?',
  ]);
  expect(hypotheses.map(({ ratings }) => ratings)).toEqual(Array(3).fill('..'));
});

test('without a model, the sentences become evidence and the rest is left', async () => {
  await open('/describe');
  await press('Start without a model');
  await draft(`The pay is double. It is ${'very '.repeat(70)}far. My partner stays here.`);
  expect(screen.getByTestId('too-long')).toHaveTextContent(/left out.*at most 300 characters/);
  expect(screen.getAllByRole('checkbox')).toHaveLength(2);

  // As a phone's screen reader does it.
  const paragraph = screen.getByTestId('description');
  const [first] = paragraph.props.accessibilityActions;
  expect(first.label).toBe('Drop: The pay is double');
  fireEvent(paragraph, 'accessibilityAction', { nativeEvent: { actionName: first.name } });

  await press('Choose what to do', 'radio');
  await press('Create board');
  await type('Title', 'Berlin?');
  await press('Save');
  expect(await createBoard()).toMatchObject({
    title: 'Berlin?',
    kind: 'choice',
    hypotheses: [],
    evidence: [{ title: 'My partner stays here' }],
  });
  expect(loads()).toBe(0);
});

test('a review outlasts Back, and its suggestions then go on', async () => {
  await start(slowToRate().model);
  await draft();
  await edit(DIED, 'Mine');
  await press('Back');
  expect(engine.inMemory).toBe(0);

  engine.next = () => standInModel();
  act(() => router.push('/describe'));
  expect(await screen.findByText('Mine')).toBeOnTheScreen();
  await wait();
  expect(suggested()).toHaveLength(3);
  await press('Discard');
  expect(screen.getByText('Discard this draft?')).toBeOnTheScreen();
});

test('a half-typed title stays with its item when one above it goes', async () => {
  await start();
  await draft();
  await press('Options for The kitchen slows it');
  await press('Edit');
  await type('Title', 'The kitchen is too');
  act(() => router.replace('/'));
  await wait(100);

  act(() => router.push('/describe'));
  await press(`Options for ${DIED}`);
  await press('Delete');
  await press('Options for The kitchen slows it');
  await press('Edit');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('The kitchen is too');
});

test("a review left by release 1.0 opens with the person's ratings and unsaved text only", async () => {
  await open('/');
  await screen.findByRole('button', { name: 'New board' });
  const cells = [
    { value: 'for', suggested: true },
    { value: 'against', suggested: false },
  ];
  const left = {
    description: SITUATION,
    proposal: {
      title: 'Why flat?',
      hypotheses: [{ title: 'Old yeast', cells }],
      evidence: [VINEGAR, 'The oven is new'].map((title) => ({ title, author: 'description' })),
      edited: true,
    },
    'proposal-hypotheses-0': { saved: 'Old yeast', text: 'Old yeast, or' },
  };
  for (const form of Object.entries(left).flatMap(([key, kept]) => upgradeUnsaved(key, kept))) {
    await journal().unsaved.keep(form, form.fields);
  }
  act(() => router.push('/describe'));
  expect(await screen.findByText(/suggested ratings were removed/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: `Observation 1: ${VINEGAR}` })).toBeChecked();
  await press('Options for Old yeast');
  await press('Edit');
  await press('Save');
  expect((await createBoard()).hypotheses).toMatchObject([
    { title: 'Old yeast, or', ratings: '.b' },
  ]);
});

test('leaving the app frees the model, and drafting works again on return', async () => {
  await start(standInModel('silent'));
  await draft();
  await moveTo('background');
  expect(engine.inMemory).toBe(0);

  engine.next = () => standInModel();
  await moveTo('active');
  expect(screen.getByTestId('draft-error')).toHaveTextContent(/stops when you leave the app/);
  await draft();
  expect(suggested()).toHaveLength(4);
  expect(engine.mostInMemory).toBe(1);
});

test('Try again reloads an engine that broke while suggesting', async () => {
  const odds = async (prompt: string) => {
    if (prompt.endsWith(', so we can') && prompt.includes('sourdough'))
      throw new Error('Stopped short');
    return fixedOdds(prompt);
  };
  await start(standInModel({ odds }));
  await draft();
  expect(screen.getByTestId('suggestions-stopped')).toBeOnTheScreen();
  engine.next = () => standInModel();
  await press('Try again');
  expect(suggested()).toHaveLength(4);
  expect([loads(), engine.mostInMemory]).toEqual([2, 1]);
});

test('garbage gives the error and no board, and the sentences can still be used', async () => {
  await start(standInModel('garbage'));
  const before = boardCount();
  await draft('Too short');
  expect(screen.getByText(/31 more characters needed/)).toBeOnTheScreen();
  await draft();
  expect(screen.getByText(FAILED)).toBeOnTheScreen();
  expect([boardCount(), keptReview()]).toEqual([before, {}]);

  await press('Start without a model');
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(5);
  expect(screen.getByTestId('proposed-title')).toHaveTextContent('What is going on?');
});

test('a failed draft leads on to a blank board', async () => {
  await start(standInModel('garbage'));
  await draft();
  await press('Start blank');
  await type('Title', 'Flat bread');
  expect(await createBoard()).toMatchObject({ title: 'Flat bread', origin: 'blank', evidence: [] });
});
