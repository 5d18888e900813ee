import { createMapTile, createTerrainTile } from '../../fakes/tileImages';
import { createTestServices } from '../../support/createTestServices';
import { LAUNCH_POSITION } from '../../support/fixes';
import { buildMbtiles, createTileRow, queryMbtiles } from '../../support/mbtiles';
import { downloadTestRegion, readRegionFiles } from '../../support/regions';

const PACKAGE_URI = 'file:///app/Library/Caches/package.mbtiles';

// The XYZ tile 10/544/358, under the test launch.
const LAUNCH_ROW = createTileRow(10, 544, 665);
const LAUNCH_TERRAIN_ROW = createTileRow(
  10,
  544,
  665,
  createTerrainTile(() => 1905),
);

let services;

async function importBytes(bytes, reportProgress = () => {}) {
  services.platform.fileSystem.putFile(PACKAGE_URI, bytes);
  await services.regionPackages.importPackage({
    fileName: 'Tirol.mbtiles',
    fileUri: PACKAGE_URI,
    reportProgress,
  });
  return services.regionCatalog.listRegions().at(-1);
}

async function exportRegion({ platform, regionPackages }, regionId) {
  await regionPackages.exportPackage({ regionId, fileUri: PACKAGE_URI, reportProgress() {} });
  return platform.fileSystem.getFileBytes(PACKAGE_URI);
}

/** Downloads a region on another phone and resolves with its package and its files. */
async function exportFromOtherPhone(overrides) {
  const otherServices = await createTestServices();
  const regionId = await downloadTestRegion(otherServices, overrides);
  return {
    bytes: await exportRegion(otherServices, regionId),
    files: readRegionFiles(otherServices, regionId),
  };
}

beforeEach(async () => {
  services = await createTestServices();
});

describe('round trip', () => {
  test.each([
    ['several batches', { maxZoom: 13 }],
    [
      'a gap above the overview zooms',
      { minZoom: 13, maxZoom: 13, bbox: [11.2, 47.2, 11.7, 47.4] },
    ],
    ['an area across 180°', { bbox: [179.9, -16.9, -179.9, -16.8] }],
  ])('gives identical map and terrain tiles for %s', async (_, overrides) => {
    const { bytes, files } = await exportFromOtherPhone(overrides);

    const region = await importBytes(bytes);

    expect(readRegionFiles(services, region.id)).toEqual(files);
  });

  test('keeps the name, source, area and attribution', async () => {
    const { bytes } = await exportFromOtherPhone({ sourceId: 'basemap-at' });

    expect(await importBytes(bytes)).toMatchObject({
      name: 'Karwendel',
      sourceId: 'basemap-at',
      bbox: [11.26, 47.29, 11.59, 47.51],
      attribution: 'Datenquelle: basemap.at',
    });
  });

  test('keeps an area across 180°', async () => {
    const { bytes } = await exportFromOtherPhone({ bbox: [179.875, -16.9, -179.875, -16.8] });

    expect((await importBytes(bytes)).bbox).toEqual([179.875, -16.9, 180.125, -16.8]);
  });

  test('keeps a terrain package a terrain package', async () => {
    const region = await importBytes(
      await buildMbtiles({ metadata: { encoding: 'terrarium' }, rows: [LAUNCH_TERRAIN_ROW] }),
    );

    const copy = await importBytes(await exportRegion(services, region.id));

    expect(readRegionFiles(services, copy.id)).toEqual({
      'terrain/10/544/358.png': LAUNCH_TERRAIN_ROW[3],
    });
  });
});

describe('export', () => {
  test('numbers the rows from the south', async () => {
    const { bytes } = await exportFromOtherPhone();

    expect(
      await queryMbtiles(bytes, 'SELECT tile_column, tile_row FROM tiles WHERE zoom_level = 10'),
    ).toEqual([[544, 665]]);
  });

  test('writes the metadata of MBTiles 1.3', async () => {
    const { bytes } = await exportFromOtherPhone();

    expect(
      Object.fromEntries(await queryMbtiles(bytes, 'SELECT name, value FROM metadata')),
    ).toMatchObject({
      name: 'Karwendel',
      format: 'png',
      bounds: '11.26,47.29,11.59,47.51',
      minzoom: '0',
      maxzoom: '12',
      attribution: expect.stringContaining('© BKG (2026)'),
    });
  });

  test('is refused when the package would not fit', async () => {
    const regionId = await downloadTestRegion(services);
    services.platform.disk.setFreeBytes(1000);

    await expect(exportRegion(services, regionId)).rejects.toThrow('Not enough space');
  });
});

describe('import of a package from another program', () => {
  test('makes it a source of its own, named after the file if it has no name', async () => {
    const region = await importBytes(await buildMbtiles({ rows: [LAUNCH_ROW] }));

    expect(services.mapSources.getSource(region.sourceId)).toMatchObject({
      name: 'Tirol',
      urlTemplate: null,
    });
  });

  test('numbers a name that is taken', async () => {
    const bytes = await buildMbtiles({ rows: [LAUNCH_ROW] });
    await importBytes(bytes);

    expect((await importBytes(bytes)).name).toBe('Tirol (2)');
  });

  test.each([
    ['no metadata table', 'DROP TABLE metadata'],
    [
      'a view in place of the tiles table',
      'ALTER TABLE tiles RENAME TO images; CREATE VIEW tiles AS SELECT * FROM images',
    ],
    [
      'upper-case table names',
      'ALTER TABLE tiles RENAME TO images; ALTER TABLE images RENAME TO TILES',
    ],
    ['rows without an image', `INSERT INTO tiles VALUES (10, 545, 665, NULL), (10, 546, 665, x'')`],
    ['a duplicate row', 'INSERT INTO tiles SELECT * FROM tiles'],
  ])('reads one with %s', async (_, finalSql) => {
    const region = await importBytes(await buildMbtiles({ rows: [LAUNCH_ROW], finalSql }));

    expect(readRegionFiles(services, region.id)).toEqual({ 'map/10/544/358.png': LAUNCH_ROW[3] });
  });

  test('shows an HTML attribution as text', async () => {
    const metadata = { attribution: '<a href="https://example.org">&copy; Alpine Club</a>' };

    expect(
      (await importBytes(await buildMbtiles({ metadata, rows: [LAUNCH_ROW] }))).attribution,
    ).toBe('© Alpine Club');
  });

  test.each(['', 'unknown', '-180,-85,180,85', '0,0,1,1', '1252344,5987771,1291480,6026907'])(
    'takes the area from the tiles when the bounds are "%s"',
    async (bounds) => {
      const region = await importBytes(
        await buildMbtiles({ metadata: { bounds }, rows: [LAUNCH_ROW] }),
      );

      expect(region.bbox).toEqual(
        [11.25, 47.2792, 11.6016, 47.5172].map((edge) => expect.closeTo(edge, 3)),
      );
    },
  );

  test('gives a partly covered zoom its own range', async () => {
    const rows = [
      createTileRow(9, 272, 332),
      LAUNCH_ROW,
      createTileRow(10, 545, 665),
      createTileRow(11, 1088, 1330),
    ];

    expect((await importBytes(await buildMbtiles({ rows }))).zoomRanges).toMatchObject([
      { minZoom: 9, maxZoom: 10 },
      { minZoom: 11, maxZoom: 11 },
    ]);
  });

  test('reports progress after each batch of 64 tiles', async () => {
    const rows = Array.from({ length: 128 }, (_, column) =>
      createTileRow(10, column, 665, LAUNCH_ROW[3]),
    );
    const reportProgress = jest.fn();

    await importBytes(await buildMbtiles({ rows }), reportProgress);

    expect(reportProgress.mock.calls).toEqual([[0.5], [1]]);
  });

  test('supplies elevations if it is Terrarium', async () => {
    await importBytes(
      await buildMbtiles({ metadata: { encoding: 'terrarium' }, rows: [LAUNCH_TERRAIN_ROW] }),
    );

    expect(await services.terrain.loadElevations([LAUNCH_POSITION])).toEqual([1905]);
  });

  test('supplies no elevation from the padding outside its bounds', async () => {
    const metadata = { encoding: 'terrarium', bounds: '11.5,47.4,11.6,47.5' };

    await importBytes(await buildMbtiles({ metadata, rows: [LAUNCH_TERRAIN_ROW] }));

    expect(await services.terrain.loadElevations([LAUNCH_POSITION])).toEqual([null]);
  });
});

describe('a refused import names its cause and leaves nothing', () => {
  const OVERSIZE_SQL = `
    WITH RECURSIVE counter(value) AS (SELECT 1 UNION ALL SELECT value + 1 FROM counter WHERE value < 50000)
    INSERT INTO tiles SELECT 16, value, 0, x'00' FROM counter`;

  async function describeRefusal(bytes) {
    const error = await importBytes(bytes).catch((rejection) => rejection);
    return {
      code: error.code,
      regions: services.regionCatalog.listRegions(),
      fileUris: services.platform.fileSystem.listFileUris(),
    };
  }

  function createCleanRefusal(code) {
    return { code: `maps.errors.${code}`, regions: [], fileUris: [PACKAGE_URI] };
  }

  test.each([
    [
      'a declared vector format',
      'vectorPackage',
      { metadata: { format: 'pbf' }, rows: [LAUNCH_ROW] },
    ],
    [
      'undeclared vector tiles',
      'vectorPackage',
      { rows: [createTileRow(0, 0, 0, Uint8Array.of(0x1f, 0x8b, 8))] },
    ],
    [
      'a truncated last tile',
      'damagedTile',
      { rows: [LAUNCH_ROW, createTileRow(11, 1088, 1330, createMapTile('a').slice(0, 40))] },
    ],
    ['no tiles', 'noTiles', { rows: [] }],
    ['no tiles table', 'noTiles', { rows: [], finalSql: 'DROP TABLE tiles' }],
    ['a tile outside the grid', 'invalidGrid', { rows: [createTileRow(3, 8, 0)] }],
    ['50,001 tiles', 'tooManyTiles', { rows: [LAUNCH_ROW], finalSql: OVERSIZE_SQL }],
    ['Terrain-RGB', 'terrainEncoding', { metadata: { encoding: 'mapbox' }, rows: [LAUNCH_ROW] }],
    [
      'terrain up to zoom 9',
      'terrainTooCoarse',
      { metadata: { encoding: 'terrarium' }, rows: [createTileRow(9, 272, 332)] },
    ],
  ])('for a package with %s', async (_, code, contents) => {
    expect(await describeRefusal(await buildMbtiles(contents))).toEqual(createCleanRefusal(code));
  });

  test('for a file that was copied halfway', async () => {
    const { bytes } = await exportFromOtherPhone();

    expect(await describeRefusal(bytes.slice(0, bytes.length / 2))).toEqual(
      createCleanRefusal('damagedPackage'),
    );
  });

  test('when storage is short', async () => {
    services.platform.disk.setFreeBytes(1000);

    expect(await describeRefusal(await buildMbtiles({ rows: [LAUNCH_ROW] }))).toEqual(
      createCleanRefusal('storageShort'),
    );
  });
});
