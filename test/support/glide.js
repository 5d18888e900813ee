import { buildGlideModel } from '../../src/domain/glide/glideModel';
import { projectToPlane, unprojectFromPlane } from '../../src/domain/geo/localPlane';
import {
  CELL_ZOOM,
  unprojectFromCells,
  WORLD_CELL_COUNT,
} from '../../src/domain/terrain/terrainCells';
import { buildTerrainTile } from '../../src/domain/terrain/terrainTile';
import { runSteps } from '../../src/utils/runSteps';

const TILE_ZOOM = 12;
const TILE_WIDTH = 128;
const TILE_CELL_COUNT = 2 ** (CELL_ZOOM - TILE_ZOOM);

const CENTER = { lat: 47, lon: 11 };

/** Loses 100 m per kilometer in calm air. */
const TEST_GLIDER = { trimSpeedMs: 10, glideRatio: 10 };

/** Returns the position x meters east and y meters north of the test scene's center. */
export function locatePosition(x, y) {
  return unprojectFromPlane(CENTER, { x, y });
}

/** Returns a terrain for the glide functions. getElevation(position) returns null for no data. */
export function createTerrainFromFunction(getElevation) {
  const tiles = new Map();

  function buildTile(x, y) {
    // A pixel's latitude depends only on its row, and its longitude on its column.
    const diagonal = Array.from({ length: TILE_WIDTH }, (_, index) => {
      const offset = (index + 0.5) / TILE_WIDTH;
      return unprojectFromCells({
        x: (x + offset) * TILE_CELL_COUNT,
        y: (y + offset) * TILE_CELL_COUNT,
      });
    });
    const elevationsM = new Float32Array(TILE_WIDTH ** 2);
    diagonal.forEach(({ lat }, row) =>
      elevationsM.set(
        diagonal.map(({ lon }) => getElevation({ lat, lon }) ?? NaN),
        row * TILE_WIDTH,
      ),
    );
    return runSteps(buildTerrainTile({ z: TILE_ZOOM, x, y }, { width: TILE_WIDTH, elevationsM }));
  }

  return {
    getTile(cellX, cellY) {
      const x = Math.floor(((cellX + WORLD_CELL_COUNT) % WORLD_CELL_COUNT) / TILE_CELL_COUNT);
      const y = Math.floor(cellY / TILE_CELL_COUNT);
      const key = x * WORLD_CELL_COUNT + y;
      if (!tiles.has(key)) {
        tiles.set(key, buildTile(x, y));
      }
      return tiles.get(key);
    },
  };
}

/** Returns a terrain of one tile for the whole world, which takes no time to build. */
export function createFlatTerrain(elevationM) {
  const pixels = { width: 1, elevationsM: Float32Array.of(elevationM) };
  const tile = runSteps(buildTerrainTile({ z: 0, x: 0, y: 0 }, pixels));
  return { getTile: () => tile };
}

/**
 * Returns a `glide` that starts over the scene's center. getElevation receives `{ x, y }` in meters
 * from there; without it there is no terrain.
 */
export function createGlide({ altitudeM, getElevation, winds, glider = TEST_GLIDER }) {
  return {
    model: buildGlideModel(glider, { winds }),
    origin: { ...CENTER, altitudeM },
    terrain: getElevation
      ? createTerrainFromFunction((position) => getElevation(projectToPlane(CENTER, position)))
      : null,
    reach: null,
  };
}
