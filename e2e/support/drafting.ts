import type { Page } from '@playwright/test';

type Files = Parameters<Page['setInputFiles']>[1];

export async function chooseModel(page: Page, file: Files, button = 'Choose model file') {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: button }).click();
  await (await chooser).setFiles(file);
}

/** Drops the first sentence in use, rewords the first hypothesis and rates its first cell. */
export async function editDraft(page: Page, hypothesis: string) {
  // By its number, since the middle of a sentence that wraps can lie in another.
  await page.getByRole('checkbox', { checked: true }).first().locator('span').click();
  const row = page.getByTestId('proposed-hypothesis').first();
  await row.getByRole('button', { name: /^Options for/ }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Edit' }).click();
  await page.getByRole('dialog').getByLabel('Title').fill(hypothesis);
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await row
    .getByRole('button', { name: new RegExp(`^${hypothesis}\\.`) })
    .first()
    .click();
  await page.getByTestId('rate-strongFor').click();
}
