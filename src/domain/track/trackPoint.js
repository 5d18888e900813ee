/** Returns the stored form of a fix. A value that is missing from either argument becomes null. */
export function createTrackPoint(fix, { baroAltM, pressureHpa, varioMs } = {}) {
  return {
    t: fix.t,
    lat: fix.lat,
    lon: fix.lon,
    gpsAltM: fix.gpsAltM ?? null,
    baroAltM: baroAltM ?? null,
    pressureHpa: pressureHpa ?? null,
    speedMs: fix.speedMs ?? null,
    headingDeg: fix.headingDeg ?? null,
    accuracyM: fix.accuracyM ?? null,
    varioMs: varioMs ?? null,
  };
}
