import {
  answerParentCheck,
  openMeTab,
  openSignedIn,
  passParentCheck,
  setBillingOutcome,
  tapLastButton,
  waitForText,
} from '../account/helpers';
import { openCard, openLesson } from '../lessons/helpers';
import { test } from '../support/screenshots';

test('paywall and subscription', async ({ page, t, capture }) => {
  await openSignedIn(page, { subscription: 'none' });
  await openMeTab(page);
  await waitForText(page, 'Lele');
  await capture('me-empty');
  await tapLastButton(page, t('subscription.title'));
  await answerParentCheck(page, 1);
  await capture('parent-check');
  await passParentCheck(page);
  await capture('subscription-none');
  await tapLastButton(page, t('subscription.seePlans'));
  await capture('paywall');

  const trialLabel = t('subscription.paywall.startTrial', { dayCount: 7 });
  await setBillingOutcome(page, 'failed');
  await tapLastButton(page, trialLabel);
  await waitForText(page, t('subscription.notices.failed'));
  await capture('paywall-failed');
  await setBillingOutcome(page, 'trial');
  const heldRoute = new Promise((resolve) => page.route('**/receipts', resolve, { times: 1 }));
  await tapLastButton(page, trialLabel);
  await waitForText(page, t('subscription.confirming.title'));
  await capture('paywall-confirming');
  await (await heldRoute).abort();
  await waitForText(page, t('subscription.unconfirmed.message'));
  await capture('paywall-unconfirmed');
  await tapLastButton(page, t('common.retry'));
  await waitForText(page, t('subscription.states.trial.title'));
  await capture('subscription-trial');
});

for (const status of ['active', 'grace', 'expired']) {
  test(`subscription ${status}`, async ({ page, t, capture }) => {
    await openSignedIn(page, { subscription: status });
    await openMeTab(page);
    await tapLastButton(page, t('subscription.title'));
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
  await tapLastButton(page, t('common.retry'));
  await tapLastButton(page, t('subscription.restore'));
  for (let attempt = 0; attempt < 3; attempt += 1) await answerParentCheck(page, 1);
  await capture('parent-check-locked');
});

test('paywall while the store loads', async ({ page, t, capture }) => {
  await openLesson(page, { subscription: 'none' });
  await setBillingOutcome(page, 'slow');
  await openCard(page, 'apple');
  await waitForText(page, t('subscription.paywall.title'));
  await page.getByRole('progressbar', { name: t('common.loading') }).waitFor();
  await capture('paywall-loading');

  await tapLastButton(page, t('subscription.paywall.startTrial', { dayCount: 7 }));
  await passParentCheck(page);
  await waitForText(page, t('subscription.waitingForStore.title'));
  await capture('paywall-waiting');
});

test('paywall after a trial, and offline', async ({ page, t, capture }) => {
  await page.route('**/subscription', async (route) => {
    const subscription = await (await route.fetch()).json();
    await route.fulfill({ json: { ...subscription, isTrialEligible: false } });
  });
  await openLesson(page, { subscription: 'expired' });
  await openCard(page, 'apple');
  await page.getByRole('button', { name: t('subscription.paywall.subscribe') }).waitFor();
  await capture('paywall-without-trial');

  await page.route('**/subscription', (route) => route.abort());
  await tapLastButton(page, t('subscription.paywall.subscribe'));
  await passParentCheck(page);
  await waitForText(page, t('common.offline'));
  await capture('paywall-offline');
});
