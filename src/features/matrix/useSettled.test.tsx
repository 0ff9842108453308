import { renderHook } from '@testing-library/react-native';

import { rateCell } from '@/features/domain/cells';
import { ruleOut } from '@/features/domain/hypotheses';
import { boardOf, NOW } from '@test/builders';

import { useSettled } from './useSettled';

const board = boardOf({ H1: '. .', H2: '. .' });
const cell = { hypothesisId: board.hypotheses[0].id, evidenceId: board.evidence[0].id };
const rated = rateCell(board, cell, 'against');

function holdingBoard() {
  return renderHook((props) => useSettled(props.board, props.holding), {
    initialProps: { board, holding: true },
  });
}

test('a rating is held until the run ends', () => {
  const { result, rerender } = holdingBoard();
  rerender({ board: rated, holding: true });
  expect(result.current).toBe(board);
  rerender({ board: rated, holding: false });
  expect(result.current).toBe(rated);
});

test.each([
  [
    'a row ruled out',
    ruleOut(rated, cell.hypothesisId, 'It explains the timing best of all.', NOW),
  ],
  ['a row taken back', { ...rated, hypotheses: rated.hypotheses.slice(1) }],
  ['a column taken back', { ...rated, evidence: rated.evidence.slice(1) }],
])('%s shows at once', (_change, changed) => {
  const { result, rerender } = holdingBoard();
  rerender({ board: changed, holding: true });
  expect(result.current).toBe(changed);
});
