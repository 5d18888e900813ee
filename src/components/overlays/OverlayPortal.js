import { useEffect } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import PartBoundary from '../PartBoundary';
import { useOverlayRegistration } from './OverlayCount';

/**
 * Draws children above all screens, in the area that the keyboard leaves free. They render outside
 * their screen's error boundary, so a render error is contained here and calls onClose.
 */
export default function OverlayPortal({ onClose, children }) {
  useOverlayRegistration();

  // KeyboardAvoidingView ignores a keyboard that is already open, which would cover a sheet.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Portal>
      <PartBoundary onError={onClose}>
        <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
          <View className="flex-1">{children}</View>
        </KeyboardAvoidingView>
      </PartBoundary>
    </Portal>
  );
}
