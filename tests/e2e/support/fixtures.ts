import { test as baseTest, expect } from '@playwright/test';

import { PreviewApp } from './preview-app';

export const test = baseTest.extend<{ app: PreviewApp }>({
  /** A fresh install, at the sign-in screen. An uncaught error in the page fails the test. */
  async app({ page }, use) {
    const pageErrors: Error[] = [];
    page.on('pageerror', error => pageErrors.push(error));
    await page.goto(process.env.LAPEL_PREVIEW_URL);

    await use(new PreviewApp(page));

    expect(pageErrors).toEqual([]);
  },
});
