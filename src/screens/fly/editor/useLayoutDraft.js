import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { METERS } from '../../../components/meters/meterTable';
import { useServices } from '../../../context/ServicesContext';
import { arrangeLayout, resolveWidgets } from '../../../domain/layout/resolveLayout';
import { getLayoutKey, serializeWidget } from '../../../domain/layout/widgetLayout';
import { findFreeRect, findFreeRectNear } from '../../../domain/layout/widgetPlacement';

function omitKey(record, key) {
  const { [key]: _omittedValue, ...otherValues } = record;
  return otherValues;
}

/**
 * Edits the pages of `category`, starting with that of initialPageId. `changes` holds the unsaved
 * fields of the layout store, so turning the phone or editing another page loses nothing.
 */
export function useLayoutDraft({ frame, category, initialPageId, changes, onChange }) {
  const { platform, widgetLayouts } = useServices();
  const values = { ...useStore(widgetLayouts.store), ...changes };
  const [pageId, selectPage] = useState(initialPageId);
  const pagesKey = `${category}Pages`;
  const layoutKey = getLayoutKey(category, frame.isLandscape);
  const pages = values[pagesKey];
  const page = pages.find(({ id }) => id === pageId) ?? pages[0];
  const storedWidgets = values[layoutKey][page.id];
  const { widgets, controlRects } = useMemo(
    () =>
      arrangeLayout(
        resolveWidgets({ storedWidgets, pageKind: page.kind, frame, meters: METERS }),
        frame,
      ),
    [storedWidgets, page.kind, frame],
  );

  const addChanges = (fields) => onChange({ ...changes, ...fields });
  const setPages = (nextPages) => addChanges({ [pagesKey]: nextPages });

  function setWidgets(nextWidgets) {
    const layout = nextWidgets.map((widget) => serializeWidget(widget, frame.meterArea));
    addChanges({ [layoutKey]: { ...values[layoutKey], [page.id]: layout } });
  }

  return {
    category,
    pages,
    page,
    widgets,
    controlRects,
    hasChanges: Object.keys(changes).length > 0,

    /**
     * Adds a meter in the free space nearest to `point`, or in any if that is null. Returns the
     * widget's id, or null if the page has no room.
     */
    addWidget(type, point) {
      const { minSize } = METERS[type];
      const rect =
        point === null
          ? findFreeRect(minSize, widgets, frame)
          : findFreeRectNear(point, minSize, widgets, frame);
      if (rect === null) {
        return null;
      }
      const id = platform.createUuid();
      setWidgets([...widgets, { id, type, rect }]);
      return id;
    },
    setWidgetType: (id, type) =>
      setWidgets(
        widgets.map((widget) => (widget.id === id ? { id, type, rect: widget.rect } : widget)),
      ),
    setWidgetRect: (id, rect) =>
      setWidgets(widgets.map((widget) => (widget.id === id ? { ...widget, rect } : widget))),
    removeWidget: (id) => setWidgets(widgets.filter((widget) => widget.id !== id)),
    resetLayout: () => addChanges({ [layoutKey]: omitKey(values[layoutKey], page.id) }),

    selectPage,
    setPages,
    addPage(newPage) {
      setPages([...pages, newPage]);
      selectPage(newPage.id);
    },
    renamePage: (id, name) =>
      setPages(pages.map((other) => (other.id === id ? { ...other, name } : other))),
    deletePage(id) {
      const layoutEntries = [false, true]
        .map((isLandscape) => getLayoutKey(category, isLandscape))
        .map((key) => [key, omitKey(values[key], id)]);
      addChanges({
        [pagesKey]: pages.filter((other) => other.id !== id),
        ...Object.fromEntries(layoutEntries),
      });
    },
  };
}
