import { View } from 'react-native';
import AppText from '../../../components/AppText';
import { getPointName } from '../../../components/routes/getPointName';
import PointBadge, { getKindVariant } from '../../../components/routes/PointBadge';
import { describeTaskPoint } from '../../../components/tasks/taskText';
import { getPointKind } from '../../../domain/task/taskModel';
import { useFormatter, useTranslator } from '../../../hooks/useSettings';

/** A point of a task: its name, role and radius, and the optimized distance up to it. */
export default function TaskPointRow({ route, course, index, isSelected }) {
  const t = useTranslator();
  const formatter = useFormatter();
  const distanceM = course?.distancesM[index];
  const variant = isSelected ? 'listSelected' : getKindVariant(getPointKind(route.points, index));
  return (
    <View className="flex-1 flex-row items-center gap-3">
      <PointBadge variant={variant}>{index + 1}</PointBadge>
      <View className="flex-1">
        <AppText variant="rowTitle" numberOfLines={1}>
          {getPointName(route.points[index], index + 1, t)}
        </AppText>
        <AppText variant="secondary" numberOfLines={1}>
          {describeTaskPoint(route, index, t, formatter)}
        </AppText>
      </View>
      {distanceM >= 1 && (
        <AppText variant="secondary">{formatter.formatDistance(distanceM).text}</AppText>
      )}
    </View>
  );
}
