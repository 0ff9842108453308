import { boardOf, concluded, testId } from '@test/builders';
import { memoryStore } from '@test/memoryStore';

import type { FormAddress, Owner } from './unsavedForm';
import { UnsavedForms } from './unsavedForms';

const board = concluded(boardOf({ Kept: '+', Deleted: '-' }));
const { id } = board;
const [kept, deleted] = board.hypotheses.map((each) => each.id);
const evidence = board.evidence[0].id;
const conclusion = board.conclusion!.concludedAt;
const template = testId();

const open = (disk: Map<string, string>, beforeChange?: () => void) =>
  UnsavedForms.open(memoryStore(disk, beforeChange), [...disk.keys()]);

test('unsaved text goes with its owner, and with nothing else', async () => {
  const owners: Record<string, Owner> = {
    board: { board: id },
    part: { board: id, parts: [kept] },
    cell: { board: id, parts: [deleted, evidence] },
    conclusion: { board: id, conclusion },
    template: { template },
    inner: { form: 'outer' },
    outer: 'none',
  };
  const forms = Object.entries(owners).map(([name, owner]) => ({ name, owner }));
  const disk = new Map<string, string>();
  const first = await open(disk);
  for (const form of forms) await first.keep(form, { text: { typed: 'Typed' } });
  const unsaved = await open(disk);
  const left = () => forms.filter((form) => unsaved.read(form).text).map(({ name }) => name);

  unsaved.discardOrphans(board);
  expect(left()).toEqual(Object.keys(owners));
  unsaved.discardOrphans({ ...board, hypotheses: [board.hypotheses[0]], conclusion: undefined });
  expect(left()).toEqual(['board', 'part', 'template', 'inner', 'outer']);
  unsaved.discardAbout(id);
  expect(left()).toEqual(['template', 'inner', 'outer']);
  await unsaved.keep({ name: 'outer', owner: 'none' }, {});
  expect(left()).toEqual(['template']);
  unsaved.discardAbout(template);
  expect([...disk.keys()]).toEqual([]);
});

describe('what release 1.0 left unsaved', () => {
  const prompt = { saved: 'Old', text: 'New' };
  const overOld = { typed: 'New', over: '"Old"' };
  const cases: [string, unknown, FormAddress, object][] = [
    ['description', 'Typed', { name: 'description', owner: 'none' }, { text: { typed: 'Typed' } }],
    [
      'proposal',
      { title: 'T' },
      { name: 'proposal', owner: 'none' },
      { proposal: { typed: { title: 'T' } } },
    ],
    [
      'proposal-evidence-2',
      prompt,
      { name: 'proposal-evidence-2', owner: { form: 'proposal' } },
      { text: overOld },
    ],
    ['new-board', { title: 'T' }, { name: 'new-board', owner: 'none' }, { title: { typed: 'T' } }],
    [
      `title:${id}`,
      prompt,
      { name: 'title-and-question', owner: { board: id } },
      { title: overOld },
    ],
    [`name:${template}`, prompt, { name: 'name', owner: { template } }, { text: overOld }],
    [
      `steel-man:${id}:${kept}`,
      prompt,
      { name: 'steel-man', owner: { board: id, parts: [kept] } },
      { text: overOld },
    ],
    [
      `check-in:${id}:${conclusion}`,
      { note: 'N' },
      { name: 'check-in', owner: { board: id, conclusion } },
      { note: { typed: 'N' } },
    ],
    [
      `rating-notes:${id}`,
      { [`${kept}:${evidence}`]: 'N' },
      { name: 'rating-note', owner: { board: id, parts: [kept, evidence] } },
      { text: { typed: 'N' } },
    ],
  ];

  test.each(cases)('%s comes back, with a full disk too', async (key, data, form, fields) => {
    const disk = new Map([[`draft:${key}`, JSON.stringify({ version: 1, data })]]);
    const full = (): void => {
      throw new Error('No space left');
    };
    expect((await open(disk, full)).read(form)).toEqual(fields);
    expect((await open(disk)).read(form)).toEqual(fields);

    const unsaved = await open(disk);
    unsaved.discardOrphans(board);
    expect(unsaved.read(form)).toEqual(fields);
    for (const owner of [id, template, 'proposal']) unsaved.discardAbout(owner);
    expect(disk.size).toBe(form.owner === 'none' ? 1 : 0);
  });
});
