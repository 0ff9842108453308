import { boardOf } from '@test/builders';

import { setEvidenceAside } from './evidence';
import { falsifierState, setFalsifierLink, wasObserved } from './falsifiers';

const board = boardOf({ A: '++ .', B: '0 0' });
const [a] = board.hypotheses;
const [first, second] = board.evidence.map(({ id }) => ({ hypothesisId: a.id, evidenceId: id }));

test('linking twice links once and changes no rating, and unlinking undoes it', () => {
  const linked = setFalsifierLink(setFalsifierLink(board, first, true), first, true);
  expect(linked.evidence[0].falsifiesHypothesisIds).toEqual([a.id]);
  expect(linked.hypotheses).toBe(board.hypotheses);
  expect(setFalsifierLink(linked, first, false)).toEqual(board);
});

test('a falsifier is set aside only when all of its evidence is, and was observed all the same', () => {
  const aside = setEvidenceAside(setFalsifierLink(board, first, true), first.evidenceId, true);
  expect(falsifierState(aside, a)).toBe('observedSetAside');
  expect(wasObserved(falsifierState(aside, a))).toBe(true);
  expect(falsifierState(setFalsifierLink(aside, second, true), a)).toBe('observed');
});
