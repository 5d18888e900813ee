import {
  createPreflightArea,
  selectPreflightAreas,
  updateAreaCenter,
} from '../../../src/domain/preflight/preflightArea';

// 15 km is 0.1349° of latitude, and twice that in longitude at 60°.
test('the box of a position extends 15 km each way', () => {
  expect(createPreflightArea([{ lat: 60, lon: 10 }]).bbox).toEqual(
    [9.7302, 59.8651, 10.2698, 60.1349].map((degrees) => expect.closeTo(degrees, 3)),
  );
});

test('the box of a route across the antimeridian stays narrow', () => {
  const [west, , east] = createPreflightArea([
    { lat: 0, lon: 179.5 },
    { lat: 0, lon: -179.5 },
  ]).bbox;

  expect(east - west).toBeCloseTo(1.2698, 3);
});

test('the positions reach 15 km beside the middle of a long leg', () => {
  const { positions } = createPreflightArea([
    { lat: 0, lon: 0 },
    { lat: 0, lon: 2 },
  ]);

  expect(positions).toContainEqual({ lat: expect.closeTo(0.1349, 3), lon: expect.closeTo(1, 1) });
});

test('a route of 5,000 points has fewer than 1,000 positions', () => {
  const points = Array.from({ length: 5000 }, (_, index) => ({ lat: 47, lon: index / 100 }));

  expect(createPreflightArea(points).positions.length).toBeLessThan(1000);
});

describe('with an active route', () => {
  const route = {
    points: [
      { lat: 47, lon: 11 },
      { lat: 47, lon: 11.2 },
    ],
  };

  test('a pilot 170 km away has an area of their own', () => {
    const position = { lat: 48.53, lon: 11 };

    expect(selectPreflightAreas(position, route)).toMatchObject({
      area: { route: null, pathPositions: [position] },
      distantArea: { route, distanceM: expect.closeTo(170_000, -3) },
    });
  });

  test('a pilot 17 km away extends the area of the route', () => {
    const { area } = selectPreflightAreas({ lat: 47.15, lon: 11 }, route);

    expect(area.bbox[3]).toBeCloseTo(47.2849, 3);
  });
});

describe('the center of the area', () => {
  const center = { lat: 47, lon: 11 };

  test.each([null, { lat: 47.008, lon: 11 }])('stays with the fix %j', (fix) => {
    expect(updateAreaCenter(center, fix)).toBe(center);
  });

  test('moves to a fix that is over 1 km away', () => {
    expect(updateAreaCenter(center, { lat: 47.01, lon: 11 })).toEqual({ lat: 47.01, lon: 11 });
  });
});
