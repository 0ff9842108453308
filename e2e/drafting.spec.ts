import type { Page } from '@playwright/test';

import { SITUATION } from '@test/drafting/fixedReply';
import { ggufFile } from '@test/drafting/gguf';

import { expectAccessible } from './support/accessibility';
import { chooseModel, editDraft } from './support/drafting';
import { screenshots } from './support/screenshots';
import { serveStandIn } from './support/standInEngine';
import { expect, test } from './support/test';

const FAILED = "Couldn't draft a board — try again or start blank";

const file = (name: string, buffer = ggufFile()) => ({
  name,
  buffer,
  mimeType: 'application/octet-stream',
});
const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

async function check(page: Page, name: string) {
  await expectAccessible(page);
  await screenshots(page, `drafting-${name}`);
}

test('A description becomes a board only after review', async ({ page }) => {
  const engine = await serveStandIn(page);
  await page.goto('/');
  await page.getByRole('button', { name: /Describe my situation/ }).click();
  await expect(page.getByText('Qwen3-1.7B-Q4_K_M.gguf')).toBeVisible();
  expect(engine.served.count).toBe(0);
  await check(page, 'setup');
  await chooseModel(page, file('small.gguf'));

  const field = page.getByLabel('Your situation');
  await expect(button(page, 'Use this example')).toBeVisible();
  await check(page, 'form');
  await field.fill('Too short');
  await button(page, 'Create from description').click();
  await expect(page.getByText('31 more characters needed. The minimum is 40.')).toBeVisible();
  await field.fill(SITUATION);

  await engine.behave('held');
  await button(page, 'Create from description').click();
  await expect(page.getByText('Rye absorbs more water')).toBeVisible();
  await check(page, 'progress');
  await button(page, 'Cancel').click();
  await engine.letGo();
  await expect(field).toHaveValue(SITUATION);

  await engine.behave('fixed');
  await button(page, 'Create from description').click();
  await editDraft(page, 'The starter is hungry');
  await page.getByRole('button', { name: 'Delete star: Chlorine is to blame' }).click();
  await button(page, 'Undo').click();
  await check(page, 'review');
  await page
    .getByRole('button', { name: /^Chlorine is to blame\./ })
    .first()
    .click();
  await check(page, 'rating');
  await button(page, 'Leave unrated').click();
  await screenshots(page, 'drafting-review-end');

  await button(page, 'Back').click();
  await expect(page.getByTestId(/^board-/)).toHaveCount(0);
  await expect.poll(engine.inMemory).toBe(0);
  await page.getByRole('button', { name: /Describe my situation/ }).click();
  await button(page, 'Create board').click();

  await expect(page.getByTestId(/^hypothesis-/)).toHaveCount(4);
  await expect(page.getByTestId(/^hypothesis-/).first()).toContainText('The starter is hungry');
  await expect(page.getByTestId(/^cell-/)).toHaveCount(12);
  await expect(page.getByTestId(/^cell-/).and(page.getByLabel(/suggested/))).toHaveCount(10);
  await expect.poll(engine.inMemory).toBe(0);
});

test('Acceptance 11: AI failure', async ({ page }) => {
  const engine = await serveStandIn(page);
  await page.clock.install();
  await page.goto('/describe');
  await chooseModel(page, file('small.gguf'));
  const field = page.getByLabel('Your situation');
  await field.fill(SITUATION);

  for (const behaviour of ['garbage', 'refusal', 'busy', 'silent', 'held'] as const) {
    await test.step(behaviour, async () => {
      await engine.behave(behaviour);
      await button(page, 'Create from description').click();
      if (behaviour === 'silent' || behaviour === 'held') {
        await expect(
          page.getByText(behaviour === 'held' ? 'The yeast has died' : 'Reading your description'),
        ).toBeVisible();
        await page.clock.fastForward(30_000);
      }
      await expect(page.getByText(FAILED, { exact: true })).toBeVisible();
      await expect(field).toHaveValue(SITUATION);
      // Long enough for a stuck engine to be given up on.
      if (behaviour === 'silent') await page.clock.fastForward(5000);
    });
  }
  // The late reply.
  await engine.letGo();
  await check(page, 'failure');
  await expect(button(page, 'Create board')).toBeHidden();

  await button(page, 'Start blank').click();
  await expect(page.getByRole('dialog', { name: 'New board' })).toBeVisible();
  await page.goto('/');
  await expect(page.getByRole('button', { name: /Start from library/ })).toBeVisible();
  await expect(page.getByTestId(/^board-/)).toHaveCount(0);
});

test('Settings replaces and removes the model, and a bad file leaves it alone', async ({
  page,
}) => {
  await page.goto('/settings');
  await chooseModel(page, file('first.gguf'));
  const replace = (next: ReturnType<typeof file>) => chooseModel(page, next, 'Replace model file');
  const problem = page.getByTestId('model-problem');

  await replace(file('notes.gguf', Buffer.from('Just some notes')));
  await expect(problem).toContainText(/isn't a GGUF file.*earlier model is still in use/);
  await replace(file('half.gguf', ggufFile().subarray(0, -1)));
  await expect(problem).toContainText('cut off');
  await expect(page.getByText('first.gguf')).toBeVisible();
  await check(page, 'settings');

  await replace(file('second.gguf'));
  await expect(page.getByText('second.gguf')).toBeVisible();
  await page.reload();
  await page.getByRole('button', { name: 'Remove model file' }).click();
  await button(page, 'Remove').click();
  await expect(page.getByRole('button', { name: /Choose model file/ })).toBeVisible();
});

test("A browser that can't run a model is never offered one", async ({ page }) => {
  await page.addInitScript('delete WebAssembly.Suspending');
  await page.goto('/describe');
  await expect(page.getByRole('button', { name: /Start from library/ })).toBeVisible();
  await expect(page.getByText('Describe my situation')).toBeHidden();
});
