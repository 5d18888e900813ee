import fc from 'fast-check';
import { analyzeFlightInSteps } from '../../../src/domain/soaring/flightAnalysis';
import { runSteps } from '../../../src/utils/runSteps';
import { CIRCLE, GLIDE, simulateManeuvers, STAND } from '../../simulator/simulateManeuvers';
import { hasOnlyFiniteNumbers, replaySoaringStates } from '../../support/soaring';

const POINTS = simulateManeuvers([
  [STAND, 10],
  [GLIDE, 30],
  [CIRCLE, 70],
  [GLIDE, 40],
  [STAND, 40],
]);
const NULLABLE_FIELDS = ['gpsAltM', 'pressureHpa', 'speedMs', 'headingDeg', 'varioMs'];
const RUN_OPTIONS = { seed: 1, numRuns: 100 };

const FAULT_ARBITRARY = fc.record({
  startIndex: fc.nat(POINTS.length),
  pointCount: fc.nat(100),
  isDropout: fc.boolean(),
  nullFields: fc.subarray(NULLABLE_FIELDS),
});

function applyFault(points, { startIndex, pointCount, isDropout, nullFields }) {
  const nullValues = Object.fromEntries(nullFields.map((field) => [field, null]));
  return points.flatMap((point, index) => {
    if (index < startIndex || index >= startIndex + pointCount) {
      return [point];
    }
    return isDropout ? [] : [{ ...point, ...nullValues }];
  });
}

test.each([
  ['an instrument', (points) => replaySoaringStates(points).map(({ motion, ...values }) => values)],
  ['the analysis', (points) => runSteps(analyzeFlightInSteps(points))],
])(
  'dropouts and missing values never give %s a number that is not finite',
  (_name, calculateValues) => {
    fc.assert(
      fc.property(fc.array(FAULT_ARBITRARY, { maxLength: 4 }), (faults) => {
        const points = faults.reduce(applyFault, POINTS);

        expect(hasOnlyFiniteNumbers(calculateValues(points))).toBe(true);
      }),
      RUN_OPTIONS,
    );
  },
);
