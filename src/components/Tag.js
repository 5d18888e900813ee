import { View } from 'react-native';
import { TINT_TONE_CLASSES } from '../styles/tones';
import AppText from './AppText';

export default function Tag({ label, tone = 'accent' }) {
  return (
    <View className={`shrink rounded-lg px-2 py-1 ${TINT_TONE_CLASSES[tone]}`}>
      <AppText variant="tag" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}
