import { MILLIS_PER_MINUTE, MILLIS_PER_SECOND } from '../../config/units';
import { calculateDistance, calculatePathLength } from '../geo/sphere';
import { MIN_GROUND_TIME_MILLIS } from '../soaring/airbornePeriods';
import {
  exceedsGlide,
  isGroundVehicle,
  isTooFastForGlider,
  measureHeightLoss,
} from '../soaring/groundVehicle';
import { selectTimeRange } from './trackSamples';

const MAX_STOP_SPEED_MS = 2;
const MIN_GLIDE_HEIGHT_LOSS_M = 50;

// Less is a run, ground handling or GPS noise.
const MIN_DRIVE_LENGTH_M = 1000;

// A dropout or a restart of the app in the air. A longer gap has room for a landing and a new launch.
const MAX_FLIGHT_GAP_MILLIS = 30 * MILLIS_PER_MINUTE;

// The recorder stores no point while the pilot stands, so a top landing is a gap that ends where it began.
const MIN_GAP_DISPLACEMENT_M = 150;

// The time from the edge of a gap to the first motion that the detector reports.
const MAX_DETECTION_DELAY_MILLIS = 30_000;

function getTimeRange(samples) {
  return { startTime: samples[0].t, endTime: samples.at(-1).t };
}

/** Returns the runs of at least two samples between stops, which in the air are moments of hovering. */
function splitAtStops(samples) {
  const runs = [[samples[0]]];
  samples.slice(1).forEach((sample, previousIndex) => {
    const previous = samples[previousIndex];
    const maxStepM = (MAX_STOP_SPEED_MS * (sample.t - previous.t)) / MILLIS_PER_SECOND;
    if (calculateDistance(previous, sample) < maxStepM) {
      runs.push([]);
    }
    runs.at(-1).push(sample);
  });
  return runs.filter((run) => run.length >= 2);
}

/** True for a run that has a thermal, or that descends as a glider does. */
function isCertainFlight(run, { thermals }, transport) {
  const { startTime, endTime } = getTimeRange(run);
  const hasThermal = thermals.some(
    (thermal) =>
      thermal.startTime <= endTime && thermal.startTime + thermal.durationMillis >= startTime,
  );
  const isGlide = () =>
    measureHeightLoss(run) >= MIN_GLIDE_HEIGHT_LOSS_M &&
    !exceedsGlide(run, transport) &&
    !isGroundVehicle(run, transport);
  return hasThermal || isGlide();
}

function isPossibleRide(samples, transport) {
  return isGroundVehicle(samples, transport) || exceedsGlide(samples, transport);
}

/**
 * Returns the flight of a period, without a drive that only a short stop separates from it. Such a
 * stop is usually hovering in ridge lift, so only speed proves the drive.
 */
function splitFlightPeriod(period, runs, transport) {
  const isFlight = (run) => isCertainFlight(run, period, transport);
  const firstIndex = runs.findIndex(isFlight);
  const lastIndex = runs.findLastIndex(isFlight);
  const isDrive = (samples) =>
    calculatePathLength(samples) >= MIN_DRIVE_LENGTH_M && isTooFastForGlider(samples, transport);
  const before = runs.slice(0, firstIndex).flat();
  const after = runs.slice(lastIndex + 1).flat();
  const drives = [before, after].filter(isDrive);
  return [
    ...drives.map((samples) => ({ kind: 'drive', ...getTimeRange(samples) })),
    {
      kind: 'flight',
      startTime: drives.includes(before) ? runs[firstIndex][0].t : period.startTime,
      endTime: drives.includes(after) ? runs[lastIndex].at(-1).t : period.endTime,
    },
  ];
}

/** Without a certain flight in the track, motion that a glider could have made counts as flight. */
function classifyUncertainPeriod({ startTime, endTime }, samples, transport, hasCertainFlight) {
  const isOnGround =
    samples.length >= 2 &&
    (hasCertainFlight ? isPossibleRide(samples, transport) : isGroundVehicle(samples, transport));
  if (!isOnGround) {
    return [{ kind: 'flight', startTime, endTime }];
  }
  const isDrive = calculatePathLength(samples) >= MIN_DRIVE_LENGTH_M;
  return isDrive ? [{ kind: 'drive', startTime, endTime }] : [];
}

/** True if nothing between two flights shows the pilot on the ground. */
function isSameFlight(flight, nextFlight, { points, periods, drives }) {
  const between = { startTime: flight.endTime, endTime: nextFlight.startTime };
  const durationMillis = between.endTime - between.startTime;
  if (durationMillis < MIN_GROUND_TIME_MILLIS || durationMillis > MAX_FLIGHT_GAP_MILLIS) {
    return durationMillis < MIN_GROUND_TIME_MILLIS;
  }
  const pointsBetween = selectTimeRange(points, between);
  const isMoving = ({ t }) =>
    periods.some(
      ({ startTime, endTime }) => t >= startTime - MAX_DETECTION_DELAY_MILLIS && t <= endTime,
    );
  const isLongDriveBetween = ({ startTime, endTime }) =>
    startTime >= between.startTime &&
    endTime <= between.endTime &&
    endTime - startTime >= MIN_GROUND_TIME_MILLIS;
  return (
    calculateDistance(pointsBetween[0], pointsBetween.at(-1)) >= MIN_GAP_DISPLACEMENT_M &&
    pointsBetween.every(isMoving) &&
    !drives.some(isLongDriveBetween)
  );
}

function joinFlightsAcrossGaps(flights, context) {
  const joinedFlights = [];
  for (const flight of flights) {
    const previous = joinedFlights.at(-1);
    if (previous && isSameFlight(previous, flight, context)) {
      previous.endTime = flight.endTime;
    } else {
      joinedFlights.push({ ...flight });
    }
  }
  return joinedFlights;
}

/**
 * Decides which of the moving `periods` are flights and which are drives. Returns `{ kind,
 * startTime, endTime }` with the flights last: a flight across a gap can cover a supposed drive.
 */
export function findVehicleLegs({ points, samples, periods }, transport) {
  const candidates = periods.map((period) => {
    const periodSamples = selectTimeRange(samples, period);
    const runs = splitAtStops(periodSamples);
    const isCertain = runs.some((run) => isCertainFlight(run, period, transport));
    return { period, periodSamples, runs, isCertain };
  });
  const hasCertainFlight = candidates.some(({ isCertain }) => isCertain);
  const legs = candidates.flatMap(({ period, periodSamples, runs, isCertain }) =>
    isCertain
      ? splitFlightPeriod(period, runs, transport)
      : classifyUncertainPeriod(period, periodSamples, transport, hasCertainFlight),
  );
  const flights = legs.filter((leg) => leg.kind === 'flight');
  const drives = legs.filter((leg) => leg.kind === 'drive');
  return [...drives, ...joinFlightsAcrossGaps(flights, { points, periods, drives })];
}
