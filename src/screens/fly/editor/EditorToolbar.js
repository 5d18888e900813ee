import { View } from 'react-native';
import Button from '../../../components/Button';
import IconButton from '../../../components/IconButton';
import { useTranslator } from '../../../hooks/useSettings';
import { getRectStyle } from '../rectStyle';

// The toolbar has a fixed width, so larger system text would push Done off the screen.
const TEXT_BUTTON_PROPS = { style: { flexGrow: 1 }, maxFontSizeMultiplier: 1 };

export default function EditorToolbar({ rect, gap, onCancel, onReset, onAdd, onDone }) {
  const t = useTranslator();
  return (
    <View className="flex-row" style={[getRectStyle(rect), { gap }]}>
      <Button label={t('common.cancel')} variant="dark" {...TEXT_BUTTON_PROPS} onPress={onCancel} />
      <IconButton variant="map" icon="refresh" label={t('widgets.reset')} onPress={onReset} />
      <IconButton
        variant="map"
        icon="add-circle"
        tone="accent"
        label={t('widgets.addMeter')}
        onPress={onAdd}
      />
      <Button label={t('common.done')} {...TEXT_BUTTON_PROPS} onPress={onDone} />
    </View>
  );
}
