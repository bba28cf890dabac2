import { setupServer } from 'msw/native';

import { accountHandlers } from './handlers/account';
import { imageSetsHandlers } from './handlers/imageSets';
import { libraryHandlers } from './handlers/library';
import { progressHandlers } from './handlers/progress';
import { storiesHandlers } from './handlers/stories';

/** Answers the app's requests in screen tests. A test overrides a route with `apiServer.use`. */
export const apiServer = setupServer(
  ...accountHandlers,
  ...libraryHandlers,
  ...progressHandlers,
  ...storiesHandlers,
  ...imageSetsHandlers,
);

/** A socket that never connects, so screens fall back on polling. */
class FakeWebSocket {
  close() {}
}

beforeAll(() => {
  apiServer.listen({ onUnhandledRequest: 'error' });
  Object.defineProperty(globalThis, 'WebSocket', { value: FakeWebSocket, configurable: true });
});
afterEach(() => apiServer.resetHandlers());
afterAll(() => apiServer.close());
