import { createFamily, openAsFamily, openMeTab, openSignedIn } from '../account/helpers';
import {
  createCheck,
  createLessonProgress,
  createStudiedLesson,
  fetchCards,
  openNextLesson,
  openTextbook,
  syncRecords,
  TEXTBOOK_ID,
} from '../lessons/helpers';
import { getApiUrl } from '../support/environment';
import { expect, test } from '../support/screenshots';
import { createTypicalProgress } from './typicalProgress';

function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

async function openWithProgress(page, createRecords) {
  const family = await createFamily({ textbookId: TEXTBOOK_ID });
  await syncRecords(
    family,
    await createRecords((id) => fetchCards(family, `${TEXTBOOK_ID}-${id}`)),
  );
  await openAsFamily(page, family);
}

async function openDownloads(page, t) {
  await openMeTab(page);
  await page.getByRole('button', { name: new RegExp(`^${t('me.settings.title')}`) }).click();
  await page
    .getByRole('button', { name: new RegExp(`^${t('me.settings.storage.downloads')}`) })
    .click();
}

test('a typical day', async ({ page, t, capture }) => {
  await openWithProgress(page, createTypicalProgress);
  await expect(getButton(page, t('lessons.home.keepReading'))).toBeVisible();
  await capture('home');
  await page.getByText(t('lessons.home.myTextbook')).evaluate((text) => text.scrollIntoView());
  await capture('home-end');

  await page.getByRole('tab', { name: t('common.tabs.Review'), exact: true }).click();
  await capture('review');
  await page.getByRole('radio', { name: t('review.all') }).click();
  await capture('review-all');
  await getButton(page, t('review.start')).click();
  await expect(getButton(page, t('practice.myTurn'))).toBeVisible();
  await capture('review-practice');
  await getButton(page, t('common.close')).click();

  await page.getByRole('tab', { name: t('common.tabs.Preview'), exact: true }).click();
  await openNextLesson(page);
  await expect(getButton(page, t('offline.status.downloaded'))).toBeVisible();
  await capture('lesson');
  await page
    .getByRole('heading', { name: t('practice.activities.title') })
    .scrollIntoViewIfNeeded();
  await capture('lesson-end');
  await getButton(page, t('offline.status.downloaded')).click();
  await capture('lesson-downloaded');
  await getButton(page, t('common.done')).click();

  await getButton(page, t('common.back')).click();
  await openTextbook(page);
  await capture('textbook');
  await page
    .getByRole('button', { name: /^My schoolbag/ })
    .evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await capture('textbook-contents');
  await getButton(page, t('lessons.textbook.changeUnit')).click();
  await capture('textbook-unit');
});

test('lessons in review and mastered, and their downloads', async ({ page, t, capture }) => {
  await openWithProgress(page, createTypicalProgress);
  await openTextbook(page);
  for (const [title, name] of [
    [/^What's your name/, 'lesson-review'],
    [/^Hello!/, 'lesson-mastered'],
  ]) {
    await page.getByRole('button', { name: title }).click();
    await expect(getButton(page, t('offline.status.downloaded'))).toBeVisible();
    await capture(name);
    await getButton(page, t('common.back')).click();
  }

  await getButton(page, t('common.back')).click();
  await openDownloads(page, t);
  await capture('downloads-complete');
  await getButton(page, t('offline.deleteAll')).click();
  await capture('downloads-deletion');
});

test('words without an image', async ({ page, t, capture }) => {
  await page.route(/\/cards\?/, async (route) => {
    const response = await route.fetch();
    const cardSet = await response.json();
    const cards = cardSet.cards.map((card) => ({ ...card, imageUrl: null }));
    await route.fulfill({ response, json: { ...cardSet, cards } });
  });
  await openSignedIn(page, { textbookId: TEXTBOOK_ID });
  await openNextLesson(page);
  await expect(getButton(page, t('offline.status.downloaded'))).toBeVisible();
  await capture('lesson-no-images');
});

test('reviews that are partly restored', async ({ page, t, capture }) => {
  const family = await createFamily({ textbookId: TEXTBOOK_ID });
  const cards = await fetchCards(family);
  await syncRecords(family, createStudiedLesson(cards, 'review', { dayOffset: 0 }));
  await openAsFamily(page, family);
  await page.getByRole('tab', { name: t('common.tabs.Review'), exact: true }).click();
  await getButton(page, t('review.start')).waitFor();

  await syncRecords(family, [createLessonProgress(`${TEXTBOOK_ID}-6b`, 'review')]);
  await page.route(/\/cards\?/, (route) => route.abort());
  await page.reload();
  await page.getByRole('tab', { name: t('common.tabs.Review'), exact: true }).click();
  await page.getByText(t('review.restoreFailed')).scrollIntoViewIfNeeded();
  await capture('review-partly-restored');
});

test('a review round without a connection', async ({ page, t, capture }) => {
  await openWithProgress(page, createTypicalProgress);
  await page.getByRole('tab', { name: t('common.tabs.Review'), exact: true }).click();
  await getButton(page, t('review.start')).waitFor();
  await page.route(/\/cards\?/, () => {});
  await getButton(page, t('review.start')).click();
  await capture('review-practice-loading');

  await getButton(page, t('common.close')).click();
  await page.route(/\/cards\?/, (route) => route.abort());
  await getButton(page, t('review.start')).click();
  await page.getByText(t('common.offline')).waitFor();
  await capture('review-practice-offline');
});

/** By stage, the records of a lesson that the stage rules move to that stage. */
const STAGE_RECORDS = {
  review: (cards) => [
    ...cards.map((card) => createCheck(card)),
    createLessonProgress(cards[0].lessonId, 'preview'),
  ],
  mastered: (cards) => [
    ...createStudiedLesson(cards, 'consolidate', { dayOffset: 4, passCount: 2 }),
    ...cards.map((card) => createCheck(card, 'consolidate')),
  ],
};

for (const [stage, createRecords] of Object.entries(STAGE_RECORDS)) {
  test(`the move to ${stage}`, async ({ page, t, capture }) => {
    await openWithProgress(page, async (fetchLessonCards) =>
      createRecords(await fetchLessonCards('1b')),
    );
    await getButton(page, t('lessons.celebration.dismiss')).hover();
    await capture(`celebration-${stage}`);
  });
}

test('the first day', async ({ page, t, capture }) => {
  await openSignedIn(page, { nickname: '欧阳乐乐小朋友' });
  await expect(getButton(page, t('lessons.home.chooseTextbook'))).toBeVisible();
  await capture('home-empty');
  await page.getByRole('tab', { name: t('common.tabs.Review'), exact: true }).click();
  await expect(page.getByText(t('review.emptyTitle'))).toBeVisible();
  await capture('review-empty');
  await openDownloads(page, t);
  await capture('downloads-empty');
});

test('a stage change', async ({ page, t, capture }) => {
  await openWithProgress(page, async (fetchLessonCards) =>
    createStudiedLesson(await fetchLessonCards('1a'), 'review', { dayOffset: 4, passCount: 2 }),
  );
  await getButton(page, t('lessons.celebration.dismiss')).hover();
  await capture('celebration');
  await getButton(page, t('lessons.celebration.dismiss')).click();

  await page.getByRole('tab', { name: t('common.tabs.Review'), exact: true }).click();
  await capture('review-done');
  await page.getByRole('tab', { name: t('common.tabs.Preview'), exact: true }).click();
  await openTextbook(page);
  await page.getByRole('button', { name: /^Hello!/ }).click();
  await expect(getButton(page, t('lessons.lesson.reciteNow'))).toBeVisible();
  await capture('lesson-consolidate');

  await expect(getButton(page, t('offline.status.downloaded'))).toBeVisible();
  await getButton(page, t('common.back')).click();
  await page.route(/\/cards\?lessonId=myna-3a-1b/, (route) => route.fulfill({ status: 500 }));
  await page.route(/\/cards\?lessonId=myna-3a-2a/, () => {});
  await getButton(page, t('offline.status.none')).click();
  await getButton(page, t('offline.status.downloading')).click();
  await capture('textbook-downloading');
  await getButton(page, t('common.done')).click();
  await getButton(page, t('common.back')).click();
  await openDownloads(page, t);
  await capture('downloads');
});

test('the end of a textbook', async ({ page, t, capture }) => {
  await openWithProgress(page, async (fetchLessonCards) =>
    createStudiedLesson(await fetchLessonCards('6b'), 'review', { dayOffset: 1 }),
  );
  await expect(getButton(page, t('lessons.home.nextVolume'))).toBeVisible();
  await capture('home-finished');
  await getButton(page, t('lessons.home.nextVolume')).click();
  await expect(getButton(page, t('lessons.textbook.use'))).toBeVisible();
  await capture('textbook-new');
});

test('a download without a connection', async ({ page, context, t, capture }) => {
  await openSignedIn(page, { textbookId: TEXTBOOK_ID });
  await openTextbook(page);
  await page.route(`${getApiUrl()}/**`, (route) => route.abort());
  await context.setOffline(true);
  await getButton(page, t('offline.status.none')).click();
  await getButton(page, t('offline.status.failed')).click();
  await capture('textbook-download-failed');
});
