import fc from 'fast-check';

import { splitSentences } from '../pipeline/sentences';
import {
  addHypothesis,
  changeKind,
  clearSuggestions,
  rate,
  remove,
  reword,
  toggleSentence,
} from './edits';
import {
  proposalOf,
  proposalSchema,
  proposalWithoutModel,
  seedOf,
  type Proposal,
} from './proposal';
import { readProposal } from './readProposal';
import { nextRequest, withSuggestions, type SuggestionRequest } from './suggestions';

const TEXT = 'One is so. Two is so. Three is so. Why is it so?';
const sentences = splitSentences(TEXT);
const fresh = () =>
  proposalOf(TEXT, {
    title: 'Why?',
    kind: 'question',
    hypotheses: ['A', 'B', 'C'],
    sentences: [0, 2],
    checks: ['To check: Is four so?'],
  });
const drafted = fresh();
const [a, b] = drafted.hypotheses.map(({ id }) => id) as [string, string];
const [one, three, check] = drafted.evidence.map(({ id }) => id) as [string, string, string];
const asked = nextRequest(drafted)!;

/** Says that every fact counts for A and against the others. */
function answer(proposal: Proposal, request: SuggestionRequest = asked): Proposal {
  const said = request.board.hypotheses.map((title) => (title === 'A' ? 'for' : 'against'));
  return request.board.facts.reduce(
    (latest, _, fact) => withSuggestions(latest, request, fact, said),
    proposal,
  );
}

const suggested = answer(drafted);
const titles = ({ evidence }: Proposal) => evidence.map(({ title }) => title);

test('the model is asked about whole statements only, and once', () => {
  expect(asked.board.facts).toEqual(['One is so', 'Three is so']);
  expect(seedOf(suggested).ratings?.[0]).toEqual(['for', 'for', null]);
  expect(nextRequest(suggested)).toBeUndefined();
  expect(nextRequest(toggleSentence(suggested, sentences[3]!))).toBeUndefined();
  expect(nextRequest(toggleSentence(suggested, sentences[1]!))?.board.facts).toEqual(['Two is so']);
  expect(nextRequest(proposalWithoutModel(TEXT))).toBeUndefined();
});

test('a sentence takes its place in the order of the description, and keeps its ratings', () => {
  expect(titles(toggleSentence(drafted, sentences[1]!))).toEqual([
    'One is so',
    'Two is so',
    'Three is so',
    'To check: Is four so?',
  ]);
  const rated = rate(suggested, { hypothesisId: a, evidenceId: one }, 'na');
  const dropped = toggleSentence(rated, sentences[0]!);
  expect(seedOf(dropped).ratings?.[0]).toEqual(['for', null]);
  expect(seedOf(toggleSentence(dropped, sentences[0]!))).toEqual(seedOf(rated));
});

test("rewording takes an item's suggestions, and leaves the person's ratings", () => {
  const rated = rate(suggested, { hypothesisId: a, evidenceId: one }, 'for');
  expect(seedOf(reword(rated, 'hypotheses', a, 'Z')).ratings?.[0]).toEqual(['for', null, null]);
  const reworded = seedOf(reword(rated, 'evidence', one, 'Mine'));
  expect(reworded.ratings?.map(([first]) => first)).toEqual(['for', null, null]);
  expect(reworded.evidence.map(({ source }) => source)).toEqual([
    undefined,
    'From your description',
    'Asked by the model',
  ]);
  expect(reword(rated, 'hypotheses', a, 'A')).toBe(rated);
});

test('a change of kind asks again, and answers for another kind or draft land nowhere', () => {
  const choice = changeKind(suggested, 'choice');
  expect(seedOf(answer(choice))).toMatchObject({
    kind: 'choice',
    ratings: seedOf(drafted).ratings,
  });
  expect(nextRequest(choice)?.board).toMatchObject({ kind: 'choice', facts: asked.board.facts });
  const other = fresh();
  expect(answer(other)).toBe(other);
});

test('answers that come late give what they would have given before any edits', () => {
  const edits: ((proposal: Proposal) => Proposal)[] = [
    (each) => remove(each, 'hypotheses', b),
    (each) => remove(each, 'evidence', one),
    (each) => reword(each, 'hypotheses', a, 'Z'),
    (each) => reword(each, 'evidence', three, 'Mine'),
    (each) => reword(each, 'evidence', check, 'Four is so'),
    (each) => toggleSentence(each, sentences[1]!),
    (each) => addHypothesis(each, 'D'),
    (each) => rate(each, { hypothesisId: a, evidenceId: three }, 'neutral'),
    (each) => rate(each, { hypothesisId: b, evidenceId: one }, null),
    clearSuggestions,
  ];
  fc.assert(
    fc.property(fc.shuffledSubarray(edits), (chosen) => {
      const edited = (from: Proposal) => chosen.reduce((latest, edit) => edit(latest), from);
      expect(seedOf(answer(edited(drafted)))).toEqual(seedOf(edited(suggested)));
    }),
  );
});

test('a kept review reads back as it was', () => {
  expect(readProposal(JSON.parse(JSON.stringify(suggested)), 'Other text')).toEqual(suggested);
  expect(readProposal({ title: 3 }, TEXT)).toBeUndefined();
});

test('a review from format 1 loses its suggestions, and nothing else passes as a whole fact', () => {
  const guess = { value: 'for', suggested: true };
  const own = { value: 'against', suggested: false };
  const read = readProposal(
    {
      title: 'Why?',
      hypotheses: [
        { title: 'A', cells: [guess, guess, guess, own] },
        { title: 'B', cells: [own, null, guess, guess] },
      ],
      evidence: [
        { title: 'Two is so', author: 'description' },
        { title: 'is so', author: 'description' },
        { title: 'The fees are paid', author: 'model' },
        { title: 'Mine', author: 'user' },
      ],
      edited: true,
    },
    TEXT,
  )!;
  expect(proposalSchema.parse(read)).toMatchObject({ description: TEXT, lostSuggestions: true });
  expect(titles(read)).toEqual(['Two is so', 'is so', 'To check: The fees are paid', 'Mine']);
  expect(seedOf(read).ratings).toEqual([
    [null, null, null, 'against'],
    ['against', null, null, null],
  ]);
  expect(nextRequest(read)?.board.facts).toEqual(['Two is so']);
});

test.each([
  ['The pay is double. Should I go?', 'choice'],
  ["I can't decide whether to stay or go. The pay is double.", 'choice'],
  ['The car clicks. Why will it not start?', 'question'],
  ['The car clicks. The battery is new.', 'question'],
])('without a model, "%s" is a %s', (description, kind) => {
  expect(proposalWithoutModel(description).kind).toBe(kind);
});
