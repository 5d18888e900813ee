import { XC_TRACER } from '../../fixtures/bluetoothDevices';

/** The Playwright fixture `more`: operates the screens under the More tab, in any language. */
export const SETTINGS_FIXTURES = {
  more: ({ app, page, t }, provideFixture) => provideFixture(createSettingsActions(app, page, t)),
};

function createSettingsActions(app, page, t) {
  const getButton = (key) => page.getByRole('button', { name: t(key), exact: true });
  const getRow = (title) =>
    page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });

  return {
    getButton,
    getRow,
    getOption: (key) => page.getByRole('radio', { name: t(key), exact: true }),
    getHeading: (key, values) => page.getByRole('heading', { name: t(key, values), exact: true }),

    /** Returns a preflight row, which matches only while it has `status`. */
    getCheck: (id, status) =>
      page.getByRole('group', {
        name: `${t(`preflight.checks.${id}`)}: ${t(`preflight.sections.${status}`)}`,
        exact: true,
      }),

    /** Opens the More tab, then the row with each title key in turn. */
    async openScreen(...titleKeys) {
      await app.openTab('More');
      for (const key of titleKeys) {
        await getRow(t(key)).tap();
      }
    },

    async returnToFly(screenCount) {
      for (let index = 0; index < screenCount; index += 1) {
        await getButton('common.back').tap();
      }
      await app.openTab('Fly');
    },

    /** Calls a control of the fake Bluetooth adapter. */
    controlBluetooth: (methodName, ...parameters) =>
      app.evaluateInPreview(
        ({ platform }, call) => platform.bluetooth[call.methodName](...call.parameters),
        { methodName, parameters },
      ),

    /** Pairs without the UI and simulates the second in which pressure first arrives. */
    async pairAltimeter() {
      await app.evaluateInPreview(async ({ services }, device) => {
        await services.bluetoothAccess.watchState();
        services.externalAltimeter.pairDevice(device);
      }, XC_TRACER);
      await app.advanceSimulation(2);
    },

    getSystemSettingsOpenCount: () =>
      app.evaluateInPreview(({ platform }) => platform.appState.getSettingsOpenCount()),
    getSettings: () => app.evaluateInPreview(({ services }) => services.settings.store.getState()),
  };
}
