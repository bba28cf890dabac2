import { defineConfig, type Project } from '@playwright/test';
import { execSync } from 'node:child_process';

const chromiumPath =
  process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim();

function defineScreenshotProject(name: string, textScale: number, use: Project['use']): Project {
  return {
    name,
    testDir: 'e2e/screenshots',
    testIgnore: 'readme.spec.ts',
    metadata: { textScale },
    use: { deviceScaleFactor: 2, ...use },
  };
}

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  outputDir: 'build/e2e/results',
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    locale: 'en-GB',
    timezoneId: 'Asia/Shanghai',
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    permissions: ['microphone', 'camera'],
    launchOptions: {
      executablePath: chromiumPath,
      args: [
        '--autoplay-policy=no-user-gesture-required',
        '--disable-quic',
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-audio-capture=${__dirname}/build/e2e/microphone.wav%noloop`,
      ],
    },
  },
  projects: [
    { name: 'flows', testDir: 'e2e', testIgnore: 'screenshots/**' },
    defineScreenshotProject('zh-light', 1, { locale: 'zh-CN' }),
    defineScreenshotProject('zh-small', 1.3, {
      locale: 'zh-CN',
      viewport: { width: 320, height: 568 },
    }),
    defineScreenshotProject('en-dark', 1, {
      colorScheme: 'dark',
      viewport: { width: 430, height: 932 },
    }),
    {
      ...defineScreenshotProject('readme', 1, { locale: 'zh-CN' }),
      testIgnore: [],
      testMatch: 'readme.spec.ts',
    },
  ],
});
