import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { SERVER_LOG_PATH } from './environment';

/** Returns the codes that the dev mailbox has printed for `email`, oldest first. */
function readSignInCodes(email) {
  const prefix = `[mailbox] Sign-in code for ${email}: `;
  return readFileSync(SERVER_LOG_PATH, 'utf8')
    .split('\n')
    .filter((line) => line.startsWith(prefix))
    .map((line) => line.slice(prefix.length));
}

/** Runs `requestCode` and returns the code that it sends to `email`. */
export async function receiveSignInCode(email, requestCode) {
  const previousCount = readSignInCodes(email).length;
  await requestCode();
  await expect.poll(() => readSignInCodes(email).length).toBeGreaterThan(previousCount);
  return readSignInCodes(email).at(-1);
}
