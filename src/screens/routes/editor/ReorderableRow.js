import { Pressable, View } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';
import AppPressable from '../../../components/AppPressable';
import Icon from '../../../components/Icon';
import { useTranslator } from '../../../hooks/useSettings';

/**
 * A pressable row of a ReorderableList, with a handle that moves it. onMove receives -1 or 1; it is a
 * screen reader's substitute for the handle.
 */
export default function ReorderableRow({ height, onPress, onMove, children }) {
  const t = useTranslator();
  const startReordering = useReorderableDrag();
  const isActive = useIsActive();
  return (
    <View
      testID={isActive ? 'lifted-row' : undefined}
      className={isActive ? 'bg-control' : 'bg-panel'}
      style={{ height }}
    >
      <AppPressable
        role="button"
        className="flex-1 flex-row items-center gap-3 px-5 active:bg-card"
        accessibilityActions={[
          { name: 'moveUp', label: t('routes.editor.moveUp') },
          { name: 'moveDown', label: t('routes.editor.moveDown') },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)
        }
        onPress={onPress}
      >
        {children}
        <Icon name="reorder-two-outline" tone="mutedForeground" />
      </AppPressable>
      <Pressable
        testID="reorder-handle"
        accessible={false}
        focusable={false}
        className="absolute bottom-0 right-0 top-0 w-[52px]"
        onPressIn={startReordering}
      />
      <View className="absolute bottom-0 left-5 right-5 h-px bg-divider" />
    </View>
  );
}
