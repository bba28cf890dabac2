/** `npm run check:release`: exports the production bundles and checks them and the native configuration. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import englishTexts from '../app/assets/locales/en.json';
import chineseTexts from '../app/assets/locales/zh.json';
import bundledPackageDirectories from './bundledPackages.json';

const OUTPUT_DIRECTORY = 'build/release';
const MAX_BUNDLE_BYTES = 6_000_000;
const PACKAGE_DIRECTORY = /^\/(.*node_modules\/(?:@[^/]+\/)?[^/]+)\//;

/** docs/release-checklist.md gives the use of each. */
const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
];

const EXPECTED_IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
] as const;

interface ManifestElement {
  $: Record<string, string>;
}

interface NativeConfiguration {
  ios: { infoPlist: Record<string, unknown>; entitlements: Record<string, unknown> };
  android: {
    manifest: {
      manifest: {
        'uses-permission': ManifestElement[];
        application: [ManifestElement & { service: ManifestElement[] }];
      };
    };
  };
}

function runExpo(...args: string[]): string {
  return execFileSync('npx', ['expo', ...args], {
    encoding: 'utf8',
    env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env },
    maxBuffer: Infinity,
  });
}

function checkBundle(platform: string): void {
  const directory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const bundleName = readdirSync(directory).find((name) => name.endsWith('.hbc'));
  assert(bundleName, `${directory} holds no Hermes bundle`);
  const bundlePath = path.join(directory, bundleName);

  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  assert(sources.includes('/App.tsx'), 'Source paths are not relative to the repository root');
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|testing|e2e)\//.test(source)),
    [],
    `The ${platform} bundle holds development code`,
  );

  const packageDirectories = new Set(
    sources.flatMap((source) => PACKAGE_DIRECTORY.exec(source)?.[1] ?? []),
  );
  const unlistedDirectories = [...packageDirectories].filter(
    (name) => !bundledPackageDirectories.includes(name),
  );
  assert(
    unlistedDirectories.length === 0,
    `The Licences screen omits ${unlistedDirectories.join(', ')}; add each to scripts/bundledPackages.json`,
  );

  const { size } = statSync(bundlePath);
  console.log(`${platform} bundle: ${(size / 1e6).toFixed(2)} MB`);
  assert(size <= MAX_BUNDLE_BYTES, `The ${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes`);
}

function checkIosConfiguration({ infoPlist, entitlements }: NativeConfiguration['ios']): void {
  // The development client adds the local network text; its build phase strips it from releases.
  const usageKeys = Object.keys(infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
  );
  assert.deepEqual(usageKeys.sort(), EXPECTED_IOS_USAGE_KEYS);
  for (const key of EXPECTED_IOS_USAGE_KEYS) {
    assert.equal(infoPlist[key], englishTexts.ios[key]);
    assert.match(chineseTexts.ios[key], /\p{Script=Han}/u);
  }
  assert.deepEqual(infoPlist.UIBackgroundModes, ['audio']);
  assert(!('aps-environment' in entitlements), 'The app has the push entitlement');
}

/** Lists the permissions that Gradle merges in from the manifests of npm packages. */
function listLibraryPermissions(): string[] {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  return Object.keys(packages)
    .map((directory) => path.join(directory, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => manifestPath.startsWith('node_modules') && existsSync(manifestPath))
    .flatMap((manifestPath) => [
      ...readFileSync(manifestPath, 'utf8').matchAll(/<uses-permission[^>]+:name="([^"]+)"/g),
    ])
    .map(([, name]) => name!);
}

function checkAndroidPermissions(elements: ManifestElement[]): void {
  const findAttributes = (name: string) => elements.find(({ $ }) => $['android:name'] === name)?.$;
  const names = [...elements.map(({ $ }) => $['android:name']!), ...listLibraryPermissions()];
  const permissions = [...new Set(names)]
    .filter((name) => findAttributes(name)?.['tools:node'] !== 'remove')
    .map((name) => name.replace('android.permission.', ''));
  assert.deepEqual(permissions.sort(), EXPECTED_ANDROID_PERMISSIONS);
  const storageAttributes = findAttributes('android.permission.WRITE_EXTERNAL_STORAGE');
  assert.equal(storageAttributes?.['android:maxSdkVersion'], '28');
}

function checkAndroidConfiguration({ manifest }: NativeConfiguration['android']['manifest']): void {
  checkAndroidPermissions(manifest['uses-permission']);
  const [application] = manifest.application;
  assert.equal(application.$['android:allowBackup'], 'false');
  assert(
    application.service.some(({ $ }) => $['android:foregroundServiceType'] === 'mediaPlayback'),
    'The manifest has no media playback service',
  );
}

const { ios, android }: NativeConfiguration = JSON.parse(
  runExpo('config', '--type', 'introspect', '--json'),
)._internal.modResults;
checkIosConfiguration(ios);
checkAndroidConfiguration(android.manifest);
console.log('Native permissions and texts are as expected');

runExpo('export', '-p', 'ios', '-p', 'android', '--source-maps', '--output-dir', OUTPUT_DIRECTORY);
checkBundle('ios');
checkBundle('android');
