import { calculateDestination } from '../../src/domain/geo/sphere';
import { getButton } from '../e2e/support/flyActions';
import { test } from './support/fixtures';
import { fastForward, storeInventedAirspace } from './support/flightActions';

const CIRCLING_TIME_S = 130;
const GLIDING_TIME_S = 560;

function addPages(app, names) {
  return app.evaluateInPreview(({ services: { widgetLayouts } }, pageNames) => {
    const pages = pageNames.map((name) => ({ id: name, kind: 'glide', name }));
    const { airPages } = widgetLayouts.store.getState();
    return widgetLayouts.saveLayouts({ airPages: [...airPages, ...pages] });
  }, names);
}

async function addMeter({ page, t }, nameKey) {
  await getButton(page, t('widgets.addMeter')).tap();
  await getButton(page.getByRole('dialog'), t(nameKey)).tap();
}

/** Stores a bookmark of `kind` at each `[name, bearingDeg, distanceM]` from the pilot. */
async function storeBookmarksAround(app, kind, offsets) {
  const origin = await app.evaluateInPreview(
    ({ services }) => services.live.store.getState().flightState.lastFix,
  );
  const bookmarks = offsets.map(([name, bearingDeg, distanceM]) => ({
    name,
    kind,
    description: '',
    photoNames: [],
    ...calculateDestination(origin, bearingDeg, distanceM),
  }));
  await app.evaluateInPreview(({ services }, set) => services.bookmarkRepository.addToSet(set), {
    name: kind,
    bookmarks,
  });
}

test('many pages, and meters added to a full one', async ({ app, page, t, captureScreen }) => {
  await app.openApp();
  await addPages(app, [t('widgets.pages.names.saved')]);
  await fastForward(app, CIRCLING_TIME_S);
  await captureScreen('crowding-four-pages');

  await addPages(app, ['Final glide to goal', 'Acro']);
  await captureScreen('crowding-six-pages');
  await getButton(page, t('fly.menu.title')).tap();
  await captureScreen('crowding-six-pages-menu');

  await getButton(page, t('fly.menu.editLayout')).tap();
  await addMeter({ page, t }, 'meters.clock');
  await captureScreen('crowding-meter-added');
});

test('a very wide meter', async ({ app, captureScreen }) => {
  await app.openApp();
  await app.evaluateInPreview(({ services }) => {
    const glide = [
      { id: 'wide', type: 'target', x: 0, y: 0, w: 1, h: 0.2 },
      { id: 'vario', type: 'vario', x: 0, y: 0.23, w: 0.25, h: 0.3 },
    ];
    return services.widgetLayouts.saveLayouts({ airLandscape: { glide }, airPortrait: { glide } });
  });
  await app.advanceSimulation(5);
  await captureScreen('crowding-wide-meter');
});

test('labels close together', async ({ app, page, t, captureScreen }) => {
  await app.openApp({ hasStartingScene: true });
  await storeInventedAirspace(app);
  await fastForward(app, GLIDING_TIME_S);
  await storeBookmarksAround(app, 'landing', [
    ['Church meadow', 0, 700],
    ['Sawmill', 250, 1700],
    ['Football pitch', 262, 2100],
    ['Lower farm', 238, 1900],
    ['Camping', 120, 1500],
    ['Gravel bank', 110, 1900],
  ]);
  await storeBookmarksAround(app, 'other', [
    ['Summit cross', 330, 500],
    ['Cable car', 245, 1300],
    ['Hut', 20, 2000],
  ]);
  await app.advanceSimulation(12);
  await captureScreen('crowding-labels');
  await getButton(page, t('fly.zoomIn')).tap();
  await app.advanceSimulation(2);
  await captureScreen('crowding-labels-zoomed');
});

test('a snackbar on each kind of screen', async ({ app, page, t, captureScreen }) => {
  async function captureWithSnackbar(name) {
    await app.evaluateInPreview(({ services }) =>
      services.messages.showMessage('maps.regionSavedWithoutTerrain', { name: 'Karwendel' }),
    );
    await captureScreen(`snackbar-${name}`);
    await app.evaluateInPreview(({ services }) => services.messages.dismissMessage());
  }
  await app.openApp({ scenario: 'standing', sampleData: ['routes'] });
  await app.advanceSimulation(3);
  await captureWithSnackbar('fly');
  await app.openTab('Routes');
  await captureWithSnackbar('routes');
  await page.getByRole('button').filter({ hasText: /\d/ }).first().tap();
  await captureWithSnackbar('route-editor');
  await getButton(page, t('common.back')).tap();
  await app.openTab('Maps');
  await captureWithSnackbar('maps');

  await app.evaluateInPreview(({ services }) =>
    services.messages.showMessage('preflight.backgroundRefused', undefined, {
      labelKey: 'settings.title',
      onPress: () => {},
    }),
  );
  await captureScreen('snackbar-action');
});
