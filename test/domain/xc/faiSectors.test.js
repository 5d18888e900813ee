import { cross, max, mean, min, range } from 'd3-array';
import { Geodesic } from 'geographiclib-geodesic';
import { listFaiSectors } from '../../../src/domain/xc/faiSectors';
import { isInPolygon } from '../../support/polygons';
import { locateKm } from '../../support/xc';

const FROM = locateKm([0, 0]);
const TO = locateKm([60, 25]);

const measureGeodesic = (from, to) =>
  Geodesic.WGS84.Inverse(from.lat, from.lon, to.lat, to.lon).s12;

function measureShortestShare(corner) {
  const sidesM = [
    measureGeodesic(FROM, TO),
    measureGeodesic(FROM, corner),
    measureGeodesic(TO, corner),
  ];
  return Math.min(...sidesM) / (sidesM[0] + sidesM[1] + sidesM[2]);
}

/** Returns the shortest side's share for the points of a grid that are, or are not, in a sector. */
function listGridShares(isInside) {
  const polygons = listFaiSectors(FROM, TO).map((outline) =>
    outline.map(({ lat, lon }) => [lat, lon]),
  );
  return cross(range(-90, 150, 4), range(-100, 130, 4))
    .map(locateKm)
    .filter(
      ({ lat, lon }) => polygons.some((polygon) => isInPolygon(polygon, [lat, lon])) === isInside,
    )
    .map(measureShortestShare);
}

test('every point inside a sector makes an FAI triangle', () => {
  expect(min(listGridShares(true))).toBeCloseTo(0.28, 3);
});

test('no point outside the sectors does', () => {
  expect(max(listGridShares(false))).toBeCloseTo(0.28, 3);
});

test("gives only the sector on a corner's side", () => {
  const sectors = listFaiSectors(FROM, TO, locateKm([30, -5]));

  expect(sectors.map((outline) => mean(outline, ({ lat }) => lat) < FROM.lat)).toEqual([true]);
});

test('a leg of no length has no sectors', () => {
  expect(listFaiSectors(FROM, FROM)).toEqual([]);
});
