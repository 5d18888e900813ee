import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { METERS } from '../../../components/meters/meterTable';
import { useServices } from '../../../context/ServicesContext';
import { arrangeLayout, findFreeRect, resolveWidgets } from '../../../domain/layout/resolveLayout';
import { centerRect } from '../../../domain/layout/widgetEditing';
import { getLayoutKey, serializeWidget } from '../../../domain/layout/widgetLayout';

// A new widget is this much wider and higher than its minimum.
const NEW_WIDGET_EXTRA_SIZE = { width: 24, height: 8 };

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

  function placeWidget({ minSize }, point) {
    const size = {
      width: minSize.width + NEW_WIDGET_EXTRA_SIZE.width,
      height: minSize.height + NEW_WIDGET_EXTRA_SIZE.height,
    };
    return point === null
      ? findFreeRect(size, widgets, frame)
      : centerRect(size, point, frame.meterArea);
  }

  return {
    category,
    pages,
    page,
    widgets,
    controlRects,
    hasChanges: Object.keys(changes).length > 0,

    /** Adds a meter at `point`, or at a free position if that is null. Returns the widget's id. */
    addWidget(type, point) {
      const id = platform.createUuid();
      setWidgets([...widgets, { id, type, rect: placeWidget(METERS[type], point) }]);
      return id;
    },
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
