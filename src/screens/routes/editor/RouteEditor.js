import { useRef, useState } from 'react';
import { View } from 'react-native';
import Button from '../../../components/Button';
import ButtonRow from '../../../components/ButtonRow';
import IconButton from '../../../components/IconButton';
import MapBackButton from '../../../components/map/MapBackButton';
import MapPanelLayout from '../../../components/map/MapPanelLayout';
import UnsavedChangesGuard from '../../../components/overlays/UnsavedChangesGuard';
import { calculateBoundingBox } from '../../../domain/geo/lineCoordinates';
import { padBbox } from '../../../domain/geo/bbox';
import { isClosedRoute } from '../../../domain/route/pointEdits';
import { listOutlines } from '../../../domain/task/outlines';
import { useTranslator } from '../../../hooks/useSettings';
import PlanPanel from '../plan/PlanPanel';
import EditorHeader from './EditorHeader';
import EditorMap from './EditorMap';
import EditorOverlay from './EditorOverlay';
import PointList, { usePointListSize } from './PointList';
import { useIsNarrowPanel } from './useIsNarrowPanel';
import { useRouteDraft } from './useRouteDraft';
import { useRouteSaving } from './useRouteSaving';

// Keeps enough map around the first point to tap the second one.
const SINGLE_POINT_MARGIN_M = 4000;

// A larger cylinder of a task is seen only where the route touches it.
const MAX_FITTED_RADIUS_M = 10_000;

const CAMERA_ANIMATION = { animationMode: 'easeTo', animationDuration: 300 };

function getBoundingBox(points) {
  if (points.length === 0) {
    return undefined;
  }
  const bbox = calculateBoundingBox(points);
  return points.length === 1 ? padBbox(bbox, SINGLE_POINT_MARGIN_M) : bbox;
}

function listFittedPositions({ route, course }) {
  if (course === null) {
    return route.points;
  }
  const outlines = listOutlines(route, course).filter(
    ({ pointIndex }) => route.points[pointIndex].radiusM <= MAX_FITTED_RADIUS_M,
  );
  return [...course.contacts, ...outlines.flatMap(({ positions }) => positions)];
}

/** Edits a copy of initialRoute, which is `{ name, points, task }` and has an id if it is stored. */
export default function RouteEditor({ initialRoute }) {
  const draft = useRouteDraft(initialRoute);
  const { hasChanges, ...savingState } = useRouteSaving(initialRoute, draft.route);
  const [overlayName, setOverlayName] = useState(null);
  // The map keeps this box in view until the user moves it.
  const [bbox, setBbox] = useState(() => getBoundingBox(listFittedPositions(draft)));
  const cameraRef = useRef(null);
  const [prefersPlan, setPrefersPlan] = useState(() => isClosedRoute(initialRoute.points));
  const showsPlan = prefersPlan && draft.isComplete && !draft.route.task;
  const { listHeight } = usePointListSize(draft.route.task);

  function openPoint(index) {
    draft.selectPoint(index);
    setOverlayName('pointMenu');
  }

  function openPointFromList(index) {
    const { lat, lon } = draft.route.points[index];
    if (!bbox) {
      cameraRef.current?.setCamera({ centerCoordinate: [lon, lat], ...CAMERA_ANIMATION });
    }
    openPoint(index);
  }

  return (
    <>
      <MapPanelLayout
        maxHeight={draft.route.task ? '62%' : '54%'}
        isScrollable={false}
        renderMap={(insets) => (
          <EditorMap
            draft={draft}
            insets={insets}
            bbox={bbox}
            cameraRef={cameraRef}
            onOpenPoint={openPoint}
            onCameraGesture={() => setBbox(undefined)}
          />
        )}
        toolbar={<EditorToolbar draft={draft} onOpenOverlay={setOverlayName} />}
        header={
          <EditorHeader
            draft={draft}
            showsPlan={showsPlan}
            onTogglePlan={() => setPrefersPlan(!showsPlan)}
            onOpenOverlay={setOverlayName}
          />
        }
        footer={<EditorFooter isComplete={draft.isComplete} {...savingState} />}
      >
        {showsPlan ? (
          <PlanPanel points={draft.route.points} height={listHeight} />
        ) : (
          <PointList draft={draft} onOpenPoint={openPointFromList} />
        )}
      </MapPanelLayout>
      <EditorOverlay
        name={overlayName}
        draft={draft}
        onChange={setOverlayName}
        onShowRoute={() => setBbox(getBoundingBox(listFittedPositions(draft)))}
        onShowPoints={(points) => setBbox(getBoundingBox(points))}
      />
      <UnsavedChangesGuard hasChanges={hasChanges} />
    </>
  );
}

function EditorToolbar({ draft, onOpenOverlay }) {
  const t = useTranslator();
  return (
    <>
      <MapBackButton />
      <View className="flex-row gap-2">
        <IconButton
          icon="arrow-undo-outline"
          variant="map"
          label={t('routes.editor.undo')}
          isRepeatable
          disabled={!draft.canUndo}
          onPress={draft.undoEdit}
        />
        <IconButton
          icon="bookmark-outline"
          variant="map"
          label={t('tasks.editor.addBookmarks')}
          onPress={() => onOpenOverlay('bookmarks')}
        />
        {draft.route.task ? (
          <IconButton
            icon="qr-code-outline"
            variant="map"
            label={t('tasks.code.title')}
            disabled={!draft.isComplete}
            onPress={() => onOpenOverlay('code')}
          />
        ) : (
          <IconButton
            icon="keypad-outline"
            variant="map"
            label={t('routes.editor.addByCoordinates')}
            onPress={() => onOpenOverlay('addPoint')}
          />
        )}
      </View>
    </>
  );
}

function EditorFooter({ isComplete, isActive, saveMutation, activation }) {
  const t = useTranslator();
  const isNarrow = useIsNarrowPanel();
  return (
    <ButtonRow>
      <Button
        label={t(isActive ? 'routes.clearActive' : 'routes.setActive')}
        icon={isActive ? 'close' : 'navigate-outline'}
        variant="secondary"
        disabled={saveMutation.isPending || (!isComplete && !isActive)}
        isCompact={isNarrow}
        isBusy={activation.isPending}
        onPress={() => activation.mutate()}
      />
      <Button
        label={t('common.save')}
        disabled={activation.isPending || !isComplete}
        isCompact={isNarrow}
        isBusy={saveMutation.isPending}
        onPress={() => saveMutation.mutate()}
      />
    </ButtonRow>
  );
}
