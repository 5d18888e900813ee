import { View } from 'react-native';
import SegmentedControl from '../../../components/SegmentedControl';
import { getArrivalRadius } from '../../../domain/route/pointAdvance';
import { useTranslator } from '../../../hooks/useSettings';
import RadiusControl from './RadiusControl';

/** The radius of the draft's selected point, and in a task its role. With isAppending, more points follow. */
export default function PointSettings({ draft, isAppending = false }) {
  const t = useTranslator();
  const { route, selectedIndex: index } = draft;
  const point = route.points[index];
  const isGoal = !isAppending && index === route.points.length - 1;
  const laterKind = isGoal ? 'goal' : 'turnpoint';
  const plainKind = index === 0 ? 'takeoff' : laterKind;
  const roleOptions = [
    { value: null, label: t(`tasks.kinds.${plainKind}`) },
    { value: 'start', label: t('tasks.kinds.start') },
    index > 0 && { value: 'ess', label: t('tasks.kinds.ess') },
  ];
  return (
    <View className="gap-2.5">
      <RadiusControl
        radiusM={getArrivalRadius(point)}
        onChange={(radiusM) => draft.updatePoint(index, { radiusM })}
      />
      {route.task && (
        <SegmentedControl
          label={t('tasks.editor.role')}
          options={roleOptions.filter(Boolean)}
          value={point.role}
          onChange={(role) => draft.assignRole(index, role)}
        />
      )}
    </View>
  );
}
