import {
  addVirtualAuthenticator,
  callApi,
  createEmailAddress,
  createFamily,
  openAccountPage,
  openAsFamily,
  openMeTab,
  openSignedIn,
  passParentCheck,
  tapLastButton,
  waitForText,
} from '../account/helpers';
import {
  createCheck,
  createLessonProgress,
  createReviewItem,
  fetchCards,
  FIRST_LESSON_ID,
  openCard,
  syncRecords,
  TEXTBOOK_ID,
} from '../lessons/helpers';
import { openRenderedLesson, recordAttempt } from '../practice/helpers';
import { getApiUrl, getAppUrl } from '../support/environment';
import { receiveSignInCode } from '../support/mailbox';
import { expect, test } from '../support/screenshots';

const MINUTES_BY_DAYS_AGO = [9, 5, 13, 8, 0, 10, 7, 6, 0, 11, 4, 8, 0, 0, 6, 9, 3, 0, 5, 4];

function scrollTo(page, text) {
  return page
    .getByRole('heading', { name: text, exact: true })
    .last()
    .evaluate((element) => {
      // Clears the fade at the top of the page.
      element.style.scrollMarginTop = '32px';
      element.scrollIntoView();
    });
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
  const code = await receiveSignInCode(email, () =>
    tapLastButton(page, t('account.signIn.sendCode')),
  );
  await page.getByLabel(t('account.code.label')).fill(code === '123456' ? '654321' : '123456');
  await waitForText(page, t('account.code.wrong'));
  await capture('sign-in-wrong-code');

  await page.route('**/children', (route) => route.abort());
  await page.getByLabel(t('account.code.label')).fill(code);
  await waitForText(page, t('common.offline'));
  await capture('setup-offline');
  await page.route('**/children', (route) => route.fulfill({ status: 500, json: {} }));
  await tapLastButton(page, t('common.retry'));
  await waitForText(page, t('common.error'));
  await capture('setup-error');
  await page.unroute('**/children');
  await tapLastButton(page, t('common.retry'));
  await waitForText(page, t('account.passkeys.offerTitle'));
  await capture('passkey-offer');
  await tapLastButton(page, t('account.passkeys.notNow'));
  await expect(page.getByRole('dialog')).toBeHidden();
  await tapLastButton(page, t('account.setup.submit'));
  await waitForText(page, t('account.child.missingGrade'));
  await capture('setup-invalid');
  await page.getByRole('radio', { name: t('common.grade', { grade: 3 }) }).click();
  await page.getByLabel(t('account.child.nickname')).fill('乐乐');
  await scrollTo(page, t('account.setup.title'));
  await capture('setup');
});

test('setup with two children', async ({ page, t, capture }) => {
  const family = await createFamily({ nickname: '乐乐', subscription: 'none' });
  await callApi(family.token, 'POST', '/children', { nickname: 'Mia', grade: 1, avatar: 'fox' });
  await openAsFamily(page, { ...family, childId: null });
  await waitForText(page, t('account.child.chooseTitle'));
  await capture('setup-children');
});

test('report', async ({ page, t, capture }) => {
  const family = await createFamily({ nickname: '乐乐', textbookId: TEXTBOOK_ID });
  await seedProgress(family);
  await openAsFamily(page, family);
  await openMeTab(page);
  await waitForText(page, t('me.chart.minutes', { count: 52 }));
  await capture('me');

  await tapLastButton(page, t('me.report.title'));
  await page.getByRole('button', { name: /^apple/ }).click();
  await recordAttempt(page);
  await tapLastButton(page, t('practice.again'));
  await recordAttempt(page);
  await tapLastButton(page, t('common.close'));
  await waitForText(page, t('me.report.recordings.earliest'));
  await page.getByRole('radio', { name: t('me.chart.month') }).click();
  await capture('report');
  for (const section of ['recordings', 'lessons', 'stories']) {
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
  await tapLastButton(page, t('me.report.title'));
  await capture('report-empty');
  await tapLastButton(page, t('common.back'));

  await tapLastButton(page, t('me.switchChild'));
  await capture('children');
  await tapLastButton(page, t('account.child.editLabel', { nickname: 'Mia' }));
  await passParentCheck(page);
  await capture('child-editor');
  await tapLastButton(page, t('account.child.delete'));
  await capture('child-deletion');
  await tapLastButton(page, t('common.cancel'));
  await expect(page.getByRole('dialog')).toBeHidden();
  await tapLastButton(page, t('common.back'));
  await tapLastButton(page, t('common.back'));

  await tapLastButton(page, t('me.feedback.title'));
  await passParentCheck(page);
  await capture('feedback');
  await page.getByLabel(t('me.feedback.message')).fill('More stories, please');
  await page.getByLabel(t('me.feedback.replyEmail')).fill('parent');
  await tapLastButton(page, t('me.feedback.send'));
  await expect(page.getByText(t('account.invalidEmail'))).toBeInViewport();
  await capture('feedback-invalid');
  await tapLastButton(page, t('common.back'));
  await capture('feedback-discard');
  await tapLastButton(page, t('common.cancel'));
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByLabel(t('me.feedback.replyEmail')).clear();
  await tapLastButton(page, t('me.feedback.send'));
  await waitForText(page, t('me.feedback.sent.title'));
  await capture('feedback-sent');
  await tapLastButton(page, t('common.done'));

  await tapLastButton(page, t('me.about.title'));
  await passParentCheck(page);
  await capture('about');
  await tapLastButton(page, t('legal.privacy.title'));
  await capture('privacy');
  await tapLastButton(page, t('common.back'));
  await tapLastButton(page, t('legal.terms.title'));
  await capture('terms');
  await tapLastButton(page, t('common.back'));
  await tapLastButton(page, t('me.about.licences'));
  await capture('licences');
  await scrollTo(page, t('me.about.software'));
  await capture('licences-software');
  await tapLastButton(page, 'axios');
  await capture('licence-text');
});

test('settings and account', async ({ page, t, capture }) => {
  await addVirtualAuthenticator(page);
  await openSignedIn(page);
  await openAccountPage(page);
  await waitForText(page, t('account.passkeys.explanation'));
  await capture('account-empty');
  await tapLastButton(page, t('account.passkeys.add'));
  await waitForText(page, t('account.passkeys.added'));
  await expect(page.getByText(t('account.passkeys.added'))).toBeHidden();
  await capture('account');
  await tapLastButton(page, t('account.passkeys.removeLabel', { name: 'Browser' }));
  await capture('passkey-removal');
  await tapLastButton(page, t('common.cancel'));
  await expect(page.getByRole('dialog')).toBeHidden();
  await tapLastButton(page, t('account.management.signOut'));
  await capture('account-sign-out');
  await tapLastButton(page, t('common.cancel'));
  await expect(page.getByRole('dialog')).toBeHidden();
  await tapLastButton(page, t('account.management.delete'));
  await capture('account-deletion');
  await tapLastButton(page, t('common.cancel'));
  await expect(page.getByRole('dialog')).toBeHidden();
  await tapLastButton(page, t('common.back'));
  await capture('settings');
  await page.getByRole('switch', { name: t('me.reminder.label') }).click();
  await page
    .getByRole('switch', { name: t('me.reminder.label') })
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await capture('settings-reminder');
  await scrollTo(page, t('me.settings.general'));
  await capture('settings-general');
  await scrollTo(page, t('me.settings.storage.title'));
  await capture('settings-storage');
});

test('warnings about data on this phone', async ({ page, t, capture }) => {
  await page.route(/\/progress\/sync/, (route) => route.abort());
  await openRenderedLesson(page);
  await openCard(page, 'apple');
  await recordAttempt(page);
  await tapLastButton(page, t('common.close'));
  await tapLastButton(page, t('common.back'));
  await tapLastButton(page, t('common.back'));
  await openAccountPage(page);
  await tapLastButton(page, t('account.management.signOut'));
  await waitForText(page, t('account.management.unsyncedMessage'));
  await capture('account-sign-out-unsynced');

  await tapLastButton(page, t('common.cancel'));
  await expect(page.getByRole('dialog')).toBeHidden();
  await tapLastButton(page, t('common.back'));
  await tapLastButton(page, t('me.settings.storage.clear'));
  await passParentCheck(page);
  await waitForText(page, t('me.settings.storage.clearTitle'));
  await capture('settings-clear-recordings');
});

test('passkey page', async ({ page, locale, capture }) => {
  const { options } = await callApi(null, 'POST', '/auth/passkey/challenges');
  const query = new URLSearchParams({ challenge: options.challenge, language: locale.slice(0, 2) });
  await page.goto(`${getApiUrl()}/auth/passkey/page?${query}`);
  await expect(page.getByRole('button')).toBeVisible();
  await capture('passkey-page');
});
