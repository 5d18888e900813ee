import { calculateArrival } from '../../src/domain/glide/arrival';
import { calculateReach } from '../../src/domain/glide/reach';
import { buildReachOutline } from '../../src/domain/glide/reachOutline';
import { decodeTerrariumTile } from '../../src/domain/terrain/decodeTerrariumTile';
import { runSteps } from '../../src/utils/runSteps';
import { createTerrainTile } from '../../test/fakes/tileImages';
import { createGlide, locatePosition } from '../../test/support/glide';

export async function runCheck() {
  const tileBytes = createTerrainTile((column, row) => column * 7.25 + row, 256);
  const glide = createGlide({
    altitudeM: 1100,
    getElevation: ({ x, y }) => (Math.hypot(x, y - 1800) < 400 ? 1500 : 500),
  });
  const reach = runSteps(calculateReach(glide));
  const arrival = calculateArrival({ ...glide, reach }, locatePosition(0, 3500));
  return {
    elevationM: runSteps(decodeTerrariumTile(tileBytes)).elevationsM[12_345],
    areaKm2: Math.round(runSteps(buildReachOutline(reach)).areaM2 / 1e6),
    status: arrival.status,
    heightM: Math.round(arrival.heightM),
  };
}
