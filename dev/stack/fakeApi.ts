import type { ChildProcess } from 'node:child_process';
import path from 'node:path';

import { DEVELOPMENT_SECRET_KEY, REPOSITORY_ROOT } from './environment';
import { startServerProgram } from './processes';

export function startFakeApi(
  host: string,
  port: number,
  onLine: (line: string) => void,
): ChildProcess {
  const fakeApi = startServerProgram(
    ['uvicorn', 'dev.server.fake_api.app:app', `--host=${host}`, `--port=${port}`],
    {
      ...process.env,
      // The settings require both addresses, though the fake connects to neither.
      MYNA_DATABASE_URL: 'unused',
      MYNA_REDIS_URL: 'unused',
      MYNA_SECRET_KEY: DEVELOPMENT_SECRET_KEY,
      MYNA_MEDIA_DIRECTORY: path.join(REPOSITORY_ROOT, 'dev/.data/fake-media'),
    },
    onLine,
  );
  process.once('exit', () => fakeApi.kill());
  return fakeApi;
}
