import type { ChildProcess } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { createServerEnvironment, type StackOptions } from './environment';
import {
  isRunning,
  runServerProgram,
  SetupError,
  startServerProgram,
  stopProcess,
} from './processes';

const START_TIMEOUT_MS = 120_000;

export interface Stack {
  stop: () => Promise<void>;
}

function getCommands(options: StackOptions): Record<string, [string, ...string[]]> {
  const celery = ['celery', '--quiet', '--app=dev.server.worker'] as const;
  const worker = [
    ...celery,
    'worker',
    '--without-heartbeat',
    '--without-gossip',
    '--without-mingle',
  ] as const;
  const schedulePath = path.join(options.dataDirectory, 'beat-schedule');
  return {
    mailbox: ['python', '-m', 'dev.server.mailbox', `--port=${options.mailboxPort}`],
    api: [
      'uvicorn',
      'dev.server.api:app',
      `--host=${options.apiHost}`,
      `--port=${options.apiPort}`,
    ],
    worker: [...worker, '--queues=interactive', '--hostname=interactive', '--concurrency=2'],
    'bulk worker': [...worker, '--queues=bulk', '--hostname=bulk', '--concurrency=1'],
    scheduler: [...celery, 'beat', `--schedule=${schedulePath}`],
  };
}

async function waitForApi(port: number, children: ChildProcess[]): Promise<void> {
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (Date.now() < deadline && children.every(isRunning)) {
    const response = await fetch(`http://127.0.0.1:${port}/health/ready`).catch(() => null);
    if (response?.ok) return;
    await sleep(200);
  }
  throw new SetupError(`The server did not start on port ${port}. See its output.`);
}

/** Creates and migrates the database, loads `content/`, and starts the server's processes. */
export async function startStack(
  options: StackOptions,
  onLine: (processName: string, line: string) => void,
): Promise<Stack> {
  const env = createServerEnvironment(options);
  mkdirSync(options.dataDirectory, { recursive: true });
  runServerProgram(['python', '-m', 'dev.server.prepare'], env);
  runServerProgram(['myna', 'content', 'load', 'content'], env);

  const children = Object.entries(getCommands(options)).map(([name, command]) =>
    startServerProgram(command, env, (line) => onLine(name, line)),
  );
  const stop = async () => void (await Promise.all(children.map(stopProcess)));
  // The processes have their own groups, so a terminal's Ctrl-C does not reach them.
  process.once('exit', () => children.forEach((child) => child.kill('SIGTERM')));

  try {
    await waitForApi(options.apiPort, children);
  } catch (error) {
    await stop();
    throw error;
  }
  return { stop };
}
