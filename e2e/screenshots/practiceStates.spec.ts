import { createFamily, openAsFamily } from '../account/helpers';
import {
  createStudiedLesson,
  fetchCards,
  openCard,
  openLesson,
  syncRecords,
} from '../lessons/helpers';
import { openRenderedLesson, warmUpMicrophone } from '../practice/helpers';
import { expect, test } from '../practice/screenshotTest';
import { openStoriesTab, openStory, recordPhrase } from '../stories/helpers';

const CARDS_URL = '**/cards?*';
const AUDIO_URL = '**/*.m4a';

/** Serves the lesson with `changes` applied to the card set and to each of its cards. */
function changeCards(page, changes) {
  return page.route(CARDS_URL, async (route) => {
    const response = await route.fetch();
    const cardSet = await response.json();
    const cards = cardSet.cards.map((card) => ({ ...card, ...changes }));
    await route.fulfill({ response, json: { ...cardSet, ...changes, cards } });
  });
}

/** Holds the requests for the lesson. Returns the function that sets the response to all of them. */
async function holdCards(page) {
  let respond;
  const response = new Promise((resolve) => (respond = resolve));
  await page.route(CARDS_URL, async (route) => route.fulfill(await response));
  return respond;
}

async function denyMicrophone(context) {
  await context.clearPermissions();
  await context.grantPermissions([]);
}

function muteMicrophone(page) {
  return page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = async () => {
      const context = new AudioContext();
      const destination = context.createMediaStreamDestination();
      const source = new ConstantSourceNode(context, { offset: 0 });
      source.connect(destination);
      source.start();
      return destination.stream;
    };
  });
}

async function openRetelling(page, press) {
  const family = await createFamily();
  const progress = { type: 'storyProgress', storyId: 'fox-and-grapes', step: 5, lastPositionMs: 0 };
  await syncRecords(family, [{ ...progress, updatedAt: new Date().toISOString() }]);
  await openAsFamily(page, family);
  await openStoriesTab(page);
  await openStory(page);
  await press('stories.steps.retell.action');
}

/** The four activities share the states of their screen, so only dictation is captured. */
const SCREENS = {
  practice: (page) => page.getByRole('button', { name: /^apple/ }).click(),
  activities: (_page, press) => press('practice.activities.dictation'),
};

for (const [name, open] of Object.entries(SCREENS)) {
  test(`${name} without audio`, async ({ page, context, press, captureMessage }) => {
    await changeCards(page, { audio: null, mediaStatus: 'pending' });
    await openLesson(page);
    await open(page, press);
    await captureMessage(`${name}-preparing`, 'practice.media.preparing');

    await context.setOffline(true);
    await captureMessage(`${name}-offline`, 'common.offline');

    await changeCards(page, { audio: null, mediaStatus: 'failed' });
    await context.setOffline(false);
    await captureMessage(`${name}-failed`, 'practice.media.failed');
  });
}

test('an activity loading and empty', async ({ page, t, press, capture, captureMessage }) => {
  await changeCards(page, { audio: null, mediaStatus: 'locked' });
  await openLesson(page);
  const respond = await holdCards(page);
  await press('practice.activities.dictation');
  await page.getByRole('progressbar', { name: t('common.loading') }).waitFor();
  await capture('activities-loading');

  const json = { cards: [], passages: [], words: [], mediaStatus: 'ready', contentVersion: '' };
  respond({ json });
  await captureMessage('activities-empty', 'practice.media.empty');
});

test('practice loading and failing', async ({ page, t, capture, captureMessage }) => {
  const family = await createFamily();
  await syncRecords(family, createStudiedLesson(await fetchCards(family)));
  const openReviewTab = () =>
    page.getByRole('tab', { name: t('common.tabs.Review'), exact: true }).click();
  const dueCard = page.getByRole('button', { name: /^apple/ });
  await openAsFamily(page, family);
  await openReviewTab();
  await dueCard.waitFor();

  // After a restart Review lists its cards from storage, and only Practice requests the lesson.
  const respond = await holdCards(page);
  await page.reload();
  await openReviewTab();
  await dueCard.click();
  await page.getByRole('button', { name: t('common.close') }).waitFor();
  await capture('practice-loading');

  respond({ status: 500, json: {} });
  await captureMessage('practice-error', 'common.error');
});

test('clips that fail to load', async ({ page, press, captureMessage }) => {
  await page.route(AUDIO_URL, (route) => route.abort());
  await openRenderedLesson(page);
  await openCard(page, 'apple');
  await captureMessage('practice-playback-error', 'practice.playbackFailed');
  await press('common.close');

  await press('practice.activities.listenToAll');
  await captureMessage('activities-listen-to-all-error', 'practice.playbackFailed');
  await press('common.close');

  await press('practice.activities.dictation');
  await press('practice.start');
  await captureMessage('activities-dictation-error', 'practice.playbackFailed');
  await press('common.close');

  await press('practice.activities.rolePlay');
  await press('practice.rolePlay.playAs', { name: 'Mia' });
  await captureMessage('activities-role-play-error', 'practice.playbackFailed');
  await press('common.close');

  await press('practice.activities.handsFree');
  await press('practice.start');
  await captureMessage('activities-hands-free-error', 'practice.playbackFailed');
});

test('a denied microphone', async ({ page, context, press, captureMessage }) => {
  await denyMicrophone(context);
  await openRenderedLesson(page);
  await openCard(page, 'apple');
  await captureMessage('practice-microphone-denied', 'common.openSettings');
  await press('common.close');

  await press('practice.activities.rolePlay');
  await captureMessage('activities-role-play-microphone-denied', 'practice.microphone.title');
  await press('common.close');

  await press('practice.activities.handsFree');
  await captureMessage('activities-hands-free-microphone-denied', 'practice.microphone.title');
});

test('hands-free reading in silence', async ({ page, press, captureMessage }) => {
  await openRenderedLesson(page);
  await muteMicrophone(page);
  await press('practice.activities.handsFree');
  await press('practice.start');
  await captureMessage('activities-hands-free-silence', 'practice.hints.nothingHeard');
});

test('an interrupted retelling', async ({ page, t, press, captureMessage }) => {
  await openRetelling(page, press);
  await captureMessage('story-retell', 'stories.recording.retell.prompt');
  await warmUpMicrophone(page);
  await recordPhrase(page);
  await captureMessage('story-retell-recorded', 'stories.recording.recorded');

  await press('common.close');
  await press('stories.steps.retell.action');
  await captureMessage('story-retell-resumed', 'stories.recording.resumed');

  await muteMicrophone(page);
  await recordPhrase(page);
  await captureMessage('story-retell-silence', 'stories.recording.nothingHeard');

  await press('practice.myTurnToTell');
  await expect(page.getByRole('button', { name: t('practice.stop') })).toBeEnabled();
  await captureMessage('story-retell-recording', 'stories.recording.listening');

  await page.reload();
  await captureMessage('recording-lost', 'practice.recordingLost');
});

test('a retelling with a denied microphone', async ({ page, context, press, captureMessage }) => {
  await denyMicrophone(context);
  await openRetelling(page, press);
  await captureMessage('story-retell-microphone-denied', 'practice.microphone.title');
});
