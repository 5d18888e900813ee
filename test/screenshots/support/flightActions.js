import { SAMPLE_AIRSPACE_FILE } from '../../../dev/sampleData/sampleAirspace';

// Long enough for the jobs that run only while Fly is visible.
const VISIBLE_DURATION_S = 12;

/** Simulates durationS. Fly is hidden until the last seconds, which saves a render for each fix. */
export async function fastForward(app, durationS) {
  const setFocused = (isFocused) =>
    app.evaluateInPreview(
      ({ services }, value) => services.flyDisplay.setFocused(value),
      isFocused,
    );
  await setFocused(false);
  await app.advanceSimulation(durationS - VISIBLE_DURATION_S);
  await setFocused(true);
  // While Fly is hidden, a last exit is announced in a snackbar.
  await app.evaluateInPreview(({ services }) => services.messages.dismissMessage());
  return app.advanceSimulation(VISIBLE_DURATION_S);
}

/** The simulated flight fits the invented airspace, which SAMPLE_DATA_DIRECTORY would replace. */
export function storeInventedAirspace(app) {
  return app.evaluateInPreview(
    ({ services }, file) => services.airspaceImport.importOpenAir(file),
    SAMPLE_AIRSPACE_FILE,
  );
}

export function updateSettings(app, changes) {
  return app.evaluateInPreview(
    ({ services }, values) => services.settings.updateSettings(values),
    changes,
  );
}
