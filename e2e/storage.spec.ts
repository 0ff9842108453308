import type { Page } from '@playwright/test';

import { boardOf, storedRecords } from '@test/builders';
import version1 from '@test/fixtures/browser-store-v1.json';

import { expectAccessible } from './support/accessibility';
import { seedJournal, seedRecords, storedValues } from './support/journal';
import { cellAt, openBoard, rowPart } from './support/matrix';
import { button } from './support/page';
import { screenshots } from './support/screenshots';
import { expect, test } from './support/test';

const board = boardOf({ Gutter: '+', Pipe: '.' }, { title: 'Damp patch' });
const card = (page: Page) => page.getByTestId(`board-${board.id}`);
const inUse = (page: Page) => page.getByRole('heading', { name: 'Open in another tab' });

test('one tab has the journal at a time', async ({ page, context }) => {
  await seedJournal(page, { boards: [board] });
  await page.goto('/');
  await expect(card(page)).toBeVisible();

  const second = await context.newPage();
  await second.goto('/');
  await expect(inUse(second)).toBeVisible();
  await expectAccessible(second);
  await screenshots(second, 'second-tab');

  await button(second, 'Use it here').click();
  await expect(card(second)).toBeVisible();
  await expect(inUse(page)).toBeVisible();

  await second.close();
  await expect(card(page)).toBeVisible();
});

test('a reload keeps the journal in its tab, and a tab in the background waits', async ({
  page,
  context,
}) => {
  await seedJournal(page, { boards: [board] });
  await page.goto('/');
  await expect(card(page)).toBeVisible();
  const second = await context.newPage();
  await second.goto('/');
  await expect(inUse(second)).toBeVisible();

  await page.reload();
  await expect(card(page)).toBeVisible();
  await expect(inUse(second)).toBeVisible();
  await second.reload();
  await expect(inUse(second)).toBeVisible();

  // Under automation every tab counts as in view.
  const setHidden = (value: boolean) =>
    second.evaluate((hidden) => {
      Object.defineProperty(document, 'hidden', { value: hidden, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  await setHidden(true);
  await page.close();
  await expect
    .poll(() => second.evaluate(() => navigator.locks.query()))
    .toEqual({ held: [], pending: [] });
  await expect(inUse(second)).toBeVisible();
  await setHidden(false);
  await expect(card(second)).toBeVisible();
});

test('storage that is cleared under the app is reported as gone', async ({
  page,
  context,
  baseURL,
}) => {
  const other = boardOf({}, { title: 'Never opened' });
  await seedJournal(page, { boards: [board, other] });
  await page.goto('/');
  await card(page).click();
  await cellAt(page, board, 1, 0).click();
  const devtools = await context.newCDPSession(page);
  await devtools.send('Storage.clearDataForOrigin', { origin: baseURL, storageTypes: 'all' });
  await page.getByTestId('rate-for').click();
  await expect(page.getByTestId('toast')).toContainText('the browser has erased this journal');
  await screenshots(page, 'erased');

  await page.keyboard.press('Escape');
  await button(page, 'Back').click();
  await expect(page.getByTestId(/^board-[0-9]/)).toHaveCount(1);
  await expect(card(page)).toBeVisible();
  expect(await storedValues(page)).toEqual([]);
});

test('so is a write that was under way as it was cleared', async ({ page, context, baseURL }) => {
  await openBoard(page, board);
  await cellAt(page, board, 1, 0).click();
  // An endless transaction, behind which the rating's write has to wait.
  await page.evaluate(
    () =>
      new Promise((started) => {
        const opening = indexedDB.open('hypothesis-decision-log');
        opening.onsuccess = () => {
          const store = opening.result.transaction('records', 'readwrite').objectStore('records');
          const again = () => void (store.count().onsuccess = again);
          started(again());
        };
      }),
  );
  await page.getByTestId('rate-for').click();
  const devtools = await context.newCDPSession(page);
  await devtools.send('Storage.clearDataForOrigin', { origin: baseURL, storageTypes: 'all' });
  await expect(page.getByTestId('toast')).toContainText('the browser has erased this journal');
});

test('what version 1 stored in a browser opens, and is searched', async ({ page }) => {
  await seedRecords(page, Object.entries(version1));
  await page.goto('/');
  const cards = page.getByTestId(/^board-[0-9a-f]{8}/);
  await expect(cards).toHaveText([/Damp wall/, /café’s oven/]);
  await page.getByRole('searchbox').fill('new element fixed');
  await expect(cards).toHaveText([/café’s oven/]);
});

test('a full disk is reported, and what was typed can be saved later', async ({
  page,
  context,
  baseURL,
}) => {
  const devtools = await context.newCDPSession(page);
  // Set before the first write, since the browser remembers for a while how much room there was.
  await devtools.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize: 1 });
  await page.goto('/');
  await button(page, 'New board').click();
  const title = page.getByRole('textbox', { name: 'Title' });
  await title.fill('Kept through a full disk');
  await button(page, 'Create board').click();
  await expect(page.getByTestId('toast')).toContainText("Couldn't save");
  await expect(title).toHaveValue('Kept through a full disk');
  // What the device can run does not depend on a write.
  await expect(page.getByText('Describe my situation')).toBeVisible();

  await devtools.send('Storage.overrideQuotaForOrigin', { origin: baseURL });
  await button(page, 'Create board').click();
  await expect(page).toHaveURL(/board/);
  await page.goto('/');
  await expect(page.getByText('Kept through a full disk')).toHaveCount(1);
});

test('a damaged index is rebuilt, and a damaged or unknown board has a way home', async ({
  page,
}) => {
  const damaged = boardOf({});
  await seedRecords(page, [
    ...storedRecords({ boards: [board] }),
    ['boards', '{"version":1,"data":[{'],
    [`hypotheses:${damaged.id}`, '{"version":1,"data":{"tit'],
  ]);
  await page.goto(`/board/${damaged.id}`);
  await expect(page.getByRole('heading', { name: "This board can't be read" })).toBeVisible();
  await page.goto('/board/no-such-board');
  await expect(page.getByRole('heading', { name: "This board isn't here" })).toBeVisible();
  await expectAccessible(page);
  await screenshots(page, 'unknown-board');
  await button(page, 'Go to your boards').click();
  await expect(card(page)).toContainText('Gutter');
});

test.describe('a render error', () => {
  test.use({ allowedError: /Broken on purpose/ });

  test('shows a way home and a way to try again, and keeps the data', async ({ page }) => {
    const board = boardOf({ H1: '++', H2: '.' });
    const card = page.getByTestId(`board-${board.id}`);
    const problem = page.getByRole('heading', { name: 'This screen ran into a problem' });
    await openBoard(page, board, { aiAvailable: true, strictBayes: true });
    await cellAt(page, board, 1, 0).click();
    // Only a posterior has one decimal, so this breaks the board's screen and no other.
    const mend = await page.evaluateHandle(() => {
      const { toFixed } = Number.prototype;
      Object.assign(Number.prototype, {
        toFixed(this: number, digits: number) {
          if (digits === 1) throw new Error('Broken on purpose');
          return toFixed.call(this, digits);
        },
      });
      return () => void Object.assign(Number.prototype, { toFixed });
    });
    await page.getByTestId('rate-for').click();
    await expect(problem).toBeVisible();
    await expectAccessible(page);

    await button(page, 'Go to your boards').click();
    await card.click();
    await expect(problem).toBeVisible();
    await mend.evaluate((restore) => restore());
    await button(page, 'Try again').click();
    await expect(rowPart(page, board, 1, 'posterior')).toHaveText('33.3%');
  });
});
