import path from 'node:path';
import { ROOT_DIRECTORY } from '../../e2e/support/createBaseConfig';
import { test as appTest } from '../../e2e/support/fixtures';

export { expect } from '../../e2e/support/fixtures';

const SETTLE_OPTIONS = { idleMillis: 250, timeoutMillis: 3000 };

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
