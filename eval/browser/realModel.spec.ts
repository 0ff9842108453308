import { rmSync } from 'node:fs';
import { basename } from 'node:path';

import { SITUATION } from '@test/drafting/fixedReply';

import { reachForecast } from '../../e2e/support/conclude';
import { chooseModel, editDraft } from '../../e2e/support/drafting';
import { button } from '../../e2e/support/page';
import { screenshots } from '../../e2e/support/screenshots';
import { expect, test } from '../../e2e/support/test';
import { brokenCopies } from './brokenCopies';

const MODEL = process.env.MODEL ?? '';
const SLOW = { timeout: 600_000 };
const MAX_TRIES = 3;
const MINE = 'The starter is hungry';

test('A trained model outlives bad files, and drafts a board that is concluded', async ({
  page,
  context,
  baseURL,
}, testInfo) => {
  await context.route(
    (url) => url.origin !== baseURL,
    (route) => route.abort(),
  );
  let since = Date.now();
  const lap = (what: string): void => {
    console.log(`${((Date.now() - since) / 1000).toFixed(1).padStart(6)} s  ${what}`);
    since = Date.now();
  };
  const problem = page.getByTestId('model-problem');
  const inUse = page.getByText(basename(MODEL), { exact: true });

  await page.goto('/settings');
  await chooseModel(page, MODEL);
  await expect(inUse.or(problem)).toBeVisible(SLOW);
  await expect(problem).toBeHidden();
  lap(`Tested and kept the file: ${await page.getByText(/ · Drafts/).innerText()}`);

  const folder = testInfo.outputPath('broken');
  const { cutOff, unknownArchitecture } = brokenCopies(MODEL, folder);
  for (const [file, cause] of [
    [cutOff, /cut off/],
    [unknownArchitecture, /architecture, “xyz/],
  ] as const) {
    await chooseModel(page, file, 'Replace model file');
    await expect(problem).toContainText(cause, SLOW);
    lap(`Refused ${basename(file)}: ${await problem.innerText()}`);
  }
  rmSync(folder, { recursive: true });
  await page.reload();
  await expect(inUse).toBeVisible();

  await page.goto('/describe');
  await page.getByLabel('Your situation').fill(SITUATION);
  await expect(page.getByRole('progressbar')).toBeHidden(SLOW);
  lap('Loaded the model');

  const create = button(page, 'Create board');
  const failure = page.getByTestId('draft-error');
  for (let tries = 1; tries <= MAX_TRIES && !(await create.isVisible()); tries += 1) {
    await button(page, 'Create from description').click();
    await expect(create.or(failure)).toBeVisible(SLOW);
    const opened = await create.isVisible();
    lap(`${opened ? 'Opened the review' : 'Failed to draft'} on try ${tries}`);
    // A miss fails the run, which goes on so as to show how the other steps fare.
    expect.soft(opened, `Try ${tries} opens the review`).toBe(true);
  }
  await expect(create).toBeVisible();
  const summary = page.getByTestId('suggestion-summary');
  await expect(summary).toBeVisible(SLOW);
  lap(await summary.innerText());
  console.log(await page.getByTestId('proposed-title').innerText());
  for (const row of await page.getByTestId('proposed-hypothesis').allInnerTexts()) {
    console.log(`  ${row.replace(/\s+/g, ' ')}`);
  }
  await screenshots(page, 'drafting-real');

  await editDraft(page, MINE);
  await create.click();
  await expect(page).toHaveURL(/\/board\//);
  await page.reload();
  await expect(page.getByLabel(new RegExp(`${MINE}.*Strongly for$`))).toBeVisible();
  await button(page, 'Conclude').click();
  await reachForecast(page, MINE);
  await page.getByRole('slider').fill('70');
  await button(page, '1 week').click();
  await button(page, 'Save').click();
  await expect(page.getByTestId('conclusion')).toContainText(MINE);
  lap('Reviewed, created and concluded');
});
