import { expect, test as baseTest } from '../support/screenshots';

/** The screenshot test, on a page that lists system voices, so that speak buttons show as on a phone. */
export const test = baseTest.extend({
  page: async ({ page }, provide) => {
    await page.addInitScript(() => {
      speechSynthesis.getVoices = () => [{ lang: 'en-US' }, { lang: 'zh-CN' }];
    });
    await provide(page);
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  },
  /** Presses the button whose label is the message with `key`. */
  press: async ({ page, t }, provide) => {
    await provide((key, values = {}) =>
      page
        .getByRole('button', { name: t(key, values), exact: true })
        .last()
        .click(),
    );
  },
  /** Waits for the message with `key`, then captures the screen as `name`. */
  captureMessage: async ({ page, t, capture }, provide) => {
    await provide(async (name, key) => {
      await expect(page.getByText(t(key)).filter({ visible: true }).last()).toBeVisible();
      await capture(name);
    });
  },
});

export { expect };
