import { useMemo, useState } from 'react';
import { MIN_ROUTE_POINT_COUNT } from '../../../config/limits';
import {
  createRoutePoint,
  deletePoint,
  insertPoint,
  movePoint,
  reorderPoint,
  splitLeg,
  updatePoint,
} from '../../../domain/route/pointEdits';
import { createCourseShape } from '../../../domain/task/course';
import {
  assignRole,
  completeTaskPoints,
  convertToPlainRoute,
  convertToTask,
  findTaskProblem,
} from '../../../domain/task/taskEdits';

const MAX_UNDO_COUNT = 200;

/**
 * The route being edited, its selected point, and the edits, each of which can be undone. isComplete
 * says that it can be saved, and a complete task has the shape of its `course`.
 */
export function useRouteDraft({ name, points: initialPoints, task: initialTask }) {
  const [history, setHistory] = useState([{ name, points: initialPoints, task: initialTask }]);
  const [selectedIndex, setSelectedIndex] = useState(null);
  const route = history.at(-1);
  const { points, task } = route;
  const problem = findTaskProblem(route);
  const isComplete = points.length >= MIN_ROUTE_POINT_COUNT && problem === null;
  const course = useMemo(
    () => (task && isComplete ? createCourseShape({ points, task }) : null),
    [points, task, isComplete],
  );

  function applyEdit(changes, nextSelectedIndex) {
    const nextRoute = { ...route, ...changes };
    if (nextRoute.task && changes.points) {
      nextRoute.points = completeTaskPoints(changes.points, points.length);
    }
    setHistory([...history.slice(-MAX_UNDO_COUNT), nextRoute]);
    setSelectedIndex(nextSelectedIndex);
  }

  return {
    route,
    course,
    problem,
    isComplete,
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
    // The takeoff and the goal of a task are separate turnpoints, also at one position.
    movePoint: (index, changes) =>
      applyEdit({ points: (task ? updatePoint : movePoint)(points, index, changes) }, index),
    deletePoint: (index) => applyEdit({ points: deletePoint(points, index) }, null),
    reorderPoint: (fromIndex, toIndex) =>
      applyEdit({ points: reorderPoint(points, fromIndex, toIndex) }, toIndex),
    reverseRoute: () => applyEdit({ points: [...points].reverse() }, null),
    repeatPoint: (index) =>
      applyEdit({ points: [...points, { ...points[index], role: null }] }, points.length),
    setAllRadii: (radiusM) =>
      applyEdit({ points: points.map((point) => ({ ...point, radiusM })) }, null),
    assignRole: (index, role) => applyEdit({ points: assignRole(points, index, role) }, index),
    updateTask: (nextTask) => applyEdit({ task: nextTask }, selectedIndex),
    toggleTask: () => applyEdit(task ? convertToPlainRoute(route) : convertToTask(route), null),
  };
}
