import { calculateDestination, calculateDistance } from '../../../src/domain/geo/sphere';
import { expect } from './fixtures';

/** At this time the simulated glider has just left its second thermal, among ridges. */
export const SECOND_GLIDE_TIME_S = 900;

/** Lets the reach fall due, and waits in real time until it has been calculated from near the pilot. */
export async function waitForReach(app) {
  async function measureReachLag() {
    const { origin, reachOrigin } = await app.evaluateInPreview(({ services }) => {
      const { glide } = services.live.store.getState();
      return { origin: glide.origin, reachOrigin: glide.reachOutline && glide.reach.origin };
    });
    return reachOrigin === null ? Infinity : calculateDistance(origin, reachOrigin);
  }
  // A calculation that began before a long advance has to end before the next can begin.
  await expect(async () => {
    await app.advanceSimulation(4);
    await expect.poll(measureReachLag, { timeout: 3000 }).toBeLessThan(200);
  }).toPass();
}

async function tryGoToBehindTerrain(app, expectedKind) {
  const origin = await app.evaluateInPreview(
    ({ services }) => services.live.store.getState().glide.origin,
  );
  const positions = [3000, 4000, 5000, 6000, 7000, 8000, 9000, 10_000, 12_000].flatMap(
    (distanceM) =>
      Array.from({ length: 36 }, (_, index) => calculateDestination(origin, index * 10, distanceM)),
  );
  return app.evaluateInPreview(
    ({ services: { goTo, live } }, options) => {
      function isExpected() {
        const { glide, navigation } = live.store.getState();
        const { obstacle, climbNeededM, isDetour, distanceM } = glide.arrival ?? {};
        const straightM = navigation.target.distanceM;
        return options.expectedKind === 'blocked'
          ? obstacle?.distanceM < 0.7 * straightM && climbNeededM > 100
          : isDetour === true && distanceM > 1.02 * straightM;
      }
      return options.positions.some((position) => {
        goTo.setDestination({ name: 'Eng', ...position });
        return isExpected();
      });
    },
    { positions, expectedKind },
  );
}

/**
 * Goes to the nearest position around the pilot that is 'blocked' by terrain, or needs a 'detour'.
 * While there is none, the pilot flies on.
 */
export async function goBehindTerrain(app, expectedKind) {
  while (!(await tryGoToBehindTerrain(app, expectedKind))) {
    await app.advanceSimulation(60);
    await waitForReach(app);
  }
  await app.advanceSimulation(1);
}
