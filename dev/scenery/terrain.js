import { createNoise2D } from 'simplex-noise';
// The tile host loads this module without a bundler, so its import is a native ES module.
import { createRandom } from '../../test/simulator/random.mjs';

export const LAKE_ELEVATION_M = 600;

/** The width of the Web Mercator plane at the latitude of the launch. */
export const WORLD_WIDTH_M = 27_175_000;

// With this seed the launch lies at 1,900 m on a slope that faces south.
const TERRAIN_SEED = 125_733;
const REGION_WAVELENGTH_M = 400_000;
const BASIN_WAVELENGTH_M = 23_000;
const VALLEY_WAVELENGTH_M = 19_000;
const RIDGE_WAVELENGTHS_M = [8000, 3700, 1700, 800, 370];
const RIDGE_AMPLITUDE_RATIO = 0.43;

const sampleNoise = createNoise2D(createRandom(TERRAIN_SEED));

/** Returns noise in [-1, 1]. It fades to 0 where resolutionM is too coarse for wavelengthM. */
export function sampleOctave(x, y, wavelengthM, resolutionM) {
  const weight = Math.min(1, wavelengthM / resolutionM / 8 - 0.5);
  return weight <= 0 ? 0 : weight * sampleNoise(x / wavelengthM, y / wavelengthM);
}

/** Returns meters above sea level at `x` meters east and `y` meters south on the Mercator plane. */
export function calculatePlaneElevation(x, y, resolutionM = 1) {
  let ridgeHeightM = 0;
  let amplitudeM = 680;
  for (const wavelengthM of RIDGE_WAVELENGTHS_M) {
    const noise = sampleOctave(x, y, wavelengthM, resolutionM);
    ridgeHeightM += amplitudeM * (1 - Math.sqrt(noise * noise + 0.004));
    amplitudeM *= RIDGE_AMPLITUDE_RATIO;
  }
  // Valleys follow the zero line of the noise and run mostly from west to east.
  const valleyNoise =
    sampleOctave(x * 0.6, y, VALLEY_WAVELENGTH_M, resolutionM) +
    0.1 * sampleOctave(y, x, VALLEY_WAVELENGTH_M / 4, resolutionM) +
    0.4 * sampleOctave(x, y, REGION_WAVELENGTH_M, resolutionM);
  const relief = valleyNoise ** 2 / (valleyNoise ** 2 + 0.07);
  const floorM = 660 + 150 * sampleOctave(y, x, BASIN_WAVELENGTH_M, resolutionM);
  return Math.max(LAKE_ELEVATION_M, floorM + relief * (700 + ridgeHeightM));
}

/** Returns the elevation of the generated terrain in meters above sea level. */
export function calculateTerrainElevation({ lat, lon }) {
  const x = lon / 360 + 0.5;
  const y = 0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI);
  return calculatePlaneElevation(x * WORLD_WIDTH_M, y * WORLD_WIDTH_M);
}
