import path from 'node:path';

import { REPOSITORY_ROOT } from '../../dev/stack/environment';

export const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'build/e2e');
export const SERVER_LOG_PATH = path.join(OUTPUT_DIRECTORY, 'server.log');
export const MICROPHONE_PATH = path.join(OUTPUT_DIRECTORY, 'microphone.wav');

/** The API's address, which the global set-up chooses. */
export function getApiUrl() {
  return process.env.E2E_API_URL;
}

/** The address that opens the app against the API at `apiUrl`. */
export function getAppUrl(apiUrl = getApiUrl()) {
  return `${process.env.E2E_WEB_URL}/?api=${encodeURIComponent(apiUrl)}`;
}
