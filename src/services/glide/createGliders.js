import * as v from 'valibot';
import { GLIDING_TRANSPORTS } from '../../config/gliderClasses';
import { GLIDER_SCHEMA, selectActiveGlider } from '../../domain/glide/glider';
import { createPersistedStore } from '../settings/createPersistedStore';

/** The pilot's wings. Its store holds `gliders`, and `selectedIds` by transport. */
export function createGliders({ platform, messages, settings }) {
  const persistedStore = createPersistedStore(
    { platform, messages },
    {
      key: 'gliders',
      fields: {
        gliders: { schema: v.array(GLIDER_SCHEMA), defaultValue: [] },
        selectedIds: {
          schema: v.record(v.picklist(GLIDING_TRANSPORTS), v.nullable(v.string())),
          defaultValue: {},
        },
      },
    },
  );
  const { store, loadValues, updateValues } = persistedStore;

  function buildSelectedIds({ transport, id }) {
    return { ...store.getState().selectedIds, [transport]: id };
  }

  return {
    store,
    persistedStore,
    startService: loadValues,

    /** Returns null if the transport does not glide. A default glider has a null id and name. */
    getActiveGlider: (transport = settings.store.getState().transport) =>
      selectActiveGlider(store.getState(), transport),

    selectGlider: (glider) => updateValues({ selectedIds: buildSelectedIds(glider) }),

    /** Adds and selects a glider whose id is null, and replaces any other. */
    saveGlider(glider) {
      const { gliders } = store.getState();
      if (glider.id !== null) {
        return updateValues({
          gliders: gliders.map((other) => (other.id === glider.id ? glider : other)),
        });
      }
      const newGlider = { ...glider, id: platform.createUuid() };
      return updateValues({
        gliders: [...gliders, newGlider],
        selectedIds: buildSelectedIds(newGlider),
      });
    },

    deleteGlider: (gliderId) =>
      updateValues({ gliders: store.getState().gliders.filter(({ id }) => id !== gliderId) }),
  };
}
