import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';
import AppIdentity from '../../components/AppIdentity';
import Button from '../../components/Button';
import RiskNotice from '../../components/RiskNotice';
import ScrollContent from '../../components/ScrollContent';
import { useServices } from '../../context/ServicesContext';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { useTranslator } from '../../hooks/useSettings';

export default function WelcomeScreen() {
  const t = useTranslator();
  const isLandscape = useIsLandscape();
  const { locationAccess, settings } = useServices();
  const acceptance = useMutation({
    async mutationFn() {
      await settings.updateSettings({ riskAccepted: true });
      await locationAccess.requestForegroundPermission();
    },
  });

  // Accept scrolls with the notice, so that it cannot be pressed before the notice has been in view.
  return (
    <ScrollContent>
      <View
        className={`grow justify-center gap-6 py-3 ${isLandscape ? 'flex-row items-center' : 'flex-col'}`}
      >
        <AppIdentity caption={t('welcome.tagline')} />
        <View className={isLandscape ? 'flex-1' : ''}>
          <RiskNotice />
        </View>
      </View>
      <Button label={t('welcome.accept')} onPress={() => acceptance.mutate()} />
    </ScrollContent>
  );
}
