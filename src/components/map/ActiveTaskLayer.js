import { useMemo } from 'react';
import { View } from 'react-native';
import { buildLineCoordinates } from '../../domain/geo/lineCoordinates';
import { LABEL_PRIORITIES } from '../../domain/map/labelPlacement';
import { useReadings } from '../../hooks/useReadings';
import { useFormatter, useTranslator } from '../../hooks/useSettings';
import AppText from '../AppText';
import { formatCylinderLabel } from '../tasks/taskText';
import CylinderLayer from './CylinderLayer';
import { estimateLabelSize } from './estimateLabelSize';
import MapAnnotation from './MapAnnotation';
import RouteLineLayer from './RouteLineLayer';

const LINE_WIDTH = 2.5;
const LABEL_METRICS = { variant: 'chip', paddingX: 10, paddingY: 4 };
const LABEL_SIDES = ['above', 'below', 'right', 'left'];

/** The cylinders of the active task, and the optimized line beyond the next contact point. */
export default function ActiveTaskLayer() {
  const { activeRoute, course, targetIndex } = useReadings(({ navigation: { progress } }) => ({
    activeRoute: progress.activeRoute,
    course: progress.race?.course,
    targetIndex: progress.targetIndex,
  }));
  return (
    course && (
      <>
        <CylinderLayer
          id="task-cylinders"
          route={activeRoute}
          course={course}
          nextIndex={targetIndex}
        />
        <OptimizedLine route={activeRoute} targetIndex={targetIndex} />
      </>
    )
  );
}

function buildLabel(text) {
  const content = (
    <View className="rounded-full bg-panel px-2.5 py-1">
      <AppText variant="chip" maxFontSizeMultiplier={1} numberOfLines={1}>
        {text}
      </AppText>
    </View>
  );
  return { size: estimateLabelSize(text, LABEL_METRICS), content };
}

function OptimizedLine({ route, targetIndex }) {
  const t = useTranslator();
  const formatter = useFormatter();
  const { task, hasDestination } = useReadings(({ navigation }) => ({
    task: navigation.task,
    hasDestination: navigation.destination !== null,
  }));
  const label = useMemo(
    () =>
      targetIndex < route.points.length &&
      buildLabel(formatCylinderLabel(route, targetIndex, t, formatter)),
    [route, targetIndex, t, formatter],
  );
  if (task === null) {
    return null;
  }
  return (
    <>
      <RouteLineLayer id="task-line" points={task.contacts} width={LINE_WIDTH} />
      {label && !hasDestination && (
        <MapAnnotation
          coordinate={buildLineCoordinates(task.contacts)[0]}
          priority={LABEL_PRIORITIES.target}
          labels={[label]}
          sides={LABEL_SIDES}
        />
      )}
    </>
  );
}
