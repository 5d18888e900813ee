import pLimit from 'p-limit';
import * as v from 'valibot';
import { applyChoice, CHOICE_MODES } from '../../domain/airspace/airspaceChoices';
import {
  AIRSPACE_CATEGORIES,
  DEFAULT_MUTED_CATEGORIES,
} from '../../domain/airspace/airspaceClasses';
import { clipSectorsInSteps } from '../../domain/airspace/airspaceRules';
import { WARNING_LEVELS } from '../../domain/airspace/warnings';
import { runStepsInSlices } from '../../utils/runSteps';
import { createPersistedStore } from '../settings/createPersistedStore';

const CATEGORIES_SCHEMA = v.array(v.picklist(AIRSPACE_CATEGORIES));
const DAY_MUTE_SCHEMA = v.object({
  level: v.picklist(WARNING_LEVELS),
  expiresAt: v.number(),
});
const REFERENCE_SCHEMA = v.object({
  key: v.string(),
  bbox: v.pipe(v.array(v.number()), v.length(4)),
});
const CHOICE_SCHEMA = v.object({
  reference: REFERENCE_SCHEMA,
  mode: v.picklist(CHOICE_MODES),
  suspendedReferences: v.array(REFERENCE_SCHEMA),
  chosenAt: v.number(),
  startsAt: v.number(),
  endsAt: v.nullable(v.number()),
});

/**
 * hiddenCategories and maxFloorM change only the drawing, mutedCategories only the warnings.
 * dayMutes are by airspace id; for `choices` see `applyChoice`.
 */
export function createAirspaceSettings({ platform, messages }) {
  const persistedStore = createPersistedStore(
    { platform, messages },
    {
      key: 'airspace',
      fields: {
        hiddenCategories: { schema: CATEGORIES_SCHEMA, defaultValue: [] },
        mutedCategories: { schema: CATEGORIES_SCHEMA, defaultValue: DEFAULT_MUTED_CATEGORIES },
        maxFloorM: { schema: v.nullable(v.number()), defaultValue: null },
        dayMutes: { schema: v.record(v.string(), DAY_MUTE_SCHEMA), defaultValue: {} },
        choices: { schema: v.array(CHOICE_SCHEMA), defaultValue: [] },
      },
      migrations: [
        ({ acknowledgements = {}, ...values }) => ({ ...values, dayMutes: acknowledgements }),
      ],
    },
  );
  const { store, loadValues, updateValues } = persistedStore;

  const { clock } = platform;
  // Choices must take effect in their order, although only some wait for clipping.
  const enqueueChoice = pLimit(1);
  let latestIndex = null;

  function clipSectors(choices) {
    const steps = clipSectorsInSteps({ index: latestIndex, choices }, clock.getTime());
    return runStepsInSlices(steps, clock);
  }

  async function setChoice(request) {
    const choices = applyChoice(store.getState().choices, request, clock.getTime());
    if (latestIndex !== null) {
      await clipSectors(choices);
    }
    return updateValues({ choices });
  }

  function setMembership(field, category, isMember) {
    const otherCategories = store.getState()[field].filter((member) => member !== category);
    return updateValues({ [field]: isMember ? [...otherCategories, category] : otherCategories });
  }

  return {
    store,
    persistedStore,
    startService: loadValues,
    setCategoryVisible: (category, isVisible) =>
      setMembership('hiddenCategories', category, !isVisible),
    setCategoryWarning: (category, isWarning) =>
      setMembership('mutedCategories', category, !isWarning),
    setMaxFloor: (maxFloorM) => updateValues({ maxFloorM }),
    setDayMutes: (dayMutes) => updateValues({ dayMutes }),

    /** `request` is `{ airspace, mode, suspendedAirspaces }`; a null mode restores the default. */
    setChoice: (request) => enqueueChoice(setChoice, request),

    /** Clips the open sectors out of a new index in slices, so that the pipeline finds that done. */
    clipSectors(index) {
      latestIndex = index;
      return clipSectors(store.getState().choices);
    },
  };
}
