import path from 'node:path';
import { ROOT_DIRECTORY } from '../../e2e/support/createBaseConfig';
import { test as appTest } from '../../e2e/support/fixtures';

export { expect } from '../../e2e/support/fixtures';

const SETTLE_OPTIONS = { idleMillis: 250, timeoutMillis: 3000 };

/**
 * Runs in the page. A browser has no system text size, so this multiplies every text size class by
 * fontScale, up to the maxFontSizeMultiplier of each text, as a phone does.
 */
function enlargeText(fontScale) {
  const rules = Array.from({ length: 40 }, (_, size) => {
    const value = `calc(${size}px * var(--font-scale, 1)) !important`;
    return `[class~="text-[${size}px]"] { font-size: ${value} }
      [class~="leading-[${size}px]"] { line-height: ${value} }`;
  });
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(rules.join(''));
  document.adoptedStyleSheets.push(styleSheet);

  // react-native-web writes neither prop to the DOM, so they are read from the React tree.
  function getMaxFontScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling = true, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (!allowFontScaling || maxFontSizeMultiplier) {
        return allowFontScaling ? maxFontSizeMultiplier : 1;
      }
    }
    return Infinity;
  }
  // Paper sets the size of its inputs, snackbars and buttons by a style instead of a class.
  function enlargePaperText(text) {
    const scale = Math.min(fontScale, getMaxFontScale(text));
    const { fontSize, lineHeight } = getComputedStyle(text);
    text.dataset.isEnlarged = 'true';
    text.style.fontSize = `${Number.parseFloat(fontSize) * scale}px`;
    if (lineHeight.endsWith('px')) {
      text.style.lineHeight = `${Number.parseFloat(lineHeight) * scale}px`;
    }
  }

  new MutationObserver(() => {
    const paperTexts =
      ':is(input, textarea, [aria-live] [dir]):not([class*="text-["], [data-is-enlarged])';
    document.querySelectorAll(paperTexts).forEach(enlargePaperText);
    for (const text of document.querySelectorAll('[class*="text-["]:not([style*="font-scale"])')) {
      text.style.setProperty('--font-scale', Math.min(fontScale, getMaxFontScale(text)));
    }
  }).observe(document, { subtree: true, childList: true });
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
  page: async ({ page, fontScale }, provideFixture) => {
    if (fontScale > 1) {
      await page.addInitScript(enlargeText, fontScale);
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
