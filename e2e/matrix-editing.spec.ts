import { rateCell } from '@/features/domain/cells';
import { ARGUMENT, boardOf, concluded } from '@test/builders';
import { generateBoard, seededRandom } from '@test/generate';

import { expectAccessible } from './support/accessibility';
import { cellAt, expectOrder, openBoard, rowPart } from './support/matrix';
import { button } from './support/page';
import { expect, test } from './support/test';

test('a blank board is filled by typing and pasting, and new evidence is rated at once', async ({
  page,
}) => {
  const title = page.getByRole('textbox', { name: 'Title' });
  await openBoard(page, boardOf({}));
  await expect(page.getByRole('heading', { name: 'What could be true?' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Conclude').click();
  await expect(page.getByTestId('toast')).toContainText('at least two rival stars');

  await button(page, 'Add star').click();
  await button(page, 'Add').click();
  await expect(title).toHaveAccessibleDescription("This can't be empty.");
  await page.keyboard.type('Gutter\nPipe\nRising damp');
  await button(page, 'Add').dblclick();
  await expect(title).toBeFocused();
  await button(page, 'Done').click();
  await expectOrder(page, ['Gutter', 'Pipe', 'Rising damp']);
  await expectAccessible(page);

  await button(page, 'Add observation').click();
  await page.keyboard.insertText('• Worse after rain\r\n\r\no\tMeter is still\r\n');
  await expect(page.getByTestId('list-preview')).toHaveText(/1Worse after rain2Meter is still$/);
  await expectAccessible(page);
  await button(page, 'Add 2 observations').click();
  await button(page, 'Rate them now').click();
  await expect(page.getByTestId('pass-progress')).toHaveText('6 left · Observation 1 of 2');
  await page.keyboard.press('Escape');
  await button(page, 'Undo').click();
  await expect(page.getByRole('gridcell')).toHaveCount(0);
});

test('a table goes from the clipboard to a ranked board, and "Why?" keeps its place', async ({
  page,
  context,
}) => {
  const rows = Array.from({ length: 12 }, (_, at) => `"Sign\n${at + 1}"\tI\t${at ? 'I' : 'C'}\t`);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openBoard(page, boardOf({}));
  await page.evaluate(
    (text) => navigator.clipboard.writeText(text),
    ['\tGutter\tPipe\t', ...rows, '\t\t\t', ''].join('\r\n'),
  );
  await page.getByTestId('add-hypothesis').click();
  await expect(page.getByTestId('entry-text')).toBeFocused();
  await page.keyboard.press('ControlOrMeta+V');
  await expect(page.getByTestId('table-preview')).toContainText('2 stars across the top, 12 obs');
  await expectAccessible(page);
  await page.getByTestId('entry-confirm').dblclick();
  await expectOrder(page, ['Pipe', 'Gutter']);
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await page.getByTestId('why').click();
  await expectAccessible(page);
  const last = button(page, 'Pipe, Sign 12: Against');
  await last.click();
  await expect(page.getByTestId('rating-evidence')).toHaveText('Sign 12');
  await page.keyboard.press('Escape');
  await expect(last).toBeFocused();
  await expect(last).toBeInViewport();
  await page.keyboard.press('Escape');

  await page
    .getByTestId(/^row-menu-/)
    .first()
    .click();
  await expectAccessible(page);
});

test('the limits are named, a long paste is kept whole, and so is text across a reload', async ({
  page,
}) => {
  const title = page.getByRole('textbox', { name: 'Title' });
  await openBoard(page, generateBoard(seededRandom(1), 29, 300), { plainEnglish: true });
  await button(page, 'Add evidence').click();
  await expect(title).toHaveAccessibleDescription(/at most 300 pieces of evidence/);
  await button(page, 'Close').click();

  await button(page, 'Add hypothesis').click();
  await title.fill('Thirtieth\nOne too many');
  await button(page, 'Add 2 hypotheses').click();
  await expect(title).toHaveAccessibleDescription(
    /at most 30 hypotheses. There is room for 1 more/,
  );
  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();
  await page.reload();
  await button(page, 'Add hypothesis').click();
  await expect(title).toHaveValue('Thirtieth\nOne too many');
  await title.fill('Thirtieth');
  await title.press('Enter');
  await expect(title).toHaveAccessibleDescription(
    /at most 30 hypotheses. There is room for no more/,
  );
  await expect(page.getByTestId(/^hypothesis-/)).toHaveCount(30);
});

test('Acceptance 5: Steel-man gate', async ({ page }) => {
  const board = boardOf({ H1: '+', H2: '-' });
  const steelMan = page.getByRole('textbox', { name: 'The strongest case for it' });
  await openBoard(page, board);
  await rowPart(page, board, 0, 'row-menu').click();
  await expectAccessible(page);
  await button(page, 'Rule out').click();
  for (const short of [' '.repeat(30), '👍'.repeat(15), 'x'.repeat(29), 'x'.repeat(10)]) {
    await steelMan.fill(short);
    await expect(button(page, 'Confirm')).toBeDisabled();
  }
  await expect(steelMan).toHaveAccessibleDescription('20 more characters');
  await expectAccessible(page);
  await steelMan.fill(ARGUMENT.slice(0, 30));
  await button(page, 'Confirm').click();
  await expectOrder(page, ['H2', 'H1']);
  await expect(rowPart(page, board, 0, 'hypothesis')).toContainText(ARGUMENT.slice(0, 30));
  await expectAccessible(page);

  await button(page, 'Reinstate H1').click();
  await expectOrder(page, ['H1', 'H2']);
  await rowPart(page, board, 0, 'row-menu').click();
  await button(page, 'Delete').click();
  await button(page, 'Rule out instead').click();
  await expect(steelMan).toHaveValue(ARGUMENT.slice(0, 30).trim());
});

test('a falsifier is set, then observed, and its cell is rated only when asked', async ({
  page,
}) => {
  const board = boardOf({ H1: '+ .', H2: '0 .' });
  const editEvidence = async () => {
    await page.getByRole('columnheader', { name: /^Observation 2/ }).click();
    await button(page, 'Edit').click();
  };
  await openBoard(page, board);
  await rowPart(page, board, 0, 'row-menu').click();
  await button(page, 'Set falsifier').click();
  await page.getByRole('textbox', { name: 'Falsifier' }).fill('It is damp in a drought');
  await button(page, 'Save').click();
  await expect(button(page, 'Falsifier set')).toBeVisible();

  await editEvidence();
  await page.getByRole('textbox', { name: 'Source' }).fill('The surveyor');
  await page.getByLabel('Date observed').fill('2999-05-04');
  await button(page, 'Save').click();
  await expect(page.getByLabel('Date observed')).toHaveAccessibleDescription(/after today/);
  await page.getByLabel('Date observed').fill('2026-05-04');
  await page.getByRole('checkbox', { name: 'This is the falsifier for H1' }).click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(cellAt(page, board, 0, 1)).toHaveAccessibleName(/Unrated/);
  await editEvidence();
  await page.getByRole('checkbox', { name: /Also rate that cell/ }).click();
  await button(page, 'Save').click();
  await expect(cellAt(page, board, 0, 1)).toHaveAccessibleName(/Strongly against/);

  await rowPart(page, board, 0, 'falsifier-observed').click();
  await expect(page.getByRole('dialog')).toContainText('It is damp in a drought');
  await expectAccessible(page);
  await page.getByRole('button', { name: /linked as the falsifier/ }).click();
  await expect(page.getByRole('dialog').last()).toContainText(/The surveyor.*4 May 2026/);
  await expectAccessible(page);
  await button(page, 'Delete').click();
  await expectAccessible(page);
  await button(page, 'Delete').click();
  await expect(page.getByRole('heading', { name: 'Falsifier not observed' })).toBeVisible();
  await button(page, 'Close').click();
  await expect(rowPart(page, board, 0, 'falsifier-observed')).toHaveCount(0);

  await rowPart(page, board, 1, 'row-menu').click();
  await button(page, 'Delete').click();
  await button(page, 'Delete').click();
  await expectOrder(page, ['H1']);
});

test('the board menu renames, sets the question and saves a template', async ({ page }) => {
  await openBoard(page, boardOf({ H1: '+' }));
  await button(page, 'Board options').click();
  await expectAccessible(page);
  await page.getByRole('button', { name: /^Rename/ }).click();
  const title = page.getByRole('textbox', { name: 'Title' });
  await title.fill('x'.repeat(81));
  await title.press('Enter');
  await expect(title).toHaveAccessibleDescription(/The limit is 80/);
  await expectAccessible(page);
  await title.fill('Damp');
  await page.getByRole('textbox', { name: 'Question' }).fill('Where is it from?');
  await button(page, 'Save').click();
  await expect(page.getByRole('main')).toContainText('DampWhere is it from?');

  await button(page, 'Board options').click();
  await button(page, 'Save as template').click();
  await button(page, 'Save').click();
  await expect(page.getByTestId('toast')).toHaveText('Template saved');
  await page.goto('/templates');
  await expect(page.getByRole('main')).toContainText('Damp');
});

test('a concluded board can be read but not changed', async ({ page }) => {
  const open = boardOf({ H1: '+ .', H2: '- .' });
  const cell = { hypothesisId: open.hypotheses[0]!.id, evidenceId: open.evidence[0]!.id };
  const board = concluded(rateCell(open, cell, 'for', 'Seen twice'));
  const editing = page.getByRole('button', { name: /^(Add|Rate|Edit|Delete|Undo|Conclude$|For$)/ });
  await openBoard(page, board);
  await expect(page.getByTestId('reopen')).toBeVisible();
  await expect(editing).toHaveCount(0);
  for (const [opener, text] of [
    [cellAt(page, board, 0, 0), 'Seen twice'],
    [rowPart(page, board, 0, 'row-menu'), 'Read-only'],
    [page.getByRole('columnheader', { name: /E2/ }), 'E2'],
  ] as const) {
    await opener.click();
    await expect(page.getByRole('dialog')).toContainText(text);
    await expect(editing).toHaveCount(0);
    await page.keyboard.press('Escape');
  }
  await cellAt(page, board, 0, 0).press('1');
  await expect(page.getByTestId('toast')).toContainText('read-only');
  await expect(cellAt(page, board, 0, 0)).toHaveText('+');
});
