import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';
import { Keyboard } from 'react-native';

import { useSessionStore } from '@/stores/session';

import { respondWithError, serveRoute, typeText } from '../../../../testing/account';
import { apiServer } from '../../../../testing/apiServer';
import { TEST_CREDENTIAL } from '../../../../testing/fakes/account';
import {
  createChildHandlers,
  TEST_ACCOUNT,
  TEST_CHILD,
} from '../../../../testing/handlers/account';
import { pressButton } from '../../../../testing/interactions';
import { renderApp } from '../../../../testing/renderApp';

const SIGNED_OUT = { accountId: null, childId: null };
const WITHOUT_CHILD = { accountId: TEST_ACCOUNT.id, childId: null };
const respondWithSession = () => HttpResponse.json({ token: 'new-token', account: TEST_ACCOUNT });

async function submitEmail(email = TEST_ACCOUNT.email) {
  await typeText('Parent’s e-mail', email);
  await pressButton('Send me a code');
}

async function waitForChild(childId = TEST_CHILD.id) {
  await waitFor(() => expect(useSessionStore.getState().childId).toBe(childId));
  await screen.findByRole('tab', { name: 'Me' });
}

describe('e-mail code', () => {
  test('a pasted code in full-width digits signs in and opens Home', async () => {
    serveRoute('post', '/auth/code');
    const verifications = serveRoute('post', '/auth/verify', respondWithSession);
    const { tokenStore } = await renderApp({ session: SIGNED_OUT });

    await submitEmail(' Parent@Example.COM ');
    await typeText('Six-digit code', '１２３ ４５６');

    await waitForChild();
    expect(verifications).toEqual([{ email: 'parent@example.com', code: '123456' }]);
    expect(await tokenStore.readToken()).toBe('new-token');
  });

  test('an invalid address is explained without a request', async () => {
    await renderApp({ session: SIGNED_OUT });

    await submitEmail('parent');

    expect(await screen.findByText(/Enter an e-mail address like/)).toBeVisible();
  });

  test('offline, the address stays in the field', async () => {
    serveRoute('post', '/auth/code', HttpResponse.error);
    await renderApp({ session: SIGNED_OUT });

    await submitEmail();

    expect(await screen.findByText('Offline, try later')).toBeVisible();
    expect(screen.getByDisplayValue(TEST_ACCOUNT.email)).toBeVisible();
  });

  test.each([
    [respondWithError(400, 'invalid_code'), 'That code is wrong or has expired.'],
    [
      respondWithError(429, 'too_many_attempts', { 'Retry-After': '790' }),
      'Too many tries. Please wait 14 minutes.',
    ],
  ])('a refused code is explained (%#)', async (respond, expectedMessage) => {
    serveRoute('post', '/auth/code');
    serveRoute('post', '/auth/verify', respond);
    await renderApp({ session: SIGNED_OUT });

    await submitEmail();
    await typeText('Six-digit code', '000000');

    expect(await screen.findByText(expectedMessage)).toBeVisible();
  });
});

describe('passkey', () => {
  beforeEach(() => {
    serveRoute('post', '/auth/passkey/challenges', () =>
      HttpResponse.json({ kind: 'authentication', options: { challenge: 'challenge' } }),
    );
  });

  test('falls back on the passkey page when the native API is unavailable', async () => {
    const exchanges = serveRoute('post', '/auth/passkey/exchange', () =>
      HttpResponse.json(TEST_CREDENTIAL),
    );
    const answers = serveRoute('post', '/auth/passkey/verify', respondWithSession);
    const { passkeys } = await renderApp({ session: SIGNED_OUT });
    passkeys.answerChallenge.mockResolvedValue({ type: 'unavailable' });
    passkeys.openPage.mockResolvedValue({ code: 'code', codeVerifier: 'verifier' });

    await pressButton('Sign in with a passkey');

    await waitForChild();
    expect(exchanges).toEqual([{ code: 'code', codeVerifier: 'verifier' }]);
    expect(answers).toEqual([{ challenge: 'challenge', credential: TEST_CREDENTIAL }]);
  });

  test('a phone without a passkey is told to use a code', async () => {
    const { passkeys } = await renderApp({ session: SIGNED_OUT });
    passkeys.answerChallenge.mockResolvedValue({ type: 'noCredential' });

    await pressButton('Sign in with a passkey');

    expect(await screen.findByText(/This phone has no Myna passkey/)).toBeVisible();
  });
});

describe('setup', () => {
  test('an empty form names both missing fields', async () => {
    apiServer.use(...createChildHandlers());
    await renderApp({ session: WITHOUT_CHILD });

    await pressButton('Not now');
    await pressButton('Start reading');

    expect(await screen.findByText('Enter a nickname of 1 to 12 characters.')).toBeVisible();
    expect(screen.getByText('Choose a grade.')).toBeVisible();
  });

  test('a missing grade dismisses the keyboard that covers its error', async () => {
    apiServer.use(...createChildHandlers());
    await renderApp({ session: WITHOUT_CHILD });
    await pressButton('Not now');
    await typeText('Child’s nickname', '乐乐');
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await pressButton('Start reading');

    await screen.findByText('Choose a grade.');
    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('a failed save keeps the input', async () => {
    apiServer.use(...createChildHandlers());
    serveRoute('post', '/children', HttpResponse.error);
    await renderApp({ session: WITHOUT_CHILD });

    await pressButton('Not now');
    await typeText('Child’s nickname', '乐乐');
    fireEvent.press(screen.getByRole('radio', { name: 'Grade 3' }));
    await pressButton('Start reading');

    expect(await screen.findByText('Offline, try later')).toBeVisible();
    expect(screen.getByDisplayValue('乐乐')).toBeVisible();
  });

  test('an account with two children asks which one is reading', async () => {
    apiServer.use(...createChildHandlers({}, { id: 'mia', nickname: 'Mia' }));
    await renderApp({ session: WITHOUT_CHILD });

    await pressButton(/Mia/);

    await waitForChild('mia');
  });
});

test('a 401 returns to Sign-in and removes the token', async () => {
  serveRoute('get', '/subscription', respondWithError(401, 'unauthorized'));

  const { tokenStore } = await renderApp();

  expect(await screen.findByLabelText('Parent’s e-mail')).toBeVisible();
  expect(await tokenStore.readToken()).toBeNull();
});
