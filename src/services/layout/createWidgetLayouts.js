import * as v from 'valibot';
import { STANDARD_PAGES } from '../../config/standardPages';
import { isValidPageList, listStandardPages } from '../../domain/layout/pages';
import { createPersistedStore } from '../settings/createPersistedStore';
import { migrateLayoutsToPages } from './migrateLayoutsToPages';

const FRACTION_SCHEMA = v.pipe(v.number(), v.minValue(0), v.maxValue(1));
const WIDGET_SCHEMA = v.object({
  id: v.string(),
  type: v.string(),
  isCirclingOnly: v.optional(v.boolean()),
  x: FRACTION_SCHEMA,
  y: FRACTION_SCHEMA,
  w: FRACTION_SCHEMA,
  h: FRACTION_SCHEMA,
});
const PAGE_SCHEMA = v.object({
  id: v.string(),
  kind: v.picklist(Object.keys(STANDARD_PAGES)),
  name: v.nullable(v.string()),
});

// Widgets by page id. A page without an entry has its standard layout, computed for the screen's size.
const LAYOUTS_FIELD = { schema: v.record(v.string(), v.array(WIDGET_SCHEMA)), defaultValue: {} };

function definePagesField(category) {
  return {
    schema: v.pipe(v.array(PAGE_SCHEMA), v.check(isValidPageList)),
    defaultValue: listStandardPages(category),
  };
}

/** Its store holds the pages of each category of transport, and their layouts by `getLayoutKey`. */
export function createWidgetLayouts({ platform, messages }) {
  const persistedStore = createPersistedStore(
    { platform, messages },
    {
      key: 'widgetLayouts',
      fields: {
        airPages: definePagesField('air'),
        airPortrait: LAYOUTS_FIELD,
        airLandscape: LAYOUTS_FIELD,
        surfacePages: definePagesField('surface'),
        surfacePortrait: LAYOUTS_FIELD,
        surfaceLandscape: LAYOUTS_FIELD,
        zoomLevels: { schema: v.record(v.string(), v.number()), defaultValue: {} },
        isSideViewFolded: { schema: v.boolean(), defaultValue: false },
      },
      migrations: [migrateLayoutsToPages],
    },
  );
  const { store, loadValues, updateValues } = persistedStore;

  return {
    store,
    persistedStore,
    startService: loadValues,

    /** Resolves with whether `changes` were written. If not, the user is told and nothing changes. */
    async saveLayouts(changes) {
      const previousValues = store.getState();
      const isWritten = await updateValues(changes);
      if (!isWritten) {
        store.setState(previousValues);
      }
      return isWritten;
    },

    saveZoom: (pageId, zoomLevel) =>
      updateValues({ zoomLevels: { ...store.getState().zoomLevels, [pageId]: zoomLevel } }),
    setSideViewFolded: (isSideViewFolded) => updateValues({ isSideViewFolded }),
  };
}
