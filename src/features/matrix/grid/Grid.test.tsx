import { act, fireEvent, screen } from 'expo-router/testing-library';

import { setEvidenceAside } from '@/features/domain/evidence';
import { boardOf, concluded } from '@test/builders';
import { press } from '@test/drive';
import { generateBoard, seededRandom } from '@test/generate';
import { openMatrix, tapId } from '@test/matrix';

const ROW_HEIGHT = 100;
const COLUMN_PITCH = 70;

const layout = (y: number, height: number) => ({
  nativeEvent: { layout: { x: 0, y, width: 390, height } },
});
const offset = (x: number, y: number) => ({ nativeEvent: { contentOffset: { x, y } } });

test('on a phone, only nearby cells are mounted, and one far away can be rated', async () => {
  const board = generateBoard(seededRandom(1), 30, 300, 0);
  await openMatrix(board);

  const across = await screen.findByTestId('matrix-rows');
  const down = screen.getByTestId('matrix');
  const rowIds = () =>
    screen
      .getAllByTestId(/^hypothesis-/)
      .map(({ props }) => props.testID.replace('hypothesis-', ''));
  const rows = rowIds();
  const cell = (row: number, column: number) =>
    screen.queryByTestId(`cell-${rows[row]}-${board.evidence[column]!.id}`);
  expect(rows).toHaveLength(30);
  expect(cell(0, 0)).toBeOnTheScreen();

  act(() => {
    fireEvent(down, 'layout', layout(0, 700));
    fireEvent(across, 'layout', layout(200, 30 * ROW_HEIGHT));
    rows.forEach((id, row) =>
      fireEvent(screen.getByTestId(`row-${id}`), 'layout', layout(row * ROW_HEIGHT, ROW_HEIGHT)),
    );
  });
  fireEvent.scroll(down, offset(0, 200 + 20 * ROW_HEIGHT));
  fireEvent.scroll(across, offset(100 * COLUMN_PITCH, 0));
  expect([cell(20, 100), cell(26, 105)]).not.toContain(null);
  expect([cell(0, 100), cell(20, 0)]).toEqual([null, null]);
  expect(screen.getAllByTestId(/^cell-/).length).toBeLessThan(120);

  await tapId(cell(20, 100)!.props.testID);
  await press('Strongly for');
  expect(rowIds()[0]).toBe(rows[20]);
});

test('evidence that is set aside says so, and leaves the counts', async () => {
  const linked = boardOf(
    { A: '-- . +', B: '+ 0 .' },
    { evidence: [{ title: 'E1', falsifies: [0] }, { title: 'E2' }, { title: 'E3' }] },
  );
  const board = setEvidenceAside(linked, linked.evidence[0]!.id, true);
  await openMatrix(board);
  expect(screen.getByRole('button', { name: 'Observation 1: E1. Set aside' })).toBeOnTheScreen();
  expect(screen.getByLabelText('A, E1: Strongly against, set aside')).toBeOnTheScreen();
  expect(screen.getAllByTestId(/^hypothesis-/)[0]).toHaveTextContent(
    /^ARefutation\s0.*1 of 2 ratedFalsifier observed, set aside/,
  );
});

test('a concluded matrix marks the chosen hypothesis, and the true one', async () => {
  const wrong = concluded(boardOf({ A: '+', B: '-', C: '--' }), { outcome: 'wrong' });
  const conclusion = { ...wrong.conclusion!, trueHypothesis: wrong.hypotheses[1]!.id };
  await openMatrix({ ...wrong, conclusion });
  const [chosen, truth, ...others] = screen.getAllByTestId(/^verdict-on-/);
  expect(chosen).toHaveTextContent('Concluded · It turned out false');
  expect(truth).toHaveTextContent('Turned out true');
  expect(others).toEqual([]);
  await press('B, E1: Against');
  expect(screen.queryByTestId('rate-for')).toBeNull();
});
