import * as v from 'valibot';
import { memoizeSuccess } from '../../utils/memoizeSuccess';
import { createPersistedStore } from '../settings/createPersistedStore';

const PERIOD_SCHEMA = v.object({
  startTime: v.number(),
  endTime: v.nullable(v.number()),
  isInterrupted: v.boolean(),
  flightId: v.string(),
});

const STORAGE = {
  key: 'xc',
  fields: {
    period: { schema: v.nullable(PERIOD_SCHEMA), defaultValue: null },
    paceMs: { schema: v.nullable(v.pipe(v.number(), v.gtValue(0))), defaultValue: null },
    cruiseAltitudeM: { schema: v.nullable(v.number()), defaultValue: null },
  },
};

/**
 * Keeps the scored `period` of the recording, so that the score survives a kill, and the pace and
 * altitude that the pilot has typed for planning. While those are null, defaults apply.
 */
export function createSavedXc({ platform, messages }) {
  const persistedStore = createPersistedStore({ platform, messages }, STORAGE);
  const { store, loadValues, updateValues } = persistedStore;
  return { store, persistedStore, startService: memoizeSuccess(loadValues), updateValues };
}
