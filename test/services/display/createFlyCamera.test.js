import { createStore } from 'zustand/vanilla';
import { createFlyCamera } from '../../../src/services/display/createFlyCamera';
import { createFakeClock } from '../../fakes/createFakeClock';

/** A camera connected to a map that applies each stop at once. `map` is what that map shows. */
function createConnectedCamera(settings) {
  const clock = createFakeClock();
  const settingsStore = createStore(() => ({
    autorotate: false,
    compass: 'gps',
    thermalZoom: true,
    transport: 'paraglider',
    ...settings,
  }));
  const readingsStore = createStore(() => ({ deviceHeading: null }));
  const camera = createFlyCamera({ clock, settingsStore, readingsStore });
  const map = { center: [0, 0], zoom: 5, heading: 0 };
  const stops = [];

  function moveMap(changes, { isGestureActive, isMultiTouch = false }) {
    Object.assign(map, changes);
    camera.handleCameraChange({ properties: map, gestures: { isGestureActive } }, isMultiTouch);
  }

  function emitFix({ lat = 47, courseDeg = 0, isCircling = false, delayMillis = 1000 } = {}) {
    clock.advanceTime(delayMillis);
    const lastFix = { lat, lon: 11 };
    readingsStore.setState({ flightState: { lastFix, courseDeg }, soaring: { isCircling } });
  }

  function setCamera(stop) {
    stops.push(stop);
    const { centerCoordinate: center = map.center, zoomLevel: zoom = map.zoom, heading } = stop;
    moveMap({ center, zoom, heading: (heading + 360) % 360 }, { isGestureActive: false });
  }

  emitFix();
  const disconnectMap = camera.connectMap({ setCamera, padding: { paddingTop: 40 } });
  return {
    camera,
    map,
    stops,
    settingsStore,
    emitFix,
    disconnectMap,
    moveMap,
    panMap: () => moveMap({ center: [12, 46] }, { isGestureActive: true }),
    moveTwoFingers(changes) {
      moveMap({ center: [11.01, 47] }, { isGestureActive: true, isMultiTouch: true });
      moveMap(changes, { isGestureActive: true, isMultiTouch: true });
    },
  };
}

describe('Follow and Free', () => {
  test('centers the map on each fix', () => {
    const { map, emitFix } = createConnectedCamera();

    emitFix({ lat: 47.1 });

    expect(map.center).toEqual([11, 47.1]);
  });

  test('leaves the map where one finger panned it', () => {
    const { map, emitFix, panMap } = createConnectedCamera();

    panMap();
    emitFix({ lat: 47.1 });

    expect(map.center).toEqual([12, 46]);
  });

  test('returns to the position when Follow is switched on', () => {
    const { camera, map, panMap } = createConnectedCamera();
    panMap();

    camera.toggleFollowing();

    expect(map.center).toEqual([11, 47]);
  });

  test('keeps following at the zoom and heading of a pinch and twist', () => {
    const { map, emitFix, moveTwoFingers } = createConnectedCamera();

    moveTwoFingers({ zoom: 13.4, heading: 30 });
    emitFix({ lat: 47.1 });

    expect(map).toEqual({ center: [11, 47.1], zoom: 13.4, heading: 30 });
  });

  test('keeps the zoom that the inertia of a pinch reached', () => {
    const { map, emitFix, moveMap, moveTwoFingers } = createConnectedCamera();

    moveTwoFingers({ zoom: 13 });
    moveMap({ zoom: 13.6 }, { isGestureActive: false, isMultiTouch: true });
    emitFix({ lat: 47.1 });

    expect(map.zoom).toBe(13.6);
  });

  test('does not move the map during a gesture', () => {
    const { stops, emitFix, moveTwoFingers } = createConnectedCamera();

    moveTwoFingers({ zoom: 13 });
    emitFix({ lat: 47.1, delayMillis: 100 });

    expect(stops).toHaveLength(1);
  });

  test('does not move a disconnected map', () => {
    const { stops, emitFix, disconnectMap } = createConnectedCamera();

    disconnectMap();
    emitFix({ lat: 47.1 });

    expect(stops).toHaveLength(1);
  });

  test('sends the padding with every stop', () => {
    const { camera, stops } = createConnectedCamera();

    camera.changeZoom(1);

    expect(stops.at(-1)).toMatchObject({ zoomLevel: 13, padding: { paddingTop: 40 } });
  });
});

describe('rotation', () => {
  test('turns the short way across north', () => {
    const { stops, emitFix } = createConnectedCamera({ autorotate: true });
    emitFix({ courseDeg: 350 });

    emitFix({ courseDeg: 10 });

    expect(stops.at(-1).heading).toBe(370);
  });

  test('autorotates in Free', () => {
    const { map, emitFix, panMap } = createConnectedCamera({ autorotate: true });
    panMap();

    emitFix({ courseDeg: 120 });

    expect(map).toMatchObject({ center: [12, 46], heading: 120 });
  });

  test('switches to Free when one finger turns the map', () => {
    const { camera } = createConnectedCamera();

    camera.rotateMap(-20);

    expect(camera.store.getState()).toMatchObject({ isFollowing: false, headingDeg: 340 });
  });

  test('holds north up after a tap on the compass, although autorotation is on', () => {
    const { camera, map, emitFix } = createConnectedCamera({ autorotate: true });

    camera.resetNorth();
    emitFix({ courseDeg: 120 });

    expect(map.heading).toBe(0);
  });

  test('resumes autorotation after a second tap on the compass', () => {
    const { camera, map, emitFix } = createConnectedCamera({ autorotate: true });
    emitFix({ courseDeg: 120 });

    camera.resetNorth();
    camera.resetNorth();

    expect(map.heading).toBe(120);
  });

  test('drops a heading set by finger when autorotation is switched on', () => {
    const { camera, map, emitFix, settingsStore } = createConnectedCamera();
    emitFix({ courseDeg: 120 });
    camera.rotateMap(40);

    settingsStore.setState({ autorotate: true });

    expect(map.heading).toBe(120);
  });
});

describe('in a thermal', () => {
  test('zooms in and holds north up', () => {
    const { map, emitFix } = createConnectedCamera({ autorotate: true });

    emitFix({ courseDeg: 120, isCircling: true });

    expect(map).toMatchObject({ zoom: 14, heading: 0 });
  });

  test('returns to the previous zoom and rotation afterwards', () => {
    const { camera, map, emitFix } = createConnectedCamera({ autorotate: true });
    camera.changeZoom(-2);
    emitFix({ isCircling: true });
    camera.changeZoom(1);

    emitFix({ courseDeg: 120 });

    expect(map).toMatchObject({ zoom: 10, heading: 120 });
  });

  test.each([{ thermalZoom: false }, { transport: 'car' }])(
    'keeps the zoom with %j',
    (settings) => {
      const { map, emitFix } = createConnectedCamera(settings);

      emitFix({ isCircling: true });

      expect(map.zoom).toBe(12);
    },
  );

  test('keeps the zoom in Free', () => {
    const { map, emitFix, panMap } = createConnectedCamera();
    panMap();

    emitFix({ isCircling: true });

    expect(map.zoom).toBe(12);
  });
});

describe('on a page', () => {
  test("keeps the page's zoom while circling", () => {
    const { camera, map, emitFix } = createConnectedCamera();
    camera.showPage({ zoomLevel: 11, saveZoom: jest.fn() });

    emitFix({ isCircling: true });

    expect(map.zoom).toBe(11);
  });

  test('saves the zoom of a pinch once', () => {
    const { camera, emitFix, moveTwoFingers } = createConnectedCamera();
    const saveZoom = jest.fn();
    camera.showPage({ zoomLevel: 11, saveZoom });

    [12, 13].forEach((zoom) => moveTwoFingers({ zoom }));
    [47.1, 47.2].forEach((lat) => emitFix({ lat }));

    expect(saveZoom.mock.calls).toEqual([[13]]);
  });
});
