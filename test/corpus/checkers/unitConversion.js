import { UNIT_SIZES } from '../../../src/config/units';
import { assertClose } from '../assertions';

// The expected values have three decimals.
const TOLERANCE = 0.0005;

export function acceptsEntry({ file }) {
  return file.endsWith('/unit-conversion.json');
}

export function checkEntry({ text, expected }) {
  const { speedMs, distanceM, altitudeM, varioMs } = JSON.parse(text);
  const actual = {
    speedKmh: speedMs / UNIT_SIZES.kmh,
    speedMph: speedMs / UNIT_SIZES.mph,
    speedKn: speedMs / UNIT_SIZES.kn,
    distanceMi: distanceM / UNIT_SIZES.mi,
    distanceNm: distanceM / UNIT_SIZES.nm,
    altitudeFt: altitudeM / UNIT_SIZES.ft,
    varioFtMin: varioMs / UNIT_SIZES.fpm,
  };
  Object.keys(expected).forEach((name) =>
    assertClose(name, actual[name], expected[name], TOLERANCE),
  );
}
