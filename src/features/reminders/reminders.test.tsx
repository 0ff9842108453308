import { boardOf, concluded, NOW, type JournalContents } from '@test/builders';
import { alarms, deliver, device, resetDevice, tap } from '@test/fakeNotifications';
import { PhoneDisk } from '@test/phoneDisk';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState, Linking } from 'react-native';

import { postpone, reminderIdOf, reopen, resolve } from '@/features/domain/conclusion';
import type { Board } from '@/features/domain/schema';
import { deleteBoard } from '@/features/store/boards';
import { editOnceSaved } from '@/features/store/edits';
import { deleteEverything } from '@/features/store/journal';
import { useJournalState } from '@/features/store/state';

import { ReminderNote } from './ReminderNote';
import { offerReminders } from './reminders';
import { useReminders } from './useReminders';

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));

const DAY = 86_400_000;

/** Concluded `offset` days from `NOW`, so due 30 days after that. */
function waiting(offset = 0): Board {
  const board = boardOf({ 'Secret plan': '+', Other: '-' }, { title: 'Secret title' });
  return concluded(board, { at: new Date(NOW.getTime() + offset * DAY) });
}

function nineOn(day: string): Date {
  return new Date(`${day}T09:00:00`);
}

function Root() {
  useReminders();
  return <ReminderNote />;
}

/** Does something, then lets the work that it set off finish. */
function settled(action: () => unknown = () => undefined) {
  return act(async () => {
    await action();
    await new Promise((done) => setTimeout(done));
  });
}

async function launch(contents: JournalContents) {
  await new PhoneDisk(contents).launch();
  render(<Root />);
  await settled();
}

function returnToApp() {
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  return settled(() => listener('active'));
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: NOW, doNotFake: ['setTimeout', 'setImmediate', 'nextTick'] });
  resetDevice({ permission: 'granted' });
});

describe('permission', () => {
  test('is asked for at the first conclusion, not at launch', async () => {
    resetDevice();
    const board = waiting();
    await launch({ boards: [board] });
    expect(device.prompts).toBe(0);

    await settled(offerReminders);
    expect(device.prompts).toBe(1);
    expect(alarms()).toEqual({
      [board.conclusion!.reminderId!]: nineOn(board.conclusion!.checkInDate),
    });
    expect(JSON.stringify([...device.pending.values()])).not.toMatch(/Secret/);
    expect(screen.queryByTestId('reminder-note')).toBeNull();
  });

  test('denied: nothing is scheduled, it is not asked again, and a note says so once', async () => {
    resetDevice({ willAllow: false });
    await launch({ boards: [waiting()] });
    await settled(offerReminders);
    expect(alarms()).toEqual({});
    expect(screen.getByText(/no reminder will be sent/)).toBeOnTheScreen();

    await settled(() => fireEvent.press(screen.getByText('Turn on reminders')));
    expect(Linking.openSettings).toHaveBeenCalled();
    await settled(() => fireEvent.press(screen.getByLabelText('Dismiss')));

    // Android would allow a second prompt.
    device.permission = 'undetermined';
    await settled(offerReminders);
    expect(device.prompts).toBe(1);
    expect(screen.queryByTestId('reminder-note')).toBeNull();
  });

  test('granted or withdrawn later: reminders follow on return', async () => {
    resetDevice({ permission: 'denied' });
    await launch({ boards: [waiting()] });
    device.permission = 'granted';
    await returnToApp();
    expect(device.pending.size).toBe(1);
    expect(screen.queryByTestId('reminder-note')).toBeNull();

    device.permission = 'denied';
    await returnToApp();
    expect(device.pending.size).toBe(0);
  });

  test('can be given from the note, for a journal imported to a new phone', async () => {
    resetDevice();
    await launch({ boards: [waiting()] });
    await settled(() => fireEvent.press(screen.getByText('Turn on reminders')));
    expect(device.pending.size).toBe(1);
  });
});

test('a throwing library keeps the conclusion, says so, and is tried again', async () => {
  device.broken = true;
  await launch({ boards: [waiting()] });
  await settled(offerReminders);
  expect(useJournalState.getState().summaries).toMatchObject([{ status: 'concluded' }]);
  expect(screen.getByText(/Couldn't set a reminder/)).toBeOnTheScreen();

  device.broken = false;
  await returnToApp();
  expect(device.pending.size).toBe(1);
  expect(screen.queryByTestId('reminder-note')).toBeNull();
});

test('a moved date moves its reminder, and an unchanged one is left alone', async () => {
  const [moved, kept] = [waiting(), waiting()];
  await launch({ boards: [moved, kept] });
  device.scheduleCalls = 0;
  jest.setSystemTime(NOW.getTime() + DAY);
  await returnToApp();
  await settled(() => editOnceSaved(moved.id, (board, now) => postpone(board, '2026-12-24', now)));

  expect(device.scheduleCalls).toBe(1);
  expect(alarms()).toEqual({
    [reminderIdOf(moved.id)]: nineOn('2026-12-24'),
    [reminderIdOf(kept.id)]: nineOn(kept.conclusion!.checkInDate),
  });
});

test.each<[string, (id: string) => Promise<boolean>]>([
  ['Reopen', (id) => editOnceSaved(id, reopen)],
  [
    'Check-in',
    (id) => editOnceSaved(id, (board, now) => resolve(board, { outcome: 'right' }, now)),
  ],
  ['Delete', deleteBoard],
  ['Delete all data', deleteEverything],
])('%s cancels the reminder', async (_name, action) => {
  const board = waiting();
  await launch({ boards: [board] });
  expect(device.pending.size).toBe(1);
  await settled(() => action(board.id));
  expect(device.pending.size).toBe(0);
});

test('of 70, the soonest 64 are scheduled, and the rest as room appears', async () => {
  const boards = Array.from({ length: 70 }, (_, offset) => waiting(offset));
  const ids = boards.map(({ id }) => reminderIdOf(id));
  await launch({ boards: [...boards].reverse() });
  expect(Object.keys(alarms())).toEqual(ids.slice(0, 64));

  jest.setSystemTime(nineOn(boards[5]!.conclusion!.checkInDate));
  ids.slice(0, 6).forEach(deliver);
  await returnToApp();
  expect(Object.keys(alarms())).toEqual(ids.slice(6));

  // A reminder stays in the notification centre until its check-in is done with.
  await settled(() => deleteBoard(boards[0]!.id));
  expect([...device.delivered.keys()]).toEqual(ids.slice(1, 6));
});

test('a launch re-arms alarms that a force stop cleared', async () => {
  const board = waiting();
  await launch({ boards: [board] });
  const before = alarms();
  screen.unmount();
  device.pending.forEach((pending) => (pending.alarm = undefined));
  await launch({ boards: [board] });
  expect(alarms()).toEqual(before);
});

test('a tap opens that check-in, once', async () => {
  const board = waiting();
  await launch({ boards: [board] });
  tap(deliver(reminderIdOf(board.id)));
  screen.unmount();
  await launch({ boards: [board] });
  expect(jest.mocked(router.navigate).mock.calls).toEqual([[`/board/${board.id}/check-in`]]);
});
