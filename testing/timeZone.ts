import { runInThisContext } from 'node:vm';

// Jest gives each test file a copy of `process.env`. Only the real one changes what `Date` uses.
const { env } = runInThisContext('process') as NodeJS.Process;
const originalTimeZone = env.TZ;

export function setTimeZone(timeZone: string): void {
  env.TZ = timeZone;
}

export function restoreTimeZone(): void {
  if (originalTimeZone === undefined) delete env.TZ;
  else env.TZ = originalTimeZone;
}
