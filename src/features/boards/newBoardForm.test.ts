import { chosenSource, EMPTY_FORM, listSources, seedOf, withStart } from './newBoardForm';

const templates = ['Outage', 'Hiring'].map((name) => ({
  id: name,
  name,
  hypotheses: [{ title: `${name} cause`, falsifier: 'A test' }],
  createdAt: '2026-06-01T12:00:00.000Z',
}));
const seed = { title: 'A cough', question: 'Invented.', hypotheses: [], evidence: [] };
const sources = listSources(templates, [
  { id: 'doctor', role: 'Doctor', blurb: '', lesson: '', seed },
]);

test('an untouched title follows the chosen start', () => {
  const first = withStart(EMPTY_FORM, { origin: 'template' }, sources);
  const second = withStart(first, { origin: 'template', sourceId: 'Hiring' }, sources);
  const blank = withStart(second, { origin: 'blank' }, sources);
  expect([first.title, second.title, blank.title]).toEqual(['Outage', 'Hiring', '']);
});

test('a title that the user wrote is never replaced', () => {
  expect(withStart({ ...EMPTY_FORM, title: 'Mine' }, { origin: 'library' }, sources).title).toBe(
    'Mine',
  );
});

test('a kept form whose template was deleted falls back to the first, or to none', () => {
  const form = { ...EMPTY_FORM, origin: 'template', sourceId: 'gone' } as const;
  expect(chosenSource(form, sources)?.id).toBe('Outage');
  expect(chosenSource(form, listSources([], []))).toBeUndefined();
});

test('an example keeps its question unless the user asks their own', () => {
  const source = { id: 'doctor', label: 'Doctor', seed };
  expect(seedOf({ ...EMPTY_FORM, question: ' ' }, source).question).toBe('Invented.');
  expect(seedOf({ ...EMPTY_FORM, question: 'Why?' }, source).question).toBe('Why?');
});
