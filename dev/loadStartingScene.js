import { minIndex } from 'd3-array';
import { listGridPositions, padBbox } from '../src/domain/geo/bbox';
import { calculateDestination } from '../src/domain/geo/sphere';
import { LAUNCH_POSITION } from '../test/support/fixes';
import maps from './features/maps';

// Invented fields near the simulated flight. The first is the target.
const FIELDS = [
  { name: 'Club field', bearingDeg: 150, distanceM: 3500 },
  { name: 'Mill meadow', bearingDeg: 85, distanceM: 7000 },
  { name: 'Old airstrip', bearingDeg: 245, distanceM: 6000 },
  { name: 'Forester’s lodge', bearingDeg: 15, distanceM: 9000 },
  { name: 'River bend', bearingDeg: 65, distanceM: 14_000 },
];
const SEARCH_DISTANCE_M = 1500;
const SEARCH_SIDE_COUNT = 9;

/** Moves a field to the lowest ground near it, so that it suits generated and real terrain alike. */
async function locateField(terrain, { name, bearingDeg, distanceM }) {
  const { lat, lon } = calculateDestination(LAUNCH_POSITION, bearingDeg, distanceM);
  const bbox = padBbox([lon, lat, lon, lat], SEARCH_DISTANCE_M);
  const positions = listGridPositions(bbox, SEARCH_SIDE_COUNT);
  const index = minIndex(await terrain.loadElevations(positions));
  return {
    name,
    kind: 'landing',
    description: '',
    photoNames: [],
    ...(positions[index] ?? { lat, lon }),
  };
}

/** Gives a new fake phone terrain, landing fields and a target, so that the glide computer shows. */
export async function loadStartingScene(services) {
  await maps.loadSampleData(services);
  const bookmarks = await Promise.all(FIELDS.map((field) => locateField(services.terrain, field)));
  const { bookmarkIds } = await services.bookmarkRepository.addToSet({
    name: 'Valley fields',
    bookmarks,
  });
  await services.goTo.setDestination({ ...bookmarks[0], bookmarkId: bookmarkIds[0] });
}
