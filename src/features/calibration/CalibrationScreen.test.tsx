import { ARGUMENT, boardOf, concluded, daysAfter } from '@test/builders';
import { press } from '@test/drive';
import { called, callsAt, checkedIn, plantedYear, resolvedBoards } from '@test/forecasts';
import { openWith } from '@test/openWith';
import { screen, within } from 'expo-router/testing-library';

// With a cold cache this compiles nearly every screen.
jest.setTimeout(300_000);

const textOf = (testID: string) => expect(screen.getByTestId(testID));

test('a year with planted habits has each one named, and each opens its decisions', async () => {
  const boards = plantedYear();
  const app = await openWith(boards, '/calibration');
  const verdict = within(await screen.findByTestId('verdict')).getByTestId('verdict-sureCalls');
  expect(verdict).toHaveTextContent(/At 90% or more, you were right 1 time in 5\./);
  textOf('left-out').toHaveTextContent('Not scored: 1 unclear, 1 withdrawn.');
  textOf('brier').toHaveTextContent('0.29');
  textOf('brier-first').toHaveTextContent('0.33');

  await press('Lessons', 'radio');
  textOf('lesson-followed').toHaveTextContent(/17 of 22 right/);
  textOf('lesson-overrode').toHaveTextContent(/0 of 6 right/);
  textOf('following-moral').toHaveTextContent(
    'You have been right more often when you followed it.',
  );
  textOf('lesson-off-board').toHaveTextContent(/4 of 11/);
  textOf('lesson-ruled-out').toHaveTextContent(/2 of 11/);
  textOf('lesson-passed-over').toHaveTextContent(/3 of 11/);
  textOf('lesson-unexplained').toHaveTextContent(/2 of 11/);
  textOf('lesson-first-calls').toHaveTextContent(/0\.33, final 0\.29/);
  await screen.findByText('What happened in miss 11.');
  expect(screen.getAllByTestId(/^miss-/)[0]).toHaveTextContent(
    new RegExp(`90% · Wrong.*You feared${ARGUMENT}What happened.*miss 11`),
  );

  await press(/^You had ruled it out/);
  expect(screen.getAllByText('Wrong at 90% · Demand fell')).toHaveLength(2);
  await press('Decision 25');
  expect(app.getPathname()).toBe(`/board/${boards[24]!.id}/record`);
  expect(
    await screen.findByText('You ruled it out, after making this case for it'),
  ).toBeOnTheScreen();
});

test('a record with no habit is given none, and a period leaves the verdict alone', async () => {
  await openWith(resolvedBoards(callsAt(75, 24, 18)), '/calibration');
  expect(await screen.findByTestId('verdict-none')).toHaveTextContent(/^No pattern.*18 of 24/);
  expect(screen.queryByTestId('brier-first')).toBeNull();
  await press('Last 20', 'radio');
  textOf('verdict').toHaveTextContent(/18 of 24/);
  textOf('bucket-7').toHaveTextContent(/70% right · n=20/);

  await press(/^70–79%/);
  await press('Wrong', 'radio');
  expect(screen.getAllByRole('button', { name: /^Call \d+/ })).toHaveLength(6);
  await press('Close');
  await press('Lessons', 'radio');
  textOf('following-moral').toHaveTextContent(/^Too few to compare/);
  textOf('lesson-off-board').toBeDisabled();
  await screen.findAllByText(ARGUMENT);
});

test('the headline denies no habit that a lesson names', async () => {
  const boards = (title: string, outcome: 'right' | 'wrong') =>
    Array.from({ length: 6 }, () =>
      checkedIn(called(boardOf({ A: '+', B: '-' }), [[title, 50]]), outcome),
    );
  await openWith([...boards('A', 'right'), ...boards('B', 'wrong')], '/calibration');
  await press('Lessons', 'radio');
  textOf('following-moral').toHaveTextContent(/right more often when you followed it/);
  textOf('verdict-none').toHaveTextContent(/^No pattern stands out yet in your confidence/);
});

test("on a check-in's own day, it is due and not overdue", async () => {
  const due = concluded(boardOf({ A: '+', B: '-' }), { at: daysAfter(new Date(), -30) });
  await openWith([due], '/calibration');
  expect(await screen.findByText(/next check-in is due today.*1 due today/s)).toBeOnTheScreen();
});
