import { range } from 'd3-array';
import { createAirspaceIndex } from '../../../src/domain/airspace/airspaceIndex';
import { measureAreaCoverage } from '../../../src/domain/airspace/areaCoverage';
import { summarizeFile } from '../../../src/domain/airspace/summarizeFile';
import { buildBoxText, createIndex, createPosition } from '../../support/airspace';

/** Each of `files` has `boxes` (see `buildBoxText`). A position is its meters east of the launch. */
function measureCoverage(files, positionsM, pathPositionsM = []) {
  const airspaces = files.flatMap(({ boxes }, fileId) =>
    createIndex(boxes.map(buildBoxText).join('')).airspaces.map((airspace) => ({
      ...airspace,
      fileId,
    })),
  );
  const library = {
    files: files.map((file, id) => ({ id, categoryCounts: {}, isDamaged: false, ...file })),
    index: createAirspaceIndex(airspaces),
  };
  return measureAreaCoverage(library, {
    positions: positionsM.map((x) => createPosition(x)),
    pathPositions: pathPositionsM.map((x) => createPosition(x)),
  });
}

const HOME = { boxes: [{}], importedAt: 300, categoryCounts: { D: 1 } };
const NEIGHBOR = {
  boxes: [{ westM: 60_000 }],
  importedAt: 200,
  categoryCounts: { D: 1, ctr: 1 },
  isDamaged: true,
};

describe('a preflight area', () => {
  test('has the covered fraction of its positions', () => {
    expect(measureCoverage([HOME], [0, 5000, 9000, 60_000]).coveredFraction).toBe(0.75);
  });

  test.each([
    [[0, 5000], true],
    [[0, 60_000], false],
  ])('with the path %j has isPathCovered %s', (pathPositionsM, expected) => {
    expect(measureCoverage([HOME], [0], pathPositionsM).isPathCovered).toBe(expected);
  });

  test.each([
    [[0], false],
    [[0, -30_000], true],
  ])('at %j of a country has isNearBorder %s', (positionsM, expected) => {
    const country = { boxes: range(10).map((index) => ({ southM: -1000 * index })) };

    expect(measureCoverage([country], positionsM).isNearBorder).toBe(expected);
  });

  test.each([
    ['in one file', [0], { importedAt: 300, categories: ['D'], isDamaged: false }],
    ['in two files', [0, 60_000], { importedAt: 200, categories: ['D', 'ctr'], isDamaged: true }],
    ['outside all files', [-60_000], { importedAt: null, categories: [], isDamaged: false }],
  ])('%s is described by the files that cover it', (_description, positionsM, expected) => {
    expect(measureCoverage([HOME, NEIGHBOR], positionsM)).toMatchObject(expected);
  });

  test('between two countries is described by both files', () => {
    const createCountry = (westM, importedAt) => ({
      boxes: [-50_000, 40_000].map((southM) => ({ westM, southM })),
      importedAt,
    });

    const coverage = measureCoverage(
      [createCountry(-50_000, 300), createCountry(40_000, 200)],
      [0],
    );

    expect(coverage.importedAt).toBe(200);
  });
});

test('the bounding box of a long diagonal airspace does not cover a position 35 km from it', () => {
  const corners = [
    createPosition(-50_000, 0),
    createPosition(0, 50_000),
    createPosition(0, 51_000),
  ];
  const pointLines = corners.map(({ lat, lon }) => `DP ${lat.toFixed(7)} N ${lon.toFixed(7)} E\n`);

  const index = createIndex(`AC D\nAN AIRWAY\nAL GND\nAH UNL\n${pointLines.join('')}`);

  expect(index.getCoverage(createPosition(0))).toBe('none');
});

describe('the summary of a file', () => {
  const createGroup = (cls, type, airspaceCount, [west, south, east, north]) => ({
    cls,
    type,
    airspaceCount,
    incompleteCount: 1,
    west,
    south,
    east,
    north,
  });

  test('adds up its groups by category, and spans their bounds', () => {
    const groups = [
      createGroup('D', null, 5, [10, 46, 11, 47]),
      createGroup('D', 'TMA', 7, [9, 47, 10, 48]),
      createGroup('D', 'CTR', 2, [11, 45, 12, 46]),
    ];

    expect(summarizeFile(groups)).toEqual({
      airspaceCount: 14,
      incompleteCount: 3,
      categoryCounts: { D: 12, ctr: 2 },
      bbox: [9, 45, 12, 48],
    });
  });

  test('has no bounds without airspace', () => {
    expect(summarizeFile([]).bbox).toBeNull();
  });
});
