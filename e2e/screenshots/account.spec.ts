import {
  addVirtualAuthenticator,
  answerParentCheck,
  callApi,
  createEmailAddress,
  createFamily,
  openAccountPage,
  openAsFamily,
  openMeTab,
  openSignedIn,
  passParentCheck,
  setBillingOutcome,
} from '../account/helpers';
import {
  createCheck,
  createLessonProgress,
  createReviewItem,
  fetchCards,
  FIRST_LESSON_ID,
  openCard,
  openLesson,
  syncRecords,
  TEXTBOOK_ID,
} from '../lessons/helpers';
import { recordAttempt } from '../practice/helpers';
import { getApiUrl, getAppUrl } from '../support/environment';
import { receiveSignInCode } from '../support/mailbox';
import { expect, test } from '../support/screenshots';

const MINUTES_BY_DAYS_AGO = [9, 5, 13, 8, 0, 10, 7, 6, 0, 11, 4, 8, 0, 0, 6, 9, 3, 0, 5, 4];

function press(page, label) {
  return page
    .getByRole('button', { name: new RegExp(`^${label}`) })
    .last()
    .click();
}

function waitForText(page, text) {
  return expect(page.getByText(text).last()).toBeVisible();
}

function scrollTo(page, text) {
  return page
    .getByRole('heading', { name: text, exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView());
}

async function seedProgress(family) {
  const cards = await fetchCards(family);
  await syncRecords(family, [
    ...cards.map((card) => createCheck(card)),
    ...cards.map((card, index) =>
      createReviewItem(card, { lapses: [3, 0, 0, 0, 2, 1][index] ?? 0 }),
    ),
    createLessonProgress(FIRST_LESSON_ID, 'review'),
    createLessonProgress('myna-3a-1b', 'mastered'),
    createLessonProgress('myna-3a-2a', 'mastered'),
    createLessonProgress('myna-3a-2b', 'preview'),
    ...[1, 2, 2, 6].map((step, index) => ({
      type: 'storyProgress',
      storyId: `story-${index}`,
      step,
      lastPositionMs: 0,
      updatedAt: new Date().toISOString(),
    })),
    ...MINUTES_BY_DAYS_AGO.map((minutes, daysAgo) => ({
      type: 'practiceSession',
      id: crypto.randomUUID(),
      localDate: new Date(Date.now() - daysAgo * 86_400_000).toLocaleDateString('en-CA', {
        timeZone: 'Asia/Shanghai',
      }),
      durationMs: minutes * 60_000,
      markCount: minutes,
    })),
  ]);
}

test('sign-in and setup', async ({ page, t, capture }) => {
  const email = createEmailAddress();
  await page.goto(getAppUrl());
  await page.getByLabel(t('account.signIn.email')).fill(email);
  await capture('sign-in');
  const code = await receiveSignInCode(email, () => press(page, t('account.signIn.sendCode')));
  await page.getByLabel(t('account.code.label')).fill(code === '123456' ? '654321' : '123456');
  await waitForText(page, t('account.code.wrong'));
  await capture('sign-in-wrong-code');

  await page.route('**/children', (route) => route.abort());
  await page.getByLabel(t('account.code.label')).fill(code);
  await waitForText(page, t('common.offline'));
  await capture('setup-offline');
  await page.unroute('**/children');
  await press(page, t('common.retry'));
  await waitForText(page, t('account.passkeys.offerTitle'));
  await capture('passkey-offer');
  await press(page, t('account.passkeys.notNow'));
  await page.getByRole('radio', { name: t('common.grade', { grade: 3 }) }).click();
  await page.getByLabel(t('account.child.nickname')).fill('乐乐');
  await capture('setup');
});

test('paywall and subscription', async ({ page, t, capture }) => {
  await openSignedIn(page, { subscription: 'none' });
  await openMeTab(page);
  await capture('me-empty');
  await press(page, t('subscription.title'));
  await answerParentCheck(page, 1);
  await capture('parent-check');
  await passParentCheck(page);
  await capture('subscription-none');
  await press(page, t('subscription.seePlans'));
  await capture('paywall');

  const trialLabel = t('subscription.paywall.startTrial', { dayCount: 7 });
  await setBillingOutcome(page, 'failed');
  await press(page, trialLabel);
  await waitForText(page, t('subscription.notices.failed'));
  await capture('paywall-failed');
  await setBillingOutcome(page, 'trial');
  const heldRoute = new Promise((resolve) => page.route('**/receipts', resolve, { times: 1 }));
  await press(page, trialLabel);
  await waitForText(page, t('subscription.confirming.title'));
  await capture('paywall-confirming');
  await (await heldRoute).abort();
  await waitForText(page, t('subscription.unconfirmed.message'));
  await capture('paywall-unconfirmed');
  await press(page, t('common.retry'));
  await waitForText(page, t('subscription.states.trial.title'));
  await capture('subscription-trial');
});

for (const status of ['active', 'grace', 'expired']) {
  test(`subscription ${status}`, async ({ page, t, capture }) => {
    await openSignedIn(page, { subscription: status });
    await openMeTab(page);
    await press(page, t('subscription.title'));
    await passParentCheck(page);
    await waitForText(page, t(`subscription.states.${status}.title`));
    await capture(`subscription-${status}`);
  });
}

test('store unavailable and locked parent check', async ({ page, t, capture }) => {
  await openLesson(page, { subscription: 'none' });
  await setBillingOutcome(page, 'unavailable');
  await openCard(page, 'apple');
  await waitForText(page, t('subscription.storeUnavailable.title'));
  await capture('paywall-unavailable');
  await setBillingOutcome(page, 'trial');
  await press(page, t('common.retry'));
  await press(page, t('subscription.restore'));
  for (let attempt = 0; attempt < 3; attempt += 1) await answerParentCheck(page, 1);
  await capture('parent-check-locked');
});

test('report', async ({ page, t, capture }) => {
  const family = await createFamily({ nickname: '乐乐', textbookId: TEXTBOOK_ID });
  await seedProgress(family);
  await openAsFamily(page, family);
  await openMeTab(page);
  await waitForText(page, t('me.chart.minutes', { count: 52 }));
  await capture('me');

  await press(page, t('me.report.title'));
  await page.getByRole('button', { name: /^apple/ }).click();
  await recordAttempt(page);
  await press(page, t('practice.again'));
  await recordAttempt(page);
  await press(page, t('common.close'));
  await waitForText(page, t('me.report.recordings.earliest'));
  await page.getByRole('radio', { name: t('me.chart.month') }).click();
  await capture('report');
  for (const section of ['recordings', 'lessons']) {
    await scrollTo(page, t(`me.report.${section}.title`));
    await capture(`report-${section}`);
  }
});

test('children, feedback and about', async ({ page, t, capture }) => {
  const family = await createFamily({ nickname: '一二三四五六七八九十一二', subscription: 'none' });
  await callApi(family.token, 'POST', '/children', { nickname: 'Mia', grade: 1, avatar: 'fox' });
  await openAsFamily(page, family);
  await openMeTab(page);
  await capture('me-long-name');
  await press(page, t('me.report.title'));
  await capture('report-empty');
  await press(page, t('common.back'));

  await press(page, t('me.switchChild'));
  await capture('children');
  await press(page, t('account.child.editLabel', { nickname: 'Mia' }));
  await passParentCheck(page);
  await capture('child-editor');
  await press(page, t('common.back'));
  await press(page, t('common.back'));

  await press(page, t('me.feedback.title'));
  await passParentCheck(page);
  await capture('feedback');
  await page.getByLabel(t('me.feedback.message')).fill('More stories, please');
  await press(page, t('me.feedback.send'));
  await waitForText(page, t('me.feedback.sent.title'));
  await capture('feedback-sent');
  await press(page, t('common.done'));

  await press(page, t('me.about.title'));
  await passParentCheck(page);
  await capture('about');
  await press(page, t('legal.privacy.title'));
  await capture('privacy');
  await press(page, t('common.back'));
  await press(page, t('me.about.licences'));
  await capture('licences');
});

test('settings and account', async ({ page, t, capture }) => {
  await addVirtualAuthenticator(page);
  await openSignedIn(page);
  await openAccountPage(page);
  await press(page, t('account.passkeys.add'));
  await waitForText(page, t('account.passkeys.added'));
  await expect(page.getByText(t('account.passkeys.added'))).toBeHidden();
  await capture('account');
  await press(page, t('account.management.delete'));
  await capture('account-deletion');
  await press(page, t('common.cancel'));
  await expect(page.getByRole('dialog')).toBeHidden();
  await press(page, t('common.back'));
  await capture('settings');
  await page.getByRole('switch', { name: t('me.reminder.label') }).click();
  await scrollTo(page, t('me.settings.general'));
  await capture('settings-general');
});

test('passkey page', async ({ page, locale, capture }) => {
  const { options } = await callApi(null, 'POST', '/auth/passkey/challenges');
  const query = new URLSearchParams({ challenge: options.challenge, language: locale.slice(0, 2) });
  await page.goto(`${getApiUrl()}/auth/passkey/page?${query}`);
  await expect(page.getByRole('button')).toBeVisible();
  await capture('passkey-page');
});
