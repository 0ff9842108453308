import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { BackHandler, Dimensions } from 'react-native';

import { addDays, dayOf } from '@/utils/days';

import { ARGUMENT } from './builders';
import { alarms, deliver, device, tap } from './fakeNotifications';

// With a cold cache this compiles nearly every screen.
jest.setTimeout(300_000);

async function press(name: string | RegExp, role = 'button') {
  const target = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(target));
}

async function pressId(testID: string) {
  const target = await screen.findByTestId(testID);
  await act(async () => fireEvent.press(target));
}

async function type(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function addList(kind: string, titles: string[]) {
  await press(`Add ${kind}`);
  await type('Title', titles.join('\n'));
  await press(`Add ${titles.length} ${kind}s`);
  await press('Done');
}

test('a blank board is rated, concluded, reminded of after a restart, and scored', async () => {
  // The presets start at double text size, where the matrix folds its buttons into a menu.
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  const backListeners = jest.spyOn(BackHandler, 'addEventListener');
  renderRouter('./src/app');
  await press('New board');
  await type('Title', 'Why is the back room damp?');
  await press('Create board');
  await addList('star', ['The gutter is blocked', 'A pipe is leaking']);
  await addList('observation', ['Worse after rain', 'The water meter stays still']);
  await pressId('rate-remaining');
  for (const value of ['strongFor', 'against', 'neutral', 'strongAgainst']) {
    await pressId(`rate-${value}`);
  }

  await press('Conclude');
  await press(/The gutter is blocked/, 'radio');
  await press('Next');
  await press('Next');
  await type('Pre-mortem', ARGUMENT);
  // Android's Back goes back a step, not out of the flow.
  act(() => void backListeners.mock.lastCall![1]({ type: 'hardwareBackPress', timeStamp: 0 }));
  expect(screen.getByText(/Step 2 of 4/)).toBeOnTheScreen();
  await press('Next');
  await press('Next');
  fireEvent(screen.getByTestId('confidence'), 'valueChange', 70);
  await press('1 week');
  expect(device.prompts).toBe(0);
  await press('Save');
  expect(await screen.findByTestId('conclusion')).toHaveTextContent(/gutter is blocked.*70% sure/);

  const firesAt = new Date(`${addDays(dayOf(new Date()), 7)}T09:00:00`);
  await waitFor(() => expect(Object.values(alarms())).toEqual([firesAt]));

  // The app is closed when the reminder fires, and the tap starts it.
  screen.unmount();
  jest.setSystemTime(firesAt);
  // MMKV's stand-in would empty its files on being opened again.
  Object.assign(globalThis, { setupMMKVInstance: () => true });
  tap(deliver(Object.keys(alarms())[0]!));
  renderRouter('./src/app');
  expect(await screen.findByText(ARGUMENT)).toBeOnTheScreen();
  await press(/^Wrong/, 'radio');
  await press('Save');
  expect(await screen.findByTestId('score-effect')).toHaveTextContent(/0\.49/);

  await press('See your calibration');
  expect(await screen.findByTestId('bucket-7')).toHaveTextContent(/0% right · n=1/);
  expect(screen.getByTestId('brier')).toHaveTextContent('0.49');
  expect(alarms()).toEqual({});
});
