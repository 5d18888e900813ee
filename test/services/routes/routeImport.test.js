import { createTestServices } from '../../support/createTestServices';
import { createPointAt } from '../../support/routes';

test('reports the name, point count and distance of an imported route', async () => {
  const { routeImport, settings } = await createTestServices();
  const points = [createPointAt(0), createPointAt(3000)];

  const [{ summary }] = await routeImport.importRoutes([{ name: 'Valley', points }]);

  expect(settings.getTranslator()(summary.key, summary.values)).toBe(
    'Route “Valley”: 2 points, 3.0\u00A0km',
  );
});

test('names the cause when a file has only one point', async () => {
  const { routeImport } = await createTestServices();

  await expect(
    routeImport.importRoutes([{ name: 'Summit', points: [createPointAt(0)] }]),
  ).rejects.toMatchObject({ code: 'routes.import.tooFewPoints' });
});

test('stores no route when a later one cannot be written', async () => {
  const { routeImport, routeRepository } = await createTestServices();
  const routes = [
    { name: 'Valid', points: [createPointAt(0), createPointAt(3000)] },
    { name: 'Out of range', points: [createPointAt(0), { lat: 95, lon: 11 }] },
  ];

  await expect(routeImport.importRoutes(routes)).rejects.toThrow('CHECK constraint');

  expect(await routeRepository.listRoutes()).toEqual([]);
});
