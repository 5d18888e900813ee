import { range } from 'd3-array';
import { placeFloorLabels } from '../../../src/domain/airspace/floorLabels';
import { projectToPlane } from '../../../src/domain/geo/localPlane';
import { buildBoxText, createIndex, createPosition } from '../../support/airspace';

const PILOT = createPosition(0);

// A label then lies 360 m inside an edge, 550 m from the pilot and 800 m from any other label.
const METERS_PER_POINT = 10;

/** Returns `{ floor, x, y }` of each label among `boxes`; see `buildBoxText`. */
function placeLabels(boxes) {
  const { airspaces } = createIndex(boxes.map(buildBoxText).join(''));
  return placeFloorLabels(airspaces, PILOT, METERS_PER_POINT).map((label) => ({
    floor: label.airspace.floor,
    ...projectToPlane(PILOT, label),
  }));
}

const listFloors = (boxes) => placeLabels(boxes).map(({ floor }) => floor);
const expectOffsets = (x, y) => ({ x: expect.closeTo(x, -1), y: expect.closeTo(y, -1) });

test.each([
  ['ahead of the pilot', 1000, 1360],
  ['around the pilot', -1000, -640],
])('the label of an airspace %s lies inside the nearest edge', (_description, westM, expectedX) => {
  expect(placeLabels([{ westM }])).toMatchObject([expectOffsets(expectedX, 0)]);
});

test("a label moves along the edge to keep clear of the pilot's arrow", () => {
  expect(placeLabels([{ westM: 100 }])).toMatchObject([expectOffsets(460, 850)]);
});

test('the labels of three airspaces with nearly the same edge keep apart', () => {
  const boxes = [1000, 1050, 1100].map((westM) => ({ westM }));

  expect(placeLabels(boxes)).toMatchObject([
    expectOffsets(1360, 0),
    expectOffsets(1410, 850),
    expectOffsets(1460, -850),
  ]);
});

test('of two airspaces at about the same distance, the lower floor is placed first', () => {
  const boxes = [
    { westM: 900, floor: 'FL100' },
    { westM: 1000, floor: 'FL65' },
  ];

  expect(listFloors(boxes)).toEqual(['FL65', 'FL100']);
});

test('a near airspace is placed before a distant one with a lower floor', () => {
  const boxes = [
    { westM: 2500, floor: 'FL65' },
    { westM: 1000, floor: 'FL100' },
  ];

  expect(listFloors(boxes)).toEqual(['FL100', 'FL65']);
});

test.each([
  ['off the screen', { westM: 4000 }],
  ['whose edges are all off the screen', { westM: -5000 }],
  ['that is narrower than its label', { westM: 1000, eastM: 1200 }],
])('an airspace %s has no label', (_description, box) => {
  expect(placeLabels([box])).toEqual([]);
});

test('there are five labels at most', () => {
  const boxes = range(3).flatMap(() => [{ westM: 1000 }, { westM: -11_000 }]);

  expect(placeLabels(boxes)).toHaveLength(5);
});
