import { boardOf } from '@test/builders';
import { generateBoard, seededRandom } from '@test/generate';

import { expectAccessible } from './support/accessibility';
import { cellAt, countBlankRows, expectOrder, openBoard, rowPart } from './support/matrix';
import { button } from './support/page';
import { expect, test } from './support/test';

test('headings stay in view both ways, and only nearby cells are mounted', async ({ page }) => {
  const board = generateBoard(seededRandom(1), 30, 300, 0.5);
  await openBoard(page, board);
  await expect(page.getByRole('rowheader')).toHaveCount(30);
  await page.getByTestId('matrix').evaluate((matrix) => matrix.scrollTo(1e6, 1e6));

  const heading = page.getByTestId(`evidence-${board.evidence[299]!.id}`);
  const cell = page.getByRole('gridcell').last();
  await expect(heading).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('rowheader').last()).toBeInViewport({ ratio: 1 });
  await expect(cell).toBeInViewport({ ratio: 1 });
  expect((await cell.boundingBox())!.x).toBe((await heading.boundingBox())!.x);
  expect(await countBlankRows(page)).toBe(0);
  const widths = await page
    .getByRole('gridcell')
    .evaluateAll((cells) => cells.map((each) => each.getBoundingClientRect().width));
  expect(new Set(widths)).toEqual(new Set([64]));
  expect(widths.length).toBeLessThan(120);
});

test('the keyboard walks the grid, rates, and returns to its cell', async ({ page }) => {
  const board = boardOf({ H1: '. '.repeat(100), H2: '. '.repeat(100) });
  const press = async (...keys: string[]) => {
    for (const key of keys) await page.keyboard.press(key);
  };
  await page.clock.install();
  await openBoard(page, board);
  await rowPart(page, board, 0, 'row-menu').focus();
  await press('Tab');
  await expect(cellAt(page, board, 0, 0)).toBeFocused();
  await press('End', 'ArrowLeft');
  await expect(cellAt(page, board, 0, 98)).toBeFocused();
  await expect(cellAt(page, board, 0, 98)).toBeInViewport({ ratio: 1 });

  // Rows wait for a pause in the keys, and then the focus moves with its row.
  await page.clock.pauseAt(Date.now() + 60_000);
  await press('1', 'ArrowDown', '5');
  await expect(page.getByTestId(/^refutation-/)).toHaveText(['2', '0']);
  await page.clock.fastForward(2000);
  await page.clock.resume();
  await expectOrder(page, ['H2', 'H1']);
  await expect(cellAt(page, board, 1, 98)).toBeFocused();

  await press('Delete');
  await expect(cellAt(page, board, 1, 98)).toHaveAccessibleName(/Unrated/);
  await press('Enter', '4');
  await expect(cellAt(page, board, 1, 98)).toHaveAccessibleName(/: For/);
  await press('ArrowUp', ' ');
  await expect(page.getByRole('dialog', { name: 'Observation 99' })).toBeVisible();
});

test('By evidence is accessible, and reaches the last of 300 items', async ({ page }) => {
  const board = generateBoard(seededRandom(1), 8, 300, 0.5);
  await openBoard(page, board);
  await button(page, 'By observation').click();
  await page.getByTestId(`set-aside-${board.evidence[0]!.id}`).click();
  await expect(page.getByText(/^With it, /)).toBeVisible();
  await expectAccessible(page);
  expect(await page.getByTestId(/^evidence-0/).count()).toBeLessThan(20);

  await page.getByRole('searchbox').fill(board.evidence[299]!.title);
  await cellAt(page, board, 7, 299).press('Enter');
  await page.getByTestId('rate-strongFor').click();
  await expect(cellAt(page, board, 7, 299)).toHaveText('++');
});

test('awkward titles, a small phone and 200% text leave the grid usable', async ({ page }) => {
  const board = boardOf(
    { ['W'.repeat(60)]: '+ + .', 'כותרת מימין לשמאל': '- . .', '👨‍👩‍👧🎉': '. . .' },
    { evidence: [{ title: 'x'.repeat(300) }, { title: 'دليل' }, { title: '🎉'.repeat(50) }] },
  );
  await page.setViewportSize({ width: 320, height: 568 });
  await openBoard(page, board);
  await page.addStyleTag({ content: 'html { font-size: 200% }' });
  await expect(button(page, 'Add')).toBeVisible();
  const overflow = await page
    .getByTestId(/^hypothesis-/)
    .evaluateAll((headings) => headings.map((heading) => heading.scrollWidth - innerWidth));
  expect(overflow).toEqual([0, 0, 0]);

  await cellAt(page, board, 1, 2).click();
  await page.getByTestId('rate-strongFor').click();
  await expect(rowPart(page, board, 1, 'support')).toHaveText('2');
  const [grid, headings] = await Promise.all(
    [page.getByTestId('matrix'), page.getByRole('row').first()].map((each) => each.boundingBox()),
  );
  expect(grid!.height - headings!.height).toBeGreaterThan(568 / 3);
});
