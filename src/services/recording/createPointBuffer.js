import { MILLIS_PER_MINUTE } from '../../config/units';

// Without terrain data, a flight can be told from a drive only after some minutes.
const BUFFER_MILLIS = 20 * MILLIS_PER_MINUTE;

/** The latest points from before a recording, with which it can begin. */
export function createPointBuffer() {
  let points = [];
  return {
    addPoints(newPoints) {
      for (const point of newPoints) {
        // After the clock was set back, the earlier points belong to another timeline.
        points = points.at(-1)?.t > point.t ? [] : points;
        points.push(point);
        while (point.t - points[0].t > BUFFER_MILLIS) {
          points.shift();
        }
      }
    },

    /** Empties the buffer and returns its points from fromTime on. */
    takePoints: (fromTime) => points.splice(0).filter((point) => point.t >= fromTime),
  };
}
