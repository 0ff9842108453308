import { boardOf, concluded } from '@test/builders';

import { summarise } from '@/features/domain/summary';

import { leaderText, statusText, updatedText } from './cardText';

const board = boardOf({ Chosen: '-', Leader: '+' });

test.each([
  ['Leader', board],
  ['No leader yet', boardOf({ A: '.', B: '.' })],
  ['Tied', boardOf({ A: '+', B: '+' })],
  ['Chosen', concluded(board)],
])('the leading line reads "%s"', (text, each) => {
  expect(leaderText(summarise(each))).toBe(text);
});

test.each([
  ['Open', board],
  ['Concluded · 0%', concluded(board, { confidence: 0 })],
  ['Resolved · Wrong', concluded(board, { outcome: 'wrong' })],
])('the status reads "%s"', (text, each) => {
  expect(statusText(summarise(each))).toBe(text);
});

test.each([
  ['2026-12-31', 'Updated today'],
  ['2027-01-01', 'Updated yesterday'],
  ['2027-01-02', 'Updated 31 Dec 2026'],
])('on %s, a change late on New Year’s Eve reads "%s"', (today, text) => {
  const updatedAt = new Date(2026, 11, 31, 23, 30).toISOString();
  expect(updatedText(summarise({ ...board, updatedAt }), today)).toBe(text);
});
