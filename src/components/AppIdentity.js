import { View } from 'react-native';
import AppText from './AppText';
import Logo from './Logo';

export default function AppIdentity({ caption, hasLogo = true }) {
  return (
    <View className="items-center gap-1">
      {hasLogo && <Logo />}
      <AppText role="heading" variant="display" className={hasLogo ? 'pt-4' : ''}>
        Ridgewing
      </AppText>
      <AppText tone="mutedForeground" className="text-center">
        {caption}
      </AppText>
    </View>
  );
}
