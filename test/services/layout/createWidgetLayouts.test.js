import { createTestServices, restartApp } from '../../support/createTestServices';

const WIDGET = { id: 'a', type: 'vario', x: 0, y: 0.25, w: 0.5, h: 0.2 };

async function loadVersion1(values) {
  const storedItems = { widgetLayouts: JSON.stringify({ version: 1, values }) };
  return (await createTestServices({ storedItems })).widgetLayouts.store.getState();
}

function listPageIds(pages) {
  return pages.map(({ id }) => id);
}

test('keeps a saved layout after a restart', async () => {
  const services = await createTestServices();
  await services.widgetLayouts.saveLayouts({ airLandscape: { xc: [WIDGET] } });

  const { widgetLayouts } = await restartApp(services);

  expect(widgetLayouts.store.getState().airLandscape).toEqual({ xc: [WIDGET] });
});

test('changes nothing when the layout cannot be written', async () => {
  const { platform, widgetLayouts } = await createTestServices();
  platform.disk.setFull(true);

  await widgetLayouts.saveLayouts({ airLandscape: { xc: [WIDGET] } });

  expect(widgetLayouts.store.getState().airLandscape).toEqual({});
});

describe('a layout of version 1', () => {
  test('becomes the first page, before the standard ones', async () => {
    const { airPages } = await loadVersion1({ airPortrait: null, airLandscape: [WIDGET] });

    expect(listPageIds(airPages)).toEqual(['saved', 'glide', 'thermal', 'xc', 'race', 'hike']);
  });

  test('keeps its meters, without their fallbacks', async () => {
    const { airPortrait } = await loadVersion1({
      airPortrait: [{ ...WIDGET, fallbackTypes: ['wind'] }],
    });

    expect(airPortrait).toEqual({ saved: [WIDGET] });
  });

  test('still shows an assistant that floats on the map only while circling', async () => {
    const { airPortrait } = await loadVersion1({ airPortrait: [{ ...WIDGET, type: 'thermal' }] });

    expect(airPortrait.saved[0].isCirclingOnly).toBe(true);
  });

  test('for ground transport stays the layout of its only page', async () => {
    const { surfacePortrait } = await loadVersion1({ surfacePortrait: [WIDGET] });

    expect(surfacePortrait).toEqual({ surface: [WIDGET] });
  });

  test.each([[[{ ...WIDGET, w: 'wide' }]], ['text'], [[null]]])(
    'survives the damaged layout %j beside it',
    async (airPortrait) => {
      const { airLandscape } = await loadVersion1({ airPortrait, airLandscape: [WIDGET] });

      expect(airLandscape).toEqual({ saved: [WIDGET] });
    },
  );
});
