import { createStore } from 'zustand/vanilla';
import { createReplay } from '../../domain/replay/createReplay';
import { createScoreTimeline } from '../../domain/xc/scoreTimeline';
import { clampNumber } from '../../utils/clampNumber';
import { runStepsInSlices } from '../../utils/runSteps';

// Faster numbers cannot be read, and rendering them and the trail is most of the cost of a frame.
const PUBLISH_INTERVAL_MILLIS = 150;

/**
 * Plays the ordered `points` of one flight. Its `store` holds `time`, `speedFactor` and `isPlaying`,
 * and readingsStore replaces the live readings; during playback both change every 150 ms.
 * frameStore has the readings of every frame, for the camera and the position arrow.
 */
export function createPlayer({ points, initialTime, speedFactor, clock, terrain }) {
  const startTime = points[0].t;
  const endTime = points.at(-1).t;
  const replay = createReplay(points);
  let time = clampNumber(initialTime ?? startTime, startTime, endTime);
  let unpublishedMillis = 0;
  let isOpen = false;
  let isScrubbing = false;
  let isLoadingTerrain = false;
  let scoreTimeline = null;
  const store = createStore(() => ({ time, speedFactor, isPlaying: true }));
  const frameStore = createStore(calculateReadings);
  const readingsStore = createStore(() => frameStore.getState());

  function calculateReadings() {
    const readings = replay.getReadings(time);
    const { fix } = readings.flightState;
    const groundElevationM = fix && terrain.getElevation(fix);
    const score = scoreTimeline?.getScore(time) ?? null;
    return { ...readings, groundElevationM, xc: { ...readings.xc, score } };
  }

  /** Decodes the terrain under the shown point, and repeats if that point has changed meanwhile. */
  async function loadMissingTerrain() {
    const { flightState, groundElevationM } = frameStore.getState();
    if (isLoadingTerrain || flightState.fix === null || groundElevationM !== null) {
      return;
    }
    isLoadingTerrain = true;
    const [elevationM] = await terrain.loadElevations([flightState.fix]).catch(() => [null]);
    isLoadingTerrain = false;
    if (frameStore.getState().flightState.fix !== flightState.fix) {
      updateFrame();
    } else if (elevationM !== null) {
      frameStore.setState({ groundElevationM: elevationM });
    }
  }

  function updateFrame() {
    frameStore.setState(calculateReadings());
    loadMissingTerrain();
  }

  function publishFrame() {
    unpublishedMillis = 0;
    store.setState(({ isPlaying }) => ({ time, isPlaying: isPlaying && time < endTime }));
    readingsStore.setState(frameStore.getState());
  }

  /** A paused player shows the complete soaring values as soon as its checkpoint exists. */
  function* buildCheckpoints() {
    const steps = replay.buildCheckpoints();
    while (isOpen && !steps.next().done) {
      const { soaring } = replay.getReadings(time);
      if (soaring !== frameStore.getState().soaring) {
        updateFrame();
      }
      yield;
    }
  }

  function* buildScores(timeline) {
    const steps = timeline.buildEntries();
    let isDone = false;
    while (isOpen && scoreTimeline === timeline && !isDone) {
      isDone = steps.next().done;
      if (timeline.getScore(time) !== frameStore.getState().xc.score) {
        updateFrame();
      }
      yield;
    }
  }

  function moveTo(requestedTime) {
    time = clampNumber(requestedTime, startTime, endTime);
    updateFrame();
  }

  function seekTo(requestedTime) {
    moveTo(requestedTime);
    publishFrame();
  }

  function isAdvancing() {
    return store.getState().isPlaying && !isScrubbing;
  }

  frameStore.subscribe(() => {
    if (!isAdvancing() || time === endTime || unpublishedMillis >= PUBLISH_INTERVAL_MILLIS) {
      publishFrame();
    }
  });

  return {
    store,
    frameStore,
    readingsStore,
    startTime,
    endTime,
    seekTo,

    /** Starts the background work, and resolves when it has finished or the player was closed. */
    openPlayer() {
      isOpen = true;
      loadMissingTerrain();
      return runStepsInSlices(buildCheckpoints(), clock);
    },

    /** Scores the flight legs among the analysis's `legs` in the background, like `openPlayer`. */
    scoreLegs(legs) {
      scoreTimeline = createScoreTimeline(points, legs);
      return runStepsInSlices(buildScores(scoreTimeline), clock);
    },

    closePlayer() {
      isOpen = false;
    },

    /** Plays elapsedMillis of real time. */
    advanceTime(elapsedMillis) {
      if (isAdvancing()) {
        unpublishedMillis += elapsedMillis;
        moveTo(time + elapsedMillis * store.getState().speedFactor);
      }
    },

    /** At the end of the flight, playing starts again from its beginning. */
    togglePlayback() {
      store.setState(({ isPlaying }) => ({ isPlaying: !isPlaying }));
      seekTo(time === endTime ? startTime : time);
    },

    /** Playback waits while the slider is held. */
    setScrubbing(isActive) {
      isScrubbing = isActive;
    },

    setSpeedFactor: (factor) => store.setState({ speedFactor: factor }),
  };
}
