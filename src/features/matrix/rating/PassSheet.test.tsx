import { act, fireEvent, screen } from 'expo-router/testing-library';

import { boardOf } from '@test/builders';
import { countRenders } from '@test/countRenders';
import { press } from '@test/drive';
import { generateBoard, seededRandom } from '@test/generate';
import { cellId, latest, openMatrix, tapId } from '@test/matrix';

const ratings = (board: Parameters<typeof latest>[0]) =>
  latest(board).hypotheses.map((row) => row.ratings);
const titles = () =>
  screen.getAllByTestId(/^row-menu-/).map(({ props }) => props.accessibilityLabel);

test.each([
  [5, 10, 'hypothesis'],
  [30, 300, 'hypothesis'],
  [5, 10, 'evidence'],
  [30, 300, 'evidence'],
])('a tap on %i×%i by %s renders at most 10 components', async (rows, columns, view) => {
  const generated = generateBoard(seededRandom(1), rows, columns, 0);
  const evidence = generated.evidence.map((item, column) => ({ ...item, source: `S${column}` }));
  const board = { ...generated, evidence };
  await openMatrix(board);
  if (view === 'evidence') await tapId('view-by-evidence');
  await tapId('rate-remaining');
  // The first tap also switches on Undo and Conclude.
  await tapId('rate-against');

  const values = ['for', 'strongAgainst', 'neutral', 'against'];
  const counts = [];
  for (let taps = 1; taps < rows + 3; taps++) {
    act(() => jest.advanceTimersByTime(1000));
    const choice = screen.getByTestId(`rate-${values[taps % values.length]}`);
    counts.push(await countRenders(() => act(async () => fireEvent.press(choice))));
  }
  expect(ratings(board).join('').replace(/\./g, '')).toHaveLength(rows + 3);
  expect(counts.filter(({ length }) => length === 0 || length > 10)).toEqual([]);
});

test('so does a tap that accepts a suggestion', async () => {
  const suggested = [
    [true, true, true],
    [true, true, true],
  ];
  await openMatrix(boardOf({ A: '++ . 0 -', B: '- + . -' }, { suggested }));
  await tapId('rate-remaining');
  await tapId('rate-strongFor');
  for (const value of ['against', 'neutral', 'for', 'neutral']) {
    const choice = screen.getByTestId(`rate-${value}`);
    const rendered = await countRenders(() => act(async () => fireEvent.press(choice)));
    expect(rendered.length > 10 ? rendered : []).toEqual([]);
  }
});

test('rows keep their places through a pass, while scores and flags are live', async () => {
  const board = boardOf({ A: '+ . .', B: '0 . .' });
  const [a] = board.hypotheses;
  await openMatrix(board);
  await press('Rate 4 left');
  const behind = { includeHiddenElements: true };
  await tapId('rate-for');
  expect(screen.getByTestId(`bias-${a!.id}`, behind)).toBeOnTheScreen();
  await tapId('rate-neutral');
  await tapId('rate-strongAgainst');
  expect(screen.queryByTestId(`bias-${a!.id}`, behind)).toBeNull();
  const figures = () =>
    screen.getAllByTestId(/^refutation-/, behind).map(({ props }) => props.testID);
  expect(figures()[0]).toBe(`refutation-${a!.id}`);
  expect(screen.getByTestId(`refutation-${a!.id}`, behind)).toHaveTextContent('2');
  expect(screen.getByTestId('why', behind)).toHaveTextContent('Ranks wait while you rate.');
  await tapId('rate-neutral');
  expect(titles()).toEqual(['B, options', 'A, options']);
});

test('the progress bar tells a screen reader how far the pass is', async () => {
  await openMatrix(boardOf({ A: '. . . .' }));
  await press('Rate 4 left');
  await tapId('rate-for');
  expect(
    screen.getByRole('progressbar', { name: '3 left · Observation 2 of 4' }),
  ).toBeOnTheScreen();
});

test('only a second tap on the same choice within 150 ms is dropped', async () => {
  const board = boardOf({ A: '. . . . .' });
  await openMatrix(board);
  await press('Rate 5 left');
  await tapId('rate-for');
  await tapId('rate-for', 90);
  expect(ratings(board)).toEqual(['d....']);
  await tapId('rate-for', 60);
  await tapId('rate-na', 0);
  await tapId('rate-na', 149);
  await tapId('rate-for', 0);
  expect(ratings(board)).toEqual(['ddfd.']);
});

test('a suggestion is shown as one, stays one under a note, and takes one tap', async () => {
  const board = boardOf({ A: '+', B: '-' }, { suggested: [[true], [true]] });
  await openMatrix(board);
  expect(screen.queryByLabelText(/leading/)).toBeNull();
  await press('Rate 2 left');
  expect(screen.getByText(/Suggested: For/)).toBeOnTheScreen();
  await press('Note');
  fireEvent.changeText(screen.getByLabelText('Note'), 'Ask again');
  await press('Save note');
  expect(ratings(board)).toEqual(['D', 'B']);
  expect(Object.values(latest(board).hypotheses[0]!.ratingNotes!)).toEqual(['Ask again']);
  await press('For, suggested');
  expect(screen.getByText(/Suggested: Against/)).toBeOnTheScreen();
  await press('Against');
  expect(ratings(board)).toEqual(['d', 'b']);
  expect(screen.getByLabelText('Rank 1, leading')).toBeOnTheScreen();
});

test('linking a falsifier offers Strongly against, rates nothing, and can be undone', async () => {
  const board = boardOf(
    { A: '.', B: '.' },
    {
      kind: 'choice',
      hypotheses: [{ title: 'A', falsifier: 'The rent doubles' }, { title: 'B' }],
      evidence: [{ title: 'Rent is up', source: 'The landlord' }],
    },
  );
  const links = () => latest(board).evidence[0]!.falsifiesHypothesisIds;
  await openMatrix(board);
  await press('Rate 2 left');
  expect(screen.getByTestId('rating-sheet')).toHaveTextContent(
    /Rent is upThe landlordSuppose you choose thisAThe wrong choice if: The rent doubles/,
  );
  await press(/^This is it/);
  expect([links(), ratings(board)]).toEqual([[board.hypotheses[0]!.id], ['.', '.']]);
  await press('Undo');
  expect(links()).toEqual([]);
  await press(/^This is it/);
  await press('Rate Strongly against');
  expect(ratings(board)).toEqual(['a', '.']);
  expect(screen.queryByTestId('rating-falsifier')).toBeNull();
});

test('a typed note waits with its cell through Skip and Undo', async () => {
  const board = boardOf({ A: '.', B: '.', C: '.' });
  await openMatrix(board);
  await press('Rate 3 left');
  await press('Note');
  fireEvent.changeText(screen.getByLabelText('Note'), 'For A only');
  await press('Skip');
  expect(screen.queryByLabelText('Note')).toBeNull();
  await press('Undo');
  await tapId('rate-for');
  await press('Undo');
  expect(ratings(board)).toEqual(['.', '.', '.']);
  await tapId('rate-against');
  await tapId('rate-against');
  expect(latest(board).hypotheses.map((row) => Object.values(row.ratingNotes ?? {}))).toEqual([
    ['For A only'],
    [],
    [],
  ]);
});

test('Clear asks before it takes a note, and Undo names what it brings back', async () => {
  const board = boardOf({ A: '.', B: '0' });
  await openMatrix(board);
  await tapId(cellId(board, 0, 0));
  await press('Note');
  fireEvent.changeText(screen.getByLabelText('Note'), 'Seen twice');
  await press('For');
  await press('A, E1: For, with a note');
  await press('Clear');
  await press('Keep them');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Seen twice');
  await press('Clear');
  await press('Clear both');
  expect(ratings(board)).toEqual(['.', 'c']);
  await press('Undo');
  expect(await screen.findByText('Undid clearing “E1” on “A”.')).toBeOnTheScreen();
});
