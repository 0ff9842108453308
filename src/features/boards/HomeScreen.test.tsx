import { boardOf, concluded, daysAfter } from '@test/builders';
import { countRenders } from '@test/countRenders';
import { inListOrder, press, type } from '@test/drive';
import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import type { Board } from '@/features/domain/schema';
import { putBoards } from '@/features/store/boards';

const daysAgo = (days: number) => daysAfter(new Date(), -days);
const made = (title: string) => boardOf({ A: '+', B: '-' }, { title });

/** The latest updated first. */
const boards = [
  made('Damp patch'),
  boardOf({ A: '+', B: '-' }, { title: 'Drafted', suggested: [[true], [true]] }),
  concluded(made('Not yet due'), { at: daysAgo(1) }),
  concluded(made('Went well'), { at: daysAgo(90), outcome: 'right' }),
  concluded(made('Went badly'), { at: daysAgo(90), outcome: 'wrong' }),
  concluded(made('Move to Lisbon?'), { at: daysAgo(30) }),
].map((board, index): Board => ({ ...board, updatedAt: daysAgo(index).toISOString() }));

async function openHome() {
  const app = renderRouter('./src/app');
  await screen.findByRole('button', { name: 'New board' });
  await act(() => putBoards(boards));
  return app;
}

const titles = () =>
  inListOrder(screen.queryAllByRole('button', { name: /^Options for / })).map(({ props }) =>
    props.accessibilityLabel.replace('Options for ', ''),
  );

const card = (index: number) => screen.getByTestId(`board-${boards[index].id}`);

test('the banner lists what is due, the latest board leads the rest, and each card says what its board needs', async () => {
  await openHome();
  expect(screen.getByTestId('due-banner')).toHaveTextContent(/Move to Lisbon.*due today/);
  expect(titles()).toEqual(boards.map(({ title }) => title));
  expect(card(5)).toHaveTextContent(/Check-in due today/);
  expect(card(1)).toHaveTextContent(/^Drafted2 suggestions to review/);
  expect(card(2)).toHaveTextContent(/Check-in on \d/);
  expect(card(3)).toHaveTextContent(/^Went wellAResolved · Right/);
  expect(card(4)).toHaveTextContent(/Resolved · Wrong/);
});

test('the filter narrows the list and the search, and says when it hides everything', async () => {
  const app = await openHome();
  await press('Resolved', 'radio');
  expect(titles()).toEqual(['Went well', 'Went badly']);
  await type('Search boards', 'lisbon');
  await screen.findByText('No resolved boards match');
  await press('Show all');
  expect(screen.getByTestId('search-result')).toHaveTextContent('1 board found');
  await press(/^Move to Lisbon/);
  expect(app.getPathname()).toBe(`/board/${boards[5].id}`);
});

test('search finds the words of a pre-mortem', async () => {
  await openHome();
  await type('Search boards', 'easiest');
  await screen.findByText('4 boards found');
});

test('once the field has the focus, a first letter is answered in full at once', async () => {
  await openHome();
  const field = screen.getByRole('searchbox');
  await act(async () => fireEvent(field, 'focus'));
  fireEvent.changeText(field, 'easiest');
  expect(screen.getByTestId('search-result')).toHaveTextContent('4 boards found');
});

test('a letter renders no card that stays, and no list when all stay', async () => {
  await openHome();
  await type('Search boards', 'wen');
  await screen.findByText('2 boards found');
  const same = await countRenders(() => type('Search boards', 'went'));
  const fewer = await countRenders(() => type('Search boards', 'went wel'));
  expect(titles()).toEqual(['Went well']);
  expect(same).not.toContain('List');
  expect(fewer).not.toContain('BoardCard');
});

test('a search or a filter gives way to a new board only if it would hide it', async () => {
  await openHome();
  await type('Search boards', 'lisbon');
  await press('Options for Move to Lisbon?');
  await press('Duplicate');
  await screen.findByText('2 boards found');

  await press('New board');
  await type('Title', 'Something else');
  await press('Create board');
  await act(async () => router.back());
  await screen.findByText('Something else');
  expect(screen.queryByTestId('search-result')).toBeNull();

  await press('Resolved', 'radio');
  await press('Options for Went well');
  await press('Duplicate');
  await screen.findByText('Went well (copy)');
  expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
});

test('the menu renames and deletes, and a rename with no change moves nothing', async () => {
  await openHome();
  const before = titles();
  await press('Options for Drafted');
  await press('Rename');
  await type('Title', 'Drafted ');
  await press('Save');
  expect(titles()).toEqual(before);

  await press('Options for Went badly');
  await press('Rename');
  await type('Title', 'A lesson');
  expect(screen.queryByLabelText('Question')).toBeNull();
  await press('Save');
  expect(titles()[0]).toBe('A lesson');

  await press('Options for A lesson');
  await press('Delete');
  expect(screen.getByText(/leaves your calibration record/)).toBeOnTheScreen();
  await press('Delete board');
  expect(titles()).toEqual(before.filter((title) => title !== 'Went badly'));
});

test('a form makes way for another screen without a question, and keeps its text', async () => {
  await openHome();
  await press('Options for Damp patch');
  await press('Rename');
  await type('Title', 'Half typed');
  await act(async () => router.push(`/board/${boards[5].id}/check-in`));
  await press('Back');
  await press('Options for Damp patch');
  await press('Rename');
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Half typed');
});

test('an unknown address leads home', async () => {
  const app = await openHome();
  await act(async () => router.push('/nowhere'));
  expect(screen.getByText('There is nothing at this address')).toBeOnTheScreen();
  await press('Go to your boards');
  expect(app.getPathname()).toBe('/');
});
