import { createTestServices } from '../support/createTestServices';
import { createLongRoute, createPointAt } from '../support/routes';

const ROUTE = {
  name: "Robert'); DROP TABLE routes;--",
  points: [createPointAt(0, 0, { name: '007', altM: 1900 }), createPointAt(3000)],
};

async function createStoredRoute(route = ROUTE) {
  const services = await createTestServices();
  return { ...services, routeId: await services.routeRepository.createRoute(route) };
}

test('returns a route as it was stored', async () => {
  const { routeRepository, routeId } = await createStoredRoute();

  expect(await routeRepository.getRoute(routeId)).toMatchObject(ROUTE);
});

test('stores 5,000 points in order', async () => {
  const route = createLongRoute(5000);
  const { routeRepository, routeId } = await createStoredRoute(route);

  expect((await routeRepository.getRoute(routeId)).points).toMatchObject(route.points);
});

test('lists the point count and the distance of the latest points', async () => {
  const { routeRepository, routeId } = await createStoredRoute();

  await routeRepository.updateRoute(routeId, {
    name: 'Out and return',
    points: [...ROUTE.points, createPointAt(0)],
  });

  expect(await routeRepository.listRoutes()).toMatchObject([
    { name: 'Out and return', pointCount: 3, distanceM: expect.closeTo(6000) },
  ]);
});

test('refuses a route with one point', async () => {
  const { routeRepository } = await createTestServices();

  await expect(
    routeRepository.createRoute({ name: 'Short', points: [createPointAt(0)] }),
  ).rejects.toThrow('points.length 1');
});

test('leaves a route unchanged when an update fails', async () => {
  const { routeRepository, routeId } = await createStoredRoute();
  const points = [createPointAt(0), { lat: 95, lon: 0 }];

  await expect(routeRepository.updateRoute(routeId, { name: 'Bad', points })).rejects.toThrow();

  expect(await routeRepository.getRoute(routeId)).toMatchObject(ROUTE);
});

test('keeps one route active and lists it first', async () => {
  const { routeRepository, routeId } = await createStoredRoute();
  const newerRouteId = await routeRepository.createRoute(ROUTE);
  await routeRepository.setActiveRoute(newerRouteId);

  await routeRepository.setActiveRoute(routeId);

  expect(await routeRepository.listRoutes()).toMatchObject([
    { id: routeId, isActive: true },
    { id: newerRouteId, isActive: false },
  ]);
});

test('deletes the points with their route', async () => {
  const { database, routeRepository, routeId } = await createStoredRoute();

  await routeRepository.deleteRoute(routeId);

  expect(await database.selectRows('SELECT * FROM routePoints')).toEqual([]);
});
