import { getAppUrl } from '../support/environment';
import { expect, test } from '../support/test';
import {
  answerParentCheck,
  callApi,
  declinePasskeyOffer,
  openAccountPage,
  openMeTab,
  openSignedIn,
  passParentCheck,
  setUpChild,
  signInWithCode,
} from './helpers';

test('acceptance 1: completing Setup with grade 3 shows Home with "Choose your textbook"', async ({
  page,
}) => {
  await page.goto(getAppUrl());
  await signInWithCode(page);
  await declinePasskeyOffer(page);

  await setUpChild(page, { grade: 3 });

  await expect(page.getByText('Choose your textbook').first()).toBeVisible();
});

test('acceptance 11: three wrong answers lock the parent check for 60 s, across a restart', async ({
  page,
}) => {
  const startTime = Date.now();
  const openSubscription = async () => {
    await openMeTab(page);
    await page.getByRole('button', { name: 'Subscription' }).click();
  };
  await page.clock.setFixedTime(startTime);
  await openSignedIn(page, { subscription: 'none' });
  await openSubscription();

  for (let attempt = 0; attempt < 3; attempt += 1) await answerParentCheck(page, 1);
  await expect(page.getByText('Try again in 60 s')).toBeVisible();

  await page.clock.setFixedTime(startTime + 59_000);
  await page.reload();
  await openSubscription();
  await expect(page.getByText('Try again in 1 s')).toBeVisible();

  await page.clock.setFixedTime(startTime + 60_000);
  await passParentCheck(page);
  await expect(page.getByText('How to cancel')).toBeVisible();
});

test('a parent adds a second child and switches to them', async ({ page }) => {
  await openSignedIn(page, { subscription: 'none', textbookId: 'myna-3a' });
  await openMeTab(page);
  await page.getByRole('button', { name: 'Switch or add a child' }).click();
  await page.getByRole('button', { name: 'Add a child', exact: true }).click();
  await passParentCheck(page);
  await page.getByLabel('Child’s nickname').fill('米娅🦊');
  await page.getByRole('radio', { name: 'Grade 1' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('button', { name: /^米娅🦊/ }).click();

  await expect(page.getByText('Choose your textbook').first()).toBeVisible();
  await page.reload();
  await expect(page.getByText('米娅🦊')).toBeVisible();
});

test('deleting the account removes it from the server and from the device', async ({ page }) => {
  const { email, token, accountId } = await openSignedIn(page, { textbookId: 'myna-3a' });
  await openAccountPage(page);

  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByText('This does not stop payments')).toBeVisible();
  await page.getByRole('button', { name: 'Delete for good' }).click();

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect(callApi(token, 'GET', '/account')).rejects.toThrow('401');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(accountId);
  await signInWithCode(page, email);
  await expect(page.getByText('Who is learning?')).toBeVisible();
});
