const { PNG } = require('pngjs');
const { clampNumber } = require('../../src/utils/clampNumber');
const {
  calculatePlaneElevation,
  LAKE_ELEVATION_M,
  sampleOctave,
  WORLD_WIDTH_M,
} = require('../scenery/terrain');

const TILE_SIZE = 256;
// One more row and column give the last pixels their slope.
const GRID_SIZE = TILE_SIZE + 1;
// Further out the valleys would shrink to a texture, so those maps show other terrain at this scale.
const MIN_DRAWN_ZOOM = 9;
const TERRARIUM_OFFSET_M = 32_768;
const TREE_LINE_M = 1750;
const CONTOUR_INTERVAL_M = 100;
const MAX_CONTOUR_RESOLUTION_M = 30;
const PNG_OPTIONS = { filterType: 1, deflateLevel: 1 };

const COLORS = {
  lake: [160, 200, 228],
  meadow: [238, 238, 216],
  forest: [200, 219, 178],
  rock: [238, 234, 226],
  shadow: [92, 104, 104],
  highlight: [255, 254, 244],
  contour: [158, 132, 96],
};

/** Moves `color` towards targetColor by `opacity`, in place. */
function blendColor(color, targetColor, opacity) {
  const ratio = clampNumber(opacity, 0, 1);
  for (let channel = 0; channel < 3; channel += 1) {
    color[channel] += (targetColor[channel] - color[channel]) * ratio;
  }
}

function calculateContourOpacity({ elevationM, eastSlope, southSlope, resolutionM }) {
  const level = Math.round(elevationM / CONTOUR_INTERVAL_M);
  const risePerPixelM = Math.sqrt(eastSlope ** 2 + southSlope ** 2) * resolutionM;
  const distancePixels = Math.abs(elevationM - level * CONTOUR_INTERVAL_M) / risePerPixelM;
  return (level % 5 === 0 ? 0.5 : 0.3) * (1 - distancePixels / 0.9);
}

function calculateBaseColor(pixel) {
  const { x, y, elevationM, eastSlope, southSlope, resolutionM } = pixel;
  const color = [0, 0, 0, 255];
  if (elevationM <= LAKE_ELEVATION_M) {
    blendColor(color, COLORS.lake, 1);
    return color;
  }
  const coverNoise =
    sampleOctave(x, y, 2100, resolutionM) +
    0.5 * sampleOctave(x, y, 640, resolutionM) +
    0.2 * sampleOctave(x, y, 190, resolutionM);
  const forestDepthM = Math.min(TREE_LINE_M - elevationM, elevationM - 760, 170) + 220 * coverNoise;
  // The light comes from the north-west.
  const illumination = (eastSlope + southSlope) / Math.sqrt(1 + eastSlope ** 2 + southSlope ** 2);

  blendColor(color, COLORS.meadow, 1);
  blendColor(color, COLORS.rock, (elevationM - TREE_LINE_M) / 400);
  blendColor(color, COLORS.forest, forestDepthM / (10 + resolutionM));
  blendColor(color, COLORS.shadow, -0.5 * illumination);
  blendColor(color, COLORS.highlight, 0.36 * illumination);
  if (resolutionM < MAX_CONTOUR_RESOLUTION_M) {
    blendColor(color, COLORS.contour, calculateContourOpacity(pixel));
  }
  return color;
}

function calculateTerrariumColor({ elevationM }) {
  const value = Math.round(elevationM) + TERRARIUM_OFFSET_M;
  return [value >> 8, value & 0xff, 0, 255];
}

const COLOR_FUNCTIONS = {
  base: calculateBaseColor,
  elevation: calculateTerrariumColor,
};

/** Returns a PNG of the generated terrain for the XYZ tile `{ kind, z, x, y }`. */
function renderTile(tile) {
  const calculateColor = COLOR_FUNCTIONS[tile.kind];
  const zoom = tile.kind === 'elevation' ? tile.z : Math.max(tile.z, MIN_DRAWN_ZOOM);
  const resolutionM = WORLD_WIDTH_M / 2 ** zoom / TILE_SIZE;
  const getX = (column) => (tile.x * TILE_SIZE + column + 0.5) * resolutionM;
  const getY = (row) => (tile.y * TILE_SIZE + row + 0.5) * resolutionM;
  const elevations = new Float64Array(GRID_SIZE ** 2).map((_, index) =>
    calculatePlaneElevation(
      getX(index % GRID_SIZE),
      getY(Math.floor(index / GRID_SIZE)),
      resolutionM,
    ),
  );
  const data = Buffer.alloc(TILE_SIZE ** 2 * 4);
  for (let row = 0; row < TILE_SIZE; row += 1) {
    for (let column = 0; column < TILE_SIZE; column += 1) {
      const index = row * GRID_SIZE + column;
      const elevationM = elevations[index];
      const color = calculateColor({
        x: getX(column),
        y: getY(row),
        elevationM,
        eastSlope: (elevations[index + 1] - elevationM) / resolutionM,
        southSlope: (elevations[index + GRID_SIZE] - elevationM) / resolutionM,
        resolutionM,
      });
      data.set(color, (row * TILE_SIZE + column) * 4);
    }
  }
  return PNG.sync.write({ width: TILE_SIZE, height: TILE_SIZE, data }, PNG_OPTIONS);
}

module.exports = { renderTile };
