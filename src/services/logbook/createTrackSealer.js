import {
  addSeals,
  calculateSeal,
  deriveSealKey,
  EMPTY_SEAL,
  verifySealInSteps,
} from '../../domain/track/trackSeal';

/** Seals the points of a recording as they arrive. A build without a signing key seals nothing. */
export function createTrackSealer({ platform }) {
  const { getCredentials } = platform.igcSigning;

  function getKey(flightId) {
    return deriveSealKey(getCredentials().privateKeyHex, flightId);
  }

  /** Returns the seal of `points` alone, or null if the flight can no longer be signed. */
  function sealPoints(flight, points) {
    const canSeal = getCredentials() !== null && flight.seal !== null && !flight.hasMockLocation;
    return canSeal ? calculateSeal(getKey(flight.id), points) : null;
  }

  return {
    createSeal: () => (getCredentials() === null ? null : EMPTY_SEAL),
    sealPoints,

    /** Returns the flight's seal with newPoints, which must come from the sensors and not from storage. */
    extendSeal: (flight, newPoints) => addSeals(flight.seal, sealPoints(flight, newPoints)),

    /** A generator that returns whether `points` are exactly those that the recorder stored. */
    verifySealInSteps: (flight, points) =>
      verifySealInSteps(flight.seal, getKey(flight.id), points),
  };
}
