import { projectToPlane } from '../../src/domain/geo/localPlane';
import { calculateBearing, calculateDistance } from '../../src/domain/geo/sphere';
import { calculatePressure } from '../../src/domain/instruments/atmosphere';
import { buildBoxText, createPosition } from './airspace';
import { createTestServices } from './createTestServices';
import { createFix } from './fixes';

/** Returns test services that receive fixes, with one imported file of `boxes`; see `buildBoxText`. */
export async function createServicesWithAirspace(boxes, options) {
  const services = await createTestServices(options);
  await services.airspaceImport.importOpenAir({
    fileName: 'boxes.txt',
    text: boxes.map(buildBoxText).join(''),
  });
  await services.backgroundTasks.waitUntilIdle();
  return services;
}

/** Glides for a minute well west of the boxes, after which the pilot is in flight. */
export function takeOff(services) {
  return flyPath(services, {
    durationS: 60,
    getLocation: (timeS) => ({ x: -1500, y: 10 * timeS - 600, altitudeM: 2060 - timeS }),
  });
}

/** Flies from the last fix to `location` at 12 m/s or 4 m/s of climb, and hovers there for durationS. */
export async function flyTo(services, location, durationS = 1) {
  const { lastFix } = services.live.store.getState().flightState;
  const start = projectToPlane(createPosition(0), lastFix);
  const { x, y = 0, altitudeM = 2000 } = location;
  const startAltitudeM = lastFix.gpsAltM ?? altitudeM;
  const climbM = altitudeM === null ? 0 : altitudeM - startAltitudeM;
  const travelS = Math.ceil(
    Math.max(Math.hypot(x - start.x, y - start.y) / 12, Math.abs(climbM) / 4),
  );
  await flyPath(services, {
    durationS: travelS,
    getLocation: (timeS) => ({
      x: start.x + ((x - start.x) * timeS) / travelS,
      y: start.y + ((y - start.y) * timeS) / travelS,
      altitudeM: altitudeM && startAltitudeM + (climbM * timeS) / travelS,
    }),
  });
  return hoverAt(services, location, durationS);
}

export function findAirspace({ airspaceLibrary }, name) {
  return airspaceLibrary.store
    .getState()
    .index.airspaces.find((airspace) => airspace.name === name);
}

/** Saves flat terrain at 600 m around the launch. */
export async function saveTerrain({ backgroundTasks, tileStore }) {
  await tileStore.downloadRegion({
    name: 'Launch',
    sourceId: 'topplusopen',
    bbox: [11.32, 47.28, 11.48, 47.33],
    minZoom: 8,
    maxZoom: 8,
  });
  await backgroundTasks.waitUntilIdle();
}

/**
 * Flies for durationS along getLocation(timeS), which returns `{ x, y, altitudeM }`. With qnhHpa the
 * phone has a barometer. Resolves with the level of the first alert after each second, or null.
 */
export async function flyPath(services, { durationS, getLocation, qnhHpa }) {
  const { platform, backgroundTasks, live } = services;
  const getPosition = (timeS) => createPosition(getLocation(timeS).x, getLocation(timeS).y);
  const levels = [];
  for (let timeS = 0; timeS < durationS; timeS += 1) {
    const { altitudeM = 2000 } = getLocation(timeS);
    const [position, nextPosition] = [timeS, timeS + 1].map(getPosition);
    platform.clock.advanceTime(1000);
    if (qnhHpa) {
      platform.barometer.emitPressure(calculatePressure(altitudeM, qnhHpa));
    }
    await platform.location.emitFix(
      createFix({
        ...position,
        t: platform.clock.getTime(),
        gpsAltM: altitudeM,
        speedMs: calculateDistance(position, nextPosition),
        headingDeg: calculateBearing(position, nextPosition),
      }),
    );
    await backgroundTasks.waitUntilIdle();
    levels.push(live.store.getState().airspace.alerts[0]?.level ?? null);
  }
  return levels;
}

/** Stays at `location` and resolves with the last alert level. */
export async function hoverAt(services, location, durationS = 1) {
  return (await flyPath(services, { durationS, getLocation: () => location })).at(-1);
}
