import { useMemo, useState } from 'react';
import { METERS } from '../../../components/meters/meterTable';
import { useServices } from '../../../context/ServicesContext';
import { centerRect, findFreeRect } from '../../../domain/layout/widgetEditing';
import { serializeWidget } from '../../../domain/layout/widgetLayout';
import { resolveLayout } from '../widgets/resolveLayout';

// A new widget is this much wider and higher than its minimum.
const NEW_WIDGET_EXTRA_LENGTH = 24;

/**
 * The editor's unsaved changes to `layout`. They are kept per layout key, so turning the phone while
 * editing loses nothing.
 */
export function useLayoutDraft(layout) {
  const { platform, messages, widgetLayouts } = useServices();
  const [drafts, setDrafts] = useState({});
  const { layoutKey, frame } = layout;
  const { widgets, controlRects } = useMemo(
    () => (layoutKey in drafts ? resolveLayout(drafts[layoutKey], layoutKey, frame) : layout),
    [drafts, layout, layoutKey, frame],
  );
  const hasChanges = Object.keys(drafts).length > 0;

  function setWidgets(nextWidgets) {
    const storedWidgets = nextWidgets.map((widget) => serializeWidget(widget, frame.meterArea));
    setDrafts({ ...drafts, [layoutKey]: storedWidgets });
  }

  function placeWidget({ minSize }, point) {
    const size = {
      width: minSize.width + NEW_WIDGET_EXTRA_LENGTH,
      height: minSize.height + NEW_WIDGET_EXTRA_LENGTH,
    };
    if (point !== null) {
      return centerRect(size, point, frame.meterArea);
    }
    const { banners, ...permanentRects } = controlRects;
    const occupiedRects = [...widgets.map(({ rect }) => rect), ...Object.values(permanentRects)];
    return findFreeRect(size, occupiedRects, frame);
  }

  return {
    widgets,
    controlRects,
    hasChanges,

    /** Adds a meter at `point`, or in a free place if that is null. Returns the widget's id. */
    addWidget(type, point) {
      const id = platform.createUuid();
      setWidgets([...widgets, { id, type, rect: placeWidget(METERS[type], point) }]);
      return id;
    },
    setWidgetRect: (id, rect) =>
      setWidgets(widgets.map((widget) => (widget.id === id ? { ...widget, rect } : widget))),
    removeWidget: (id) => setWidgets(widgets.filter((widget) => widget.id !== id)),
    resetLayout: () => setDrafts({ ...drafts, [layoutKey]: null }),

    saveDraft() {
      if (hasChanges) {
        // A failed write replaces this message with its cause.
        messages.showMessage('widgets.saved');
        widgetLayouts.saveLayouts(drafts);
      }
    },
  };
}
