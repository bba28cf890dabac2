import { create as createAxios } from 'axios';

import { getErrorStatus } from './errors';
import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 15_000;

interface ApiConfiguration {
  apiUrl: string;
  readToken: () => Promise<string | null>;
  /** Called when the server rejects the session token. */
  onUnauthorized: () => void;
}

let configuration: ApiConfiguration = {
  apiUrl: '',
  readToken: () => Promise.resolve(null),
  onUnauthorized: () => undefined,
};

/** The axios instance behind the generated calls. Use it directly only for uploads. */
export const http = createAxios({ timeout: REQUEST_TIMEOUT_MS });

http.interceptors.request.use(async (request) => {
  const token = await configuration.readToken();
  if (token) request.headers.setAuthorization(`Bearer ${token}`);
  return request;
});

http.interceptors.response.use(undefined, async (error) => {
  if (getErrorStatus(error) === 401) {
    // A late answer to an earlier session's request must not end the current session.
    const token = await configuration.readToken();
    const isCurrentToken = error.config.headers.Authorization === `Bearer ${token}`;
    if (token === null || isCurrentToken) configuration.onUnauthorized();
  }
  throw error;
});

export function configureApi(nextConfiguration: ApiConfiguration): void {
  configuration = nextConfiguration;
  client.setConfig({ axios: http, baseURL: configuration.apiUrl });
}

/** Returns the absolute URL of a path on the API, such as a media URL. */
export function resolveApiUrl(path: string): string {
  return configuration.apiUrl + path;
}

export function readSessionToken(): Promise<string | null> {
  return configuration.readToken();
}
