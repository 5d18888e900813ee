import {
  calculateSeal,
  deriveSealKey,
  EMPTY_SEAL,
  verifySealInSteps,
} from '../../domain/track/trackSeal';

/** Seals the points of a recording as they arrive. A build without a signing key seals nothing. */
export function createTrackSealer({ platform }) {
  const { getCredentials } = platform.igcSigning;
  let lastKey = null;

  /** Deriving a key costs as much as sealing a point, so that of the latest flight is kept. */
  function getKey(flightId) {
    const { privateKeyHex } = getCredentials();
    if (lastKey?.flightId !== flightId || lastKey.privateKeyHex !== privateKeyHex) {
      lastKey = { flightId, privateKeyHex, bytes: deriveSealKey(privateKeyHex, flightId) };
    }
    return lastKey.bytes;
  }

  return {
    createSeal: () => (getCredentials() === null ? null : EMPTY_SEAL),

    /**
     * Returns the seal of `points` alone, or null if the flight cannot be signed. The points must come
     * from the sensors, never from storage.
     */
    sealPoints(flight, points) {
      const canSeal = getCredentials() !== null && flight.seal !== null && !flight.hasMockLocation;
      return canSeal ? calculateSeal(getKey(flight.id), points) : null;
    },

    /** A generator that returns whether `points` are exactly those that the recorder stored. */
    verifySealInSteps: (flight, points) =>
      verifySealInSteps(flight.seal, getKey(flight.id), points),
  };
}
