import { GLIDE, simulateManeuvers } from '../../simulator/simulateManeuvers';
import { createLiveContext, listLiveStates, listPointSamples } from '../../support/liveState';

const EN_B_GLIDE_RATIO = 8.6;

function measureGlideRatio(climbMs, context) {
  const points = simulateManeuvers([[{ ...GLIDE, climbMs }, 900]]);
  const { model } = listLiveStates(points.flatMap(listPointSamples), context).at(-1).glide;
  return model.airspeedMs / model.sinkMs;
}

describe("the day's glide", () => {
  test('worsens the model in sinking air', () => {
    expect(measureGlideRatio(-2)).toBeLessThan(7.5);
  });

  test('improves it by at most 15% of the sink, however long the pilot stays level', () => {
    expect(measureGlideRatio(0.1)).toBeCloseTo(EN_B_GLIDE_RATIO / 0.85);
  });

  test('ignores lift along a slope', () => {
    const context = createLiveContext({ getElevation: ({ gpsAltM }) => gpsAltM - 60 });

    expect(measureGlideRatio(0.1, context)).toBeCloseTo(EN_B_GLIDE_RATIO);
  });
});
