import * as v from 'valibot';
import { createPersistedStore } from '../settings/createPersistedStore';

// The `type` and `score` that an XC move promised, and the time of the live score that it was made for.
const MOVE_SCHEMA = v.object({ type: v.string(), score: v.number(), scoredTime: v.number() });

const DESTINATION_SCHEMA = v.object({
  name: v.string(),
  lat: v.number(),
  lon: v.number(),
  altM: v.nullable(v.number()),
  bookmarkId: v.nullable(v.string()),
  move: v.nullable(MOVE_SCHEMA),
});

const STORAGE = {
  key: 'goTo',
  fields: { destination: { schema: v.nullable(DESTINATION_SCHEMA), defaultValue: null } },
  migrations: [
    ({ destination }) => ({
      destination: destination ? { ...destination, bookmarkId: null } : null,
    }),
    ({ destination }) => ({ destination: destination ? { ...destination, move: null } : null }),
  ],
};

/** A direct destination, which suspends the active route. */
export function createGoTo({ platform, messages }) {
  const { store, loadValues, updateValues } = createPersistedStore({ platform, messages }, STORAGE);
  return {
    store,
    startService: loadValues,
    /** With bookmarkId, the destination follows that bookmark's edits and deletion. */
    setDestination: ({ name, lat, lon, altM = null, bookmarkId = null, move = null }) =>
      updateValues({ destination: { name, lat, lon, altM, bookmarkId, move } }),
    clearDestination: () => updateValues({ destination: null }),
  };
}
