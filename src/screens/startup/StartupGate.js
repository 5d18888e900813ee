import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import ErrorState from '../../components/ErrorState';
import { useServices } from '../../context/ServicesContext';
import { useTranslator } from '../../hooks/useSettings';

const FONT_ASSETS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };

/** Keeps the splash screen until fonts and services are ready. A failure never resets stored data. */
export default function StartupGate({ children }) {
  const t = useTranslator();
  const { platform, startServices } = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const startup = useQuery({
    queryKey: ['startup'],
    queryFn: () => startServices().then(() => true),
    gcTime: Infinity,
  });
  const isSettled = !startup.isPending && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isSettled) {
      platform.appState.hideSplashScreen();
    }
  }, [isSettled, platform]);

  if (!isSettled) {
    return null;
  }
  if (startup.isError) {
    return (
      <ErrorState
        title={t('app.startupFailedTitle')}
        message={t('app.startupFailedMessage')}
        error={startup.error}
        onRetry={() => startup.refetch()}
      />
    );
  }
  return children;
}
