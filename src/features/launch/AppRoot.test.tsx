import { boardOf, storedRecords } from '@test/builders';
import { memoryStore } from '@test/memoryStore';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { Text } from '@/components/Text';
import { openDeviceStorage } from '@/features/store/storage/device';
import { UnsupportedHost } from '@/features/store/storage/keyValue';

import { AppRoot } from './AppRoot';
import { WithBoard } from './WithBoard';

jest.mock('@/features/store/storage/device');

const opening = jest.mocked(openDeviceStorage);
const board = boardOf({}, { title: 'Damp wall' });
const storageOf = (records = storedRecords({ boards: [board] })) => ({
  store: memoryStore(new Map(records)),
  restored: 0,
});
const heading = (name: string) => screen.findByRole('heading', { name });
const press = (name: string) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

function launch(id = board.id) {
  renderRouter({
    index: () => (
      <AppRoot>
        <WithBoard id={id}>{({ title }) => <Text level={1}>{title}</Text>}</WithBoard>
      </AppRoot>
    ),
  });
}

test('a launch that fails can be tried again', async () => {
  opening.mockRejectedValueOnce(new Error('Busy')).mockResolvedValueOnce(storageOf());
  launch();
  await heading("Couldn't open your journal");
  await press('Try again');
  expect(await heading('Damp wall')).toBeOnTheScreen();
});

test('a host that lacks storage says what would work', async () => {
  opening.mockRejectedValueOnce(new UnsupportedHost('Make a development build.'));
  launch();
  await heading("The app can't run here");
  expect(screen.getByText('Make a development build.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Try again' })).toBeNull();
});

test('a journal that is in use can be taken over', async () => {
  opening.mockImplementationOnce(
    (onInUse) => new Promise((open) => onInUse(() => open(storageOf()))),
  );
  launch();
  await heading('Open in another tab');
  await press('Use it here');
  expect(await heading('Damp wall')).toBeOnTheScreen();
});

test('rebuilding the index shows how far it has got', async () => {
  const boards = [board, ...Array.from({ length: 99 }, () => boardOf({}))];
  const storage = storageOf(storedRecords({ boards }).filter(([key]) => key !== 'boards'));
  const { get } = storage.store;
  let finish;
  const held = new Promise((resolve) => (finish = resolve));
  storage.store.get = (key) => (key.endsWith(boards[99].id) ? held.then(() => get(key)) : get(key));
  opening.mockResolvedValueOnce(storage);
  launch();
  await heading('Updating your list of boards');
  expect(screen.getByRole('progressbar', { name: 'Boards listed' })).toHaveAccessibilityValue({
    now: 50,
  });
  await act(async () => finish());
  expect(await heading('Damp wall')).toBeOnTheScreen();
});

test.each([
  ["This board isn't here", []],
  ["This board can't be read", [['hypotheses:other', 'garbled']]],
])('“%s” has a way home', async (title, records) => {
  opening.mockResolvedValueOnce(storageOf(records));
  launch('other');
  await heading(title);
  expect(screen.getByRole('button', { name: 'Go to your boards' })).toBeEnabled();
});

test('a listed board that turns out to be damaged says so, in place of Rename', async () => {
  const records = [...storedRecords({ boards: [board] }), [`hypotheses:${board.id}`, 'garbled']];
  opening.mockResolvedValueOnce(storageOf(records));
  renderRouter('./src/app');
  await heading('Boards');
  await press('Options for Damp wall');
  await press('Rename');
  expect(await screen.findByText(/^This board could not be read/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Title')).toBeNull();
}, 300_000);
