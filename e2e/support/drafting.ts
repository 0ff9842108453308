import type { Page } from '@playwright/test';

type Files = Parameters<Page['setInputFiles']>[1];

export async function chooseModel(page: Page, file: Files, button = 'Choose model file') {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: button }).click();
  await (await chooser).setFiles(file);
}

/** Rewords the first hypothesis, confirms one rating, and deletes the last piece of evidence. */
export async function editDraft(page: Page, hypothesis: string) {
  await page
    .getByRole('button', { name: /^Edit star:/ })
    .first()
    .click();
  await page.getByRole('dialog').getByLabel('Title').fill(hypothesis);
  await page.getByRole('button', { name: 'Save' }).click();
  await page
    .getByRole('button', { name: new RegExp(`^${hypothesis}\\.`) })
    .first()
    .click();
  await page.getByTestId('rate-strongFor').click();
  await page
    .getByRole('button', { name: /^Delete observation/ })
    .last()
    .click();
}
