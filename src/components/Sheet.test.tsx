import { countRenders } from '@test/countRenders';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Button } from './Button';
import { MenuSheet } from './MenuSheet';
import { Sheet } from './Sheet';
import { Shell } from './Shell';
import { TextField } from './TextField';

// The toast host animates when it mounts.
jest.useFakeTimers();

function Owner() {
  const [text, setText] = useState('');
  const [open, setOpen] = useState<'menu' | 'rename'>();
  const close = () => setOpen(undefined);
  return (
    <>
      <Button label="Options" onPress={() => setOpen('menu')} />
      {open === 'menu' && (
        <MenuSheet
          title="Menu"
          onClose={close}
          actions={[{ label: 'Rename', onPress: () => setOpen('rename') }]}
        />
      )}
      {open === 'rename' && (
        <Sheet title="New name" dirty={text !== ''} onClose={close}>
          <TextField label="Name" autoFocus value={text} onChangeText={setText} />
        </Sheet>
      )}
    </>
  );
}

const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));
const type = (text: string) =>
  act(async () => fireEvent.changeText(screen.getByLabelText('Name'), text));

function openRename() {
  const frame = { x: 0, y: 0, width: 390, height: 844 };
  render(
    <SafeAreaProvider
      initialMetrics={{ frame, insets: { top: 47, right: 0, bottom: 34, left: 0 } }}
    >
      <Shell>
        <Owner />
      </Shell>
    </SafeAreaProvider>,
  );
  press('Options');
  press('Rename');
}

test('one sheet replaces another, and hides the screen from screen readers until it closes', () => {
  openRename();
  expect(screen.queryByText('Menu', { includeHiddenElements: true })).toBeNull();
  expect(screen.queryByRole('button', { name: 'Options' })).toBeNull();
  press('Close');
  expect(screen.getByRole('button', { name: 'Options' })).toBeOnTheScreen();
});

test('Back asks before dropping typed text, and Back again returns to it', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const back = () => act(() => void listen.mock.lastCall?.[1]({} as never));
  openRename();
  await type('hello');
  back();
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Name')).toBeNull();
  back();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('hello');
  press('Close');
  press('Discard');
  expect(screen.getByRole('button', { name: 'Options' })).toBeOnTheScreen();
});

test('a press in a sheet survives a slide of the finger, however its button is measured', () => {
  openRename();
  const close = screen.getByRole('button', { name: 'Close' });
  const measure = (report: (...box: number[]) => void) => report(0, 0, 44, 44, 330, -900);
  const touch = (pageY: number) => ({
    persist: () => {},
    currentTarget: { measure },
    nativeEvent: { pageX: 350, pageY },
  });
  act(() => {
    close.props.onResponderGrant(touch(500));
    close.props.onResponderMove(touch(502));
    close.props.onResponderRelease(touch(502));
  });
  expect(screen.queryByLabelText('Name')).toBeNull();
});

test('a key reaches its field in one render, and renders nothing of the frame', async () => {
  openRename();
  await type('h');
  const rendered = await countRenders(() => type('he'));
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('he');
  expect(rendered.filter((name) => name === 'TextField')).toHaveLength(1);
  expect(rendered.filter((name) => /Shell|SheetLayer|SheetFrame|SheetScroll/.test(name))).toEqual(
    [],
  );
});

test('a field takes the focus at once, or after the keyboard of the last one has left', async () => {
  openRename();
  expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', true);
  screen.unmount();

  let leave = () => {};
  jest.mocked(KeyboardController.isVisible).mockReturnValueOnce(true);
  jest
    .mocked(KeyboardController.dismiss)
    .mockReturnValueOnce(new Promise((done) => (leave = done)));
  const focus = jest.mocked(TextInput.prototype.focus).mockClear();
  openRename();
  expect(screen.getByLabelText('Name')).toHaveProp('autoFocus', false);
  expect(focus).not.toHaveBeenCalled();
  await act(async () => leave());
  expect(focus).toHaveBeenCalledTimes(1);
});
