import { backupText, textFile, type EditableBackup } from '@test/backups';
import { testId } from '@test/builders';
import fixture from '@test/fixtures/backup-v2.json';

import { BadBackup } from './problems';
import { readBackup } from './readBackup';
import { LIST_NAMES, recordSchemas } from './records';

const read = (content: string | Buffer) => readBackup(textFile(content));
const UNKNOWN = 'ffffffff-ffff-4fff-8fff-ffffffffffff';

async function refusal(content: string | Buffer) {
  const error = await read(content).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(BadBackup);
  return error.message;
}

test('the version 2 fixture uses every field, so that none can be dropped unnoticed', () => {
  for (const list of LIST_NAMES) {
    const used = new Set(fixture[list].flatMap((record) => Object.keys(record)));
    expect(used).toEqual(new Set(Object.keys(recordSchemas[list].shape)));
  }
});

test('ratings land in their cells, with evidence in the order of the file', async () => {
  const [open, concluded, resolved] = (await read(backupText())).boards;
  expect(open.evidence.map(({ id }) => id.slice(-3))).toEqual(['112', '111']);
  expect(open.hypotheses.map(({ ratings }) => ratings)).toEqual(['ac', '.E', '.f']);
  expect(open.hypotheses[0].ratingNotes).toEqual({
    [open.evidence[0].id]: 'Measured on two days.',
  });
  expect(concluded.conclusion?.reminderId).toBe(`check-in:${concluded.id}`);
  expect(resolved.conclusion?.reminderId).toBeUndefined();
});

test('earlier calls stay in order, and may name a hypothesis that is gone', async () => {
  const [open, concluded] = (await read(backupText())).boards;
  expect(open.earlierCalls?.map(({ hypothesisTitle }) => hypothesisTitle)).toEqual([
    'The oven runs cool',
    'The starter is weak',
  ]);
  expect(concluded.earlierCalls).toBeUndefined();
});

describe('a backup that passed through other hands', () => {
  const reversedKeys = (_key: string, value: unknown) =>
    value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

  it.each<[string, string | Buffer]>([
    ['UTF-16', Buffer.from(`\uFEFF${backupText()}`, 'utf16le')],
    ['big-endian UTF-16', Buffer.from(`\uFEFF${backupText()}`, 'utf16le').swap16()],
    ['a byte-order mark', `\uFEFF${backupText()}`],
    ['CRLF and blank lines', `\r\n${backupText().replaceAll('\n', '\r\n')}\r\n\r\n`],
    ['no indentation', JSON.stringify(fixture)],
    ['tabs and another key order', JSON.stringify(fixture, reversedKeys, '\t')],
    ['decomposed accents', backupText().normalize('NFD')],
    ['a time zone', backupText().replace('2026-04-02T07:00:00.000Z', '2026-04-02T09:00:00+02:00')],
    [
      'nulls for absent fields',
      backupText((backup) => {
        for (const list of LIST_NAMES) {
          for (const field of Object.keys(recordSchemas[list].shape)) {
            for (const record of backup[list]) record[field] ??= null;
          }
        }
      }),
    ],
    ['shuffled rows', backupText((b) => [b.hypotheses.reverse(), b.ratings.reverse()])],
    [
      "another device's fields",
      backupText((b) => {
        Object.assign(b.settings as object, { aiAvailable: true });
        b.conclusions[0].reminderId = 'from-elsewhere';
      }),
    ],
  ])('reads the same with %s', async (_name, text) => {
    expect(await read(text)).toEqual(await read(backupText()));
  });

  it('names each field that it ignores, once', async () => {
    const text = backupText((b) => {
      for (const hypothesis of b.hypotheses) hypothesis.note = 'Meant as notes';
      Object.assign(b, { tags: [], empty: null });
      Object.assign(b.settings as object, { theme: 'dark' });
      b.ratings[5].constructor = 'Me' as never;
      b.templates[0].hypotheses = [{ title: 'A', prior: 0.5 }];
    });
    expect((await read(text)).ignored).toEqual([
      { place: 'the file', name: 'tags' },
      { place: 'settings', name: 'theme' },
      { place: 'hypotheses', name: 'note' },
      { place: 'ratings', name: 'constructor' },
      { place: "a template's hypotheses", name: 'prior' },
    ]);
  });

  it('keeps a replacement character that the user really wrote', async () => {
    const { boards } = await read(backupText((b) => (b.boards[0].title = 'Why \uFFFD?')));
    expect(boards[0].title).toBe('Why \uFFFD?');
  });
});

describe('a wrong file is refused with its cause', () => {
  it.each<[string, string | Buffer, string]>([
    ['empty', ' \n', 'is empty'],
    ['a spreadsheet', 'title,status\nA,open', "isn't a backup"],
    ['a picture', Buffer.from([0x89, 0x50, 0x4e, 0x47, 0, 0xff]), 'another kind of file'],
    ['other JSON', '{"name":"x"}', "isn't a backup"],
    ['JSON null', 'null', "isn't a backup"],
    ['cut off', backupText().slice(0, -40), 'cut off'],
    ['Latin-1', Buffer.from(backupText().replace('🍞', ''), 'latin1'), "isn't UTF-8"],
    ['UTF-16 with no mark', Buffer.from(backupText(), 'utf16le'), 'UTF-8'],
    ['cut off within a character', Buffer.from('{"title": "é').subarray(0, -1), 'cut off'],
    ['newer', backupText((b) => Object.assign(b, { version: 3, boards: {} })), 'newer version'],
    ['no version', backupText((b) => delete b.version), '"version" is missing'],
    ['no list', backupText((b) => Reflect.deleteProperty(b, 'ratings')), '"ratings" is missing'],
    ['not a list', backupText((b) => Object.assign(b, { evidence: {} })), 'must be a list'],
    ['too many boards', backupText((b) => (b.boards = Array(10_001).fill(0))), '10,000 boards'],
  ])('%s', async (_name, content, cause) => {
    expect(await refusal(content)).toContain(cause);
  });

  it('over 100 MB, without being read', async () => {
    const file = { size: 100_000_001, read: jest.fn() };
    await expect(readBackup(file)).rejects.toThrow('at most 100 MB');
    expect(file.read).not.toHaveBeenCalled();
  });
});

describe('a wrong record is named, with its cause', () => {
  it('in a sentence', async () => {
    expect(await refusal(backupText((b) => (b.hypotheses[1].status = 'maybe')))).toBe(
      'Record 2 of "hypotheses" (“The kitchen is too cold”): "status" is “maybe”. It must be active or ruledOut.',
    );
  });

  type List = (typeof LIST_NAMES)[number];

  it.each<[List, number, string, unknown, string]>([
    ['boards', 1, 'title', '   ', "can't be empty"],
    ['boards', 2, 'title', 'x'.repeat(5000), 'The limit is 80'],
    ['boards', 1, 'id', 'settings', 'a UUID'],
    ['boards', 1, 'createdAt', '2 April', 'a date and time'],
    ['boards', 1, 'status', 'resolved', 'has no conclusion'],
    ['boards', 3, 'status', 'concluded', 'with an outcome'],
    ['hypotheses', 4, 'boardId', UNKNOWN, 'matches no board'],
    ['hypotheses', 4, 'boardId', null, '"boardId" is missing'],
    ['hypotheses', 1, 'prior', 0, 'at least 0.01'],
    ['hypotheses', 3, 'steelMan', 'Too short', 'The minimum is 30'],
    ['evidence', 1, 'observedAt', '2026-02-30', 'a real date'],
    ['ratings', 2, 'value', 'great', 'strongFor or na'],
    ['ratings', 1, 'hypothesisId', fixture.hypotheses[3].id, '"hypothesisId" matches nothing'],
    ['ratings', 1, 'evidenceId', '__proto__', '"evidenceId" matches nothing'],
    ['conclusions', 1, 'confidence', 101, 'at most 100'],
    ['conclusions', 1, 'confidence', 0.65, 'a whole number'],
    ['conclusions', 2, 'confidence', '70', 'a number'],
    ['boards', 1, 'kind', 'poll', 'must be choice'],
    ['boards', 1, 'revision', -1, 'at least 0'],
    ['evidence', 1, 'setAside', 'yes', 'true or false'],
    ['earlierCalls', 2, 'boardId', UNKNOWN, 'matches no board'],
    ['earlierCalls', 3, 'reopenedAt', null, '"reopenedAt" is missing'],
    ['templates', 1, 'createdAt', '9999-12-31T23:30:00-01:00', 'years 0 to 9999'],
    ['boards', 1, 'updatedAt', '0000-01-01T00:30:00+01:00', 'years 0 to 9999'],
    ['templates', 1, 'hypotheses', [{}], '"hypotheses.0.title" is missing'],
  ])('%s %i with a bad %s', async (list, place, field, value, cause) => {
    const message = await refusal(backupText((b) => (b[list][place - 1][field] = value)));
    expect(message).toMatch(new RegExp(`^Record ${place} of "${list}"`));
    expect(message).toContain(cause);
    expect(message.length).toBeLessThan(220);
  });

  it.each<[List, string]>([
    ['boards', 'the same id'],
    ['hypotheses', 'the same id'],
    ['evidence', 'the same id'],
    ['templates', 'the same id'],
    ['ratings', 'rated twice'],
    ['conclusions', 'already has a conclusion'],
  ])('a repeat in %s', async (list, cause) => {
    const message = await refusal(backupText((b) => b[list].push(b[list][0])));
    expect(message).toContain(`Record ${fixture[list].length + 1} of "${list}"`);
    expect(message).toContain(cause);
  });

  const copies = (record: object, count: number) =>
    Array.from({ length: count }, () => ({ ...record, id: testId() }));

  it.each<[string, (backup: EditableBackup) => unknown]>([
    ['Record 7 of "ratings": It must be an object', (b) => b.ratings.push(null as never)],
    ['at most 30 of these', (b) => b.hypotheses.push(...copies(b.hypotheses[0], 28))],
    ['at most 300 of these', (b) => b.evidence.push(...copies(b.evidence[0], 299))],
    ['at most 50 of these', (b) => b.earlierCalls.push(...copies(b.earlierCalls[0], 49))],
    ['ruled out with no steelMan', (b) => delete b.hypotheses[2].steelMan],
    ['falsifies a hypothesis that', (b) => (b.evidence[1].falsifiesHypothesisIds = [UNKNOWN])],
    ['not name an active hypothesis', (b) => (b.conclusions[0].hypothesisId = UNKNOWN)],
    ['true hypothesis that', (b) => (b.conclusions[1].outcome = 'right')],
    [
      'true hypothesis that',
      (b) => (b.conclusions[1].trueHypothesis = b.conclusions[1].hypothesisId),
    ],
    ['only one of outcome and resolvedAt', (b) => delete b.conclusions[1].resolvedAt],
  ])('%s', async (cause, edit) => {
    expect(await refusal(backupText(edit))).toContain(cause);
  });
});
