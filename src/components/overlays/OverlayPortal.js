import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

/** Draws children above all screens, in the area that the keyboard leaves free. */
export default function OverlayPortal({ children }) {
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <View className="flex-1">{children}</View>
      </KeyboardAvoidingView>
    </Portal>
  );
}
