import { useState } from 'react';
import {
  createRoutePoint,
  deletePoint,
  insertPoint,
  reorderPoint,
  splitLeg,
  updatePoint,
} from '../../../domain/route/pointEdits';

const MAX_UNDO_COUNT = 200;

/** The route being edited, its selected point, and the edits, each of which can be undone. */
export function useRouteDraft({ name, points: initialPoints }) {
  const [history, setHistory] = useState([{ name, points: initialPoints }]);
  const [selectedIndex, setSelectedIndex] = useState(null);
  const route = history.at(-1);
  const { points } = route;

  function applyEdit(changes, nextSelectedIndex) {
    setHistory([...history.slice(-MAX_UNDO_COUNT), { ...route, ...changes }]);
    setSelectedIndex(nextSelectedIndex);
  }

  return {
    route,
    selectedIndex,
    selectPoint: setSelectedIndex,

    canUndo: history.length > 1,
    undoEdit() {
      setHistory(history.slice(0, -1));
      setSelectedIndex(null);
    },

    renameRoute: (nextName) => applyEdit({ name: nextName }, selectedIndex),
    addPoint: (values, index = points.length) =>
      applyEdit({ points: insertPoint(points, index, createRoutePoint(values)) }, index),
    splitLeg: (index) => applyEdit({ points: splitLeg(points, index) }, index + 1),
    updatePoint: (index, changes) =>
      applyEdit({ points: updatePoint(points, index, changes) }, index),
    deletePoint: (index) => applyEdit({ points: deletePoint(points, index) }, null),
    reorderPoint: (fromIndex, toIndex) =>
      applyEdit({ points: reorderPoint(points, fromIndex, toIndex) }, toIndex),
    reverseRoute: () => applyEdit({ points: [...points].reverse() }, null),
    repeatPoint: (index) => applyEdit({ points: [...points, points[index]] }, points.length),
  };
}
