import path from 'node:path';

import { i18n } from '../../app/i18n';
import { resources } from '../../app/i18n/resources';
import { REPOSITORY_ROOT } from '../../dev/stack/environment';
import { findLayoutProblems, scaleText } from './pageInspection';
import { expect, test as baseTest } from './test';

export const SCREENSHOT_DIRECTORY = path.join(REPOSITORY_ROOT, 'build/screenshots');
const MESSAGE_KEY = new RegExp(`\\b(${Object.keys(resources.en.translation).join('|')})\\.\\w+|{{`);

function listMessages(messages) {
  return Object.values(messages).flatMap((value) =>
    typeof value === 'string' ? [value] : listMessages(value),
  );
}

// Single words are left out, because lessons and stories contain them too.
const chineseMessages = new Set(listMessages(resources.zh.translation));
const englishOnlyPhrases = new Set(
  listMessages(resources.en.translation).filter(
    (message) => message.split(' ').length > 2 && !chineseMessages.has(message),
  ),
);

function findUntranslatedLines(text, language) {
  return text
    .split('\n')
    .filter(
      (line) => MESSAGE_KEY.test(line) || (language === 'zh' && englishOnlyPhrases.has(line)),
    );
}

/**
 * A test that runs once per screenshot project. `t` translates a message key into the project's
 * language. `capture(name)` saves the screen and fails on overflow, untranslated text, or a
 * control that is unlabelled or under 48 points. Its optional `scroll` runs once the text is scaled.
 */
export const test = baseTest.extend({
  t: async ({ locale }, provide) => {
    await provide(i18n.getFixedT(locale.slice(0, 2)));
  },
  capture: async ({ page, locale }, provide, { project }) => {
    await provide(async (name, scroll = undefined) => {
      await page.waitForFunction(() =>
        [...document.images].every((image) => {
          // A lazy image outside the viewport would never finish.
          image.loading = 'eager';
          return image.complete;
        }),
      );
      await page.evaluate(scaleText, project.metadata.textScale);
      await scroll?.();
      // Transitions run in JavaScript, where Playwright cannot finish them.
      await page.waitForTimeout(450);
      await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, project.name, `${name}.png`) });
      const text = await page.locator('body').innerText();
      expect.soft(findUntranslatedLines(text, locale.slice(0, 2)), name).toEqual([]);
      expect.soft(await page.evaluate(findLayoutProblems), name).toEqual([]);
    });
  },
});

export { expect };
