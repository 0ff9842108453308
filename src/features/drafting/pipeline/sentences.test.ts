import fc from 'fast-check';

import { defaultEvidence, splitSentences } from './sentences';

const titles = (text: string) => splitSentences(text).map(({ title }) => title);

test.each([
  'The blood test did not show anaemia, high blood sugar, low iron levels, or any thyroid problem according to the clinic',
  'If I take the job in Berlin, my partner will leave me',
  'It is not true that sales fell; that costs rose; or that anyone left',
  'I have until Jan. 15 to answer',
  'The offer is from Acme Inc. in Boston',
  'Dr. J. R. Smith saw me at 9 a.m. on Monday',
  'She joined the U.S. Army, e.g. as a medic',
  'Version 3.5 of shop.com fails in app.js at line no. 12',
  'He said "I did not. She did." and left',
  'It worked (twice! or so) and then... stopped',
  'Die Heizung ist am 3. Mai ausgefallen',
  'There is no evidence that Gen. Smith signed it',
  'It is not true that Acme Inc. Europe is bankrupt',
  'No appt. was booked, and no govt. grant is on offer',
  'The bug is not in user.save() or Vue.Router',
  "He said 'It broke. The pump failed.' but he lied",
  'Did it leak? No',
])('stays whole: %s', (sentence) => {
  expect(titles(`I snore. ${sentence}. Why?`)).toEqual(['I snore', sentence, 'Why?']);
});

test.each([
  ['wont start.the battery is new.it clicks', ['wont start', 'the battery is new', 'it clicks']],
  ['it broke!!i was away.i think', ['it broke!!', 'i was away', 'i think']],
  ['I work at Acme Inc. They pay well.', ['I work at Acme Inc', 'They pay well']],
  ["I like plan B. Sam doesn't. Jo does.", ['I like plan B', "Sam doesn't", 'Jo does']],
  ['She said no. Sales fell.', ['She said no', 'Sales fell']],
  ['客人少了。价格没变。为什么？', ['客人少了', '价格没变', '为什么？']],
  ['cpu is high\ntraffic is flat\nwhy?', ['cpu is high', 'traffic is flat', 'why?']],
  ['Sales are down\nCosts are up.', ['Sales are down', 'Costs are up']],
  ['1. It clicks\n2) It smokes\n• -5 outside', ['It clicks', 'It smokes', '-5 outside']],
])('is cut where a reader would: %j', (text, expected) => {
  expect(titles(text)).toEqual(expected);
});

test.each([
  'The X-ray showed no\nfracture of the leg',
  'the x-ray showed no\r\nfracture of the leg',
  'The scan found no\nMRI changes',
  'Die Aufnahme zeigte keinen\nklaren Bruch',
  'After three long weeks of tests the clinic has now ruled out\nLyme disease.',
  '- the lab ruled out\n  Lyme disease',
  'The test did not detect\nCOVID or flu',
  'the test didnt show\nanaemia',
  'The scan showed no\n\nfracture of the leg',
])('wrapped text is one fact: %j', (text) => {
  expect(titles(text)).toEqual([text.replace(/^- |\.$/g, '').replace(/\s+/g, ' ')]);
});

test.each([
  'Job A:\n- Pays 90k\n- Good manager\nJob B:\n- Pays 120k\n- Good manager',
  'Job A\n* Pays 90k\n* Good manager\n\nJob B\n* Pays 120k\n* Good manager',
  '## Job A\n\nPays 90k. Good manager.\n\n**Job B:**\nPays 120k\nGood manager',
  '- Job A:\n  - Pays 90k\n  - Good manager\n- Job B:\n  - Pays 120k\n  - Good manager',
  '- Job A\n  - Pays 90k\n  - Good manager\n- Job B\n  - Pays 120k\n  - Good manager',
  'Job A\nPays 90k\nGood manager\n\nJob B\nPays 120k\nGood manager',
  'Job A: Pays 90k. Good manager.\nJob B: Pays 120k. Good manager.',
])('an item names its heading: %j', (text) => {
  expect(titles(text)).toEqual([
    'Job A: Pays 90k',
    'Job A: Good manager',
    'Job B: Pays 120k',
    'Job B: Good manager',
  ]);
});

test.each([
  ['The blood test did not show\n- anaemia', ['The blood test did not show: anaemia']],
  ['We ruled out the following.\n- anaemia', ['We ruled out the following: anaemia']],
  ['If I move to Berlin,\n- I sell the flat', ['If I move to Berlin: I sell the flat']],
  ['- Not found:\n  - rust\n- It leaks', ['Not found: rust', 'It leaks']],
  ['Job A:\nPros:\n- pay\nJob B:\n- near', ['Job A: Pros: pay', 'Job B: near']],
  ['It reboots once a day\n- CPU is idle', ['It reboots once a day', 'CPU is idle']],
  ['检查没有发现\n骨折。我很痛。', ['检查没有发现 骨折', '我很痛']],
])('an item has the lead-in that is its own, and no other: %j', (text, expected) => {
  expect(titles(text)).toEqual(expected);
});

test('a heading keeps its denial, nests, and ends with its list', () => {
  expect(titles('I am tired. The test did not show:\n- anaemia\nI snore.')).toEqual([
    'I am tired',
    'The test did not show: anaemia',
    'I snore',
  ]);
  expect(titles('Flat:\nPros:\n- cheap\nCons:\n- dark\nHouse:\nPros:\n- big')).toEqual([
    'Flat: Pros: cheap',
    'Flat: Cons: dark',
    'House: Pros: big',
  ]);
});

test('without a model, every statement that fits is evidence, whatever its first word', () => {
  const long = `It ${'really '.repeat(50)}hurt.`;
  const sentences = splitSentences(
    `What changed is that we raised prices. Help desk tickets doubled. ${long} Why? Help desk tickets doubled.`,
  );
  expect(defaultEvidence(sentences)).toEqual([0, 1]);
  expect(sentences[2]).toMatchObject({ isTooLong: true, title: long.slice(0, -1) });
  const many = Array.from({ length: 12 }, (_, day) => `Day ${day} was dry.`).join(' ');
  expect(defaultEvidence(splitSentences(many))).toHaveLength(10);
});

test('spans are in order, and no word is lost', () => {
  const part = fc.constantFrom(...'cat|Dog|no|Dr.|.|?|:|,|"|(|)| | |\n|\n- |\n\n|👍'.split('|'));
  fc.assert(
    fc.property(fc.array(part, { maxLength: 30 }), (parts) => {
      const text = `${parts.join('')} end`;
      const sentences = splitSentences(text);
      sentences.forEach(({ start, end }, index) => {
        expect(start).toBeGreaterThanOrEqual(sentences[index - 1]?.end ?? 0);
        expect(end).toBeGreaterThan(start);
      });
      const kept = sentences.map(({ title }) => title).join(' ');
      for (const word of text.match(/cat|Dog|no/g) ?? []) expect(kept).toContain(word);
    }),
    { seed: 1, numRuns: 300 },
  );
});
