import { View } from 'react-native';
import { TINT_TONE_CLASSES } from '../styles/tones';
import Icon from './Icon';

export default function IconTile({ name, iconSet, tone = 'accent' }) {
  return (
    <View className={`h-10 w-10 items-center justify-center rounded-xl ${TINT_TONE_CLASSES[tone]}`}>
      <Icon name={name} iconSet={iconSet} size={20} tone={tone} />
    </View>
  );
}
