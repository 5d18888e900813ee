import { listStandardPages } from '../../domain/layout/pages';

const SAVED_PAGE = { id: 'saved', kind: 'glide', name: null };

/** Version 1 showed the assistant only while circling. With fallback meters it had its own rect. */
function convertWidget({ fallbackTypes = [], ...widget }) {
  const isCirclingOnly = widget.type === 'thermal' && fallbackTypes.length === 0;
  return isCirclingOnly ? { ...widget, isCirclingOnly } : widget;
}

/** A damaged layout is passed on, so that the store reports it and keeps the others. */
function convertLayout(widgets, pageId) {
  if (widgets === null || widgets === undefined) {
    return {};
  }
  const isList = Array.isArray(widgets) && !widgets.includes(null);
  return { [pageId]: isList ? widgets.map(convertWidget) : widgets };
}

/** Version 1 had one layout per category and orientation. A saved one becomes the first page. */
export function migrateLayoutsToPages(values) {
  const hasAirLayout = Boolean(values.airPortrait ?? values.airLandscape);
  return {
    airPages: [...(hasAirLayout ? [SAVED_PAGE] : []), ...listStandardPages('air')],
    airPortrait: convertLayout(values.airPortrait, SAVED_PAGE.id),
    airLandscape: convertLayout(values.airLandscape, SAVED_PAGE.id),
    surfacePortrait: convertLayout(values.surfacePortrait, 'surface'),
    surfaceLandscape: convertLayout(values.surfaceLandscape, 'surface'),
  };
}
