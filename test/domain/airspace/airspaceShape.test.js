import { buildAirspaceShape } from '../../../src/domain/airspace/airspaceShape';
import { buildCircle } from '../../../src/domain/airspace/outlineShapes';
import { prepareAirspace } from '../../../src/domain/airspace/prepareAirspace';
import { runSteps } from '../../../src/utils/runSteps';
import { LAUNCH_POSITION } from '../../support/fixes';

const AIRSPACE = prepareAirspace({
  id: 7,
  cls: 'D',
  name: 'CIRCLE',
  floor: '1500m',
  ceiling: '3000m',
  polygon: buildCircle(LAUNCH_POSITION, 9000).map(({ lat, lon }) => [lat, lon]),
});

function buildFeatures(airspaces, zoomLevel) {
  return runSteps(buildAirspaceShape(airspaces, { bbox: [11, 47, 12, 48], zoomLevel })).features;
}

const countVertices = (features) =>
  features.flatMap(({ geometry }) => geometry.coordinates[0]).length;

test('a feature has the properties that the map colors by', () => {
  expect(buildFeatures([AIRSPACE], 10)[0].properties).toEqual({
    id: 7,
    category: 'D',
    floorM: 1500,
  });
});

test('a close view keeps every vertex', () => {
  expect(countVertices(buildFeatures([AIRSPACE], 14))).toBe(AIRSPACE.outline.ring.length);
});

test('a crowded view is simplified to 8,000 vertices', () => {
  expect(countVertices(buildFeatures(Array(100).fill(AIRSPACE), 14))).toBeLessThanOrEqual(8000);
});
