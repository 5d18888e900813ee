import * as v from 'valibot';
import { createPersistedStore } from '../settings/createPersistedStore';

const DESTINATION_SCHEMA = v.object({
  name: v.string(),
  lat: v.number(),
  lon: v.number(),
  altM: v.nullable(v.number()),
  bookmarkId: v.nullable(v.string()),
});

const STORAGE = {
  key: 'goTo',
  fields: { destination: { schema: v.nullable(DESTINATION_SCHEMA), defaultValue: null } },
  migrations: [
    ({ destination }) => ({
      destination: destination ? { ...destination, bookmarkId: null } : null,
    }),
  ],
};

/** A direct destination, which suspends the active route. */
export function createGoTo({ platform, messages }) {
  const { store, loadValues, updateValues } = createPersistedStore({ platform, messages }, STORAGE);
  return {
    store,
    startService: loadValues,
    /** With bookmarkId, the destination follows that bookmark's edits and deletion. */
    setDestination: ({ name, lat, lon, altM = null, bookmarkId = null }) =>
      updateValues({ destination: { name, lat, lon, altM, bookmarkId } }),
    clearDestination: () => updateValues({ destination: null }),
  };
}
