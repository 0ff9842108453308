import type { Page } from '@playwright/test';

import { boardOf, concluded, daysAfter, NOW } from '@test/builders';
import { generateJournal, seededRandom } from '@test/generate';

import { expectAccessible } from './support/accessibility';
import { seedJournal } from './support/journal';
import { button, expectFitsSmallPhone } from './support/page';
import { screenshots } from './support/screenshots';
import { expect, test } from './support/test';

const cards = (page: Page) => page.getByTestId(/^board-[0-9a-f-]{36}$/);
const daysAgo = (days: number) => daysAfter(NOW, -days);

const boards = [
  boardOf(
    { 'Search got slower after the migration': '+ ++', 'The price rise': '- +' },
    { title: 'Why did churn double in June?', question: 'Is the café segment leaving?' },
  ),
  concluded(
    boardOf(
      { 'I will be happier there': '-', 'I will miss home': '+' },
      { title: 'Take the Lisbon offer?' },
    ),
    { confidence: 70, at: daysAgo(31) },
  ),
  concluded(
    boardOf(
      { 'The gutter is blocked': '+', 'Rising damp': '-' },
      { title: 'Damp patch in the back room' },
    ),
    { outcome: 'right', at: daysAgo(90) },
  ),
  boardOf({ Reagent: '.', Heat: '.' }, { title: 'Why the assay drifts' }),
].map((board, index) => ({ ...board, updatedAt: daysAgo(index * 31).toISOString() }));

async function openHome(page: Page): Promise<void> {
  await page.clock.setSystemTime(NOW);
  await seedJournal(page, { boards });
  await page.goto('/');
}

test('Acceptance 1: Empty start', async ({ page }) => {
  await page.goto('/');
  for (const name of ['New board', 'Start from library', 'Describe my situation']) {
    await expect(button(page, name)).toBeVisible();
  }
  await expect(cards(page)).toHaveCount(0);
  await expect(page.getByTestId('due-banner')).toHaveCount(0);
  await expect(page.getByText('A Star is a possible answer. An Observation is')).toBeVisible();
  await expectAccessible(page);
  await screenshots(page, 'home-empty');

  await button(page, 'Use plain English').click();
  await expect(page.getByText('A Hypothesis is a possible answer. Evidence is')).toBeVisible();
  await expectFitsSmallPhone(page);
});

test('a new board needs a title, keeps what was typed, and is made once', async ({ page }) => {
  await page.goto('/');
  await button(page, 'New board').click();
  const title = page.getByRole('textbox', { name: 'Title' });
  await expect(title).toBeFocused();
  await title.press('Enter');
  await expect(title).toHaveAccessibleDescription("This can't be empty.");
  await title.fill('x'.repeat(81));
  await button(page, 'Create board').click();
  await expect(page.getByRole('alert')).toHaveText('1 character too long. The limit is 80.');
  await expect(title).toHaveValue('x'.repeat(81));
  await title.clear();
  await title.pressSequentially('<b>Why</b> is it damp?');

  await page.getByLabel('Start from', { exact: true }).selectOption('Template');
  await expect(button(page, 'Create board')).toBeDisabled();
  await page.getByLabel('Start from', { exact: true }).selectOption('Library');
  await page.getByLabel('Example', { exact: true }).selectOption('Founder');
  await expectAccessible(page);
  await screenshots(page, 'new-board');

  await page.keyboard.press('Escape');
  await expect(button(page, 'New board')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(title).toHaveValue('<b>Why</b> is it damp?');
  await button(page, 'Create board').evaluate((element: HTMLElement) => {
    element.click();
    element.click();
  });
  await expect(page).toHaveURL(/\/board\//);
  await page.goBack();
  await expect(cards(page)).toHaveText([/^<b>Why<\/b> is it damp\?People give up/]);
  await button(page, 'New board').click();
  await expect(title).toHaveValue('');
  await expectFitsSmallPhone(page);
  await expect(button(page, 'Create board')).toBeInViewport({ ratio: 1 });
});

test('home lists what is due and then the latest, searches, and leads to a due check-in', async ({
  page,
}) => {
  await openHome(page);
  await expect(cards(page)).toHaveText([
    /churn.*Search got slower.*OpenUpdated today/,
    /Lisbon.*I will be happier there.*Check-in overdue.*31 May.*Concluded · 70%Updated 1 May/,
    /Damp.*The gutter is blocked.*Resolved · Right/,
    /assay.*No leader yet.*Open/,
  ]);
  await expectAccessible(page);
  await screenshots(page, 'home');

  const search = page.getByRole('searchbox');
  await search.fill(' ');
  await expect(page.getByTestId('search-result')).toHaveCount(0);
  await search.fill('CAFE');
  await expect(cards(page)).toHaveText([/churn/]);
  await search.fill('miss lisbon');
  await expect(cards(page)).toHaveText([/Lisbon/]);
  await expect(page.getByTestId('search-result')).toHaveText('1 board found');
  await expect(page.getByTestId('due-banner')).toHaveCount(0);
  await expectAccessible(page);
  await screenshots(page, 'home-search');
  await search.pressSequentially(' zebra');
  await expect(page.getByText('No boards match')).toBeVisible();
  await button(page, 'Clear search').click();
  await expect(cards(page)).toHaveCount(4);
  await expect(search).toHaveValue('');

  await expectFitsSmallPhone(page);
  await screenshots(page, 'home-large-text');
  await page
    .getByTestId('due-banner')
    .getByRole('button', { name: /Lisbon/ })
    .click();
  await expect(page).toHaveURL(`/board/${boards[1]?.id}/check-in`);
});

test('a search result opens and has its menu, by keyboard and in large text', async ({ page }) => {
  await openHome(page);
  await page.getByRole('searchbox').fill('damp');
  await expectFitsSmallPhone(page);
  await screenshots(page, 'home-search-large-text');
  await button(page, 'Options for Damp patch in the back room').press('Enter');
  await button(page, 'Duplicate').click();
  await expect(page.getByTestId('search-result')).toHaveText('2 boards found');

  await page.getByTestId(`board-${boards[2]?.id}`).press('Enter');
  await expect(page).toHaveURL(`/board/${boards[2]?.id}`);
  await page.goBack();
  await expect(page.getByRole('searchbox')).toHaveValue('damp');
  await expect(cards(page)).toHaveCount(2);
});

test('focus follows a board that is renamed, and stays on the page when one is deleted', async ({
  page,
}) => {
  await openHome(page);
  await button(page, 'Options for Why the assay drifts').press('Enter');
  await button(page, 'Rename').press('Enter');
  await page.getByRole('textbox', { name: 'Title' }).fill('Drift');
  await page.keyboard.press('Enter');
  await expect(cards(page).first()).toContainText('Drift');
  await expect(button(page, 'Options for Drift')).toBeFocused();

  await page.keyboard.press('Enter');
  await button(page, 'Delete').press('Enter');
  await button(page, 'Delete board').press('Enter');
  await expect(page.getByRole('main')).toBeFocused();
});

test('a board is renamed, duplicated and deleted from its menu', async ({ page }) => {
  await openHome(page);
  const options = button(page, 'Options for Damp patch in the back room');
  const title = page.getByRole('textbox', { name: 'Title' });
  await options.click();
  await expectAccessible(page);
  await button(page, 'Rename').click();
  await title.fill('The damp');
  await expectAccessible(page);
  await page.reload();
  await options.click();
  await button(page, 'Rename').click();
  await expect(title).toHaveValue('The damp');
  await expectAccessible(page);
  await screenshots(page, 'rename-restored');
  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();
  await page.keyboard.press('Enter');
  await expect(cards(page).first()).toHaveText(/^The damp.*Resolved/);

  await button(page, 'Options for The damp').click();
  await button(page, 'Duplicate').click();
  await expect(cards(page).first()).toHaveText(/^The damp \(copy\).*Open/);

  await button(page, 'Options for The damp').click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('dialog')).toContainText('leaves your calibration record');
  await expectAccessible(page);
  await screenshots(page, 'delete-board');
  await page.keyboard.press('Shift+Tab');
  await expect(button(page, 'Cancel')).toBeFocused();
  await page.keyboard.press('Tab');
  await expect(button(page, 'Close')).toBeFocused();
  await button(page, 'Delete board').click();
  await expect(page.getByTestId('toast')).toHaveText('Board deleted');
  await page.reload();
  await expect(cards(page)).toHaveText([/\(copy\)/, /churn/, /Lisbon/, /assay/]);
});

test('a sheet closes on a swipe or a tap outside, but not over unsaved text', async ({ page }) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await openHome(page);
  const swipeDown = async () => {
    // Hovering waits for the sheet to come to rest. Its handle is just above Close.
    await button(page, 'Close').hover();
    const top = (await button(page, 'Close').boundingBox())?.y ?? NaN;
    await page.mouse.move(512, top - 12);
    await page.mouse.down();
    await page.mouse.move(512, 767, { steps: 8 });
    await page.mouse.up();
  };
  const options = button(page, 'Options for Why the assay drifts');
  await options.click();
  await screenshots(page, 'home-wide');
  await swipeDown();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await options.click();
  await button(page, 'Rename').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Unsaved');
  await swipeDown();
  // A tap outside is ignored while the sheet springs back.
  await expect(async () => {
    await page.mouse.click(20, 20);
    await expect(button(page, 'Discard')).toBeVisible({ timeout: 2000 });
  }).toPass();
  await button(page, 'Discard').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(options).toBeFocused();

  await options.click();
  await button(page, 'Rename').click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Why the assay drifts');
  // Save lies over the tab bar, which the second tap must not reach.
  await page.getByRole('textbox', { name: 'Title' }).fill('Why it drifts');
  await button(page, 'Save').dblclick({ delay: 50 });
  await expect(button(page, 'Options for Why it drifts')).toBeVisible();
  await expect(page).toHaveURL('/');
});

test('2,000 boards mount few cards, in reading order, and the last can be reached', async ({
  page,
}) => {
  const many = Array.from({ length: 2000 }, (_, at) => ({
    ...boardOf({ A: '' }, { title: `No. ${at} ${'long '.repeat(at % 14)}` }),
    updatedAt: daysAgo(at).toISOString(),
  }));
  const card = (at: number) => page.getByTestId(`board-${many[at]?.id}`);
  await seedJournal(page, { boards: many });
  await page.goto('/');

  await card(0).focus();
  for (const [key, from, to] of [
    ['Tab', 0, 25],
    ['Shift+Tab', 25, 8],
  ] as const) {
    for (let at = from; at !== to;) {
      at += Math.sign(to - from);
      await expect(card(at)).toBeAttached();
      await page.keyboard.press(key);
      await page.keyboard.press(key);
      await expect(card(at)).toBeFocused();
    }
  }

  const scrollToLast = () =>
    expect(async () => {
      await page.getByTestId('list').evaluate((list) => (list.scrollTop = list.scrollHeight));
      await expect(card(1999)).toBeInViewport({ ratio: 1, timeout: 200 });
    }).toPass({ intervals: [50] });
  await scrollToLast();
  await card(1999).click();
  await expect(page.getByTestId(/^hypothesis-/)).toBeVisible();
  expect(await cards(page).count()).toBeLessThan(30);
  await page.goBack();
  await expect(card(1999)).toBeInViewport({ ratio: 1 });

  await page.getByRole('searchbox').fill('No.');
  await expect(page.getByTestId('search-result')).toHaveText('2,000 boards found');
  await expect(card(0)).toBeInViewport();
  await scrollToLast();
  expect(await cards(page).count()).toBeLessThan(30);
});

test('the banner lists three due check-ins, and more on request', async ({ page }) => {
  await seedJournal(page, { boards: generateJournal(seededRandom(1), 60, 0) });
  await page.goto('/');
  const dueRows = page.getByTestId('due-banner').getByRole('button', { name: /You said/ });
  await expect(dueRows).toHaveCount(3);
  await screenshots(page, 'home-many');
  await page.getByRole('button', { name: /more due/ }).click();
  await expect(dueRows).toHaveCount(23);
});

test('an unknown address has a way home', async ({ page }) => {
  await page.goto('/nowhere/at/all');
  await expect(page).toHaveTitle(/^Not found/);
  await expectAccessible(page);
  await button(page, 'Go to your boards').click();
  await expect(button(page, 'New board')).toBeVisible();
});
