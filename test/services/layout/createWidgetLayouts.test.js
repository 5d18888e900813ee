import { createTestServices, restartApp } from '../../support/createTestServices';

const WIDGET = { id: 'a', type: 'vario', x: 0, y: 0.25, w: 0.5, h: 0.2 };

test('keeps a saved layout after a restart, and the others at their default', async () => {
  const services = await createTestServices();
  await services.widgetLayouts.saveLayouts({ airLandscape: [WIDGET] });

  const { widgetLayouts } = await restartApp(services);

  expect(widgetLayouts.store.getState()).toEqual({
    airPortrait: null,
    airLandscape: [WIDGET],
    surfacePortrait: null,
    surfaceLandscape: null,
  });
});

test('replaces only a damaged layout by its default', async () => {
  const values = { airPortrait: [{ ...WIDGET, w: 'wide' }], airLandscape: [WIDGET] };
  const storedItems = { widgetLayouts: JSON.stringify({ version: 1, values }) };

  const { widgetLayouts } = await createTestServices({ storedItems });

  expect(widgetLayouts.store.getState()).toMatchObject({
    airPortrait: null,
    airLandscape: [WIDGET],
  });
});
