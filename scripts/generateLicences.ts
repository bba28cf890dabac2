/**
 * `npm run generate:licences`: collects the licence of every npm package in the bundles that
 * `npm run check:release` exported.
 */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const BUNDLE_DIRECTORY = 'build/release/_expo/static/js';
const OUTPUT_PATH = 'app/screens/About/licences.json';
const PACKAGE_DIRECTORY = /^\/(.*node_modules\/(?:@[^/]+\/)?[^/]+)\//;

/** It has native code only, so no source map names it. */
const NATIVE_PACKAGE_DIRECTORIES = ['node_modules/expo-system-ui'];

/** Many native libraries use this licence, which requires a copy of its text. */
const APACHE_LICENCE_PATH = 'node_modules/typescript/LICENSE.txt';

function listBundledPackageDirectories(): string[] {
  const sources = readdirSync(BUNDLE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.map'))
    .flatMap((name): string[] => {
      return JSON.parse(readFileSync(path.join(BUNDLE_DIRECTORY, name), 'utf8')).sources;
    });
  return sources.flatMap((source) => PACKAGE_DIRECTORY.exec(source)?.[1] ?? []);
}

/** Joins the lines of each paragraph, so that the screen wraps them. */
function readParagraphs(filePath: string): string {
  return readFileSync(filePath, 'utf8')
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/^#+|-{4,}|\s+/g, ' ').trim())
    .filter(Boolean)
    .join('\n\n');
}

function readPackageLicence(directory: string): { name: string; text: string } {
  const { name, license } = JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
  const texts = readdirSync(directory)
    .filter((fileName) => /^(licen[cs]e|notice)/i.test(fileName))
    .sort()
    .map((fileName) => readParagraphs(path.join(directory, fileName)));
  return { name, text: texts.join('\n\n') || `Published under the ${license} licence.` };
}

const namesByText = new Map<string, Set<string>>();
for (const directory of new Set(
  [...listBundledPackageDirectories(), ...NATIVE_PACKAGE_DIRECTORIES].sort(),
)) {
  const { name, text } = readPackageLicence(directory);
  namesByText.set(text, (namesByText.get(text) ?? new Set<string>()).add(name));
}

const licences = {
  packages: [...namesByText].map(([text, names]) => ({ names: [...names], text })),
  apacheText: readParagraphs(APACHE_LICENCE_PATH),
};
writeFileSync(OUTPUT_PATH, `${JSON.stringify(licences, null, 2)}\n`);
