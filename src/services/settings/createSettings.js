import * as v from 'valibot';
import { MAX_QNH_HPA, MIN_QNH_HPA } from '../../config/limits';
import { TRANSPORT_TYPES } from '../../config/transportTypes';
import { UNIT_SYSTEMS } from '../../config/units';
import { STANDARD_PRESSURE_HPA } from '../../domain/instruments/atmosphere';
import { getFormatter } from '../../i18n/formatter';
import { getTranslator, LANGUAGES } from '../../i18n/translator';
import { memoizeSuccess } from '../../utils/memoizeSuccess';
import { createPersistedStore } from './createPersistedStore';

function defineFlag(defaultValue) {
  return { schema: v.boolean(), defaultValue };
}

function defineChoice(options, defaultValue) {
  return { schema: v.picklist(options), defaultValue };
}

export function createSettings({ platform, messages }) {
  const deviceLanguage = platform.locale.getLanguageCode();
  const persistedStore = createPersistedStore(
    { platform, messages },
    {
      key: 'settings',
      fields: {
        transport: defineChoice(Object.keys(TRANSPORT_TYPES), 'paraglider'),
        units: defineChoice(Object.keys(UNIT_SYSTEMS), 'metric'),
        compass: defineChoice(['magnetic', 'true', 'gps'], 'gps'),
        language: defineChoice(
          LANGUAGES,
          LANGUAGES.includes(deviceLanguage) ? deviceLanguage : 'en',
        ),
        autorotate: defineFlag(false),
        orientationLock: defineFlag(false),
        fullscreen: defineFlag(false),
        keepScreenOn: defineFlag(true),
        sunlightMeters: defineFlag(false),
        thermalZoom: defineFlag(true),
        thermalMap: defineFlag(false),
        recordOnTakeoff: defineFlag(true),
        riskAccepted: defineFlag(false),
        batteryWarningAccepted: defineFlag(false),
        gestureHintDismissed: defineFlag(false),
        pilotName: { schema: v.string(), defaultValue: '' },
        qnhHpa: {
          schema: v.pipe(v.number(), v.minValue(MIN_QNH_HPA), v.maxValue(MAX_QNH_HPA)),
          defaultValue: STANDARD_PRESSURE_HPA,
        },
        qnhSetAt: { schema: v.nullable(v.number()), defaultValue: null },
      },
    },
  );
  const { store, loadValues, updateValues } = persistedStore;

  async function loadSettings() {
    const isDamaged = await loadValues();
    // A QNH that was reset to its default must not count as one that the pilot has set.
    if (isDamaged) {
      await updateValues({ qnhSetAt: null });
    }
  }

  return {
    store,
    persistedStore,
    updateSettings: updateValues,

    /** Reads storage once, whether the UI or the location task asks first. */
    loadSettings: memoizeSuccess(loadSettings),

    getTranslator: () => getTranslator(store.getState().language),
    getFormatter: () => getFormatter(store.getState().language, store.getState().units),
  };
}
