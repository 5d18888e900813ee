import { MAP_SOURCES } from '../../../src/config/mapSources';
import { findTemplateProblem } from '../../../src/domain/tiles/urlTemplate';
import translations from '../../../src/i18n/en/maps';
import { createTestServices, restartApp } from '../../support/createTestServices';
import { downloadTestRegion } from '../../support/regions';

const CUSTOM_INPUT = {
  name: ' Club map ',
  urlTemplate: 'https://tiles.example/{z}/{x}/{-y}.png',
  attribution: '',
  tileSize: 256,
  minZoom: '10',
  maxZoom: '10',
};

let services;
let mapSources;

beforeEach(async () => {
  services = await createTestServices();
  ({ mapSources } = services);
});

describe('the built-in sources', () => {
  test('are at least 18 different maps', () => {
    expect(new Set(MAP_SOURCES.map(({ urlTemplate }) => urlTemplate)).size).toBeGreaterThanOrEqual(
      18,
    );
  });

  test('pass the validation of a custom template', () => {
    expect(MAP_SOURCES.filter(({ urlTemplate }) => findTemplateProblem(urlTemplate))).toEqual([]);
  });

  test('have a translated kind, coverage and license', () => {
    const { categories, coverage, licenses } = translations;

    expect(
      MAP_SOURCES.filter(
        (source) =>
          !(categories[source.category] && coverage[source.coverage] && licenses[source.license]),
      ),
    ).toEqual([]);
  });
});

describe('a custom source', () => {
  test('keeps its id when its address is corrected', async () => {
    const sourceId = await mapSources.addCustomSource(CUSTOM_INPUT);
    const urlTemplate = 'https://corrected.example/{z}/{x}/{y}.png';

    await mapSources.updateCustomSource(sourceId, { ...CUSTOM_INPUT, urlTemplate });

    expect(mapSources.getSource(sourceId).urlTemplate).toBe(urlTemplate);
  });

  test('stays selected after a restart', async () => {
    await mapSources.selectSource(await mapSources.addCustomSource(CUSTOM_INPUT));

    const { selectedSource } = (await restartApp(services)).mapSources.store.getState();

    expect(selectedSource).toMatchObject({
      name: 'Club map',
      attribution: 'Club map',
      maxZoom: 10,
    });
  });

  test.each([
    ['nameRequired', { name: ' ' }],
    ['notHttps', { urlTemplate: 'http://tiles.example/{z}/{x}/{y}.png' }],
    ['invalidZoom', { maxZoom: '23' }],
    ['invalidZoom', { minZoom: '1,5' }],
    ['zoomOrder', { maxZoom: '9' }],
  ])('is refused with %s for %j', async (code, changes) => {
    await expect(mapSources.addCustomSource({ ...CUSTOM_INPUT, ...changes })).rejects.toThrow(code);
  });

  test('is downloaded from its template', async () => {
    await downloadTestRegion(services, {
      sourceId: await mapSources.addCustomSource(CUSTOM_INPUT),
    });

    expect(services.platform.downloads.takeRequestedUrls()[0]).toBe(
      'https://tiles.example/10/544/665.png',
    );
  });

  test('is replaced by the default source when it is deleted', async () => {
    const sourceId = await mapSources.addCustomSource(CUSTOM_INPUT);
    await mapSources.selectSource(sourceId);

    await mapSources.deleteCustomSource(sourceId);

    expect(mapSources.store.getState().selectedSource.id).toBe('topplusopen');
  });

  test('remains as saved tiles when it is deleted after a download', async () => {
    const sourceId = await mapSources.addCustomSource(CUSTOM_INPUT);
    await downloadTestRegion(services, { sourceId });

    await mapSources.deleteCustomSource(sourceId);

    expect(mapSources.getSource(sourceId)).toMatchObject({ name: 'Club map', urlTemplate: null });
  });

  test('fails a resumed download once it is deleted', async () => {
    const sourceId = await mapSources.addCustomSource(CUSTOM_INPUT);
    services.platform.tileHost.setFault('slow');
    const regionId = await downloadTestRegion(services, { sourceId });
    await services.tileStore.pauseDownload(regionId);
    await mapSources.deleteCustomSource(sourceId);

    await services.tileStore.resumeDownload(regionId);
    await services.backgroundTasks.waitUntilIdle();

    expect(services.regionCatalog.getRegion(regionId).stopReason).toBe('sourceDeleted');
  });
});

describe('the offer to switch the source', () => {
  test('follows a finished region of another source', async () => {
    const regionId = await downloadTestRegion(services, { sourceId: 'basemap-at' });

    expect(mapSources.store.getState().offeredRegion.id).toBe(regionId);
  });

  test('does not follow a region of the selected source', async () => {
    await downloadTestRegion(services);

    expect(mapSources.store.getState().offeredRegion).toBeNull();
  });
});
