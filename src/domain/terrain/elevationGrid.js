import UPNG from 'upng-js';
import { DEPRESSIONS } from '../../config/depressions';
import { clampNumber } from '../../utils/clampNumber';
import { containsPosition } from '../geo/bbox';

const TERRARIUM_OFFSET_M = 32768;

// A value outside the range of the Earth's relief marks missing data.
const MIN_ELEVATION_M = -11_000;
const MAX_ELEVATION_M = 9000;

/** Decodes a Terrarium PNG to `{ width, height, elevationsM }`, with NaN where it has no data. */
export function decodeTerrariumTile(bytes) {
  const image = UPNG.decode(bytes);
  const pixels = new Uint8Array(UPNG.toRGBA8(image)[0]);
  const elevationsM = new Float32Array(image.width * image.height);
  for (let index = 0; index < elevationsM.length; index += 1) {
    const offset = index * 4;
    const elevationM =
      pixels[offset] * 256 + pixels[offset + 1] + pixels[offset + 2] / 256 - TERRARIUM_OFFSET_M;
    const hasData =
      pixels[offset + 3] > 0 && elevationM >= MIN_ELEVATION_M && elevationM <= MAX_ELEVATION_M;
    elevationsM[index] = hasData ? elevationM : NaN;
  }
  return { width: image.width, height: image.height, elevationsM };
}

/** Interpolates between the four nearest pixel centers. Returns null next to missing data. */
export function sampleElevation({ width, height, elevationsM }, { xFraction, yFraction }) {
  const x = clampNumber(xFraction * width - 0.5, 0, width - 1);
  const y = clampNumber(yFraction * height - 0.5, 0, height - 1);

  function sampleRow(rowIndex) {
    const leftM = elevationsM[rowIndex * width + Math.floor(x)];
    const rightM = elevationsM[rowIndex * width + Math.ceil(x)];
    return leftM + (rightM - leftM) * (x % 1);
  }

  const topM = sampleRow(Math.floor(y));
  const elevationM = topM + (sampleRow(Math.ceil(y)) - topM) * (y % 1);
  return Number.isNaN(elevationM) ? null : elevationM;
}

/** The tiles hold the sea floor, which would overstate the height above ground over water. */
export function clampToSurface(elevationM, position) {
  if (elevationM >= 0) {
    return elevationM;
  }
  const depression = DEPRESSIONS.find(({ bbox }) => containsPosition(bbox, position));
  return Math.max(elevationM, depression?.floorM ?? 0);
}
