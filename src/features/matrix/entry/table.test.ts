import { boardOf, testId } from '@test/builders';
import fc from 'fast-check';

import { rankRows } from '@/features/domain/rank';
import { boardSchema } from '@/features/domain/schema';

import { addTable, swapped, tableProblem } from './addTable';
import { readRating } from './readRating';
import { readTable } from './readTable';

const TABLE = {
  across: ['Gutter', 'Pipe'],
  down: ['Worse after rain', '"Dry," said Ann', 'A | B'],
  ratings: [
    ['strongFor', 'against'],
    ['strongAgainst', undefined],
    [undefined, undefined],
  ],
  leftOut: [],
};

test.each([
  [
    'Excel',
    '\tGutter\tPipe\r\n"Worse after\nrain"\tCC\tI\r\n"Dry," said Ann\tII\t\r\nA | B\t\t\r\n\t\t\r\n\t\t\r\n',
  ],
  [
    'Sheets',
    'Evidence\tGutter\tPipe\t\nWorse after rain\t++\t-\t\n"Dry," said Ann\t--\t\t\nA | B\t\t\t',
  ],
  [
    'Numbers',
    '\tGutter\tPipe\n"Worse after\u2028rain"\tcc\ti\n"""Dry,"" said Ann"\tii\t\nA | B\t\t\n',
  ],
  [
    'a sheet with margins',
    '\t\t\t\n\t\tGutter\tPipe\n\tWorse after rain\tCC\tI\n\t"Dry," said Ann\tII\t\n\tA | B\t\t',
  ],
  [
    'a sheet with numbered rows',
    '#\tWhat\tGutter\tPipe\n1\tWorse after rain\tCC\tI\n2\t"Dry," said Ann\tII\t\n3\tA | B\t\t',
  ],
  ['a trimmed copy', 'Gutter\tPipe\nWorse after rain\tCC\tI\n"Dry," said Ann\tII\t\nA | B'],
  [
    'Markdown',
    '| | **Gutter** | Pipe |\r\n|:--|:-:|--:|\r\n| Worse after<br>rain | **++** | - |\r\n| "Dry," said Ann | `--` | |\r\n| A \\| B | | |\r\n',
  ],
  [
    'bare Markdown',
    'Evidence | Gutter | Pipe\n- | - | -\nWorse after rain | Strongly for | −\n"Dry," said Ann | −− | Unrated\nA \\| B | |',
  ],
])('a table is read as %s gives it', (_, text) => {
  expect(readTable(text)).toEqual(TABLE);
});

test.each([
  ['strongFor', 'CC,++,strongly FOR'],
  ['for', 'c,+,For'],
  ['neutral', 'N,0,neutral'],
  ['against', 'I,-,−,Against'],
  ['strongAgainst', 'ii,--,−−,- -,Strongly against'],
  ['na', 'NA,n/a,Not applicable'],
  [undefined, '?,1,CCC,constructor'],
])('%s is written %s', (value, spellings) => {
  for (const cell of spellings.split(',')) expect(readRating(cell)).toBe(value);
});

test.each([
  'Gutter\tTiles\tPipe\r\n',
  'one\ntwo',
  'Rain\tMonday\nSun\tFriday',
  '•\tGo\n•\tC\n•\tRust',
  '1.\tGo\n2.\tC',
  'o\tSub\nPlain',
  '•\tOne\n\t-\tSub',
  'Gutter\tTiles\nPipe',
  '',
])('%j is not a table', (text) => {
  expect(readTable(text)).toBeUndefined();
});

test('a table with only empty cells is one', () => {
  expect(readTable('\tA\tB\nRain\t\t\n')).toMatchObject({ across: ['A', 'B'], down: ['Rain'] });
});

test('whatever is left out is named', () => {
  const table = readTable(
    'My matrix\t\t\t\t\n\tSource\tA\tB\t\nRain\tAnn\tC\tmaybe\tC\nSun\tBob\tI\tN\t\n\t\tC\tC\t\nScore\t\t-1\t0\t',
  );
  expect(table).toMatchObject({ across: ['A', 'B'], down: ['Rain', 'Sun'] });
  expect(table.leftOut).toEqual([
    '“My matrix” is outside the table.',
    'Row 5 has no title.',
    'The row “Score” holds scores.',
    'The column “Source” does not hold ratings.',
    'Column 5 has no heading.',
    '“maybe” is not a rating: “Rain” under “B”.',
  ]);
  expect(readTable('Here:\n| |A|\n|-|-|\n|Rain|C|\nThanks')).toMatchObject({
    down: ['Rain'],
    leftOut: ['“Here:” is outside the table.', '“Thanks” is outside the table.'],
  });
});

const NO_RATINGS = (name) => `The column “${name}” does not hold ratings.`;

test.each([
  ['a tab after each row', 'Evidence\tA\tB\nRain\tC\tI\t\nSun\tI\tN\t', []],
  [
    'a remark after each row',
    'What\tA\tB\nRain\tC\tI\tso\nSun\tI\tN\thm',
    ['Column 4 has no heading.'],
  ],
  [
    'extra Markdown cells',
    '|What|A|B|\n|-|-|-|\n|Rain|C|I|C|\n|Sun|I|N|C|',
    ['Column 4 has no heading.'],
  ],
  [
    'a caption',
    '\tCauses\t\nEvidence\tA\tB\nRain\tC\tI\nSun\tI\tN',
    ['“Causes” is outside the table.'],
  ],
  [
    'codes above the titles',
    '\tH1\tH2\n\tA\tB\nRain\tC\tI\nSun\tI\tN',
    ['“H1 H2” is outside the table.'],
  ],
  ['codes beside the titles', 'ID\tWhat\tA\tB\nE1\tRain\tC\tI\nE2\tSun\tI\tN', []],
  [
    'columns before the titles',
    'Date\tBy\tEvidence\tA\tB\n1 May\tAnn\tRain\tC\tI\n2 May\tBob\tSun\tI\tN',
    [NO_RATINGS('Date'), NO_RATINGS('By')],
  ],
  [
    'grades, and a column of no notes',
    'Evidence\tReliability\tA\tB\tNotes\nRain\tB\tC\tI\t\nSun\tC\tI\tN\t',
    [NO_RATINGS('Reliability'), NO_RATINGS('Notes')],
  ],
  [
    'a column of Y and N',
    'What\tChecked\tA\tB\nRain\tY\tC\tI\nSun\tN\tI\tN',
    [NO_RATINGS('Checked')],
  ],
  ['a column of 1 and 0', 'What\tA\tB\tKey\nRain\tC\tI\t0\nSun\tI\tN\t1', [NO_RATINGS('Key')]],
  [
    'Y and N before the titles',
    'Seen\tWhat\tA\tB\nN\tRain\tC\tI\nyes\tSun\tI\tN',
    [NO_RATINGS('Seen')],
  ],
  [
    'a row of Y and N',
    '\tA\tB\nChecked\tY\tN\nRain\tC\tI\nSun\tI\tN',
    ['The row “Checked” does not hold ratings.'],
  ],
  ['a code fence', '```tsv\n\tA\tB\nRain\tC\tI\nSun\tI\tN\n```', []],
  ['its headings repeated', 'What\tA\tB\nRain\tC\tI\nWhat\tA\tB\nSun\tI\tN', []],
  ['bullets and unseen characters', '\tA\tB\n• Rain\tC\u200b\tI\n• Sun\tI\tN', []],
  [
    'another after it',
    '\tA\tB\nRain\tC\tI\nSun\tI\tN\n\n\tB\tA\nFog\tC\tI',
    ['A second table follows. Paste it by itself.'],
  ],
  [
    'another after it in Markdown',
    '||A|B|\n|-|-|-|\n|Rain|C|I|\n|Sun|I|N|\n\n|X|D|\n|-|-|\n|Fog|C|',
    ['“|X|D|” is outside the table.', '“|Fog|C|” is outside the table.'],
  ],
])('each rating stays under its own heading in a table with %s', (_, text, leftOut) => {
  expect(readTable(text)).toEqual({
    across: ['A', 'B'],
    down: ['Rain', 'Sun'],
    ratings: [
      ['for', 'against'],
      ['against', 'neutral'],
    ],
    leftOut,
  });
});

test('a trimmed copy keeps its first heading, however short some rows are', () => {
  expect(readTable('A\tB\nRain\tC\nSun\tI\tN').across).toEqual(['A', 'B']);
  expect(readTable('Hypothesis 1\tHypothesis 2\nRain\tC\tI').across).toHaveLength(2);
});

test('codes are the titles where a table has no others', () => {
  expect(readTable('\tSource\tA\nE1\tAnn\tC\nE2\tBob\tI').down).toEqual(['E1', 'E2']);
});

test('Neutral throughout is kept, even beside a column of Y and N', () => {
  expect(readTable('\tChecked\tA\tB\nRain\tY\tN\tN\nSun\tN\tN\tC')).toMatchObject({
    across: ['A', 'B'],
    down: ['Rain', 'Sun'],
  });
});

test('a column of ratings is kept whatever its heading', () => {
  expect(readTable('\tWeight\tPrice\nLaptop\t+\t-').across).toEqual(['Weight', 'Price']);
});

test("the Tradecraft Primer's matrix, swapped, ranks as published", () => {
  const text =
    '\t1\t2\t3\t4\nCriminal\tI\tI\tI\tC\nCult\tI\tC\tN\tC\nPolitical\tI\tI\tC\tC\nTerrorist\tN\tI\tN\tC';
  const board = addTable(boardOf({}), swapped(readTable(text)), testId);
  expect(rankRows(board).map((row) => [row.hypothesis.title, row.tally.refutation])).toEqual([
    ['Cult', 1],
    ['Terrorist', 1],
    ['Political', 2],
    ['Criminal', 3],
  ]);
});

test('only the hypotheses that the board lacks are added, and its ratings stay', () => {
  const table = readTable('\tNew\tpipe\nRain\tC\tII');
  const { hypotheses } = addTable(boardOf({ Pipe: '+', Other: '-' }), table, testId);
  const expected = boardOf({ Pipe: '+ --', Other: '- .', New: '. +' }).hypotheses;
  const rows = (list) => list.map(({ title, ratings }) => [title, ratings]);
  expect(rows(hypotheses)).toEqual(rows(expected));
});

test('a table past a limit, or without headings, is refused with the cause', () => {
  const sized = (across, down) =>
    readTable(
      [['', ...Array.from({ length: across }, (_, at) => `H${at}`)].join('\t')]
        .concat(Array.from({ length: down }, (_, at) => `E${at}${'\tC'.repeat(across)}`))
        .join('\n'),
    );
  const empty = boardOf({});
  expect(addTable(empty, sized(30, 300), testId).evidence).toHaveLength(300);
  expect(() => addTable(empty, sized(31, 2), testId)).toThrow(/at most 30 .* adds 31/);
  expect(() => addTable(empty, sized(2, 301), testId)).toThrow(/at most 300 .* adds 301/);
  expect(tableProblem(empty, readTable(`\tA\t${'x'.repeat(121)}\nRain\tC\tI`))).toMatch(
    /2: 1 character too long. The limit is 120/,
  );
  expect(tableProblem(empty, readTable('Rain\tC\tI\nSun\tI\tC'))).toMatch(/with its headings/);
  expect(tableProblem(empty, readTable('Rain\tC\nSun\tI'))).toMatch(/with its headings/);
  expect(tableProblem(empty, swapped(readTable('Rain\tC\tI\nSun\tI\tC')))).toMatch(/its headings/);
});

test('any pasted text is refused or makes a board that can be read back', () => {
  const piece = fc.constantFrom(
    '\t',
    '\t',
    '\n',
    '\r\n',
    '"',
    '|',
    '-',
    'C',
    'word',
    '1',
    ' ',
    '\u200b',
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 40, size: 'max' }), (pieces) => {
      const table = readTable(pieces.join(''));
      fc.pre(table !== undefined && !tableProblem(boardOf({}), table));
      const board = addTable(boardOf({}), table, testId);
      expect(boardSchema.parse(board).evidence).toHaveLength(table.down.length);
    }),
    { numRuns: 50, maxSkipsPerRun: 1000 },
  );
});
