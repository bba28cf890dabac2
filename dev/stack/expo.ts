import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { METRO_PORT } from '../ports';
import { REPOSITORY_ROOT } from './environment';
import { SetupError } from './processes';

/** Runs Expo on the dev entry, attached to the terminal, until it exits. */
export async function runExpo(): Promise<void> {
  const args = ['start', 'dev', '--dev-client', `--port=${METRO_PORT}`, ...process.argv.slice(2)];
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: REPOSITORY_ROOT,
    stdio: 'inherit',
  });
  process.once('exit', () => expo.kill());
  await once(expo, 'exit');
}

/** Turns termination signals into an exit, whose handlers stop the child processes. */
export function exitOnSignals(): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.once(signal, () => process.exit());
}

export function reportFailure(error: unknown): void {
  if (!(error instanceof SetupError)) throw error;
  if (error.message) console.error(error.message);
  process.exit(1);
}
