import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

export const DEVELOPMENT_SECRET_KEY = 'development-only-6f1c9b04d7e2a85301bd44c7';

export interface StackOptions {
  databaseUrl: string;
  redisUrl: string;
  /** Keeps this stack's queues, rate limits and events apart from other stacks in the same Redis. */
  redisPrefix: string;
  /** Holds the media and the scheduler's state. */
  dataDirectory: string;
  apiHost: string;
  apiPort: number;
  mailboxPort: number;
  /** The port of the browser preview. */
  webPort: number;
  extraEnvironment?: Record<string, string>;
}

/** Returns the environment of the server's processes, with the development values. */
export function createServerEnvironment(options: StackOptions): NodeJS.ProcessEnv {
  const passkeyOrigins = [options.webPort, options.apiPort].map(
    (port) => `http://localhost:${port}`,
  );
  return {
    ...process.env,
    MYNA_DATABASE_URL: options.databaseUrl,
    MYNA_REDIS_URL: options.redisUrl,
    MYNA_REDIS_PREFIX: options.redisPrefix,
    MYNA_SECRET_KEY: DEVELOPMENT_SECRET_KEY,
    MYNA_MEDIA_DIRECTORY: path.join(options.dataDirectory, 'media'),
    MYNA_SMTP_HOST: '127.0.0.1',
    MYNA_SMTP_PORT: String(options.mailboxPort),
    MYNA_SMTP_SECURITY: 'none',
    MYNA_PASSKEY_RP_ID: 'localhost',
    MYNA_PASSKEY_ORIGINS: JSON.stringify(passkeyOrigins),
    MYNA_LOG_LEVEL: process.env.MYNA_LOG_LEVEL ?? 'warning',
    PYTHONUNBUFFERED: '1',
    ...options.extraEnvironment,
  };
}
