import { useEffect, useMemo, useRef } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import AppPressable from '../../../components/AppPressable';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import IconTile from '../../../components/IconTile';
import { MIN_ROUTE_POINT_COUNT } from '../../../config/limits';
import { reorderPoint } from '../../../domain/route/pointEdits';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useTranslator } from '../../../hooks/useSettings';
import { clampNumber } from '../../../utils/clampNumber';
import PointRow from './PointRow';
import TaskPointRow from './TaskPointRow';
import { useRowReorder } from './useRowReorder';

const BASE_ROW_HEIGHT = 54;
const MAX_ROW_SCALE = 1.3;

// The height does not follow the content, so that adding a point never moves the map.
const VISIBLE_ROW_COUNT = 4;
const VISIBLE_TASK_ROW_COUNT = 6;

const CONTENT_STYLE = { flexGrow: 1 };

export function usePointListSize(task) {
  const { fontScale } = useWindowDimensions();
  const rowHeight = Math.round(BASE_ROW_HEIGHT * clampNumber(fontScale, 1, MAX_ROW_SCALE));
  return { rowHeight, listHeight: (task ? VISIBLE_TASK_ROW_COUNT : VISIBLE_ROW_COUNT) * rowHeight };
}

/** The draft's points in order. A tap opens one, and its handle drags it to another index. */
export default function PointList({ draft, onOpenPoint }) {
  const { course, selectedIndex } = draft;
  const { task } = draft.route;
  const listRef = useRef(null);
  const [size, handleLayout] = useLayoutSize();
  const { rowHeight, listHeight } = usePointListSize(task);
  const { drag, rowTop, handleScroll, responderProps } = useRowReorder({
    listRef,
    listHeight: size?.height,
    rowCount: draft.route.points.length,
    rowHeight,
    onReorder: draft.reorderPoint,
  });
  const points = useMemo(
    () =>
      drag ? reorderPoint(draft.route.points, drag.fromIndex, drag.toIndex) : draft.route.points,
    [draft.route.points, drag],
  );

  useEffect(() => {
    if (selectedIndex !== null) {
      listRef.current.scrollToIndex({ index: selectedIndex, viewPosition: 0.5 });
    }
  }, [selectedIndex]);

  function renderRow(index, isSelected) {
    return (
      <View className="flex-1 flex-row items-center gap-3 px-5">
        {task ? (
          <TaskPointRow
            route={{ points, task }}
            course={drag ? null : course}
            index={index}
            isSelected={isSelected}
          />
        ) : (
          <PointRow
            point={points[index]}
            previousPoint={points[index - 1]}
            pointNumber={index + 1}
            isSelected={isSelected}
          />
        )}
        <Icon name="reorder-two-outline" tone="mutedForeground" />
      </View>
    );
  }

  function moveRow(index, step) {
    if (points[index + step]) {
      draft.reorderPoint(index, index + step);
    }
  }

  return (
    <View
      className="shrink grow overflow-hidden"
      style={{ height: listHeight }}
      onLayout={handleLayout}
    >
      <FlatList
        ref={listRef}
        data={points}
        renderItem={({ index }) => (
          <RowButton
            height={rowHeight}
            onPress={() => onOpenPoint(index)}
            onMove={(step) => moveRow(index, step)}
          >
            {index !== drag?.toIndex && renderRow(index, !drag && index === selectedIndex)}
          </RowButton>
        )}
        getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
        windowSize={5}
        contentContainerStyle={CONTENT_STYLE}
        ListEmptyComponent={<FirstPointPrompt namespace={task ? 'tasks' : 'routes'} />}
        ListFooterComponent={points.length > 0 && <EditHint pointCount={points.length} />}
        scrollEventThrottle={16}
        onScroll={handleScroll}
      />
      <View className="absolute bottom-0 right-0 top-0 w-[52px]" {...responderProps} />
      {drag && (
        <DraggedRow top={rowTop} height={rowHeight}>
          {renderRow(drag.toIndex, true)}
        </DraggedRow>
      )}
    </View>
  );
}

/** onMove receives -1 or 1; it is a screen reader's substitute for the drag. */
function RowButton({ height, onPress, onMove, children }) {
  const t = useTranslator();
  return (
    <AppPressable
      role="button"
      className="active:bg-card"
      style={{ height }}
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
      <View className="absolute bottom-0 left-5 right-5 h-px bg-divider" />
    </AppPressable>
  );
}

function DraggedRow({ top, height, children }) {
  const positionStyle = useAnimatedStyle(() => ({ transform: [{ translateY: top.get() }] }));
  return (
    <View pointerEvents="none" className="absolute left-0 right-0 top-0">
      <Animated.View style={[{ height }, positionStyle]}>
        <View className="flex-1 bg-control">{children}</View>
      </Animated.View>
    </View>
  );
}

function FirstPointPrompt({ namespace }) {
  const t = useTranslator();
  return (
    <View className="grow items-center justify-center gap-1 px-5 py-2">
      <IconTile name="gesture-tap" iconSet="material" />
      <AppText variant="rowTitle" className="pt-1 text-center">
        {t(`${namespace}.editor.firstPointTitle`)}
      </AppText>
      <AppText variant="secondary" className="text-center">
        {t(`${namespace}.editor.firstPointMessage`)}
      </AppText>
    </View>
  );
}

function EditHint({ pointCount }) {
  const t = useTranslator();
  const hasEnoughPoints = pointCount >= MIN_ROUTE_POINT_COUNT;
  return (
    <AppText variant="secondary" className="px-5 py-3 text-center">
      {t(hasEnoughPoints ? 'routes.editor.editHint' : 'routes.editor.secondPointHint')}
    </AppText>
  );
}
