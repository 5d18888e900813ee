import { useMutation } from '@tanstack/react-query';
import { useWindowDimensions, View } from 'react-native';
import AppIdentity from '../../components/AppIdentity';
import Button from '../../components/Button';
import RiskNotice from '../../components/RiskNotice';
import ScrollContent from '../../components/ScrollContent';
import { useServices } from '../../context/ServicesContext';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useTranslator } from '../../hooks/useSettings';

// In a shorter window the logo would push Accept off the screen.
const MIN_HEIGHT_WITH_LOGO = 660;

export default function WelcomeScreen() {
  const t = useTranslator();
  const isLandscape = useIsLandscape();
  const { height, fontScale } = useWindowDimensions();
  const hasLogo = height / fontScale >= MIN_HEIGHT_WITH_LOGO;
  const { locationAccess, settings } = useServices();
  const acceptance = useMutation({
    async mutationFn() {
      await settings.updateSettings({ riskAccepted: true });
      await locationAccess.requestForegroundPermission();
    },
  });

  const caption = t('welcome.tagline');
  const acceptButton = <Button label={t('welcome.accept')} onPress={() => acceptance.mutate()} />;

  if (isLandscape) {
    return (
      <ScrollContent>
        <View className="grow flex-row items-center gap-6">
          <View className="w-2/5 gap-6">
            <AppIdentity caption={caption} />
            {acceptButton}
          </View>
          <View className="flex-1">
            <RiskNotice />
          </View>
        </View>
      </ScrollContent>
    );
  }
  // Accept scrolls with the notice, so that it cannot be pressed before the notice has been in view.
  return (
    <ScrollContent>
      <View className={`grow justify-center ${hasLogo ? 'gap-6 py-3' : 'gap-4 pt-1'}`}>
        <AppIdentity caption={caption} hasLogo={hasLogo} />
        <RiskNotice />
      </View>
      {acceptButton}
    </ScrollContent>
  );
}
