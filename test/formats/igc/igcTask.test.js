import IGCParser from 'igc-parser';
import { buildFlightIgc } from '../../../src/formats/igc/buildIgc';
import { createFilePoints } from '../../support/flightTracks';

const TAKEOFF = { name: 'D01', lat: 47.305, lon: 11.377, role: null };
const COURSE = [
  { name: 'B12', lat: 47.325, lon: 11.5, role: 'start' },
  { name: 'B31', lat: 47.45, lon: 11.75, role: 'ess' },
  { name: 'A02', lat: 47.3, lon: 11.55, role: null },
];

async function parseTask(points) {
  const text = await buildFlightIgc({ task: { name: 'Task 3', points } }, createFilePoints());
  return IGCParser.parse(text).task;
}

test('declares the takeoff, the course and a landing', async () => {
  expect(await parseTask([TAKEOFF, ...COURSE])).toMatchObject({
    comment: 'Task 3',
    numTurnpoints: 1,
    points: [
      { name: 'D01', latitude: expect.closeTo(47.305, 4) },
      { name: 'B12' },
      { name: 'B31', longitude: expect.closeTo(11.75, 4) },
      { name: 'A02' },
      { name: 'LANDING' },
    ],
  });
});

test('a task that begins at its start has a takeoff without a position', async () => {
  expect((await parseTask(COURSE)).points.slice(0, 2)).toMatchObject([
    { name: 'TAKEOFF', latitude: 0 },
    { name: 'B12' },
  ]);
});
