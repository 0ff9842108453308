import type { Page } from '@playwright/test';

import { SITUATION } from '@test/drafting/fixedReply';
import { ggufFile } from '@test/drafting/gguf';

import { expectAccessible } from './support/accessibility';
import { chooseModel, editDraft } from './support/drafting';
import { button, expectFitsSmallPhone } from './support/page';
import { screenshots } from './support/screenshots';
import { serveStandIn } from './support/standInEngine';
import { expect, test } from './support/test';

const FAILED = "Couldn't draft a board — try again or start blank";

const file = (name: string, buffer = ggufFile()) => ({
  name,
  buffer,
  mimeType: 'application/octet-stream',
});

async function check(page: Page, name: string) {
  await expectAccessible(page);
  await screenshots(page, `drafting-${name}`);
}

test('A description becomes a board only after review', async ({ page }) => {
  const engine = await serveStandIn(page);
  await page.goto('/');
  await page.getByRole('button', { name: /Describe my situation/ }).click();
  // The test browser has no graphics card.
  await expect(page.getByText(/^smollm2-360m/)).toBeVisible();
  expect(engine.served.count).toBe(0);
  await check(page, 'setup');
  await chooseModel(page, file('small.gguf'));

  const field = page.getByLabel('Your situation');
  await expect(button(page, 'Use this example')).toBeVisible();
  await check(page, 'form');
  await field.fill(SITUATION);

  await engine.behave('held');
  await button(page, 'Create from description').click();
  await expect(page.getByText('The starter has died')).toBeVisible();
  await check(page, 'progress');
  await button(page, 'Cancel').click();
  await engine.letGo();
  await expect(field).toHaveValue(SITUATION);

  await engine.behave('slowToRate');
  await button(page, 'Create from description').click();
  await expect(page.getByRole('progressbar', { name: 'Suggesting ratings' })).toBeVisible();
  await editDraft(page, 'The starter is hungry');
  await engine.letGo();
  await expect(page.getByTestId('suggestion-summary')).toContainText('3 ratings suggested');
  await check(page, 'review-end');

  const sentence = page.getByRole('checkbox', { name: /I changed to a new flour/ });
  await sentence.focus();
  await page.keyboard.press('Space');
  await expect(sentence).not.toBeChecked();
  await expect(sentence).toBeFocused();
  await check(page, 'review');
  await button(page, 'Options for The kitchen slows it').click();
  await button(page, 'Delete').dblclick();
  await expect(page.getByTestId('proposed-hypothesis')).toHaveCount(3);

  await button(page, 'Back').click();
  await expect(page.getByTestId(/^board-/)).toHaveCount(0);
  await expect.poll(engine.inMemory).toBe(0);
  await page.getByRole('button', { name: /Describe my situation/ }).click();
  await page.reload();
  await button(page, 'Create board').click();

  await expect(page.getByTestId(/^hypothesis-/)).toHaveCount(3);
  await expect(page.getByTestId(/^hypothesis-/).first()).toContainText('The starter is hungry');
  await expect(page.getByTestId(/^cell-/)).toHaveCount(9);
  await expect(page.getByTestId(/^cell-/).and(page.getByLabel(/suggested/))).toHaveCount(1);
});

test('A click that was on its way to Cancel as the draft ended saves nothing', async ({ page }) => {
  const engine = await serveStandIn(page);
  await page.clock.install();
  await page.goto('/describe');
  await chooseModel(page, file('small.gguf'));
  await page.getByLabel('Your situation').fill(SITUATION);
  await engine.behave('held');
  await button(page, 'Create from description').click();
  await expect(page.getByText('The starter has died')).toBeVisible();
  const { x, y, width, height } = (await button(page, 'Cancel').boundingBox())!;

  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await engine.letGo();
  await expect(button(page, 'Create board')).toBeVisible();
  await page.mouse.click(x + 0.75 * width, y + height / 2);
  await page.clock.resume();
  await expect(button(page, 'Create board')).toBeEnabled();
  await expectFitsSmallPhone(page);
  await button(page, 'Back').click();
  await expect(page.getByRole('button', { name: /Start from library/ })).toBeVisible();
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
          page.getByText(
            behaviour === 'held' ? 'The starter has died' : 'Reading your description',
          ),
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
  const engine = await serveStandIn(page);
  await page.goto('/settings');
  await chooseModel(page, file('first.gguf'));
  const replace = (next: ReturnType<typeof file>) => chooseModel(page, next, 'Replace model file');
  const problem = page.getByTestId('model-problem');

  await replace(file('page.gguf', Buffer.from('<!doctype html><title>Model</title>')));
  await expect(problem).toContainText(/saved web page.*earlier model is still in use/);
  await engine.behave('unloadable');
  await replace(file('new.gguf', ggufFile({ architecture: 'newfangled' })));
  await expect(problem).toContainText('“newfangled”');
  await problem.scrollIntoViewIfNeeded();
  await check(page, 'settings');
  await page.reload();
  await expect(page.getByText('first.gguf')).toBeVisible();

  await replace(file('second.gguf'));
  await expect(page.getByText('second.gguf')).toBeVisible();
  await expect.poll(engine.inMemory).toBe(0);
  await page.reload();
  await expect(page.getByText('Drafts and suggests ratings')).toBeVisible();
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
