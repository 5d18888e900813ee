import path from 'node:path';
import { ROOT_DIRECTORY } from '../../e2e/support/createBaseConfig';
import { test as appTest } from '../../e2e/support/fixtures';

export { expect } from '../../e2e/support/fixtures';

const SETTLE_OPTIONS = { idleMillis: 250, timeoutMillis: 3000 };

// The limit that AppText sets for the system's text size.
const MAX_FONT_SCALE = 1.5;

/**
 * Runs in the page. A browser has no system text size, so this enlarges every text size class. It also
 * enlarges the texts that set a lower limit, and `fontScale` stays 1: a phone has more room.
 */
function enlargeText(fontScale) {
  const rules = Array.from({ length: 40 }, (_, size) => [
    `[class~="text-[${size}px]"] { font-size: ${size * fontScale}px !important }`,
    `[class~="leading-[${size}px]"] { line-height: ${size * fontScale}px !important }`,
  ]);
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(rules.flat().join(''));
  document.adoptedStyleSheets.push(styleSheet);
}

/** Runs in the page. Resolves when the DOM has not changed for idleMillis, or after timeoutMillis. */
async function waitForStableDom({ idleMillis, timeoutMillis }) {
  const startTime = performance.now();
  let changeTime = startTime;
  const observer = new MutationObserver(() => {
    changeTime = performance.now();
  });
  observer.observe(document.body, {
    subtree: true,
    childList: true,
    attributes: true,
    characterData: true,
  });
  let frameTime = startTime;
  while (frameTime - changeTime < idleMillis && frameTime - startTime < timeoutMillis) {
    frameTime = await new Promise(requestAnimationFrame);
  }
  observer.disconnect();
}

export const test = appTest.extend({
  hasLargeText: [false, { option: true }],

  page: async ({ page, hasLargeText }, provideFixture) => {
    if (hasLargeText) {
      await page.addInitScript(enlargeText, MAX_FONT_SCALE);
    }
    await provideFixture(page);
  },

  /** `captureScreen(name)` writes screenshots/PROJECT/NAME.png once the screen is at rest. */
  captureScreen: ({ app, page }, provideFixture, { project }) =>
    provideFixture(async (name) => {
      await page.evaluate(waitForStableDom, SETTLE_OPTIONS);
      await app.waitForMap();
      await page.screenshot({
        path: path.join(ROOT_DIRECTORY, 'screenshots', project.name, `${name}.png`),
        animations: 'disabled',
      });
    }),
});
