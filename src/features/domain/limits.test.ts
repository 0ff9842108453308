import { TEXT_RULES, textProblem } from './limits';

test.each([
  ['thirty spaces', ' '.repeat(30), '30 more characters needed. The minimum is 30.'],
  ['fifteen emoji', '👍'.repeat(15), '15 more characters needed. The minimum is 30.'],
  ['accents typed apart', 'e\u0301'.repeat(29), '1 more character needed. The minimum is 30.'],
  ['thirty emoji', '👍'.repeat(30), undefined],
  ['one over', 'x'.repeat(10_001), '1 character too long. The limit is 10,000.'],
])('an argument of %s', (_, text, problem) => {
  expect(textProblem(TEXT_RULES.argument, text)).toBe(problem);
});

test.each([
  ['boardTitle', 80],
  ['hypothesisTitle', 120],
  ['evidenceTitle', 300],
  ['templateName', 80],
] as const)('a %s has 1 to %i characters', (name, max) => {
  expect(textProblem(TEXT_RULES[name], ' \n')).toBe("This can't be empty.");
  expect(textProblem(TEXT_RULES[name], ` ${'👍'.repeat(max)} `)).toBeUndefined();
  expect(textProblem(TEXT_RULES[name], 'x'.repeat(max + 2))).toMatch(/^2 characters too long/);
});
