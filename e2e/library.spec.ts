import { NOW, testId } from '@test/builders';

import { expectAccessible } from './support/accessibility';
import { seedJournal, storedValues } from './support/journal';
import { button, expectFitsSmallPhone } from './support/page';
import { screenshots } from './support/screenshots';
import { expect, test } from './support/test';

test('Acceptance 2: Library copy', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Start from library').click();
  await expect(page.getByTestId(/^example-/)).toHaveCount(6);
  await expectAccessible(page);
  await screenshots(page, 'library');
  await page.getByRole('button', { name: /^Doctor/ }).click();
  await expect(page.getByText('not medical advice')).toBeVisible();
  const preview = await page.getByRole('main').ariaSnapshot();
  await expectAccessible(page);
  await screenshots(page, 'library-preview');

  await button(page, 'Use').click();
  await expect(page).toHaveURL(/\/board\//);
  await page
    .getByTestId(/^cell-/)
    .nth(1)
    .click();
  await page.getByTestId('rate-strongAgainst').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.goBack();
  // The edit has cost the example's leader its place.
  await expect(page.getByTestId(/^board-[0-9a-f-]{36}$/)).toHaveText([
    /stubborn cough\?Acid reflux/,
  ]);

  // Without a reload, which would hide a change to the bundled copy.
  await button(page, 'New board').click();
  await page.getByLabel('Start from', { exact: true }).selectOption('Library');
  await button(page, 'Preview the examples').click();
  await page.getByRole('button', { name: /^Doctor/ }).click();
  await expect.poll(() => page.getByRole('main').ariaSnapshot()).toBe(preview);
  await expectFitsSmallPhone(page);
  await screenshots(page, 'library-large-text');
});

test('templates are listed, renamed, used and deleted', async ({ page }) => {
  const hypotheses = [
    { title: 'The last deploy', falsifier: 'A rollback does not help' },
    { title: 'A provider is down' },
  ];
  const templates = [{ id: testId(), name: 'Outage', hypotheses, createdAt: NOW.toISOString() }];
  await seedJournal(page, { templates, settings: { plainEnglish: true } });
  await page.goto('/templates');
  const card = page.getByTestId(/^template-/);
  await expect(card).toHaveText(/Outage.*The last deploy · A provider is down.*2 hypotheses/);
  await expectAccessible(page);
  await screenshots(page, 'templates');

  await button(page, 'Options for Outage').click();
  await button(page, 'Rename').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('  ');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText("This can't be empty.");
  await page.getByRole('textbox', { name: 'Name' }).fill('Incident');
  await button(page, 'Save').click();

  await page.getByRole('button', { name: /^Incident/ }).click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Incident');
  await page.getByRole('textbox', { name: 'Title' }).fill('Why is checkout down?');
  await button(page, 'Create board').click();
  await expect(page).toHaveURL(/\/board\//);

  await page.goto('/templates');
  await button(page, 'Options for Incident').click();
  await button(page, 'Delete').click();
  await button(page, 'Delete template').click();
  await expect(page.getByText('No templates yet')).toBeVisible();
  await expectAccessible(page);
  await screenshots(page, 'templates-empty');
  expect(await storedValues(page)).toContainEqual(
    expect.stringMatching(/checkout down.*"origin":"template".*A rollback does not help/),
  );
  await button(page, 'Back').click();
  await expect(page.getByRole('button', { name: /^Why is checkout down/ })).toBeVisible();
});
