import { test as baseTest, expect } from '@playwright/test';

/** Playwright's `test`, failing on any uncaught error in the page. */
export const test = baseTest.extend({
  pageErrors: [
    async ({ page }, runTest) => {
      const errors = [];
      page.on('pageerror', (error) => errors.push(error.stack));
      await runTest(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
