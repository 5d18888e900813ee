import * as v from 'valibot';
import { appendQnhEntry } from '../../domain/instruments/qnhHistory';
import { createPersistedStore } from '../settings/createPersistedStore';

const ENTRY_SCHEMA = v.object({ qnhHpa: v.nullable(v.number()), qnhSetAt: v.number() });

/** Keeps every QNH that the pilot sets or clears, for the after-flight airspace check. */
export function createQnhHistory({ platform, messages, settings }) {
  const persistedStore = createPersistedStore(
    { platform, messages },
    { key: 'qnhHistory', fields: { entries: { schema: v.array(ENTRY_SCHEMA), defaultValue: [] } } },
  );
  const { store, loadValues, updateValues } = persistedStore;

  function recordQnh({ qnhHpa, qnhSetAt }) {
    const { entries } = store.getState();
    const entry =
      qnhSetAt === null
        ? { qnhHpa: null, qnhSetAt: platform.clock.getTime() }
        : { qnhHpa, qnhSetAt };
    const last = entries.at(-1) ?? { qnhHpa: null };
    const isKnown =
      last.qnhHpa === entry.qnhHpa && (qnhSetAt === null || last.qnhSetAt === qnhSetAt);
    return isKnown ? undefined : updateValues({ entries: appendQnhEntry(entries, entry) });
  }

  return {
    store,
    persistedStore,
    async startService() {
      await loadValues();
      settings.store.subscribe(recordQnh);
      await recordQnh(settings.store.getState());
    },
  };
}
