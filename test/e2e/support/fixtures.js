import { test as baseTest, expect } from '@playwright/test';
import { getTranslator } from '../../../src/i18n/translator';
import { createAppDriver } from './createAppDriver';
import { watchPage } from './watchPage';

export { expect };

export const test = baseTest.extend({
  language: ['en', { option: true }],
  insets: [{}, { option: true }],
  fontScale: [1, { option: true }],

  t: ({ language }, provideFixture) => provideFixture(getTranslator(language)),

  /** Fails the test after a console error or warning, an uncaught error or an external request. */
  app: async ({ page, baseURL, language, insets, fontScale }, provideFixture) => {
    const pageWatcher = watchPage(page);
    pageWatcher.allowOrigin(baseURL);
    // The development server's sockets stay open but silent, so an edit never reloads a test.
    await page.routeWebSocket(
      (url) => url.host === new URL(baseURL).host,
      () => {},
    );

    await provideFixture(
      await createAppDriver({ page, pageWatcher, defaultOptions: { language, insets, fontScale } }),
    );

    expect(pageWatcher.listProblems()).toEqual([]);
  },
});
