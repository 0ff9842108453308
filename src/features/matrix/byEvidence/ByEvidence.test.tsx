import { fireEvent, screen } from 'expo-router/testing-library';

import { boardOf } from '@test/builders';
import { inListOrder, press } from '@test/drive';
import { latest, openMatrix } from '@test/matrix';

const cards = () =>
  inListOrder(screen.getAllByTestId(/^evidence-0/)).map(({ props }) => props.accessibilityLabel);
const legend = () => screen.getByLabelText('Stars');

test('evidence is read in full, rated, sorted, set aside and counted again', async () => {
  const board = boardOf(
    { Search: '+ - .', Price: '+ ++ -' },
    {
      evidence: [
        { title: 'Tickets doubled', source: 'Help desk' },
        { title: 'A rumour', falsifies: [0] },
        { title: 'Old prices left too' },
      ],
    },
  );
  await openMatrix(board);
  await press('By observation');
  expect(legend()).toHaveTextContent('1 Price · Leads2 Search');
  expect(screen.getByText('Observation 1 · Help desk · alike')).toBeOnTheScreen();
  expect(screen.getByText('Falsifies 2')).toBeOnTheScreen();

  await press('In the order added');
  const sorted = [
    'Observation 2: A rumour',
    'Observation 1: Tickets doubled',
    'Observation 3: Old prices left too',
  ];
  expect(cards()).toEqual(sorted);
  await press('Set aside: A rumour');
  expect(legend()).toHaveTextContent('1 Search · Leads2 Price');
  expect(screen.getByText('With it, “Price” would lead')).toBeOnTheScreen();
  expect(cards()).toEqual(sorted);
  await press('Count it: A rumour');
  expect(legend()).toHaveTextContent(/^1 Price/);

  await press('Search, Old prices left too: Unrated');
  await press('Strongly for');
  expect(latest(board).hypotheses[0]!.ratings).toBe('dbe');
  expect(cards()).toEqual(sorted);
  await press('Sort again');
  expect(cards()).toEqual([sorted[0], sorted[2], sorted[1]]);
  await press('By star', 'radio');
  expect(screen.getByTestId('matrix')).toBeOnTheScreen();
});

test('a large board is searched by title and source', async () => {
  const evidence = Array.from({ length: 12 }, (_, index) => ({
    title: `Fact ${index}`,
    source: index === 11 ? 'The café' : undefined,
  }));
  await openMatrix(boardOf({ A: '. '.repeat(12) }, { evidence }));
  await press('By observation');
  fireEvent.changeText(screen.getByLabelText('Search observations'), 'CAFE fact');
  expect(cards()).toEqual(['Observation 12: Fact 11']);
  expect(screen.getByText('1 of 12 observations')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Search observations'), 'tea');
  expect(screen.getByText(/^Nothing here has all/)).toBeOnTheScreen();
});
