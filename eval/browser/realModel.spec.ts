import { SITUATION } from '@test/drafting/fixedReply';

import { chooseModel, editDraft } from '../../e2e/support/drafting';
import { screenshots } from '../../e2e/support/screenshots';
import { expect, test } from '../../e2e/support/test';

const MAX_TRIES = 3;
const SLOW = { timeout: 600_000 };

test('A trained model drafts a board in the browser, offline', async ({
  page,
  context,
  baseURL,
}) => {
  await context.route(
    (url) => url.origin !== baseURL,
    (route) => route.abort(),
  );
  let since = Date.now();
  const lap = (what: string): void => {
    console.log(`${what} in ${((Date.now() - since) / 1000).toFixed(1)} s`);
    since = Date.now();
  };

  await page.goto('/describe');
  await chooseModel(page, process.env.MODEL ?? '');
  await page.getByLabel('Your situation').fill(SITUATION, SLOW);
  lap('Copied the file');
  await expect(page.getByRole('progressbar')).toBeHidden(SLOW);
  lap('Loaded the model');

  const create = page.getByRole('button', { name: 'Create board' });
  // As a user would. What the model has already read makes a second try quicker.
  for (let tries = 0; tries < MAX_TRIES && !(await create.isVisible()); tries += 1) {
    await page.getByRole('button', { name: 'Create from description' }).click();
    await expect(create.or(page.getByTestId('draft-error'))).toBeVisible(SLOW);
    lap((await create.isVisible()) ? 'Drafted' : 'Failed to draft');
  }
  await expect(create).toBeVisible();
  for (const row of await page.getByTestId('proposed-hypothesis').allInnerTexts()) {
    console.log(`  ${row.replace(/\s+/g, ' ')}`);
  }
  await screenshots(page, 'drafting-real');

  await editDraft(page, 'The starter is hungry');
  await create.click();
  await expect(page).toHaveURL(/\/board\//);
  await page.reload();
  await expect(
    page.getByTestId(/^hypothesis-/).filter({ hasText: 'The starter is hungry' }),
  ).toBeVisible();
  await expect(page.getByLabel(/The starter is hungry.*Strongly for$/)).toBeVisible();
});
