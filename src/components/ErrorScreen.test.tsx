import { press } from '@test/drive';
import { Stack } from 'expo-router';
import { renderRouter, screen } from 'expo-router/testing-library';

import { AppError, ScreenError } from './ErrorScreen';
import { Text } from './Text';
import { UiProvider } from './UiProvider';

let broken: boolean;

function Fragile() {
  if (broken) throw new Error('Failed to draw');
  return <Text>Mended</Text>;
}

const Layout = () => (
  <UiProvider>
    <Stack />
  </UiProvider>
);

beforeEach(() => {
  broken = true;
  jest.spyOn(console, 'error').mockImplementation(() => {});
});
afterEach(() => jest.restoreAllMocks());

test.each([
  ['This screen ran into a problem', 'Try again', ScreenError],
  ['The app ran into a problem', 'Go to your boards', undefined],
])('after “%s”, %s draws it again', async (title, action, ErrorBoundary) => {
  renderRouter({
    _layout: { default: Layout, ErrorBoundary: AppError },
    index: { default: Fragile, ErrorBoundary },
  });
  await screen.findByText(title);
  broken = false;
  await press(action);
  expect(await screen.findByText('Mended')).toBeOnTheScreen();
});
