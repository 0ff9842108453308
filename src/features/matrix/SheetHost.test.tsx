import { ARGUMENT, boardOf, concluded, NOW } from '@test/builders';
import { press, type } from '@test/drive';
import { latest as latestOf, openMatrix, tapId } from '@test/matrix';
import { act, fireEvent, renderRouter, screen, within } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { rateCell } from '@/features/domain/cells';
import { setFalsifierLink } from '@/features/domain/falsifiers';
import { ruleOut } from '@/features/domain/hypotheses';
import { undo } from '@/features/store/edits';
import { deleteEverything, journal, setAiAvailable } from '@/features/store/journal';
import { updateSettings } from '@/features/store/settings';

// With a cold cache this compiles nearly every screen.
jest.setTimeout(300_000);

/** Opens a board's screen, and gives a way to read the board as it then is. */
async function show(board) {
  await openMatrix(board);
  return () => latestOf(board);
}

const openRow = (board, row) => tapId(`row-menu-${board.hypotheses[row].id}`);
const openColumn = (board, column) => tapId(`evidence-${board.evidence[column].id}`);
const cellOf = (board, row, column) => ({
  hypothesisId: board.hypotheses[row].id,
  evidenceId: board.evidence[column].id,
});
const rowsOf = ({ hypotheses }) => hypotheses.map(({ title, ratings }) => [title, ratings]);

/** Leaves the board with its sheets open, as a restart would, and comes back. */
async function leaveAndReturn(board) {
  screen.unmount();
  // MMKV's stand-in would empty its files on being opened again.
  Object.assign(globalThis, { setupMMKVInstance: () => true });
  renderRouter('./src/app', { initialUrl: `/board/${board.id}` });
  await screen.findByRole('button', { name: 'Board options' });
}

afterEach(() => act(deleteEverything));

test('a table is pasted on an empty board, swapped, and added as one undo step', async () => {
  const board = boardOf({});
  const latest = await show(board);
  await press('Add star');
  await type('Title', '\tRain\tMeter\r\nPipe\tI\t?\r\nGutter\tCC\tN\r\nRoof\tC\tII\r\n');
  expect(screen.getByTestId('table-left-out')).toHaveTextContent(/“\?” is not a rating/);
  await press('Swap');
  expect(screen.getByTestId('table-preview')).toHaveTextContent(
    /2 observations across the top, 3 stars down the side, 5 ratings.*1\. Rain2\. Meter.*Pipe.*Gutter/,
  );
  await tapId('entry-confirm');
  expect(screen.queryByTestId('entry-text')).toBeNull();
  expect(rowsOf(latest())).toEqual(rowsOf(boardOf({ Pipe: '- .', Gutter: '++ 0', Roof: '+ --' })));
  await act(() => undo(board.id));
  expect(latest()).toMatchObject({ hypotheses: [], evidence: [] });
});

test('a paste that was likely meant otherwise is pointed out', async () => {
  await show(boardOf({ Pipe: '', Roof: '' }));
  await press('Add observation');
  await type('Title', '\tPipe\tRoof\nRain\t2\t-1\nSun\t1\t-2');
  expect(screen.getByTestId('not-a-table')).toHaveTextContent(/No cell holds a rating/);
  await type('Title', '\tRain\tSun\nPipe\tC\tI\nRoof\tI\tC');
  expect(screen.getByText(/stars would be added as observations/)).toBeOnTheScreen();
  await press('Swap');
  expect(screen.queryByText(/would be added as/)).toBeNull();
});

test('a table that could not be saved comes back in its sheet', async () => {
  const latest = await show(boardOf({}));
  const text = '\tA\tB\nRain\tC\tI';
  await press('Add star');
  await type('Title', text);
  jest.spyOn(journal().boards, 'save').mockRejectedValueOnce(new Error('The disk is full'));
  await tapId('entry-confirm');
  expect(await screen.findByTestId('entry-text')).toHaveDisplayValue(text);
  expect(latest().hypotheses).toEqual([]);
  await tapId('entry-confirm');
  expect(latest().hypotheses).toHaveLength(2);
});

test('a table past a limit names the limit, and adds nothing', async () => {
  const latest = await show(boardOf({}));
  await press('Add star');
  await type('Title', `\tA\tB${'\nRain\tC\tI'.repeat(301)}`);
  await tapId('entry-confirm');
  expect(screen.getByText(/at most 300 observations.*adds 301/)).toBeOnTheScreen();
  expect(latest()).toMatchObject({ hypotheses: [], evidence: [] });
});

test('a statement in "Why?" opens its rating, and closing that returns to "Why?"', async () => {
  await show(boardOf({ A: '0 + 0', B: '0 0 -', C: '-- ++ ++' }));
  await tapId('why');
  await press(/Without it, “C” would lead/);
  expect(screen.getByTestId('rating-hypothesis')).toHaveTextContent('C');
  await press('Close');
  await press('A, E2: For');
  expect(screen.getByTestId('rating-hypothesis')).toHaveTextContent('A');
  await tapId('rate-against');
  expect(screen.getByText('Tied: “A” and “B” share first place.')).toBeOnTheScreen();
});

test("a hypothesis's page argues against it first, and splits it in two", async () => {
  const board = boardOf({ A: '+ . -- 0', B: '0 0 0 0' });
  const latest = await show(board);
  await openRow(board, 0);
  const headings = screen.getAllByRole('heading', { name: /^(Against it|For it|Unrated)$/ });
  expect(headings.map(({ props }) => props.children)).toEqual(['Against it', 'For it', 'Unrated']);
  expect(within(screen.getByLabelText('Against it')).getByText('3. E3')).toBeOnTheScreen();
  await press('Duplicate with ratings');
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('A (copy)');
  await type('Title', 'A, in\nwinter');
  await press('Save');
  expect(rowsOf(latest())).toEqual([
    ...rowsOf(board),
    ['A, in winter', board.hypotheses[0].ratings],
  ]);
});

test('evidence is set aside and counted again, with what that does to the lead', async () => {
  const board = boardOf({ A: '0 +', C: '-- ++' });
  const latest = await show(board);
  await openColumn(board, 0);
  expect(screen.getByText('Without it, “C” would lead.')).toBeOnTheScreen();
  await press('Set aside');
  expect(latest().evidence[0].setAside).toBe(true);
  await openColumn(board, 0);
  expect(screen.getByText('With it, “A” would lead.')).toBeOnTheScreen();
  await press('Count it again');
  expect(latest().evidence).toEqual(board.evidence);
});

test('a falsifier is set and linked in place, and the old rating is shown before it goes', async () => {
  const plain = boardOf({ A: '++ +', B: '0 0' }, { kind: 'choice' });
  const board = rateCell(plain, cellOf(plain, 0, 0), 'strongFor', 'Fits well');
  const latest = await show(board);
  await tapId('why');
  fireEvent.press(screen.getAllByRole('button', { name: 'No falsifier set' })[0]);
  await press('Set falsifier');
  expect(screen.getByLabelText('Falsifier').props.placeholder).toBe(
    'What would make it the wrong choice?',
  );
  await type('Falsifier', 'The rent doubles');
  await press('Save');
  await press('Link observation');
  await press('E1', 'checkbox');
  expect(screen.getByText(/Current rating: Strongly for.*“Fits well”/)).toBeOnTheScreen();
  expect(rowsOf(latest())).toEqual(rowsOf(board));
  await press('Also rate Strongly against');
  await press('Done');
  expect(screen.getByRole('heading', { name: 'Falsifier observed' })).toBeOnTheScreen();
  expect(rowsOf(latest())).toEqual(rowsOf(boardOf({ A: '-- +', B: '0 0' })));
  expect(latest().hypotheses[0].ratingNotes).toBeUndefined();
});

test('the evidence editor refuses an unseen title, and shows a rating before replacing it', async () => {
  const board = boardOf({ A: '++', B: '0' });
  const latest = await show(board);
  await openColumn(board, 0);
  await press('Edit');
  await type('Title', '\u200b');
  await press('Save');
  expect(screen.getByText("This can't be empty.")).toBeOnTheScreen();
  await type('Title', 'Rain');
  await type('Source', 'The surveyor');
  await press('This is the falsifier for A', 'checkbox');
  expect(screen.getByText('Current rating: Strongly for.')).toBeOnTheScreen();
  await press('Also rate that cell Strongly against', 'checkbox');
  await press('Save');
  expect(latest().evidence[0]).toMatchObject({
    title: 'Rain',
    source: 'The surveyor',
    falsifiesHypothesisIds: [board.hypotheses[0].id],
  });
  expect(rowsOf(latest())).toEqual(rowsOf(boardOf({ A: '--', B: '0' })));
});

test('Rule out waits for thirty characters that can be seen', async () => {
  const board = boardOf({ A: '+', B: '-' });
  const latest = await show(board);
  await openRow(board, 0);
  await press('Rule out');
  await type('The strongest case for it', '\u200b'.repeat(30));
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  await type('The strongest case for it', ARGUMENT);
  await press('Confirm');
  expect(latest().hypotheses[0]).toMatchObject({ status: 'ruledOut', steelMan: ARGUMENT });
});

test('text that only version 1 allowed blocks neither Edit nor Rule out', async () => {
  const board = boardOf({ A: '+', B: '-' });
  const old = { title: '\u200b', steelMan: '\u200b'.repeat(30) };
  Object.assign(board.hypotheses[0], old);
  const latest = await show(board);
  await openRow(board, 0);
  await press('Edit');
  await type('Notes', 'Still here');
  await press('Save');
  await openRow(board, 0);
  await press('Rule out');
  await press('Confirm');
  expect(latest().hypotheses[0]).toMatchObject({ ...old, notes: 'Still here', status: 'ruledOut' });
});

test('a delete names the steel-man, or the observed falsifier, that goes with it', async () => {
  const plain = boardOf({ A: '+', B: '-' });
  const linked = setFalsifierLink(plain, cellOf(plain, 0, 0), true);
  const board = ruleOut(linked, plain.hypotheses[1].id, ARGUMENT, NOW);
  const latest = await show(board);
  await openRow(board, 1);
  await press('Delete');
  expect(screen.getByText(/will be erased, with .* the steel-man .* for it\.$/)).toBeOnTheScreen();
  await press('Delete');
  await openColumn(board, 0);
  await press('Delete');
  expect(screen.getByText(/“A”, which will no longer read “observed”/)).toBeOnTheScreen();
  await press('Delete');
  expect(latest()).toMatchObject({ hypotheses: [{ title: 'A' }], evidence: [] });
});

test('a falsifier abandoned in Edit does not replace one saved since', async () => {
  const board = boardOf({ A: '+', B: '-' });
  const latest = await show(board);
  await openRow(board, 0);
  await press('Edit');
  await type('Falsifier', 'Abandoned');
  await type('Notes', 'Half written');
  await leaveAndReturn(board);
  await openRow(board, 0);
  await press('Set falsifier');
  await type('Falsifier', 'Newer');
  await press('Save');
  await openRow(board, 0);
  await press('Edit');
  await type('Title', 'Retitled');
  await press('Save');
  expect(latest().hypotheses[0]).toMatchObject({
    title: 'Retitled',
    notes: 'Half written',
    falsifier: 'Newer',
  });
});

test('the One-sided flag explains itself in the words of its kind of board', async () => {
  const board = boardOf({ A: '+ +', B: '- 0' }, { kind: 'choice' });
  await show(board);
  await tapId(`bias-${board.hypotheses[0].id}`);
  expect(screen.getByText(/make you regret choosing it/)).toBeOnTheScreen();
});

test('the menu settles all suggestions, and shows the description', async () => {
  const seed = { suggested: [[true, false], [true]], description: 'The back room is damp.' };
  const board = boardOf({ A: '+ 0', B: '- 0' }, seed);
  const latest = await show(board);
  expect(screen.getByTestId('why')).toHaveTextContent(/2 suggestions to review/);
  await press('Board options');
  await press(/^Clear all suggestions/);
  expect(rowsOf(latest())).toEqual(rowsOf(boardOf({ A: '. 0', B: '. 0' })));
  await act(() => undo(board.id));
  await press('Board options');
  await press(/^Accept all suggestions/);
  expect(rowsOf(latest())).toEqual(rowsOf(boardOf({ A: '+ 0', B: '- 0' })));
  await press('Board options');
  expect(screen.queryByText(/all suggestions/)).toBeNull();
  await press(/^Your description/);
  expect(screen.getByText(seed.description)).toBeOnTheScreen();
});

test('the menu changes the kind, renames and saves a template, after a conclusion too', async () => {
  const latest = await show(concluded(boardOf({ A: '+', B: '-' })));
  await press('Board options');
  await press(/^Kind of board/);
  await press(/^Choose what to do/, 'radio');
  await press('Board options');
  await press(/^Rename/);
  await type('Title', 'Which flat?');
  await press('Save');
  expect(latest()).toMatchObject({ kind: 'choice', title: 'Which flat?' });
  await press('Board options');
  await press('Save as template');
  await press('Save');
  expect(journal().templates.latest).toMatchObject([{ name: 'Which flat?' }]);
});

test('at large text, one Add button leads to both forms', async () => {
  const latest = await show(boardOf({ Pipe: '+' }));
  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 2 } }));
  for (const [form, title] of [
    ['add-hypothesis', 'Roof'],
    ['add-evidence', 'Rain'],
  ]) {
    await press('Add');
    await tapId(form);
    await type('Title', title);
    await tapId('entry-confirm');
    await press('Close');
  }
  expect(rowsOf(latest())).toEqual(rowsOf(boardOf({ Pipe: '+ .', Roof: '. .' })));
});

test('priors are typed in the editor, and scaled as its hints say', async () => {
  const board = boardOf({ Pipe: '0', Roof: '0' });
  await show(board);
  await act(() => updateSettings({ strictBayes: true }));
  act(() => setAiAvailable(true));
  await openRow(board, 0);
  await press('Edit');
  await type('Prior for Roof', '0.125');
  expect(screen.getByText('Will be 0.2')).toBeOnTheScreen();
  await press('Save');
  expect(screen.getByTestId(`posterior-${board.hypotheses[1].id}`)).toHaveTextContent('20.0%');
});
