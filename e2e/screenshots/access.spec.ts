import { createFamily, openAsFamily, openSignedIn } from '../account/helpers';
import { openCard, openLesson } from '../lessons/helpers';
import { openStoriesTab, openStory, tapButton } from '../stories/helpers';
import { getApiUrl } from '../support/environment';
import { test } from '../support/screenshots';

/** Answers `path` as the server does once a subscription has ended, unknown to the device. */
function lockMedia(page, path) {
  return page.route(`${getApiUrl()}${path}`, async (route) => {
    const body = await (await route.fetch()).json();
    const cards = body.cards?.map((card) => ({ ...card, audio: null, mediaStatus: 'locked' }));
    const narrations = { male: null, female: null };
    await route.fulfill({ json: { ...body, cards, narrations, mediaStatus: 'locked' } });
  });
}

test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

test('textbook picker with the camera denied', async ({ page, t, capture }) => {
  await page.addInitScript(() => {
    navigator.permissions.query = async () => ({ state: 'denied' });
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
  });
  await openSignedIn(page);
  await tapButton(page, t('lessons.home.chooseTextbook'));
  await tapButton(page, t('browse.scan'));
  await page.getByText(t('browse.cameraDenied')).waitFor();
  await capture('picker-camera-denied');
});

test('a locked story', async ({ page, t, capture }) => {
  await lockMedia(page, '/stories/fox-and-grapes');
  await openSignedIn(page);
  await openStoriesTab(page);
  await openStory(page);
  await page.getByText(t('stories.player.locked'), { exact: true }).waitFor();
  await capture('story-player-locked');
});

test('a locked card', async ({ page, t, capture }) => {
  await lockMedia(page, '/cards?*');
  await openLesson(page);
  await openCard(page, 'apple');
  // The Paywall opens, and closes again because the account still has its trial.
  await page.getByText(t('subscription.notices.confirmed')).waitFor({ state: 'visible' });
  await page.getByText(t('practice.media.locked'), { exact: true }).waitFor();
  await capture('practice-locked');
});

test('Setup while the children load', async ({ page, t, capture }) => {
  await page.route(`${getApiUrl()}/children`, () => {});
  await openAsFamily(page, { ...(await createFamily()), childId: null });
  await page.getByLabel(t('common.loading')).first().waitFor();
  await capture('setup-loading');
});
