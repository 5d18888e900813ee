import { range } from 'd3-array';
import { scoreFlight } from '../../../src/domain/scoring/scoreFlight';
import { createLiveScorer } from '../../../src/domain/xc/createLiveScorer';
import { createScoreTimeline } from '../../../src/domain/xc/scoreTimeline';
import { runSteps } from '../../../src/utils/runSteps';
import { simulateFlight } from '../../simulator/simulateFlight';
import { buildCourseTrack } from '../../support/xc';

function addInBatches(points) {
  const scorer = createLiveScorer();
  range(0, points.length, 20).forEach((index) =>
    runSteps(scorer.addPoints(points.slice(index, index + 20))),
  );
  return scorer;
}

test.each([
  [
    'free',
    [
      [0, 0],
      [30, 0],
      [60, 40],
    ],
    80,
  ],
  [
    'fai',
    [
      [0, 0],
      [30, 0],
      [15, 25.98],
      [7.5, 12.99],
    ],
    105,
  ],
  [
    'closedFai',
    [
      [0, 0],
      [30, 0],
      [15, 25.98],
      [0, 0],
    ],
    144,
  ],
  [
    'closedFlat',
    [
      [0, 0],
      [40, 0],
      [40, 9],
      [0, 0],
    ],
    126,
  ],
])('scores a %s course', (type, cornersKm, expectedScore) => {
  const score = addInBatches(buildCourseTrack(cornersKm, 50)).getScore();

  expect(score).toMatchObject({ type, score: expect.closeTo(expectedScore, 0) });
});

test('stays within 0.5% of the full search on a flight with thermals', () => {
  const { points } = simulateFlight({ durationS: 3600 });

  const { score } = addInBatches(points).getScore();

  expect(score / scoreFlight(points).score).toBeCloseTo(1, 2);
});

test('finds an FAI triangle whose corners leave only a few meters to spare', () => {
  // The two short sides have 28.02% each.
  const points = buildCourseTrack(
    [
      [0, 0],
      [10, 0],
      [5, 3.95],
      [0, 0],
    ],
    5,
  );

  expect(addInBatches(points).getScore().type).toBe('closedFai');
});

test('has no score for a track that does not move', () => {
  const [point] = buildCourseTrack([[0, 0]]);

  expect(addInBatches(new Array(1200).fill(point)).getScore()).toBeNull();
});

describe('the timeline of a recorded flight', () => {
  const points = buildCourseTrack([
    [0, 0],
    [20, 0],
  ]);
  const legs = [
    { kind: 'drive', startTime: points[0].t, endTime: points[100].t },
    { kind: 'flight', startTime: points[100].t, endTime: points.at(-1).t },
  ];

  test.each([
    ['nothing before the launch', 50, undefined],
    ['the distance flown so far', 150, expect.closeTo(5)],
    ['the whole flight at its end', 200, expect.closeTo(10)],
  ])('gives %s', (_title, index, expectedScore) => {
    const timeline = createScoreTimeline(points, legs);

    runSteps(timeline.buildEntries());

    expect(timeline.getScore(points[index].t)?.score).toEqual(expectedScore);
  });
});
