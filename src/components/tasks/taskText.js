import { getPointKind } from '../../domain/task/taskModel';

/** Returns "Start · radius 6 km" for a point of a task. */
export function describeTaskPoint({ points, task }, index, t, { formatRadius }) {
  const kind = getPointKind(points, index);
  const { radiusM } = points[index];
  const size =
    kind === 'goal' && task.goalType === 'line'
      ? t('tasks.lineLength', { length: formatRadius(2 * radiusM).text })
      : t('tasks.radius', { radius: formatRadius(radiusM).text });
  return kind === 'turnpoint' ? size : `${t(`tasks.kinds.${kind}`)} · ${size}`;
}

/** Returns "Start", "ESS", "Goal", or the name of a turnpoint. */
export function formatCylinderName({ points }, index, t) {
  const kind = getPointKind(points, index);
  if (kind !== 'turnpoint') {
    return t(`tasks.meters.${kind}`);
  }
  return points[index].name || t('routes.pointName', { number: index + 1 });
}

/** Returns "Start · R 6 km", the label of the next contact point on the map. */
export function formatCylinderLabel(route, index, t, { formatRadius }) {
  const name = formatCylinderName(route, index, t);
  const isLine = index === route.points.length - 1 && route.task.goalType === 'line';
  return isLine ? name : `${name} · R ${formatRadius(route.points[index].radiusM).text}`;
}
