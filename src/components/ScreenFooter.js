import { View } from 'react-native';
import ButtonRow from './ButtonRow';

/** Buttons that stay below a screen's scrolling content. */
export default function ScreenFooter({ children }) {
  return (
    <View className="w-full max-w-content self-center px-4 pb-3 pt-2">
      <ButtonRow>{children}</ButtonRow>
    </View>
  );
}
