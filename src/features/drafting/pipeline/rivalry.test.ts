import { isRival } from './rivalry';

const WHY = { title: 'Why is my coffee sour?', kind: 'question' } as const;
const NOTE = 'I opened new beans. I changed the water filter, and the water heater is failing.';

test.each([
  ['Old beans', 'Faulty grinder', true],
  ['Faulty grinder', 'Faulty pump', true],
  ['Stale coffee', 'Coffee brewed too cool', true],
  ['Water filter', 'Water heater', true],
  ['Old beans', 'Badly stored bean', false],
  ['A fox', 'A fox and a dog', false],
  ['Old beans', 'Unchanged recipe', false],
  ['Old beans', 'Unknown cause', false],
  ['Old beans', 'Other reasons not mentioned', false],
  ['Old beans', 'A combination of the above', false],
  ['Old beans', 'Something else entirely', false],
])('after the cause "%s", "%s" is a rival: %s', (earlier, line, expected) => {
  expect(isRival(WHY, NOTE, [earlier], line)).toBe(expected);
});

test.each([
  ['Move to Leeds', 'Move to York', true],
  ['Take job A', 'Take job B', true],
  ['A', 'B', true],
  ['Take the job', 'Do not take the job', true],
  ['Buy the flat', 'Buy the flat with my sister', true],
  ['Move to York', 'Sell up and move to York', false],
  ['Move to York', 'Yes', false],
  ['Move to York', 'None of the above', false],
])('after the option "%s", "%s" is a rival: %s', (earlier, line, expected) => {
  const frame = { title: 'What now?', kind: 'choice' } as const;
  expect(isRival(frame, 'I could buy alone or with my sister.', [earlier], line)).toBe(expected);
});
