import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { MILLIS_PER_MINUTE } from '../../../src/config/units';
import { createTestServices } from '../../support/createTestServices';
import { createFix } from '../../support/fixes';

const PACKAGE_URI = 'file:///app/Library/Caches/terrain.mbtiles';

// The reach is recalculated once the terrain around a new position has been decoded.
const FIX_COUNT = 6;

export function acceptsEntry({ format }) {
  return format === 'reach';
}

/** Hovers at the case's position with its target as Go to, and resolves with the arrival. */
async function measureArrival({ platform, backgroundTasks, live, goTo }, reachCase) {
  const { position, altitudeM, target, targetElevationM } = reachCase;
  platform.clock.advanceTime(MILLIS_PER_MINUTE);
  const [lat, lon] = target;
  await goTo.setDestination({ name: 'Target', lat, lon, altM: targetElevationM });
  for (let count = 0; count < FIX_COUNT; count += 1) {
    platform.clock.advanceTime(1000);
    const t = platform.clock.getTime();
    const fix = createFix({
      t,
      lat: position[0],
      lon: position[1],
      gpsAltM: altitudeM,
      speedMs: 0,
    });
    live.addSample({ type: 'fix', stream: 'task', t, fix });
    await backgroundTasks.waitUntilIdle();
  }
  return live.store.getState().glide.arrival;
}

export async function checkEntry({ directory, text, expected }) {
  const services = await createTestServices();
  const bytes = new Uint8Array(fs.readFileSync(path.join(directory, expected.terrainFile)));
  services.platform.fileSystem.putFile(PACKAGE_URI, bytes);
  await services.regionPackages.importPackage({
    fileName: expected.terrainFile,
    fileUri: PACKAGE_URI,
    reportProgress() {},
  });
  services.flyDisplay.setFocused(true);

  const results = [];
  for (const reachCase of JSON.parse(text)) {
    const { isReachable, isTerrainChecked } = await measureArrival(services, reachCase);
    results.push({ isBlocked: reachCase.expected === 'blocked', isReachable, isTerrainChecked });
  }
  const blockedResults = results.filter(({ isBlocked }) => isBlocked);
  const openResults = results.filter(({ isBlocked }) => !isBlocked);
  const falseCount = blockedResults.filter(({ isReachable }) => isReachable).length;
  const foundCount = openResults.filter(
    (result) => result.isReachable && result.isTerrainChecked,
  ).length;
  const summary =
    `${falseCount} of ${blockedResults.length} blocked targets count as reachable, ` +
    `and ${foundCount} of ${openResults.length} others`;
  console.log(summary);

  assert.ok(falseCount <= expected.maxFalseReachableCount, summary);
  assert.ok(foundCount >= expected.minReachableShare * openResults.length, summary);
}
