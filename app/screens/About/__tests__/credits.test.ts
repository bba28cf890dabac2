import { readFileSync } from 'node:fs';

import { dependencies } from '../../../../package.json';
import { SOFTWARE_CREDITS } from '../credits';

// The icon packages name no repository. `ART_CREDITS` lists their sources.
const packageNames = Object.keys(dependencies).filter((name) => !name.startsWith('@iconify'));

test.each(packageNames)('%s is credited with its repository and licence', (name) => {
  const { license, repository } = JSON.parse(
    readFileSync(`node_modules/${name}/package.json`, 'utf8'),
  );
  const repositoryPath = (repository.url ?? repository).replace(/^.*github\.com.|\.git$/g, '');

  const credit = SOFTWARE_CREDITS.find(({ url }) => url === `https://github.com/${repositoryPath}`);

  expect(credit?.notice).toContain(`${license} · `);
});
