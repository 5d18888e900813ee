import * as v from 'valibot';
import {
  AIRSPACE_CATEGORIES,
  DEFAULT_MUTED_CATEGORIES,
} from '../../domain/airspace/airspaceClasses';
import { WARNING_LEVELS } from '../../domain/airspace/warnings';
import { createPersistedStore } from '../settings/createPersistedStore';

const CATEGORIES_SCHEMA = v.array(v.picklist(AIRSPACE_CATEGORIES));
const ACKNOWLEDGEMENT_SCHEMA = v.object({
  level: v.picklist(WARNING_LEVELS),
  expiresAt: v.number(),
});

/**
 * hiddenCategories and maxFloorM change only the drawing, mutedCategories only the warnings.
 * `acknowledgements` are by airspace id.
 */
export function createAirspaceSettings(services) {
  const { store, loadValues, updateValues } = createPersistedStore(services, {
    key: 'airspace',
    fields: {
      hiddenCategories: { schema: CATEGORIES_SCHEMA, defaultValue: [] },
      mutedCategories: { schema: CATEGORIES_SCHEMA, defaultValue: DEFAULT_MUTED_CATEGORIES },
      maxFloorM: { schema: v.nullable(v.number()), defaultValue: null },
      acknowledgements: { schema: v.record(v.string(), ACKNOWLEDGEMENT_SCHEMA), defaultValue: {} },
    },
  });

  function setMembership(field, category, isMember) {
    const otherCategories = store.getState()[field].filter((member) => member !== category);
    return updateValues({ [field]: isMember ? [...otherCategories, category] : otherCategories });
  }

  return {
    store,
    startService: loadValues,
    setCategoryVisible: (category, isVisible) =>
      setMembership('hiddenCategories', category, !isVisible),
    setCategoryWarning: (category, isWarning) =>
      setMembership('mutedCategories', category, !isWarning),
    setMaxFloor: (maxFloorM) => updateValues({ maxFloorM }),
    setAcknowledgements: (acknowledgements) => updateValues({ acknowledgements }),
  };
}
