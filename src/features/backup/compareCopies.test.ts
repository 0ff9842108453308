import { ruleOut } from '@/features/domain/hypotheses';
import { wordsFor } from '@/features/vocabulary/words';
import { backupText, textFile, type EditableBackup } from '@test/backups';
import { ARGUMENT, boardOf, NOW } from '@test/builders';

import { boardDifferences, lossesIn, templateDifferences } from './compareCopies';
import { readBackup } from './format/readBackup';

type Edit = (backup: EditableBackup) => unknown;
const [OPEN, CONCLUDED, RESOLVED] = [0, 1, 2];

async function copies(edit: Edit) {
  const device = await readBackup(textFile(backupText()));
  const backup = await readBackup(textFile(backupText(edit)));
  return {
    boards: device.boards.map((board, at) => ({ device: board, backup: backup.boards[at] })),
    template: { device: device.templates[0], backup: backup.templates[0] },
  };
}

const beforeCheckIn: Edit = ({ boards, conclusions }) => {
  boards[RESOLVED].status = 'concluded';
  for (const field of ['outcome', 'outcomeNote', 'resolvedAt', 'trueHypothesis']) {
    delete conclusions[1][field];
  }
};
const beforeConclusion: Edit = ({ boards, conclusions }) => {
  boards[CONCLUDED].status = 'open';
  conclusions.shift();
};
const reopened: Edit = (b) => {
  b.earlierCalls.push({ ...b.conclusions[0], hypothesisTitle: 'Renew', reopenedAt: b.exportedAt });
  beforeConclusion(b);
};
const WITHDRAWN = 'Conclusion: “Renew for five years” at 65% here, none in the backup';

test.each<[number, Edit, string[], string[]]>([
  [OPEN, (b) => (b.boards[0].title = 'Bread'), ['Title in the backup: “Bread”'], []],
  [OPEN, (b) => delete b.boards[0].question, ['The question differs'], []],
  [OPEN, (b) => (b.boards[0].kind = 'choice'), ['A choice only in the backup'], []],
  [OPEN, (b) => [(b.ratings[0].note = 'Other'), b.ratings.splice(1, 1)], ['2 ratings differ'], []],
  [
    OPEN,
    (b) => [b.hypotheses.splice(2, 1), b.ratings.splice(3, 1)],
    ['Hypotheses only here: “The new flour is low in protein”', '1 rating differs'],
    [],
  ],
  [
    OPEN,
    (b) => b.evidence.push({ ...b.evidence[1], id: b.templates[0].id, title: 'Rain' }),
    ['Evidence only in the backup: “Rain”'],
    [],
  ],
  [
    OPEN,
    (b) => delete b.evidence[1].setAside,
    ['Evidence set aside only here: “It is 16 °C indoors overnight”'],
    [],
  ],
  [OPEN, (b) => b.evidence.reverse(), ['Only the order, dates or other small details differ'], []],
  [
    OPEN,
    (b) => b.earlierCalls.shift(),
    ['Earlier calls: 2 here, 1 in the backup'],
    ['1 earlier call'],
  ],
  [CONCLUDED, beforeConclusion, [WITHDRAWN], ['1 conclusion']],
  [CONCLUDED, reopened, [WITHDRAWN, 'Earlier calls: none here, 1 in the backup'], []],
  [
    CONCLUDED,
    (b) => delete b.conclusions[0].reason,
    ['Conclusion: the details differ'],
    ['1 conclusion'],
  ],
  [
    CONCLUDED,
    (b) => (b.conclusions[0].checkInDate = '2026-03-01'),
    ['Check-in date: 1 Sep 2026 here, 1 Mar 2026 in the backup'],
    [],
  ],
  [RESOLVED, beforeCheckIn, ['Check-in: Wrong here, none in the backup'], ['1 check-in']],
  [
    RESOLVED,
    (b) => delete b.conclusions[1].outcomeNote,
    ['Check-in: the details differ'],
    ['1 check-in'],
  ],
])(
  'case %#: what differs in a board, and what would be erased',
  async (at, edit, lines, losses) => {
    const { boards } = await copies(edit);
    expect(boardDifferences(boards[at], wordsFor(true))).toEqual(lines);
    expect(lossesIn(boards)).toEqual(losses);
  },
);

test('a check-in that only the backup has erases nothing', async () => {
  const { device, backup } = (await copies(beforeCheckIn)).boards[RESOLVED];
  expect(lossesIn([{ device: backup, backup: device }])).toEqual([]);
});

test("a template's differences follow the vocabulary", async () => {
  const hypotheses = [{ title: 'A part wore out' }, ...[...'ABCDE'].map((title) => ({ title }))];
  const { template } = await copies((b) =>
    Object.assign(b.templates[0], { name: 'Old', hypotheses }),
  );
  expect(templateDifferences(template, wordsFor(false))).toEqual([
    'Name in the backup: “Old”',
    'Stars only here: “Conditions changed”',
    'Stars only in the backup: “A”, “B”, “C” and 2 more',
    'Stars with other details: “A part wore out”',
  ]);
});

test('a hypothesis that only one copy has ruled out is named as that', () => {
  const device = boardOf({ A: '+', B: '-' });
  const backup = ruleOut(device, device.hypotheses[1].id, ARGUMENT, NOW);
  expect(boardDifferences({ device, backup }, wordsFor(true))).toEqual([
    'Hypotheses ruled out only in the backup: “B”',
  ]);
});
