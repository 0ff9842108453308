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
