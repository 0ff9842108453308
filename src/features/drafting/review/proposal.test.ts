import { clearSuggestions, proposalOf, rate, remove, reword, seedOf } from './proposal';

const proposal = proposalOf({
  title: 'Why?',
  hypotheses: ['A', 'B'],
  evidence: [
    { title: 'One', quoted: true },
    { title: 'Two', quoted: false },
    { title: 'Three', quoted: true },
  ],
  ratings: [
    ['for', 'against', null],
    ['neutral', 'strongFor', 'for'],
  ],
});

test('only the ratings that the user chose stop being suggestions', () => {
  const reviewed = rate(rate(proposal, 0, 0, 'for'), 1, 2, null);
  expect(seedOf(reviewed).suggested).toEqual([
    [false, true, false],
    [true, true, false],
  ]);
  expect(seedOf(clearSuggestions(reviewed)).ratings).toEqual([
    ['for', null, null],
    [null, null, null],
  ]);
});

test('deleting an item takes its own ratings and no others', () => {
  expect(seedOf(remove(remove(proposal, 'evidence', 0), 'hypotheses', 0))).toMatchObject({
    hypotheses: [{ title: 'B' }],
    evidence: [{ title: 'Two' }, { title: 'Three' }],
    ratings: [['strongFor', 'for']],
  });
});

test('evidence says where it came from, until the user rewrites it', () => {
  expect(seedOf(reword(proposal, 'evidence', 2, 'Mine')).evidence).toEqual([
    { title: 'One', source: 'From your description' },
    { title: 'Two', source: 'Suggested by the model. Check that it is true.' },
    { title: 'Mine', source: undefined },
  ]);
});
