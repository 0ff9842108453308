import { backupText, contentOf } from '@test/backups';
import { boardOf, concluded, storedRecords, testId } from '@test/builders';

import { expectAccessible } from './support/accessibility';
import { chooseBackup, downloadFrom } from './support/backups';
import { seedJournal, seedRecords, storedValues } from './support/journal';
import { screenshots } from './support/screenshots';
import { expect, test } from './support/test';

test('A backup imports, exports the same, and Delete all leaves no text behind', async ({
  page,
}) => {
  await page.goto('/settings');
  await expect(page.getByTestId('export-backup')).toContainText('Never exported');
  await screenshots(page, 'settings');

  await test.step('a wrong file is named and changes nothing', async () => {
    await chooseBackup(
      page,
      backupText((b) => (b.conclusions[1].confidence = 170)),
    );
    await expect(page.getByTestId('import-error')).toContainText(
      'Record 2 of "conclusions": "confidence" is “170”',
    );
    await expect(page.getByTestId('import-error')).toBeInViewport();
    expect((await storedValues(page)).join()).not.toContain('sourdough');
    await expectAccessible(page);
    await screenshots(page, 'import-error');
  });

  await test.step('a file that Windows saved as UTF-16 text imports', async () => {
    const text = `\uFEFF${backupText().replaceAll('\n', '\r\n')}`;
    await chooseBackup(page, Buffer.from(text, 'utf16le'), 'Copy of backup.txt');
    await expect(page.getByRole('dialog')).toContainText('To add: 3 boards and 1 template');
    await screenshots(page, 'import-preview');
    await page.getByTestId('import-confirm').click();
    await expect(page.getByTestId('import-done')).toContainText('Added 3 boards and 1 template.');
    await screenshots(page, 'import-done');
  });

  await test.step("a differing board keeps the device's copy by default", async () => {
    const changed = backupText((b) => {
      Object.assign(b.boards[2], { title: 'Changed elsewhere', revision: 9, tags: ['bike'] });
      Object.assign(b.conclusions[1], { outcome: 'unclear', trueHypothesis: null });
      b.ratings.pop();
    });
    await chooseBackup(page, changed);
    await expect(page.getByRole('dialog')).toContainText('Newer here');
    await expect(page.getByRole('radio', { name: "Keep this device's" })).toBeChecked();
    await page.getByTestId('import-use-backup').click();
    await expect(page.getByTestId('import-erases')).toContainText('erases 1 check-in');
    await expectAccessible(page);
    await screenshots(page, 'import-conflict');
    await page.getByTestId('import-keep-device').click();
    await page.getByTestId('import-confirm').click();
    await expect(page.getByTestId('import-done')).toContainText(
      "Kept this device's copy of 1 board",
    );
  });

  await test.step('where several differ, each is chosen by itself', async () => {
    const retitled = backupText((b) => b.boards.forEach((board) => (board.title = 'Changed')));
    await chooseBackup(page, retitled);
    await page.getByRole('checkbox', { name: /sourdough/ }).click();
    await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
    await expectAccessible(page);
    await screenshots(page, 'import-conflicts');
    await page.getByTestId('import-confirm').click();
    await expect(page.getByTestId('import-done')).toContainText(
      "Replaced 1 board. Kept this device's copy of 2 boards.",
    );
    await chooseBackup(page, backupText());
    await page.getByTestId('import-use-backup').click();
    await page.getByTestId('import-confirm').click();
    await expect(page.getByTestId('import-done')).toContainText('Replaced 1 board.');
  });

  await test.step('after a reload, the export is the same data', async () => {
    await page.reload();
    const exported = await downloadFrom(page.getByTestId('export-backup'));
    expect(contentOf(exported)).toEqual(contentOf(backupText()));
    await expect(page.getByTestId('export-backup')).toContainText('Last started');
    await screenshots(page, 'export-kept');
  });

  await test.step('Delete all asks first, then clears every store', async () => {
    await seedRecords(page, [
      ['draft:describe', '{"version":1,"data":"typed but never saved"}'],
      ['setAside:1:templates', 'typed, then damaged'],
    ]);
    await page.goto('/settings');
    await page.getByTestId('delete-all').click();
    await expect(page.getByRole('dialog')).toContainText('3 boards');
    await expect(page.getByRole('dialog')).toContainText(
      /model file stays.*clear this site's data/,
    );
    await expectAccessible(page);
    await screenshots(page, 'delete-all');
    await page.getByTestId('delete-all-confirm').click();
    await expect(page.getByTestId('toast')).toContainText('All data deleted');

    expect(await storedValues(page)).toEqual([]);
    const elsewhere = await page.evaluate(async () => ({
      databases: (await indexedDB.databases()).length,
      webStorage: localStorage.length + sessionStorage.length,
      caches: await caches.keys(),
      cookies: document.cookie,
    }));
    expect(elsewhere).toEqual({ databases: 1, webStorage: 0, caches: [], cookies: '' });
    await page.getByRole('tab', { name: 'Boards' }).click();
    await expect(page.getByTestId(/^board-/)).toHaveCount(0);
  });
});

test('Importing a board that was quarantined ends the warnings about it', async ({ page }) => {
  const [{ id }] = JSON.parse(backupText()).boards;
  await seedRecords(page, [[`hypotheses:${id}`, 'garbled']]);
  await page.goto('/settings');
  const trouble = page.getByTestId('store-trouble');
  await expect(trouble).toContainText("Some data can't be read");

  await chooseBackup(page, backupText());
  await page.getByTestId('import-confirm').click();
  await expect(trouble).toContainText('Damaged data was replaced');
  await downloadFrom(page.getByTestId('export-backup'));
  await expect(page.getByTestId('toast')).toContainText('Export started');
});

test('Home reports a damaged board, and offers an export after the first conclusion', async ({
  page,
}) => {
  await page.addInitScript(() => (navigator.storage.persist = async () => false));
  const board = concluded(boardOf({ H1: '+', H2: '-' }));
  const damaged = '{"version":1,"data":{"title":"Half a bo';
  await seedRecords(page, [...storedRecords({ boards: [board] }), ['hypotheses:damaged', damaged]]);
  await page.goto('/');

  const [trouble, nudge] = [page.getByTestId('store-trouble'), page.getByTestId('export-nudge')];
  await expect(trouble).toContainText('1 damaged record');
  await expect(nudge).toContainText("This browser won't promise to keep your journal");
  await expectAccessible(page);
  await screenshots(page, 'home-notices');

  const raw = await downloadFrom(trouble.getByRole('button', { name: 'Export the raw data' }));
  expect(JSON.parse(raw).records).toMatchObject([{ text: damaged }]);
  await trouble.getByRole('button', { name: 'Dismiss' }).click();
  const backup = await downloadFrom(nudge.getByRole('button', { name: 'Export a backup' }));
  expect(JSON.parse(backup).boards).toMatchObject([{ id: board.id }]);
  await expect(page.getByTestId('toast')).toContainText('leaves out 1 record');

  await page.reload();
  await expect(page.getByTestId('export-kept')).toBeVisible();
  await expectAccessible(page);
  await screenshots(page, 'home-export-kept');
  await page.getByRole('button', { name: 'Yes, I have it' }).click();
  await expect(trouble.or(nudge).or(page.getByTestId('export-kept'))).toHaveCount(0);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(trouble).toBeVisible();
});

test('An import that is cut short says so until it is run again', async ({ page }) => {
  const file = backupText((b) => {
    b.boards.push(...Array.from({ length: 597 }, () => ({ ...b.boards[0], id: testId() })));
  });
  await page.goto('/settings');
  await chooseBackup(page, file);
  // The page's writes fail from the 200th on, as if it had died there.
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    let left = 200;
    IDBObjectStore.prototype.put = function (...record) {
      if (left-- <= 0) throw new Error('Stopped');
      return put.apply(this, record);
    };
  });
  await page.getByTestId('import-confirm').click();
  await expect(page.getByTestId('import-error')).toBeVisible();

  await page.goto('/');
  await expect(page.getByTestId('import-unfinished')).toContainText('Boards may be missing');
  await expectAccessible(page);
  await screenshots(page, 'import-unfinished');
  await page.getByRole('button', { name: 'Import again' }).click();
  await chooseBackup(page, file);
  await expect(page.getByRole('dialog')).toContainText('Already here');
  await page.getByTestId('import-confirm').click();
  await expect(page.getByTestId('import-done')).toBeVisible();
  await expect(page.getByTestId('import-unfinished')).toHaveCount(0);
});

test('When the site’s storage is cleared, what is in memory can be exported', async ({
  page,
  context,
  baseURL,
}) => {
  const [opened, other] = [boardOf({ H1: '+', H2: '-' }), boardOf({ H1: '+' })];
  await seedJournal(page, { boards: [opened, other] });
  await page.goto('/');
  await page.getByTestId(`board-${opened.id}`).click();
  await expect(page.getByTestId(/^cell-/).first()).toBeVisible();
  const browser = await context.newCDPSession(page);
  await browser.send('Storage.clearDataForOrigin', { origin: baseURL!, storageTypes: 'all' });
  await page.goBack();

  const notice = page.getByTestId('journal-erased');
  await expect(notice).toContainText('Still in memory: 1 board.');
  await expectAccessible(page);
  await screenshots(page, 'journal-erased');
  const file = await downloadFrom(notice.getByRole('button', { name: 'Export what is left' }));
  await page.goto('/settings');
  await chooseBackup(page, file);
  await page.getByTestId('import-confirm').click();
  await expect(page.getByTestId('import-done')).toContainText('Added 1 board.');
});
