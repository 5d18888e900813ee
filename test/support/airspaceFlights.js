import { calculateBearing, calculateDistance } from '../../src/domain/geo/sphere';
import { calculatePressure } from '../../src/domain/instruments/atmosphere';
import { buildBoxText, createPosition } from './airspace';
import { createTestServices, flushPromises } from './createTestServices';
import { createFix } from './fixes';

/** Returns test services that receive fixes, with one imported file of `boxes`; see `buildBoxText`. */
export async function createServicesWithAirspace(boxes, options) {
  const services = await createTestServices(options);
  await services.airspaceImport.importOpenAir({
    fileName: 'boxes.txt',
    text: boxes.map(buildBoxText).join(''),
  });
  await flushPromises();
  return services;
}

/** Glides for a minute well west of the boxes, after which the pilot is in flight. */
export function takeOff(services) {
  return flyPath(services, {
    durationS: 60,
    getLocation: (timeS) => ({ x: -3000, y: 10 * timeS - 600, altitudeM: 2060 - timeS }),
  });
}

export function findAirspace({ airspaceLibrary }, name) {
  return airspaceLibrary.store
    .getState()
    .index.airspaces.find((airspace) => airspace.name === name);
}

/** Saves flat terrain at 600 m around the launch. */
export async function saveTerrain({ tileStore }) {
  await tileStore.downloadRegion({
    name: 'Launch',
    sourceId: 'topplusopen',
    bbox: [11.32, 47.28, 11.48, 47.33],
    minZoom: 8,
    maxZoom: 8,
  });
  await flushPromises();
}

/**
 * Flies for durationS along getLocation(timeS), which returns `{ x, y, altitudeM }`. With qnhHpa the
 * phone has a barometer. Resolves with the level of the first alert after each second, or null.
 */
export async function flyPath({ platform, live }, { durationS, getLocation, qnhHpa }) {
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
    await flushPromises();
    levels.push(live.store.getState().airspace.alerts[0]?.level ?? null);
  }
  return levels;
}

/** Stays at `location` and resolves with the last alert level. */
export async function hoverAt(services, location, durationS = 1) {
  return (await flyPath(services, { durationS, getLocation: () => location })).at(-1);
}
