import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../components/Button';
import ErrorBoundary from '../components/ErrorBoundary';
import { useTranslator } from '../hooks/useSettings';

const FILL_STYLE = { flex: 1 };

/**
 * Wraps every screen in the safe area, keyboard avoidance and an error boundary. A screen with a
 * full-screen map extends to the edges and positions its own controls.
 */
export default function ScreenFrame({ hasMap = false, isTab = false, children }) {
  const t = useTranslator();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isTab ? 0 : insets.bottom,
  };
  const backButton = navigation.canGoBack() && (
    <Button label={t('common.back')} variant="text" onPress={() => navigation.goBack()} />
  );
  return (
    <KeyboardAvoidingView behavior="padding" enabled={!hasMap && !isTab} style={FILL_STYLE}>
      {isFocused && <StatusBar style={hasMap ? 'dark' : 'light'} />}
      <View className="flex-1 bg-canvas" style={hasMap ? null : safeAreaStyle}>
        <ErrorBoundary fallbackActions={backButton}>{children}</ErrorBoundary>
      </View>
    </KeyboardAvoidingView>
  );
}
