import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { REPOSITORY_ROOT } from '../../dev/stack/environment';
import { runServerProgram } from '../../dev/stack/processes';
import { callApi, createFamily, openAsFamily, openMeTab } from '../account/helpers';
import { composePhotos, generateCards, openTab } from '../imageSets/helpers';
import { fetchCards, openCard, openNextLesson, syncRecords, TEXTBOOK_ID } from '../lessons/helpers';
import { recordAttempt, warmUpMicrophone } from '../practice/helpers';
import { openStoriesTab, tapButton } from '../stories/helpers';
import { expect, SCREENSHOT_DIRECTORY, test } from '../support/screenshots';
import { createTypicalProgress } from './typicalProgress';

const MAX_IMAGE_BYTES = 250_000;
const STORY_ID = 'hare-and-tortoise';
const PRINTED_PAGE = `<h1>Unit 4 My pets</h1><p>dog 小狗</p><p>rabbit 兔子</p><p>parrot 鹦鹉</p>`;
const STRIP_STYLE = `body { display: flex; width: max-content; gap: 24px; margin: 0; padding: 24px; background: #e6e1d8 }
  img { width: 390px; border-radius: 44px }`;

/** Writes the captured screens `names`, side by side, to docs/images/`fileName`. */
async function writeStrip(browser, fileName, names) {
  const images = names.map((name) => {
    const data = readFileSync(path.join(SCREENSHOT_DIRECTORY, 'readme', `${name}.png`), 'base64');
    return `<img src="data:image/png;base64,${data}">`;
  });
  const outputPath = path.join(REPOSITORY_ROOT, 'docs/images', fileName);
  const page = await browser.newPage({ deviceScaleFactor: 1.25 });
  await page.setContent(`<style>${STRIP_STYLE}</style>${images.join('')}`);
  await page.locator('body').screenshot({ path: outputPath });
  await page.close();
  runServerProgram(['python', 'e2e/support/compact_png.py', outputPath], process.env);
  expect(statSync(outputPath).size).toBeLessThan(MAX_IMAGE_BYTES);
}

/** Holds the highlight on `word` by stopping the clock of the playing media there. */
function holdHighlight(page, word) {
  return page.evaluate((text) => {
    const mediaElements = new Set();
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      mediaElements.add(this);
      return play.call(this);
    };
    const observer = new MutationObserver(() => {
      if (document.querySelector('[data-testid="current-word"]')?.textContent !== text) return;
      for (const element of mediaElements) {
        element.playbackRate = 0;
        // The app's player restores a changed rate, and treats a rate of 0 as unknown.
        Object.defineProperty(element, 'playbackRate', { get: () => 0.001, set: () => {} });
        element.dispatchEvent(new Event('seeked'));
      }
      observer.disconnect();
    });
    observer.observe(document, { subtree: true, childList: true, attributes: true });
  }, word);
}

test.beforeEach(async ({ page }) => {
  const family = await createFamily({ nickname: '乐乐', textbookId: TEXTBOOK_ID });
  const updatedAt = new Date().toISOString();
  await syncRecords(family, [
    ...(await createTypicalProgress((id) => fetchCards(family, `${TEXTBOOK_ID}-${id}`))),
    ...Object.entries({ 'fox-and-grapes': 6, 'lion-and-mouse': 6 }).map(([storyId, step]) => ({
      type: 'storyProgress',
      storyId,
      step,
      lastPositionMs: 0,
      updatedAt,
    })),
  ]);

  const story = await callApi(family.token, 'GET', `/stories/${STORY_ID}`);
  await page.route(/\/daily-pick/, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), story } });
  });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 16, bottom: 24 } });
  await openAsFamily(page, family);
});

test('lessons.png', async ({ page, browser, t, capture }) => {
  await expect(page.getByRole('button', { name: t('lessons.home.keepReading') })).toBeVisible();
  await expect(page.getByText('龟兔赛跑')).toBeVisible();
  await capture('home');

  await openNextLesson(page);
  await expect(page.getByRole('button', { name: t('offline.status.downloaded') })).toBeVisible();
  await capture('lesson');

  await warmUpMicrophone(page);
  await holdHighlight(page, 'book');
  await openCard(page, 'I have a book and a pencil.');
  await expect(page.getByTestId('current-word')).toHaveText('book');
  await capture('practice');
  await expect(page.getByTestId('current-word')).toHaveText('book');

  await recordAttempt(page, { seconds: 2 });
  await page
    .getByRole('slider')
    .last()
    .click({ position: { x: 60, y: 20 } });
  await capture('compare');
  await writeStrip(browser, 'lessons.png', ['home', 'lesson', 'practice', 'compare']);
});

test('more.png', async ({ page, browser, t, capture }) => {
  await openStoriesTab(page);
  await expect(page.getByText(t('stories.seeAll')).first()).toBeVisible();
  await expect(page.getByText(t('stories.todaysPick'))).toBeVisible();
  await capture('stories');

  await holdHighlight(page, 'tortoise');
  await page.getByRole('button', { name: t('stories.todaysPick') }).click();
  await expect(page.getByTestId('current-word')).toHaveText('tortoise');
  await capture('story-player');
  await tapButton(page, t('common.back'));

  await openTab(page);
  await generateCards(page, await composePhotos(browser, [PRINTED_PAGE]));
  await page.getByRole('button', { name: 'rabbit' }).waitFor();
  await capture('card-set');
  await tapButton(page, t('common.back'));

  await openMeTab(page);
  await capture('me');
  await writeStrip(browser, 'more.png', ['stories', 'story-player', 'card-set', 'me']);
});
