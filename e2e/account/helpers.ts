import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { getApiUrl, getAppUrl } from '../support/environment';
import { receiveSignInCode } from '../support/mailbox';

const DAY_MS = 86_400_000;
const MULTIPLICATION = /(\d+) × (\d+) = \?/;

export function createEmailAddress() {
  return `parent-${randomUUID().slice(0, 8)}@example.com`;
}

/** Calls the API, as the account of `token` if there is one, and returns the parsed body. */
export async function callApi(token, method, path, body = undefined) {
  const response = await fetch(getApiUrl() + path, {
    method,
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return text ? JSON.parse(text) : null;
}

async function grantSubscription(token, status = 'trial') {
  const receipt = JSON.stringify({
    store: 'fake',
    transactionId: randomUUID(),
    productId: 'myna.yearly',
    status,
    expiresAt: new Date(Date.now() + (status === 'expired' ? -1 : 7) * DAY_MS).toISOString(),
  });
  await callApi(token, 'POST', '/subscription/receipts', { receipt });
  await expect.poll(async () => (await callApi(token, 'GET', '/subscription')).status).toBe(status);
}

/** Creates an account with one child through the API. `subscription` is a status. */
export async function createFamily({
  subscription = 'trial',
  nickname = 'Lele',
  grade = 3,
  textbookId = undefined,
} = {}) {
  const email = createEmailAddress();
  const code = await receiveSignInCode(email, () => callApi(null, 'POST', '/auth/code', { email }));
  const { token, account } = await callApi(null, 'POST', '/auth/verify', { email, code });
  const child = await callApi(token, 'POST', '/children', { nickname, grade });
  if (textbookId) await callApi(token, 'PATCH', `/children/${child.id}`, { textbookId });
  if (subscription !== 'none') await grantSubscription(token, subscription);
  return { email, token, accountId: account.id, childId: child.id };
}

/** Opens the app on Home, signed in as `family`. A reload keeps whatever the test has changed. */
export async function openAsFamily(page, { token, accountId, childId }, url = getAppUrl()) {
  await page.addInitScript(
    (session) => {
      if (localStorage.getItem('myna/device/session') !== null) return;
      localStorage.setItem('myna-dev/token', session.token);
      localStorage.setItem(
        'myna/device/session',
        JSON.stringify({ version: 1, value: session.ids }),
      );
    },
    { token, ids: { accountId, childId } },
  );
  await page.goto(url);
}

/** Creates a family, with a trial by default, and opens the app on its Home. */
export async function openSignedIn(page, options = {}) {
  const family = await createFamily(options);
  await openAsFamily(page, family);
  return family;
}

/** Signs in on the English Sign-in screen. */
export async function signInWithCode(page, email = createEmailAddress()) {
  await page.getByLabel('Parent’s e-mail').fill(email);
  const code = await receiveSignInCode(email, () =>
    page.getByRole('button', { name: 'Send me a code' }).click(),
  );
  await page.getByLabel('Six-digit code').fill(code);
  return email;
}

export async function declinePasskeyOffer(page) {
  await page.getByRole('button', { name: 'Not now' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function setUpChild(page, { nickname = 'Lele', grade = 3 } = {}) {
  await page.getByLabel('Child’s nickname').fill(nickname);
  await page.getByRole('radio', { name: `Grade ${grade}` }).click();
  await page.getByRole('button', { name: 'Start reading' }).click();
}

/** Answers the open parent check, in either language. A non-zero `error` makes the answer wrong. */
export async function answerParentCheck(page, error = 0) {
  const [, left, right] = MULTIPLICATION.exec(await page.getByText(MULTIPLICATION).innerText());
  const field = page.getByRole('dialog').getByRole('textbox');
  await field.fill(String(left * right + error));
  await field.press('Enter');
}

export async function passParentCheck(page) {
  await answerParentCheck(page);
  await expect(page.getByText(MULTIPLICATION)).toBeHidden();
}

/** Starts the trial on the open English Paywall. */
export async function startTrial(page) {
  await page.getByRole('button', { name: 'Start 7-day free trial' }).click();
  await passParentCheck(page);
}

/** Opens the Me tab, in either language. */
export async function openMeTab(page) {
  await page.getByRole('tab', { name: /^(Me|我的)$/ }).click();
}

export async function openAccountPage(page) {
  await openMeTab(page);
  await page.getByRole('button', { name: /^(Settings|设置)/ }).click();
  await page.getByRole('button', { name: /^(Account|账号)/ }).click();
  await passParentCheck(page);
}

/** Gives the page Chromium's virtual platform authenticator, which always verifies the user. */
export async function addVirtualAuthenticator(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

/** Selects how the fake store ends its next requests. */
export async function setBillingOutcome(page, outcome) {
  await page.evaluate(
    (url) => history.replaceState(null, '', url),
    `${getAppUrl()}&billing=${outcome}`,
  );
}

/** Taps the last button whose label starts with `label`. */
export function tapLastButton(page, label) {
  return page
    .getByRole('button', { name: new RegExp(`^${label}`) })
    .last()
    .click();
}

export function waitForText(page, text) {
  return expect(page.getByText(text).last()).toBeVisible();
}
