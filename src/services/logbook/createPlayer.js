import { createStore } from 'zustand/vanilla';
import { createReplay } from '../../domain/replay/createReplay';
import { clampNumber } from '../../utils/clampNumber';
import { runStepsInSlices } from '../../utils/runSteps';

// The active route, the compass and airspace warnings belong to the present, not to a recording.
const UNRECORDED_READINGS = {
  target: null,
  isRouteFinished: false,
  deviceHeading: null,
  airspace: null,
};

// Faster numbers cannot be read, and the meters are the most expensive part of a frame.
const METER_INTERVAL_MILLIS = 150;

/**
 * Plays the ordered `points` of one flight. Its `store` holds `time`, `speedFactor` and `isPlaying`;
 * readingsStore replaces the live readings for the map, and meterStore does so for the meters.
 */
export function createPlayer({ points, initialTime, speedFactor, clock, terrain }) {
  const startTime = points[0].t;
  const endTime = points.at(-1).t;
  const clampTime = (time) => clampNumber(time, startTime, endTime);
  const replay = createReplay(points);
  const store = createStore(() => ({
    time: clampTime(initialTime ?? startTime),
    speedFactor,
    isPlaying: true,
  }));
  const readingsStore = createStore(calculateReadings);
  const meterStore = createStore(() => readingsStore.getState());
  let meterAgeMillis = 0;
  let isOpen = false;
  let isScrubbing = false;
  let isLoadingTerrain = false;

  function calculateReadings() {
    const readings = replay.getReadings(store.getState().time);
    const { fix } = readings.flightState;
    const groundElevationM = fix && terrain.getElevation(fix);
    return { ...UNRECORDED_READINGS, ...readings, groundElevationM };
  }

  /** Decodes the terrain under the shown point, and repeats if that point has changed meanwhile. */
  async function loadMissingTerrain() {
    const { flightState, groundElevationM } = readingsStore.getState();
    if (isLoadingTerrain || flightState.fix === null || groundElevationM !== null) {
      return;
    }
    isLoadingTerrain = true;
    const [elevationM] = await terrain.loadElevations([flightState.fix]).catch(() => [null]);
    isLoadingTerrain = false;
    if (readingsStore.getState().flightState.fix !== flightState.fix) {
      updateReadings();
    } else if (elevationM !== null) {
      readingsStore.setState({ groundElevationM: elevationM });
    }
  }

  function updateReadings() {
    readingsStore.setState(calculateReadings());
    loadMissingTerrain();
  }

  /** A paused player shows the complete soaring values as soon as its checkpoint exists. */
  function* buildCheckpoints() {
    const steps = replay.buildCheckpoints();
    while (isOpen && !steps.next().done) {
      const { soaring } = replay.getReadings(store.getState().time).flightState;
      if (soaring !== readingsStore.getState().flightState.soaring) {
        updateReadings();
      }
      yield;
    }
  }

  function moveTo(requestedTime) {
    const time = clampTime(requestedTime);
    store.setState(({ isPlaying }) => ({ time, isPlaying: isPlaying && time < endTime }));
    updateReadings();
  }

  function isAdvancing() {
    return store.getState().isPlaying && !isScrubbing;
  }

  function updateMeters() {
    meterAgeMillis = 0;
    meterStore.setState(readingsStore.getState());
  }

  function seekTo(time) {
    moveTo(time);
    updateMeters();
  }

  readingsStore.subscribe(() => {
    if (!isAdvancing()) {
      updateMeters();
    }
  });

  return {
    store,
    readingsStore,
    meterStore,
    startTime,
    endTime,
    seekTo,

    /** Starts the background work, and resolves when it has finished or the player was closed. */
    openPlayer() {
      isOpen = true;
      loadMissingTerrain();
      return runStepsInSlices(buildCheckpoints(), clock);
    },

    closePlayer() {
      isOpen = false;
    },

    /** Plays elapsedMillis of real time. */
    advanceTime(elapsedMillis) {
      if (!isAdvancing()) {
        return;
      }
      const state = store.getState();
      moveTo(state.time + elapsedMillis * state.speedFactor);
      meterAgeMillis += elapsedMillis;
      if (meterAgeMillis >= METER_INTERVAL_MILLIS) {
        updateMeters();
      }
    },

    /** At the end of the flight, playing starts again from its beginning. */
    togglePlayback() {
      const { time, isPlaying } = store.getState();
      store.setState({ isPlaying: !isPlaying });
      seekTo(time === endTime ? startTime : time);
    },

    /** Playback waits while a finger holds the slider. */
    setScrubbing(isActive) {
      isScrubbing = isActive;
    },

    setSpeedFactor: (factor) => store.setState({ speedFactor: factor }),
  };
}
