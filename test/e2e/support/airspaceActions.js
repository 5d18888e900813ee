import { simulateFlight } from '../../simulator/simulateFlight';
import { expect } from './fixtures';

const FLIGHT_NAME = 'Checked flight';

/** Locators and steps of the airspace screens, for the `{ app, page, t }` fixtures of a test. */
export function createAirspaceActions({ app, page, t }) {
  const getButton = (key, values) => page.getByRole('button', { name: t(key, values) });
  const getDialogButton = (key) =>
    page
      .getByRole('dialog')
      .last()
      .getByRole('button', { name: new RegExp(`^${t(key)}`) });

  /** Resolves with the number of airspaces whose outline is on screen. */
  async function countDrawnAirspaces() {
    await app.waitForMap();
    return app.evaluateInPreview(({ map }) => {
      const outlines = map
        .queryRenderedFeatures()
        .filter(({ layer }) => /^airspace-.*-outline$/.test(layer.id));
      return new Set(outlines.map(({ properties }) => properties.id)).size;
    });
  }

  return {
    getButton,
    getDialogButton,
    getBanner: (text) => page.getByRole('alert').filter({ hasText: text }),

    /** `kind` is 'show' or 'warn'. */
    getCategorySwitch: (kind, category) =>
      page.getByRole('switch', {
        name: t(`airspace.classes.${kind}Label`, { name: t(`airspace.categories.${category}`) }),
      }),

    async openAirspaceScreen() {
      await app.openTab('More');
      await getButton('settings.more.airspaceHint').tap();
    },

    async pickFile(name, content) {
      await app.evaluateInPreview(
        ({ platform }, file) => platform.incomingFiles.setPickedFiles([file]),
        {
          name,
          content,
        },
      );
      await page.getByRole('button', { name: t('common.importFile'), exact: true }).tap();
    },

    /** Imports without the UI, replacing the previous text. */
    storeText: (text) =>
      app.evaluateInPreview(({ services }, file) => services.airspaceImport.importOpenAir(file), {
        fileName: 'zones.txt',
        text,
      }),

    async showFileOnMap(fileName) {
      await page.getByRole('button', { name: fileName }).tap();
      await getButton('airspace.files.showOnMap').tap();
      await expect(page.getByTestId('airspace-map').locator('canvas')).toBeVisible();
      await app.waitForMap();
    },

    countDrawnAirspaces,
    waitForDrawnAirspace: () => expect.poll(countDrawnAirspaces).toBeGreaterThan(0),

    async openSimulatedFlight(durationS) {
      const flight = { name: FLIGHT_NAME, points: simulateFlight({ durationS }).points };
      await app.evaluateInPreview(
        ({ services }, values) => services.flightImport.importFlights([values]),
        flight,
      );
      await app.openTab('Flights');
      await page.getByText(FLIGHT_NAME).tap();
    },
  };
}
