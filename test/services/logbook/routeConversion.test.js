import { createTestServices } from '../../support/createTestServices';
import { createFilePoints } from '../../support/flightTracks';

test('converts a straight flight to its two ends, without the flown altitudes', async () => {
  const { flightRepository, routeConversion, routeRepository } = await createTestServices();
  const points = createFilePoints();
  const flight = { id: 'flight', name: 'North', transport: 'paraglider', points };
  await flightRepository.insertFlights([flight]);

  const { routeId } = await routeConversion.convertFlight(flight);

  expect(await routeRepository.getRoute(routeId)).toMatchObject({
    name: 'North',
    points: [points[0], points.at(-1)].map(({ lat, lon }) => ({ lat, lon, altM: null })),
  });
});
