import { normalizeBearing } from '../../src/domain/geo/angles';

// East of true north, as in the Alps.
const DECLINATION_DEG = 4;

export default {
  onSimulatorSample({ heading }, { truth, fix }) {
    const trueDeg = truth?.headingDeg ?? fix?.headingDeg ?? null;
    if (trueDeg !== null) {
      heading.emitHeading({
        magneticDeg: normalizeBearing(trueDeg - DECLINATION_DEG),
        trueDeg: normalizeBearing(trueDeg),
      });
    }
  },
};
