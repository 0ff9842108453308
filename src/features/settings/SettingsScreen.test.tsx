import { PhoneDisk } from '@test/phoneDisk';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { UiProvider } from '@/components/UiProvider';
import { useJournalState } from '@/features/store/state';

import { SettingsScreen } from './SettingsScreen';

const toggle = (name: string) => screen.getByRole('switch', { name: new RegExp(name) });
const press = (element) => act(async () => fireEvent.press(element));

async function open(settings) {
  const disk = new PhoneDisk({ settings });
  await disk.launch();
  renderRouter({
    index: () => (
      <UiProvider ready>
        <SettingsScreen>{null}</SettingsScreen>
      </UiProvider>
    ),
    library: () => null,
    templates: () => null,
  });
  await screen.findByRole('heading', { name: 'Settings' });
  return disk;
}

test('both switches are saved, and the words follow at once', async () => {
  const disk = await open({ aiAvailable: true });
  expect(toggle('Strict Bayes')).toHaveTextContent(/each star a prior/);
  await press(toggle('Plain English'));
  await press(toggle('Strict Bayes'));
  expect(toggle('Strict Bayes')).toBeChecked();
  expect(toggle('Strict Bayes')).toHaveTextContent(/each hypothesis a prior/);
  await act(() => disk.launch());
  expect(useJournalState.getState().settings).toMatchObject({
    plainEnglish: true,
    strictBayes: true,
  });
});

test('a switch that could not be saved goes back', async () => {
  (await open({})).fill();
  await press(toggle('Plain English'));
  expect(toggle('Plain English')).not.toBeChecked();
});

test('without on-device AI, Strict Bayes is off and says why', async () => {
  await open({ strictBayes: true });
  expect(toggle('Strict Bayes')).toBeDisabled();
  expect(toggle('Strict Bayes')).not.toBeChecked();
  expect(toggle('Strict Bayes')).toHaveTextContent(/Needs a device that can run/);
});

test.each([
  ['Starter library', '/library'],
  ['Templates', '/templates'],
])('%s opens', async (name, path) => {
  await open({});
  await press(screen.getByRole('button', { name }));
  expect(screen).toHavePathname(path);
});
