import { useState } from 'react';
import { calculateDistance } from '../../domain/geo/sphere';
import { useReadings } from '../../hooks/useReadings';

const MIN_MOVEMENT_M = 10;
// A set of thousands takes too long to sort for each fix of a flight.
const MOVEMENT_PER_BOOKMARK_M = 0.1;

/** Returns the last known position or null. It is exact, but replaced only after some movement. */
export function useSortPosition(bookmarkCount) {
  const [position, setPosition] = useState(null);
  const minMovementM = Math.max(MIN_MOVEMENT_M, bookmarkCount * MOVEMENT_PER_BOOKMARK_M);
  const newPosition = useReadings(({ flightState: { lastFix } }) => {
    const hasMoved = lastFix && (!position || calculateDistance(position, lastFix) >= minMovementM);
    return hasMoved ? lastFix : null;
  });
  if (newPosition !== null) {
    setPosition(newPosition);
  }
  return newPosition ?? position;
}
