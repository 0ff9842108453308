import type { Page } from '@playwright/test';

import { boardOf, NOW, testId } from '@test/builders';

import { seedJournal } from './support/journal';
import { button } from './support/page';
import { expect, test } from './support/test';

const board = boardOf({ Rain: '+', Pipe: '-' }, { title: 'Damp' });
const template = {
  id: testId(),
  name: 'Outage',
  hypotheses: [{ title: 'Power' }],
  createdAt: NOW.toISOString(),
};
const BEFORE_THE_APP = '/metadata.json';

const dialog = (page: Page) => page.getByRole('dialog');
const title = (page: Page) => page.getByRole('textbox', { name: 'Title' });

async function openRename(page: Page): Promise<void> {
  await button(page, 'Options for Damp').click();
  await button(page, 'Rename').click();
  await expect(title(page)).toBeFocused();
}

async function expectBackTo(page: Page, url: string): Promise<void> {
  await page.goBack();
  await expect(page).toHaveURL(url);
}

test.beforeEach(async ({ page }) => {
  await seedJournal(page, { boards: [board], templates: [template] });
  await page.goto('/');
});

test('Back closes the top sheet, asks over unsaved text, and then leaves', async ({ page }) => {
  await openRename(page);
  await expectBackTo(page, '/');
  await expect(dialog(page)).toHaveCount(0);

  await openRename(page);
  await title(page).pressSequentially('hello');
  await page.goBack();
  await expect(dialog(page)).toHaveAccessibleName('Discard your changes?');
  await page.waitForFunction(() => history.state.spare);
  await page.goBack();
  await expect(dialog(page)).toHaveAccessibleName('Rename board');
  await expect(title(page)).toHaveValue(/hello/);
  await page.waitForFunction(() => history.state.spare);
  await page.goBack();
  await button(page, 'Discard').click();
  await expect(dialog(page)).toHaveCount(0);
  await expectBackTo(page, BEFORE_THE_APP);
});

test('sheets that were closed, or cut short by a reload, cost no extra Back', async ({ page }) => {
  await page.getByTestId(`board-${board.id}`).click();
  const openAndClose = async () => {
    await page
      .getByTestId(/^cell-/)
      .first()
      .click();
    await button(page, 'Close').click();
  };
  await openAndClose();
  await openAndClose();
  await expectBackTo(page, '/');

  await page.goForward();
  await openAndClose();
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/');

  await openRename(page);
  await title(page).fill('Typed');
  await page.reload();
  await openRename(page);
  await expect(title(page)).toHaveValue('Typed');
  await page.reload();
  await expect(button(page, 'New board')).toBeVisible();
  await expectBackTo(page, BEFORE_THE_APP);
});

test('a sheet that leads to another screen leaves no step behind', async ({ page }) => {
  await button(page, 'New board').click();
  await title(page).fill('First');
  await button(page, 'Create board').click();
  await expect(page).toHaveURL(/board/);
  await expectBackTo(page, '/');
  await expect(dialog(page)).toHaveCount(0);

  // The new board takes the place of Templates in the history.
  await button(page, 'New board').click();
  await page.getByLabel('Start from', { exact: true }).selectOption('Template');
  await button(page, 'See your templates').click();
  await page.getByTestId(`template-${template.id}`).click();
  await button(page, 'Create board').click();
  await expect(page).toHaveURL(/board/);
  await expect(page.getByRole('heading', { name: 'Outage' })).toBeVisible();
  await expectBackTo(page, '/');
  await expect(button(page, 'New board')).toBeVisible();
  await expectBackTo(page, BEFORE_THE_APP);
});

test('a sheet that gets shorter, as under a keyboard, keeps its focused field in view', async ({
  page,
}) => {
  await button(page, 'New board').click();
  const question = page.getByRole('textbox', { name: 'Question' });
  await question.click();
  await page.setViewportSize({ width: 390, height: 330 });
  const clearance = async () => {
    const field = (await question.boundingBox())!;
    const create = (await button(page, 'Create board').boundingBox())!;
    return create.y - (field.y + field.height);
  };
  await expect(button(page, 'Create board')).toBeInViewport({ ratio: 1 });
  await expect.poll(clearance).toBeGreaterThan(0);
  await expect(question).toBeInViewport({ ratio: 1 });
});

test.describe('by touch', () => {
  test.use({ hasTouch: true });

  test('a tap on the resting thumb of the slider chooses the middle', async ({ page }) => {
    await page.goto(`/board/${board.id}/conclude`);
    await page.getByRole('radio', { name: /Rain/ }).tap();
    await button(page, 'Next').click();
    await button(page, 'Next').click();
    await page.getByRole('textbox', { name: 'Pre-mortem' }).fill('x'.repeat(30));
    await button(page, 'Next').click();
    await page.getByRole('slider').tap();
    await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', /^50/);
  });
});
