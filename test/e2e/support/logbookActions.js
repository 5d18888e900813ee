/** Resolves with the viewport point at `fraction` of a slider's width, once the slider is at rest. */
async function getSliderPoint(slider, fraction) {
  await slider.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await slider.boundingBox();
  return { x: x + width * fraction, y: y + height / 2 };
}

/** Operates the Flights list, the flight detail and the player, in the language of `t`. */
function createLogbookActions({ app, page, t }) {
  // An overlay comes last in the document.
  const getButton = (key) => page.getByRole('button', { name: t(key), exact: true }).last();
  const getCard = (name) => page.getByRole('button', { name });
  const getSlider = (key) => page.getByRole('slider', { name: t(key) });

  return {
    getButton,
    getCard,
    graphSlider: getSlider('flights.detail.graph'),
    timeSlider: getSlider('flights.player.time'),

    /** Stores a finished flight. The points travel as JSON, which is much faster to transfer. */
    storeFlight: (flight) =>
      app.evaluateInPreview(async ({ services, platform }, json) => {
        const defaults = { id: platform.createUuid(), transport: 'paraglider' };
        await services.flightRepository.insertFlights([{ ...defaults, ...JSON.parse(json) }]);
      }, JSON.stringify(flight)),

    /** Records durationS of the simulated flight, and resolves with the flight's name. */
    async recordFlight(durationS) {
      await app.evaluateInPreview(({ services }) => services.recorder.startRecording());
      await app.advanceSimulation(durationS);
      return app.evaluateInPreview(
        ({ services }) => services.recorder.store.getState().flight.name,
      );
    },

    async importFile(name, content) {
      await app.evaluateInPreview(
        ({ platform }, file) => platform.incomingFiles.setPickedFiles([file]),
        {
          name,
          content,
        },
      );
      await getButton('common.importFile').tap();
    },

    async openFlight(name) {
      await app.openTab('Flights');
      await getCard(name).tap();
    },

    async chooseMenuAction(key) {
      await getButton('common.moreActions').tap();
      await page
        .getByRole('button', { name: t(key) })
        .last()
        .tap();
    },

    tapSlider: async (slider, fraction) =>
      app.touch.tapTarget(await getSliderPoint(slider, fraction)),
    dragSlider: async (slider, fromFraction, toFraction) =>
      app.touch.dragFinger(
        await getSliderPoint(slider, fromFraction),
        await getSliderPoint(slider, toFraction),
      ),

    /** Resolves with the slider's whole seconds since the start of the flight. */
    getSliderValue: async (slider) => Number(await slider.getAttribute('aria-valuenow')),

    /** Resolves with the `{ lat, lon }` of the point in a source of the visible map. */
    getMarkerPosition: (sourceId) =>
      app.evaluateInPreview(async ({ map }, id) => {
        const [lon, lat] = (await map.getSource(id).getData()).geometry.coordinates;
        return { lat, lon };
      }, sourceId),
  };
}

export const LOGBOOK_FIXTURES = {
  logbook: ({ app, page, t }, provideFixture) =>
    provideFixture(createLogbookActions({ app, page, t })),
};
