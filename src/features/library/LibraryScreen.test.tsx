import { renderRouter, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { useJournalState } from '@/features/store/state';
import { press } from '@test/drive';

import { starterExamples } from './examples';

test('a copy of an example keeps its kind, and its lesson until that is dismissed', async () => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  const example = starterExamples().find(({ seed }) => seed.kind === 'choice')!;
  const copy = () => Object.values(useJournalState.getState().loaded)[0]!.board;
  renderRouter('./src/app');
  await press('Start from library');
  expect(await screen.findAllByTestId(/^example-/)).toHaveLength(6);
  await press(new RegExp(`^${example.role}`));
  expect(await screen.findAllByLabelText(/^Observation 1: /)).toHaveLength(
    example.seed.hypotheses.length,
  );

  await press('Use');
  await screen.findByRole('button', { name: 'Board options' });
  expect(copy()).toMatchObject({ kind: 'choice', exampleId: example.id, origin: 'library' });
  expect(screen.getByText('What to notice')).toBeOnTheScreen();
  await press('Dismiss');
  expect(screen.queryByText('What to notice')).toBeNull();
  expect(copy().exampleId).toBeUndefined();
});
