import './global.css';
import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import AirspaceAlarmFrame from './src/components/airspace/AirspaceAlarmFrame';
import ErrorBoundary from './src/components/ErrorBoundary';
import OverlayCount from './src/components/overlays/OverlayCount';
import SnackbarHost from './src/components/SnackbarHost';
import TapGuard from './src/components/TapGuard';
import { ServicesContext } from './src/context/ServicesContext';
import { createQueryClient } from './src/hooks/createQueryClient';
import RootNavigator from './src/navigation/RootNavigator';
import StartupGate from './src/screens/startup/StartupGate';
import { NAVIGATION_THEME, PAPER_THEME } from './src/styles/theme';
import { COLORS } from './src/styles/tokens';

const ROOT_STYLE = { flex: 1, backgroundColor: COLORS.canvas };

export default function App({ services }) {
  const [queryClient] = useState(() => createQueryClient(services));

  // PaperProvider hosts sheets and dialogs, so every context that they use is above it.
  return (
    <GestureHandlerRootView style={ROOT_STYLE}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>
            <StartupGate>
              <ErrorBoundary>
                <NavigationContainer theme={NAVIGATION_THEME}>
                  <TapGuard>
                    <OverlayCount>
                      <AirspaceAlarmFrame>
                        <PaperProvider theme={PAPER_THEME}>
                          <RootNavigator />
                          <SnackbarHost />
                        </PaperProvider>
                      </AirspaceAlarmFrame>
                    </OverlayCount>
                  </TapGuard>
                </NavigationContainer>
              </ErrorBoundary>
            </StartupGate>
          </QueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
