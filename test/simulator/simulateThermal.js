import { UNIT_SIZES } from '../../src/config/units';
import { normalizeBearing, RADIANS_PER_DEGREE } from '../../src/domain/geo/angles';
import { unprojectFromPlane } from '../../src/domain/geo/localPlane';
import { calculatePressure } from '../../src/domain/instruments/atmosphere';
import { TEST_START_TIME } from '../fakes/createFakeClock';
import { createFix, LAUNCH_POSITION } from '../support/fixes';
import { createRandom } from './random.mjs';

const STEPS_PER_SECOND = 10;
const STEP_S = 1 / STEPS_PER_SECOND;
const SINK_MS = 1.2;
const VELOCITY_SIGMA_MS = 0.3;
const PRESSURE_SIGMA_HPA = 0.03;

// Gauss–Markov processes. The turn rate is a fraction, positions are in m and the others in m/s.
const NOISE_PROCESSES = {
  airspeed: { sigma: 0.5, correlationTimeS: 5 },
  turnRate: { sigma: 0.1, correlationTimeS: 5 },
  positionX: { sigma: 3, correlationTimeS: 30 },
  positionY: { sigma: 3, correlationTimeS: 30 },
  gustX: { sigma: 0.5, correlationTimeS: 3 },
  gustY: { sigma: 0.5, correlationTimeS: 3 },
  gustZ: { sigma: 0.5, correlationTimeS: 2 },
};

function createDistributions(seed) {
  const getRandom = createRandom(seed);
  return {
    drawUniform: (min, max) => min + (max - min) * getRandom(),
    // The Box–Muller transform.
    drawNormal: (sigma) =>
      sigma * Math.sqrt(-2 * Math.log(1 - getRandom())) * Math.cos(2 * Math.PI * getRandom()),
  };
}

/** Without previousNoise, draws from the stationary distribution. */
function drawNoise(drawNormal, previousNoise = null) {
  const noise = {};
  for (const [name, { sigma, correlationTimeS }] of Object.entries(NOISE_PROCESSES)) {
    const correlation = previousNoise === null ? 0 : Math.exp(-STEP_S / correlationTimeS);
    const innovation = drawNormal(sigma * Math.sqrt(1 - correlation ** 2));
    noise[name] = correlation * (previousNoise?.[name] ?? 0) + innovation;
  }
  return noise;
}

function createVector(bearingRad, length) {
  return { x: length * Math.sin(bearingRad), y: length * Math.cos(bearingRad) };
}

function drawThermal(drawUniform) {
  const drawBearing = () => drawUniform(0, 2 * Math.PI);
  return {
    airspeedMs: drawUniform(9, 11),
    periodS: drawUniform(18, 28),
    wind: createVector(drawBearing(), drawUniform(5, 25) * UNIT_SIZES.kmh),
    core: createVector(drawBearing(), drawUniform(0, 50)),
    coreLiftMs: drawUniform(3, 6),
    radiusM: drawUniform(40, 80),
    turnDirection: Math.sign(drawUniform(-1, 1)),
    headingRad: drawBearing(),
  };
}

function measureSamples({ glider, velocity, noise, timeS }, drawNormal) {
  const t = TEST_START_TIME + timeS * 1000;
  const eastMs = velocity.x + drawNormal(VELOCITY_SIGMA_MS);
  const northMs = velocity.y + drawNormal(VELOCITY_SIGMA_MS);
  const position = { x: glider.x + noise.positionX, y: glider.y + noise.positionY };
  const fix = createFix({
    t,
    ...unprojectFromPlane(LAUNCH_POSITION, position),
    gpsAltM: glider.altitudeM,
    speedMs: Math.hypot(eastMs, northMs),
    headingDeg: normalizeBearing(Math.atan2(eastMs, northMs) / RADIANS_PER_DEGREE),
  });
  const pressureHpa = calculatePressure(glider.altitudeM) + drawNormal(PRESSURE_SIGMA_HPA);
  return [
    { type: 'pressure', source: 'phone', t, pressureHpa },
    { type: 'fix', stream: 'task', t, fix },
  ];
}

/**
 * Flies circleCount circles in a random Gaussian thermal, with turbulence and sensor noise. Returns
 * the 1 Hz `samples` for `updateFlightState`, the true `wind` velocity, and the final position of
 * the `core` in meters east and north of LAUNCH_POSITION.
 */
export function simulateThermal({ seed, circleCount }) {
  const { drawUniform, drawNormal } = createDistributions(seed);
  const thermal = drawThermal(drawUniform);
  const { airspeedMs, wind, core, turnDirection, headingRad } = thermal;
  const turnRateRadS = (turnDirection * 2 * Math.PI) / thermal.periodS;
  const glider = {
    ...createVector(headingRad - Math.PI / 2, airspeedMs / turnRateRadS),
    altitudeM: 2000,
    headingRad,
  };
  const samples = [];
  const stepCount = Math.floor(circleCount * thermal.periodS) * STEPS_PER_SECOND;
  let noise = drawNoise(drawNormal);
  for (let step = 1; step <= stepCount; step += 1) {
    noise = drawNoise(drawNormal, noise);
    glider.headingRad += turnRateRadS * (1 + noise.turnRate) * STEP_S;
    const air = createVector(glider.headingRad, airspeedMs + noise.airspeed);
    const velocity = { x: air.x + wind.x + noise.gustX, y: air.y + wind.y + noise.gustY };
    glider.x += velocity.x * STEP_S;
    glider.y += velocity.y * STEP_S;
    core.x += wind.x * STEP_S;
    core.y += wind.y * STEP_S;
    const coreDistanceM = Math.hypot(glider.x - core.x, glider.y - core.y);
    const liftMs = thermal.coreLiftMs * Math.exp(-((coreDistanceM / thermal.radiusM) ** 2));
    glider.altitudeM += (liftMs - SINK_MS + noise.gustZ) * STEP_S;
    if (step % STEPS_PER_SECOND === 0) {
      const timeS = step / STEPS_PER_SECOND;
      samples.push(...measureSamples({ glider, velocity, noise, timeS }, drawNormal));
    }
  }
  return { samples, wind, core };
}
