import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';
import AppText from '../../../components/AppText';
import IconTile from '../../../components/IconTile';
import { MIN_ROUTE_POINT_COUNT } from '../../../config/limits';
import { useServices } from '../../../context/ServicesContext';
import { useTranslator } from '../../../hooks/useSettings';
import { clampNumber } from '../../../utils/clampNumber';
import PointRow from './PointRow';
import ReorderableRow from './ReorderableRow';
import TaskPointRow from './TaskPointRow';

const BASE_ROW_HEIGHT = 54;
const MAX_ROW_SCALE = 1.3;

// The height does not follow the content, so that adding a point never moves the map.
const VISIBLE_ROW_COUNT = 4;
const VISIBLE_TASK_ROW_COUNT = 6;

// In heights of the list.
const BASE_WINDOW_SIZE = 5;

const CONTENT_STYLE = { flexGrow: 1 };
const CELL_ANIMATIONS = { opacity: 1, transform: [] };

export function usePointListSize(task) {
  const { fontScale } = useWindowDimensions();
  const rowHeight = Math.round(BASE_ROW_HEIGHT * clampNumber(fontScale, 1, MAX_ROW_SCALE));
  return { rowHeight, listHeight: (task ? VISIBLE_TASK_ROW_COUNT : VISIBLE_ROW_COUNT) * rowHeight };
}

/** The draft's points in order. Pressing a row opens it, and its handle moves it to another index. */
export default function PointList({ draft, onOpenPoint }) {
  const { course, route, selectedIndex } = draft;
  const { points, task } = route;
  const { haptics } = useServices().platform;
  const listRef = useRef(null);
  const { rowHeight, listHeight } = usePointListSize(task);
  const [indexChangeCount, setIndexChangeCount] = useState(0);
  // The window grows while a row is moved, so that the row stays mounted however far the list scrolls.
  const windowSize = BASE_WINDOW_SIZE + indexChangeCount;

  useEffect(() => {
    if (selectedIndex !== null) {
      listRef.current.scrollToIndex({ index: selectedIndex, viewPosition: 0.5 });
    }
  }, [selectedIndex]);

  function countIndexChange() {
    haptics.playFeedback('selection');
    setIndexChangeCount((count) => count + 1);
  }

  function handleIndexChange() {
    'worklet';
    scheduleOnRN(countIndexChange);
  }

  function handleDragEnd() {
    'worklet';
    scheduleOnRN(setIndexChangeCount, 0);
  }

  function moveRow(index, step) {
    if (points[index + step]) {
      draft.reorderPoint(index, index + step);
    }
  }

  function renderRow({ index }) {
    const isSelected = index === selectedIndex;
    return (
      <ReorderableRow
        height={rowHeight}
        onPress={() => onOpenPoint(index)}
        onMove={(step) => moveRow(index, step)}
      >
        {task ? (
          <TaskPointRow route={route} course={course} index={index} isSelected={isSelected} />
        ) : (
          <PointRow
            point={points[index]}
            previousPoint={points[index - 1]}
            pointNumber={index + 1}
            isSelected={isSelected}
          />
        )}
      </ReorderableRow>
    );
  }

  return (
    <View className="shrink grow overflow-hidden" style={{ height: listHeight }}>
      <ReorderableList
        ref={listRef}
        data={points}
        keyExtractor={(_, index) => String(index)}
        renderItem={renderRow}
        getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
        windowSize={windowSize}
        contentContainerStyle={CONTENT_STYLE}
        ListEmptyComponent={<FirstPointPrompt namespace={task ? 'tasks' : 'routes'} />}
        ListFooterComponent={points.length > 0 && <EditHint pointCount={points.length} />}
        cellAnimations={CELL_ANIMATIONS}
        shouldUpdateActiveItem
        onIndexChange={handleIndexChange}
        onDragEnd={handleDragEnd}
        onReorder={({ from, to }) => draft.reorderPoint(from, to)}
      />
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
