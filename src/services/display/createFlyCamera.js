import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { isAirTransport } from '../../config/transportTypes';
import { calculateAngleDifference, normalizeBearing } from '../../domain/geo/angles';
import { selectMapHeading } from '../../domain/instruments/heading';
import { CRUISE_ZOOM, getDefaultZoom } from '../../domain/layout/pages';
import { clampNumber } from '../../utils/clampNumber';

const THERMAL_ZOOM = getDefaultZoom('thermal');
const MIN_ZOOM = 2;
const MAX_ZOOM = 18;

// Much shorter than the second between fixes, so that the map is idle most of the time.
const ANIMATION_MILLIS = 350;

// Android reports no camera change when a gesture ends, so following resumes after this pause.
const GESTURE_TIMEOUT_MILLIS = 700;
const MIN_ZOOM_CHANGE = 0.0001;
const MIN_HEADING_CHANGE_DEG = 0.01;

/**
 * Decides where the Fly screen's map looks. Its store holds `isFollowing` and what the map last
 * reported: `center`, `zoomLevel` and `headingDeg`.
 */
export function createFlyCamera({
  clock,
  settingsStore,
  readingsStore,
  animationMillis = ANIMATION_MILLIS,
}) {
  const store = createStore(() => ({
    isFollowing: true,
    center: null,
    zoomLevel: null,
    headingDeg: 0,
  }));
  // A view is the pilot's choice of zoom and heading; a null heading is automatic. A thermal has its
  // own view, so that the map returns to the cruise view afterwards.
  const cruiseView = { zoomLevel: CRUISE_ZOOM, headingDeg: null };
  let view = cruiseView;
  // Without a position the map shows a whole region, whose zoom is of no use afterwards.
  const overview = { zoomLevel: null };
  // On the Fly screen the page has the zoom instead of the view.
  let page = null;
  let connection = null;
  let lastTarget = null;
  let lastGestureAt = -Infinity;
  // True from a gesture until the next stop. Android's isGestureActive is false during the inertia
  // of a gesture, and once the first of two simultaneous gestures has ended.
  let isUserControlled = false;
  let wasAutorotating = settingsStore.getState().autorotate;

  function getZoomOwner() {
    return readingsStore.getState().flightState.lastFix === null ? overview : (page ?? view);
  }

  /** A pinch changes the zoom with every frame, so it is saved when the map next moves. */
  function savePageZoom() {
    if (page !== null && page.zoomLevel !== page.savedZoomLevel) {
      page.savedZoomLevel = page.zoomLevel;
      page.saveZoom(page.zoomLevel);
    }
  }

  function selectView({ soaring }, { thermalZoom, transport }) {
    if (!soaring.isCircling || !thermalZoom || !isAirTransport(transport)) {
      view = cruiseView;
    } else if (view === cruiseView) {
      view = { zoomLevel: Math.max(THERMAL_ZOOM, cruiseView.zoomLevel), headingDeg: 0 };
    }
  }

  function calculateTarget() {
    const readings = readingsStore.getState();
    const settings = settingsStore.getState();
    const { isFollowing } = store.getState();
    if (settings.autorotate !== wasAutorotating) {
      wasAutorotating = settings.autorotate;
      cruiseView.headingDeg = null;
    }
    if (isFollowing) {
      selectView(readings, settings);
    }
    const automaticDeg = settings.autorotate ? selectMapHeading(readings, settings.compass) : 0;
    return {
      position: isFollowing ? readings.flightState.lastFix : null,
      zoomLevel: getZoomOwner().zoomLevel,
      headingDeg: view.headingDeg ?? Math.round(automaticDeg),
    };
  }

  function moveCamera(durationMillis = animationMillis) {
    savePageZoom();
    isUserControlled = false;
    lastTarget = calculateTarget();
    const { position, zoomLevel, headingDeg } = lastTarget;
    const shownDeg = store.getState().headingDeg;
    // A stop cancels the animation before it, and on iOS resets an omitted padding, so it is complete.
    connection?.setCamera({
      ...(position && { centerCoordinate: [position.lon, position.lat] }),
      ...(zoomLevel !== null && { zoomLevel }),
      heading: shownDeg + calculateAngleDifference(shownDeg, headingDeg),
      padding: connection.padding,
      animationMode: durationMillis > 0 ? 'easeTo' : 'none',
      animationDuration: durationMillis,
    });
  }

  function updateCamera() {
    const isGestureActive = clock.getMonotonicTime() - lastGestureAt < GESTURE_TIMEOUT_MILLIS;
    if (!isGestureActive && (isUserControlled || !shallow(calculateTarget(), lastTarget))) {
      moveCamera();
    }
  }

  function applyGesture(camera, isMultiTouch) {
    const previous = store.getState();
    const turnDeg = Math.abs(calculateAngleDifference(previous.headingDeg, camera.headingDeg));
    const isZoomed = Math.abs(camera.zoomLevel - previous.zoomLevel) > MIN_ZOOM_CHANGE;
    // A gesture's first event can contain the rest of an autorotation that it interrupted.
    const isTurned = isUserControlled && turnDeg > MIN_HEADING_CHANGE_DEG;
    if (isZoomed) {
      getZoomOwner().zoomLevel = camera.zoomLevel;
    }
    if (isTurned) {
      view.headingDeg = camera.headingDeg;
    }
    if (!isMultiTouch && !isZoomed && !isTurned && !shallow(camera.center, previous.center)) {
      store.setState({ isFollowing: false });
    }
    lastGestureAt = clock.getMonotonicTime();
    isUserControlled = true;
  }

  return {
    store,

    /** Moves the map through setCamera until the returned function is called. */
    connectMap({ setCamera, padding }) {
      connection = { setCamera, padding };
      moveCamera();
      const unsubscribers = [readingsStore, settingsStore].map((source) =>
        source.subscribe(updateCamera),
      );
      return () => {
        connection = null;
        unsubscribers.forEach((unsubscribe) => unsubscribe());
      };
    },

    /** Shows a page at its zoomLevel. saveZoom receives each level that the pilot chooses for it. */
    showPage({ zoomLevel, saveZoom }) {
      savePageZoom();
      page = { zoomLevel, savedZoomLevel: zoomLevel, saveZoom };
      moveCamera();
    },

    /** A stop sent before the map was mounted is lost. */
    handleMapLoad: () => moveCamera(0),

    /** Takes Mapbox's `onCameraChanged` event. A pan switches to Free; a pinch or twist does not. */
    handleCameraChange({ properties, gestures }, isMultiTouch) {
      const [lon, lat] = properties.center;
      const camera = {
        center: { lat, lon },
        zoomLevel: properties.zoom,
        headingDeg: properties.heading,
      };
      if (gestures.isGestureActive || isUserControlled) {
        applyGesture(camera, isMultiTouch);
      }
      store.setState(camera);
    },

    toggleFollowing() {
      const isFollowing = !store.getState().isFollowing;
      if (isFollowing && settingsStore.getState().autorotate) {
        cruiseView.headingDeg = null;
      }
      store.setState({ isFollowing });
      moveCamera();
    },

    changeZoom(stepCount) {
      const owner = getZoomOwner();
      const zoomLevel = owner.zoomLevel ?? store.getState().zoomLevel ?? CRUISE_ZOOM;
      owner.zoomLevel = clampNumber(zoomLevel + stepCount, MIN_ZOOM, MAX_ZOOM);
      moveCamera();
    },

    rotateMap(turnDeg) {
      view.headingDeg = normalizeBearing(
        (view.headingDeg ?? store.getState().headingDeg) + turnDeg,
      );
      store.setState({ isFollowing: false });
      moveCamera(0);
    },

    /** Holds north up. If north is already held, autorotation resumes. */
    resetNorth() {
      const isNorthHeld = view.headingDeg === 0;
      view.headingDeg = settingsStore.getState().autorotate && !isNorthHeld ? 0 : null;
      moveCamera();
    },
  };
}
