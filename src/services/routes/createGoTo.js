import * as v from 'valibot';
import { isAtPoint } from '../../domain/route/pointAdvance';
import { createPersistedStore } from '../settings/createPersistedStore';

const DESTINATION_SCHEMA = v.object({
  name: v.string(),
  lat: v.number(),
  lon: v.number(),
  altM: v.nullable(v.number()),
});

const STORAGE = {
  key: 'goTo',
  fields: { destination: { schema: v.nullable(DESTINATION_SCHEMA), defaultValue: null } },
};

/** A direct destination. It stays after the arrival, because a pilot circles down over a landing. */
export function createGoTo(services) {
  const { store, loadValues, updateValues } = createPersistedStore(services, STORAGE);
  let reachedDestination = null;

  return {
    store,
    loadDestination: loadValues,
    setDestination: ({ name, lat, lon, altM = null }) =>
      updateValues({ destination: { name, lat, lon, altM } }),
    clearDestination: () => updateValues({ destination: null }),

    /** Returns whether `fix` is the first one at the destination. */
    applyFix(fix) {
      const { destination } = store.getState();
      if (destination === reachedDestination || !isAtPoint(fix, destination)) {
        return false;
      }
      reachedDestination = destination;
      return true;
    },
  };
}
