import * as v from 'valibot';
import { createPersistedStore } from '../settings/createPersistedStore';

const FRACTION_SCHEMA = v.pipe(v.number(), v.minValue(0), v.maxValue(1));
const WIDGET_SCHEMA = v.object({
  id: v.string(),
  type: v.string(),
  fallbackTypes: v.optional(v.array(v.string())),
  x: FRACTION_SCHEMA,
  y: FRACTION_SCHEMA,
  w: FRACTION_SCHEMA,
  h: FRACTION_SCHEMA,
});

// null selects the default layout, which is computed for the screen's size.
const LAYOUT_FIELD = { schema: v.nullable(v.array(WIDGET_SCHEMA)), defaultValue: null };

/** Its store holds the widgets of each layout, by the keys of `getLayoutKey`. */
export function createWidgetLayouts({ platform, messages }) {
  const { store, loadValues, updateValues } = createPersistedStore(
    { platform, messages },
    {
      key: 'widgetLayouts',
      fields: {
        airPortrait: LAYOUT_FIELD,
        airLandscape: LAYOUT_FIELD,
        surfacePortrait: LAYOUT_FIELD,
        surfaceLandscape: LAYOUT_FIELD,
      },
    },
  );
  return { store, saveLayouts: updateValues, startService: loadValues };
}
