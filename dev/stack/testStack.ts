import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createServerEnvironment, type StackOptions } from './environment';
import { runServerProgram } from './processes';
import { startStack, type Stack } from './stack';

// Every request of a test run comes from one client address.
const UNLIMITED = '1000000 per hour';

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Starts a stack on loopback with a database, media directory and Redis prefix of its own. */
export async function startTestStack(
  webPort: number,
  onLine: (processName: string, line: string) => void,
): Promise<Stack & { apiUrl: string }> {
  const name = `myna_e2e_${randomBytes(4).toString('hex')}`;
  const databaseUrl = new URL(
    process.env.MYNA_TEST_DATABASE_URL ?? 'mysql+pymysql://root@127.0.0.1:3306/',
  );
  databaseUrl.pathname = `/${name}`;
  const options: StackOptions = {
    databaseUrl: databaseUrl.href,
    redisUrl: process.env.MYNA_TEST_REDIS_URL ?? 'redis://127.0.0.1:6379/0',
    redisPrefix: name,
    dataDirectory: path.join(tmpdir(), name),
    apiHost: '127.0.0.1',
    apiPort: await findFreePort(),
    mailboxPort: await findFreePort(),
    webPort,
    extraEnvironment: {
      MYNA_CODE_LIMIT_PER_CLIENT: UNLIMITED,
      MYNA_SIGN_IN_LIMIT_PER_CLIENT: UNLIMITED,
    },
  };
  const stack = await startStack(options, onLine);
  return {
    apiUrl: `http://localhost:${options.apiPort}`,
    async stop() {
      await stack.stop();
      runServerProgram(['python', '-m', 'dev.server.discard'], createServerEnvironment(options));
      rmSync(options.dataDirectory, { recursive: true, force: true });
    },
  };
}
