import { extent } from 'd3-array';
import { scaleLinear } from 'd3-scale';

const AXIS_MARGINS = { top: 10, right: 10, bottom: 20, left: 40 };
const LINE_MARGINS = { top: 2, right: 2, bottom: 0, left: 0 };

// Without a minimum, the GPS noise of a level track would fill the graph.
const MIN_ALTITUDE_SPAN_M = 100;
const ALTITUDE_PADDING_FRACTION = 0.08;

/** Returns `timeScale` and `altitudeScale`, from epoch milliseconds and meters to points. */
export function createGraphScales({ timeRange, altitudesM, width, height, hasAxes }) {
  const margins = hasAxes ? AXIS_MARGINS : LINE_MARGINS;
  const [lowestM = 0, highestM = 0] = extent(altitudesM);
  const spanM = Math.max(highestM - lowestM, MIN_ALTITUDE_SPAN_M);
  const paddingM = spanM * ALTITUDE_PADDING_FRACTION;
  return {
    timeScale: scaleLinear()
      .domain(timeRange)
      .range([margins.left, width - margins.right])
      .clamp(true),
    altitudeScale: scaleLinear()
      .domain([lowestM - paddingM, lowestM + spanM + paddingM])
      .range([height - margins.bottom, margins.top]),
  };
}
