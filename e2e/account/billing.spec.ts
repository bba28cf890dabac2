import { openCard, openLesson } from '../lessons/helpers';
import { expect, test } from '../support/test';
import {
  callApi,
  openMeTab,
  openSignedIn,
  passParentCheck,
  setBillingOutcome,
  startTrial,
} from './helpers';

async function buyFromLesson(page, outcome) {
  const family = await openLesson(page, { subscription: 'none' });
  await setBillingOutcome(page, outcome);
  await openCard(page, 'apple');
  await startTrial(page);
  return family;
}

async function fetchStatus({ token }) {
  return (await callApi(token, 'GET', '/subscription')).status;
}

for (const outcome of ['trial', 'active']) {
  test(`billing outcome ${outcome} lands on the card that was tapped`, async ({ page }) => {
    const family = await buyFromLesson(page, outcome);

    await expect(page.getByRole('button', { name: 'My turn' })).toBeVisible();
    expect(await fetchStatus(family)).toBe(outcome);
  });
}

test('billing outcome slow shows that the store is being waited for', async ({ page }) => {
  await buyFromLesson(page, 'slow');

  await expect(page.getByText('Waiting for the store')).toBeVisible();
  await expect(page.getByRole('button', { name: 'My turn' })).toBeVisible();
});

for (const [outcome, expectedNotice, expectedStatus] of [
  ['expired', 'That subscription has expired', 'expired'],
  ['cancelled', 'Purchase cancelled', 'none'],
  ['failed', 'The purchase did not go through', 'none'],
]) {
  test(`billing outcome ${outcome} stays on the Paywall and says why`, async ({ page }) => {
    const family = await buyFromLesson(page, outcome);

    await expect(page.getByText(expectedNotice)).toBeVisible();
    expect(await fetchStatus(family)).toBe(expectedStatus);
  });
}

test('Restore brings back a subscription in its grace period', async ({ page }) => {
  await openSignedIn(page, { subscription: 'none' });
  await setBillingOutcome(page, 'grace');
  await openMeTab(page);
  await page.getByRole('button', { name: 'Subscription' }).click();
  await passParentCheck(page);

  await page.getByRole('button', { name: 'Restore purchase' }).click();

  await expect(page.getByText('Payment problem')).toBeVisible();
});
