import { boardOf } from '@test/builders';

import { concludeProblem } from './conclusion';
import { editEvidence, setEvidenceAside } from './evidence';
import { posteriorsOf } from './posteriors';
import { tallyOf } from './scores';
import { leaderOf, standingOf } from './standing';

/** A `?` after a sign makes it the model's suggestion. */
function drafted(rows) {
  const signs = Object.entries(rows).map(([title, row]) => [title, row.replaceAll('?', '')]);
  const suggested = Object.values(rows).map((row) =>
    row.split(' ').map((sign) => sign.endsWith('?')),
  );
  return boardOf(Object.fromEntries(signs), { suggested });
}

test.each([
  [{ A: '. .', B: '. .' }, { state: 'unrated' }],
  [
    { A: '+ .', B: '- .' },
    { state: 'leader', leader: { title: 'A' } },
  ],
  [
    { A: '+ +?', B: '- -?' },
    { state: 'leader', leader: { title: 'A' } },
  ],
  [
    { A: '+? +?', B: '-? .' },
    { state: 'toReview', suggestions: 3 },
  ],
  [
    { A: '+? .', B: '+? .' },
    { state: 'toReview', suggestions: 2 },
  ],
  [
    { A: '+? .', B: '- .' },
    { state: 'toReview', suggestions: 1 },
  ],
  [
    { A: '+ +?', B: '+ .' },
    { state: 'toReview', suggestions: 1 },
  ],
  [
    { A: '++ -?', B: '+ .' },
    { state: 'toReview', suggestions: 1 },
  ],
  [{ A: '+ .', B: '+ .', C: '- +?' }, { state: 'tied' }],
  [
    { A: '- +?', B: '. .' },
    { state: 'firstUnrated', first: { title: 'B' } },
  ],
])('%j stands as %j', (rows, standing) => {
  expect(standingOf(drafted(rows))).toMatchObject(standing);
});

describe('evidence that is set aside', () => {
  const board = boardOf({ A: '+ + -- .', B: '0 0 + .' });
  const [a, b] = board.hypotheses;
  const doubted = board.evidence[2].id;
  const aside = setEvidenceAside(board, doubted, true);

  test('leaves the scores, the flag, the counts and the posteriors', () => {
    expect([leaderOf(board), leaderOf(aside)]).toEqual([b, a]);
    expect(tallyOf(aside, a)).toMatchObject({
      refutation: 0,
      rated: 2,
      unrated: 1,
      oneSided: true,
    });
    expect([posteriorsOf(board).get(a.id), posteriorsOf(aside).get(a.id)]).toEqual([1 / 3, 0.8]);
  });

  test('stays aside through an edit, and keeps its ratings for when it counts again', () => {
    expect(editEvidence(aside, doubted, { title: 'A rumour' }).evidence[2].setAside).toBe(true);
    expect(setEvidenceAside(aside, doubted, false)).toEqual(board);
  });

  test('is not enough to conclude on', () => {
    const slight = boardOf({ A: '+', B: '-' });
    expect(concludeProblem(setEvidenceAside(slight, slight.evidence[0].id, true))).toMatch('Rate');
  });
});
