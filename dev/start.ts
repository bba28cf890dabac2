/** `npm run dev`: the server's processes and Expo. Arguments are passed to `expo start`. */
import path from 'node:path';

import { API_PORT, MAILBOX_PORT, METRO_PORT } from './ports';
import { REPOSITORY_ROOT } from './stack/environment';
import { exitOnSignals, reportFailure, runExpo } from './stack/expo';
import { startStack } from './stack/stack';

async function startDevelopment(): Promise<void> {
  const stack = await startStack(
    {
      databaseUrl: process.env.MYNA_DATABASE_URL ?? 'mysql+pymysql://root@127.0.0.1:3306/myna',
      redisUrl: process.env.MYNA_REDIS_URL ?? 'redis://127.0.0.1:6379/0',
      redisPrefix: 'myna-dev',
      dataDirectory: path.join(REPOSITORY_ROOT, 'dev/.data'),
      // All interfaces, so that a phone on the same network reaches the API.
      apiHost: '0.0.0.0',
      apiPort: API_PORT,
      mailboxPort: MAILBOX_PORT,
      webPort: METRO_PORT,
    },
    (processName, line) => console.log(`[${processName}] ${line}`),
  );
  await runExpo();
  await stack.stop();
}

exitOnSignals();
startDevelopment().catch(reportFailure);
