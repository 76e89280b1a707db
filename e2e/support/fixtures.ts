import {test as baseTest, expect} from '@playwright/test';
import {AppDriver} from './appDriver';

// Chromium logs each unsuccessful request, including those that the app handles.
// Animated components pass the native prop `collapsable` on to SVG elements.
const BROWSER_ONLY_ERROR_PATTERN = /^Failed to load resource|false collapsable/;

/** Provides `app`, and fails a test during which the page logged an error. */
export const test = baseTest.extend<{app: AppDriver}>({
  app: async ({page}, runTest) => {
    const errors = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => {
      if (message.type() === 'error') {
        errors.push(message.text());
      }
    });
    await runTest(new AppDriver(page));
    expect(
      errors.filter(text => !BROWSER_ONLY_ERROR_PATTERN.test(text)),
    ).toEqual([]);
  },
});

export {expect};
