import { View } from 'react-native';
import AppText from './AppText';
import Logo from './Logo';

export default function AppIdentity({ caption }) {
  return (
    <View className="items-center gap-1">
      <Logo />
      <AppText role="heading" variant="display" className="pt-4">
        Ridgewing
      </AppText>
      <AppText tone="mutedForeground" className="text-center">
        {caption}
      </AppText>
    </View>
  );
}
