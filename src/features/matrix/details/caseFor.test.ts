import { setFalsifierLink } from '@/features/domain/falsifiers';
import { boardOf } from '@test/builders';

import { caseFor } from './caseFor';

test('an observed falsifier counts against a hypothesis on its page, however it is rated', () => {
  const unlinked = boardOf({ A: '++ + .' });
  const cell = { hypothesisId: unlinked.hypotheses[0].id, evidenceId: unlinked.evidence[0].id };
  const board = setFalsifierLink(unlinked, cell, true);
  const groups = caseFor(board, board.hypotheses[0]).filter(({ reasons }) => reasons.length > 0);
  expect(groups.map(({ title, reasons }) => [title, reasons.map(({ label }) => label)])).toEqual([
    ['Against it', ['1. E1']],
    ['For it', ['2. E2']],
    ['Unrated', ['3. E3']],
  ]);
});
