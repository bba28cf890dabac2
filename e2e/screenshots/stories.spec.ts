import { createFamily, openAsFamily, openSignedIn } from '../account/helpers';
import { syncRecords } from '../lessons/helpers';
import {
  openStoriesTab,
  openStory,
  recordPhrase,
  SCENE_COUNT,
  tapButton,
  waitForHighlight,
} from '../stories/helpers';
import { expect, test } from '../support/screenshots';

const STORY_URL = /\/stories\/fox-and-grapes$/;

async function openWithProgress(page, steps) {
  const family = await createFamily();
  const updatedAt = new Date().toISOString();
  await syncRecords(
    family,
    Object.entries(steps).map(([storyId, step]) => ({
      type: 'storyProgress',
      storyId,
      step,
      lastPositionMs: 9000,
      updatedAt,
    })),
  );
  await openAsFamily(page, family);
  await openStoriesTab(page);
}

function serveUnrenderedStory(page, status, url = STORY_URL) {
  return page.route(url, async (route) => {
    const response = await route.fetch();
    const narrations = { female: null, male: null };
    await route.fulfill({
      response,
      json: { ...(await response.json()), narrations, mediaStatus: status },
    });
  });
}

test('story lists', async ({ page, t, capture }) => {
  await openWithProgress(page, { 'lion-and-mouse': 3 });
  await expect(page.getByText(t('stories.continueReading'))).toBeVisible();
  await expect(page.getByText(t('stories.todaysPick'))).toBeVisible();
  await capture('stories-tab');

  const book = page.getByRole('button', { name: /^(Best-Loved Fables|伊索寓言精选)/ });
  await book.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await capture('stories-shelves');
  await book.click();
  await expect(
    page.getByRole('button', { name: /^The Hare and the Tortoise/ }).last(),
  ).toBeVisible();
  await capture('stories-book');

  await tapButton(page, t('common.back'));
  await tapButton(page, t('stories.search.title'));
  await page.getByRole('textbox').fill('葡萄');
  await expect(page.getByRole('button', { name: /^The Fox and the Grapes/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^The Hare and the Tortoise/ })).toBeHidden();
  await capture('stories-search');
  await page.getByRole('textbox').fill('zeppelin');
  await expect(page.getByText(t('stories.search.empty'))).toBeVisible();
  await capture('stories-search-empty');
});

test('story collection', async ({ page, t, capture }) => {
  await openSignedIn(page);
  await openStoriesTab(page);
  await page.getByText(t('stories.seeAll'), { exact: true }).first().click();
  await capture('stories-collection');

  await page
    .getByRole('radio', { name: t('stories.level.long') })
    .last()
    .click();
  await expect(page.getByText(t('stories.empty.level'))).toBeVisible();
  await capture('stories-collection-empty');
});

// A collection opens from its shelf, so only its later books can be loading or missing.
test('story collection with a later page of books', async ({ page, t, capture }) => {
  await page.route(/\/books\?cursor=0/, async (route) => {
    const { items } = await (await route.fetch()).json();
    await route.fulfill({ json: { items: items.slice(0, 3), nextCursor: 3 } });
  });
  const laterPageUrl = /\/books\?cursor=3/;
  const heldRoute = new Promise((resolve) => page.route(laterPageUrl, resolve, { times: 1 }));
  await openSignedIn(page);
  await openStoriesTab(page);
  await page.getByText(t('stories.seeAll'), { exact: true }).click();
  await page.getByRole('progressbar').last().scrollIntoViewIfNeeded();
  await capture('stories-collection-loading');

  await (await heldRoute).abort();
  await expect(page.getByText(t('stories.moreOffline')).last()).toBeVisible();
  await capture('stories-collection-offline');

  await page.route(laterPageUrl, (route) => route.fulfill({ status: 500, json: {} }));
  await tapButton(page, t('common.retry'));
  await expect(page.getByText(t('stories.moreFailed')).last()).toBeVisible();
  await capture('stories-collection-error');
});

test('downloaded story', async ({ page, t, capture }) => {
  await openSignedIn(page);
  await openStoriesTab(page);
  await openStory(page);
  await tapButton(page, t('offline.status.none'));
  await page
    .getByRole('button', { name: t('offline.status.downloaded'), exact: true })
    .waitFor({ timeout: 120_000 });
  await tapButton(page, t('common.back'));
  await tapButton(page, t('common.back'));
  await page
    .getByRole('button', { name: new RegExp(`^${t('stories.downloaded')}`) })
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await capture('stories-downloaded');
});

test('bedtime states', async ({ page, t, capture }) => {
  const storyUrl = /\/stories\/[\w-]+$/;
  const heldRoute = new Promise((resolve) => page.route(storyUrl, resolve, { times: 1 }));
  await openSignedIn(page);
  await openStoriesTab(page);
  await tapButton(page, t('stories.bedtime.title'));
  await capture('bedtime-loading');

  await (await heldRoute).abort();
  await expect(page.getByText(t('common.offline')).last()).toBeVisible();
  await capture('bedtime-offline');

  await page.route(storyUrl, (route) => route.fulfill({ status: 500, json: {} }));
  await tapButton(page, t('stories.player.play'));
  await expect(page.getByText(t('stories.bedtime.failed')).last()).toBeVisible();
  await capture('bedtime-error');

  await serveUnrenderedStory(page, 'locked', storyUrl);
  await tapButton(page, t('stories.player.play'));
  await expect(page.getByText(t('stories.bedtime.locked')).last()).toBeVisible();
  await capture('bedtime-locked');
});

test('story player', async ({ page, t, capture }) => {
  await openWithProgress(page, { 'fox-and-grapes': 3 });
  await expect(page.getByText(t('stories.continueReading'))).toBeVisible();
  await openStory(page);
  await tapButton(page, t('stories.player.play'));
  await waitForHighlight(page);
  await expect(page.getByTestId(/^story-(video|still)$/)).toBeInViewport({ ratio: 0.9 });
  await capture('story-player');

  await tapButton(page, t('stories.player.transcript'));
  await capture('story-transcript');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('common.close') })
    .click();
  await capture('story-player-options');

  await tapButton(page, t('stories.player.listenOnly'));
  await page.getByRole('radio', { name: t('stories.minutes', { minutes: 30 }) }).click();
  await expect(page.getByRole('button', { name: t('stories.player.pause') })).toBeVisible();
  await capture('bedtime');
  await tapButton(page, t('stories.bedtime.playlist'));
  await capture('bedtime-playlist');
  await page.getByRole('button', { name: /^The Crow and the Pitcher/ }).click();
  await tapButton(page, t('stories.bedtime.minimize'));
  await tapButton(page, t('common.back'));
  await tapButton(page, t('common.back'));
  await capture('bedtime-mini-player');
});

test('story practice', async ({ page, t, capture }) => {
  await openWithProgress(page, { 'fox-and-grapes': 2 });
  await expect(page.getByText(t('stories.continueReading'))).toBeVisible();
  await openStory(page);
  await expect(page.getByRole('button', { name: t('stories.player.play') })).toBeEnabled();
  await capture('story-player-read-along');
  await tapButton(page, t('stories.steps.readAlong.action'));
  await expect(page.getByRole('button', { name: t('practice.myTurn') })).toBeVisible();
  await capture('story-practice');
});

test('story player states', async ({ page, t, capture }) => {
  await openSignedIn(page);
  await openStoriesTab(page);
  await serveUnrenderedStory(page, 'pending');
  await openStory(page);
  await expect(page.getByText(t('stories.player.preparing'))).toBeVisible();
  await capture('story-player-preparing');

  await serveUnrenderedStory(page, 'failed');
  await expect(page.getByText(t('stories.player.failed'))).toBeVisible();
  await capture('story-player-failed');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('story recording', async ({ page, t, capture }) => {
  await openWithProgress(page, { 'fox-and-grapes': 5 });
  await expect(page.getByText(t('stories.continueReading'))).toBeVisible();
  await openStory(page);
  await expect(page.getByRole('button', { name: t('stories.player.play') })).toBeEnabled();
  await capture('story-player-retell');

  await tapButton(page, t('stories.steps.next'));
  await tapButton(page, t('stories.steps.recite.action'));
  await capture('story-recite');
  await tapButton(page, t('stories.recording.showHint'));
  for (let number = 1; number <= SCENE_COUNT; number += 1) {
    await recordPhrase(page);
    if (number === 1) await capture('story-recite-recorded');
    await tapButton(
      page,
      t(`stories.recording.${number === SCENE_COUNT ? 'finish' : 'nextScene'}`),
    );
  }
  await capture('story-recite-review');
});
