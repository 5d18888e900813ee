import { sort } from 'd3-array';
import { calculateSolarDays } from '../geo/solarTime';
import { projectToPlane } from '../geo/localPlane';

// Pilots enter the thermal of one source within about this distance.
const SPOT_RADIUS_M = 400;

// A slope that works at 11:00 is in shade at 15:00. At any other time a thermal keeps a little weight.
const TIME_DEVIATION_HOURS = 1.5;
const MIN_TIME_WEIGHT = 0.1;

// One exceptional climb must not outweigh a reliable source.
const MAX_CLIMB_WEIGHT_MS = 4;

const THERMALS_PER_STEP = 100;
const CELL_OFFSETS = [-1, 0, 1];

function calculateTimeWeight({ startTime, lon }, time) {
  const differenceDays = calculateSolarDays(time, lon) - calculateSolarDays(startTime, lon);
  const differenceHours = 24 * (differenceDays - Math.round(differenceDays));
  return Math.max(MIN_TIME_WEIGHT, Math.exp(-0.5 * (differenceHours / TIME_DEVIATION_HOURS) ** 2));
}

function getCellKey({ x, y }, offsetX = 0, offsetY = 0) {
  return `${Math.floor(x / SPOT_RADIUS_M) + offsetX}/${Math.floor(y / SPOT_RADIUS_M) + offsetY}`;
}

function findSpot(spotsByCell, point) {
  for (const offsetX of CELL_OFFSETS) {
    for (const offsetY of CELL_OFFSETS) {
      const spot = spotsByCell
        .get(getCellKey(point, offsetX, offsetY))
        ?.find(({ x, y }) => Math.hypot(x - point.x, y - point.y) <= SPOT_RADIUS_M);
      if (spot) {
        return spot;
      }
    }
  }
  return null;
}

/**
 * A generator for `runSteps` that merges thermals by where they began. It returns the maxCount spots
 * `{ lat, lon, thermalCount, averageClimbMs, weight }` of the most weight, which is the sum of their
 * climb rates at about the hour of `time`, or at any hour if that is null. A spot is at its first
 * thermal, so pass the strongest first.
 */
export function* mergeThermalsInSteps(thermals, { time, maxCount }) {
  const spots = [];
  const spotsByCell = new Map();
  for (const [index, thermal] of thermals.entries()) {
    const { lat, lon, averageClimbMs } = thermal;
    const point = projectToPlane(thermals[0], thermal);
    let spot = findSpot(spotsByCell, point);
    if (spot === null) {
      spot = { ...point, lat, lon, thermalCount: 0, averageClimbMs: 0, weight: 0 };
      spots.push(spot);
      spotsByCell.set(getCellKey(point), [...(spotsByCell.get(getCellKey(point)) ?? []), spot]);
    }
    const timeWeight = time === null ? 1 : calculateTimeWeight(thermal, time);
    spot.thermalCount += 1;
    spot.averageClimbMs += (averageClimbMs - spot.averageClimbMs) / spot.thermalCount;
    spot.weight += Math.min(averageClimbMs, MAX_CLIMB_WEIGHT_MS) * timeWeight;
    if (index % THERMALS_PER_STEP === 0) {
      yield;
    }
  }
  return sort(spots, ({ weight }) => -weight)
    .slice(0, maxCount)
    .map(({ x, y, ...spot }) => spot);
}
