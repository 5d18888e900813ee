import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Icon from '../../../components/Icon';
import { useServices } from '../../../context/ServicesContext';
import { useTranslator } from '../../../hooks/useSettings';

const GESTURE_ICONS = { editor: 'gesture-tap-hold', ruler: 'ruler', rotation: 'compass-outline' };

export default function GestureHint() {
  const t = useTranslator();
  const { updateSettings } = useServices().settings;
  return (
    <View className="gap-0.5 rounded-meter bg-panel pb-2 pl-3 pr-1 pt-1">
      <View className="flex-row items-center justify-between gap-2">
        <AppText role="heading" variant="button" className="shrink" maxFontSizeMultiplier={1.15}>
          {t('fly.hint.title')}
        </AppText>
        <Button
          isCompact
          hitSlop={4}
          label={t('fly.hint.dismiss')}
          onPress={() => updateSettings({ gestureHintDismissed: true })}
        />
      </View>
      {Object.entries(GESTURE_ICONS).map(([gesture, icon]) => (
        <View key={gesture} className="flex-row items-center gap-2">
          <Icon iconSet="material" name={icon} size={18} tone="accent" />
          <AppText
            variant="secondary"
            tone="foreground"
            className="flex-1"
            maxFontSizeMultiplier={1.15}
          >
            {t(`fly.hint.${gesture}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}
