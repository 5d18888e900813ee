import { buildTileLayers } from '../../../src/domain/tiles/tileLayers';

const SOURCE = {
  id: 'topo',
  urlTemplate: 'https://tiles.example/{z}/{x}/{y}',
  bounds: [-180, -85, 180, 85],
  tileSize: 256,
  minZoom: 0,
  maxZoom: 18,
};

function createRegion({
  id = 'saved',
  bbox = [11, 47, 12, 48],
  minZoom = 0,
  maxZoom = 13,
  ...fields
} = {}) {
  return {
    id,
    sourceId: 'topo',
    state: 'done',
    tileSize: 256,
    minZoom,
    zoomRanges: [{ bbox, minZoom, maxZoom }],
    ...fields,
  };
}

function buildLayers(regions, sourceChanges) {
  return buildTileLayers({
    source: { ...SOURCE, ...sourceChanges },
    regions,
    getUrlTemplate: (regionId) => regionId,
  });
}

function describeLayers(layers) {
  return layers.map(
    ({ isOnline, urlTemplate, minZoom, maxZoom }) =>
      `${isOnline ? 'online' : urlTemplate} ${minZoom}-${maxZoom}`,
  );
}

test('puts saved tiles above online tiles of their zooms and below finer ones', () => {
  const regions = [createRegion({ id: 'launch', maxZoom: 16 }), createRegion({ id: 'valley' })];

  expect(describeLayers(buildLayers(regions))).toEqual([
    'online 0-13',
    'valley 0-13',
    'online 14-16',
    'launch 0-16',
    'online 17-18',
  ]);
});

test('puts a region of another source at the bottom', () => {
  expect(describeLayers(buildLayers([createRegion({ sourceId: 'satellite' })]))).toEqual([
    'saved 0-13',
    'online 0-18',
  ]);
});

test('draws nothing for a region that holds only terrain', () => {
  expect(describeLayers(buildLayers([createRegion({ zoomRanges: [] })]))).toEqual(['online 0-18']);
});

test("passes on the source's tile size and TMS rows", () => {
  const layers = buildLayers([], {
    tileSize: 512,
    urlTemplate: 'https://tiles.example/{z}/{x}/{-y}',
  });

  expect(layers).toMatchObject([{ tileSize: 512, isTms: true, urlTemplate: SOURCE.urlTemplate }]);
});

describe('a source without a host', () => {
  const buildSavedLayers = (fields) => buildLayers([createRegion(fields)], { urlTemplate: null });

  test('has a layer for each zoom of an unfinished region', () => {
    expect(describeLayers(buildSavedLayers({ state: 'paused', maxZoom: 2 }))).toEqual([
      'saved 0-0',
      'saved 1-1',
      'saved 2-2',
    ]);
  });

  test('has a layer on each side of 180°', () => {
    expect(buildSavedLayers({ bbox: [179, -17, 181, -16] }).map(({ bbox }) => bbox)).toEqual([
      [179, -17, 180, -16],
      [-180, -17, -179, -16],
    ]);
  });

  test('reduces the lowest saved zoom when the camera is below it', () => {
    expect(buildSavedLayers({ minZoom: 8 })[0]).toMatchObject({
      minZoom: 8,
      maxZoom: 8,
      tileSize: 32,
      maxCameraZoom: 7,
    });
  });
});

describe('offline, a sharp region of another source', () => {
  const SHARP_REGION = createRegion({ id: 'sharp', sourceId: 'satellite', maxZoom: 15 });

  const findTopLayer = (chosenRegion) =>
    buildLayers([SHARP_REGION, createRegion({ id: 'chosen', ...chosenRegion })]).findLast(
      (layer) => !layer.isOnline,
    );

  test.each([
    ['paused', { state: 'paused' }],
    ['coarse', { maxZoom: 9 }],
  ])('lies above a %s region of the chosen source', (_, chosenRegion) => {
    expect(findTopLayer(chosenRegion)).toMatchObject({ urlTemplate: 'sharp', isOfflineOnly: true });
  });

  test('lies below a finished and detailed region of the chosen source', () => {
    expect(findTopLayer({ maxZoom: 13 }).urlTemplate).toBe('chosen');
  });
});
