import { getTranslator } from '../../../src/i18n/translator';
import { TEST_START_TIME } from '../../fakes/createFakeClock';
import { createTouch } from './createTouch';

const RETURNING_USER_SETTINGS = {
  riskAccepted: true,
  batteryWarningAccepted: true,
  gestureHintDismissed: true,
};

function createPreviewOptions({ isFirstLaunch = false, settings, access, conditions, ...options }) {
  return {
    startTime: TEST_START_TIME,
    settings: isFirstLaunch ? settings : { ...RETURNING_USER_SETTINGS, ...settings },
    access: isFirstLaunch ? access : { permission: 'granted', ...access },
    conditions: { speed: 0, ...conditions },
    isTest: true,
    ...options,
  };
}

/** Operates the preview in `page`. defaultOptions apply to each `openApp` call. */
export async function createAppDriver({ page, pageWatcher, defaultOptions }) {
  let previewHandle = null;

  /** Runs pageFunction(preview, argument) in the page; see dev/createPreview.js. */
  const evaluateInPreview = (pageFunction, argument) =>
    previewHandle.evaluate(pageFunction, argument);

  /** The map mounts only after its screen has been laid out. Some launches have none. */
  function waitForFlyMap() {
    return page.waitForFunction(({ conditions, services, map }) => {
      const hasMap =
        conditions.hasMapToken &&
        !conditions.hasStartupFailure &&
        services.settings.store.getState().riskAccepted;
      return !hasMap || map !== undefined;
    }, previewHandle);
  }

  async function connectToPreview() {
    if (!(await page.evaluate(() => 'previewPromise' in window))) {
      const bundleUrl = await page.locator('script[src]').last().getAttribute('src');
      const response = await page.request.get(bundleUrl);
      const cause = response.ok() ? pageWatcher.listProblems().join('\n') : await response.text();
      throw new Error(`The preview bundle did not run: ${cause.slice(0, 2000)}`);
    }
    previewHandle = await page.evaluateHandle(() => window.previewPromise);
    pageWatcher.allowOrigin(await evaluateInPreview(({ tileHostUrl }) => tileHostUrl));
    await waitForFlyMap();
  }

  async function getAppTranslator() {
    return getTranslator(
      await evaluateInPreview(({ services }) => services.settings.store.getState().language),
    );
  }

  async function openMenuIfAirborne() {
    const isAirborneOnFly = await evaluateInPreview(
      ({ services: { live, flyDisplay } }) =>
        live.store.getState().phase.isInFlight && flyDisplay.store.getState().isVisible,
    );
    if (isAirborneOnFly) {
      const t = await getAppTranslator();
      await page.getByRole('button', { name: t('fly.menu.title'), exact: true }).tap();
    }
    return isAirborneOnFly;
  }

  return {
    evaluateInPreview,
    /** Resolves when predicate(preview) is true in the page. */
    waitInPreview: (predicate) => page.waitForFunction(predicate, previewHandle),
    touch: await createTouch(page),
    allowConsoleMessage: pageWatcher.allowMessage,

    /** Opens the app, once per test, with the simulation paused before its first sample. */
    async openApp(options) {
      await page.addInitScript(
        (previewOptions) => Object.assign(window, { previewOptions }),
        createPreviewOptions({ ...defaultOptions, ...options }),
      );
      await page.goto('/');
      await connectToPreview();
    },

    /** Simulates durationS, lets the sliced jobs finish, and resolves with the simulator's ground truth. */
    advanceSimulation: (durationS) =>
      evaluateInPreview(async ({ simulation }, seconds) => {
        await simulation.advanceTime(seconds);
        return simulation.getTruth();
      }, durationS),

    setConditions: (changes) =>
      evaluateInPreview(({ conditions }, values) => Object.assign(conditions, values), changes),
    setBackground: (isInBackground) =>
      evaluateInPreview(
        ({ platform }, isActive) => platform.appState.setActive(isActive),
        !isInBackground,
      ),
    killApp: (options) => evaluateInPreview(({ killApp }, values) => killApp(values), options),

    async restartApp(options) {
      await evaluateInPreview(({ restartApp }, values) => restartApp(values), options);
      await waitForFlyMap();
    },

    async reloadPage() {
      await evaluateInPreview(({ snapshots }) => snapshots.saveSnapshot());
      await page.reload();
      await connectToPreview();
    },

    /** Taps a button or switch of Fly's bar by its text key. In the air those are in the menu. */
    async tapFlyControl(labelKey) {
      const t = await getAppTranslator();
      const options = { name: t(labelKey), exact: true };
      const container = (await openMenuIfAirborne()) ? page.getByRole('dialog') : page;
      await container.getByRole('button', options).or(container.getByRole('switch', options)).tap();
    },

    /** `name` is the tab's route name, whatever the language. */
    async openTab(name) {
      const t = await getAppTranslator();
      if (name !== 'Fly') {
        await openMenuIfAirborne();
      }
      await page
        .getByRole('tab')
        .getByText(t(`app.tabs.${name}`), { exact: true })
        .tap();
      if (name === 'Fly') {
        await waitForFlyMap();
      }
    },

    /** Resolves when the visible map, if there is one, is at rest with all its tiles drawn. */
    waitForMap: () =>
      evaluateInPreview(async (preview) => {
        // A camera stop or a new layer takes effect a frame after it is requested.
        let idleFrameCount = 0;
        while (idleFrameCount < 5) {
          await new Promise(requestAnimationFrame);
          const { map } = preview;
          idleFrameCount = !map || (map.loaded() && !map.isMoving()) ? idleFrameCount + 1 : 0;
        }
      }),

    /** Resolves with the viewport point at which the visible map shows `{ lat, lon }`. */
    getMapPoint: (position) =>
      evaluateInPreview(({ map }, { lat, lon }) => {
        const { left, top } = map.getContainer().getBoundingClientRect();
        const { x, y } = map.project([lon, lat]);
        return { x: left + x, y: top + y };
      }, position),
  };
}
