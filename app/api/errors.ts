import { isAxiosError } from 'axios';

/** Returns the HTTP status of a failed request, or undefined if the server did not answer. */
export function getErrorStatus(error: unknown): number | undefined {
  return isAxiosError(error) ? error.response?.status : undefined;
}

/** Returns the server's stable error code. */
export function getErrorCode(error: unknown): string | undefined {
  return isAxiosError<{ code?: string }>(error) ? error.response?.data?.code : undefined;
}

/** True when a request got no answer: no network, an unreachable server or a timeout. */
export function isOfflineError(error: unknown): boolean {
  return isAxiosError(error) && error.response === undefined;
}

/** Returns how long a rate-limited request must wait, in whole minutes. */
export function getRetryAfterMinutes(error: unknown): number {
  const seconds = isAxiosError(error) ? Number(error.response?.headers['retry-after']) : 0;
  return Math.ceil(seconds / 60) || 1;
}
