import { useMemo } from 'react';
import { useStore } from 'zustand';
import CylinderLayer from '../../../components/map/CylinderLayer';
import RouteLineLayer from '../../../components/map/RouteLineLayer';
import { calculateAngleDifference } from '../../../domain/geo/angles';
import { selectMarkerIndexes } from '../../../domain/route/markerSelection';
import { isClosedRoute, listLinkedIndexes } from '../../../domain/route/pointEdits';
import { offsetPosition } from '../../../domain/route/screenProjection';
import PointMarker from './PointMarker';

const NO_POINTS = [];
const DIMMED_OPACITY = 0.35;

/**
 * The draft's line and markers. A drag goes through dragStore, so that each move renders one marker
 * and two legs, however long the route is.
 */
export default function EditableRouteLayer({
  draft,
  dragStore,
  viewport,
  getZoom,
  onOpenPoint,
  onTouchChange,
}) {
  const { route, course, selectedIndex } = draft;
  const markerIndexes = useMemo(
    () => (viewport ? selectMarkerIndexes(route.points, selectedIndex, viewport) : []),
    [route.points, selectedIndex, viewport],
  );

  function handleTouchChange(isTouched) {
    dragStore.setState({ draggedPoint: null });
    onTouchChange(isTouched);
  }

  /** Markers would hide the cylinders of a task, and the finish of a closed route its start. */
  function hasMarker(index) {
    const isClosingPoint = index === route.points.length - 1 && isClosedRoute(route.points);
    return index === selectedIndex || (course === null && !isClosingPoint);
  }

  function renderMarker(index) {
    const point = route.points[index];
    const indexes = route.task ? [index] : listLinkedIndexes(route.points, index);
    const getDragPosition = (offset) => offsetPosition(point, offset, getZoom());
    return (
      <DraggableMarker
        key={index}
        index={index}
        point={point}
        centerLon={viewport.center.lon}
        dragStore={dragStore}
        isSelected={index === selectedIndex}
        onPress={() => onOpenPoint(index)}
        onTouchChange={handleTouchChange}
        onDrag={(offset) =>
          dragStore.setState({
            draggedPoint: { index, indexes, position: getDragPosition(offset) },
          })
        }
        onDrop={(offset) => draft.movePoint(index, getDragPosition(offset))}
      />
    );
  }

  return (
    <>
      <CylinderLayer id="draft-cylinders" route={route} course={course} />
      <DraftLines points={course?.contacts ?? route.points} dragStore={dragStore} />
      {markerIndexes.filter(hasMarker).map(renderMarker)}
    </>
  );
}

function DraftLines({ points, dragStore }) {
  const { draggedPoint } = useStore(dragStore);
  const draggedLegPoints = draggedPoint
    ? [
        points[draggedPoint.indexes.at(-1) - 1],
        draggedPoint.position,
        points[draggedPoint.indexes[0] + 1],
      ].filter(Boolean)
    : NO_POINTS;
  return (
    <>
      <RouteLineLayer id="draft" points={points} opacity={draggedPoint ? DIMMED_OPACITY : 1} />
      <RouteLineLayer id="draft-drag" points={draggedLegPoints} />
    </>
  );
}

function DraggableMarker({ index, point, centerLon, dragStore, isSelected, ...markerProps }) {
  const dragPosition = useStore(dragStore, ({ draggedPoint }) =>
    draggedPoint?.indexes.includes(index) ? draggedPoint.position : null,
  );
  const { lat, lon } = dragPosition ?? point;
  // Next to the antimeridian, the marker belongs on the copy of the world that is in view.
  const nearestLon = centerLon + calculateAngleDifference(centerLon, lon);
  return (
    <PointMarker
      coordinate={[nearestLon, lat]}
      pointNumber={index + 1}
      isSelected={isSelected || dragPosition !== null}
      {...markerProps}
    />
  );
}
