import { createTestServices } from '../../support/createTestServices';
import { createPointAt } from '../../support/routes';

test('reports the name, point count and distance of an imported route', async () => {
  const { routeImport, settings } = await createTestServices();
  const points = [createPointAt(0), createPointAt(3000)];

  const { summary } = await routeImport.importRoute({ name: 'Valley', points });

  expect(settings.getTranslator()(summary.key, summary.values)).toBe(
    'Route “Valley”: 2 points, 3.0\u00A0km',
  );
});

test('names the cause when a file has only one point', async () => {
  const { routeImport } = await createTestServices();

  await expect(
    routeImport.importRoute({ name: 'Summit', points: [createPointAt(0)] }),
  ).rejects.toMatchObject({ code: 'routes.import.tooFewPoints' });
});
