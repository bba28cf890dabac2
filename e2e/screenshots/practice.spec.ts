import { openCard } from '../lessons/helpers';
import {
  checkUnit,
  openRenderedLesson,
  recordAttempt,
  warmUpMicrophone,
} from '../practice/helpers';
import { expect, test } from '../practice/screenshotTest';

test('practice', async ({ page, t, press, capture }) => {
  await openRenderedLesson(page);
  await warmUpMicrophone(page);
  await openCard(page, 'Here is an apple for you.');
  await expect(page.getByTestId('current-word')).toBeVisible();
  await capture('practice-listen');
  await expect(
    page.getByRole('radio', { name: t('practice.voice.male'), exact: true }),
  ).toBeInViewport({ ratio: 1 });

  await page.getByRole('button', { name: 'apple', exact: true }).click();
  await expect(page.getByTestId('current-letter')).toBeVisible();
  await capture('practice-spell');
  await press('common.close');

  await press('practice.visibility.firstLetters');
  await capture('practice-first-letters');
  await press('practice.visibility.hidden');
  await capture('practice-hidden');
  await press('practice.visibility.full');

  await press('practice.myTurn');
  await expect(page.getByText(/^0:(?!00)\d\d$/)).toBeVisible();
  await capture('practice-recording');
  await press('practice.stop');
  await page
    .getByRole('slider')
    .last()
    .click({ position: { x: 24, y: 20 } });
  await capture('practice-compare');
  await expect(
    page.getByRole('button', { name: t('practice.compare.recordAgain') }),
  ).toBeInViewport({ ratio: 1 });
  await press('practice.again');
  await press('practice.history.open', { count: 1 });
  await capture('practice-history');
  await press('common.close');

  await page.getByRole('radio', { name: t('practice.mode.paragraph') }).click();
  await capture('practice-paragraph');
  await recordAttempt(page);
  await capture('practice-paragraph-compare');
  await press('practice.again');
  await page.getByRole('radio', { name: t('practice.mode.word') }).click();
  await capture('practice-word');

  await press('common.close');
  await openCard(page, "Hi, Lele! I'm Mia.");
  await capture('practice-two-sentences');
  await press('common.close');
  await page.getByRole('button', { name: /^I'm Mia\./ }).click();
  await capture('practice-grammar');
  await checkUnit(page);
  await capture('practice-completion');
});

test('practice activities', async ({ page, t, press, capture }) => {
  await openRenderedLesson(page);
  await page
    .getByRole('button', { name: t('practice.activities.dictation') })
    .scrollIntoViewIfNeeded();
  await warmUpMicrophone(page);
  await capture('activities');

  await press('practice.activities.listenToAll');
  await expect(page.getByTestId('current-word')).toBeVisible();
  await capture('activities-listen-to-all');
  await press('common.close');

  await press('practice.activities.dictation');
  await capture('activities-dictation-intro');
  await press('practice.start');
  await expect(page.getByText(t('practice.dictation.write'))).toBeVisible();
  await capture('activities-dictation');
  await expect(async () => {
    await page.getByRole('button', { name: t('practice.next') }).click({ timeout: 1000 });
    await expect(page.getByText(t('practice.dictation.answers'))).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await page
    .getByRole('radio', { name: t('practice.dictation.wrong') })
    .nth(1)
    .click();
  await capture('activities-dictation-answers');
  await press('common.done');

  await press('practice.activities.rolePlay');
  await capture('activities-role-picker');
  await press('practice.rolePlay.playAs', { name: 'Mia' });
  await expect(page.getByText(/^0:(?!00)\d\d$/)).toBeVisible();
  await capture('activities-role-play');
  await page
    .getByRole('button', { name: t('practice.rolePlay.playAll') })
    .waitFor({ timeout: 90_000 });
  await capture('activities-role-play-finished');
  await press('common.close');

  await press('practice.activities.handsFree');
  await capture('activities-hands-free-intro');
  await press('practice.start');
  await expect(page.getByText(t('practice.cardCount', { number: 2, total: 10 }))).toBeVisible();
  await capture('activities-hands-free');
  await press('common.close');
  await press('practice.handsFree.markAll');
  await capture('activities-hands-free-marking');
});
