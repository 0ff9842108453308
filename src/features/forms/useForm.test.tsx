import { PhoneDisk } from '@test/phoneDisk';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { z } from 'zod';

import { Button } from '@/components/Button';
import { TextField } from '@/components/TextField';
import { TEXT_RULES } from '@/features/domain/limits';

import { FormNotice } from './FormNotice';
import { useForm } from './useForm';

const schema = z.object({ title: z.string(), note: z.string(), outcome: z.string() });
const SAVED = { title: 'Saved', note: '', outcome: '' };

function Example({
  name = 'example',
  saved = {},
  save = (_: object): boolean | Promise<boolean> => true,
}) {
  const form = useForm({
    name,
    owner: 'none',
    schema,
    saved: { ...SAVED, ...saved },
    rules: { title: TEXT_RULES.boardTitle },
    notKept: ['outcome'],
    save,
  });
  return (
    <>
      <FormNotice form={form} />
      {schema.keyof().options.map((field) => (
        <TextField key={field} label={field} {...form.field(field)} />
      ))}
      <Button label="Save" onPress={() => void form.submit()} />
    </>
  );
}

let disk: PhoneDisk;
beforeEach(() => (disk = new PhoneDisk()).launch());

const type = (label: string, text: string) =>
  act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const press = (name: string) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));
const shown = () => Object.keys(SAVED).map((label) => screen.getByLabelText(label).props.value);

async function restart(form = <Example />) {
  screen.unmount();
  await disk.launch();
  render(form);
}

test('text outlives a kill and says so, but a field that is not kept does not', async () => {
  render(<Example />);
  await type('note', 'Typed');
  await type('outcome', 'Right');
  expect(screen.queryByTestId('unsaved-text')).toBeNull();
  await restart();
  expect(shown()).toEqual(['Saved', 'Typed', '']);
  expect(screen.getByText('Your unsaved changes are back.')).toBeOnTheScreen();
});

test('restored text can be discarded for good, and a stray tap on Discard undone', async () => {
  render(<Example />);
  await type('note', 'Typed');
  await restart();
  await press('Discard');
  expect(shown()).toEqual(['Saved', '', '']);
  await press('Undo');
  await restart();
  expect(shown()).toEqual(['Saved', 'Typed', '']);
  await press('Discard');
  await restart();
  expect(shown()).toEqual(['Saved', '', '']);
  expect(screen.queryByTestId('unsaved-text')).toBeNull();
});

test('a value saved later wins in its own field, and in no other', async () => {
  render(<Example />);
  await type('title', 'Typed title');
  await type('note', 'Typed note');
  await restart(<Example saved={{ title: 'Saved later' }} />);
  expect(shown()).toEqual(['Saved later', 'Typed note', '']);
});

test('text from release 1.0, which names no saved value, comes back and yields to a later one', async () => {
  disk.main.set('draft:example', JSON.stringify({ version: 1, data: { title: 'Old typing' } }));
  await disk.launch();
  render(<Example />);
  await act(() => new Promise((stored) => setTimeout(stored)));
  expect(shown()).toEqual(['Old typing', '', '']);
  await restart(<Example saved={{ title: 'Saved later' }} />);
  expect(shown()).toEqual(['Saved later', '', '']);
});

test('a form that moves to another subject leaves its text with the first', async () => {
  render(<Example name="first" />);
  await type('note', 'About the first');
  screen.rerender(<Example name="second" />);
  expect(shown()).toEqual(['Saved', '', '']);
  screen.rerender(<Example name="first" />);
  expect(shown()).toEqual(['Saved', 'About the first', '']);
});

test('bad text is explained, a failed save keeps the text, and a good one happens once', async () => {
  const save = jest.fn().mockResolvedValueOnce(false).mockResolvedValue(true);
  render(<Example save={save} />);
  await type('title', ' ');
  expect(screen.queryByText("This can't be empty.")).toBeNull();
  await press('Save');
  expect(screen.getByText("This can't be empty.")).toBeOnTheScreen();
  expect(save).not.toHaveBeenCalled();

  await type('title', 'Typed');
  await press('Save');
  await restart(<Example save={save} />);
  expect(shown()).toEqual(['Typed', '', '']);

  const button = screen.getByRole('button', { name: 'Save' });
  await act(async () => [fireEvent.press(button), fireEvent.press(button)]);
  await press('Save');
  expect(save).toHaveBeenCalledTimes(2);
  await restart();
  expect(shown()).toEqual(['Saved', '', '']);
});

test('with a full disk the form says that its text is not kept, until it is again', async () => {
  render(<Example />);
  disk.fill();
  await type('note', 'Typed');
  expect(screen.getByTestId('text-not-kept')).toHaveTextContent(/not being kept/);
  expect(shown()).toEqual(['Saved', 'Typed', '']);

  screen.unmount();
  render(<Example />);
  await act(async () => undefined);
  expect(screen.getByTestId('text-not-kept')).toBeOnTheScreen();

  disk.free();
  await type('note', 'Typed on');
  expect(screen.queryByTestId('text-not-kept')).toBeNull();
});
