import { createHash, randomBytes } from 'node:crypto';

import { getApiUrl, getAppUrl } from '../support/environment';
import { expect, test } from '../support/test';
import {
  addVirtualAuthenticator,
  callApi,
  createFamily,
  openAccountPage,
  setUpChild,
  signInWithCode,
} from './helpers';

async function signOut(page) {
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
}

/** Does what expo-auth-session does on a phone, up to the redirect to the app's URL scheme. */
async function answerOnPasskeyPage(page, { options: { challenge } }) {
  const codeVerifier = randomBytes(32).toString('base64url');
  const query = new URLSearchParams({
    challenge,
    code_challenge: createHash('sha256').update(codeVerifier).digest('base64url'),
    redirect_uri: 'myna://passkey',
    state: 'state',
  });
  await page.goto(`${getApiUrl().replace('127.0.0.1', 'localhost')}/auth/passkey/page?${query}`);
  await page.evaluate(() =>
    navigation.addEventListener('navigate', (event) => {
      event.preventDefault();
      window.redirectUrl = event.destination.url;
    }),
  );
  await page.getByRole('button', { name: 'Continue' }).click();
  const redirectUrl = await (await page.waitForFunction(() => window.redirectUrl)).jsonValue();
  const code = new URL(redirectUrl).searchParams.get('code');
  const credential = await callApi(null, 'POST', '/auth/passkey/exchange', { code, codeVerifier });
  return { challenge, credential };
}

test.beforeEach(({ page }) => addVirtualAuthenticator(page));

test('a passkey added after the first sign-in signs in until it is removed', async ({ page }) => {
  await page.goto(getAppUrl());
  await signInWithCode(page);
  await page.getByRole('button', { name: 'Add a passkey' }).click();
  await expect(page.getByText('Passkey added.')).toBeVisible();
  await setUpChild(page);
  await openAccountPage(page);
  await signOut(page);

  await page.getByRole('button', { name: 'Sign in with a passkey' }).click();
  await openAccountPage(page);
  await expect(page.getByText('Last used')).toBeVisible();

  await page.getByRole('button', { name: 'Remove passkey Browser' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await signOut(page);
  await page.getByRole('button', { name: 'Sign in with a passkey' }).click();
  await expect(page.getByText('That passkey was not accepted')).toBeVisible();
});

test("the server's passkey page registers a passkey and signs in with it", async ({ page }) => {
  const { token, accountId } = await createFamily({ subscription: 'none' });
  const registration = await callApi(token, 'POST', '/passkeys/challenges');
  await callApi(token, 'POST', '/passkeys', {
    ...(await answerOnPasskeyPage(page, registration)),
    name: 'Phone',
  });

  const authentication = await callApi(null, 'POST', '/auth/passkey/challenges');
  const answer = await answerOnPasskeyPage(page, authentication);

  expect((await callApi(null, 'POST', '/auth/passkey/verify', answer)).account.id).toBe(accountId);
});
