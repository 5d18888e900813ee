import { View } from 'react-native';
import { useTranslator } from '../../hooks/useSettings';
import { AIRSPACE_COLORS, getTintBackground } from '../../styles/airspaceColors';
import AppText from '../AppText';

export default function CategoryTag({ category }) {
  const t = useTranslator();
  const color = AIRSPACE_COLORS[category].tint;
  return (
    <View className="rounded-lg px-2 py-1" style={{ backgroundColor: getTintBackground(color) }}>
      <AppText variant="tag" style={{ color }}>
        {t(`airspace.categories.${category}`)}
      </AppText>
    </View>
  );
}
