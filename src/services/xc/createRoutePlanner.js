import { range, sort } from 'd3-array';
import { interpolatePosition } from '../../domain/airspace/outline';
import { calculateDistance } from '../../domain/geo/sphere';
import { calculateArrival } from '../../domain/glide/arrival';
import { buildGlideModel, calculateHeightLoss } from '../../domain/glide/glideModel';

const NEARBY_FIELD_COUNT = 20;
const FIELD_RELOAD_DISTANCE_M = 2000;

// Well under the width of a terrain tile, so that each tile under a glide is decoded.
const TERRAIN_STEP_M = 300;

/** Finds where along a planned route no landing field is in reach. */
export function createRoutePlanner({ platform, terrain, bookmarkRepository }) {
  async function canReachField(glide, { lat, lon, altM }) {
    const { model, origin } = glide;
    const field = { lat, lon, elevationM: altM };
    if (calculateHeightLoss(model, origin, field) > origin.altitudeM - (altM ?? 0)) {
      return false;
    }
    const stepCount = Math.ceil(calculateDistance(origin, field) / TERRAIN_STEP_M) || 1;
    await terrain.loadElevations(
      range(stepCount + 1).map((step) => interpolatePosition(origin, field, step / stepCount)),
    );
    return calculateArrival(glide, field)?.isReachable ?? false;
  }

  async function canReachAnyField(glide, fields) {
    for (const field of sort(fields, (other) => calculateDistance(glide.origin, other))) {
      if (await canReachField(glide, field)) {
        return true;
      }
    }
    return false;
  }

  return {
    /**
     * Resolves with the stretches `{ startM, endM }` of a profile's `samples` from which a straight
     * glide from altitudeM in calm air reaches no field. Each extends to the samples beside it.
     */
    async listFieldGaps(samples, { glider, altitudeM, signal }) {
      const model = buildGlideModel(glider);
      const gaps = [];
      let nearby = null;
      for (const [index, sample] of samples.entries()) {
        if (signal?.aborted) {
          break;
        }
        if (nearby === null || calculateDistance(nearby.center, sample) > FIELD_RELOAD_DISTANCE_M) {
          const fields = await bookmarkRepository.listNearestFields(sample, NEARBY_FIELD_COUNT);
          nearby = { center: sample, fields };
          await platform.clock.yieldToEventLoop();
        }
        const origin = { lat: sample.lat, lon: sample.lon, altitudeM };
        if (!(await canReachAnyField({ model, origin, terrain }, nearby.fields))) {
          const startM = (samples[index - 1] ?? sample).distanceM;
          const endM = (samples[index + 1] ?? sample).distanceM;
          const overlapsPrevious = gaps.at(-1)?.endM >= startM;
          gaps.push({ startM: overlapsPrevious ? gaps.pop().startM : startM, endM });
        }
      }
      return gaps;
    },
  };
}
