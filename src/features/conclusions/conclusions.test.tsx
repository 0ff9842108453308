import { ARGUMENT, boardOf, concluded, daysAfter } from '@test/builders';
import { press, type } from '@test/drive';
import { called, checkedIn } from '@test/forecasts';
import { openWith } from '@test/openWith';
import { router } from 'expo-router';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';

import { postpone, reopen } from '@/features/domain/conclusion';
import { MAX_EARLIER_CALLS } from '@/features/domain/limits';
import type { Board } from '@/features/domain/schema';
import { readBoards } from '@/features/store/boards';
import { updateSettings } from '@/features/store/settings';
import { addDays, dayOf, formatDay } from '@/utils/days';

// With a cold cache this compiles nearly every screen.
jest.setTimeout(300_000);

const daysAgo = (days: number) => daysAfter(new Date(), -days);
const inDays = (days: number) => addDays(dayOf(new Date()), days);
const damp = () => boardOf({ Gutter: '+ ++', Pipe: '- --' }, { question: 'Why is it damp?' });
const radio = (name: RegExp) => screen.getByRole('radio', { name });
const go = (board: Board, page = '') =>
  act(async () => router.navigate(`/board/${board.id}${page}`));
const stored = async ({ id }: Board) => (await act(() => readBoards([id])))[0]!;

async function pressId(testID: string) {
  const target = await screen.findByTestId(testID);
  await act(async () => fireEvent.press(target));
}

async function next(times = 1) {
  for (let count = 0; count < times; count++) await press('Next');
}

async function forecast(confidence: number) {
  await act(async () => fireEvent(screen.getByTestId('confidence'), 'valueChange', confidence));
  await press('1 month');
}

describe('Conclude', () => {
  test('a choice is made against the rank, reopened, made again and checked in', async () => {
    const board = boardOf({ Stay: '+ +', Leave: '- ++' }, { kind: 'choice' });
    await openWith([board], `/board/${board.id}/conclude`);
    await screen.findByText('Which star do you choose?');
    await press(/^Stay/, 'radio');
    expect(screen.queryByText(/^Why/)).toBeNull();
    await press(/^Leave/, 'radio');
    expect(screen.getByText('Why, though it ranks second?')).toBeOnTheScreen();
    await type('Your reason (optional)', 'I can live with the pay cut.');
    await next(2);
    await type('Pre-mortem', ARGUMENT);
    await next();
    expect(screen.getByText('How likely is it to work out?')).toBeOnTheScreen();
    await type('It counts as right if… (optional)', 'I am still there in October.');
    await forecast(75);
    await press('Save');
    expect(await screen.findByTestId('conclusion')).toHaveTextContent(
      /Chosen: Leave75% that it works/,
    );

    await pressId('reopen');
    await type('What changed? (optional)', 'The investor went quiet.');
    await pressId('reopen-confirm');
    await pressId('earlier-calls');
    expect(await screen.findByTestId('call-history')).toHaveTextContent(/75% on Leave.*went quiet/);
    await press(/^75% on Leave/);
    expect(screen.getByText('I can live with the pay cut.')).toBeOnTheScreen();
    await press('Open the star chart');

    await press('Conclude');
    await press(/^Leave/, 'radio');
    await next(2);
    expect(screen.getByLabelText('Pre-mortem')).toHaveDisplayValue(ARGUMENT);
    await next();
    expect(screen.getByText('Not set')).toBeOnTheScreen();
    await forecast(60);
    await press('Save');

    await press('Check in');
    expect(await screen.findByTestId('call')).toHaveTextContent(
      /You chose.*still there in October.*Why, though it ranked second.*pay cut/,
    );
    expect(screen.getByText('Did it work out?')).toBeOnTheScreen();
    await press(/^Right/, 'radio');
    await press('Save');
    expect(await screen.findByText('It worked out')).toBeOnTheScreen();
    expect(screen.getByTestId('call-history')).toHaveTextContent(
      /60% on Leave.*75% on Leave.*Right/,
    );
  });

  test("going back to choose another leaves the first one's confidence and pre-mortem", async () => {
    const board = damp();
    await openWith([board], `/board/${board.id}/conclude`);
    await press(/^Gutter/, 'radio');
    await next(2);
    await type('Pre-mortem', ARGUMENT);
    await next();
    await forecast(85);
    for (let step = 3; step > 0; step--) await press('Back');
    await press(/^Pipe/, 'radio');
    await next(2);

    expect(screen.getByLabelText('Pre-mortem')).toHaveDisplayValue('');
    expect(screen.getByTestId('earlier-pre-mortem')).toHaveTextContent(/about “Gutter”/);
    await press('Start from this');
    await next();
    expect(screen.getByText('Not set')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('a falsifier is set and linked in the review, and then needs confirming', async () => {
    const board = damp();
    await openWith([board], `/board/${board.id}/conclude`);
    await press(/^Gutter/, 'radio');
    await next();
    const card = () => screen.getByTestId(`review-${board.hypotheses[0]!.id}`);
    const pressInCard = (name: string) =>
      act(async () => fireEvent.press(within(card()).getByRole('button', { name })));
    await pressInCard('Set falsifier');
    await type('Falsifier', 'It is damp in a drought.');
    await press('Save');
    expect(card()).toHaveTextContent(/in a drought.*Falsifier not observed/);

    await pressInCard('Link observation');
    await press(/^E2/, 'checkbox');
    await press('Done');
    expect(card()).toHaveTextContent(/Linked observation: E2.*Falsifier observed/);
    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
    await press('Conclude on it anyway', 'checkbox');
    expect(screen.getByRole('button', { name: 'Next' })).toBeEnabled();
  });

  test('unsaved answers say that they are back, and discarding them can be undone', async () => {
    const board = damp();
    await openWith([board], `/board/${board.id}/conclude`);
    await act(() => updateSettings({ strictBayes: true }));
    await press(/^Gutter/, 'radio');
    await next(2);
    await type('Pre-mortem', ARGUMENT);
    await press('Finish later');
    await press('Conclude');
    await press('Discard');
    expect(radio(/^Gutter/)).not.toBeChecked();
    await press('Undo');
    expect(screen.getByLabelText('Pre-mortem')).toHaveDisplayValue(ARGUMENT);

    await next();
    await forecast(70);
    await press('Save');
    expect(await stored(board)).toMatchObject({ bayesMode: true, conclusion: { confidence: 70 } });
  });
});

describe('check-in', () => {
  test('an outcome that was picked and left is not saved later with a note', async () => {
    const board = concluded(damp(), { at: daysAgo(40), outcome: 'right' });
    await openWith([board], `/board/${board.id}`);
    await press('Edit outcome');
    await press(/^Wrong/, 'radio');
    await press('Back');
    await press('Edit outcome');
    await type('What happened? (optional)', 'It dried out.');
    await press('Save');
    expect((await stored(board)).conclusion).toMatchObject({
      outcome: 'right',
      outcomeNote: 'It dried out.',
    });
  });

  test('Cancel saves nothing, and a stray tap on it costs no text', async () => {
    const board = concluded(damp(), { at: daysAgo(40), outcome: 'right' });
    await openWith([board], `/board/${board.id}`);
    await press('Edit outcome');
    await press(/^Wrong/, 'radio');
    await type('What happened? (optional)', 'It came back.');
    await press('Cancel');
    expect((await stored(board)).conclusion).toEqual(board.conclusion);
    await press('Edit outcome');
    expect(screen.getByLabelText('What happened? (optional)')).toHaveDisplayValue('It came back.');
    expect(radio(/^Right/)).toBeChecked();
  });

  test.each([
    [/^None, or not sure/, undefined],
    [/^Something not on the board/, 'none'],
  ])('a failed choice tells no better option from a missing one: %s', async (answer, truth) => {
    const board = concluded({ ...damp(), kind: 'choice' }, { at: daysAgo(30) });
    await openWith([board], `/board/${board.id}/check-in`);
    await press(/^Wrong/, 'radio');
    await press(answer, 'radio');
    await press('Save');
    const { conclusion } = await stored(board);
    expect([conclusion?.outcome, conclusion?.trueHypothesis]).toEqual(['wrong', truth]);
  });

  test('Ask me later forgets the pick and keeps the note', async () => {
    const board = concluded(damp(), { at: daysAgo(30) });
    await openWith([board], `/board/${board.id}/check-in`);
    await press(/^Right/, 'radio');
    expect(screen.queryByTestId('early-check-in')).toBeNull();
    await type('What happened? (optional)', 'Dry so far.');
    await press('Ask me later');
    await press('1 week');
    await press('Move check-in');
    expect((await stored(board)).conclusion?.checkInDate).toBe(inDays(7));

    await go(board, '/check-in');
    expect(await screen.findByLabelText('What happened? (optional)')).toHaveDisplayValue(
      'Dry so far.',
    );
    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
  });

  test('before its date it says that it is early, and Ask me later only goes later', async () => {
    const board = concluded(damp(), { at: new Date() });
    const inAYear = postpone(concluded(damp(), { at: new Date() }), inDays(365), new Date());
    await openWith([board, inAYear], `/board/${board.id}/check-in`);
    expect(await screen.findByTestId('early-check-in')).toHaveTextContent(/early/);
    expect(screen.getByText('Why is it damp?')).toBeOnTheScreen();
    await press('Ask me later');
    expect(screen.getByText(`It is set for ${formatDay(inDays(30))}.`)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: '1 year' })).toBeNull();
    await press('1 week');
    await press('Move check-in');
    expect((await stored(board)).conclusion?.checkInDate).toBe(inDays(37));

    await go(inAYear, '/check-in');
    expect(await screen.findByRole('button', { name: 'Ask me later' })).toBeDisabled();
    expect(screen.getByText(/already a year away/)).toBeOnTheScreen();
  });

  test('an edit moves the score from where it stood, and Cancel goes back the way it came', async () => {
    const [first, second] = [70, 40].map((confidence) =>
      concluded(damp(), { confidence, at: daysAgo(40), outcome: 'right' }),
    );
    const app = await openWith([first, second], `/board/${second.id}`);
    await press('Edit outcome');
    await press('Cancel');
    expect(app.getPathname()).toBe(`/board/${second.id}`);

    await press('Edit outcome');
    await press(/^Wrong/, 'radio');
    await press('Save');
    expect(await screen.findByTestId('score-effect')).toHaveTextContent(/0\.13.*Down from 0\.23/);
    await press('Edit outcome');
    await press('Cancel');
    expect(screen.getByTestId('score-effect')).toHaveTextContent(/0\.13.*It would be 0\.09/);
  });
});

describe('the record', () => {
  test('a miss shows the ratings that counted against the truth', async () => {
    const board = checkedIn(called(damp(), [['Gutter', 90]]), 'wrong', 'Pipe');
    await openWith([board], `/board/${board.id}`);
    await press(/^Concluded: Gutter/);
    const objections = await screen.findAllByTestId(/^objection-/);
    expect(objections.map((row) => row.props.testID)).toEqual(
      [1, 0].map((column) => `objection-${board.evidence[column]!.id}`),
    );
  });

  test('Reopen on a due board offers the check-in first, and then leads to the board', async () => {
    const board = concluded(damp(), { at: daysAgo(30) });
    const app = await openWith([board], `/board/${board.id}/record`);
    await press('Reopen');
    expect(screen.getByText('Check in first?')).toBeOnTheScreen();
    await press('Reopen anyway');
    expect(app.getPathname()).toBe(`/board/${board.id}`);
    expect((await stored(board)).earlierCalls).toHaveLength(1);
  });

  test('a full history says so, and keeps every call', async () => {
    let board = concluded(damp(), { at: new Date() });
    for (let count = 0; count < MAX_EARLIER_CALLS; count++) {
      board = concluded(reopen(board, new Date()), { at: new Date() });
    }
    await openWith([board], `/board/${board.id}`);
    await pressId('reopen');
    expect(screen.getByText(/at most 50 earlier calls/)).toBeOnTheScreen();
    expect(screen.getByTestId('reopen-confirm')).toBeDisabled();
  });
});

test.each([
  ['check-in', 'Nothing to check in on yet', damp()],
  ['conclude', 'This board is already concluded', concluded(damp())],
  ['conclude', 'Not ready to conclude', boardOf({ Gutter: '+' })],
])('a link to %s that says “%s” leads to the board', async (page, title, board) => {
  const app = await openWith([board], `/board/${board.id}/${page}`);
  await screen.findByText(title);
  await press('Open the star chart');
  expect(app.getPathname()).toBe(`/board/${board.id}`);
});

test('one check-in leads on to the next that is due', async () => {
  const [first, second] = [40, 30].map((days) => concluded(damp(), { at: daysAgo(days) }));
  const app = await openWith([first, second], `/board/${first.id}/check-in`);
  await press(/^Right/, 'radio');
  await press('Save');
  await press(/^Your next check-in is due today/);
  expect(app.getPathname()).toBe(`/board/${second.id}/check-in`);
});
