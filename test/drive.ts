import { act, fireEvent, screen } from 'expo-router/testing-library';

export async function press(name: string | RegExp, role = 'button') {
  const target = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(target));
}

export async function type(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Chooses in a `Select`, whose native picker draws nothing here. */
export async function select(label: string, value: string) {
  await act(async () => fireEvent(screen.getByLabelText(label), 'valueChange', value));
}

type Element = ReturnType<typeof screen.getByTestId>;

/** From top to bottom, since a `List` reuses its rows in any order. */
export function inListOrder(elements: Element[]) {
  const indexOf = (each: Element): number => each.props.index ?? indexOf(each.parent!);
  return [...elements].sort((a, b) => indexOf(a) - indexOf(b));
}
