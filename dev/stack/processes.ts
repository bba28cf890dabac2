import { spawn, spawnSync, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { REPOSITORY_ROOT } from './environment';

const STOP_TIMEOUT_MS = 5000;

/** A failure that the developer can fix. Its message is printed without a stack trace. */
export class SetupError extends Error {}

/** Returns the path of a program in the server's virtual environment. */
function findServerProgram(name: string): string {
  const programPath = path.join(REPOSITORY_ROOT, 'server/.venv/bin', name);
  if (!existsSync(programPath)) {
    throw new SetupError('The server is not installed. Run: poetry -P server install');
  }
  return programPath;
}

/** Runs a server program to completion. It prints its own errors. */
export function runServerProgram([name, ...args]: [string, ...string[]], env: NodeJS.ProcessEnv) {
  const { status } = spawnSync(findServerProgram(name), args, {
    cwd: REPOSITORY_ROOT,
    env,
    stdio: 'inherit',
  });
  if (status !== 0) throw new SetupError();
}

/** Starts a server program in its own process group and passes each output line to `onLine`. */
export function startServerProgram(
  [name, ...args]: [string, ...string[]],
  env: NodeJS.ProcessEnv,
  onLine: (line: string) => void,
): ChildProcess {
  const child = spawn(findServerProgram(name), args, {
    cwd: REPOSITORY_ROOT,
    env,
    stdio: ['ignore', 'pipe', 'pipe'],
    detached: true,
  });
  for (const input of [child.stdout, child.stderr]) createInterface({ input }).on('line', onLine);
  return child;
}

export function isRunning(child: ChildProcess): boolean {
  return child.exitCode === null && child.signalCode === null;
}

/** Stops a process from `startServerProgram`, and kills its group after a timeout. */
export async function stopProcess(child: ChildProcess): Promise<void> {
  const { pid } = child;
  if (pid === undefined || !isRunning(child)) return;
  const exit = once(child, 'exit');
  child.kill('SIGTERM');
  const timer = setTimeout(() => process.kill(-pid, 'SIGKILL'), STOP_TIMEOUT_MS);
  await exit;
  clearTimeout(timer);
}
