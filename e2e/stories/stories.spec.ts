import { openSignedIn } from '../account/helpers';
import { syncRecords } from '../lessons/helpers';
import { getApiUrl } from '../support/environment';
import { expect, test } from '../support/test';
import {
  openStoriesTab,
  openStory,
  recordPhrase,
  SCENE_COUNT,
  STORY_TITLE,
  tapButton,
  waitForHighlight,
} from './helpers';

async function advanceToStep(page, title) {
  await tapButton(page, 'Next step');
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}

async function practiseFirstCard(page, action, cardCount) {
  await tapButton(page, action);
  await expect(page.getByText(`Card 1 of ${cardCount}`)).toBeVisible();
  await recordPhrase(page);
  await tapButton(page, 'Checked');
  await expect(page.getByText(`Card 2 of ${cardCount}`)).toBeVisible();
  await tapButton(page, 'Close');
}

async function recordEveryScene(page, action) {
  await tapButton(page, action);
  for (let number = 1; number <= SCENE_COUNT; number += 1) {
    await expect(page.getByText(`Scene ${number} of ${SCENE_COUNT}`)).toBeVisible();
    await recordPhrase(page);
    await tapButton(page, number === SCENE_COUNT ? 'Finish' : 'Next');
  }
}

test('a child takes a story through all six steps', async ({ page }) => {
  const family = await openSignedIn(page);
  await openStoriesTab(page);
  await openStory(page);
  await waitForHighlight(page);
  await expect(page.getByTestId('story-video')).toBeVisible();

  await advanceToStep(page, 'Read along');
  await practiseFirstCard(page, 'Read along', 11);

  await advanceToStep(page, 'Follow the subtitles');
  await tapButton(page, 'Speak along');
  await waitForHighlight(page);

  await advanceToStep(page, 'Read it smoothly');
  await practiseFirstCard(page, 'Read aloud', SCENE_COUNT);

  await advanceToStep(page, 'Tell it your way');
  await expect(page.getByRole('switch', { name: 'Subtitles' })).toBeDisabled();
  await recordEveryScene(page, 'Retell');
  await tapButton(page, 'Play my story');
  await expect(page.getByText(`Scene 2 of ${SCENE_COUNT}`)).toBeVisible();
  await tapButton(page, 'Checked');

  await advanceToStep(page, 'Say it by heart');
  await recordEveryScene(page, 'Recite');
  await tapButton(page, 'Checked');

  await expect
    .poll(() => syncRecords(family))
    .toContainEqual(expect.objectContaining({ storyId: 'fox-and-grapes', step: 6 }));
});

test('bedtime plays on while browsing and stops at the timer', async ({ page }) => {
  await page.clock.install();
  await openSignedIn(page);
  await openStoriesTab(page);
  await openStory(page);
  await tapButton(page, 'Listen only');
  await expect(page.getByText('Next: The Crow and the Pitcher')).toBeVisible();
  await tapButton(page, 'Next story');
  await page.getByRole('radio', { name: '15 min' }).click();
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
  await tapButton(page, 'Minimise');
  await tapButton(page, 'Back');
  await expect(page.getByRole('button', { name: /^Open bedtime: The Crow/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();

  // Only the wall clock moves; no timer fires, as on a locked Android phone.
  await page.clock.setSystemTime(Date.now() + 16 * 60_000);

  await expect(page.getByRole('button', { name: 'Play', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Open bedtime/ })).toContainText('Good night');
});

test('a downloaded story plays offline after a restart', async ({ page }) => {
  await openSignedIn(page);
  await openStoriesTab(page);
  await openStory(page);
  await tapButton(page, 'Download');
  await expect(page.getByRole('button', { name: 'Downloaded', exact: true })).toBeVisible({
    timeout: 120_000,
  });

  await page.route(`${getApiUrl()}/**`, (route) => route.abort());
  await page.reload();
  await openStoriesTab(page);
  await tapButton(page, `Downloaded: ${STORY_TITLE}`);

  await waitForHighlight(page);
  await expect(page.getByTestId('story-video')).toBeVisible();
});

test('without a subscription the shelves are open and a story opens the Paywall', async ({
  page,
}) => {
  await openSignedIn(page, { subscription: 'none' });
  await openStoriesTab(page);
  await page.getByRole('button', { name: /^Best-Loved Fables/ }).click();
  await page.getByRole('button', { name: new RegExp(`^${STORY_TITLE}`) }).click();

  await expect(page.getByRole('button', { name: /Restore/ })).toBeVisible();
});
