import { Children } from 'react';
import { View } from 'react-native';

/** Buttons that share a line, and wrap when their labels do not fit. */
export default function ButtonRow({ children }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.map(
        children,
        (button) => button && <View className="min-w-[30%] max-w-full grow">{button}</View>,
      )}
    </View>
  );
}
