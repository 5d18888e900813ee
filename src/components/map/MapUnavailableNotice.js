import { View } from 'react-native';
import { useTranslator } from '../../hooks/useSettings';
import AppText from '../AppText';
import Icon from '../Icon';

export default function MapUnavailableNotice({ insets }) {
  const t = useTranslator();
  return (
    <View className="flex-1 bg-mapBackground">
      <View className="absolute items-center justify-center gap-1" style={insets}>
        <Icon name="map-outline" size={28} tone="onAccent" />
        <AppText variant="rowTitle" tone="onAccent">
          {t('app.mapUnavailableTitle')}
        </AppText>
        <AppText variant="secondary" tone="onAccent" className="max-w-[200px] text-center">
          {t('app.mapUnavailableMessage')}
        </AppText>
      </View>
    </View>
  );
}
