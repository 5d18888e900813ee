import { setTimeout as waitForDuration } from 'node:timers/promises';

const HOLD_MILLIS = 800;
const MOVE_STEP_COUNT = 8;
// Fingers that rest before they lift leave no momentum.
const REST_MILLIS = 200;

async function resolvePoint(target) {
  if (!target.boundingBox) {
    return target;
  }
  await target.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Real touch input. A target is a locator, meaning its center, or `{ x, y }` in the viewport. */
export async function createTouch(page) {
  const session = await page.context().newCDPSession(page);
  let currentPoints = [];

  /** Resolves when a touch no longer counts as the second of a double tap. */
  const waitForTapGuard = () => page.getByTestId('tap-guard').waitFor({ state: 'detached' });

  async function dispatchTouches(type, points) {
    currentPoints = points;
    const touchPoints = points.map(({ x, y }, id) => ({ id, x, y }));
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  /** Puts one finger on each target and leaves them down. */
  async function holdFingers(targets, { holdMillis = HOLD_MILLIS } = {}) {
    await waitForTapGuard();
    await dispatchTouches('touchStart', await Promise.all(targets.map(resolvePoint)));
    // A timer in the page cannot overtake the page's own long-press timers on a busy machine.
    await page.evaluate(
      (delay) => new Promise((resolve) => setTimeout(resolve, delay)),
      holdMillis,
    );
  }

  async function moveFingers(targets) {
    const startPoints = currentPoints;
    const endPoints = await Promise.all(targets.map(resolvePoint));
    for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
      const fraction = step / MOVE_STEP_COUNT;
      const points = startPoints.map(({ x, y }, index) => ({
        x: x + (endPoints[index].x - x) * fraction,
        y: y + (endPoints[index].y - y) * fraction,
      }));
      await dispatchTouches('touchMove', points);
    }
  }

  /** The moves are queued behind the touch, because a pause on a busy machine would be a hold. */
  async function swipeFingers(startTargets, endTargets) {
    await waitForTapGuard();
    const startPoints = await Promise.all(startTargets.map(resolvePoint));
    const endPoints = await Promise.all(endTargets.map(resolvePoint));
    await Promise.all([dispatchTouches('touchStart', startPoints), moveFingers(endPoints)]);
  }

  const releaseFingers = () => dispatchTouches('touchEnd', []);

  return {
    holdFingers,
    moveFingers,
    releaseFingers,

    /** Both taps are queued at once, so that a busy machine cannot stretch the time between them. */
    async doubleTapTarget(target) {
      await waitForTapGuard();
      const { x, y } = await resolvePoint(target);
      await Promise.all([page.touchscreen.tap(x, y), page.touchscreen.tap(x, y)]);
      await waitForTapGuard();
    },

    async tapTarget(target) {
      await waitForTapGuard();
      const { x, y } = await resolvePoint(target);
      await page.touchscreen.tap(x, y);
    },

    async pinchFingers(startPoints, endPoints) {
      await swipeFingers(startPoints, endPoints);
      await releaseFingers();
    },

    async longPressTarget(target, options) {
      await holdFingers([target], options);
      await releaseFingers();
    },

    async dragFinger(from, to) {
      await swipeFingers([from], [to]);
      await waitForDuration(REST_MILLIS);
      await releaseFingers();
    },
  };
}
