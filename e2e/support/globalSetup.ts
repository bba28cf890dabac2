import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { appendFileSync, mkdirSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';

import { REPOSITORY_ROOT } from '../../dev/stack/environment';
import { startTestStack } from '../../dev/stack/testStack';
import { MICROPHONE_PATH, OUTPUT_DIRECTORY, SERVER_LOG_PATH } from './environment';
import { writeMicrophoneFile } from './microphone';

const WEB_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev/dist');

function exportWebBuild() {
  execFileSync('npx', ['expo', 'export', '--platform=web', '--no-minify'], {
    cwd: path.join(REPOSITORY_ROOT, 'dev'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

export default async function setUpGlobally() {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  writeFileSync(SERVER_LOG_PATH, '');
  writeMicrophoneFile(MICROPHONE_PATH);
  if (!process.env.E2E_SKIP_EXPORT) exportWebBuild();

  const webServer = createServer(sirv(WEB_DIRECTORY, { single: true })).listen(0, '127.0.0.1');
  await once(webServer, 'listening');
  const webPort = webServer.address().port;
  const stack = await startTestStack(webPort, (processName, line) =>
    appendFileSync(SERVER_LOG_PATH, `[${processName}] ${line}\n`),
  );

  // Passkeys need the host name localhost.
  process.env.E2E_WEB_URL = `http://localhost:${webPort}`;
  process.env.E2E_API_URL = stack.apiUrl;

  return async () => {
    webServer.close();
    await stack.stop();
  };
}
