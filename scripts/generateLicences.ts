/** Runs after each install: collects the licence texts that the Licences screen shows. */
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import bundledPackageDirectories from './bundledPackages.json';

const OUTPUT_PATH = 'app/screens/About/licences.json';

/** It has native code only, so no source map names it. */
const NATIVE_PACKAGE_DIRECTORIES = ['node_modules/expo-system-ui'];

/** Many native libraries use this licence, which requires a copy of its text. */
const APACHE_LICENCE_PATH = 'node_modules/typescript/LICENSE.txt';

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
for (const directory of [...bundledPackageDirectories, ...NATIVE_PACKAGE_DIRECTORIES].sort()) {
  const { name, text } = readPackageLicence(directory);
  namesByText.set(text, (namesByText.get(text) ?? new Set<string>()).add(name));
}

const licences = {
  packages: [...namesByText].map(([text, names]) => ({ names: [...names], text })),
  apacheText: readParagraphs(APACHE_LICENCE_PATH),
};
writeFileSync(OUTPUT_PATH, JSON.stringify(licences));
